import { parsePrintedNumber } from '../numbers.js';
import { foldText } from '../text.js';

// Pieces of a pattern for folded text, shared with the reader of lines.
export const SIGN = String.raw`(?:<=|>=|[<>≤≥]|inf(?:\.|eriore)(?: al?\b)?|minore di|less than)`;
export const NUMBER = String.raw`(?:\d+(?:[.,'’]\d+)*|[.,]\d+)(?:e[-+]?\d{1,2}| e[-+]\d{1,2}| ?[x×·*] ?10\^?[-+]?\d{1,2})?`;
export const PLUS_MINUS = String.raw`(?:±|\+ ?\/ ?-|\+-)`;
export const LIMIT_NAME = String.raw`(?:l\.?o\.?[qdr]\.?|l\.?d\.?[qr]\.?|m\.?[dr]\.?l\.?|r\.?l\.?|d\.?l\.?|l\.?[qrd]\.?(?:a\.?)?|limite di (?:quantificazione|rilevabilita))`;
export const NOT_FOUND = String.raw`(?:n\. ?r\.?|nr|n\.q\.?|non (?:rilevat|rilevabil|quantificabil|present|riscontrat)[oaie]|assent[ei]|assenza|not[- ]detected|none detected|no asbestos detected|absent|nad|bdl|negativ[oae])`;
export const FOUND = String.raw`(?:present[ei]?|presenza|rilevat[oaie]|detected|positiv[oae]|(?<!(?:elementi|metalli) in )tracce|traces?(?! element| metal))`;
export const UNDETERMINED = String.raw`(?:n\. ?[da]\.?|nd|n\/[ad]|non (?:determinat|determinabil|applicabil|eseguit|ricercat)[oaie]|not (?:determined|tested|analysed))`;

const SPACED_NUMBER = String.raw`(?:\d{1,3}(?: \d{3})+(?:[.,]\d+)?|${NUMBER})`;
const FIGURE = String.raw`^(${SIGN})? ?(${SPACED_NUMBER})(?: ?\(?${PLUS_MINUS} ?(${SPACED_NUMBER}) ?(%)?\)?)?$`;
const EXPONENT = /(?: ?e| ?[x×·*] ?10\^?)([-+]?\d+)$/;
const SIGNS = { '<=': '≤', '≤': '≤', '>': '>', '>=': '>', '≥': '>' };

let patterns;

function readNumber(text, decimalMark) {
    const exponent = EXPONENT.exec(text);
    if (!exponent) return parsePrintedNumber(text, decimalMark);
    const digits = text.slice(0, exponent.index);
    const number = parsePrintedNumber(digits, digits.includes(',') ? ',' : '.');
    return number.error ? number : { value: Number(`${number.value.toFixed(12)}e${exponent[1]}`) };
}

/**
 * Reads a result as laboratories print it: "12,5", "<0,5", "120 ± 15", "1,2E-03", "n.r.", "< LOQ", "presente".
 * Returns `{ value, sign, uncertainty? }` with a `sign` of `=`, `<`, `≤` or `>`. A result in words has a null value.
 * Otherwise it returns an error of `parseNumber`, or `undetermined` for "n.d.", which has two meanings.
 */
export function readValue(input, decimalMark) {
    patterns ??= {
        figure: new RegExp(FIGURE),
        notFound: new RegExp(`^(?:${NOT_FOUND}|${SIGN} ?${LIMIT_NAME})(?: ?\\(<? ?(${NUMBER})\\))?$`),
        found: new RegExp(`^${FOUND}$`),
        undetermined: new RegExp(`^${UNDETERMINED}$`),
    };
    const text = foldText(input).replace(/\s+/g, ' ').trim();
    const figure = patterns.figure.exec(text);
    if (figure) {
        const [, printedSign, digits, spread, percent] = figure;
        const number = readNumber(digits, decimalMark);
        if (number.error) return number;
        const sign = printedSign ? (SIGNS[printedSign] ?? '<') : '=';
        const uncertainty = spread && !percent ? readNumber(spread, decimalMark).value : undefined;
        return { value: number.value, sign, ...(uncertainty !== undefined && { uncertainty }) };
    }
    const notFound = text[0] !== '>' && patterns.notFound.exec(text);
    if (notFound) {
        const limit = notFound[1] ? readNumber(notFound[1], decimalMark) : { value: null };
        return limit.error ? limit : { value: limit.value, sign: '<' };
    }
    if (patterns.found.test(text)) return { value: null, sign: '>' };
    if (patterns.undetermined.test(text)) return { error: 'undetermined' };
    return { error: parsePrintedNumber(text).error ?? 'notANumber' };
}
