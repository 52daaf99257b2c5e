import { archivedFiles, pickerResult, willChoose, wipeDevice } from '../../support/device';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { array, string } from 'valibot';
import * as caseValues from '../../../domain/cases/values';
import { AppProviders } from '../../../contexts/AppProviders';
import { useKeptWork } from '../../../hooks/useKeptWork';
import * as images from '../../../services/images';
import { caseRecords, completeCase } from '../../support/cases';
import { press, renderApp, settle, type } from '../../support/renderApp';
import { openCase, signFromEditor, storedCases } from './steps';

const mockRendered = [];
jest.mock('../../../components/inputs/TextField', () => {
    const actual = jest.requireActual('../../../components/inputs/TextField');
    const TextField = (props) => mockRendered.push(props.label) && actual.TextField(props);
    return { ...actual, TextField };
});

beforeEach(wipeDevice);

async function confirmDeletion() {
    await press('Delete');
    fireEvent.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1));
    await settle();
}

test('a keystroke redraws its own field, and no screen underneath', async () => {
    await renderApp({ route: 'Cases', records: caseRecords(completeCase()) });
    await press('Draft');
    await press(/^Complete and sign/);
    const fieldText = jest.spyOn(caseValues, 'fieldText');
    mockRendered.length = 0;
    await type('Job', 'Roof');
    expect(mockRendered).toEqual(['Job']);
    expect(fieldText).not.toHaveBeenCalled();

    await press('Back');
    expect(screen.getByText('Roof')).toBeOnTheScreen();
});

test('an untouched blank case is not kept, even after a cancelled picker', async () => {
    await renderApp({ route: 'Cases' });
    await press('New case');
    willChoose();
    await press('Library');
    await press('Back');
    expect(await storedCases()).toEqual([]);
    expect(screen.getByText('No cases yet — create one')).toBeOnTheScreen();
});

test('signing waits for the photos, with progress, after leaving the editor and coming back', async () => {
    const { goTo, caseId } = await openCase('CaseEditor');
    const { keepPicture } = images;
    const slowly = jest.spyOn(images, 'keepPicture').mockImplementation(async (...args) => {
        await new Promise((resolve) => setTimeout(resolve, 1000));
        return keepPicture(...args);
    });
    willChoose(...Array.from({ length: 12 }, (_, index) => `photo${index} 10x10`));
    await press('Library');
    await press('Back');
    await goTo('CaseEditor', { caseId });
    expect(screen.getByText(/^Adding photo \d of 12/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Review and sign' })).toBeDisabled();

    await settle(12_000);
    await signFromEditor();
    expect((await storedCases())[0].revisions[0].imagePaths).toHaveLength(12);
    slowly.mockRestore();
});

describe('after a kill behind the camera, when the picker remembers nothing', () => {
    async function killBehindCamera(...pictures) {
        await renderApp({ route: 'CaseEditor' });
        ImagePicker.launchCameraAsync.mockReturnValueOnce(new Promise(() => undefined));
        await press('Take photo');
        pickerResult(...pictures);
        screen.unmount();
        await renderApp({ keepStorage: true });
    }

    test('the photo is taken from its cache', async () => {
        pickerResult('earlier 10x10');
        await killBehindCamera('roof 4000x3000 GPS');
        const [{ photos }] = await storedCases();
        expect(photos.map(({ path }) => archivedFiles()[path])).toEqual(['roof 1280x960 jpeg']);
    });

    test('a photo that is not there is said to be lost, once', async () => {
        await killBehindCamera('');
        expect(screen.getByText('Photo not added')).toBeOnTheScreen();
        expect(await AsyncStorage.getItem('waste:awaitingPictures')).toBeNull();
    });
});

describe('deleting', () => {
    test('tells the copy from the original, names the case and its sheets, and can be undone', async () => {
        const { goTo } = await openCase('CaseEditor');
        willChoose('roof 10x10');
        await press('Library');
        await signFromEditor();
        const [original] = await storedCases();
        const files = archivedFiles();
        await press('Duplicate');
        await press('Back');

        await press('Delete');
        expect(screen.getByText(`Delete signed case ${original.reference}?`)).toBeOnTheScreen();
        expect(screen.getByText(/Officina Rossi.*17 06 05\*\s+Its signed sheet will be deleted/)).toBeOnTheScreen();
        await press('Cancel');
        await confirmDeletion();
        expect(await storedCases()).toMatchObject([{ copyOf: original.reference }]);
        await press('Undo');
        await settle(20_000);
        expect(await storedCases()).toContainEqual(original);
        expect(archivedFiles()).toEqual(files);

        await goTo('Cases');
        expect(screen.getByText(`Copy of case ${original.reference}`)).toBeOnTheScreen();
    });

    test('calls a reopened case signed, since its sheet goes too', async () => {
        await openCase('CaseEditor');
        await signFromEditor();
        for (const step of ['Edit', 'Return to draft', 'Back', 'Delete']) await press(step);
        expect(screen.getByText(/^Delete signed case/)).toBeOnTheScreen();
    });

    test("needs no subscription, and takes the case's unfinished work with it", async () => {
        const wasteCase = completeCase();
        const records = { ...caseRecords(wasteCase), [`work:notes:${wasteCase.id}`]: 'typed' };
        await renderApp({ route: 'Cases', subscribed: false, records });
        await press('Draft');
        await confirmDeletion();
        await settle(10_000);
        expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes(wasteCase.id))).toEqual([]);
    });
});

test.each([0, 150, 300])('two taps %i ms apart at one place are one action', async (gap) => {
    await openCase('CaseDetail');
    const tap = (name, time) =>
        fireEvent.press(screen.getByRole('button', { name }), {
            nativeEvent: { pageX: 200, pageY: 500, timestamp: gap * 100 + time },
        });
    tap('Duplicate', 0);
    await settle(gap);
    tap(/^(Duplicate|Review and sign)$/, gap);
    await settle();
    expect(await storedCases()).toHaveLength(2);
    expect(screen.queryByText('Review before signing')).toBeNull();

    tap('Review and sign', gap + 1000);
    await settle();
    expect(screen.getByText('Review before signing')).toBeOnTheScreen();
});

test('kept work survives a restart until it is discarded, and work that no longer fits starts afresh', async () => {
    const [schema, initial] = [array(string()), []];
    async function start(ownSchema = schema) {
        const { result } = renderHook(() => useKeptWork('steps', ownSchema, initial), { wrapper: AppProviders });
        for (let turn = 0; turn < 3; turn++) await settle();
        expect(result.current.loaded).toBe(true);
        return result;
    }
    jest.useFakeTimers();
    const first = await start();
    await act(async () => ['yes', 'no'].forEach((step) => first.current.setValue((steps) => [...steps, step])));
    expect((await start(string())).current.value).toBe(initial);
    const second = await start();
    expect(second.current.value).toEqual(['yes', 'no']);
    await act(() => second.current.discard());
    expect((await start()).current.value).toBe(initial);
});
