import { archivedFiles, pickerResult, sharedFiles, wipeDevice } from '../../support/device';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';
import { createArchive } from '../../../domain/cases/archive';
import { reopened } from '../../../domain/cases/record';
import { shareIssued } from '../../../services/caseExports';
import { addPhotos, removePhoto } from '../../../services/casePhotos';
import { clearRemains, readCases, signCase, writeCase } from '../../../services/caseStore';
import { writeText } from '../../../services/files';
import { sharePdf } from '../../../services/share';
import { completeCase, PROFILE, SIGNING } from '../../support/cases';

const DEVICE_CALLS = [
    [AsyncStorage, ['getItem', 'setItem', 'removeItem', 'multiGet', 'getAllKeys']],
    [File.prototype, ['write', 'move', 'copy', 'delete']],
    [Directory.prototype, ['create', 'delete']],
];
const profile = { ...PROFILE, logoPath: 'profile/logo.png' };
const pictureUris = (name) => pickerResult(`${name} 4000x3000 GPS`).assets.map(({ uri }) => uri);

/** Runs `work` while the device refuses the calls whose number `isRefused`. Resolves to how many calls it made. */
async function withRefusals(isRefused, work) {
    let count = 0;
    const originals = DEVICE_CALLS.flatMap(([owner, names]) => names.map((name) => [owner, name, owner[name]]));
    for (const [owner, name, original] of originals) {
        owner[name] = function (...args) {
            if (isRefused(count++)) throw new Error('No space left on device');
            return original.apply(this, args);
        };
    }
    await Promise.allSettled([work()]);
    originals.forEach(([owner, name, original]) => (owner[name] = original));
    return count;
}

async function relaunch() {
    const { records, buriedIds, damagedCount } = await readCases();
    expect(damagedCount).toBe(0);
    await Promise.all(buriedIds.map(clearRemains));
    const archive = createArchive(writeCase);
    archive.fill(records);
    return archive;
}

/** Case A was signed with one photo, then reopened and given another. Case B stands by. */
async function prepareDevice() {
    await AsyncStorage.clear();
    wipeDevice();
    await writeText(profile.logoPath, 'logo');
    const archive = createArchive(writeCase);
    for (const id of ['A', 'B']) {
        await archive.saveDraft(completeCase({ id }));
        await addPhotos(archive, id, pictureUris('first'));
    }
    await signCase(archive, 'A', profile, SIGNING);
    await archive.commit('A', reopened);
    await addPhotos(archive, 'A', pictureUris('second'));
    return archive;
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
        run: (archive) => archive.saveDraft({ ...archive.get('A'), notes: 'typed' }),
        isDone: (record) => record.notes === 'typed',
    },
    'add a photo': {
        prepare: () => pictureUris('third'),
        run: (archive, uris) => addPhotos(archive, 'A', uris),
        isDone: (record) => record.photos.length === 3,
    },
    'remove a photo': {
        run: (archive) => removePhoto(archive, 'A', archive.get('A').photos[1]),
        isDone: (record) => record.photos.length === 1,
    },
    sign: {
        run: (archive) => signCase(archive, 'A', profile, SIGNING),
        isDone: (record) => record.status === 'signed' && record.revisions.length === 2,
    },
    delete: {
        run: (archive) => archive.bury('A').then(() => clearRemains('A')),
        isDone: (record) => record === null,
    },
};
const FAILURES = {
    'one call fails': (failing) => (call) => call === failing,
    'the app dies': (failing) => (call) => call >= failing,
};

describe.each(Object.entries(OPERATIONS))('%s', (_name, { prepare, run, isDone }) => {
    async function attempt(isRefused) {
        const archive = await prepareDevice();
        const [before, bystander, input] = [archive.get('A'), archive.get('B'), prepare?.()];
        const calls = await withRefusals(isRefused, () => run(archive, input));
        const stored = await relaunch();
        const after = stored.get('A');

        if (!isDone(after)) expect(after).toEqual(before);
        if (after) await expectWhole(after);
        else expect(Object.keys(archivedFiles()).filter((path) => path.startsWith('cases/A'))).toEqual([]);
        expect(stored.get('B')).toEqual(bystander);
        await expectWhole(bystander);

        // What the screen shows either is stored, or is flagged and gets stored by Retry.
        if (isDone(archive.get('A')) !== isDone(after)) {
            expect(archive.saveFault()).not.toBeNull();
            await archive.flush();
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
    const archive = await prepareDevice();
    wipeDevice();
    await expect(signCase(archive, 'B', PROFILE, SIGNING)).rejects.toMatchObject({ reason: 'missingImage' });
    expect(archive.get('B').status).toBe('draft');
});

test('a damaged revision is refused, never rebuilt from the case', async () => {
    const [revision] = (await prepareDevice()).get('A').revisions;
    await writeText(revision.path, '{"format":1,"da');
    await expect(shareIssued(revision, 'sheet', 'it', jest.fn())).rejects.toMatchObject({ reason: 'issuedFiles' });
    expect(sharedFiles).toEqual([]);
});

test('a case that could not be read back never replaces the stored one', async () => {
    const archive = await prepareDevice();
    const before = archive.get('B');
    expect(await archive.saveDraft({ ...before, testReportDate: '20277-01-04' })).toBe(false);
    expect((await relaunch()).get('B')).toEqual(before);
});

test('a page too long for its web view is refused on Android, not shared blank', async () => {
    wipeDevice();
    const outcome = await sharePdf('x'.repeat(15_000_001), 'long').catch(({ reason }) => reason);
    expect([outcome, sharedFiles.length]).toEqual(Platform.OS === 'android' ? ['tooLarge', 0] : [undefined, 1]);
});
