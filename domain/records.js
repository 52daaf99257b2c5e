import { is } from 'valibot';

const STORED_FORMAT = 1;

/** `reason` is `read`, `damaged`, `newer` or `write`, and picks the message under `common.storage`. */
export class StorageFault extends Error {
    constructor(reason, cause) {
        super(`Storage fault: ${reason}`, { cause });
        this.name = 'StorageFault';
        this.reason = reason;
    }
}

export const encodeRecord = (data) => JSON.stringify({ format: STORED_FORMAT, data });

/** The data in a stored text. Throws rather than let a damaged record pass for an empty one. */
export function decodeRecord(text, schema) {
    let record;
    try {
        record = JSON.parse(text);
    } catch (error) {
        throw new StorageFault('damaged', error);
    }
    if (record?.format > STORED_FORMAT) throw new StorageFault('newer');
    if (record?.format !== STORED_FORMAT || !is(schema, record.data)) throw new StorageFault('damaged');
    return record.data;
}
