import { Big } from 'big.js';
import { WHOLE_MG_KG } from './engine.js';

export const ZERO = Big(0);
export const WHOLE = Big(WHOLE_MG_KG);

/** "<x" ends this far under x, and ">x" starts this far over it. No printed figure can fall in the gap. */
export const HAIR = Big('1e-24');

/** The lowest limit or cut-off of Annex III. */
export const LOWEST_LIMIT = Big(1000);

/**
 * A range is what is known of an amount in mg/kg: `{ low, high, isFound, rowIds, doubts }`.
 * Each of its `doubts`, `{ kind, rowId }`, is a reason why `high` is above `low`.
 */
export const NOTHING = { low: ZERO, high: ZERO, isFound: false, rowIds: [], doubts: [] };

const higher = (a, b) => (b.gt(a) ? b : a);
export const lower = (a, b) => (b.lt(a) ? b : a);
export const less = (a, b) => higher(a.minus(b), ZERO);
export const unique = (items) => [...new Set(items)];

export const doubtsOn = ({ rowIds }, kind) => rowIds.map((rowId) => ({ kind, rowId }));

export const scaled = (range, factor) =>
    factor === 1 ? range : { ...range, low: range.low.times(factor), high: range.high.times(factor) };

/** The range of something that is known only to be part of `range`. */
export const upTo = (range, kind) => ({ ...range, low: ZERO, isFound: false, doubts: doubtsOn(range, kind) });

export const without = (range, amount) => ({ ...range, low: less(range.low, amount), high: less(range.high, amount) });

function combined(ranges, combine) {
    const given = ranges.filter(Boolean);
    if (given.length < 2) return given[0] ?? null;
    return {
        isFound: given.some(({ isFound }) => isFound),
        rowIds: unique(given.flatMap(({ rowIds }) => rowIds)),
        ...combine(given),
    };
}

/** Null when no range is given, here and in `largest`. */
export const added = (ranges) =>
    combined(ranges, (given) => ({
        low: given.reduce((total, { low }) => total.plus(low), ZERO),
        high: given.reduce((total, { high }) => total.plus(high), ZERO),
        doubts: given.flatMap(({ doubts }) => doubts),
    }));

/** For results that overlap, and so must never be added. */
export const largest = (ranges) =>
    combined(ranges, (given) => {
        const { high, doubts } = given.reduce((a, b) => (b.high.gt(a.high) ? b : a));
        return { low: given.map(({ low }) => low).reduce(higher), high, doubts };
    });
