import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { ENTRIES_IN_FORCE } from '../domain/catalogue/entries.js';
import { CORPUS, designationPhrases, filesUnder } from './corpus.js';
import { LEXICON } from './lexicon.js';

const SOURCES = [
    'domain/spelling.js',
    'domain/stem.js',
    ...[
        'counterparts',
        'hazardPhrases',
        'hazardStance',
        'hazardWords',
        'labelScores',
        'packing',
        'terms',
        'tokens',
        'wording',
    ].map((name) => `domain/classifier/${name}.js`),
    ...['buildModel', 'fit', 'labelTable', 'lexicon', 'random', 'settings', 'vectors', 'vocabulary'].map(
        (name) => `training/${name}.js`,
    ),
];

/** A digest of everything that the weights depend on. White space is left out, so that line endings do not matter. */
export function fingerprint() {
    const hash = createHash('sha256');
    for (const file of [...SOURCES, ...filesUnder(CORPUS, '.jsonl'), ...filesUnder(LEXICON, '.txt')]) {
        hash.update(readFileSync(file, 'utf8').replace(/\s+/g, ' '));
    }
    hash.update(JSON.stringify([designationPhrases(), ENTRIES_IN_FORCE.map((entry) => entry.mirrorPartners)]));
    return hash.digest('hex');
}
