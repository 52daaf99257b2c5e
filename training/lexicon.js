import { readFileSync } from 'node:fs';
import { stem } from '../domain/stem.js';
import { foldedWords } from '../domain/text.js';
import { filesUnder } from './files.js';

export const LEXICON = 'training/lexicon';

/** The concepts that each stem belongs to. A line of the lexicon reads "concept: word word word". */
export function readLexicon() {
    const concepts = new Map();
    for (const file of filesUnder(LEXICON, '.txt')) {
        for (const [, concept, words] of readFileSync(file, 'utf8').matchAll(/^([^#:\n]+):(.*)$/gm)) {
            for (const key of foldedWords(words).map(stem)) concepts.set(key, new Set(concepts.get(key)).add(concept));
        }
    }
    return concepts;
}
