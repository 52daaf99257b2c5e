import { NO_WASTE } from '../domain/classifier/network.js';
import { STANCE } from '../domain/classifier/terms.js';
import { LabelTable } from './labelTable.js';
import { seededRandom } from './random.js';
import { SETTINGS } from './settings.js';
import { AdagradTable, addScaled, dot } from './vectors.js';
import { pairsOf } from './vocabulary.js';

const NEGLIGIBLE_ERROR = 0.001;

/** A fresh variant of an example for each pass: words lost, and the words of a text that describes no waste added. */
function vary(example, chatter, random) {
    const kept = example.keys.filter(() => random.next() >= SETTINGS.wordDropout);
    const keys = kept.length > 0 ? kept : example.keys;
    const noise = random.next() < SETTINGS.noiseShare ? random.pick(chatter).keys : [];
    return new Set([STANCE + example.stance, ...keys, ...pairsOf(keys), ...noise]);
}

function sampleParts(termKeys, terms, random) {
    const rows = [];
    const weights = [];
    for (const key of termKeys) {
        const term = terms.get(key);
        term?.parts.forEach((part, at) => {
            if (random.next() < SETTINGS.partDropout) return;
            rows.push(part);
            weights.push(term.weights[at] / (1 - SETTINGS.partDropout));
        });
    }
    return { rows, weights };
}

/** Softmax cross-entropy: gathers the labels' gradients, and returns the gradient of the description's vector. */
function backpropagate(sum, target, labelTable, errors) {
    const { sharpness, damping } = SETTINGS;
    const squaredLength = dot(sum, sum, 0) + damping;
    const scale = sharpness / Math.sqrt(squaredLength);
    let total = 0;
    for (let label = 0; label < errors.length; label++) {
        errors[label] = Math.exp(scale * dot(sum, labelTable.vectors, label));
        total += errors[label];
    }
    const gradient = new Float32Array(sum.length);
    for (let label = 0; label < errors.length; label++) {
        const error = errors[label] / total - (label === target ? 1 : 0);
        if (Math.abs(error) < NEGLIGIBLE_ERROR) continue;
        addScaled(gradient, 0, labelTable.vectors, label, scale * error);
        addScaled(labelTable.gradients, label, sum, 0, scale * error);
    }
    addScaled(gradient, 0, sum, 0, -dot(gradient, sum, 0) / squaredLength);
    return gradient;
}

/** Learns a vector for each part of the vocabulary and for each label. */
export function fit(examples, labels, { terms, partCount }) {
    const random = seededRandom(SETTINGS.seed);
    const parts = new AdagradTable(partCount, { random, spread: 0.002, rate: SETTINGS.termRate });
    const labelTable = new LabelTable(labels, random);
    const labelNumbers = new Map(labels.map((label, at) => [label, at]));
    const chatter = examples.filter(({ label }) => label === NO_WASTE);
    const errors = new Float64Array(labels.length);
    const sum = new Float32Array(SETTINGS.dimensions);

    for (let epoch = 0; epoch < SETTINGS.epochs; epoch++) {
        random.shuffle([...examples]).forEach((example, step) => {
            const { rows, weights } = sampleParts(vary(example, chatter, random), terms, random);
            sum.fill(0);
            rows.forEach((row, at) => addScaled(sum, 0, parts.values, row, weights[at]));
            parts.step(rows, weights, backpropagate(sum, labelNumbers.get(example.label), labelTable, errors));
            if ((step + 1) % SETTINGS.labelBatch === 0) labelTable.update();
        });
    }
    return { partVectors: parts.values, labelVectors: labelTable.vectors };
}
