import NetInfo from '@react-native-community/netinfo';
import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { LocalModel } from '../../../services/LocalModel';
import { press, renderApp, type } from '../../support/renderApp';

jest.mock('expo-linking', () => ({
    ...jest.requireActual('expo-linking'),
    createURL: () => 'app://',
    openURL: jest.fn(),
}));

const openAct = (lawId, place) => renderApp({ route: 'LawDetail', params: { lawId, ...place }, subscribed: false });

async function ask(question) {
    await type('Your question', question);
    await press('Send the question');
}

beforeEach(() => openURL.mockReset());

test('a free user filters the library by topic and opens a repealed act', async () => {
    await renderApp({ route: 'Laws', subscribed: false });
    await press('Landfill', 'radio');
    expect(screen.queryByText('D.Lgs. 152/2006')).toBeNull();

    await press(/^Decree of 27 September 2010/);
    expect(screen.getByText('Repealed')).toBeVisible();
    expect(screen.getByText(/check it against the official text/)).toBeVisible();
});

test('a linked law opens from Code Detail', async () => {
    await renderApp({ route: 'CodeDetail', params: { code: '170605' }, subscribed: false });
    await press(/DM 248\/2004/);
    expect(screen.getByText('Storing and packaging asbestos')).toBeVisible();
});

test('the official link opens in the browser', async () => {
    await openAct('dpr-120-2017');
    await press('Open the official text');
    expect(openURL).toHaveBeenCalledWith(expect.stringMatching(/normattiva.*2017-06-13;120$/));
});

test('acceptance check 11: offline, a law link shows its message and opens nothing', async () => {
    await openAct('dpr-120-2017');
    NetInfo.fetch.mockResolvedValueOnce({ isConnected: false });
    await press('Open the official text');

    expect(screen.getByText('Link needs a connection')).toBeOnTheScreen();
    expect(openURL).not.toHaveBeenCalled();
});

test('a browser that fails to open is reported', async () => {
    await openAct('dpr-120-2017');
    openURL.mockRejectedValueOnce(new Error('No browser is installed'));
    await press('Open the official text');
    expect(screen.getByText('No browser is installed')).toBeOnTheScreen();
});

test('an unknown act says so', async () => {
    await openAct('no-such-act');
    expect(screen.getByText('This act is not in the library')).toBeVisible();
});

test('a glossary source opens its definition in the act', async () => {
    await renderApp({ route: 'Glossary', subscribed: false });
    await type('Search for a term', 'zzz');
    expect(screen.getByText('No term found')).toBeVisible();

    await type('Search for a term', 'isola ecologica');
    await press(/183/);
    expect(screen.getByText('Cited')).toBeVisible();
    expect(screen.getByRole('heading', { name: 'Collection centre' })).toBeVisible();
});

test('a guided path reaches an outcome, and an answer can be changed', async () => {
    await renderApp({ route: 'GuidedPaths' });
    await press(/^By-product or waste/);
    for (const answer of ['No', 'Yes', 'No']) await press(answer);
    expect(screen.getByText(/A use that is merely possible is not enough/)).toBeVisible();

    await press('Previous question');
    for (let step = 0; step < 4; step++) await press('Yes');
    expect(screen.getByText('It can be managed as a by-product')).toBeVisible();

    await press(/^Question 2/);
    expect(screen.getByRole('heading', { name: /integral part of a production process/ })).toBeVisible();
});

test('the assistant quotes a key point, and its citation opens Law Detail', async () => {
    await renderApp({ route: 'LawAssistant' });
    await ask('what is the fine for mixing hazardous waste');
    expect(screen.getByText(/^Mixing in breach of art. 187 carries/)).toBeVisible();
    expect(screen.getByLabelText('Your question')).toHaveDisplayValue('');

    await press(/256, para.\s5/);
    expect(screen.getByText('Cited')).toBeVisible();
});

test('the assistant says when it has no answer, and refuses an overlong question at the field', async () => {
    await renderApp({ route: 'LawAssistant' });
    await ask('best pizza in Naples');
    expect(screen.getByText('I found no answer in the library')).toBeVisible();

    await type('Your question', 'waste '.repeat(100));
    expect(screen.getByText('The question is too long: 500 characters at most.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Send the question' })).toBeDisabled();
});

test('a question is kept after a failed answer, and after leaving the chat', async () => {
    const { goTo } = await renderApp({ route: 'LawAssistant' });
    jest.spyOn(LocalModel, 'answer').mockRejectedValueOnce(new Error('Out of memory'));
    await ask('who keeps the register');
    expect(screen.getByText('Out of memory')).toBeOnTheScreen();
    await press('Close');

    await goTo('Laws');
    await goTo('LawAssistant');
    expect(screen.getByLabelText('Your question')).toHaveDisplayValue('who keeps the register');
});

test('a free user searches an act and jumps to an article', async () => {
    await renderApp({ route: 'LawDetail', params: { lawId: 'dlgs-152-2006' }, subscribed: false });
    await type('Search article or word', 'art. 259 bis');
    expect(screen.getAllByText(/^Art\. /)).toHaveLength(1);
    expect(screen.getByText(/rise by one third/)).toBeVisible();

    await type('Search article or word', 'carbonara');
    expect(screen.getByText('No key point matches')).toBeVisible();
});

test('a guided path keeps its answers through leaving and a restart, and Back undoes one', async () => {
    const openPath = (options) => renderApp({ route: 'GuidedPaths', params: { pathId: 'byProduct' }, ...options });
    const { navigationRef } = await openPath();
    for (const answer of ['No', 'Yes']) await press(answer);
    await press('Leave the path');
    expect(navigationRef.getCurrentRoute().name).toBe('Catalogue');

    screen.unmount();
    await openPath({ keepStorage: true });
    expect(screen.getByText('Question 3')).toBeVisible();
    await press('Back');
    expect(screen.getByText('Question 2')).toBeVisible();
});
