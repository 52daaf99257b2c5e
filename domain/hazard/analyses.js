import table from '../../data/hazard/analyses.json' with { type: 'json' };
import { findEntry } from '../catalogue/entries.js';
import { parameterById } from '../lab/parameters.js';
import { inCurrentShape } from './formatOne.js';
import { substanceById } from './library.js';
import { unique } from './range.js';
import { membersOf } from './terms.js';

// Other lines that laboratories print for the same purpose.
const ALTERNATIVES = {
    'hydrocarbons-c5-c8': ['hydrocarbons-light', 'hydrocarbons-total'],
    'hydrocarbons-c10-c40': ['hydrocarbons-heavy', 'hydrocarbons-total'],
    pbde: ['pentabde', 'decabde'],
};

const analysesOf = (code) => findEntry(code)?.analyses ?? [];

/** Everything that the rows speak for: their parameters, the totals these belong to, and what their sums hold. */
const coveredIds = (rows) =>
    new Set(
        rows.flatMap(({ parameterId, substance }) => {
            const parameter = parameterById(parameterId);
            const element = parameter?.kind === 'substance' ? substance?.element?.symbol : null;
            return [parameterId, parameter?.partOf, element, ...membersOf(parameter)];
        }),
    );

/** Null when the analysis was reported. Otherwise its missing parameters, which are none if all of it is missing. */
function gapIn({ parameters, groups, conditions: needed, eluate, test, row }, { rows, conditions }, covered) {
    if (parameters) {
        const missing = parameters.filter((id) => ![id, ...(ALTERNATIVES[id] ?? [])].some((one) => covered.has(one)));
        if (missing.length === 0) return null;
        return missing.length === parameters.length ? [] : missing;
    }
    const isReported =
        (groups && [...covered].some((id) => groups.includes(substanceById(id)?.group))) ||
        needed?.every((name) => conditions[name] !== null) ||
        (eluate && rows.some(({ role }) => role === 'eluate')) ||
        (row && rows.some(({ parameterId }) => parameterId === row)) ||
        (test && test in conditions.testResults);
    return isReported ? null : [];
}

/** The analyses listed for `code` that the assessment lacks, as `{ id, key, parameterIds, reason }`. */
export function unreportedAnalyses(saved, code) {
    if (analysesOf(code).length === 0) return [];

    const assessment = inCurrentShape(saved);
    const covered = coveredIds(assessment.rows.filter(({ lowMgKg }) => lowMgKg !== null));
    return analysesOf(code).flatMap((id) => {
        const parameterIds = gapIn(table[id] ?? {}, assessment, covered);
        if (!parameterIds) return [];
        // A reason for leaving out all of an analysis also holds for a part of it, but not the other way round.
        const key = [id, ...parameterIds].join('|');
        return [{ id, key, parameterIds, reason: assessment.setAside[key] ?? assessment.setAside[id] ?? null }];
    });
}

/** The parameters of a code's usual analyses, as a list to fill in. */
export const usualParameterIds = (code) =>
    unique(analysesOf(code).flatMap((id) => [...(table[id]?.parameters ?? []), ...(table[id]?.offered ?? [])]));
