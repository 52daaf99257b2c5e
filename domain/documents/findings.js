import { translatorFor } from '../../locales/index.js';
import { describeDoubts } from '../cases/doubts.js';
import { asbestosRows, leavesOutAsbestos } from '../cases/presence.js';
import { openGrounds, verdictOf } from '../hazard/assessment.js';
import { describeAssessment, describeEntries, describePoints, describeVerdict } from '../hazard/describe.js';
import { listOf, rowNames } from '../hazard/describePoints.js';
import { printedText, rowName } from '../hazard/describeRows.js';
import { inCurrentShape } from '../hazard/formatOne.js';
import { tableBlock } from './content.js';

// What a calculation and the technician found, worded for the plant: facts, and never advice.

// On screen these also tell the technician what to do, so the documents have their own words.
const ADVISING_NOTICES = [
    'asbestosNotExcluded',
    'chromiumAboveTotal',
    'noLimit',
    'markerHigh',
    'markersMissing',
    'hydrocarbons',
    'belowLimitDecides',
];

/** An assessment's notices as `{ kind, text }`. */
export function noticesOf(saved, language) {
    const t = translatorFor(language);
    const assessment = inCurrentShape(saved);
    const entries = describeEntries(assessment, language);
    const isMisleading = ({ kind }) => kind === 'asbestosNotExcluded' && leavesOutAsbestos(assessment);
    return assessment.notices
        .filter((notice) => !isMisleading(notice))
        .map(({ kind, rowIds }) => ({
            kind,
            text: t(`${ADVISING_NOTICES.includes(kind) ? 'documents' : 'hazard'}.notices.${kind}`, {
                substances: rowNames(assessment, rowIds, language),
                results: listOf(entries.filter(({ id }) => rowIds.includes(id)).map(({ printed }) => printed)),
            }),
        }));
}

/** The asbestos that was found, whatever the amount, or "". */
export function asbestosText(assessment, language) {
    const results = listOf(
        asbestosRows(assessment).map((row) => `${rowName(row, language)} ${printedText(row, language)}`),
    );
    return results && translatorFor(language)('documents.calculation.asbestos', { results });
}

/** For an assessment with no list of POP checks: it measured none, or format 1 kept only their outcome. */
function unlistedPopText(saved, language) {
    const t = translatorFor(language);
    const { rows, popExceeded } = inCurrentShape(saved);
    const measured = describeEntries(saved, language).filter(
        (_, index) => rows[index].substance?.pop && rows[index].lowMgKg !== null,
    );
    if (measured.length === 0) return t('documents.pops.none');
    const results = listOf(measured.map(({ name, printed }) => `${name} ${printed}`));
    return t(popExceeded ? 'documents.pops.earlierOver' : 'documents.pops.earlierUnder', { results });
}

/** One line for each outcome. A POP that was not measured is never reported as under its limit. */
export function popText(assessment, language) {
    const t = translatorFor(language);
    const { pops } = describeAssessment(assessment, language);
    if (pops.length === 0) return unlistedPopText(assessment, language);
    const lineOf = (label) => {
        const results = pops.filter(({ outcomeLabel }) => outcomeLabel === label);
        return `${label}: ${listOf(results.map((pop) => t('documents.pops.result', pop)))}.`;
    };
    return [...new Set(pops.map(({ outcomeLabel }) => outcomeLabel))].map(lineOf).join('\n');
}

/** Each choice, test and point of a calculation, as `{ text, reason, isOpen }`. A point's `text` is two lines. */
export function calculationJudgements({ assessment, code }, language) {
    const t = translatorFor(language);
    const { results, conditions, rows } = inCurrentShape(assessment);
    const points = describePoints(assessment, language, code);
    const analyses = points.filter(({ kind }) => kind === 'analysis');
    const setAsideFor = (given) => listOf(analyses.filter(({ reason }) => reason === given).map(({ text }) => text));
    const origin = conditions.hydrocarbonOrigin;
    const originText = () =>
        t(`hazard.notes.${origin.substance ? 'product' : 'vegetable'}`, { product: origin.substance?.name[language] });
    return [
        ...rows
            .filter(({ reason, substance }) => reason && substance)
            .map((row) => ({
                text: t('documents.judgements.compound', {
                    name: rowName(row, language),
                    compound: row.substance.name[language],
                }),
                reason: row.reason[language],
            })),
        ...(origin ? [{ text: originText(), reason: origin.reason[language] }] : []),
        ...results
            .filter(({ reason }) => reason === 'test')
            .map(({ hp, outcome }) => ({
                text: t(`documents.judgements.${outcome}`, { hp }),
                reason: conditions.testReasons[hp]?.[language] ?? '',
            })),
        ...points
            .filter(({ kind }) => kind !== 'analysis')
            .map(({ title, text, reason }) => ({
                text: [title, text],
                reason: reason || t('documents.judgements.open'),
                isOpen: !reason,
            })),
        ...[...new Set(analyses.map(({ reason }) => reason))].map((reason) => ({
            text: t('documents.judgements.analyses', { analyses: setAsideFor(reason) }),
            reason,
            isOpen: !reason,
        })),
    ];
}

/** The properties found, each with its cause, and those left open. */
export function calculationText({ assessment, code }, language) {
    const t = translatorFor(language);
    const found = describeVerdict(assessment, language).grounds.map(({ code: hp, cause }) =>
        cause ? t('documents.calculation.cause', { hp, cause }) : hp,
    );
    const open = openGrounds(assessment);
    const isOpen = verdictOf(assessment, code) === 'open';
    const cleared = calculationJudgements({ assessment, code }, language).length > 0 ? 'noneJudged' : 'none';
    return [
        found.length > 0
            ? t('documents.calculation.triggered', { grounds: found.join('; ') })
            : t(`documents.calculation.${isOpen ? 'noneYet' : cleared}`),
        open.length > 0
            ? t('documents.calculation.open', { grounds: open.join(', ') })
            : isOpen && t('documents.calculation.incomplete'),
    ]
        .filter(Boolean)
        .join(' ');
}

/** Each doubt, choice, test and point with the technician's reason. The sheet only sums up the points that are still open. */
export function judgementsBlock(wasteCase, language, { withOpenPoints = false } = {}) {
    const judgements = [
        ...(wasteCase.assessment ? calculationJudgements(wasteCase, language) : []),
        ...describeDoubts(wasteCase, language),
    ];
    const unsettled = translatorFor(language)('documents.judgements.unsettled');
    return tableBlock(
        language,
        { point: 60, reason: 40 },
        judgements
            .filter(({ isOpen }) => withOpenPoints || !isOpen)
            .map(({ text, reason }) => ({ cells: [text, reason || unsettled] })),
    );
}
