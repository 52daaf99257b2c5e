import { EXCLUSIONS, STANCES } from './readings.js';
import { wordsOf } from './terms.js';
import { quoteOf } from './tokens.js';

// A word with this much chance of standing in the deciding clause is quoted with it.
const QUOTED_CHANCE = 0.3;

export const likeliestOf = (names, chances) =>
    names.reduce((best, name) => (chances[name] > chances[best] ? name : best));

export const hasRole = (token, role) => token.roles[role] > 0.5;

/** A text as the reader reads it: its `tokens`, each with its `roles`, and the chances of each kind of note. */
export function readNote(read, text, tokens) {
    const { kinds, leastKinds, roles } = read(tokens);
    return { text, kinds, leastKinds, tokens: tokens.map((token, at) => ({ ...token, roles: roles[at] })) };
}

export const stanceOf = ({ kinds }) => likeliestOf(STANCES, kinds);

export const chanceOfAny = (names, { kinds }) => names.reduce((sum, name) => sum + kinds[name], 0);

/** The ground on which the note is outside waste law, if its chance of being so is at least `least`. Else null. */
export const exclusionOf = (note, least = 0.5) =>
    chanceOfAny(EXCLUSIONS, note) >= least ? likeliestOf(EXCLUSIONS, note.kinds) : null;

export const textOf = ({ text, tokens }) => quoteOf(text, tokens[0], tokens[tokens.length - 1]);

export const isDenial = (stance) => stance === 'no' || stance === 'part';

/** The note's words. Those of its deciding clause count as denied if the stance is a denial. */
export const wordsUnder = (stance, { tokens }, alsoDenies = () => false) =>
    wordsOf(tokens, (token) => (isDenial(stance) && hasRole(token, 'clause')) || alsoDenies(token));

/**
 * The clause that decided, from the pause before it to the end of its sentence: whatever could reverse it is quoted
 * with it. With no such clause it is the whole note.
 */
export function decidingClause({ text, tokens }) {
    const isQuoted = tokens.map(({ roles }) => roles.clause > QUOTED_CHANCE);
    let first = Math.max(0, isQuoted.indexOf(true));
    let last = isQuoted.includes(true) ? isQuoted.lastIndexOf(true) : tokens.length - 1;
    while (first > 0 && !',;.'.includes(tokens[first - 1].word)) first--;
    while (last < tokens.length - 1 && tokens[last + 1].word !== '.') last++;
    return quoteOf(text, tokens[first], tokens[last]);
}
