import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, within } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { BackHandler } from 'react-native';
import { press, renderApp, settle, type } from '../../support/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const SEARCH = 'Search code or description';
const codeRows = () => screen.queryAllByRole('button', { name: /^\d\d \d\d \d\d\*?$/ });
const openCode = (code, options) => renderApp({ route: 'CodeDetail', params: { code }, subscribed: false, ...options });

test('acceptance check 1: "170503" gives one row, with the hazardous and mirror badges', async () => {
    await renderApp({ subscribed: false });
    await type(SEARCH, '170503');

    expect(codeRows()).toHaveLength(1);
    const row = within(codeRows()[0]);
    for (const text of ['17 05 03*', 'Hazardous', 'Mirror entry']) expect(row.getByText(text)).toBeVisible();
});

test('acceptance check 2: "amianto" lists the asbestos codes, in English too', async () => {
    await renderApp({ subscribed: false });
    await type(SEARCH, 'AMIÀNTO');

    expect(screen.getByText('17 06 05*')).toBeVisible();
    for (const row of codeRows()) expect(row).toHaveTextContent(/asbestos/);
});

test('a search with no match offers the classifier', async () => {
    await renderApp({ subscribed: false });
    await type(SEARCH, 'carbonara');

    expect(screen.getByText('No codes match')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Ask the classifier' })).toBeVisible();
});

test('a starred code and a viewed code are listed after a relaunch', async () => {
    await openCode('170605');
    await press('Add to favourites');
    screen.unmount();

    await renderApp({ keepStorage: true });
    for (const section of ['Favourites', 'Recents']) {
        await press(section, 'radio');
        expect(codeRows()).toHaveLength(1);
        expect(screen.getByText('17 06 05*')).toBeVisible();
    }
});

test('damaged favourites are reported and kept, until the user sets them aside', async () => {
    await renderApp();
    screen.unmount();
    await AsyncStorage.setItem('waste:favourites', '{"format":1,"da');
    await openCode('170605', { keepStorage: true });

    await press('Add to favourites');
    expect(screen.getByText(/damaged and cannot be opened/)).toBeOnTheScreen();
    expect(await AsyncStorage.getItem('waste:favourites')).toBe('{"format":1,"da');

    await press('Close');
    await press('Back');
    await press('Favourites', 'radio');
    await press('Set it aside and start again');
    expect(screen.getByText('No favourites yet')).toBeVisible();
    const keptKey = (await AsyncStorage.getAllKeys()).find((key) => key.startsWith('waste:damaged:favourites'));
    expect(await AsyncStorage.getItem(keptKey)).toBe('{"format":1,"da');
});

test('copying a code puts its sheet on the clipboard and says so', async () => {
    await openCode('170503');
    await press('Copy sheet');

    expect(setStringAsync).toHaveBeenCalledWith(expect.stringMatching(/^17 05 03\* soil and stones.*17 05 04/s));
    expect(screen.getByText('Sheet copied to the clipboard')).toBeVisible();
});

test('a withdrawn code points to its successors and cannot start a case', async () => {
    await openCode('200133');

    expect(screen.getByText('20 01 42*')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Use in case' })).toBeNull();
});

test('a code outside the list is named as such', async () => {
    await openCode('179999');
    expect(screen.getByText('Code 179999 is not in the list')).toBeVisible();
});

test('the Choice Guide leads from the activity to a code, with the 99 code last under a warning', async () => {
    await renderApp({ route: 'ChoiceGuide', subscribed: false });
    await press(/^03$/);
    await press('03 01');

    expect(codeRows().at(-1)).toHaveTextContent(/^03 01 99/);
    expect(screen.getByText(/only when nothing else fits/)).toBeVisible();

    await press('None of these fits');
    expect(screen.getAllByRole('button', { name: /^\d\d$/ })).toHaveLength(3);
});

test('a search with no match offers the Choice Guide too', async () => {
    await renderApp({ subscribed: false });
    await type(SEARCH, 'carbonara');
    await press('Open the Choice Guide');
    expect(screen.getByRole('button', { name: 'None of these fits' })).toBeVisible();
});

test("the header's Back and Android's undo one step of the Choice Guide, and the cross leaves it", async () => {
    const listen = jest.spyOn(BackHandler, 'addEventListener');
    const { navigationRef } = await renderApp({ route: 'ChoiceGuide' });
    await press(/^03$/);
    await press('03 01');
    await press('Back');
    await press('03 02');

    act(() => void listen.mock.lastCall[1]());
    await settle();
    expect(screen.getByRole('button', { name: '03 01' })).toBeVisible();

    await press('Leave the guide');
    expect(navigationRef.getCurrentRoute().name).toBe('Catalogue');
});

describe('the description and state reach the code that is finally chosen', () => {
    const seed = { description: 'Sawdust from the workshop', physicalState: 'powder' };

    test('through the Choice Guide', async () => {
        const { navigationRef } = await renderApp({ route: 'ChoiceGuide', params: { seed } });
        for (const name of [/^03$/, '03 01', '03 01 05']) await press(name);
        expect(navigationRef.getCurrentRoute().params).toEqual({ code: '030105', seed });
    });

    test('through Compare', async () => {
        const { navigationRef } = await renderApp({ route: 'CodeDetail', params: { code: '030104', seed } });
        for (const name of ['Compare', /^Second/, '03 01 05', /^Open 03 01 05/]) await press(name);
        expect(navigationRef.getCurrentRoute().params).toEqual({ code: '030105', seed });
    });
});
