import { archivedFiles, filesUnder, sharedFiles, willChoose, wipeDevice } from '../../support/device';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { caseRecords, completeCase } from '../../support/cases';
import { press, renderApp, settle, type } from '../../support/renderApp';
import { storedPairs, subscriptionUntil } from '../../support/stored';
import { base64Of, drawSignature, openCase, refuseNextWrite, signFromEditor, storedCases } from './steps';

beforeEach(wipeDevice);

async function signedWithLogoAndPhoto() {
    const app = await openCase('CompanyProfile');
    willChoose('logo 300x100');
    await press('Choose a logo');
    await press('Back');
    await app.goTo('CaseEditor', { caseId: app.caseId });
    willChoose('roof 4000x3000 GPS');
    await press('Library');
    await type('Caption of photo 1', 'North side');
    await signFromEditor();
    return app;
}

test('acceptance check 8: a case without a destination is blocked with an error at the field', async () => {
    await renderApp({ route: 'CaseEditor', params: { seed: { code: '170101' } } });
    await type('Client *', 'Officina Rossi');
    await type('Estimated quantity *', '0,5');
    expect(screen.queryByRole('alert')).toBeNull();
    await press('Review and sign');
    expect(screen.getAllByRole('alert')[0]).toHaveTextContent('Enter the destination facility.');
    expect(screen.queryByLabelText('Signature pad')).toBeNull();

    await type('Destination facility *', 'Cava');
    await type('Origin process and raw materials', 'Demolizione');
    await press('Review and sign');
    await press('Known origin and composition', 'checkbox');
    await press('Sign');
    expect(screen.getByLabelText('Signature pad')).toBeOnTheScreen();
});

test('soil with a hazard property moves to its hazardous mirror entry in one tap', async () => {
    await renderApp({ route: 'CaseEditor', params: { seed: { code: '170504' } } });
    await press('All HPs');
    await press('HP14 Ecotoxic', 'checkbox');
    await press('Switch to code 17 05 03*');
    expect(await storedCases()).toMatchObject([{ code: '170503', declaredHps: ['HP14'] }]);
});

test('acceptance check 9: the signed sheet has logo, signature and photos, and the case is exported', async () => {
    await signedWithLogoAndPhoto();
    expect((await storedCases())[0].status).toBe('signed');
    await press('Share the sheet');

    const [{ name, text }] = sharedFiles;
    expect(name).toMatch(/^sheet_170605_officina-rossi_.*_rev-1\.pdf$/);
    expect(text).toMatch(
        new RegExp(`<header[^>]*><img class="logo" alt="" src="data:image/png;base64,${base64Of('logo 300x100 png')}"`),
    );
    expect(text).toContain(`data:image/jpeg;base64,${base64Of('roof 1280x960 jpeg')}`);
    expect(text).toContain('North side');
    expect(text).toMatch(/<svg class="signature"[^]*d="M0 0Q/);
    expect(printToFileAsync).toHaveBeenLastCalledWith(expect.objectContaining({ width: 595, height: 842 }));
    expect((await storedCases())[0].status).toBe('exported');
    expect(screen.getByText('Exported')).toBeOnTheScreen();
});

test('the pad refuses an empty signature and a missing name, and remembers the signer', async () => {
    const record = completeCase();
    await renderApp({ route: 'Review', params: { caseIds: [record.id] }, records: caseRecords(record) });
    expect(screen.getByText(/no letterhead/)).toBeOnTheScreen();
    await press('Sign');
    await drawSignature();
    await press('Clear');
    await type('Role', 'Chemist');
    await press('Save signature');
    expect(screen.getByText('Sign in the box before saving.')).toBeOnTheScreen();
    expect(screen.getByText('Enter your full name.')).toBeOnTheScreen();
    expect(await storedCases()).toEqual([record]);
    expect(await AsyncStorage.getItem('waste:profile')).toContain('Chemist');
});

test('when signing cannot be stored, the signature stays on the pad for another try', async () => {
    await openCase('Signature');
    await drawSignature();
    refuseNextWrite();
    await press('Save signature');
    expect(screen.getByText(/the case is as it was/)).toBeOnTheScreen();
    await press('Close');
    await press('Save signature');
    expect(await storedCases()).toMatchObject([{ status: 'signed', revisions: [{ number: 1 }] }]);
});

test('editing asks first, and no later change alters an issued sheet', async () => {
    const { goTo, caseId } = await signedWithLogoAndPhoto();
    await press('Share the sheet');

    await press('Edit');
    await press('Cancel');
    expect((await storedCases())[0].status).toBe('exported');
    await press('Edit');
    await press('Return to draft');
    await type('Client *', 'Someone else');
    await press('Keep all');
    await press('Remove photo 1');
    await press('Remove');
    await goTo('CompanyProfile');
    await type('Company name', 'New name');
    willChoose('newlogo 300x100');
    await press('Change');
    await press('Back');
    await signFromEditor();

    await press('Share the sheet');
    fireEvent.press(screen.getAllByRole('button', { name: 'English' })[1]);
    await settle();
    const [first, second, firstAgain] = sharedFiles;
    expect(firstAgain).toEqual(first);
    expect(second.text).toMatch(/New name[^]*Rev\. 2[^]*Someone else/);
    expect(await storedCases()).toMatchObject([{ id: caseId, revisions: [{ number: 1 }, { number: 2 }] }]);
});

test('only one export runs at a time, and a failed one says so', async () => {
    await openCase('Export');
    let failShare;
    shareAsync.mockClear().mockImplementationOnce(() => new Promise((_resolve, reject) => (failShare = reject)));
    await press(/Characterisation sheet/);
    expect(screen.getByText('Preparing the document…')).toBeOnTheScreen();
    await press(/CSV archive/);
    expect(shareAsync).toHaveBeenCalledTimes(1);

    failShare(new Error('No activity'));
    await settle();
    await press('Close');
    await press(/Case report/);
    expect(sharedFiles[0].text).toContain('Unsigned draft');
    expect(Object.keys(filesUnder(Paths.cache))).toEqual([expect.stringMatching(/^exports\/report_/)]);
    expect((await storedCases())[0].status).toBe('draft');
});

test('deleting a case removes its record, photos, sheets and exported copies', async () => {
    await signedWithLogoAndPhoto();
    await press('Share the sheet');
    await press('Delete');
    fireEvent.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1));
    await settle(10_000);
    expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes('case:'))).toEqual([]);
    expect(Object.keys(archivedFiles())).toEqual([expect.stringMatching(/^profile\/logo/)]);
    expect(filesUnder(Paths.cache)).toEqual({});
});

test('an expired subscription keeps a case readable and its sheet shareable, and changes nothing', async () => {
    await signedWithLogoAndPhoto();
    screen.unmount();
    await AsyncStorage.multiSet(storedPairs({ records: subscriptionUntil('2020-01-01T00:00:00.000Z') }));
    await renderApp({ route: 'Cases', keepStorage: true });
    await press('Signed');
    expect(screen.getByText('North side')).toBeOnTheScreen();
    await press('Italian');
    expect(sharedFiles[0].text).toContain('Scheda di caratterizzazione');

    for (const action of ['Edit', 'Export', 'Duplicate']) {
        await press(action);
        expect(screen.getByRole('button', { name: /Restore/ })).toBeOnTheScreen();
        await press('Back');
    }
    expect(await storedCases()).toMatchObject([{ status: 'exported' }]);
});
