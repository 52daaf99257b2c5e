import * as v from 'valibot';
import { caseFolder } from '../cases/wasteCase.js';
import { pathsIn } from '../filePaths.js';
import { RECORD_KINDS } from '../recordKinds.js';

/** The first two are what a ZIP holds without its 64-bit extension. One file is in memory at a time. */
export const LIMITS = { bytes: 4_000_000_000, entries: 65_000, entryBytes: 100_000_000 };

/** The first entry. It names the file even when the rest has been cut off. */
export const MARKER_ENTRY = 'waste-backup.json';
/** The last entry: the CRC-32 of every other one. */
export const CONTENTS_ENTRY = 'contents.json';

export const markerKind = { schema: v.object({ createdAt: v.pipe(v.string(), v.isoTimestamp()) }) };
export const contentsKind = { schema: v.record(v.string(), v.number()) };

/** The kinds, besides cases, that a backup holds. */
export const MERGED_KINDS = Object.keys(RECORD_KINDS).filter((name) => RECORD_KINDS[name].merge);

export const recordEntry = (key) => `records/${key.replace(':', '/')}.json`;
export const fileEntry = (path) => `files/${path}`;

/** The id of the case in an entry, or undefined for any other entry. */
export const caseIdIn = (entry) => /^records\/case\/(\w+)\.json$/.exec(entry)?.[1];

/** The files that belong to a record: those that it names in its own folder. */
export function filesOf(key, data) {
    const folder = key.startsWith('case:') ? caseFolder(data.id) : key;
    return pathsIn(data).filter((path) => path.startsWith(`${folder}/`));
}

/** `reason` picks the message under `backup.faults`. */
export class BackupFault extends Error {
    constructor(reason, cause) {
        super(`Backup fault: ${reason}`, { cause });
        this.name = 'BackupFault';
        this.reason = reason;
    }
}
