import loadWeights from '../../../data/classifier/loadWeights.cjs';

const WEIGHTS = '../../../data/classifier/loadWeights.cjs';
const CLASSIFY = '../../../domain/classifier/classify';

function serviceWith(path, factory) {
    jest.resetModules();
    jest.doMock(path, factory);
    const service = require('../../../services/LocalModel');
    jest.dontMock(path);
    return service;
}

const damaged = (part, change) => () => ({
    ...loadWeights(),
    [part]: { ...loadWeights()[part], ...change(loadWeights()[part]) },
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
    ['cut short', damaged('namer', ({ terms }) => ({ terms: { ...terms, rows: terms.rows.slice(0, -1) } }))],
    ['for another list', damaged('namer', ({ labels }) => ({ labels: labels.slice(1) }))],
    ['short of its index', damaged('namer', () => ({ designations: undefined }))],
    ['short of a network', damaged('reader', ({ members }) => ({ members: members.slice(1) }))],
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
