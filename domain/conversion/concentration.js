import { Big } from 'big.js';
import { MG_KG_PER_PERCENT } from '../hazard/thresholds.js';
import { editableNumber, formatNumber, parseNumber } from '../numbers.js';

export const CONCENTRATION_UNITS = [
    { id: 'percent', symbol: '%', mgKg: MG_KG_PER_PERCENT },
    { id: 'mgKg', symbol: 'mg/kg', mgKg: 1 },
    { id: 'ppm', symbol: 'ppm', mgKg: 1 },
];

// As a percentage that is 14 decimals, the most that `parseNumber` reads back.
const MAX_MG_KG_DECIMALS = 10;
const ALL_DECIMALS = 14;

/**
 * One typed concentration in every unit, by mass and never rounded. Gives `{ texts, equation }`, where `texts` holds
 * each unit's field, or `{ error }`: one of `parseNumber`, `overWhole` or `tooPrecise`.
 */
export function convertConcentration({ unit, text }, language) {
    const parsed = parseNumber(text);
    if (parsed.error) return parsed;

    const mgKg = Big(parsed.value).times(CONCENTRATION_UNITS.find(({ id }) => id === unit).mgKg);
    if (mgKg.gt(100 * MG_KG_PER_PERCENT)) return { error: 'overWhole' };
    if (!mgKg.round(MAX_MG_KG_DECIMALS).eq(mgKg)) return { error: 'tooPrecise' };

    const amounts = CONCENTRATION_UNITS.map((other) => ({ ...other, value: mgKg.div(other.mgKg).toNumber() }));
    return {
        texts: Object.fromEntries(amounts.map(({ id, value }) => [id, editableNumber(value, language, ALL_DECIMALS)])),
        equation: amounts
            .map(({ symbol, value }) => `${formatNumber(value, language, { maxDecimals: ALL_DECIMALS })} ${symbol}`)
            .join(' = '),
    };
}
