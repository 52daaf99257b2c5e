import { createHash } from 'node:crypto';
import { readerKey } from '../domain/classifier/reader.js';
import { tokenise } from '../domain/classifier/tokens.js';
import { stem } from '../domain/stem.js';
import { buildModel } from './buildModel.js';
import { SETTINGS } from './settings.js';

const SAMPLE_SIZE = 400;

const sampleOf = (list) => list.filter((_, at) => at % Math.ceil(list.length / SAMPLE_SIZE) === 0);

/**
 * A digest of what training would do, not of its source code: the settings, every text as its words are read, and the
 * weights that one pass over a sample gives. A comment leaves it alone; a change in reading or arithmetic does not.
 */
export async function fingerprint(data) {
    const { phrases, designations, sentences, common, lexicon } = data;
    const hash = createHash('sha256');
    const add = (value) => hash.update(JSON.stringify(value));
    const vocabulary = new Set();
    for (const { text, label, also, kind, codes, spans } of [...phrases, ...designations, ...sentences]) {
        const words = tokenise(text).map(({ word }) => word);
        words.forEach((word) => vocabulary.add(word));
        add([words, label, also, kind, codes, spans?.map(({ role, words }) => [role, words.length])]);
    }
    add([...vocabulary].map((word) => [stem(word), readerKey(word)]));
    add([SETTINGS, common, [...lexicon].map(([key, concepts]) => [key, ...concepts])]);

    const sample = {
        ...data,
        phrases: sampleOf(phrases),
        designations: sampleOf(designations),
        sentences: sampleOf(sentences),
    };
    const { reader, namer } = SETTINGS;
    add(await buildModel(sample, { reader: { ...reader, epochs: 1 }, namer: { ...namer, epochs: 1 } }));
    return hash.digest('hex');
}
