import { Directory, File, Paths } from 'expo-file-system';
import { isSafePath } from '../domain/filePaths.js';

// Paths are relative to this folder, because iOS moves the app's container at each update.
const ROOT = 'archive';

export const BACKUP_CACHE = 'backup';

// A path may come from a restored record.
function fileAt(path) {
    if (!isSafePath(path)) throw new Error(`Not a path in the archive: ${path}`);
    return new File(Paths.document, ROOT, path);
}

function prepared(path) {
    const file = fileAt(path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    return file;
}

function removeIfPresent(entry) {
    if (entry.exists) entry.delete();
}

/** Moves a temporary file, such as a re-encoded photo, into the archive. */
export const keepFile = async (temporaryUri, path) => new File(temporaryUri).move(prepared(path));

export const copyFile = async (from, to) => fileAt(from).copy(prepared(to), { overwrite: true });

export const writeText = async (path, text) => prepared(path).write(text);

export const readText = async (path) => fileAt(path).text();

/** The file appears whole or not at all. */
export async function writeBytes(path, bytes) {
    const partial = prepared('incoming/file');
    partial.write(bytes);
    await partial.move(prepared(path), { overwrite: true });
}

export const readBytes = async (path) => fileAt(path).bytes();

/** Null when there is no such file. */
export async function fileSize(path) {
    const file = fileAt(path);
    return file.exists ? file.size : null;
}

export const fileExists = async (path) => fileAt(path).exists;

/** An image for a document: the iOS print view cannot load local files. */
export const readDataUri = async (path) =>
    `data:image/${path.endsWith('.png') ? 'png' : 'jpeg'};base64,${await fileAt(path).base64()}`;

/** An address that `Image` can show. */
export const displayUri = async (path) => fileAt(path).uri;

export const removeFile = async (path) => removeIfPresent(fileAt(path));

export const removeFolder = async (path) => removeIfPresent(new Directory(Paths.document, ROOT, path));

/** Only the app's own cache is touched: the user's original is never removed. */
export async function removeTemporaryFile(uri) {
    if (uri.startsWith(Paths.cache.uri)) removeIfPresent(new File(uri));
}

/** The addresses of the files in a folder of the system's cache. A cancelled camera leaves an empty one. */
export async function cachedFiles(folder) {
    const directory = new Directory(Paths.cache, folder);
    const files = directory.exists ? directory.list().filter((entry) => entry instanceof File) : [];
    return files.filter(({ size }) => size > 0).map(({ uri }) => uri);
}

/** Removes the named folders from the system's cache. */
export const emptyCache = async (...folders) =>
    folders.forEach((folder) => removeIfPresent(new Directory(Paths.cache, folder)));
