const MAX_DIGITS = 15;
const PLAIN = /^(\d+|\d*[.,]\d+)$/;
const GROUPED = [
    /^[1-9]\d{0,2}(\.\d{3})+(?:,(\d+))?$/,
    /^[1-9]\d{0,2}(,\d{3})+(?:\.(\d+))?$/,
    /^[1-9]\d{0,2}([ '’]\d{3})+(?:[.,](\d+))?$/,
];
// One separator before exactly three digits is a decimal mark to some people and a thousands mark to others.
const AMBIGUOUS = /^([1-9]\d{0,2})[.,](\d{3})$/;

/**
 * Reads a number of zero or more as people type it: "0,5", "0.5", "1.250,5", "1 250".
 * Returns `{ value }`, or `{ error }` with `empty`, `notANumber`, `negative`, `tooLong` or `ambiguous`.
 * An ambiguous text also gives both `readings`, each spelt so that it parses to one value.
 * In Italian a comma is always the decimal mark, so with that `language` only "1.250" is ambiguous.
 */
export function parseNumber(input, language) {
    const text = input.replace(/\s+/g, ' ').trim();
    if (text === '') return { error: 'empty' };
    if (/^[-−] ?[\d.,]/.test(text)) return { error: 'negative' };

    const ambiguous = AMBIGUOUS.exec(text);
    if (ambiguous && !(language === 'it' && text.includes(','))) {
        const [, whole, part] = ambiguous;
        const decimals = part.endsWith('0') ? part.replace(/0+$/, '') : `${part}0`;
        return { error: 'ambiguous', readings: [whole + part, decimals ? `${whole},${decimals}` : whole] };
    }

    const canonical = canonicalDecimal(text.replace(/^(\d+)[.,]$/, '$1'));
    if (canonical === null) return { error: 'notANumber' };
    if (canonical.replace('.', '').length > MAX_DIGITS) return { error: 'tooLong' };
    return { value: Number(canonical) };
}

/** Like `parseNumber`, for a text from a document whose decimal mark (`,` or `.`) is known. */
export const parsePrintedNumber = (input, decimalMark) => {
    const text = input.trim();
    if (!decimalMark || !AMBIGUOUS.test(text)) return parseNumber(text);
    return parseNumber(text.includes(decimalMark) ? `${text}0` : text.replace(/[.,]/, ''));
};

function canonicalDecimal(text) {
    if (PLAIN.test(text)) return text.replace(',', '.');
    const match = GROUPED.map((pattern) => pattern.exec(text)).find(Boolean);
    if (!match) return null;
    const decimals = match[2] ?? '';
    const whole = text.slice(0, text.length - decimals.length).replace(/\D/g, '');
    return decimals ? `${whole}.${decimals}` : whole;
}

const MARKS = { it: { decimal: ',', group: '.' }, en: { decimal: '.', group: ',' } };

/** "1.250,5" or "1,250.5". Written out because Intl's grouping differs between phones. */
export function formatNumber(value, language, { maxDecimals = 6, grouped = true } = {}) {
    const { decimal, group } = MARKS[language];
    // Beyond MAX_DIGITS a double shows only binary noise.
    const places = Math.max(0, Math.min(maxDecimals, MAX_DIGITS - String(Math.trunc(value)).length));
    const [whole, fraction = ''] = value.toFixed(places).split('.');
    const decimals = fraction.replace(/0+$/, '');
    return (grouped ? whole.replace(/\B(?=(\d{3})+$)/g, group) : whole) + (decimals ? decimal + decimals : '');
}

/** A number as text for an input field: `parseNumber` always reads it back, so 1.125 becomes "1,1250". */
export function editableNumber(value, language, maxDecimals = 10) {
    const text = formatNumber(value, language, { maxDecimals, grouped: false });
    return AMBIGUOUS.test(text) ? `${text}0` : text;
}
