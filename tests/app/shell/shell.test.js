import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, render, screen } from '@testing-library/react-native';
import { addSpotlightItemTappedListener, indexItems } from 'expo-spotlight';
import { Linking, Platform, Settings, Text } from 'react-native';
import { FaultBoundary } from '../../../components/common';
import '../../../services/connection';
import { readRecords, writeRecord } from '../../../services/records';
import { press, renderApp, settle } from '../../support/renderApp';

jest.mock('expo-spotlight', () => ({
    indexItems: jest.fn(),
    addSpotlightItemTappedListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const ASBESTOS_WORDING = 'construction materials containing asbestos';

test("netinfo's probe is off", () => {
    expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
});

test('the language changes at once, and is kept', async () => {
    await renderApp({ route: 'Settings' });
    await press('Italiano', 'radio');
    expect(screen.getByRole('tab', { name: 'Pratiche' })).toBeVisible();

    screen.unmount();
    await renderApp({ keepStorage: true });
    expect(screen.getByRole('heading', { name: 'Catalogo' })).toBeVisible();
});

test('a failed write is shown, and the screen keeps to what is stored', async () => {
    await renderApp({ route: 'CodeDetail', params: { code: '170605' } });
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
    await press('Add to favourites');

    expect(screen.getByText(/storage may be full/)).toBeOnTheScreen();
    await press('Close');
    expect(screen.getByRole('button', { name: 'Add to favourites' })).toBeVisible();
});

test('a link opens its code, at launch and while the app runs', async () => {
    Linking.getInitialURL.mockResolvedValueOnce('wastecode://code/170605');
    await renderApp({ subscribed: false });
    expect(screen.getByText(ASBESTOS_WORDING)).toBeVisible();

    const [, onLink] = Linking.addEventListener.mock.calls.findLast(([event]) => event === 'url');
    act(() => onLink({ url: 'wastecode://code/13.02.08' }));
    await settle();
    expect(screen.getByText('other engine, gear and lubricating oils')).toBeVisible();
});

test('a link opens its code even when a slow start delivers it late', async () => {
    Linking.getInitialURL.mockImplementationOnce(
        () => new Promise((resolve) => setTimeout(resolve, 600, 'wastecode://code/170605')),
    );
    await renderApp();
    expect(screen.getByText(ASBESTOS_WORDING)).toBeVisible();
});

test('a link to a paid screen leads nowhere', async () => {
    Linking.getInitialURL.mockResolvedValueOnce('wastecode://Classifier');
    const { navigationRef } = await renderApp({ subscribed: false });
    expect(navigationRef.getCurrentRoute().name).toBe('Catalogue');
});

test('Spotlight gets every code once on iOS, and nothing on Android', async () => {
    indexItems.mockClear();
    await renderApp();
    await settle(5000);
    screen.unmount();
    await renderApp({ keepStorage: true });
    await settle(5000);

    expect(indexItems.mock.calls.map(([items]) => items.length)).toEqual(Platform.OS === 'ios' ? [884] : []);
});

if (Platform.OS === 'ios') {
    test('a Spotlight result opens its code, and is not replayed at the next launch', async () => {
        await renderApp({ subscribed: false });
        act(() => addSpotlightItemTappedListener.mock.lastCall[0]({ id: '170605' }));
        await settle();

        expect(screen.getByText(ASBESTOS_WORDING)).toBeVisible();
        expect(Settings.set).toHaveBeenCalledWith({ 'ExpoSpotlight.CashedItem': '' });
    });
}

test('a screen that crashes offers to try again', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    let isBroken = true;
    const Flaky = () => {
        if (isBroken) throw new Error('broken');
        return <Text>Mended</Text>;
    };
    render(
        <FaultBoundary>
            <Flaky />
        </FaultBoundary>,
    );
    expect(screen.getByText('This screen stopped working')).toBeVisible();

    isBroken = false;
    await press('Try again');
    expect(screen.getByText('Mended')).toBeVisible();
});

test('many records are read whole and in order, a few hundred at a time', async () => {
    const keys = Array.from({ length: 601 }, (_, index) => `work:${index}`);
    await Promise.all(keys.map((key, index) => writeRecord(key, index)));
    AsyncStorage.multiGet.mockClear();

    expect(await readRecords(keys)).toEqual(keys.map((key, data) => ({ key, data })));
    expect(AsyncStorage.multiGet.mock.calls.map(([batch]) => batch.length)).toEqual([250, 250, 101]);
});
