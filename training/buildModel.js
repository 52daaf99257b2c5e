import { ENTRIES_IN_FORCE } from '../domain/catalogue/entries.js';
import { NO_WASTE } from '../domain/classifier/network.js';
import { packRow } from '../domain/classifier/packing.js';
import { shelfOf } from '../domain/classifier/spelling.js';
import { FRAGMENT, PAIRED, readDescription } from '../domain/classifier/terms.js';
import { designationPhrases } from './corpus.js';
import { fit } from './fit.js';
import { readLexicon } from './lexicon.js';
import { SETTINGS } from './settings.js';
import { addScaled, dot } from './vectors.js';
import { buildVocabulary, isWord } from './vocabulary.js';

const LABEL_PRECISION = 127;

function toExample({ text, label }) {
    const { words, hazard } = readDescription(text);
    return { label, stance: hazard.stance, keys: words.map(({ key }) => key) };
}

/** Sums each term's parts, so that the app needs one row a word. Past the size limit, the faintest extras go. */
function compileTerms(terms, partVectors) {
    return [...terms]
        .map(([key, { parts, weights }]) => {
            const vector = new Float32Array(SETTINGS.dimensions);
            parts.forEach((part, at) => addScaled(vector, 0, partVectors, part, weights[at]));
            const isExtra = key.includes(PAIRED) || key.startsWith(FRAGMENT);
            return {
                key,
                vector,
                worth: isExtra ? dot(vector, vector, 0) * (key.startsWith(FRAGMENT) ? 4 : 1) : Number.MAX_VALUE,
            };
        })
        .sort((first, second) => second.worth - first.worth)
        .slice(0, SETTINGS.maximumRows)
        .sort((first, second) => (first.key < second.key ? -1 : 1));
}

function shelveSpellings(wordCounts) {
    const shelves = {};
    [...wordCounts]
        .filter(([key, count]) => isWord(key) && count >= SETTINGS.minimumSpellingCount)
        .sort((first, second) => second[1] - first[1])
        .forEach(([key]) => (shelves[shelfOf(key)] ??= []).push(key));
    return Object.fromEntries(Object.entries(shelves).map(([shelf, keys]) => [shelf, keys.join(' ')]));
}

/** Trains on a corpus and returns the weights that `openNetwork` reads. */
export function buildModel({ phrases, common }) {
    const labels = [...ENTRIES_IN_FORCE.map(({ code }) => code), NO_WASTE];
    const examples = [...phrases, ...designationPhrases()].map(toExample).filter(({ keys }) => keys.length > 0);
    const vocabulary = buildVocabulary(examples, SETTINGS.nolex ? new Map() : readLexicon());
    const { partVectors, labelVectors } = fit(examples, labels, vocabulary);
    const terms = compileTerms(vocabulary.terms, partVectors);
    return {
        dimensions: SETTINGS.dimensions,
        sharpness: SETTINGS.sharpness / LABEL_PRECISION,
        damping: SETTINGS.damping,
        labels,
        common: labels.map((label) => common[label] ?? 1),
        labelVectors: Array.from(labelVectors, (weight) => Math.round(weight * LABEL_PRECISION)),
        spellings: shelveSpellings(vocabulary.wordCounts),
        keys: terms.map(({ key }) => key).join(' '),
        rows: terms.map(({ vector }) => packRow(vector)).join(''),
    };
}
