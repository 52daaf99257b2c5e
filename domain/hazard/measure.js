import { Big } from 'big.js';
import { readStatement } from './classification.js';
import { usesOf } from './thresholds.js';

const ZERO = Big(0);

export const sumOf = (amounts) => amounts.reduce((total, amount) => total.plus(amount), ZERO);

/** An exact amount as a JSON number. Rounded down, so that a value under a limit never prints as the limit. */
export const storedAmount = (amount) => amount.prec(15, Big.roundDown).toNumber();

const byConcentration = (a, b) => b.mgKg.cmp(a.mgKg) || (a.id < b.id ? -1 : 1);

/** For each criterion that a substance falls under, the term that counts it, or null if it is under every cut-off. */
function countingTerms({ classification, mgKg, skipsPresence }) {
    const terms = new Map();
    for (const statement of classification) {
        const { code, category } = readStatement(statement);
        for (const { criterion, term } of usesOf(code)) {
            if (term.categories && !term.categories.includes(category)) continue;
            if (skipsPresence && criterion.limitPercent === undefined) continue;
            // A substance counts once in a sum, at its heaviest weight, however many of the summed codes it carries.
            const counted = terms.get(criterion) ?? null;
            const isBetter = term.weight > (counted?.weight ?? 0) && mgKg.gte(term.cutOff);
            terms.set(criterion, isBetter ? term : counted);
        }
    }
    return terms;
}

function measure(criterion, shares) {
    if (criterion.method === 'single') {
        const reaching = shares.filter(({ substance }) => substance.mgKg.gte(criterion.limit));
        const [highest] = shares;
        return { value: highest.substance.mgKg, shares: reaching.length ? reaching : [highest] };
    }
    const amounts = shares.map(({ substance, term }) =>
        term.weight === 1 ? substance.mgKg : substance.mgKg.times(term.weight),
    );
    return { value: sumOf(amounts), shares };
}

/**
 * Measures `{ id, classification, mgKg: Big }` substances against the criteria that their statements name.
 * Gives a Map from criterion to `{ criterion, value, reached, shares }`, the largest share first.
 */
export function measureCriteria(substances) {
    const sharesByCriterion = new Map();
    for (const substance of [...substances].sort(byConcentration)) {
        const terms = countingTerms(substance);
        // A result of zero says that the substance is absent, so it raises no presence rule either.
        if (substance.mgKg.eq(ZERO)) continue;
        for (const [criterion, term] of terms) {
            if (!sharesByCriterion.has(criterion)) sharesByCriterion.set(criterion, []);
            if (term) sharesByCriterion.get(criterion).push({ substance, term });
        }
    }

    const measures = new Map();
    for (const [criterion, counted] of sharesByCriterion) {
        const { value, shares } = measure(criterion, counted);
        measures.set(criterion, { criterion, value, shares, reached: value.gte(criterion.limit) });
    }
    return measures;
}
