import { LABEL_LENGTH, labelScorer } from './labelScores.js';
import { STANCE } from './terms.js';
import { dot, openTermTable } from './wordVectors.js';

/** The label of texts that describe no waste, or too little of one. */
export const NO_WASTE = 'none';

// Words whose cosine with NO_WASTE reaches this are about something else, such as the haulier or the weather.
const ASIDE = 0.42;
// A chatty clause is still kept if its other words add up to a vector this long.
const TELLING_LENGTH = 4.6;
const FEWEST_WORDS_IN_NOTE = 7;

const lengthOf = (vector) => Math.sqrt(dot(vector, vector));
const unlessEmpty = (kept, all) => (kept.length > 0 ? kept : all);

/**
 * Opens the trained weights, or throws if they are damaged. A description's vector is the sum of its terms' vectors,
 * and a label's score is `sharpness` times the cosine between that sum and the label's vector.
 */
export function openNetwork(weights) {
    const { dimensions, sharpness, damping, labels, labelVectors, common } = weights;
    const isWhole =
        labelVectors.length === labels.length * dimensions &&
        common.length === labels.length &&
        labels.includes(NO_WASTE) &&
        sharpness > 0 &&
        damping > 0;
    if (!isWhole) throw new Error('The labels are damaged');
    const { addTerm, vectorsOf } = openTermTable(weights);
    const scoreLabels = labelScorer(labelVectors, dimensions);
    const labelNumbers = new Map(labels.map((label, at) => [label, at]));

    const along = (vector, label) => dot(vector, labelVectors, labelNumbers.get(label)) / LABEL_LENGTH;
    const isAside = (vector) => along(vector, NO_WASTE) > ASIDE * lengthOf(vector);
    const telling = (words) => words.filter(({ vector }) => !isAside(vector));

    function sumOf(words) {
        const sum = new Array(dimensions).fill(0);
        for (const { vector } of words) for (let at = 0; at < dimensions; at++) sum[at] += vector[at];
        return sum;
    }

    /** Drops a note's idle clauses, and then, if it is still long, its idle words. */
    function withoutAsides(words) {
        const wordsOf = (number) => words.filter(({ clause }) => clause === number);
        const clauses = [...new Set(words.map(({ clause }) => clause))].map(wordsOf);
        const kept = unlessEmpty(
            clauses
                .filter((clause) => !isAside(sumOf(clause)) || lengthOf(sumOf(telling(clause))) > TELLING_LENGTH)
                .flat(),
            words,
        );
        if (kept.length < FEWEST_WORDS_IN_NOTE) return kept;
        return unlessEmpty(telling(kept), kept);
    }

    /** A score for each label, in the order of `labels`, and the words that counted, each with its share in any score. */
    function weigh(description) {
        const words = withoutAsides(vectorsOf(description.words));
        const sum = sumOf(words);
        addTerm(sum, STANCE + description.hazard.stance, 1);
        const length = Math.sqrt(dot(sum, sum) + damping);
        return {
            scores: scoreLabels(sum.map((weight) => weight / length)).map((cosine) => sharpness * cosine),
            words: words.map(({ typed, known, vector }) => ({
                typed,
                known,
                supportFor: (label) => (sharpness * along(vector, label)) / length,
            })),
        };
    }

    return { labels, labelNumbers, common, weigh };
}
