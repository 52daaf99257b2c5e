import { foldedWords, foldText } from '../text.js';
import { ENTRIES } from './entries.js';

// "CER 17.05.03* terra": an optional name of the list, the digits however they are spaced, then words.
const QUERY = /^(?:(?:codice|code|cer|eer|ewc|low|c\.e\.r|e\.e\.r)[\s.:]*)*(\d[\d\s.,*/-]*)(.*)$/s;

let searchTexts;

const searchTextOf = ({ description }) => ` ${foldedWords(`${description.it} ${description.en}`).join(' ')}`;

/**
 * Entries whose code starts with the query's digits and whose Italian or English wording holds all its words.
 * Matches at the start of a word come first, so "oli" lists oils before "solidi"; withdrawn codes come last.
 */
export function searchCatalogue(query) {
    const folded = foldText(query).trim();
    const [, digits = '', text = folded] = QUERY.exec(folded) ?? [];
    const prefix = digits.replace(/\D/g, '');
    const words = [...new Set(foldedWords(text))];
    if (prefix === '' && words.length === 0) return [];
    if (words.length > 0) searchTexts ??= ENTRIES.map(searchTextOf);

    const wordStarts = words.map((word) => ` ${word}`);
    const [atStart, inside, withdrawn] = [[], [], []];
    ENTRIES.forEach((entry, index) => {
        const holds = (part) => searchTexts[index].includes(part);
        if (!entry.code.startsWith(prefix) || !words.every(holds)) return;
        if (entry.withdrawn) withdrawn.push(entry);
        else (wordStarts.every(holds) ? atStart : inside).push(entry);
    });
    return [...atStart, ...inside, ...withdrawn];
}
