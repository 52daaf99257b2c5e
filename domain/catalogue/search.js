import { correctSpelling, shelveWords } from '../spelling.js';
import { foldedWords, foldText } from '../text.js';
import { formTest, searchLine, searchWords } from '../wordSearch.js';
import { ENTRIES, findEntry } from './entries.js';
import { codesNamed, everydayNames } from './everydayNames.js';

// "CER 17.05.03* terra": an optional name of the list, the digits however they are spaced, then words.
const QUERY = /^(?:(?:codice|code|cer|eer|ewc|low|c\.e\.r|e\.e\.r)[\s.:]*)*(\d[\d\s.,*/-]*)(.*)$/s;
// One slip away from a shorter word there is usually another word.
const SHORTEST_CORRECTED = 6;
// A longer text was pasted, and matches only as it stands.
const MOST_TYPED_WORDS = 12;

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

/**
 * Entries whose code starts with the query's digits and that match all its words, in Italian or English: as typed,
 * then in another form, then as an everyday name. A slip is corrected only if nothing matches. Withdrawn codes come last.
 */
export function searchCatalogue(query) {
    const folded = foldText(query).trim();
    const [, digits = '', text = folded] = QUERY.exec(folded) ?? [];
    const prefix = digits.replace(/\D/g, '');
    const words = foldedWords(text);
    const hasPrefix = ({ code }) => code.startsWith(prefix);
    const entries = ENTRIES.filter(hasPrefix);
    if (entries.length === 0 || (prefix === '' && words.length === 0)) return [];

    let matches = words.length > 0 ? wordMatches(entries, text).filter(hasPrefix) : entries;
    if (matches.length === 0 && words.length <= MOST_TYPED_WORDS)
        matches = wordMatches(entries, words.map(corrected).join(' ')).filter(hasPrefix);
    const distinct = [...new Set(matches)];
    return [...distinct.filter((entry) => !entry.withdrawn), ...distinct.filter((entry) => entry.withdrawn)];
}
