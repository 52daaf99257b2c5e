import { safeParse } from 'valibot';

export const STORED_FORMAT = 2;

export const KEY_PREFIX = 'waste:';

/** Where the text of a record that cannot be used is kept for recovery. */
export const setAsideKey = (key) => `damaged:${key}:${Date.now()}`;

/** `reason` is `read`, `damaged`, `newer` or `write`, and picks the message under `common.storage`. */
export class StorageFault extends Error {
    constructor(reason, cause) {
        super(`Storage fault: ${reason}`, { cause });
        this.name = 'StorageFault';
        this.reason = reason;
    }
}

export const encodeRecord = (data) => JSON.stringify({ format: STORED_FORMAT, data });

function migrated({ format, data }, migrations = {}) {
    return format === STORED_FORMAT
        ? data
        : migrated({ format: format + 1, data: migrations[format] ? migrations[format](data) : data }, migrations);
}

/**
 * The data in a stored text, in today's format. `kind` comes from `RECORD_KINDS`. Throws rather than let a damaged
 * record pass for an empty one. Nothing is written, so no interruption can spoil a migration.
 */
export function decodeRecord(text, { schema, migrations }) {
    let record;
    let parsed;
    try {
        record = JSON.parse(text);
        const isKnown = Number.isInteger(record.format) && record.format >= 1 && record.format <= STORED_FORMAT;
        parsed = isKnown && safeParse(schema, migrated(record, migrations));
    } catch (error) {
        throw new StorageFault('damaged', error);
    }
    if (!parsed.success) throw new StorageFault(record.format > STORED_FORMAT ? 'newer' : 'damaged');
    return parsed.output;
}
