import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { LocalModel, ModelUnavailableError } from '../../../services/LocalModel';
import { press, renderApp, type } from '../../support/renderApp';

const FIELD = 'Describe the waste';
const SOIL = 'excavated soil and stones, not yet tested';

async function propose(text, options) {
    const app = await renderApp({ route: 'Classifier', ...options });
    await type(FIELD, text);
    await press('Propose a code');
    return app;
}

afterEach(() => jest.restoreAllMocks());

test('a proposal shows its code, confidence, reasons and the notice, and goes into a case with nothing retyped', async () => {
    const text = 'asbestos cement sheets from the barn roof';
    const { navigationRef } = await renderApp({ route: 'Classifier', params: { text } });
    await press('Solid', 'radio');
    await press('Propose a code');
    for (const shown of ['17 06 05*', 'High confidence', /counted most: .*“asbestos”/, /technician's responsibility/]) {
        expect(screen.getByText(shown)).toBeVisible();
    }

    await press('Use in case');
    const reasoning = { it: expect.stringContaining('«asbestos»'), en: expect.stringContaining('“asbestos”') };
    expect(navigationRef.getCurrentRoute().name).toBe('CaseEditor');
    expect(screen.getAllByDisplayValue(text).length).toBeGreaterThan(0);
    const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    const [, record] = stored.find(([key]) => key.includes(navigationRef.getCurrentRoute().params.caseId));
    expect(JSON.parse(record).data).toMatchObject({
        code: '170605',
        description: text,
        physicalState: 'solid',
        classification: { text, code: '170605', confidence: 'high', reasoning },
    });
});

test('an alternative opens its Code Detail, with the description and what was first proposed', async () => {
    const { navigationRef } = await propose(SOIL);
    await press(/^17 05 03\*/);
    expect(navigationRef.getCurrentRoute()).toMatchObject({
        name: 'CodeDetail',
        params: { code: '170503', seed: { description: SOIL, classification: { code: '170504' } } },
    });
});

test('the follow-up question is answered with a tap, and taken back with another', async () => {
    await propose(SOIL);
    await press('Yes, it is hazardous', 'radio');
    expect(screen.getByText(/You answered that the waste is hazardous/)).toBeVisible();

    await press('Yes, it is hazardous', 'radio');
    expect(screen.getByText(/leaves the hazard open \(“not yet tested”\)/)).toBeVisible();
});

test('a description, its answer and its proposal survive a restart, which also stands for a lapse', async () => {
    await propose(SOIL);
    await press('Yes, it is hazardous', 'radio');
    screen.unmount();
    await renderApp({ route: 'Classifier', keepStorage: true });
    expect(screen.getByDisplayValue(SOIL)).toBeVisible();
    expect(screen.getByText(/You answered that the waste is hazardous/)).toBeVisible();
});

test('an answer survives a change of state', async () => {
    await propose(SOIL);
    await press('Yes, it is hazardous', 'radio');
    await press('Solid', 'radio');
    expect(screen.getByRole('radio', { name: 'Yes, it is hazardous' })).toBeChecked();
    expect(screen.getByText(/You answered that the waste is hazardous/)).toBeVisible();
});

test('figures in the description are carried into the HP Assessment', async () => {
    const { navigationRef } = await propose('excavated soil, lead 30000 mg/kg');
    await press(/HP Assessment/);
    expect(navigationRef.getCurrentRoute().name).toBe('HpAssessment');
    expect(screen.getAllByText(/HP10/).length).toBeGreaterThan(0);
});

test('a list shows each waste with its code, and can be taken as one waste', async () => {
    await propose('old tyres, oil filters and lead batteries');
    for (const code of [/^16 01 03/, /^16 01 07\*/, /^16 06 01\*/]) expect(screen.getByText(code)).toBeVisible();

    await press(/one mixed waste/i);
    expect(screen.getByRole('button', { name: 'Use in case' })).toBeVisible();
});

test('a material outside waste law gets no code, and the article that says so', async () => {
    const { navigationRef } = await propose('radioactive steel scrap');
    expect(screen.getByText(/radioactive waste/)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Use in case' })).toBeNull();

    await press(/Art\. 185/);
    expect(navigationRef.getCurrentRoute().params).toMatchObject({ article: '185' });
});

test('a proposal is hidden once the description no longer matches it', async () => {
    await propose(SOIL);
    await type(FIELD, 'waste engine oil');
    expect(screen.queryByRole('button', { name: 'Use in case' })).toBeNull();
});

test.each([
    ['  soil     ', /at least 10 characters/],
    ['soil '.repeat(201), /has 1004 characters. Shorten it to 1000/],
])('a description outside the limits is refused at its field, and kept', async (text, message) => {
    const classify = jest.spyOn(LocalModel, 'classify');
    await propose(text);
    expect(screen.getByText(message)).toBeVisible();
    expect(screen.getByLabelText(FIELD).props.value).toBe(text);
    expect(classify).not.toHaveBeenCalled();
});

test('a text that describes no waste gets no proposal', async () => {
    await propose('what time is the meeting tomorrow?');
    expect(screen.getByText('No reliable proposal')).toBeVisible();
});

test('without its model the screen says so and leads to the Choice Guide', async () => {
    jest.spyOn(LocalModel, 'classify').mockRejectedValue(new ModelUnavailableError());
    const { navigationRef } = await propose(SOIL);
    expect(screen.getByText('AI not available on this device')).toBeVisible();

    await press('Open the Choice Guide');
    expect(navigationRef.getCurrentRoute().name).toBe('ChoiceGuide');
});
