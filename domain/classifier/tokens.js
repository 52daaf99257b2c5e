import { foldText } from '../text.js';

const LETTERS = '[A-Za-z0-9\u00c0-\u00d6\u00d8-\u00f6\u00f8-\u017f\u0300-\u036f]+';
const ACRONYM = '\\b(?:[A-Za-z]\\.){1,5}[A-Za-z]\\b\\.?|\\b[A-Za-z]&[A-Za-z]\\b';
const CONTRACTION = "[A-Za-z]*[nN]['’][tT]\\b";
const WORD = `${LETTERS}(?:(?<=\\d)[.,](?=\\d)${LETTERS})*`;
const SIGN = '[,;:.!?()<>≤≥+&/%*\\n•]|(?<=^|\\s)[-–—](?=\\s)';
const TOKEN = new RegExp(`${ACRONYM}|${CONTRACTION}|${WORD}|${SIGN}`, 'g');

const SAME_SIGNS = { '\n': ';', '•': '-', '–': '-', '—': '-', '!': '.', '≤': '<', '≥': '>', '&': '+' };

function fold(typed) {
    if (typed.length === 1) return SAME_SIGNS[typed] ?? foldText(typed);
    return /['’]/.test(typed) ? 'not' : foldText(typed).replace(/[.,]/g, '');
}

/** A text's words and signs as `{ typed, word, start, end }`, where `word` is folded. */
export const tokenise = (text) =>
    [...text.matchAll(TOKEN)].map(({ 0: typed, index }) => ({
        typed,
        word: fold(typed),
        start: index,
        end: index + typed.length,
    }));

export const isPause = (word) => ',;:.?()-'.includes(word);

/** The text from one token to another, as it was typed. */
export const quoteOf = (text, first, last) => text.slice(first.start, last.end).replace(/\s+/g, ' ');
