import load from '../../data/laws/load.cjs';
import { foldedWords, foldText } from '../text.js';

export const allTerms = load.glossary;

const searchable = new Map();

const wordsOf = (...texts) => ` ${foldedWords(texts.join(' ')).join(' ')}`;

function searchableIn(language) {
    if (!searchable.has(language)) {
        const rows = allTerms().map((entry) => ({
            entry,
            order: foldText(entry.term[language]),
            names: wordsOf(entry.term.it, entry.term.en, entry.aliases ?? ''),
            definition: wordsOf(entry.definition[language]),
        }));
        searchable.set(
            language,
            rows.sort((a, b) => (a.order < b.order ? -1 : 1)),
        );
    }
    return searchable.get(language);
}

// Without its last letter a word finds its singular and plural alike: "rifiuti" finds "Rifiuto".
const startOf = (word) => ` ${word.length > 4 ? word.replace(/[aeios]$/, '') : word}`;

/** Terms in alphabetical order. Those named by the query, in either language, come before those that mention it. */
export function searchGlossary(query, language) {
    const starts = foldedWords(query).map(startOf);
    const holdsAll = (text) => starts.every((start) => text.includes(start));
    const rows = searchableIn(language);
    const named = rows.filter(({ names }) => holdsAll(names));
    const mentioning = rows.filter(({ names, definition }) => !holdsAll(names) && holdsAll(names + definition));
    return [...named, ...mentioning].map(({ entry }) => entry);
}
