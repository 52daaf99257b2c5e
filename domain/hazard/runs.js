import { decideHazards, evaluateLimits } from './engine.js';
import { LOWEST_LIMIT, unique, ZERO } from './range.js';

/** Two results that stand for one substance are one term, or each could slip under a limit. */
function merged(terms) {
    const byId = new Map();
    for (const term of terms.filter(({ mgKg }) => mgKg.gt(ZERO))) {
        const { id } = term.substance;
        const held = byId.get(id);
        byId.set(
            id,
            held
                ? {
                      ...held,
                      mgKg: held.mgKg.plus(term.mgKg),
                      rowIds: unique([...held.rowIds, ...term.rowIds]),
                      doubts: [...held.doubts, ...term.doubts],
                      skipsPresence: held.skipsPresence && term.skipsPresence,
                  }
                : term,
        );
    }
    return [...byId.values()];
}

const forEngine = ({ substance, mgKg, skipsPresence }) => ({ ...substance, mgKg, skipsPresence });

// H304 is the one sum with no cut-off.
const canCount = ({ substance, mgKg, skipsPresence }) =>
    !skipsPresence || mgKg.gte(LOWEST_LIMIT) || substance.classification.some(({ h }) => h === 'H304');

/** What a high run reaches beyond the low one, as `{ hp, checks, terms, doubts }`. */
function excessOf(allTerms, lowResults, conditions, doubtful = (term) => term.doubts) {
    const terms = merged(allTerms).filter(canCount);
    if (!terms.some((term) => doubtful(term).length)) return [];

    return evaluateLimits(terms.map(forEngine), conditions).flatMap(({ hp, outcome, checks, contributors }, index) => {
        const low = lowResults[index];
        if (outcome === 'notTriggered' || low.outcome === 'triggered') return [];
        // Where both runs ask for a test, only a further substance that calls for it by presence adds anything.
        const isNew = (id) =>
            outcome !== low.outcome || (low.rule === 'testIfPresent' && !low.contributors.includes(id));
        const counted = terms.filter(({ substance }) => contributors.includes(substance.id));
        const doubts = counted.filter(({ substance }) => isNew(substance.id)).flatMap(doubtful);
        return doubts.length ? [{ hp, checks, terms: counted, doubts }] : [];
    });
}

/** Calculates the low ends, which decide, and then each high case, which can only leave a property open. */
export function runTerms(termSets, chromates, conditions) {
    const run = (name) => termSets.flatMap((terms) => terms[name]);
    const lowTerms = merged(run('low'));
    const { results, mWeighted } = decideHazards(lowTerms.map(forEngine), conditions);
    const excesses = [
        ...excessOf(run('high'), results, conditions),
        ...excessOf(run('cautious'), results, conditions),
        ...chromates.flatMap((chromate) =>
            excessOf([...run('cautious'), chromate], results, conditions, ({ substance }) =>
                substance.id === chromate.substance.id ? chromate.doubts : [],
            ),
        ),
    ];
    return { lowTerms, results, mWeighted, excesses };
}
