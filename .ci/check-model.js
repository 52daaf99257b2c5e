// Usage: node .ci/check-model.js. Fails if training would now give another model than the bundled one.
import loadWeights from '../data/classifier/loadWeights.cjs';
import { readTrainingData } from '../training/data.js';
import { fingerprint } from '../training/fingerprint.js';

const isCurrent = loadWeights().trainedOn === (await fingerprint(readTrainingData()));
console.log(isCurrent ? 'The bundled model is current.' : 'The bundled model is out of date: run `npm run train`.');
process.exitCode = isCurrent ? 0 : 1;
