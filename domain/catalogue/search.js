import { correctSpelling, shelveWords } from '../spelling.js';
import { foldedWords, foldText } from '../text.js';
import { formTest, searchLine, searchWords, sharedForm } from '../wordSearch.js';
import { ENTRIES, findEntry } from './entries.js';
import { codesNamed, everydayNames } from './everydayNames.js';

// "CER 17.05.03* terra": an optional name of the list, the digits however they are spaced, then words.
const QUERY = /^(?:(?:codice|code|cer|eer|ewc|low|c\.e\.r|e\.e\.r)[\s.:]*)*(\d[\d\s.,*/-]*)(.*)$/s;
// One slip away from a shorter word there is usually another word.
const SHORTEST_CORRECTED = 6;
// A longer text was pasted, and matches only as it stands.
const MOST_TYPED_WORDS = 12;
// These say only that a thing is waste, so the list often omits them. "Sporco" is not one: it changes the code.
const DISCARDED = new Set(
    'usato vecchio vecchia vuoto rotto guasto dismesso esausto esaurito scarto rifiuto residuo used old empty broken spent waste'
        .split(' ')
        .map(sharedForm),
);

let lines;
let spelling;

const lineOfCode = (code) =>
    (lines ??= new Map(
        ENTRIES.map((entry) => [entry.code, searchLine(entry.description.it, entry.description.en)]),
    )).get(code);

function wordMatches(entries, text) {
    const holding = (parts) => (entry) => parts.every((part) => lineOfCode(entry.code).includes(part));
    const typed = [...new Set(foldedWords(text))];
    const literal = entries.filter(holding(typed));
    if (typed.length > MOST_TYPED_WORDS) return literal;
    const words = searchWords(text);
    const forms = words.map(formTest);
    return [
        ...literal.filter(holding(typed.map((word) => ` ${word}`))),
        ...entries.filter(({ code }) => forms.every((holds) => holds(lineOfCode(code)))),
        ...codesNamed(words, lineOfCode).map(findEntry),
        // A match inside a word is mostly chance, as "rami" in "ceramiche".
        ...literal,
    ];
}

/** Builds the index, which the first keystroke would otherwise wait for. */
export const prepareSearch = () => void wordMatches(ENTRIES, 'rifiuto');

function corrected(word) {
    if (!spelling) {
        const known = new Set(
            [...everydayNames().map(({ line }) => line), ...lines.values()].join('').trim().split(' '),
        );
        spelling = { known, shelves: shelveWords(known) };
    }
    if (word.length < SHORTEST_CORRECTED || spelling.known.has(word)) return word;
    return correctSpelling(word, spelling.shelves) ?? word;
}

/** The digits as typed or, if no code starts so, with the zeros that "17 5 4" or a spreadsheet's "80111" dropped. */
function codePrefix(digits) {
    const groups = digits.match(/\d+/g) ?? [];
    const typed = groups.join('');
    if (ENTRIES.some(({ code }) => code.startsWith(typed))) return typed;
    if (groups.length === 3) return groups.map((group) => group.padStart(2, '0')).join('');
    return typed.length === 5 ? `0${typed}` : typed;
}

/**
 * Entries whose code starts with the query's digits and that match all its words, in Italian or English: as typed,
 * then in another form, then as an everyday name. Only if nothing matches is a slip corrected, and then a word such
 * as "usato" left out. Withdrawn codes come last.
 */
export function searchCatalogue(query) {
    const folded = foldText(query).trim();
    const [, digits = '', text = folded] = QUERY.exec(folded) ?? [];
    const prefix = codePrefix(digits);
    const words = foldedWords(text);
    const hasPrefix = ({ code }) => code.startsWith(prefix);
    const entries = ENTRIES.filter(hasPrefix);
    if (entries.length === 0 || (prefix === '' && words.length === 0)) return [];

    let matches = words.length > 0 ? wordMatches(entries, text).filter(hasPrefix) : entries;
    if (matches.length === 0 && words.length <= MOST_TYPED_WORDS) {
        const spelt = words.map(corrected);
        const telling = spelt.filter((_, index) => !DISCARDED.has(sharedForm(words[index])));
        matches = wordMatches(entries, spelt.join(' ')).filter(hasPrefix);
        if (matches.length === 0 && telling.length > 0 && telling.length < spelt.length)
            matches = wordMatches(entries, telling.join(' ')).filter(hasPrefix);
    }
    const distinct = [...new Set(matches)];
    return [...distinct.filter((entry) => !entry.withdrawn), ...distinct.filter((entry) => entry.withdrawn)];
}
