import { Big } from 'big.js';
import table from '../../data/hazard/thresholds.json' with { type: 'json' };

export const THRESHOLDS = table;

export const MG_KG_PER_PERCENT = 10000;

const inMgKg = (percent = 0) => Big(percent).times(MG_KG_PER_PERCENT);

/** Every way to reach a property, with its limit and cut-offs as exact mg/kg. Terms run from the heaviest weight down. */
export const CRITERIA = table.criteria.map((criterion) => ({
    ...criterion,
    limit: inMgKg(criterion.limitPercent),
    terms: criterion.terms.map((term) => ({ weight: 1, ...term, cutOff: inMgKg(term.cutOffPercent) })),
}));

const usesByCode = new Map();
for (const criterion of CRITERIA) {
    for (const term of criterion.terms) {
        usesByCode.set(term.h, [...(usesByCode.get(term.h) ?? []), { criterion, term }]);
    }
}

/** The `{ criterion, term }` pairs that name a base H code. */
export const usesOf = (code) => usesByCode.get(code) ?? [];

/** A criterion as plain data. Results keep this copy, so a later table never rewords a signed sheet. */
export const criterionSummary = ({ method, limitPercent, maxViscosity, terms }) => ({
    method,
    limitPercent: limitPercent ?? null,
    maxViscosity: maxViscosity ?? null,
    terms: terms.map(({ h, categories, cutOffPercent, weight }) => ({
        h,
        categories: categories ?? [],
        cutOffPercent: cutOffPercent ?? null,
        weight,
    })),
});
