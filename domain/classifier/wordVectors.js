import { correctSpelling } from '../spelling.js';
import { lengthOf } from './matrix.js';
import { fragmentKeys, NEGATED, pairKey } from './terms.js';

// An unknown word may be a slip or a new word, so its correction and its letters both have a say.
const CORRECTION_WEIGHT = 0.6;
const LETTERS_BESIDE_CORRECTION = 0.4;
const TYPICAL_LENGTH = 2;
/** A word that counts for less than this is left out altogether. */
export const LEAST_WEIGHT = 0.1;

/** Draws a vector towards the typical length, so that one rare word cannot drown the others. */
function tempered(vector, weight) {
    const length = lengthOf(vector);
    const scale = length > 0 ? weight * Math.sqrt(Math.sqrt(TYPICAL_LENGTH / length)) : 0;
    return vector.map((value) => scale * value);
}

/** Returns a function that gives each distinct word its `vector`, which includes half of each pair that it stands in. */
export function wordVectors(table, { dimensions, spellings }) {
    function lookUp(key) {
        const vector = new Array(dimensions).fill(0);
        if (table.add(vector, key, 1)) return { key, vector, known: true };
        if (key.startsWith(NEGATED)) return { key, vector, known: table.has(key.slice(1)) };
        const corrected = correctSpelling(key, spellings);
        if (corrected) table.add(vector, corrected, CORRECTION_WEIGHT);
        for (const fragment of fragmentKeys(key))
            table.add(vector, fragment, corrected ? LETTERS_BESIDE_CORRECTION : 1);
        return { key: corrected ?? key, vector, known: Boolean(corrected) };
    }

    return (words) => {
        const byKey = new Map();
        let previous;
        for (const word of words.filter(({ weight }) => weight >= LEAST_WEIGHT)) {
            if (!byKey.has(word.key)) {
                const found = { ...word, ...lookUp(word.key) };
                for (const half of previous ? [previous, found] : [])
                    table.add(half.vector, pairKey(previous.key, found.key), 0.5);
                byKey.set(word.key, found);
            }
            previous = byKey.get(word.key);
            previous.weight = Math.max(previous.weight, word.weight);
        }
        return [...byKey.values()].map((word) => ({ ...word, vector: tempered(word.vector, word.weight) }));
    };
}
