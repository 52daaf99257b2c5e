import { findEntry } from '../catalogue/entries.js';
import { inCurrentShape } from '../hazard/formatOne.js';
import { isFilled, OPTIONAL_GROUPS, REPORT_FIELDS } from './fields.js';
import { nameKey } from './names.js';
import { emptied, removingAssessment } from './wasteCase.js';

/** The two sides of a mirror pair are one waste. */
export const isOtherWaste = (before, after) =>
    Boolean(before && after) && before !== after && !findEntry(before)?.mirrorPartners.includes(after);

const isOtherName = (before, after) =>
    before !== after && isFilled(before) && isFilled(after) && nameKey(before) !== nameKey(after);

// A further report on the same sample is added to the list of numbers.
const isOtherReport = (before, after) =>
    isFilled(after) && before.split(',').some((one) => after.split(',').every((other) => isOtherName(one, other)));

const holdsEarlierReport = ({ copyOf, renews, revisions }) => Boolean(copyOf && !renews) || revisions.length > 0;

const STATEMENTS = ['hazardBasis', 'containsAsbestos', 'containsPops'];

/**
 * What the other answers of a case were entered for. A subject is `named` by some fields, and its question shows under
 * the field that is its key here. `groups` are the answers that may be wrong once it `differs`, to keep or clear.
 */
export const SUBJECTS = {
    code: {
        differs: isOtherWaste,
        groups: {
            waste: ['description', 'physicalState', 'classification', ...OPTIONAL_GROUPS.waste],
            hazards: ['declaredHps', 'popGround', 'bases', ...STATEMENTS],
            report: REPORT_FIELDS,
            delivery: ['destinationFacility', 'operation', 'adr', 'unNumber', ...OPTIONAL_GROUPS.landfill],
        },
    },
    client: {
        groups: {
            producer: OPTIONAL_GROUPS.producer,
            place: ['job', 'site', 'fromRemediationSite'],
            origin: ['originProcess'],
            report: REPORT_FIELDS,
            statements: STATEMENTS,
        },
    },
    // In a first draft these are only being worded, so nothing is asked.
    originProcess: {
        named: ['job', 'site', 'originProcess', 'description'],
        applies: holdsEarlierReport,
        groups: { report: REPORT_FIELDS, statements: STATEMENTS },
    },
    producerName: {
        nameIn: ({ producerName, client }) => producerName.trim() || client,
        groups: { producerDetails: ['producerTaxCode', 'producerAddress', 'contactPerson'] },
    },
    testReport: {
        differs: isOtherReport,
        applies: (wasteCase) => Boolean(wasteCase.assessment) || holdsEarlierReport(wasteCase),
        groups: {
            calculation: ['assessment'],
            sample: ['testReportDate', 'samplingDate', 'samplingRecord'],
            attachments: ['attachments'],
        },
    },
};

const namingFields = (subject) => SUBJECTS[subject].named ?? [subject];

const namesOf = (wasteCase, subject) =>
    namingFields(subject).map((field) => SUBJECTS[subject].nameIn?.(wasteCase) ?? wasteCase[field]);

/** The names that the subject had, and has since lost to others. */
export function formerNames(wasteCase, subject) {
    const { differs = isOtherName } = SUBJECTS[subject];
    const names = wasteCase.changedFrom[subject]?.names ?? [];
    return names.filter((name, index) => differs(name, namesOf(wasteCase, subject)[index]));
}

/** The fields of a group that still hold what was entered before the subject was changed. */
export const staleFields = (wasteCase, subject, group) =>
    SUBJECTS[subject].groups[group].filter((field) => wasteCase.changedFrom[subject]?.fields.includes(field));

export function staleGroups(wasteCase, subject) {
    if (formerNames(wasteCase, subject).length === 0) return [];
    // The client's question holds this one.
    if (subject === 'originProcess' && awaitsAnswer(wasteCase, 'client')) return [];
    return Object.keys(SUBJECTS[subject].groups).filter((group) => staleFields(wasteCase, subject, group).length > 0);
}

export const awaitsAnswer = (wasteCase, subject) => staleGroups(wasteCase, subject).length > 0;

function newNote(draft, subject) {
    const { groups, applies = () => true } = SUBJECTS[subject];
    const fields = Object.values(groups).flat();
    return applies(draft) && { names: namesOf(draft, subject), fields: fields.filter((one) => isFilled(draft[one])) };
}

/** A name is typed a letter at a time and may be erased on the way, so its note lasts until something else is edited. */
function isStillChanging(draft, subject, { names }) {
    const isErased = namesOf(draft, subject).some((name, index) => isFilled(names[index]) && !isFilled(name));
    return isErased || formerNames(draft, subject).length > 0;
}

const resultsOf = (assessment) =>
    assessment &&
    inCurrentShape(assessment)
        .rows.map(({ parameterId, sign, value }) => parameterId + sign + value)
        .join();

/** A draft with `changes`, and with a note on each changed subject: its former names, and the fields untouched since. */
export function edited(draft, changes) {
    const next = { ...draft, ...changes };
    // A calculation that is saved again with the same results is still the earlier one.
    const isChanged = (field) =>
        next[field] !== draft[field] && (field !== 'assessment' || resultsOf(next[field]) !== resultsOf(draft[field]));
    const isAnswer = isChanged('changedFrom');
    const noteOn = (subject) => {
        const held = next.changedFrom[subject];
        if (!isAnswer && namingFields(subject).some(isChanged)) return held ?? newNote(draft, subject);
        return held && isStillChanging(draft, subject, held) && held;
    };
    const notes = Object.keys(SUBJECTS).flatMap((subject) => {
        const note = noteOn(subject);
        const fields = note ? note.fields.filter((field) => !isChanged(field)) : [];
        return fields.length > 0 ? [[subject, { names: note.names, fields }]] : [];
    });
    return { ...next, changedFrom: Object.fromEntries(notes) };
}

/** The changes that empty what is stale in some groups, and accept the rest for the subject as it now is. */
export function answeringChange(wasteCase, subject, clearedGroups) {
    const changedFrom = { ...wasteCase.changedFrom };
    delete changedFrom[subject];
    if (subject === 'client') delete changedFrom.originProcess;
    const cleared = clearedGroups.flatMap((group) => staleFields(wasteCase, subject, group));
    // Under another number, the report may still be the same.
    const removal = subject === 'testReport' && cleared.includes('assessment') && removingAssessment(wasteCase);
    return { ...emptied(cleared), ...removal, changedFrom };
}
