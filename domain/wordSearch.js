import { stem } from './stem.js';
import { foldedWords } from './text.js';

const JOINING_WORDS = new Set(
    'a ad al alla con d da dal dalla dei del dell della delle degli di e ed i il in l la le lo per and for from of the with'.split(
        ' ',
    ),
);

/** Texts as one line of folded words, each after a space, which is what the tests below search. */
export const searchLine = (...texts) => ` ${foldedWords(texts.join(' ')).join(' ')}`;

/** The distinct words of a query. Joining words are left out, unless it has no others. */
export function searchWords(query) {
    const words = [...new Set(foldedWords(query))];
    const telling = words.filter((word) => !JOINING_WORDS.has(word));
    return telling.length > 0 ? telling : words;
}

/**
 * What a word's singular and plural share. `stem` leaves short words whole, so their endings are joined here. The
 * shortest keep their gender: "cavo" meets "cavi" and not "cava", and "rami" stays apart from "rame".
 */
export function sharedForm(word) {
    const stemmed = stem(word);
    if (stemmed.length === 5) return stemmed.replace(/i?[aeio]$/, '');
    if (stemmed.length !== 4) return stemmed;
    return /i[io]$/.test(stemmed) ? stemmed.slice(0, -1) : stemmed.replace(/i$/, 'o').replace(/e$/, 'a');
}

/** A test of whether a search line holds the word in any of its forms. */
export function formTest(word) {
    const form = sharedForm(word);
    const start = ` ${form.length > 3 ? form.slice(0, -1) : form}`;
    const candidates = new RegExp(`${start}\\w*`, 'g');
    return (line) =>
        line.includes(start) && line.match(candidates).some((found) => sharedForm(found.slice(1)) === form);
}

/** The same, but a word that is still being typed counts too. */
export function formOrStartTest(word) {
    const holdsForm = formTest(word);
    return (line) => line.includes(` ${word}`) || holdsForm(line);
}
