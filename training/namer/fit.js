import { dot } from '../../domain/classifier/matrix.js';
import { NO_WASTE } from '../../domain/classifier/readings.js';
import { STANCE } from '../../domain/classifier/terms.js';
import { addProduct } from '../multiply.js';
import { PartTable } from '../parts.js';
import { seededRandom } from '../random.js';
import { LabelTable } from './labelTable.js';
import { pairsOf } from './vocabulary.js';

const NEGLIGIBLE_ERROR = 0.001;

/** Learns a vector for each part of the vocabulary and for each label. */
export function fit(examples, labels, { terms, partCount }, settings) {
    const { dimensions: size, sharpness, damping, batch, partDropout } = settings;
    const random = seededRandom(settings.seed);
    const parts = new PartTable(partCount, size, { random, spread: 0.002, rate: settings.termRate });
    const labelTable = new LabelTable(labels, random, settings);
    const labelNumbers = new Map(labels.map((label, at) => [label, at]));
    const chatter = examples.filter(({ label }) => label === NO_WASTE);

    /** A fresh variant of an example for each pass: words and parts lost, and idle words added. */
    function sampleParts(example) {
        const kept = example.words.filter(() => random.next() >= settings.wordDropout);
        const words = kept.length > 0 ? kept : example.words;
        const noise = random.next() < settings.noiseShare ? random.pick(chatter).words : [];
        const all = [...noise, { key: STANCE + example.stance, weight: 1 }, ...words, ...pairsOf(words)];
        const sampled = { parts: [], weights: [] };
        for (const [key, weight] of new Map(all.map(({ key, weight }) => [key, weight]))) {
            const term = terms.get(key);
            term?.parts.forEach((part, at) => {
                if (random.next() < partDropout) return;
                sampled.parts.push(part);
                sampled.weights.push((weight * term.weights[at]) / (1 - partDropout));
            });
        }
        return sampled;
    }

    /** Softmax cross-entropy: gathers the labels' gradients, and returns the gradient of the description's vector. */
    function backpropagate(sum, products, { label: usual, also = [] }) {
        const { vectors, gradients } = labelTable;
        const squaredLength = dot(sum, sum) + damping;
        const scale = sharpness / Math.sqrt(squaredLength);
        let total = 0;
        for (let label = 0; label < labels.length; label++)
            total += products[label] = Math.exp(scale * products[label]);
        // The usual code has two shares of the truth, and each other right code has one.
        for (const right of [usual, usual, ...also]) products[labelNumbers.get(right)] -= total / (2 + also.length);
        const gradient = new Float64Array(size);
        for (let label = 0; label < labels.length; label++) {
            const error = products[label] / total;
            if (Math.abs(error) < NEGLIGIBLE_ERROR) continue;
            for (let at = 0, from = label * size; at < size; at++, from++) {
                gradient[at] += scale * error * vectors[from];
                gradients[from] += scale * error * sum[at];
            }
        }
        const along = dot(gradient, sum) / squaredLength;
        for (let at = 0; at < size; at++) gradient[at] -= along * sum[at];
        return gradient;
    }

    const columns = labelTable.vectors.length / size;
    const sums = new Float64Array(batch * size);
    const products = new Float64Array(batch * columns);
    for (let epoch = 0; epoch < settings.epochs; epoch++) {
        const order = random.shuffle([...examples]);
        for (let first = 0; first + batch <= order.length; first += batch) {
            const sampled = order.slice(first, first + batch).map(sampleParts);
            sums.fill(0);
            sampled.forEach((own, row) => parts.addTo(sums, row * size, own));
            addProduct(products.fill(0), [sums, size, 1], [labelTable.vectors, size, 1], batch, columns, size);
            sampled.forEach((own, row) => {
                const sum = sums.subarray(row * size, (row + 1) * size);
                parts.step(backpropagate(sum, products.subarray(row * columns), order[first + row]), 0, own);
            });
            labelTable.update();
        }
    }
    return { parts, labelVectors: labelTable.vectors.subarray(0, labels.length * size) };
}
