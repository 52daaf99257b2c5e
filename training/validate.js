// Usage: npm run validate. Trains without the held-out phrases, and scores on them and on the field sentences.
// The bundled model is left as it is.
import { classify } from '../domain/classifier/classify.js';
import { NO_WASTE, openNetwork } from '../domain/classifier/network.js';
import { buildModel } from './buildModel.js';
import { readCorpus } from './corpus.js';
import { readFieldRows, scoreRows } from './score.js';
import { splitCorpus } from './split.js';

const { phrases, common } = readCorpus();
const { training, heldOut } = splitCorpus(phrases);
console.log(`Training on ${training.length} phrases`);
const network = openNetwork(buildModel({ phrases: training, common }));

const heldOutRows = heldOut.map(({ text, codes, language }) =>
    codes.includes(NO_WASTE)
        ? { text, codes: [], group: 'held-out-no-waste' }
        : { text, codes, group: `held-out-${language}` },
);
console.table(scoreRows([...heldOutRows, ...readFieldRows()], ({ text, state }) => classify(network, text, state)));
