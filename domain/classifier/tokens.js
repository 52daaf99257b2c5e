import { foldText } from '../text.js';

const LETTERS = '[A-Za-z0-9\u00c0-\u00d6\u00d8-\u00f6\u00f8-\u017f\u0300-\u036f]+';
const WORD = `${LETTERS}(?:(?<=\\d)[.,](?=\\d)${LETTERS})*`;
const TOKEN = new RegExp(`\\b[A-Za-z]&[A-Za-z]\\b|${WORD}|[,;:.!?()<>\\n]| [-–] `, 'g');
const DOTTED_ACRONYM = /\b(?:[A-Za-z]\.){1,5}[A-Za-z]\b\.?/g;

// Punctuation is read as "," where it ends a clause and as ":" where what follows may be a verdict on what went before.
const SIGNS = [
    [/^[,;.!?()\n]/, ','],
    [/^[: ]/, ':'],
    [/^</, 'below'],
    [/^>/, 'above'],
];

export const isPause = (word) => word === ',' || word === ':';

const tidy = (text) =>
    text.replace(DOTTED_ACRONYM, (acronym) => acronym.replace(/\./g, '')).replace(/(can)['’]t\b|n['’]t\b/gi, '$1 not');

const fold = (typed) => SIGNS.find(([sign]) => sign.test(typed))?.[1] ?? foldText(typed).replace(/[.,]/g, '');

/**
 * A text as `tokens` ({ typed, word, start }) and as a `line` of their folded words, each with a space on both sides.
 * Patterns run over the line, and `start` leads from a match back to its tokens; `quoteOf` gives those as typed.
 */
export function tokenise(text) {
    let line = ' ';
    const source = tidy(text);
    const tokens = [...source.matchAll(TOKEN)].map(({ 0: typed, index }) => {
        const token = { typed, word: fold(typed), start: line.length, index };
        line += `${token.word} `;
        return token;
    });
    const quoteOf = (span) => {
        const last = span[span.length - 1];
        return source.slice(span[0].index, last.index + last.typed.length).replace(/\s+/g, ' ');
    };
    return { tokens, line, quoteOf };
}
