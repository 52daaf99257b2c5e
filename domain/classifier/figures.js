import { findParameter } from '../lab/parameters.js';
import { BASIS, isByMass, readUnit, UNIT } from '../lab/unit.js';
import { NUMBER, readValue, SIGN } from '../lab/value.js';

const LONGEST_NAME = 5;
// How many words may stand between a name and its figure: "piombo risultato pari a circa 300 mg/kg".
const WIDEST_GAP = 5;
const LEADS_TO_NAME = ['di', 'd', 'of', 'in', 'come', 'as'];
const LIMIT_WORDS = /\b(?:limit[ei]?|sogli[ae]|threshold|csc|max|contro|against)\b/i;
// As bare symbols, these are far likelier to be words.
const EVERYDAY_WORDS = /^(?:al|as|be|ca|co|se|si|te|na|mo|[A-Za-z])$|^(?:Al|As|Be|Se|Si)$/;
const UNCLASSIFYING_KINDS = ['general', 'condition'];
const MOST_FIGURES = 12;
const PER_KILO = ' (?:al|per|a|su) (?:chilo(?:grammo)?|kilo(?:gram(?:m[eo])?)?|kg)';
const SPOKEN_UNITS = {
    'mg/kg': `milligram(?:mi|mes|s)?${PER_KILO}|part[is] per mil+ione?`,
    'µg/kg': `microgram(?:mi|mes|s)?${PER_KILO}|part[is] per (?:miliardo|billion)`,
    '%': 'per ?cento?',
};
// A number in words is not read, but its unit shows that the note gives one.
const SPOKEN_AMOUNT = /(?:milli|micro|nano)gram|part[is] per [mb]il|\bper ?cento?\b|\b(?:pp[mb]|[mun]g\/(?:kg|l))\b/i;

let pattern;

function amountsIn(text) {
    pattern ??= new RegExp(
        `(?:(${SIGN}) ?)?(?<![a-z\\d.,])(\\d{1,3}(?: \\d{3})+|${NUMBER}) ?((?:${Object.values(SPOKEN_UNITS).join('|')}|${UNIT})(?![a-z])(?: ?${BASIS})?)`,
        'gi',
    );
    return [...text.matchAll(pattern)].slice(0, MOST_FIGURES);
}

/** True if the text gives a concentration, whether or not the substance is one that the hazard rules know. */
export const hasAmount = (text) => SPOKEN_AMOUNT.test(text) || (/\d/.test(text) && amountsIn(text).length > 0);

const withSymbol = (unit) =>
    Object.entries(SPOKEN_UNITS).reduce(
        (text, [symbol, spoken]) => text.replace(new RegExp(spoken, 'i'), symbol),
        unit,
    );

function nameAt(text, tokens) {
    if (tokens.length === 0 || !/[a-z]/.test(tokens[0].word)) return null;
    const name = text.slice(tokens[0].start, tokens[tokens.length - 1].end);
    if (/[,;:.]\s/.test(name)) return null;
    const isWord = EVERYDAY_WORDS.test(name) && (name !== 'As' || tokens[0].start === 0);
    const parameter = isWord ? null : findParameter(name);
    return parameter && { parameter, name, tokens };
}

/** The longest name that ends closest before the figure. */
function nameBefore(text, before) {
    for (let end = before.length; end > 0 && end >= before.length - WIDEST_GAP; end--) {
        for (let start = Math.max(0, end - LONGEST_NAME); start < end; start++) {
            const found = nameAt(text, before.slice(start, end));
            if (found) return found;
        }
    }
    return null;
}

function nameAfter(text, after) {
    const first = LEADS_TO_NAME.includes(after[0]?.word) ? 1 : 0;
    for (let end = Math.min(after.length, first + LONGEST_NAME); end > first; end--) {
        const found = nameAt(text, after.slice(first, end));
        if (found) return found;
    }
    return null;
}

/** "5.000" may be five or five thousand. The larger comes first. */
function valuesOf(printed) {
    const plain = readValue(printed);
    const readings = plain.error === 'ambiguous' ? [',', '.'].map((mark) => readValue(printed, mark)) : [plain];
    return readings.filter(({ error }) => !error).sort((first, second) => second.value - first.value);
}

/** The concentrations that a note gives, as `{ parameter, rows, tokens, nameTokens }`, with a row for each reading. */
export function findFigures(text, tokens) {
    if (!/\d/.test(text)) return [];
    const amounts = amountsIn(text);
    const figures = [];
    let free = 0;
    amounts.forEach(({ 0: printed, 1: sign = '', 2: number, 3: printedUnit, index }, at) => {
        const end = index + printed.length;
        const between = (from, to) => tokens.filter((token) => token.start >= from && token.end <= to);
        const after = between(end, amounts[at + 1]?.index ?? text.length);
        const before = between(free, index);
        const leadsOn = LEADS_TO_NAME.includes(after[0]?.word);
        const named = (leadsOn && nameAfter(text, after)) || nameBefore(text, before) || nameAfter(text, after);
        const { unit, basis } = readUnit(printedUnit) ?? readUnit(withSymbol(printedUnit)) ?? {};
        free = Math.max(end, named?.tokens[named.tokens.length - 1].end ?? 0);
        if (!named || !unit || UNCLASSIFYING_KINDS.includes(named.parameter.kind)) return;

        const start = Math.min(index, named.tokens[0].start);
        // "Piombo sotto il limite di 1.000 mg/kg" gives the limit, not the result.
        if (LIMIT_WORDS.test(text.slice(start, index))) return;
        const rows = valuesOf(`${sign} ${number}`).map(({ value, sign }) => ({
            parameterId: named.parameter.id,
            name: named.name,
            value,
            sign,
            unit,
            basis: isByMass(unit) ? (basis ?? 'asReceived') : 'eluate',
        }));
        if (rows.length > 0) {
            figures.push({ parameter: named.parameter, rows, tokens: between(start, free), nameTokens: named.tokens });
        }
    });
    return figures;
}
