import { addRow, rowLength } from './packing.js';
import { correctSpelling } from './spelling.js';
import { fragmentKeys, NEGATED, pairKey, STANCE } from './terms.js';

/** The label of texts that describe no waste, or too little of one. */
export const NO_WASTE = 'none';

export const KNOBS = { fragments: 0.7, correction: 0.8, both: 0.3 };

function positionIn(sorted, key) {
    let [low, high] = [0, sorted.length];
    while (low < high) {
        const middle = (low + high) >> 1;
        if (sorted[middle] < key) low = middle + 1;
        else high = middle;
    }
    return sorted[low] === key ? low : -1;
}

function dot(vector, matrix, row) {
    let sum = 0;
    for (let index = 0, at = row * vector.length; index < vector.length;) sum += vector[index++] * matrix[at++];
    return sum;
}

/**
 * Opens the trained weights, or throws if they are damaged. A description's vector is the sum of its terms' vectors,
 * and a label's score is the cosine between that sum and the label's vector, times `sharpness`.
 */
export function openNetwork(weights) {
    const { dimensions, sharpness, damping, labels, labelVectors, rows, spellings, common } = weights;
    const keys = weights.keys.split(' ');
    if (rows.length !== keys.length * rowLength(dimensions) || labelVectors.length !== labels.length * dimensions) {
        throw new Error('The classifier model is damaged');
    }

    function add(vector, key, weight) {
        const row = positionIn(keys, key);
        if (row >= 0) addRow(vector, rows, row, weight);
        return row >= 0;
    }

    /** Adds a word to the vector, by the best means at hand, and says which key it was read as. */
    function addWord(vector, key) {
        if (add(vector, key, 1) || key.startsWith(NEGATED)) return { key, known: true };
        const corrected = correctSpelling(key, spellings);
        if (corrected) add(vector, corrected, KNOBS.correction);
        for (const fragment of fragmentKeys(key)) add(vector, fragment, corrected ? KNOBS.both : KNOBS.fragments);
        return { key: corrected ?? key, known: Boolean(corrected) };
    }

    function embed({ words, hazard }) {
        const byKey = new Map();
        let previous;
        for (const { typed, key } of words) {
            if (byKey.has(key)) {
                previous = byKey.get(key);
                continue;
            }
            const vector = new Array(dimensions).fill(0);
            const word = { typed, vector, ...addWord(vector, key) };
            if (previous) for (const half of [previous, word]) add(half.vector, pairKey(previous.key, word.key), 0.5);
            byKey.set(key, word);
            previous = word;
        }
        const sum = new Array(dimensions).fill(0);
        add(sum, STANCE + hazard.stance, 1);
        for (const { vector } of byKey.values()) for (let at = 0; at < dimensions; at++) sum[at] += vector[at];
        return { evidence: [...byKey.values()], sum };
    }

    /** A score for each label, and each word's share in any of them. */
    function weigh(description) {
        const { evidence, sum } = embed(description);
        const strength = Math.sqrt(dot(sum, sum, 0));
        const scale = sharpness / Math.sqrt(strength * strength + damping);
        return {
            scores: labels.map((_, row) => scale * dot(sum, labelVectors, row)),
            strength,
            words: evidence.map(({ typed, known, vector }) => ({
                typed,
                known,
                supportFor: (label) => scale * dot(vector, labelVectors, labels.indexOf(label)),
            })),
        };
    }

    return { labels, common, weigh };
}
