import { isHazardWord } from './hazardPhrases.js';
import { isDenial, readHazard } from './hazardStance.js';
import { PAUSE, stem, tokenise } from './tokens.js';

const FUNCTION_WORDS = new Set(
    `di del della dello dei degli delle dell il lo la gli le un una uno ed ad al alla allo ai agli alle all in nel nella
    nello nei negli nelle nell su sul sulla sui sulle sull per con da dal dalla dallo dai dagli dalle dall che si ci tra
    the of and or an to for from with on at by is are was were be been it its as that this these including`.split(
        /\s+/,
    ),
);
const NEGATORS = new Set([
    'senza',
    'non',
    'not',
    'no',
    'without',
    'excluding',
    'except',
    'tranne',
    'eccetto',
    ...['o', 'a', 'i', 'e'].map((end) => `esclus${end}`),
]);
const FRAGMENT_LENGTHS = [3, 4, 5];

// A word's key is its stem. The other kinds of term are told apart by a sign.
export const NEGATED = '!';
export const PAIRED = '+';
export const FRAGMENT = '#';
export const STANCE = '=';

const carriesMeaning = (word) => word.length > 1 && !FUNCTION_WORDS.has(word) && !/^\d/.test(word);

/** The words that describe the waste, as { typed, key }, and what the text says about hazard. */
export function readDescription(description) {
    const text = tokenise(description);
    const hazard = readHazard(text);
    const words = [];
    let negator = null;
    for (const token of text.tokens) {
        const { typed, word } = token;
        const kind = hazard.kindOf.get(token);
        if (kind === 'open' || kind === 'condemned' || isDenial(kind)) {
            // "Analisi in corso" says nothing of what the waste is: only the substances in such a phrase count.
            if (isHazardWord(word)) words.push({ typed, key: (isDenial(kind) ? NEGATED : '') + stem(word) });
            negator = null;
        } else if (NEGATORS.has(word)) {
            negator = typed;
        } else if (word === PAUSE) {
            negator = null;
        } else if (carriesMeaning(word)) {
            words.push(
                negator ? { typed: `${negator} ${typed}`, key: NEGATED + stem(word) } : { typed, key: stem(word) },
            );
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
