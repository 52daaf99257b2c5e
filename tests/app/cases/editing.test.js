import { archivedFiles, filesUnder, pickerResult, sharedFiles, willChoose, wipeDevice } from '../../support/device';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { newPhoto } from '../../../domain/cases/wasteCase';
import { caseRecords, completeCase } from '../../support/cases';
import { press, renderApp, type } from '../../support/renderApp';
import { openCase, refuseNextWrite, signFromEditor, storedCases } from './steps';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openSettings: jest.fn() }));

beforeEach(wipeDevice);

describe('a draft', () => {
    test('is stored as it opens, with all that the classifier knew', async () => {
        const classification = {
            text: 'eternit',
            code: '170605',
            confidence: 'high',
            reasoning: { it: 'sì', en: 'yes' },
        };
        const seed = { code: '170605', description: 'eternit', physicalState: 'solid', classification };
        await renderApp({ route: 'CaseEditor', params: { seed } });
        expect(await storedCases()).toMatchObject([seed]);
        await type('Estimated quantity *', '1.250');
        expect(await storedCases()).toMatchObject([{ ...seed, quantity: '1.250', declaredHps: [] }]);
        await press('Review and sign');
        expect(screen.getByText(/1250.*1[.,]25/)).toBeOnTheScreen();
    });

    test('keeps its text through a failed write, even after leaving the editor', async () => {
        const { goTo } = await openCase('CaseEditor');
        refuseNextWrite();
        await type('Job', 'Typed while full');
        expect(screen.getByText(/have not been saved/)).toBeOnTheScreen();
        await goTo('Cases');
        await press(/Try again|Retry/);
        expect(screen.queryByText(/have not been saved/)).toBeNull();
        expect(await storedCases()).toMatchObject([{ job: 'Typed while full' }]);
    });

    test('made by duplicating has the answers and no signature', async () => {
        const { caseId } = await openCase('CaseEditor');
        await signFromEditor();
        await press('Duplicate');
        expect(screen.getByLabelText('Client *')).toHaveDisplayValue('Officina Rossi');
        const copy = (await storedCases()).find(({ id }) => id !== caseId);
        expect(copy).toMatchObject({ status: 'draft', revisions: [], declaredHps: ['HP7'] });
    });
});

describe('photos', () => {
    test('are bounded, re-encoded and moved out of the cache; a bad one stops no other', async () => {
        await openCase('CaseEditor');
        willChoose('upright 3000x4000 GPS', 'not a picture', 'small 640x480 GPS');
        await press('Library');
        expect(Object.values(archivedFiles())).toEqual(['upright 960x1280 jpeg', 'small 640x480 jpeg']);
        expect(filesUnder(Paths.cache)).toEqual({});
        expect(screen.getByText(/could not be added/)).toBeOnTheScreen();
        await press('Close');

        await press('Remove photo 1');
        await press('Remove');
        expect(Object.keys(archivedFiles())).toEqual((await storedCases())[0].photos.map(({ path }) => path));
    });

    test('stop at 30, with a refusal', async () => {
        await openCase('CaseEditor', { photos: Array.from({ length: 29 }, () => newPhoto('A')) });
        willChoose('one 10x10', 'two 10x10');
        await press('Library');
        expect(screen.getByText(/at most 30 photos/)).toBeOnTheScreen();
        await press('Take photo');
        expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
        expect((await storedCases())[0].photos).toHaveLength(30);
    });

    test('a denied camera gives a link to the settings, and the case still saves', async () => {
        await renderApp({ route: 'CaseEditor', params: { seed: { code: '170605' } } });
        ImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
        await press('Take photo');
        await press(/Open settings/i);
        expect(openSettings).toHaveBeenCalled();
        expect(await storedCases()).toMatchObject([{ code: '170605' }]);
    });

    test('the draft and the picture survive a kill behind the camera', async () => {
        await renderApp({ route: 'CaseEditor', params: { seed: { code: '170605' } } });
        ImagePicker.launchCameraAsync.mockReturnValueOnce(new Promise(() => undefined));
        await press('Take photo');
        screen.unmount();

        ImagePicker.getPendingResultAsync.mockResolvedValueOnce(pickerResult('roof 4000x3000 GPS'));
        await renderApp({ keepStorage: true });
        const [{ code, photos }] = await storedCases();
        expect([code, archivedFiles()[photos[0].path]]).toEqual(['170605', 'roof 1280x960 jpeg']);
    });
});

describe('the archive', () => {
    const records = caseRecords(
        completeCase({ client: 'Client A', job: 'Roof' }),
        completeCase({ client: 'client a ', job: 'Yard' }),
        completeCase({ client: 'Client B' }),
    );

    test('acceptance check 10: filtered by client A, the CSV has only the rows of A', async () => {
        const { goTo } = await renderApp({ route: 'Cases', records });
        await press(/^client a$/i, 'radio');
        await goTo('Catalogue');
        await goTo('Cases');
        expect(screen.getByText(/^2 cases · client a$/i)).toBeOnTheScreen();
        await press('Export CSV');
        await press(/CSV archive/);
        const rows = sharedFiles[0].text.trim().split('\r\n').slice(1);
        expect(rows.map((row) => row.split(';').slice(3, 5).join()).sort()).toEqual(['Client A,Roof', 'client a,Yard']);
    });

    test('is not read at start-up, and a failed read is not shown as empty', async () => {
        AsyncStorage.multiGet.mockClear();
        const { goTo } = await renderApp({ records });
        expect(JSON.stringify(AsyncStorage.multiGet.mock.calls)).not.toContain('case:');

        AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error('locked'));
        await goTo('Cases');
        expect(screen.queryByText('No cases yet — create one')).toBeNull();
        await press(/Try again|Retry/);
        expect(screen.getByText('3 cases')).toBeOnTheScreen();
    });

    test('shows the good cases beside a damaged one, and leaves that one alone', async () => {
        await renderApp({ route: 'Cases', records: { ...records, 'case:BAD': { id: 'BAD', client: 7 } } });
        expect(screen.getByText('3 cases')).toBeOnTheScreen();
        expect(screen.getByText(/1 case cannot be read/)).toBeOnTheScreen();
        expect(await AsyncStorage.getItem('waste:case:BAD')).toContain('"client":7');
    });

    test('says what to do when it is empty', async () => {
        await renderApp({ route: 'Cases' });
        expect(screen.getByText('No cases yet — create one')).toBeOnTheScreen();
        await press('New case');
        expect(screen.getByLabelText('Client *')).toBeOnTheScreen();
    });
});
