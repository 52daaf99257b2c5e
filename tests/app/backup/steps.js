import { wipeDevice } from '../../support/device';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File, Paths } from 'expo-file-system';
import { createHash } from 'node:crypto';
import { MERGED_KINDS } from '../../../domain/backup/format';
import { createCaseStore } from '../../../domain/cases/store';
import { newPhoto } from '../../../domain/cases/wasteCase';
import { makeBackup, restoreBackup } from '../../../services/backup';
import * as caseStorage from '../../../services/caseStorage';
import { writeBytes } from '../../../services/files';
import { readRecord } from '../../../services/records';
import { completeCase, PROFILE, SIGNING } from '../../support/cases';

// Expo's in-memory file system hashes a file's address, not its bytes.
Object.defineProperty(File.prototype, 'md5', {
    get() {
        return createHash('md5').update(this.bytesSync()).digest('hex');
    },
});

export const quietly = () => async () => undefined;

const chosenFolder = () => new Directory(Paths.document, 'chosen');

/** The folder picker will answer with an empty folder. Gives the function that reads the backup saved there. */
export function willChooseFolder() {
    if (chosenFolder().exists) chosenFolder().delete();
    chosenFolder().create();
    Directory.pickDirectoryAsync = async () => chosenFolder();
    return () => chosenFolder().list()[0]?.bytesSync();
}

export function willPickBackup(bytes) {
    const file = new File(Paths.document, 'picked.zip');
    file.write(bytes);
    File.pickFileAsync = async () => ({ result: file, canceled: false });
}

export async function launch() {
    const store = createCaseStore(caseStorage);
    await store.load();
    return store;
}

export async function emptyDevice() {
    await AsyncStorage.clear();
    wipeDevice();
    return launch();
}

export async function backUp(store) {
    const saved = willChooseFolder();
    await makeBackup(store, 'backup.zip', quietly);
    return saved();
}

/** Resolves to what the preview showed. */
export function restore(store, bytes, progress = quietly) {
    if (bytes) willPickBackup(bytes);
    return restoreBackup(store, async () => true, progress);
}

export async function addPhoto(store, caseId, bytes = Uint8Array.of(1, 2, 3)) {
    const photo = newPhoto(caseId);
    await writeBytes(photo.path, bytes);
    await store.edit(caseId, ({ photos }) => ({ photos: [...photos, photo] }));
    return photo;
}

export async function addCase(store, changes) {
    const { id, reference, ...answers } = completeCase(changes);
    const caseId = store.create();
    await store.edit(caseId, answers);
    return caseId;
}

export async function addSignedCase(store, changes) {
    const caseId = await addCase(store, changes);
    await addPhoto(store, caseId);
    await store.sign(caseId, PROFILE, SIGNING);
    return caseId;
}

/** All that the user made, as the next launch finds it: cases by id, other records by key, files by path. */
export async function deviceContents() {
    const { loaded, unreadableIds } = (await launch()).getState();
    const root = new Directory(Paths.document, 'archive');
    const walk = (entry) => (entry instanceof File ? [entry] : entry.list().flatMap(walk));
    const files = (root.exists ? walk(root) : []).map((file) => [
        file.uri.split('/archive/')[1],
        Buffer.from(file.bytesSync()).toString('latin1'),
    ]);
    const records = await Promise.all(MERGED_KINDS.map(async (key) => [key, await readRecord(key)]));
    return {
        cases: Object.fromEntries(loaded),
        unreadableIds,
        records: Object.fromEntries(records),
        files: Object.fromEntries(files.filter(([path]) => !path.startsWith('incoming/'))),
    };
}
