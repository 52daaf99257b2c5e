import { nullable, string } from 'valibot';
import { isDraft, isOnIssuedSheet, MAX_PHOTOS, newPhoto } from '../domain/cases/record.js';
import { removeFile } from './files';
import { discardPickedPictures, interruptedPictures, keepPicture, PHOTO } from './images';
import { readRecord, removeRecord, writeRecord } from './records.js';

// Holds the id of the case that is waiting for the camera or the picker.
const WAITING_KEY = 'awaitingPictures';

const hasRoom = (record) => record !== null && isDraft(record) && record.photos.length < MAX_PHOTOS;

/** Runs `pick`, having noted its case, or null for none: Android may kill the app while the camera is in front. */
export async function pickForCase(caseId, pick) {
    await writeRecord(WAITING_KEY, caseId);
    try {
        return await pick();
    } finally {
        await removeRecord(WAITING_KEY);
    }
}

/** `{ caseId, uris }` if the app was killed while a case waited for pictures, else null. */
export async function interruptedPick() {
    const uris = await interruptedPictures();
    const caseId = uris.length > 0 ? await readRecord(WAITING_KEY, nullable(string())) : null;
    if (caseId === null) return null;
    await removeRecord(WAITING_KEY);
    return { caseId, uris };
}

async function addPhoto(archive, caseId, uri) {
    if (!hasRoom(archive.get(caseId))) return 'limit';
    const photo = newPhoto(caseId);
    await keepPicture(uri, photo.path, PHOTO);
    // Encoding takes a moment, in which the case may have changed.
    const record = archive.get(caseId);
    if (!hasRoom(record)) return removeFile(photo.path).then(() => 'limit');
    await archive.saveDraft({ ...record, photos: [...record.photos, photo] });
    return null;
}

/** Adds pictures one by one, so that a bad one stops no other. Resolves to `limit`, `failed` or null. */
export async function addPhotos(archive, caseId, uris, onProgress) {
    let problem = null;
    for (const [index, uri] of uris.entries()) {
        onProgress?.({ done: index, total: uris.length });
        problem = (await addPhoto(archive, caseId, uri).catch(() => 'failed')) ?? problem;
    }
    await discardPickedPictures();
    return problem;
}

/** The file stays for as long as an issued sheet prints it. */
export async function removePhoto(archive, caseId, { id, path }) {
    const draft = archive.get(caseId);
    const saved = await archive.saveDraft({ ...draft, photos: draft.photos.filter((photo) => photo.id !== id) });
    if (saved && !isOnIssuedSheet(draft, path)) await removeFile(path);
}
