// Trainable layers. A batch is a flat Float64Array with one vector a row. `forward` returns its `output`, and a
// `backward` function that takes the output's gradient, gathers the weights' own, and returns the input's.
import { gate, squash } from '../../domain/classifier/gru.js';
import { storeMatrix } from '../../domain/classifier/matrix.js';
import { addProduct } from '../multiply.js';

const MOMENTUM = 0.9;
const MEMORY = 0.99;
const DECAY = 0.03;

/** Weights that follow their gradients by AdamW. */
class Weights {
    constructor(values) {
        this.values = values;
        [this.gradients, this.mean, this.square] = [0, 0, 0].map(() => new Float64Array(values.length));
    }

    step(rate) {
        const { values, gradients, mean, square } = this;
        for (let at = 0; at < values.length; at++) {
            mean[at] = MOMENTUM * mean[at] + (1 - MOMENTUM) * gradients[at];
            square[at] = MEMORY * square[at] + (1 - MEMORY) * gradients[at] * gradients[at];
            values[at] -= rate * (mean[at] / (Math.sqrt(square[at]) + 1e-6) + DECAY * values[at]);
        }
        gradients.fill(0);
    }
}

export class Dense {
    constructor(inputs, outputs, random) {
        this.inputs = inputs;
        this.used = outputs;
        // Padded to the multiple that `addProduct` needs.
        this.outputs = 4 * Math.ceil(outputs / 4);
        const spread = 2 * Math.sqrt(2 / inputs);
        this.weights = new Weights(new Float64Array(inputs * this.outputs).map(() => (random.next() - 0.5) * spread));
        this.biases = new Weights(new Float64Array(this.outputs));
    }

    forward(input) {
        const { inputs, outputs, weights, biases } = this;
        const rows = input.length / inputs;
        const output = new Float64Array(rows * outputs);
        for (let row = 0; row < rows; row++) output.set(biases.values, row * outputs);
        addProduct(output, [input, inputs, 1], [weights.values, inputs, 1], rows, outputs, inputs);

        const backward = (gradient, toInput = new Float64Array(input.length)) => {
            for (let at = 0; at < gradient.length;) {
                for (let unit = 0; unit < outputs; unit++) biases.gradients[unit] += gradient[at++];
            }
            addProduct(weights.gradients, [gradient, 1, outputs], [input, 1, inputs], outputs, inputs, rows);
            addProduct(toInput, [gradient, outputs, 1], [weights.values, 1, inputs], rows, inputs, outputs);
            return toInput;
        };
        return { output, backward };
    }

    step(rate) {
        this.weights.step(rate);
        this.biases.step(rate);
    }

    stored() {
        return storeMatrix(this.weights.values.slice(0, this.used * this.inputs), this.inputs, this.biases.values);
    }
}

/** The trainable twin of `openGru`, over a batch of texts of one length. */
export class Gru {
    constructor(inputs, size, random) {
        this.size = size;
        this.input = new Dense(inputs, 3 * size, random);
        this.state = new Dense(size, 3 * size, random);
        // A unit that starts by keeping its state learns sooner to carry a negation across a clause.
        this.input.biases.values.fill(1, size, 2 * size);
    }

    /** One word of each text. */
    advance(vectors, before) {
        const { size } = this;
        const input = this.input.forward(vectors);
        const past = this.state.forward(before);
        const [own, recalled] = [input.output, past.output];
        const output = new Float64Array(before.length);
        for (let at = 0, first = 0; at < output.length; first += 3 * size) {
            for (let r = first; r < first + size; r++, at++) {
                const k = r + size;
                const f = k + size;
                own[r] = gate(own[r] + recalled[r]);
                own[k] = gate(own[k] + recalled[k]);
                own[f] = squash(own[f] + own[r] * recalled[f]);
                output[at] = own[f] + own[k] * (before[at] - own[f]);
            }
        }

        const backward = (gradient, toVectors, toBefore) => {
            for (let at = 0, first = 0; at < output.length; first += 3 * size) {
                for (let r = first; r < first + size; r++, at++) {
                    const k = r + size;
                    const f = k + size;
                    const reset = own[r];
                    const kept = own[k];
                    const fresh = own[f];
                    // The activations are no longer needed, so their gradients take their place.
                    own[f] = gradient[at] * (1 - kept) * (1 - fresh * fresh);
                    own[r] = recalled[r] = own[f] * recalled[f] * reset * (1 - reset);
                    own[k] = recalled[k] = gradient[at] * (before[at] - fresh) * kept * (1 - kept);
                    recalled[f] = own[f] * reset;
                    toBefore[at] += gradient[at] * kept;
                }
            }
            input.backward(own, toVectors);
            past.backward(recalled, toBefore);
        };
        return { output, backward };
    }

    /** `words` holds a batch of vectors for each position, and so does the output. */
    forward(words) {
        const start = () => new Float64Array((words[0].length / this.input.inputs) * this.size);
        let state = start();
        const steps = words.map((vectors) => {
            const step = this.advance(vectors, state);
            state = step.output;
            return step;
        });
        const backward = (gradients, toWords) => {
            for (let at = steps.length - 1; at >= 0; at--) {
                steps[at].backward(gradients[at], toWords[at], gradients[at - 1] ?? start());
            }
        };
        return { output: steps.map(({ output }) => output), backward };
    }

    step(rate) {
        this.input.step(rate);
        this.state.step(rate);
    }

    stored() {
        return { input: this.input.stored(), state: this.state.stored() };
    }
}

/** Sets batches of `rows` vectors side by side. */
export function join(batches, rows) {
    const widths = batches.map(({ length }) => length / rows);
    const output = new Float64Array(batches.reduce((sum, { length }) => sum + length, 0));
    for (let row = 0, to = 0; row < rows; row++) {
        for (let part = 0; part < batches.length; part++) {
            const batch = batches[part];
            for (let at = row * widths[part], end = at + widths[part]; at < end;) output[to++] = batch[at++];
        }
    }
    const backward = (gradient, toBatches) => {
        for (let row = 0, from = 0; row < rows; row++) {
            for (let part = 0; part < batches.length; part++) {
                const batch = toBatches[part];
                for (let at = row * widths[part], end = at + widths[part]; at < end;) batch[at++] += gradient[from++];
            }
        }
    };
    return { output, backward };
}
