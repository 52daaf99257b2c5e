import { stem } from '../stem.js';
import { isPause, tokenise } from './tokens.js';

const setOf = (words) => new Set(words.split(/\s+/));

const FUNCTION_WORDS = setOf(`di del della dello dei degli delle dell il lo la gli le un una uno ed ad al alla allo ai
    agli alle all in nel nella nello nei negli nelle nell su sul sulla sui sulle sull per con da dal dalla dallo dai
    dagli dalle dall che si ci tra the of and or an to for from with on at by is are was were be been it its as that
    this these including do does did has have had`);
const NEGATORS = setOf('senza non tranne eccetto escluso esclusa esclusi escluse not no without excluding except');
// "Senza A o B" denies both. "Non A o B" may not.
const WIDE_NEGATORS = setOf('senza without');
const ALTERNATIVES = setOf('o ne or nor /');
const UNITS = setOf('mg kg ppm ppb ss');
const FRAGMENT_LENGTHS = [3, 4, 5];

/** How much a word in each role counts towards what the waste is. */
const ROLE_WEIGHTS = { context: 0.8, wasteStart: 1, waste: 1, aside: 0.3, clause: 0.6 };
const ROLE_NAMES = Object.keys(ROLE_WEIGHTS);

// A word's key is its stem. The other kinds of term are told apart by a sign.
export const NEGATED = '!';
export const STANCE = '=';
const PAIRED = '+';
const FRAGMENT = '#';

export const carriesMeaning = (word) =>
    word.length > 1 && !FUNCTION_WORDS.has(word) && !UNITS.has(word) && !/^\d/.test(word);

/**
 * The words that describe the waste, as `{ token, typed, key, weight, isDenied }`, from tokens that carry their `roles`.
 * A word that follows a negator, or that `denies` picks out, is a different term from the plain one.
 */
export function wordsOf(tokens, denies) {
    const words = [];
    let negator = null;
    for (const [at, token] of tokens.entries()) {
        const { typed, word, roles } = token;
        const last = words[words.length - 1];
        if (NEGATORS.has(word)) {
            negator = token;
        } else if (ALTERNATIVES.has(word)) {
            const isBetweenWords = last?.token === tokens[at - 1] && carriesMeaning(tokens[at + 1]?.word ?? '');
            if (isBetweenWords && WIDE_NEGATORS.has(last?.negator?.word)) negator = last.negator;
        } else if (isPause(word)) {
            negator = null;
        } else if (carriesMeaning(word)) {
            const isDenied = Boolean(negator) || denies(token);
            words.push({
                token,
                typed: negator ? `${negator.typed} ${typed}` : typed,
                negator,
                key: (isDenied ? NEGATED : '') + stem(word),
                weight: ROLE_NAMES.reduce((sum, role) => sum + ROLE_WEIGHTS[role] * roles[role], 0),
                isDenied,
            });
            negator = null;
        }
    }
    return words;
}

/** The keys of a text that needs no reader, such as a designation. */
export function keysOf(text) {
    const tokens = tokenise(text).map((token) => ({ ...token, roles: {} }));
    return wordsOf(tokens, () => false).map(({ key }) => key);
}

export const rootOf = (key) => key.replace(/(?:[aeio]|ing|ed)$/, '');

/** Order is dropped, so that "steel drums" and "drums, steel" meet. */
export const pairKey = (first, second) => (first < second ? first + PAIRED + second : second + PAIRED + first);

/** Runs of letters, which stand in for a word that the corpus does not hold. */
export function fragmentKeys(key) {
    const marked = `<${key}>`;
    return FRAGMENT_LENGTHS.flatMap((length) =>
        Array.from({ length: marked.length - length + 1 }, (_, at) => FRAGMENT + marked.slice(at, at + length)),
    );
}
