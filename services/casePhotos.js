import { CaseFault } from '../domain/cases/fault.js';
import { photoKindOf } from '../domain/cases/pictures.js';
import { isDraft, MAX_PHOTOS, newPhoto } from '../domain/cases/wasteCase.js';
import { editDroppingFiles } from './caseFiles.js';
import { removeFile } from './files';
import { discardPickedPictures, interruptedPictures, keepPicture, pictureBytes } from './images';
import { readRecord, removeRecord, writeRecord } from './records.js';

// Holds the id of the case that is waiting for pictures: Android may kill the app while the camera is in front.
const WAITING_KEY = 'awaitingPictures';

const hasRoom = (wasteCase) => wasteCase !== null && isDraft(wasteCase) && wasteCase.photos.length < MAX_PHOTOS;

const reasonOf = (error) => (error instanceof CaseFault ? error.reason : 'picture');

async function addPhoto(store, caseId, uri) {
    if (!hasRoom(store.get(caseId))) return 'limit';
    const kind = photoKindOf(await pictureBytes(uri));
    const photo = newPhoto(caseId, kind.extension);
    await keepPicture(uri, photo.path, kind);
    // Encoding takes a moment, in which the case may have changed.
    if (!hasRoom(store.get(caseId))) return removeFile(photo.path).then(() => 'limit');
    await store.edit(caseId, ({ photos }) => ({ photos: [...photos, photo] }));
    return null;
}

/** Adds pictures one by one, so that a bad one stops no other. Resolves to `limit`, the reason of a fault, or null. */
export async function addPhotos(store, caseId, uris) {
    let problem = null;
    try {
        for (const [done, uri] of uris.entries()) {
            store.setPhotoImport({ caseId, done, total: uris.length });
            problem = (await addPhoto(store, caseId, uri).catch(reasonOf)) ?? problem;
        }
        await discardPickedPictures();
    } finally {
        store.setPhotoImport(null);
    }
    return problem;
}

/** Adds what `pick` returns. Meanwhile the picker's cache holds only this case's pictures, for `recoverPhotos`. */
export async function pickPhotos(store, caseId, pick) {
    await discardPickedPictures();
    await writeRecord(WAITING_KEY, caseId);
    try {
        return await addPhotos(store, caseId, await pick());
    } finally {
        await removeRecord(WAITING_KEY);
    }
}

/** Takes up a pick that a kill cut short. Resolves to `{ reference, isRecovered }`, or to null if there was none. */
export async function recoverPhotos(store) {
    const waitingId = await readRecord(WAITING_KEY);
    if (waitingId === null) return null;
    const uris = await interruptedPictures();
    await store.load();
    if (store.getState().status !== 'ready') return null;
    // A blank case was never stored, so its photos start a new one.
    const caseId = store.get(waitingId) || uris.length === 0 ? waitingId : store.create();
    const problem = await addPhotos(store, caseId, uris);
    await removeRecord(WAITING_KEY);
    return { reference: store.get(caseId)?.reference, isRecovered: uris.length > 0 && !problem };
}

export const removePhoto = (store, caseId, { id }) =>
    editDroppingFiles(store, caseId, ({ photos }) => ({ photos: photos.filter((photo) => photo.id !== id) }));
