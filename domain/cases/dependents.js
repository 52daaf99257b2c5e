import { findEntry } from '../catalogue/entries.js';
import { isFilled, OPTIONAL_GROUPS, REPORT_FIELDS } from './fields.js';
import { nameKey } from './names.js';
import { emptied } from './wasteCase.js';

/** What was entered for one client or one code, and may be wrong for another, in groups to keep or clear. */
export const DEPENDENTS = {
    client: {
        producer: OPTIONAL_GROUPS.producer,
        place: ['job', 'site', 'fromRemediationSite'],
        origin: ['originProcess'],
        report: REPORT_FIELDS,
    },
    code: {
        waste: ['description', 'physicalState', 'classification', ...OPTIONAL_GROUPS.waste],
        hazards: ['declaredHps', 'popGround', 'bases', 'hazardBasis', 'containsAsbestos', 'containsPops'],
        report: REPORT_FIELDS,
        delivery: ['destinationFacility', 'operation', 'adr', 'unNumber', ...OPTIONAL_GROUPS.landfill],
    },
};

/** The two sides of a mirror pair are one waste. */
export const isOtherWaste = (before, after) =>
    Boolean(before && after) && before !== after && !findEntry(before)?.mirrorPartners.includes(after);

const isOtherClient = (before, after) =>
    before !== after && Boolean(before.trim() && after.trim()) && nameKey(before) !== nameKey(after);

const DIFFERS = { client: isOtherClient, code: isOtherWaste };

/** The groups that still hold what was entered before the `subject`, `client` or `code`, was changed. */
export function staleGroups(wasteCase, subject) {
    if (!wasteCase.enteredFor || !DIFFERS[subject](wasteCase.enteredFor[subject], wasteCase[subject])) return [];
    const groups = DEPENDENTS[subject];
    return Object.keys(groups).filter((group) => groups[group].some((field) => isFilled(wasteCase[field])));
}

export const awaitsAnswer = (wasteCase, subject) => staleGroups(wasteCase, subject).length > 0;

/** A draft with `changes`, and with a note of whom and what its other answers were entered for. */
export function edited(draft, changes) {
    const noted = draft.enteredFor ?? draft;
    // A name is typed a letter at a time, so it counts only once something else is edited.
    const keepsClient = 'client' in changes || !draft.client.trim() || awaitsAnswer(draft, 'client');
    const enteredFor = {
        client: (keepsClient ? noted : draft).client,
        code: (awaitsAnswer(draft, 'code') ? noted : draft).code,
    };
    return { ...draft, enteredFor, ...changes };
}

/** The changes that empty some groups, and accept the others for the new client or code. */
export const answeringChange = (wasteCase, subject, clearedGroups) => ({
    ...emptied(clearedGroups.flatMap((group) => DEPENDENTS[subject][group])),
    enteredFor: { ...wasteCase.enteredFor, [subject]: wasteCase[subject] },
});
