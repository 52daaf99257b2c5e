import { LANGUAGES, translatorFor } from '../../locales/index.js';
import { findEntry } from '../catalogue/entries.js';
import { dayOf, displayDay, displayMoment } from '../dates.js';
import { describePoints } from '../hazard/describePoints.js';
import { addMonths } from '../storage/calendar.js';
import { calculatedGrounds, declaredGrounds } from './hazardGrounds.js';
import { currentRevision, isDraft } from './wasteCase.js';

// A doubt is the technician's to settle: `{ kind, facts, values }`. A reason holds only while the `facts` stay the same.

const ASBESTOS_CODES = ['060701', '061304', '101309', '160111', '160212', '170601', '170605'];

const USUAL_REASONS = {
    calculatedNotDeclared: ['testPrevails', 'chemistReport'],
    foundOnAbsolute: ['absoluteEntry', 'chemistReport'],
    openPoints: ['ruledOutByProcess', 'chemistReport'],
    oldReport: ['processUnchanged', 'sameLot'],
    reportNotNamed: ['reportSentApart'],
    asbestosDenied: ['chemistReport'],
    asbestosOnNonHazardous: ['belowLimit'],
    clockBehind: ['earlierDateWrong'],
};

/** Where in the editor each doubt is mended. */
export const MENDED_AT = {
    calculatedNotDeclared: 'declaredHps',
    foundOnAbsolute: 'code',
    openPoints: 'assessment',
    oldReport: 'testReportDate',
    reportNotNamed: 'testReport',
    asbestosDenied: 'containsAsbestos',
    asbestosOnNonHazardous: 'containsAsbestos',
};

const doubt = (kind, facts, values = () => ({})) => ({ kind, facts, values });

function undeclaredDoubt(wasteCase, entry) {
    const declared = declaredGrounds(wasteCase);
    const grounds = calculatedGrounds(wasteCase.assessment).filter((ground) => !declared.includes(ground));
    const kind = entry.hazardous ? 'calculatedNotDeclared' : 'foundOnAbsolute';
    return grounds.length > 0 && doubt(kind, grounds, () => ({ grounds: grounds.join(', ') }));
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
    return [undeclaredDoubt(wasteCase, entry), openPointsDoubt(wasteCase)];
}

function reportDoubts({ bases, testReport, testReportDate, attachments }, today) {
    const isNamed = testReport.trim() || attachments.some(({ kind }) => kind === 'labReport');
    return [
        testReportDate &&
            addMonths(testReportDate, 12) < today &&
            doubt('oldReport', [testReportDate], () => ({ date: displayDay(testReportDate) })),
        bases.includes('analysis') && !isNamed && doubt('reportNotNamed', []),
    ];
}

const statementDoubts = ({ containsAsbestos }, entry) => [
    containsAsbestos === 'no' && ASBESTOS_CODES.includes(entry?.code) && doubt('asbestosDenied', []),
    containsAsbestos === 'yes' && entry && !entry.hazardous && doubt('asbestosOnNonHazardous', []),
];

function clockDoubt(wasteCase, now) {
    const earlier = wasteCase.revisions[wasteCase.revisions.length - (isDraft(wasteCase) ? 1 : 2)];
    if (!earlier || new Date(earlier.signedAt) <= now) return null;
    const values = () => ({ number: earlier.number, moment: displayMoment(earlier.signedAt) });
    return doubt('clockBehind', [earlier.signedAt], values);
}

/** Every doubt about a case, as `{ key, kind, values, reason }`. A signed case is judged as of its signing. */
export function doubtsOf(wasteCase, now = new Date()) {
    const moment = new Date(currentRevision(wasteCase)?.signedAt ?? now);
    const entry = findEntry(wasteCase.code);
    return [
        ...calculationDoubts(wasteCase, entry),
        ...reportDoubts(wasteCase, dayOf(moment)),
        ...statementDoubts(wasteCase, entry),
        clockDoubt(wasteCase, moment),
    ]
        .filter(Boolean)
        .map(({ kind, facts, values }) => {
            const key = [kind, wasteCase.code, ...facts].join('|');
            return { key, kind, values, reason: wasteCase.doubtReasons[key] ?? null };
        });
}

/** The doubts in words: `text` states the fact and may print; `advice` is for the screen; `reason` is "" while open. */
export function describeDoubts(wasteCase, language, now) {
    const t = translatorFor(language);
    return doubtsOf(wasteCase, now).map(({ key, kind, values, reason }) => ({
        key,
        kind,
        text: t(`cases.doubts.${kind}.text`, values(language)),
        advice: t(`cases.doubts.${kind}.advice`),
        reason: reason?.[language] ?? '',
    }));
}

/** A reason is stored as its words in each language, so that it prints as it was given. */
export const usualReasonsForDoubt = (kind) =>
    USUAL_REASONS[kind].map((id) =>
        Object.fromEntries(LANGUAGES.map((language) => [language, translatorFor(language)(`cases.reasons.${id}`)])),
    );

/** The change that settles a doubt or, with a null `reason`, opens it again. */
export function settling({ doubtReasons: { ...doubtReasons } }, key, reason) {
    if (reason) doubtReasons[key] = reason;
    else delete doubtReasons[key];
    return { doubtReasons };
}
