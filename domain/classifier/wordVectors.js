import { correctSpelling } from '../spelling.js';
import { addRow, rowLength } from './packing.js';
import { fragmentKeys, NEGATED, pairKey } from './terms.js';

// An unknown word may be a slip or a new word, so its correction and its letters both have a say.
const CORRECTION_WEIGHT = 0.6;
const LETTERS_BESIDE_CORRECTION = 0.4;
const TYPICAL_LENGTH = 2;

export function dot(vector, matrix, row = 0) {
    let sum = 0;
    for (let index = 0, at = row * vector.length; index < vector.length;) sum += vector[index++] * matrix[at++];
    return sum;
}

function positionIn(sorted, key) {
    let low = 0;
    let high = sorted.length;
    while (low < high) {
        const middle = (low + high) >> 1;
        if (sorted[middle] < key) low = middle + 1;
        else high = middle;
    }
    return sorted[low] === key ? low : -1;
}

/** Draws a vector towards the typical length, so that one rare word cannot drown the others. */
function tempered(vector) {
    const length = Math.sqrt(dot(vector, vector));
    const scale = length > 0 ? Math.sqrt(Math.sqrt(TYPICAL_LENGTH / length)) : 0;
    return vector.map((weight) => scale * weight);
}

/** The model's table of terms. Throws if its keys and rows do not match. */
export function openTermTable({ dimensions, keys, rows, spellings }) {
    const sorted = keys.split(' ');
    if (rows.length !== sorted.length * rowLength(dimensions) || !spellings) throw new Error('The terms are damaged');

    /** Adds a term to a vector, and says whether the table holds it. */
    function addTerm(vector, key, weight) {
        const row = positionIn(sorted, key);
        if (row >= 0) addRow(vector, rows, row, weight);
        return row >= 0;
    }

    function lookUp(key) {
        const vector = new Array(dimensions).fill(0);
        if (addTerm(vector, key, 1)) return { key, vector, known: true };
        if (key.startsWith(NEGATED)) return { key, vector, known: positionIn(sorted, key.slice(1)) >= 0 };
        const corrected = correctSpelling(key, spellings);
        if (corrected) addTerm(vector, corrected, CORRECTION_WEIGHT);
        for (const fragment of fragmentKeys(key)) addTerm(vector, fragment, corrected ? LETTERS_BESIDE_CORRECTION : 1);
        return { key: corrected ?? key, vector, known: Boolean(corrected) };
    }

    /** Each distinct word with its `vector`, which includes half of each pair that the word stands in. */
    function vectorsOf(words) {
        const byKey = new Map();
        let previous;
        for (const word of words) {
            if (!byKey.has(word.key)) {
                const found = { ...word, ...lookUp(word.key) };
                for (const half of previous ? [previous, found] : [])
                    addTerm(half.vector, pairKey(previous.key, found.key), 0.5);
                byKey.set(word.key, found);
            }
            previous = byKey.get(word.key);
        }
        return [...byKey.values()].map((word) => ({ ...word, vector: tempered(word.vector) }));
    }

    return { addTerm, vectorsOf };
}
