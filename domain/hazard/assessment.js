import { Big } from 'big.js';
import { nanoid } from 'nanoid/non-secure';
import versions from '../../data/versions.json' with { type: 'json' };
import { unreportedAnalyses } from './analyses.js';
import { inCurrentShape } from './formatOne.js';
import { compoundFactor, defaultSubstance } from './library.js';
import { storedAmount } from './measure.js';
import { noticesFor } from './notices.js';
import { groundsKeptOpen } from './points.js';
import { hpsWith } from './properties.js';
import { roleOf } from './roles.js';
import { measuredId } from './totals.js';

export { assessmentSchema } from './schema.js';

const ROLES_WITH_SUBSTANCE = ['substance', 'assumed', 'chosen'];

function storedRange(range, factor = 1) {
    if (!range) return { lowMgKg: null, highMgKg: null };
    const hasCeiling = !range.doubts.some(({ kind }) => kind === 'noCeiling');
    return {
        lowMgKg: storedAmount(range.low.times(factor)),
        highMgKg: hasCeiling ? range.high.times(factor).prec(15, Big.roundHalfUp).toNumber() : null,
    };
}

function storedRow(line, totals) {
    const { id, parameter, name, value, sign, uncertainty = null, unit, basis, reason = null } = line;
    const parameterId = parameter?.id ?? null;
    const chosen = line.substance ?? (line.range && totals.chosenFor(measuredId(line)));
    const role = roleOf({ ...line, substance: chosen });
    const substance = chosen ?? (ROLES_WITH_SUBSTANCE.includes(role) ? defaultSubstance(parameterId) : null);
    const factor = compoundFactor(parameterId, substance);
    return {
        ...{ id, parameterId, name, value, sign, uncertainty, unit, basis, role, substance, reason, factor },
        label: parameter?.name ?? substance?.name ?? { it: name, en: name },
        cas: parameter?.cas ?? substance?.cas ?? null,
        isChosen: Boolean(chosen),
        ...storedRange(line.range, factor),
    };
}

/** The names behind the ids that results give as their contributors. */
function storedTerms({ run, results }) {
    const named = new Set(
        results
            .flatMap(({ checks, highChecks }) => [...checks, ...highChecks])
            .flatMap(({ contributors }) => contributors),
    );
    const terms = [...run.excesses.flatMap((excess) => excess.terms), ...run.lowTerms];
    return [...new Map(terms.map((term) => [term.substance.id, term])).values()]
        .filter(({ substance }) => named.has(substance.id))
        .map(({ substance: { id, name }, isAssumed, rowIds }) => ({ id, name, isAssumed, rowIds }));
}

/** A calculation as plain data, to be shown or saved. Screens and tests come here through `assessDraft`. */
export const buildAssessment = (calculation, conditions, setAside) => ({
    id: nanoid(),
    createdAt: new Date().toISOString(),
    thresholdsVersion: versions.thresholds,
    rows: calculation.lines.map((line) => storedRow(line, calculation.totals)),
    conditions: { ...conditions, testReasons: calculation.testReasons },
    terms: storedTerms(calculation),
    results: calculation.results,
    popExceeded: calculation.popExceeded,
    pops: calculation.pops.map(({ range, ...check }) => ({ ...check, ...storedRange(range) })),
    points: calculation.points,
    mWeighted: calculation.run.mWeighted,
    notices: noticesFor(calculation),
    setAside,
});

/** The properties, and `POP`, that are still open. HP9 is left out, since no calculation ever closes it. */
export const openGrounds = (assessment) => groundsKeptOpen(inCurrentShape(assessment).points);

/**
 * `hazardous`, `nonHazardous`, or `open` while a point has no reason.
 * With a `code`, it is also open while one of that code's analyses is neither reported nor set aside.
 */
export function verdictOf(assessment, code = null) {
    if (assessment.popExceeded || hpsWith(assessment.results, 'triggered').length) return 'hazardous';
    const pending = [...inCurrentShape(assessment).points, ...unreportedAnalyses(assessment, code)];
    return pending.some(({ reason }) => !reason) ? 'open' : 'nonHazardous';
}
