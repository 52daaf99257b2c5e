import { sharedFiles, wipeDevice } from '../../support/device';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { printSizeProblem, shareAttachment, shareIssuedSheets } from '../../../services/caseExports';
import { writeRevision } from '../../../services/caseStorage';
import { removeFile, writeBytes, writeText } from '../../../services/files';
import { completeCase, PROFILE, SIGNING } from '../../support/cases';

async function caseWithPhotos(id, sizes) {
    const photos = sizes.map((_, index) => ({ id: `${index}`, path: `cases/${id}/${index}.jpg`, caption: '' }));
    for (const [index, size] of sizes.entries()) await writeBytes(photos[index].path, new Uint8Array(size));
    return completeCase({ id, reference: `REF-${id}`, photos });
}

const signed = async (id, ...sizes) => writeRevision(await caseWithPhotos(id, sizes), PROFILE, SIGNING);

async function share(cases) {
    const onShared = jest.fn();
    await shareIssuedSheets(cases, 'en', () => undefined, onShared);
    return onShared.mock.calls.map(([shared]) => shared.map(({ id }) => id));
}

const footersOf = ({ text }) =>
    [...text.matchAll(/<footer.*?REF-(\w).*?<span>(.*?)</g)].map(([, id, n]) => `${id} ${n}`);

beforeEach(async () => {
    await AsyncStorage.clear();
    wipeDevice();
});

test('several sheets make one PDF, each with its own pages and signature, and no margins from the printer', async () => {
    expect(await share([await signed('A', 9), await signed('B')])).toEqual([['A', 'B']]);
    expect(sharedFiles.map(footersOf)).toEqual([['A 1 / 2', 'A 2 / 2', 'B 1 / 1']]);
    expect(sharedFiles[0].name).toMatch(/^characterisation-sheets_officina-rossi_rifacimento-copertura_[\d-]+\.pdf$/);
    expect(sharedFiles[0].text.split(SIGNING.signature.path)).toHaveLength(3);
    expect(printToFileAsync.mock.lastCall[0]).not.toHaveProperty('margins');
});

test('sheets too large for one PDF are shared in parts, and the first is still there to be read', async () => {
    const cases = [await signed('A', 6_000_000), await signed('B', 6_000_000), await signed('C')];
    expect(await share(cases)).toEqual([['A'], ['B', 'C']]);
    expect(sharedFiles.map(({ name }) => new File(Paths.cache, 'exports', name).exists)).toEqual([true, true]);
    expect(sharedFiles.map(({ name }) => name.slice(-6))).toEqual(['_1.pdf', '_2.pdf']);
});

test('one unreadable revision stops the PDF, which would otherwise lack a sheet', async () => {
    const cases = [await signed('A'), await signed('B')];
    await removeFile(cases[1].revisions[0].path);
    await expect(share(cases)).rejects.toMatchObject({ reason: 'issuedFiles' });
    expect(sharedFiles).toEqual([]);
});

test('two versions of one case are never shared together', async () => {
    const cases = [await signed('A'), { ...(await signed('B')), reference: 'REF-A', isConflictCopy: true }];
    await expect(share(cases)).rejects.toMatchObject({ reason: 'twoVersions' });
    expect(sharedFiles).toEqual([]);
});

test('photos that Android could not print are found before signing', async () => {
    const wasteCase = await caseWithPhotos('A', [5_000_000, 5_000_000]);
    expect(await printSizeProblem(wasteCase, PROFILE)).toBeNull();
    await writeText('profile/logo.png', 'x'.repeat(600_000));
    expect(await printSizeProblem(wasteCase, { logoPath: 'profile/logo.png' })).toEqual({
        error: 'tooLargeToPrint',
        count: 1,
    });
});

test('an attachment is shared byte for byte, under a safe name', async () => {
    const bytes = Uint8Array.from({ length: 256 }, (_, index) => index);
    await writeBytes('cases/A/report.pdf', bytes);
    await shareAttachment({ path: 'cases/A/report.pdf', name: '../RdP 12/2027.PDF' });
    expect(sharedFiles[0].name).toBe('rdp-12-2027.pdf');
    expect([...(await new File(shareAsync.mock.lastCall[0]).bytes())]).toEqual([...bytes]);
});
