import { openMatrix } from './matrix.js';

/** Close to tanh, from arithmetic alone, so that every engine gives the same digits. */
export const squash = (x) => (x > 3 ? 1 : x < -3 ? -1 : (x * (27 + x * x)) / (27 + 9 * x * x));

export const gate = (x) => 0.5 + 0.5 * squash(0.5 * x);

/** Returns a function that gives a gated recurrent unit's state after each of a list of vectors. */
export function openGru(weights, inputSize, size) {
    const fromInput = openMatrix(weights.input, inputSize);
    const fromState = openMatrix(weights.state, size);
    const inputs = new WeakMap();
    return (vectors) => {
        let state = new Array(size).fill(0);
        return vectors.map((vector) => {
            if (!inputs.has(vector)) inputs.set(vector, fromInput(vector));
            const input = inputs.get(vector);
            const past = fromState(state);
            state = state.map((before, at) => {
                const reset = gate(input[at] + past[at]);
                const kept = gate(input[size + at] + past[size + at]);
                const fresh = squash(input[2 * size + at] + reset * past[2 * size + at]);
                return fresh + kept * (before - fresh);
            });
            return state;
        });
    };
}
