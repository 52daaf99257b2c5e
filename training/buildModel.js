import { ENTRIES_IN_FORCE } from '../domain/catalogue/entries.js';
import { LABEL_LENGTH } from '../domain/classifier/labelScores.js';
import { NO_WASTE } from '../domain/classifier/network.js';
import { packRow } from '../domain/classifier/packing.js';
import { shelfOf } from '../domain/spelling.js';
import { readDescription } from '../domain/classifier/terms.js';
import { designationPhrases } from './corpus.js';
import { fit } from './fit.js';
import { readLexicon } from './lexicon.js';
import { SETTINGS } from './settings.js';
import { addScaled } from './vectors.js';
import { buildVocabulary, isWord } from './vocabulary.js';

function toExample({ text, label }) {
    const { words, hazard } = readDescription(text);
    return { label, stance: hazard.stance, keys: words.map(({ key }) => key) };
}

/** Sums each term's parts, so that the app reads one row a word. Keys are sorted for binary search. */
function compileTerms(terms, partVectors) {
    const keys = [...terms.keys()].sort();
    const rows = keys.map((key) => {
        const { parts, weights } = terms.get(key);
        const vector = new Float32Array(SETTINGS.dimensions);
        parts.forEach((part, at) => addScaled(vector, 0, partVectors, part, weights[at]));
        return packRow(vector);
    });
    return { keys: keys.join(' '), rows: rows.join('') };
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
    const vocabulary = buildVocabulary(examples, readLexicon());
    const { partVectors, labelVectors } = fit(examples, labels, vocabulary);
    return {
        dimensions: SETTINGS.dimensions,
        sharpness: SETTINGS.sharpness,
        damping: SETTINGS.damping,
        labels,
        common: labels.map((label) => common[label] ?? 1),
        labelVectors: Array.from(labelVectors, (weight) => Math.round(weight * LABEL_LENGTH)),
        spellings: shelveSpellings(vocabulary.wordCounts),
        ...compileTerms(vocabulary.terms, partVectors),
    };
}
