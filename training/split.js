import { createHash } from 'node:crypto';
import { carriesMeaning } from '../domain/classifier/terms.js';
import { tokenise } from '../domain/classifier/tokens.js';
import { stem } from '../domain/stem.js';

const ONE_IN = 14;
const NEAR_DUPLICATE = 0.75;

/** A text's distinct content words, stemmed and sorted: two texts with the same ones are the same phrase. */
export function contentWordsOf(text) {
    const words = tokenise(text).map(({ word }) => word);
    return [...new Set(words.filter(carriesMeaning).map(stem))].sort();
}

export const isHeldOut = (name) => createHash('sha1').update(name).digest().readUInt16BE() % ONE_IN === 0;

function overlap(first, second) {
    const shared = first.filter((word) => second.includes(word)).length;
    return shared / (first.length + second.length - shared);
}

/**
 * Holds out one phrase in fourteen, as rows of { text, codes, language }. Phrases with the same words stay on one side,
 * and a held-out phrase is dropped if it nearly repeats one that is trained on under the same code.
 */
export function splitCorpus(phrases) {
    const training = [];
    const trainedWords = new Map();
    const heldOut = new Map();
    for (const phrase of phrases) {
        const words = contentWordsOf(phrase.text);
        const signature = words.join(' ');
        if (isHeldOut(signature)) {
            if (!heldOut.has(signature)) heldOut.set(signature, { ...phrase, words, codes: [] });
            heldOut.get(signature).codes.push(phrase.label, ...(phrase.also ?? []));
        } else {
            training.push(phrase);
            if (!trainedWords.has(phrase.label)) trainedWords.set(phrase.label, []);
            trainedWords.get(phrase.label).push(words);
        }
    }
    const isNew = ({ words, codes }) =>
        codes.every((code) => (trainedWords.get(code) ?? []).every((other) => overlap(words, other) < NEAR_DUPLICATE));
    return { training, heldOut: [...heldOut.values()].filter(isNew) };
}
