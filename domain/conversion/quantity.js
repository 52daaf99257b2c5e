import { Big } from 'big.js';
import { editableNumber, formatNumber } from '../numbers.js';

const DECIMALS = 4;
const ALL_DECIMALS = 14;

// Four decimals, or four digits below 1, so that a small quantity never shows as zero.
const rounded = (value) => (value.lt(1) ? value.prec(DECIMALS) : value.round(DECIMALS));

/** "12,5 m³", or "≈ 6,6667 m³" when the figure had to be rounded. `value` is a number or a Big. */
export function quantityText(value, symbol, language) {
    const shown = rounded(Big(value));
    const figure = formatNumber(shown.toNumber(), language, { maxDecimals: ALL_DECIMALS });
    return `${shown.eq(value) ? '' : '≈ '}${figure} ${symbol}`;
}

/** The same figure for an input field. */
export const editableQuantity = (value, language) => editableNumber(rounded(value).toNumber(), language, ALL_DECIMALS);
