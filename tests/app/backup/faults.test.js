import { DEVICE_CALLS, filesUnder } from '../../support/device';

import CRC32 from 'crc-32';
import { File, Paths } from 'expo-file-system';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { BackupFault, CONTENTS_ENTRY, LIMITS, MARKER_ENTRY } from '../../../domain/backup/format';
import { pathsIn } from '../../../domain/filePaths';
import { encodeRecord } from '../../../domain/records';
import { makeBackup } from '../../../services/backup';
import { removeFile } from '../../../services/files';
import { readRecord, writeRecord } from '../../../services/records';
import { PROFILE, SIGNING } from '../../support/cases';
import { FAILURES, withRefusals } from '../../support/refusals';
import {
    addPhoto,
    addSignedCase,
    backUp,
    deviceContents,
    emptyDevice,
    launch,
    quietly,
    restore,
    willChooseFolder,
    willPickBackup,
} from './steps';

let older;
let newer;
let ids;

// From `older` to `newer`, one case is signed again, one is edited, and one is added.
beforeAll(async () => {
    const store = await emptyDevice();
    ids = [await addSignedCase(store), await addSignedCase(store)];
    older = await backUp(store);
    for (const id of ids) await store.reopen(id);
    await addPhoto(store, ids[0]);
    await store.sign(ids[0], PROFILE, SIGNING);
    await store.edit(ids[1], { notes: 'theirs' });
    await addSignedCase(store);
    await writeRecord('profile', PROFILE);
    newer = await backUp(store);
});

async function usedDevice() {
    const store = await emptyDevice();
    await restore(store, older);
    await store.reopen(ids[1]);
    await store.edit(ids[1], { notes: 'ours' });
    return store;
}

/** `newer` after `change(entries)`, packed again. `isSealed` also brings its checksums up to date. */
function repacked(change, isSealed, level = 0) {
    const { [CONTENTS_ENTRY]: contents, ...entries } = unzipSync(newer);
    change(entries);
    const checksums = Object.entries(entries).map(([name, bytes]) => [name, CRC32.buf(bytes) >>> 0]);
    const sealed = strToU8(encodeRecord(Object.fromEntries(checksums)));
    return zipSync({ ...entries, [CONTENTS_ENTRY]: isSealed ? sealed : contents }, { level });
}
const firstCase = () => `records/case/${ids[0]}.json`;
const replacing = (name, from, to) => (entries) => {
    entries[name] = strToU8(strFromU8(entries[name]).replace(from, to));
};

test.each([
    ['empty', 'foreign', () => new Uint8Array()],
    ['another ZIP', 'foreign', () => zipSync({ 'word/document.xml': strToU8('x'.repeat(99)) })],
    ['cut in half', 'damaged', () => newer.slice(0, newer.length / 2)],
    ['one byte short', 'damaged', () => newer.slice(0, -1)],
    ['one bit flipped', 'damaged', () => newer.map((byte, at) => (at === newer.length >> 1 ? byte ^ 1 : byte))],
    ['edited', 'damaged', () => repacked(replacing(firstCase(), '2400', '9400'))],
    ['short of an entry', 'damaged', () => repacked((entries) => delete entries[firstCase()])],
    ['compressed', 'damaged', () => repacked(() => undefined, true, 6)],
    ['holding an invalid case', 'damaged', () => repacked(replacing(firstCase(), '"signed"', '"odd"'), true)],
    ['from a later version', 'newer', () => repacked(replacing(MARKER_ENTRY, /"format":\d+/, '"format":99'), true)],
    ['with an entry outside', 'unsafe', () => repacked((all) => (all['files/../../x'] = Uint8Array.of(1)), true)],
    ['with a photo outside', 'unsafe', () => repacked(replacing(firstCase(), '/photo-', '/../../../photo-'), true)],
])('a file that is %s is refused as %s, and nothing changes', async (_what, reason, bytes) => {
    const store = await usedDevice();
    const before = await deviceContents();
    await expect(restore(store, bytes())).rejects.toMatchObject({ reason });
    expect(await deviceContents()).toEqual(before);
    expect(filesUnder(Paths.cache)).toEqual({});
});

const reasonOf = ({ reason }) => reason;

test.each(Object.keys(LIMITS))('past the limit of %s, both directions are refused', async (limit) => {
    const store = await usedDevice();
    await addPhoto(store, ids[1], new Uint8Array(100_000));
    const zip = await backUp(store);
    const lowered = jest.replaceProperty(LIMITS, limit, limit === 'entries' ? 5 : 99_999);
    const reasons = [await restore(store, zip).catch(reasonOf), await backUp(store).catch(reasonOf)];
    lowered.restore();
    expect(reasons).toEqual(['tooLarge', 'tooMuchData']);
});

function expectWholeCases({ cases, files, unreadableIds }, finished) {
    expect(unreadableIds).toEqual([]);
    expect(cases[ids[1]].notes).toBe('ours');
    expect(cases[ids[0]].revisions.length).toBeGreaterThan(0);
    for (const path of pathsIn(Object.values(cases))) expect(files[path]).toBe(finished.files[path]);
    expect(Object.keys(files).filter((path) => !cases[path.split('/')[1]])).toEqual([]);
}

test.each(Object.entries(FAILURES))('a restore leaves whole cases when %s, at each call', async (_how, refusing) => {
    async function attempt(isRefused) {
        const store = await usedDevice();
        willPickBackup(newer);
        return withRefusals(isRefused, () => restore(store), DEVICE_CALLS);
    }
    const calls = await attempt(() => false);
    const finished = await deviceContents();
    expect(Object.keys(finished.cases)).toHaveLength(4);
    for (let call = 0; call < calls; call++) {
        await attempt(refusing(call));
        expectWholeCases(await deviceContents(), finished);
        await restore(await launch(), newer);
        const { files, records, cases } = await deviceContents();
        expect([files, records, Object.keys(cases).length]).toEqual([finished.files, finished.records, 4]);
    }
});

test('a cancelled restore keeps the whole cases that it had added, and shows them', async () => {
    const store = await emptyDevice();
    const cancelling = (phase) => async (share) => {
        if (phase === 'restoring' && share > 0) throw new BackupFault('cancelled');
    };
    await expect(restore(store, newer, cancelling)).rejects.toMatchObject({ reason: 'stopped' });
    expect(store.getState().listing()).toHaveLength(1);
});

test.each(Object.entries(FAILURES))('a backup counts only once it is whole when %s', async (_how, refusing) => {
    async function attempt(isRefused) {
        const store = await usedDevice();
        const saved = willChooseFolder();
        const calls = await withRefusals(isRefused, () => makeBackup(store, 'backup.zip', quietly), DEVICE_CALLS);
        const [isCounted, zip] = [Boolean((await readRecord('backupLog')).madeAt), saved()];
        if (isCounted) expect(await restore(await emptyDevice(), zip)).toMatchObject({ add: 2 });
        return { calls, isCounted };
    }
    const { calls, isCounted } = await attempt(() => false);
    expect(isCounted).toBe(true);
    for (let call = 0; call < calls; call++) await attempt(refusing(call));
});

test('a copy that its folder cut short is not counted', async () => {
    const store = await usedDevice();
    jest.spyOn(File.prototype, 'copy').mockImplementationOnce(async (folder) => new File(folder, 'a.zip').write('PK'));
    await expect(backUp(store)).rejects.toMatchObject({ reason: 'notWritten' });
    expect((await readRecord('backupLog')).madeAt).toBeNull();
});

test('a photo that has gone is reported, and stops nothing', async () => {
    const store = await usedDevice();
    await removeFile(store.get(ids[0]).photos[0].path);
    willChooseFolder();
    expect(await makeBackup(store, 'backup.zip', quietly)).toMatchObject({ caseCount: 2, missingFileCount: 1 });
});
