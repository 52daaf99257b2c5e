import { strFromU8 } from 'fflate';
import { unzipRaw } from 'unzipit';
import { isSafePath, pathsIn } from '../filePaths.js';
import { kindOf } from '../recordKinds.js';
import { decodeRecord } from '../records.js';
import { checksumOf, progressOver } from './checksum.js';
import {
    BackupFault,
    caseIdIn,
    CONTENTS_ENTRY,
    contentsKind,
    fileEntry,
    LIMITS,
    MARKER_ENTRY,
    markerKind,
    MERGED_KINDS,
    recordEntry,
} from './format.js';

const FIRST_NAME_OFFSET = 30;

function refuseUnless(condition, reason) {
    if (!condition) throw new BackupFault(reason);
}

async function startsAsBackup(source) {
    if (source.size < FIRST_NAME_OFFSET + MARKER_ENTRY.length) return false;
    return strFromU8(await source.read(FIRST_NAME_OFFSET, MARKER_ENTRY.length), true) === MARKER_ENTRY;
}

/** Reads the ZIP's central directory, since scanning for headers mistakes a photo's bytes for one. */
async function listEntries(source) {
    refuseUnless(source.size <= LIMITS.bytes, 'tooLarge');
    refuseUnless(await startsAsBackup(source), 'foreign');
    const read = (offset, length) => {
        refuseUnless(offset >= 0 && offset + length <= source.size, 'damaged');
        refuseUnless(length <= LIMITS.entryBytes, 'tooLarge');
        return source.read(offset, length);
    };
    const { entries } = await unzipRaw({ getLength: async () => source.size, read }).catch(asDamaged);
    refuseUnless(
        entries.length <= LIMITS.entries && entries.every(({ size }) => size <= LIMITS.entryBytes),
        'tooLarge',
    );
    const named = new Map(entries.map((entry) => [entry.name, entry]));
    const isKnown = ({ name }) => name === MARKER_ENTRY || name === CONTENTS_ENTRY || isSafePath(name);
    refuseUnless(entries.every(isKnown), 'unsafe');
    // Only stored entries that do not overlap, so that nothing unpacks to more than the file's own size.
    const totalBytes = entries.reduce((sum, { size }) => sum + size, 0);
    const areStored = entries.every(({ compressionMethod }) => compressionMethod === 0);
    refuseUnless(named.size === entries.length && areStored && totalBytes <= source.size, 'damaged');
    return named;
}

function asDamaged(error) {
    throw error instanceof BackupFault ? error : new BackupFault('damaged', error);
}

function decoded(bytes, kind) {
    try {
        return decodeRecord(strFromU8(bytes), kind);
    } catch (fault) {
        throw new BackupFault(fault.reason === 'newer' ? 'newer' : 'damaged', fault);
    }
}

/**
 * Checks every byte and record of a backup, and rejects with a `BackupFault` if anything is amiss.
 * `source` is `{ size, read(offset, length) }`. Only the names of the entries stay in memory.
 */
export async function openBackup(source, onProgress) {
    const entries = await listEntries(source);
    async function bytesOf(name) {
        refuseUnless(entries.has(name), 'damaged');
        return new Uint8Array(await entries.get(name).arrayBuffer().catch(asDamaged));
    }
    const { createdAt } = decoded(await bytesOf(MARKER_ENTRY), markerKind);
    const contents = decoded(await bytesOf(CONTENTS_ENTRY), contentsKind);
    refuseUnless(Object.keys(contents).length === entries.size - 1, 'damaged');

    const advance = progressOver(source.size, onProgress);
    const caseIds = [];
    for (const [name, checksum] of Object.entries(contents)) {
        const bytes = await bytesOf(name);
        refuseUnless((await checksumOf(bytes, advance)) === checksum, 'damaged');
        const caseId = caseIdIn(name);
        const key = caseId ? `case:${caseId}` : MERGED_KINDS.find((kind) => recordEntry(kind) === name);
        if (!key) continue;
        const data = decoded(bytes, kindOf(key));
        refuseUnless(pathsIn(data).every(isSafePath), 'unsafe');
        if (!caseId) continue;
        refuseUnless(data.id === caseId && !data.deleted, 'damaged');
        caseIds.push(caseId);
    }

    return {
        createdAt,
        caseIds,
        hasFile: (path) => entries.has(fileEntry(path)),
        readBytes: (path) => bytesOf(fileEntry(path)),
        readRecord: async (key) =>
            entries.has(recordEntry(key)) ? decoded(await bytesOf(recordEntry(key)), kindOf(key)) : null,
    };
}
