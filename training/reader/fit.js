import { PartTable } from '../parts.js';
import { seededRandom } from '../random.js';
import { exampleMaker } from './examples.js';
import { Member } from './member.js';
import { buildVocabulary } from './vocabulary.js';

const WARM_UP = 0.02;

/** Batches of examples of one length, each a multiple of four. The few left over wait for another pass. */
function batchesOf(examples, size, random) {
    const byLength = [];
    for (const example of random.shuffle(examples)) (byLength[example.words.length] ??= []).push(example);
    const batches = byLength.flatMap((group) => {
        const usable = group.slice(0, group.length - (group.length % 4));
        return Array.from({ length: Math.ceil(usable.length / size) }, (_, at) =>
            usable.slice(at * size, (at + 1) * size),
        );
    });
    return random.shuffle(batches);
}

/** Trains one of the reader's networks. Returns its stored `layers`, and the `vectors` of its terms. */
export function fitMember(data, settings, seed) {
    const { sizes, epochs, roleWeight, dropout } = settings;
    const random = seededRandom(seed);
    const vocabulary = buildVocabulary(data, settings);
    const makeExamples = exampleMaker(data.sentences, data.phrases, settings.shares, random);
    const member = new Member(sizes, random);
    const table = new PartTable(vocabulary.partCount, sizes.word, { random, spread: 0.1, rate: 0, history: 1e-3 });
    const dropoutMask = (length) =>
        new Float64Array(length).map(() => (random.next() < dropout ? 0 : 1 / (1 - dropout)));

    // A rare word often passes as unknown, as its like will be in a user's note.
    function sampleParts(word) {
        const isHidden = random.next() < settings.unknownRate / (settings.unknownRate + vocabulary.countOf(word));
        const all = isHidden ? vocabulary.partsIfUnknown(word) : vocabulary.partsOf(word);
        const parts = all.filter(() => random.next() >= settings.partDropout);
        return { parts, weights: parts.map(() => 1 / (1 - settings.partDropout)) };
    }

    // Most passes skip a sentence that was read well last time, which leaves the time to the hard ones.
    const lastErrors = new Map();
    const isDue = ({ sentence }) =>
        !sentence || !(lastErrors.get(sentence) < settings.easyError) || random.next() >= settings.easySkipped;

    function learn(batch) {
        const sums = batch[0].words.map((_, position) => batch.map(({ words }) => sampleParts(words[position])));
        const masks = sums.map(() => dropoutMask(batch.length * sizes.word));
        const masked = (vectors, position) => {
            const mask = masks[position];
            for (let at = 0; at < mask.length; at++) vectors[at] *= mask[at];
            return vectors;
        };
        const words = sums.map((column) => {
            const vectors = new Float64Array(batch.length * sizes.word);
            column.forEach((sum, row) => table.addTo(vectors, row * sizes.word, sum));
            return vectors;
        });
        const { toWords, errors } = member.learn(batch, words.map(masked), { roleWeight, dropoutMask });
        batch.forEach(({ sentence }, row) => lastErrors.set(sentence, errors[row]));
        const gradients = toWords.map(masked);
        sums.forEach((column, at) => column.forEach((sum, row) => table.step(gradients[at], row * sizes.word, sum)));
    }

    for (let epoch = 0; epoch < epochs; epoch++) {
        const batches = batchesOf(makeExamples().filter(isDue), settings.batch, random);
        batches.forEach((batch, step) => {
            const progress = (epoch + step / batches.length) / epochs;
            const pace = Math.min(progress / WARM_UP, 1, 1.5 * (1 - progress));
            table.rate = pace * settings.partRate;
            learn(batch);
            member.step(pace * settings.rate);
        });
    }
    const vectors = new Map([...vocabulary.terms].map(([key, term]) => [key, table.vectorOf(term)]));
    return { layers: member.stored(), vectors };
}
