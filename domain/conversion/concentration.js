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

// Three zeros after the language's own thousands mark, as the equation prints them, are not meant as decimals.
const ROUND_THOUSANDS = { it: /^\s*([1-9]\d{0,2})\.000\s*$/, en: /^\s*([1-9]\d{0,2}),000\s*$/ };

const read = (text, language) => parseNumber(text.replace(ROUND_THOUSANDS[language], '$1 000'), language);

/** With thousands marks, unless the figure could then not be typed back: 1250 does not print as "1.250". */
function printed(value, language) {
    const text = formatNumber(value, language, { maxDecimals: ALL_DECIMALS });
    return read(text, language).value === value ? text : editableNumber(value, language, ALL_DECIMALS);
}

/**
 * One typed concentration in every unit, by mass and never rounded. Gives `{ texts, equation }`, where `texts` holds
 * each unit's field, or `{ error }`: one of `parseNumber`, `overWhole` or `tooPrecise`.
 */
export function convertConcentration({ unit, text }, language) {
    const parsed = read(text, language);
    if (parsed.error) return parsed;

    const mgKg = Big(parsed.value).times(CONCENTRATION_UNITS.find(({ id }) => id === unit).mgKg);
    if (mgKg.gt(100 * MG_KG_PER_PERCENT)) return { error: 'overWhole' };
    if (!mgKg.round(MAX_MG_KG_DECIMALS).eq(mgKg)) return { error: 'tooPrecise' };

    const amounts = CONCENTRATION_UNITS.map((other) => ({ ...other, value: mgKg.div(other.mgKg).toNumber() }));
    return {
        texts: Object.fromEntries(amounts.map(({ id, value }) => [id, editableNumber(value, language, ALL_DECIMALS)])),
        equation: amounts.map(({ symbol, value }) => `${printed(value, language)} ${symbol}`).join(' = '),
    };
}
