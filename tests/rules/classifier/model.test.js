import loadWeights from '../../../data/classifier/loadWeights.cjs';
import { fingerprint } from '../../../training/fingerprint';
import { splitCorpus } from '../../../training/split';

const WEIGHTS = '../../../data/classifier/loadWeights.cjs';
const CLASSIFY = '../../../domain/classifier/classify';

function serviceWith(path, factory) {
    jest.resetModules();
    jest.doMock(path, factory);
    const service = require('../../../services/LocalModel');
    jest.dontMock(path);
    return service;
}

test('the bundled model was trained on this corpus, lexicon and code: if not, run `npm run train`', () => {
    expect(loadWeights().trainedOn).toBe(fingerprint());
});

test('the model loads on first use, and once', async () => {
    const load = jest.fn(loadWeights);
    const { LocalModel } = serviceWith(WEIGHTS, () => load);
    expect(load).not.toHaveBeenCalled();
    await LocalModel.classify('terra da scavo');
    await LocalModel.classify('olio motore usato');
    expect(load).toHaveBeenCalledTimes(1);
});

test.each([
    ['missing', () => undefined],
    ['empty', () => ({})],
    ['cut short', () => ({ ...loadWeights(), rows: loadWeights().rows.slice(0, -1) })],
    ['for another list', () => ({ ...loadWeights(), labels: loadWeights().labels.slice(1) })],
])('a model that is %s is reported as unavailable', async (_, load) => {
    const { LocalModel, ModelUnavailableError } = serviceWith(WEIGHTS, () => load);
    await expect(LocalModel.classify('terra da scavo')).rejects.toThrow(ModelUnavailableError);
});

test.each([
    [['999999', '170504'], '170504'],
    [['999999', '160605', '170504'], undefined],
])('a code that is not in force is discarded and retried once: %j', async (codes, expected) => {
    const classify = jest.fn(() => ({ code: codes.shift(), alternatives: [{ code: '200133' }] }));
    const { LocalModel } = serviceWith(CLASSIFY, () => ({ classify }));
    expect(await LocalModel.classify('terra da scavo')).toEqual(expected ? { code: expected, alternatives: [] } : null);
    expect(classify).toHaveBeenCalledTimes(2);
});

test('no held-out phrase repeats the words of one that is trained on', () => {
    const phrases = Array.from({ length: 200 }, (_, at) => [`alpha beta gamma w${at}`, `W${at}, gamma beta alpha`])
        .flat()
        .map((text, at) => ({ text, label: String(at >> 1) }));
    const { training, heldOut } = splitCorpus(phrases);
    expect(heldOut.length).toBeGreaterThan(0);
    expect(training.filter(({ label }) => heldOut.some(({ codes }) => codes.includes(label)))).toEqual([]);
});
