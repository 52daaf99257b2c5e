// Scoring every label is the costliest step, and phones run it in an interpreter. Whole-number weights let three labels
// share one multiplication, each in its own 17 bits of a double. The sums are exact, so every engine agrees on them.

/** The length of a stored label vector. */
export const LABEL_LENGTH = 127;
const QUERY_LENGTH = 480;
const LANES = 3;
const LANE_SIZE = 2 ** 17;

/** Returns a function that gives the dot product of a vector no longer than 1 with each label's unit vector. */
export function labelScorer(labelVectors, dimensions) {
    const count = labelVectors.length / dimensions;
    const packed = new Float64Array(Math.ceil(count / LANES) * dimensions);
    for (let label = 0; label < count; label++) {
        const start = Math.floor(label / LANES) * dimensions;
        const lane = LANE_SIZE ** (label % LANES);
        for (let at = 0; at < dimensions; at++) packed[start + at] += lane * labelVectors[label * dimensions + at];
    }

    return (vector) => {
        const query = vector.map((weight) => Math.round(weight * QUERY_LENGTH));
        const products = [];
        for (let at = 0; at < packed.length;) {
            let sum = 0;
            for (let index = 0; index < dimensions;) sum += query[index++] * packed[at++];
            for (let lane = 0; lane < LANES; lane++) {
                const upper = Math.round(sum / LANE_SIZE);
                products.push((sum - upper * LANE_SIZE) / (QUERY_LENGTH * LABEL_LENGTH));
                sum = upper;
            }
        }
        return products.slice(0, count);
    };
}
