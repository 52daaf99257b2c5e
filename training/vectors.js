import { SETTINGS } from './settings.js';

// Keeps the first steps of a rare term small.
const STARTING_HISTORY = 0.1;

// Matrices are flat Float32Arrays with one vector a row. A lone vector is row 0 of itself.

export function dot(vector, matrix, row) {
    const size = vector.length;
    let [a, b, c, d] = [0, 0, 0, 0];
    // Four sums, so that the processor need not wait for one addition before the next.
    for (let index = 0, at = row * size; index < size; index += 4, at += 4) {
        a += vector[index] * matrix[at];
        b += vector[index + 1] * matrix[at + 1];
        c += vector[index + 2] * matrix[at + 2];
        d += vector[index + 3] * matrix[at + 3];
    }
    return a + b + c + d;
}

export function addScaled(target, targetRow, source, sourceRow, scale) {
    const size = SETTINGS.dimensions;
    for (let to = targetRow * size, from = sourceRow * size, end = to + size; to < end;) {
        target[to++] += scale * source[from++];
    }
}

/** Trainable vectors, each with its own falling learning rate. */
export class AdagradTable {
    constructor(count, { random, spread, rate }) {
        this.count = count;
        this.rate = rate;
        this.values = new Float32Array(count * SETTINGS.dimensions).map(() => (random.next() - 0.5) * spread);
        this.history = new Float32Array(count).fill(STARTING_HISTORY);
    }

    /** Descends the gradient of a sum that holds each of `rows` with the matching weight. */
    step(rows, weights, gradient) {
        const meanSquare = dot(gradient, gradient, 0) / gradient.length;
        for (let at = 0; at < rows.length; at++) {
            const row = rows[at];
            this.history[row] += weights[at] * weights[at] * meanSquare;
            addScaled(this.values, row, gradient, 0, (-this.rate * weights[at]) / Math.sqrt(this.history[row]));
        }
    }
}
