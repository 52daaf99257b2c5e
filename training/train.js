// Usage: npm run train. Rewrites the bundled model from the corpus, the sentences, the lexicon and the catalogue.
import { writeFileSync } from 'node:fs';
import { buildModel } from './buildModel.js';
import { readTrainingData } from './data.js';
import { fingerprint } from './fingerprint.js';
import { SETTINGS } from './settings.js';

const MODEL = 'data/classifier/model.json';

const data = readTrainingData();
console.log(`Training on ${data.phrases.length} phrases and ${data.sentences.length} sentences`);
const json = JSON.stringify({ trainedOn: await fingerprint(data), ...(await buildModel(data, SETTINGS)) });
writeFileSync(MODEL, `${json}\n`);
console.log(`Wrote ${MODEL}: ${(json.length / 1e6).toFixed(2)} MB in ${Math.round(process.uptime())} s`);
