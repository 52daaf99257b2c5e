// Usage: npm run train. Rewrites the bundled model from the corpus, the lexicon and the catalogue.
import { writeFileSync } from 'node:fs';
import { buildModel } from './buildModel.js';
import { readCorpus } from './corpus.js';
import { fingerprint } from './fingerprint.js';

const MODEL = 'data/classifier/model.json';

const trainedOn = fingerprint();
const corpus = readCorpus();
console.log(`Training on ${corpus.phrases.length} phrases`);
const json = JSON.stringify({ trainedOn, ...buildModel(corpus) });
writeFileSync(MODEL, `${json}\n`);
console.log(`Wrote ${MODEL}: ${(json.length / 1e6).toFixed(2)} MB in ${Math.round(process.uptime())} s`);
