import { translatorFor } from '../../locales/index.js';
import { displayCode, findEntry } from '../catalogue/entries.js';
import { dayOf, displayDay, displayMoment } from '../dates.js';
import { openGrounds } from '../hazard/assessment.js';
import { describePoints } from '../hazard/describePoints.js';
import { hpsWith } from '../hazard/properties.js';
import { addMonths } from '../storage/calendar.js';
import { holdsFile, reportFiles, unreadReports } from './attachments.js';
import { isFilled, TEXT_FIELDS } from './fields.js';
import { calculatedGrounds, declaredGrounds, hazardGrounds } from './hazardGrounds.js';
import { graveSubstancesIn } from './mentions.js';
import { citesReport, namesReport } from './names.js';
import { hasResultFor, popsFound } from './presence.js';
import { removedGrounds } from './removedFinding.js';
import { isDraft } from './wasteCase.js';

const ASBESTOS_CODES = ['060701', '061304', '101309', '160111', '160212', '170601', '170605'];

// Annexes II and I of Directive 2008/98/EC.
const LAST_OPERATION = { R: 13, D: 15 };
const ONCE_ONLY = /una tantum|una (sola )?volta|unic[oa]|singol[oa]|\bonce\b|one.?off|single/i;
const RECURRING = /\b(al|ogni|per|a|an|every)\b|all'|l'anno/i;

const DESCRIBING_FIELDS = ['description', 'originProcess', 'hazardBasis', 'appearance', 'composition', 'notes'];
const PROSE_FIELDS = Object.keys(TEXT_FIELDS).filter((field) => TEXT_FIELDS[field].multiline);

const doubt = (kind, facts, values = () => ({})) => ({ kind, facts, values });

const groundsDoubt = (kind, grounds) =>
    grounds.length > 0 && doubt(kind, grounds, () => ({ grounds: grounds.join(', ') }));

/** A doubt about what some `fields` say, which is mended at the first of them. */
function wordingDoubt(kind, wasteCase, fields, values) {
    const texts = fields.map((field) => wasteCase[field]);
    const labels = (language) => fields.map((field) => translatorFor(language)(`cases.fields.${field}`)).join(', ');
    const valuesIn = (language) => ({ ...values, fields: labels(language) });
    return fields.length > 0 && { ...doubt(kind, texts, valuesIn), mendedAt: fields[0] };
}

function undeclaredDoubt(wasteCase, entry) {
    const declared = declaredGrounds(wasteCase);
    const grounds = calculatedGrounds(wasteCase.assessment).filter((ground) => !declared.includes(ground));
    return groundsDoubt(entry.hazardous ? 'calculatedNotDeclared' : 'foundOnAbsolute', grounds);
}

/** A ground that the calculation leaves open is the technician's to declare. */
function unsupportedDoubt(wasteCase) {
    const { assessment } = wasteCase;
    const possible = [
        ...calculatedGrounds(assessment),
        ...openGrounds(assessment),
        ...hpsWith(assessment.results, 'testNeeded'),
    ];
    const grounds = declaredGrounds(wasteCase).filter((ground) => !possible.includes(ground));
    return groundsDoubt('declaredNotCalculated', grounds);
}

function openPointsDoubt(wasteCase) {
    const declared = declaredGrounds(wasteCase);
    // Declaring a property answers the points that kept it open.
    const isOpen = ({ reason, hps }) => !reason && !(hps.length > 0 && hps.every((hp) => declared.includes(hp)));
    const points = (language) => describePoints(wasteCase.assessment, language).filter(isOpen);
    const keys = points('it').map(({ key }) => key);
    const titles = (language) => points(language).map(({ title }) => title);
    return keys.length > 0 && doubt('openPoints', keys, (language) => ({ points: titles(language).join('; ') }));
}

/** With a non-hazardous mirror code these are no doubts: they stop the signing. */
function calculationDoubts(wasteCase, entry) {
    if (!entry || !wasteCase.assessment || (entry.mirror && !entry.hazardous)) return [];
    return [
        undeclaredDoubt(wasteCase, entry),
        entry.hazardous && unsupportedDoubt(wasteCase),
        openPointsDoubt(wasteCase),
    ];
}

const isAttached = ({ attachments }, wanted) => attachments.some(({ kind }) => kind === wanted);

export const hasReport = (wasteCase) => isFilled(wasteCase.testReport) || isAttached(wasteCase, 'labReport');

function reportDoubts(wasteCase, today) {
    const { testReport, testReportDate, samplingDate } = wasteCase;
    const old = (kind, day) =>
        day && addMonths(day, 12) < today && doubt(kind, [day], () => ({ date: displayDay(day) }));
    return [
        old('oldReport', testReportDate) || old('oldSample', samplingDate),
        hasReport(wasteCase) && !testReportDate && doubt('reportUndated', [testReport]),
    ];
}

/** What a renewal still takes from the renewed sheet's report: its number, its file, or a mention of it. */
function renewalDoubts(wasteCase) {
    const { renewedReport, renewedFiles, testReport } = wasteCase;
    const report = renewedReport.trim();
    if (namesReport(wasteCase, report)) return [doubt('reportRenewed', [testReport], () => ({ report }))];
    const file = reportFiles(wasteCase).find((own) => holdsFile(renewedFiles, own));
    const citing = PROSE_FIELDS.filter((field) => report && citesReport(wasteCase[field], report));
    return [
        file && {
            ...doubt('reportRenewed', [testReport, file.name], () => ({ report: file.name })),
            mendedAt: 'attachments',
        },
        wordingDoubt('renewedReportCited', wasteCase, citing, { report }),
    ];
}

/** A basis that points to something the case lacks. */
function basisDoubts(wasteCase, entry) {
    const { bases, hazardBasis, originProcess } = wasteCase;
    const restsOnOrigin = entry?.mirror && !entry.hazardous && bases.join() === 'knownOrigin' && !wasteCase.assessment;
    return [
        bases.includes('analysis') && !hasReport(wasteCase) && doubt('reportNotNamed', []),
        bases.includes('safetyData') &&
            !isAttached(wasteCase, 'safetyData') &&
            !isFilled(hazardBasis) &&
            doubt('safetyDataNotNamed', []),
        restsOnOrigin && !isFilled(originProcess) && !isFilled(hazardBasis) && doubt('originNotStated', []),
    ];
}

function removedFindingDoubt(wasteCase, entry) {
    const held = hazardGrounds(wasteCase);
    const removed = removedGrounds(wasteCase);
    const grounds = removed.grounds.filter((ground) => !held.includes(ground));
    const isUnanswered = !wasteCase.assessment && entry && !entry.hazardous;
    return (
        groundsDoubt('findingRemoved', grounds) || (isUnanswered && groundsDoubt('openRemoved', removed.openGrounds))
    );
}

/** Results that the case should have been calculated from. */
function unreadDoubts(wasteCase, entry) {
    const { assessment, renewsCalculation, testReport } = wasteCase;
    const unread = unreadReports(wasteCase);
    const facts = unread.flatMap(({ name, size }) => [name, size]);
    if (!assessment) {
        return [
            renewsCalculation && entry?.mirror && !entry.hazardous && doubt('notRecalculated', [testReport, ...facts]),
        ];
    }
    const [attached, read] = [unread, assessment.sourceFiles ?? []].map((files) =>
        files.map(({ name }) => name).join(', '),
    );
    return [attached && read && doubt('reportNotRead', [...facts, read], () => ({ attached, read }))];
}

function descriptionDoubts(wasteCase, entry) {
    if (!entry || entry.hazardous) return [];
    const { assessment, containsAsbestos, containsPops } = wasteCase;
    const described = (kind, substance, statement) => {
        // The process is that of the whole job, so this waste's own result or statement answers it.
        const isAnswered = (field) =>
            field === 'originProcess' && (statement === 'no' || hasResultFor(assessment, substance));
        const names = (field) => wasteCase[field] && graveSubstancesIn(wasteCase[field]).includes(substance);
        const fields = DESCRIBING_FIELDS.filter((field) => names(field) && !isAnswered(field));
        return wordingDoubt(kind, wasteCase, fields);
    };
    return [
        // The statement raises a doubt of its own.
        containsAsbestos !== 'yes' && described('asbestosDescribed', 'asbestos', containsAsbestos),
        described('pcbDescribed', 'pcb', containsPops),
    ];
}

/** A duplicate is taken for the same waste only while it names the same report. */
function downgradeDoubt(wasteCase, entry) {
    const { earlierSheet, renews } = wasteCase;
    if (!earlierSheet || !entry || entry.hazardous || !findEntry(earlierSheet.code)?.hazardous) return null;
    const { reference, number, code, testReport } = earlierSheet;
    const isSameWaste = reference === wasteCase.reference || renews || namesReport(wasteCase, testReport);
    const values = () => ({ reference, number, code: displayCode(code) });
    return isSameWaste && doubt('wasHazardous', [reference, number], values);
}

function statementDoubts({ containsAsbestos, containsPops, declaredHps, assessment }, entry) {
    const isAsbestosCode = ASBESTOS_CODES.includes(entry?.code);
    const pops = (language) => popsFound(assessment).map((name) => name[language]);
    const lacksHp7 = !declaredHps.includes('HP7');
    return [
        containsAsbestos === 'no' && isAsbestosCode && doubt('asbestosDenied', []),
        containsAsbestos === 'yes' && entry && !entry.hazardous && doubt('asbestosOnNonHazardous', []),
        entry?.hazardous &&
            (isAsbestosCode || containsAsbestos === 'yes') &&
            lacksHp7 &&
            doubt('asbestosWithoutHp7', []),
        containsPops === 'no' &&
            pops('it').length > 0 &&
            doubt('popsFound', pops('it'), (language) => ({ pops: pops(language).join(', ') })),
    ];
}

function deliveryDoubts({ adr, unNumber, production, deliveryFrequency, operation }) {
    const unknown = [...operation.toUpperCase().matchAll(/\b([RD])[ .-]?(\d+)/g)]
        .filter(([, letter, number]) => Number(number) < 1 || Number(number) > LAST_OPERATION[letter])
        .map(([written]) => written);
    const isOnce = ONCE_ONLY.test(deliveryFrequency) && !RECURRING.test(deliveryFrequency);
    return [
        adr === 'no' && /\d{4}/.test(unNumber) && doubt('unNumberWithoutAdr', [unNumber]),
        production === 'singleLot' &&
            /\w/.test(deliveryFrequency) &&
            !isOnce &&
            doubt('lotWithFrequency', [deliveryFrequency]),
        unknown.length > 0 && doubt('unknownOperation', unknown, () => ({ operations: unknown.join(', ') })),
    ];
}

function clockDoubt(wasteCase, now) {
    const earlier = wasteCase.revisions[wasteCase.revisions.length - (isDraft(wasteCase) ? 1 : 2)];
    if (!earlier || new Date(earlier.signedAt) <= now) return null;
    const values = () => ({ number: earlier.number, moment: displayMoment(earlier.signedAt) });
    return doubt('clockBehind', [earlier.signedAt], values);
}

/** What the technician has to settle at `moment`, as `{ kind, facts, values, mendedAt? }`. */
export function findDoubts(wasteCase, moment) {
    const entry = findEntry(wasteCase.code);
    return [
        downgradeDoubt(wasteCase, entry),
        removedFindingDoubt(wasteCase, entry),
        ...descriptionDoubts(wasteCase, entry),
        ...unreadDoubts(wasteCase, entry),
        ...calculationDoubts(wasteCase, entry),
        ...reportDoubts(wasteCase, dayOf(moment)),
        ...renewalDoubts(wasteCase),
        ...basisDoubts(wasteCase, entry),
        ...statementDoubts(wasteCase, entry),
        ...deliveryDoubts(wasteCase),
        clockDoubt(wasteCase, moment),
    ].filter(Boolean);
}
