import { substanceById, substanceIdsIn, symbolOf } from './library.js';
import { added, doubtsOn, LOWEST_LIMIT, upTo, without, ZERO } from './range.js';

/**
 * A term is one substance as the engine takes it: `{ substance, mgKg, rowIds, doubts, skipsPresence, isAssumed }`.
 * Each rule gives its terms for three runs: the `low` ends, the `high` ends, and the high ends as the most `cautious`
 * compounds.
 */
export function termsAt(range, substance, { factor = 1, isAssumed = false } = {}) {
    const { low, high, isFound, rowIds, doubts } = range;
    const indicative = substance.indicative ?? [];
    const highTerm = {
        substance: { ...substance, classification: [...substance.classification, ...indicative] },
        mgKg: high.times(factor),
        rowIds,
        doubts: indicative.length && isFound ? [...doubts, ...doubtsOn(range, 'indicative')] : doubts,
        // A "<" result does not show that a substance is there, unless its limit is too high to tell.
        skipsPresence: isAssumed || !(isFound || high.gt(LOWEST_LIMIT)),
        isAssumed,
    };
    return {
        low: [{ substance, mgKg: low.times(factor), rowIds, doubts: [], skipsPresence: isAssumed, isAssumed }],
        high: [highTerm],
        cautious: [highTerm],
    };
}

/** The substances that were measured as themselves, each with its range. */
export const measuredSubstances = (totals) =>
    totals.ids.flatMap((id) => {
        const isHydrocarbon = totals.linesOf(id)[0]?.parameter?.kind === 'hydrocarbon';
        const substance = totals.chosenFor(id) ?? substanceById(id);
        return substance && !symbolOf(id) && !isHydrocarbon ? [{ substance, range: totals.whole(id) }] : [];
    });

const SUM_MEMBERS = {
    'pah-total': () => substanceIdsIn('pah'),
    btex: () => ['benzene', 'toluene', 'ethylbenzene', 'xylenes'],
    'aromatics-total': () => substanceIdsIn('btex'),
    'chlorinated-total': () => substanceIdsIn('chlorinatedSolvent'),
    'phenols-total': () => ['phenol', ...substanceIdsIn('phenol')],
    'organotin-total': () => ['tributyltin-compounds', 'dibutyltin-dichloride', 'triphenyltin-compounds'],
    'ddt-total': () => ['ddt'],
    hch: () => ['lindane', 'hch-alpha', 'hch-beta'],
    pbde: () => ['pentabde', 'decabde'],
};

/** The ids of the substances that a printed sum may hold. */
export const membersOf = (parameter) => parameter?.covers ?? SUM_MEMBERS[parameter?.id]?.() ?? [];

/** A sum is never added to its members. What they leave unexplained could be any member that was not reported. */
export const sumTerms = (totals) =>
    totals.ids.flatMap((id) => {
        const parameter = totals.linesOf(id)[0]?.parameter;
        const sum = totals.own(id);
        if (parameter?.kind !== 'sum' || totals.chosenFor(id) || sum.high.lt(LOWEST_LIMIT)) return [];

        const members = membersOf(parameter);
        const explained = added(members.map(totals.whole))?.low ?? ZERO;
        const classification = members
            .filter((member) => !totals.whole(member))
            .map(substanceById)
            .flatMap((member) => [...member.classification, ...(member.indicative ?? [])]);
        return [termsAt(upTo(without(sum, explained), 'sum'), { id, name: parameter.name, classification })];
    });
