import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { BackupFault, LIMITS } from '../domain/backup/format.js';
import { BACKUP_CACHE, emptyCache } from './files';

// A ZIP is built and read in the cache: Android may close a handle on a picked document at any garbage collection.
async function cacheFile(name) {
    await emptyCache(BACKUP_CACHE);
    const folder = new Directory(Paths.cache, BACKUP_CACHE);
    folder.create();
    return new File(folder, name);
}

function sourceOf(file) {
    const handle = file.open(FileMode.ReadOnly);
    return {
        size: file.size,
        async read(offset, length) {
            handle.offset = offset;
            return handle.readBytes(length);
        },
        close: () => handle.close(),
    };
}

/** Copies a file into a folder and reads it back. A provider may rename it, so it is found as the folder's new file. */
async function copyAndCompare(file, folder) {
    const before = folder.list().map(({ uri }) => uri);
    const newFiles = () => folder.list().filter((entry) => entry instanceof File && !before.includes(entry.uri));
    await file.copy(folder);
    const { md5 } = file;
    if (!newFiles().some((copy) => copy.md5 === md5)) throw new BackupFault('notWritten');
}

/**
 * Asks where a backup goes, and resolves to null if the user cancels. Otherwise `append` takes its bytes, `finish` gives
 * them back as a source, `deliver` resolves to true once the file is in its place, and `close` must end it all.
 */
export async function createBackupFile(name) {
    const folder = await Directory.pickDirectoryAsync().catch((error) =>
        /CANCEL/.test(error.code) ? null : Promise.reject(error),
    );
    if (!folder) return null;
    const file = await cacheFile(name);
    file.create();
    let open = file.open(FileMode.WriteOnly);
    return {
        append: async (chunks) => chunks.forEach((chunk) => open.writeBytes(chunk)),
        finish() {
            open.close();
            open = null;
            return (open = sourceOf(file));
        },
        deliver: () => copyAndCompare(file, folder).then(() => true),
        async close() {
            open?.close();
            await emptyCache(BACKUP_CACHE);
        },
    };
}

/** Asks for a backup, and resolves to null if the user cancels. Otherwise to a function that opens it as a source. */
export async function pickBackupFile() {
    const { result: picked } = await File.pickFileAsync();
    if (!picked) return null;
    return async () => {
        if (picked.size > LIMITS.bytes) throw new BackupFault('tooLarge');
        const file = await cacheFile('picked.zip');
        // iOS hands over a temporary copy, and Android the user's own document.
        await (Platform.OS === 'ios' ? picked.move(file) : picked.copy(file));
        const source = sourceOf(file);
        return {
            ...source,
            async close() {
                source.close();
                await emptyCache(BACKUP_CACHE);
            },
        };
    };
}
