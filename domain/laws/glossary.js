import load from '../../data/laws/load.cjs';
import { foldText } from '../text.js';
import { formOrStartTest, searchLine, searchWords } from '../wordSearch.js';

export const allTerms = load.glossary;

const searchable = new Map();

function searchableIn(language) {
    if (!searchable.has(language)) {
        const rows = allTerms().map((entry) => ({
            entry,
            order: foldText(entry.term[language]),
            // "Comunicazione annuale (MUD)" has two titles.
            titles: `${entry.term.it}(${entry.term.en}`.split('(').map(searchWords),
            names: searchLine(entry.term.it, entry.term.en, entry.aliases ?? ''),
            definition: searchLine(entry.definition[language]),
        }));
        searchable.set(
            language,
            rows.sort((a, b) => (a.order < b.order ? -1 : 1)),
        );
    }
    return searchable.get(language);
}

/**
 * The term that the query is, in either language; then those whose name holds it; then those that mention it.
 * Each group is in alphabetical order.
 */
export function searchGlossary(query, language) {
    const tests = searchWords(query).map(formOrStartTest);
    const holdsAll = (line) => tests.every((holds) => holds(line));
    const found = searchableIn(language).filter(({ names, definition }) => holdsAll(names + definition));
    const named = found.filter(({ names }) => holdsAll(names));
    const exact = named.filter(({ titles }) =>
        titles.some((title) => title.length === tests.length && holdsAll(searchLine(...title))),
    );
    return [...new Set([...exact, ...named, ...found])].map(({ entry }) => entry);
}
