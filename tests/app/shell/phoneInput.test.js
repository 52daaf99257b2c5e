import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Commands as androidCommands } from 'react-native/Libraries/Components/TextInput/AndroidTextInputNativeComponent';
import { Commands as iosCommands } from 'react-native/Libraries/Components/TextInput/RCTSingelineTextInputNativeComponent';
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
