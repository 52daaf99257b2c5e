import { Big } from 'big.js';
import { parseNumber } from '../numbers.js';
import { WHOLE_MG_KG } from './engine.js';
import { MG_KG_PER_PERCENT } from './thresholds.js';

export const UNIT_SYMBOLS = { mgKg: 'mg/kg', percent: '%' };

const BELOW = /^\s*(<=?|≤)\s*/;
const UNIT_SUFFIX = /(%|mg\s?\/\s?kg|ppm)$/i;

export const isBelowLimit = (text) => BELOW.test(text);

/** "0,5" becomes "<0,5" and back: a phone's number pad has no such key. */
export const toggleBelowLimit = (text) => (isBelowLimit(text) ? text.replace(BELOW, '') : `<${text.trim()}`);

/** A unit that was typed or pasted after the number replaces the chosen one. */
export function splitUnit(text, unit) {
    const trimmed = text.trim();
    const suffix = UNIT_SUFFIX.exec(trimmed);
    if (!suffix) return { text, unit };
    return { text: trimmed.slice(0, suffix.index).trim(), unit: suffix[1] === '%' ? 'percent' : 'mgKg' };
}

/** Laboratories report the element, and the limits apply to the compound. */
export const compoundFactor = ({ substance, asElement }) => (asElement ? (substance.element?.factor ?? 1) : 1);

/**
 * Reads a row's laboratory result. "<0,5" is taken at 0.5.
 * Gives `{ value, mgKg }`, the typed number and the exact concentration of the substance, or `{ error }`.
 */
export function readConcentration(row) {
    if (/^\s*[>≥]/.test(row.text)) return { error: 'lowerBound' };
    const parsed = parseNumber(row.text.replace(BELOW, ''));
    if (parsed.error) return parsed;

    const reported = Big(parsed.value).times(row.unit === 'percent' ? MG_KG_PER_PERCENT : 1);
    if (reported.gt(WHOLE_MG_KG)) return { error: 'overWhole' };
    const mgKg = reported.times(compoundFactor(row));
    return mgKg.gt(WHOLE_MG_KG) ? { error: 'compoundOverWhole' } : { value: parsed.value, mgKg };
}
