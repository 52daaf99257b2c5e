import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Platform } from 'react-native';
import { Commands as androidCommands } from 'react-native/Libraries/Components/TextInput/AndroidTextInputNativeComponent';
import { Commands as iosCommands } from 'react-native/Libraries/Components/TextInput/RCTSingelineTextInputNativeComponent';
import { Actionsheet } from '../../../components/modals/Actionsheet';
import { press, renderApp, settle } from '../../support/renderApp';

// The preset's stand-in never writes text back to the native field, which is what these tests watch.
jest.unmock('react-native/Libraries/Components/TextInput/TextInput');

const commands = Platform.OS === 'ios' ? iosCommands : androidCommands;

async function typeNatively(label, text) {
    fireEvent(screen.getByLabelText(label), 'change', { nativeEvent: { text, eventCount: 1 } });
    await settle();
}

async function openAreaSheet() {
    await renderApp({ route: 'Deadlines' });
    await press('Add an area');
}

test('typing in a sheet never puts the old text back', async () => {
    const setText = jest.spyOn(commands, 'setTextAndSelection').mockImplementation(() => undefined);
    await openAreaSheet();
    await typeNatively('Area name', 'Y');

    expect(screen.getByLabelText('Area name')).toHaveProp('text', 'Y');
    expect(setText.mock.calls.map(([, , text]) => text)).toEqual([]);
});

test('a screen reader reaches only the top one of screen, sheet and dialog', async () => {
    const reaches = (name) => screen.queryByRole('button', { name }) !== null;
    await openAreaSheet();
    expect(['Back', 'Save'].map(reaches)).toEqual([false, true]);

    await typeNatively('Area name', 'Yard');
    await press('Close');
    expect(['Back', 'Save', 'Cancel'].map(reaches)).toEqual([false, false, true]);

    await press('Discard');
    expect(['Back', 'Save'].map(reaches)).toEqual([true, false]);
});

test("a number pad has a key that closes it, in the app's language", async () => {
    await renderApp({ route: 'CaseEditor', params: {}, language: 'it' });
    expect(screen.getByLabelText(/^Quantità/)).toHaveProp('inputAccessoryViewButtonLabel', 'Fatto');
});

test('a closed sheet is gone at once, so it cannot swallow the next tap', async () => {
    await renderApp({ route: 'Mixing' });
    await press(/^First/);
    fireEvent.press(screen.getByRole('button', { name: 'Close' }));
    await settle(0);
    expect(screen.UNSAFE_queryAllByType(Actionsheet.Backdrop)).toEqual([]);
});

test('on a phone on its side, titles and buttons make room for the field while the keyboard is open', async () => {
    const keyboard = (event) =>
        act(() => DeviceEventEmitter.emit(event, { endCoordinates: { height: 200, screenY: 190 } }));
    const shows = (name) => screen.queryByRole('button', { name }) !== null;
    await renderApp({ route: 'Deadlines', size: { width: 844, height: 390 } });

    keyboard('keyboardDidShow');
    expect(['Back', 'Add an area'].map(shows)).toEqual([false, false]);
    keyboard('keyboardDidHide');
    await press('Add an area');

    keyboard('keyboardDidShow');
    expect(['Close', 'Save'].map(shows)).toEqual([false, false]);
    expect(screen.getByLabelText('Area name')).toBeVisible();
    keyboard('keyboardDidHide');
    expect(['Close', 'Save'].map(shows)).toEqual([true, true]);
});

test('a screen reader is told a result, and an error with its field', async () => {
    const lastSaid = () => AccessibilityInfo.announceForAccessibilityWithOptions.mock.lastCall[0];
    await renderApp({ route: 'Converter' });
    await typeNatively(/^Percent/, '0.5');
    expect(lastSaid()).toBe('0.5 % = 5,000 mg/kg = 5,000 ppm');
    await typeNatively(/^Percent/, 'abc');
    expect(lastSaid()).toMatch(/^Percent.*: .*number/);
});
