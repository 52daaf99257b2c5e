import { NOTE_KINDS, ROLES } from '../../domain/classifier/readings.js';
import { Dense, Gru, join } from './layers.js';

const backwards = (list) => [...list].reverse();
const zerosLike = ({ length }) => new Float64Array(length);

/**
 * The gradient of cross-entropy, where each row's truth is a set of outputs, as bits: a text whose label is only partly
 * known teaches no more than is known.
 */
function lossGradient(scores, { outputs, used }, truths, weight) {
    const gradient = new Float64Array(scores.length);
    truths.forEach((truth, row) => {
        const first = row * outputs;
        let total = 0;
        let right = 0;
        for (let at = 0; at < used; at++) {
            total += gradient[first + at] = Math.exp(scores[first + at]);
            if (truth & (1 << at)) right += gradient[first + at];
        }
        for (let at = 0; at < used; at++) {
            gradient[first + at] *= weight * (1 / total - (truth & (1 << at) ? 1 / right : 0));
        }
    });
    return gradient;
}

/** The highest value of each feature over the positions, and the position that it came from. */
function strongestOf(found) {
    const values = zerosLike(found[0]);
    const positions = new Int32Array(values.length);
    found.forEach((batch, position) => {
        for (let at = 0; at < batch.length; at++) {
            if (batch[at] <= values[at]) continue;
            values[at] = batch[at];
            positions[at] = position;
        }
    });
    return { values, positions };
}

/** The trainable twin of one of the reader's networks. */
export class Member {
    constructor({ word, state, feature }, random) {
        this.layers = {
            forward: new Gru(word, state, random),
            backward: new Gru(word, state, random),
            features: new Dense(2 * state, feature, random),
            roles: new Dense(feature, ROLES.length, random),
            kinds: new Dense(feature + 2 * state, NOTE_KINDS.length, random),
        };
    }

    /**
     * Gathers the gradients for examples of one length, whose vectors are in `words`. Returns those of the words, and the
     * chance that it gave each example of being a wrong kind.
     */
    learn(examples, words, { roleWeight, dropoutMask }) {
        const { layers } = this;
        const rows = examples.length;
        const last = words.length - 1;
        const ahead = layers.forward.forward(words);
        const behind = layers.backward.forward(backwards(words));
        const both = words.map((_, at) => join([ahead.output[at], behind.output[last - at]], rows));
        const features = both.map(({ output }) => layers.features.forward(output));
        const found = features.map(({ output }) => output);
        for (const batch of found) for (let at = 0; at < batch.length; at++) if (batch[at] < 0) batch[at] = 0;
        const strongest = strongestOf(found);
        const summary = join([strongest.values, ahead.output[last], behind.output[last]], rows);
        const mask = dropoutMask(summary.output.length);
        const kinds = layers.kinds.forward(summary.output.map((value, at) => value * mask[at]));

        const toAhead = ahead.output.map(zerosLike);
        const toBehind = behind.output.map(zerosLike);
        const toStrongest = zerosLike(strongest.values);
        const truths = examples.map((example) => example.kinds);
        const toKinds = lossGradient(kinds.output, layers.kinds, truths, 1);
        const toSummary = kinds.backward(toKinds);
        summary.backward(
            toSummary.map((value, at) => value * mask[at]),
            [toStrongest, toAhead[last], toBehind[last]],
        );
        found.forEach((batch, position) => {
            const roles = layers.roles.forward(batch);
            const own = examples.map((example) => example.roles[position]);
            const toFound = roles.backward(lossGradient(roles.output, layers.roles, own, roleWeight));
            for (let at = 0; at < batch.length; at++) {
                if (batch[at] === 0) toFound[at] = 0;
                else if (strongest.positions[at] === position) toFound[at] += toStrongest[at];
            }
            both[position].backward(features[position].backward(toFound), [
                toAhead[position],
                toBehind[last - position],
            ]);
        });
        const toWords = words.map(zerosLike);
        ahead.backward(toAhead, toWords);
        behind.backward(toBehind, backwards(toWords));
        const { outputs } = layers.kinds;
        const errorOf = (_, row) =>
            toKinds.subarray(row * outputs, (row + 1) * outputs).reduce((sum, own) => sum + Math.max(0, own), 0);
        return { toWords, errors: examples.map(errorOf) };
    }

    step(rate) {
        for (const layer of Object.values(this.layers)) layer.step(rate);
    }

    stored() {
        return Object.fromEntries(Object.entries(this.layers).map(([name, layer]) => [name, layer.stored()]));
    }
}
