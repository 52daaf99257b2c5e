import analysisNames from '../../data/catalogue/analyses.json' with { type: 'json' };
import { translatorFor } from '../../locales/index.js';
import { parameterById } from '../lab/parameters.js';
import { unreportedAnalyses } from './analyses.js';
import { printedText, rowName } from './describeRows.js';
import { inCurrentShape } from './formatOne.js';
import { unique } from './range.js';

// Semicolons, because names such as 1,2-dichloroethane hold commas.
export const listOf = (names) => unique(names).join('; ');

export const rowNames = ({ rows }, rowIds, language) =>
    listOf(rows.filter(({ id }) => rowIds.includes(id)).map((row) => rowName(row, language)));

const printedValues = ({ rows }, rowIds, language) =>
    listOf(rows.filter(({ id }) => rowIds.includes(id)).map((row) => printedText(row, language)));

const parameterNames = (ids, language) => listOf(ids.map((id) => parameterById(id).name[language]));

/**
 * The points of an assessment in words, with the analyses that it lacks for `code`. `text` says why the point is open,
 * `settledBy` what would settle it, and `reason` is the technician's reason for closing it, or "".
 */
export function describePoints(saved, language, code = null) {
    const t = translatorFor(language);
    const assessment = inCurrentShape(saved);
    const points = assessment.points.map(({ key, kind, hps, rowIds, substanceIds, source, reason }) => {
        const values = {
            source,
            rows: rowNames(assessment, rowIds, language),
            printed: printedValues(assessment, rowIds, language),
            substances: parameterNames(substanceIds, language),
        };
        return {
            ...{ key, kind, hps, rowIds, substanceIds },
            title: [hps.join(', '), t(`hazardPoints.${kind}.title`, values)].filter(Boolean).join(': '),
            text: t(`hazardPoints.${kind}.text`, values),
            settledBy: t(`hazardPoints.${kind}.settledBy`, values),
            reason: reason?.[language] ?? '',
        };
    });
    const analyses = unreportedAnalyses(saved, code).map(({ id, key, parameterIds, reason }) => ({
        ...{ key, kind: 'analysis', hps: [], rowIds: [], substanceIds: [] },
        title: t('hazardPoints.analysis.title'),
        text: parameterIds.length ? parameterNames(parameterIds, language) : analysisNames[id][language],
        settledBy: t('hazardPoints.analysis.settledBy'),
        reason: reason?.[language] ?? '',
    }));
    return [...points, ...analyses];
}
