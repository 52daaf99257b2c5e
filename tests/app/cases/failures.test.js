import { archivedFiles, DEVICE_CALLS, pickerResult, sharedFiles, wipeDevice } from '../../support/device';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { createCaseStore } from '../../../domain/cases/store';
import { shareIssued } from '../../../services/caseExports';
import { addPhotos, removePhoto } from '../../../services/casePhotos';
import * as caseStorage from '../../../services/caseStorage';
import { writeText } from '../../../services/files';
import { sharePdf } from '../../../services/share';
import { completeCase, PROFILE, SIGNING } from '../../support/cases';
import { FAILURES, withRefusals } from '../../support/refusals';

const profile = { ...PROFILE, logoPath: 'profile/logo.png' };
const pictureUris = (name) => pickerResult(`${name} 4000x3000 GPS`).assets.map(({ uri }) => uri);

async function relaunch() {
    const store = createCaseStore(caseStorage);
    await store.load();
    expect(store.getState()).toMatchObject({ status: 'ready', unreadableIds: [] });
    return store;
}

/** Case A was signed with one photo, then reopened and given another. Case B stands by. */
async function prepareDevice() {
    await AsyncStorage.clear();
    wipeDevice();
    await writeText(profile.logoPath, 'logo');
    for (const id of ['A', 'B']) await caseStorage.writeCase(completeCase({ id }));
    const store = await relaunch();
    for (const id of ['A', 'B']) await addPhotos(store, id, pictureUris('first'));
    await store.sign('A', profile, SIGNING);
    await store.reopen('A');
    await addPhotos(store, 'A', pictureUris('second'));
    return store;
}

async function expectWhole(record) {
    const files = archivedFiles();
    record.photos.forEach(({ path }) => expect(files[path]).toMatch(/jpeg$/));
    for (const revision of record.revisions) {
        await shareIssued(revision, 'sheet', 'it', () => undefined);
        expect(sharedFiles.at(-1).text).toContain(`Rev. ${revision.number}`);
    }
}

// `isDone` tells the finished change from the untouched case. No state between the two is allowed.
const OPERATIONS = {
    save: {
        run: (store) => store.edit('A', { notes: 'typed' }),
        isDone: (record) => record.notes === 'typed',
    },
    'add a photo': {
        prepare: () => pictureUris('third'),
        run: (store, uris) => addPhotos(store, 'A', uris),
        isDone: (record) => record.photos.length === 3,
    },
    'remove a photo': {
        run: (store) => removePhoto(store, 'A', store.get('A').photos[1]),
        isDone: (record) => record.photos.length === 1,
    },
    sign: {
        run: (store) => store.sign('A', profile, SIGNING),
        isDone: (record) => record.status === 'signed' && record.revisions.length === 2,
    },
    delete: {
        run: (store) => store.delete('A').then(() => store.purge('A')),
        isDone: (record) => record === null,
    },
};

describe.each(Object.entries(OPERATIONS))('%s', (_name, { prepare, run, isDone }) => {
    async function attempt(isRefused) {
        const store = await prepareDevice();
        const [before, bystander, input] = [store.get('A'), store.get('B'), prepare?.()];
        const calls = await withRefusals(isRefused, () => run(store, input), DEVICE_CALLS);
        const stored = await relaunch();
        const after = stored.get('A');

        if (!isDone(after)) expect(after).toEqual(before);
        if (after) await expectWhole(after);
        else expect(Object.keys(archivedFiles()).filter((path) => path.startsWith('cases/A'))).toEqual([]);
        expect(stored.get('B')).toEqual(bystander);
        await expectWhole(bystander);

        // What the screen shows either is stored, or is flagged and gets stored by Retry.
        if (isDone(store.get('A')) !== isDone(after)) {
            expect(store.getState().saveFault).not.toBeNull();
            await store.flush();
            expect(isDone((await relaunch()).get('A'))).toBe(true);
        }
        return { calls, wasDone: isDone(after) };
    }

    test.each(Object.entries(FAILURES))(
        'loses nothing when %s, at each storage and file call',
        async (_how, refusing) => {
            const { calls, wasDone } = await attempt(() => false);
            expect(wasDone).toBe(true);
            const outcomes = [];
            for (let call = 0; call < calls; call++) outcomes.push((await attempt(refusing(call))).wasDone);
            expect(outcomes[0]).toBe(false);
        },
    );
});

test('a case whose photo has gone is not signed', async () => {
    const store = await prepareDevice();
    wipeDevice();
    await expect(store.sign('B', PROFILE, SIGNING)).rejects.toMatchObject({ reason: 'missingImage' });
    expect(store.get('B').status).toBe('draft');
});

test('a window that has not seen a revision can overwrite neither it nor its case', async () => {
    const first = await prepareDevice();
    const second = await relaunch();
    await first.sign('B', PROFILE, SIGNING);
    const files = archivedFiles();
    expect(await second.edit('B', { quantity: '9' })).toBe(false);
    await expect(second.sign('B', PROFILE, SIGNING)).rejects.toMatchObject({ reason: 'signedElsewhere' });
    expect(archivedFiles()).toEqual(files);
    expect((await relaunch()).get('B')).toEqual(first.get('B'));
});

test('a damaged revision is refused, never rebuilt from the case', async () => {
    const [revision] = (await prepareDevice()).get('A').revisions;
    await writeText(revision.path, '{"format":1,"da');
    await expect(shareIssued(revision, 'sheet', 'it', jest.fn())).rejects.toMatchObject({ reason: 'issuedFiles' });
    expect(sharedFiles).toEqual([]);
});

test('a case that could not be read back never replaces the stored one', async () => {
    const store = await prepareDevice();
    const before = store.get('B');
    expect(await store.edit('B', { testReportDate: '20277-01-04' })).toBe(false);
    expect((await relaunch()).get('B')).toEqual(before);
});

test('a page too long for its web view is refused on Android, not shared blank', async () => {
    wipeDevice();
    const outcome = await sharePdf('x'.repeat(15_000_001), 'long').catch(({ reason }) => reason);
    expect([outcome, sharedFiles.length]).toEqual(Platform.OS === 'android' ? ['tooLarge', 0] : [undefined, 1]);
});
