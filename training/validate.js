// Usage: npm run validate. Trains without the held-out phrases and sentences, and scores on them and on the validation
// sets. The bundled model is left as it is.
import { classify } from '../domain/classifier/classify.js';
import { counterpartsOf } from '../domain/classifier/counterparts.js';
import { openModel } from '../domain/classifier/model.js';
import { NO_WASTE } from '../domain/classifier/readings.js';
import { buildModel } from './buildModel.js';
import { readTrainingData } from './data.js';
import { readValidationRows, scoreRows } from './score.js';
import { SETTINGS } from './settings.js';
import { isHeldOut, splitCorpus } from './split.js';

const phraseRow = ({ text, codes, language }) =>
    codes.includes(NO_WASTE)
        ? { text, codes: [], group: 'held-out-no-waste' }
        : { text, codes, group: `held-out-${language}` };

const sentenceRow = ({ text, kind, codes }) => ({
    text,
    codes,
    group: `held-out-${kind}`,
    ...(kind === 'several' && { streams: codes.map((code) => [code]) }),
    ...((kind === 'yes' || kind === 'no') && { wrongSide: counterpartsOf(codes[0]) }),
});

const data = readTrainingData();
const { training: phrases, heldOut } = splitCorpus(data.phrases);
const isTested = ({ run, spans }) => spans.length > 1 && isHeldOut(run);
const sentences = data.sentences.filter((sentence) => !isTested(sentence));
console.log(`Training on ${phrases.length} phrases and ${sentences.length} sentences`);
const model = openModel(await buildModel({ ...data, phrases, sentences }, SETTINGS));

const rows = [...heldOut.map(phraseRow), ...data.sentences.filter(isTested).map(sentenceRow), ...readValidationRows()];
console.table(scoreRows(rows, ({ text, state }) => classify(model, text, state)));
