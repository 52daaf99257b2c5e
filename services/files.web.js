import { createStore, del, get, set } from 'idb-keyval';

const store = createStore('waste-archive', 'files');

async function blobAt(path) {
    const blob = await get(path, store);
    if (!blob) throw new Error(`No file at ${path}`);
    return blob;
}

export const removeTemporaryFile = async (uri) => URL.revokeObjectURL(uri);

export async function keepFile(temporaryUri, path) {
    const response = await fetch(temporaryUri);
    await set(path, await response.blob(), store);
    await removeTemporaryFile(temporaryUri);
}

export const copyFile = async (from, to) => set(to, await blobAt(from), store);

export const writeText = (path, text) => set(path, new Blob([text]), store);

export const readText = async (path) => (await blobAt(path)).text();

// An image's type goes into its `data:` address.
const TYPES = { jpg: 'image/jpeg', png: 'image/png', pdf: 'application/pdf' };

export const writeBytes = (path, bytes) => set(path, new Blob([bytes], { type: TYPES[path.split('.').pop()] }), store);

export const readBytes = async (path) => new Uint8Array(await (await blobAt(path)).arrayBuffer());

export const fileSize = async (path) => (await get(path, store))?.size ?? null;

export const fileExists = async (path) => (await get(path, store)) !== undefined;

export async function readDataUri(path) {
    const blob = await blobAt(path);
    return new Promise((resolve, reject) => {
        const reader = new FileReader();
        reader.onload = () => resolve(reader.result);
        reader.onerror = () => reject(reader.error);
        reader.readAsDataURL(blob);
    });
}

export const displayUri = readDataUri;

export const removeFile = (path) => del(path, store);

const pathsUnder = (folder) => IDBKeyRange.bound(`${folder}/`, `${folder}/\uffff`);

export const removeFolder = (path) => del(pathsUnder(path), store);

export const BACKUP_CACHE = 'backup';

const cache = createStore('waste-cache', 'files');

/** Gives the same bytes as a blob that is on disk, not in memory. */
export const parkInCache = (path, blob) => set(path, blob, cache).then(() => get(path, cache));

export const emptyCache = (...folders) => Promise.all(folders.map((folder) => del(pathsUnder(folder), cache)));

/** A browser's picker leaves no file behind. */
export const cachedFiles = async () => [];
