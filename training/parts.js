// Both models build a term's vector as a weighted sum of parts, which terms share with their kin.

export function tally(keys) {
    const counts = new Map();
    for (const key of keys) counts.set(key, (counts.get(key) ?? 0) + 1);
    return counts;
}

/** Numbers the parts in `recipes`, a list of `[term, [[part, weight], …]]`. */
export function numberParts(recipes) {
    const numbers = new Map();
    const numberOf = (name) => numbers.get(name) ?? numbers.set(name, numbers.size).get(name);
    const terms = new Map(
        recipes.map(([key, parts]) => [
            key,
            { parts: parts.map(([name]) => numberOf(name)), weights: parts.map(([, weight]) => weight) },
        ]),
    );
    return { terms, partCount: numbers.size };
}

// Keeps the first steps of a rare part small.
const STARTING_HISTORY = 0.1;

/** Trainable vectors in one flat array, each with its own falling learning rate (Adagrad). */
export class PartTable {
    constructor(count, size, { random, spread, rate, history = STARTING_HISTORY }) {
        Object.assign(this, { count, size, rate });
        this.values = new Float64Array(count * size).map(() => (random.next() - 0.5) * spread);
        this.history = new Float64Array(count).fill(history);
    }

    /** Adds the weighted sum of some `parts` to the vector that starts at `first` in `target`. */
    addTo(target, first, { parts, weights }) {
        const { size, values } = this;
        for (let at = 0; at < parts.length; at++) {
            const weight = weights[at];
            for (let to = first, from = parts[at] * size; to < first + size;) target[to++] += weight * values[from++];
        }
    }

    vectorOf(term) {
        const vector = new Float64Array(this.size);
        this.addTo(vector, 0, term);
        return vector;
    }

    /** Descends the gradient of such a sum, which starts at `first` in `gradient`. */
    step(gradient, first, { parts, weights }) {
        const { size, values, history } = this;
        let square = 0;
        for (let at = first; at < first + size; at++) square += gradient[at] * gradient[at];
        for (let at = 0; at < parts.length; at++) {
            history[parts[at]] += (weights[at] * weights[at] * square) / size;
            const rate = (this.rate * weights[at]) / Math.sqrt(history[parts[at]]);
            for (let to = parts[at] * size, from = first; from < first + size;) values[to++] -= rate * gradient[from++];
        }
    }
}
