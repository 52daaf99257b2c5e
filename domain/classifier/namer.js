import { openDesignations, wordingGains } from './designations.js';
import { dot, openMatrix } from './matrix.js';
import { NO_WASTE } from './readings.js';
import { STANCE } from './terms.js';
import { openTermTable } from './termTable.js';
import { wordVectors } from './wordVectors.js';

/**
 * Opens the weights that say which waste some words name, or throws if they are damaged. The words' vector is the sum
 * of their own, and a label's score is `sharpness` times the cosine between that sum and the label's vector.
 */
export function openNamer(weights) {
    const { dimensions, sharpness, damping, labels, labelVectors, common } = weights;
    const isWhole =
        labelVectors.scales.length === labels.length &&
        common.length === labels.length &&
        labels.includes(NO_WASTE) &&
        sharpness > 0 &&
        damping > 0 &&
        weights.spellings;
    if (!isWhole) throw new Error('The labels are damaged');
    const table = openTermTable(weights.terms, dimensions);
    const vectorsOf = wordVectors(table, weights);
    const cosinesWith = openMatrix(labelVectors, dimensions);
    const gainsOf = wordingGains(openDesignations(weights.designations, labels.length));
    const labelNumbers = new Map(labels.map((label, at) => [label, at]));

    function along(vector, label) {
        const row = labelNumbers.get(label);
        return dot(vector, labelVectors.weights, row) * labelVectors.scales[row];
    }

    /** A score and a gain for each label, in the order of `labels`, and the words that counted, with their shares in both. */
    function weigh(words, stance) {
        const counted = vectorsOf(words);
        const sum = new Array(dimensions).fill(0);
        for (const { vector } of counted) for (let at = 0; at < dimensions; at++) sum[at] += vector[at];
        table.add(sum, STANCE + stance, 1);
        const scale = sharpness / Math.sqrt(dot(sum, sum) + damping);
        const scores = cosinesWith(sum.map((value) => scale * value));
        const gainsByWord = gainsOf(counted);
        const gains = new Array(labels.length).fill(0);
        for (const own of gainsByWord) own.forEach((gain, at) => (gains[at] += gain));
        const supporting = counted.map((word, at) => ({
            ...word,
            supportFor: (label) =>
                scale * along(word.vector, label) + (gainsByWord[at].get(labelNumbers.get(label)) ?? 0),
        }));
        return { scores, gains, words: supporting };
    }

    return { labels, labelNumbers, common, weigh };
}
