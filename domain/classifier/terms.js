import { stem } from '../stem.js';
import { isDenial, readHazard } from './hazardStance.js';
import { HAZARD_TALK, PROPERTY, SUBSTANCE } from './hazardWords.js';
import { isPause, tokenise } from './tokens.js';

const setOf = (words) => new Set(words.split(/\s+/));

const FUNCTION_WORDS = setOf(`di del della dello dei degli delle dell il lo la gli le un una uno ed ad al alla allo ai
    agli alle all in nel nella nello nei negli nelle nell su sul sulla sui sulle sull per con da dal dalla dallo dai
    dagli dalle dall che si ci tra the of and or an to for from with on at by is are was were be been it its as that
    this these including do does did has have had`);
const NEGATORS = setOf('senza non tranne eccetto escluso esclusa esclusi escluse not no without excluding except');
const SPECIFIC_HAZARD = new RegExp(`^(?:${SUBSTANCE}|${PROPERTY})$`);
const TALK = new RegExp(`^${HAZARD_TALK}$`);
const FRAGMENT_LENGTHS = [3, 4, 5];

// A word's key is its stem. The other kinds of term are told apart by a sign.
export const NEGATED = '!';
export const STANCE = '=';
const PAIRED = '+';
const FRAGMENT = '#';

const carriesMeaning = (word) => word.length > 1 && !FUNCTION_WORDS.has(word) && !/^\d/.test(word);

/** The key, if any, of a word in a phrase about hazard: "analisi in corso" says nothing of what the waste is. */
function keyInPhrase(word, kind) {
    if (SPECIFIC_HAZARD.test(word)) return (isDenial(kind) ? NEGATED : '') + stem(word);
    return kind !== 'absent' && carriesMeaning(word) && !TALK.test(word) ? stem(word) : null;
}

/** The words that describe the waste, as { typed, clause, key }, and what the text says about hazard. */
export function readDescription(description) {
    const text = tokenise(description);
    const hazard = readHazard(text);
    const words = [];
    let clause = 0;
    let negator = null;
    for (const token of text.tokens) {
        const { typed, word } = token;
        const { kind, quote } = hazard.phraseOf.get(token) ?? {};
        if (word === ',') clause += 1;
        if (kind && kind !== 'present' && kind !== 'clean') {
            const key = keyInPhrase(word, kind);
            if (key) words.push({ typed: key.startsWith(NEGATED) ? quote : typed, clause, key });
            negator = null;
        } else if (NEGATORS.has(word)) {
            negator = typed;
        } else if (isPause(word)) {
            negator = null;
        } else if (carriesMeaning(word)) {
            const key = (negator ? NEGATED : '') + stem(word);
            words.push({ typed: negator ? `${negator} ${typed}` : typed, clause, key });
            negator = null;
        }
    }
    return { words, hazard };
}

/** Order is dropped, so that "steel drums" and "drums, steel" meet. */
export const pairKey = (first, second) => (first < second ? first + PAIRED + second : second + PAIRED + first);

/** Runs of letters, which stand in for a word that the corpus does not hold. */
export function fragmentKeys(key) {
    const marked = `<${key}>`;
    return FRAGMENT_LENGTHS.flatMap((length) =>
        Array.from({ length: marked.length - length + 1 }, (_, at) => FRAGMENT + marked.slice(at, at + length)),
    );
}
