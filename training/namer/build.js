import { ENTRIES_IN_FORCE } from '../../domain/catalogue/entries.js';
import { storeMatrix } from '../../domain/classifier/matrix.js';
import { NO_WASTE } from '../../domain/classifier/readings.js';
import { storeTermTable } from '../../domain/classifier/termTable.js';
import { shelveWords } from '../../domain/spelling.js';
import { indexDesignations } from './designations.js';
import { namingExamples } from './examples.js';
import { fit } from './fit.js';
import { buildVocabulary, isWord } from './vocabulary.js';

const mostFrequentFirst = (wordCounts, least) =>
    [...wordCounts]
        .filter(([key, count]) => isWord(key) && count >= least)
        .sort((first, second) => second[1] - first[1])
        .map(([key]) => key);

/** Returns the weights that `openNamer` reads. Each term's parts are summed, so that the app reads one row a word. */
export function buildNamer(data, read, settings, examples = namingExamples(data, read)) {
    const { dimensions, sharpness, damping } = settings;
    const labels = [...ENTRIES_IN_FORCE.map(({ code }) => code), NO_WASTE];
    const vocabulary = buildVocabulary(examples, data.lexicon, settings);
    const { parts, labelVectors } = fit(examples, labels, vocabulary, settings);
    return {
        dimensions,
        sharpness,
        damping,
        labels,
        common: labels.map((label) => data.common[label] ?? 1),
        labelVectors: storeMatrix(labelVectors, dimensions),
        designations: indexDesignations(labels, data.lexicon),
        spellings: shelveWords(mostFrequentFirst(vocabulary.wordCounts, settings.minimumSpellingCount)),
        terms: storeTermTable(vocabulary.terms.keys(), (key) => parts.vectorOf(vocabulary.terms.get(key))),
    };
}
