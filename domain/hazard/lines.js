import { Big } from 'big.js';
import { parameterById } from '../lab/parameters.js';
import { isByMass, isByVolume, toMgPerKg } from '../lab/unit.js';
import { mayBeFluid } from './engine.js';
import { doubtsOn, HAIR, less, WHOLE, ZERO } from './range.js';
import { THRESHOLDS } from './thresholds.js';

function printedRange({ id, value, sign }, massUnit) {
    const amount = value === null ? ZERO : Big(toMgPerKg(value, massUnit));
    const range = { low: amount, high: amount, isFound: amount.gt(ZERO), rowIds: [id], doubts: [] };
    if (sign === '=') return range;
    if (sign === '>') {
        const low = value === null ? ZERO : amount.plus(HAIR);
        return { ...range, low, high: WHOLE, isFound: true, doubts: doubtsOn(range, 'noCeiling') };
    }
    const high = sign === '<' ? less(amount, HAIR) : amount;
    return { ...range, low: ZERO, high, isFound: false, doubts: doubtsOn(range, 'belowLimit') };
}

/** Multiplies the two ends by different figures, because the true one is not known. */
const widened = (range, [least, most], kind) => ({
    ...range,
    low: range.low.times(least),
    high: range.high.times(most),
    doubts: [...range.doubts, ...doubtsOn(range, kind)],
});

function asReceivedRange(row, { dryMatterPercent, physicalState }) {
    if (isByVolume(row.unit) && mayBeFluid(physicalState)) {
        return widened(printedRange(row, row.unit.replace('/l', '/kg')), THRESHOLDS.litresPerKg, 'density');
    }
    const range = printedRange(row, row.unit);
    if (row.basis !== 'dry') return range;
    if (dryMatterPercent === null) return widened(range, [0, 1], 'dryMatter');
    const share = Big(dryMatterPercent).times('0.01');
    return { ...range, low: range.low.times(share), high: range.high.times(share) };
}

function standingOf({ basis, unit, value }, { physicalState }) {
    if (basis === 'eluate' || (isByVolume(unit) && !mayBeFluid(physicalState))) return 'eluate';
    const isConvertible = isByMass(unit) || (isByVolume(unit) && isByMass(unit.replace('/l', '/kg')));
    return isConvertible || value === null ? 'counted' : 'otherUnit';
}

/**
 * A line is a row with its `parameter` and its `standing`: `counted`, `eluate` or `otherUnit`.
 * A counted line has a `range`, as received.
 */
export function lineOf(row, conditions) {
    const standing = standingOf(row, conditions);
    return {
        ...row,
        parameter: parameterById(row.parameterId),
        standing,
        range: standing === 'counted' ? asReceivedRange(row, conditions) : null,
    };
}

/** The line as its dry-matter result would stand, which is as printed when it was given on dry matter. */
export const asPrinted = (line, conditions) => lineOf({ ...line, basis: 'asReceived' }, conditions);
