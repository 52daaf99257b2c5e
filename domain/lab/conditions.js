// Dry matter, moisture and pH describe the sample, and are given once.
import { Big } from 'big.js';

const MAXIMUM = { 'dry-matter': 100, moisture: 100, ph: 14 };

export const isCondition = ({ parameterId, basis }) => Object.keys(MAXIMUM).includes(parameterId) && basis !== 'eluate';

export const isPossibleCondition = ({ parameterId, value, sign, unit }) =>
    value !== null &&
    sign === '=' &&
    value <= MAXIMUM[parameterId] &&
    (parameterId === 'ph' || (unit === '%' && value !== (parameterId === 'moisture' ? 100 : 0)));

/** `{ dryMatterPercent, ph }` from settled readings, each null when none gives it. */
export function conditionsOf(readings) {
    const valueOf = (id) =>
        readings.find((reading) => reading.parameterId === id && isCondition(reading) && isPossibleCondition(reading))
            ?.value ?? null;
    const moisture = valueOf('moisture');
    return {
        dryMatterPercent: valueOf('dry-matter') ?? (moisture === null ? null : Big(100).minus(moisture).toNumber()),
        ph: valueOf('ph'),
    };
}
