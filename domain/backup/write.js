import { strToU8, Zip } from 'fflate';
import { encodeRecord } from '../records.js';
import { checksumOf, progressOver } from './checksum.js';
import {
    BackupFault,
    CONTENTS_ENTRY,
    fileEntry,
    filesOf,
    LIMITS,
    MARKER_ENTRY,
    MERGED_KINDS,
    recordEntry,
} from './format.js';

// An entry's headers and its line in the contents.
const ENTRY_OVERHEAD = 400;

/** `[key, data]` for each record, and how many could not be read. A refused read fails the backup instead. */
async function gatherRecords(cases, device) {
    const records = cases.map((wasteCase) => [`case:${wasteCase.id}`, wasteCase]);
    let unreadableCount = 0;
    for (const key of MERGED_KINDS) {
        try {
            const data = await device.readRecord(key);
            if (data !== null) records.push([key, data]);
        } catch (fault) {
            if (fault.reason === 'read') throw fault;
            unreadableCount++;
        }
    }
    return { records, unreadableCount };
}

/** What a backup of these cases and the device's other records would hold. Refuses one that is past the limits. */
export async function planBackup(cases, device, onProgress) {
    const { records, unreadableCount } = await gatherRecords(cases, device);
    const paths = [];
    let [bytes, missingFileCount] = [0, 0];
    for (const [index, [key, data]] of records.entries()) {
        bytes += encodeRecord(data).length + ENTRY_OVERHEAD;
        for (const path of filesOf(key, data)) {
            const size = await device.fileSize(path);
            if (size === null) missingFileCount++;
            else paths.push(path);
            bytes += size + ENTRY_OVERHEAD;
            if (size > LIMITS.entryBytes) throw new BackupFault('tooMuchData');
        }
        if (bytes > LIMITS.bytes || index + paths.length + 3 > LIMITS.entries) throw new BackupFault('tooMuchData');
        await onProgress(index / records.length);
    }
    return { records, paths, bytes, missingFileCount, unreadableCount };
}

/** Writes a planned backup through `append(chunks)`, one entry at a time. Photos are compressed already, so nothing is. */
export async function writeBackup({ records, paths, bytes: totalBytes }, device, append, onProgress) {
    const advance = progressOver(totalBytes, onProgress);
    const chunks = [];
    const zip = new Zip((error, chunk) => {
        if (error) throw error;
        chunks.push(chunk);
    });
    const contents = {};
    const encoded = (data) => strToU8(encodeRecord(data));

    async function add(filename, bytes) {
        const entry = { filename, size: bytes.length, crc: await checksumOf(bytes, advance), compression: 0 };
        contents[filename] = entry.crc;
        zip.add(entry);
        entry.ondata(null, bytes, true);
        await append(chunks.splice(0));
    }

    await add(MARKER_ENTRY, encoded({ createdAt: new Date().toISOString() }));
    for (const [key, data] of records) await add(recordEntry(key), encoded(data));
    for (const path of paths) await add(fileEntry(path), await device.readBytes(path));
    await add(CONTENTS_ENTRY, encoded(contents));
    zip.end();
    await append(chunks.splice(0));
}
