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
    expect(navigationRef.getCurrentRoute().params.seed).toEqual({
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
    expect(screen.getByText(/You answered that the waste is hazardous.*17 05 04/)).toBeVisible();

    await press('Yes, it is hazardous', 'radio');
    expect(screen.getByText(/leaves the hazard open \(“not yet tested”\)/)).toBeVisible();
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
