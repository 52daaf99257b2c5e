import { designationPhrases, readCorpus } from './corpus.js';
import { readLexicon } from './lexicon.js';
import { readSentences } from './reader/sentences.js';

/** Everything that the model learns from. */
export const readTrainingData = () => ({
    ...readCorpus(),
    designations: designationPhrases(),
    sentences: readSentences(),
    lexicon: readLexicon(),
});
