import { LANGUAGES, translatorFor } from '../../locales/index.js';
import { findDoubts, hasReport } from './doubtRules.js';
import { calculatedGrounds } from './hazardGrounds.js';
import { namesReport } from './names.js';
import { findsAsbestos } from './presence.js';
import { currentRevision } from './wasteCase.js';

/** Each kind of doubt, with the field of the editor that mends it, unless the doubt names one, and its usual reasons. */
export const DOUBTS = {
    wasHazardous: { mendedAt: 'code', reasons: ['newAnalysis', 'earlierCodeWrong'] },
    findingRemoved: { mendedAt: 'declaredHps', reasons: ['entryError', 'chemistReport'] },
    openRemoved: { mendedAt: 'assessment', reasons: ['entryError', 'chemistReport'] },
    asbestosDescribed: { reasons: ['belowLimit', 'chemistReport', 'asbestosHandledApart'] },
    pcbDescribed: { reasons: ['pcbBelowLimit', 'chemistReport', 'pcbHandledApart'] },
    notRecalculated: { mendedAt: 'assessment', reasons: ['chemistReport', 'processUnchanged'] },
    reportNotRead: { mendedAt: 'assessment', reasons: ['sameResults', 'notForClassification'] },
    declaredNotCalculated: { mendedAt: 'declaredHps', reasons: ['precaution', 'knownFromOrigin', 'chemistReport'] },
    calculatedNotDeclared: { mendedAt: 'declaredHps', reasons: ['testPrevails', 'chemistReport'] },
    foundOnAbsolute: { mendedAt: 'code', reasons: ['absoluteEntry', 'chemistReport'] },
    openPoints: { mendedAt: 'assessment', reasons: ['ruledOutByProcess', 'chemistReport'] },
    oldReport: { mendedAt: 'testReportDate', reasons: ['processUnchanged', 'sameLot'] },
    oldSample: { mendedAt: 'samplingDate', reasons: ['processUnchanged', 'sameLot'] },
    reportUndated: { mendedAt: 'testReportDate', reasons: [] },
    reportRenewed: { mendedAt: 'testReport', reasons: ['processUnchanged'] },
    renewedReportCited: { reasons: ['citedAsHistory'] },
    reportNotNamed: { mendedAt: 'testReport', reasons: ['reportSentApart'] },
    safetyDataNotNamed: { mendedAt: 'attachments', reasons: ['safetyDataSentApart'] },
    originNotStated: { mendedAt: 'originProcess', reasons: ['originInDescription'] },
    asbestosDenied: { mendedAt: 'containsAsbestos', reasons: ['chemistReport'] },
    asbestosOnNonHazardous: { mendedAt: 'containsAsbestos', reasons: ['belowLimit'] },
    asbestosWithoutHp7: { mendedAt: 'declaredHps', reasons: ['belowLimit', 'chemistReport'] },
    popsFound: { mendedAt: 'containsPops', reasons: ['popsUnderLimit'] },
    unNumberWithoutAdr: { mendedAt: 'adr', reasons: ['adrExempt'] },
    lotWithFrequency: { mendedAt: 'production', reasons: ['severalLoads'] },
    unknownOperation: { mendedAt: 'operation', reasons: ['asInPermit'] },
    clockBehind: { reasons: ['earlierDateWrong'] },
};

/** A ready-made reason that cites a paper or a result holds only while the case bears it out. */
const CONDITIONS = {
    newAnalysis: (wasteCase) => hasReport(wasteCase) && !namesReport(wasteCase, wasteCase.earlierSheet.testReport),
    originInDescription: ({ description }) => description.trim() !== '',
    testPrevails: hasReport,
    chemistReport: hasReport,
    belowLimit: (wasteCase) => hasReport(wasteCase) && !calculatedGrounds(wasteCase.assessment).includes('HP7'),
    pcbBelowLimit: (wasteCase) => hasReport(wasteCase) && !wasteCase.assessment?.popExceeded,
    asbestosHandledApart: ({ assessment }) => !findsAsbestos(assessment),
    pcbHandledApart: ({ assessment }) => !assessment?.popExceeded,
    popsUnderLimit: ({ assessment }) => Boolean(assessment.pops?.every(({ outcome }) => outcome === 'under')),
};

/** A reason is stored as its words in each language, so that it prints as it was given. */
const reasonWords = (id) =>
    Object.fromEntries(LANGUAGES.map((language) => [language, translatorFor(language)(`cases.reasons.${id}`)]));

const isBorneOut = (wasteCase, id) => CONDITIONS[id]?.(wasteCase) ?? true;

export const usualReasonsForDoubt = (wasteCase, kind) =>
    DOUBTS[kind].reasons.filter((id) => isBorneOut(wasteCase, id)).map(reasonWords);

function reasonFor(wasteCase, kind, key) {
    const reason = wasteCase.doubtReasons[key];
    const hasLapsed = (id) => reasonWords(id).it === reason.it && !isBorneOut(wasteCase, id);
    return reason && !DOUBTS[kind].reasons.some(hasLapsed) ? reason : null;
}

/**
 * Every doubt about a case, as `{ key, kind, values, mendedAt, reason }`. A signed case is judged as of its signing.
 * The key holds the code and the facts, so a reason lapses when they change.
 */
export const doubtsOf = (wasteCase, now = new Date()) =>
    findDoubts(wasteCase, new Date(currentRevision(wasteCase)?.signedAt ?? now)).map(({ kind, facts, ...own }) => {
        const key = [kind, wasteCase.code, ...facts].join('|');
        return { key, kind, mendedAt: DOUBTS[kind].mendedAt, ...own, reason: reasonFor(wasteCase, kind, key) };
    });

const DOUBTS_ON_HAZARD = [
    'wasHazardous',
    'findingRemoved',
    'openRemoved',
    'reportNotRead',
    'notRecalculated',
    'asbestosDescribed',
    'pcbDescribed',
    'asbestosOnNonHazardous',
];

/** True while something in the case speaks against its being non-hazardous, and no reason answers it. */
export const isHazardDoubted = (wasteCase) =>
    doubtsOf(wasteCase).some(({ kind, reason }) => !reason && DOUBTS_ON_HAZARD.includes(kind));

/** The doubts in words: `text` states the fact and may print; `advice` is for the screen; `reason` is "" while open. */
export function describeDoubts(wasteCase, language, now) {
    const t = translatorFor(language);
    return doubtsOf(wasteCase, now).map(({ key, kind, values, mendedAt, reason }) => ({
        key,
        kind,
        mendedAt,
        text: t(`cases.doubts.${kind}.text`, values(language)),
        advice: t(`cases.doubts.${kind}.advice`),
        reason: reason?.[language] ?? '',
    }));
}

/** The change that settles a doubt or, with a null `reason`, opens it again. */
export function settling({ doubtReasons: { ...doubtReasons } }, key, reason) {
    if (reason) doubtReasons[key] = reason;
    else delete doubtReasons[key];
    return { doubtReasons };
}
