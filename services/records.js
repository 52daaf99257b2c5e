import pLimit from 'p-limit';
import { assert } from 'valibot';
import { kindOf } from '../domain/recordKinds.js';
import { decodeRecord, encodeRecord, KEY_PREFIX, setAsideKey, StorageFault } from '../domain/records.js';
import { keyValue } from './keyValue';

// On a phone, multiGet's time grows with the square of its keys.
const KEYS_A_READ = 250;

async function attempt(reason, call) {
    try {
        return await call();
    } catch (error) {
        throw new StorageFault(reason, error);
    }
}

/** The record's data, or null when nothing was ever stored under the key. */
export async function readRecord(key) {
    const text = await attempt('read', () => keyValue.getItem(KEY_PREFIX + key));
    return text === null ? null : decodeRecord(text, kindOf(key));
}

/** `{ key, data }` or `{ key, fault }` for each stored key, so that one bad record hides no other. */
export async function readRecords(keys) {
    const pairs = [];
    for (let start = 0; start < keys.length; start += KEYS_A_READ) {
        const batch = keys.slice(start, start + KEYS_A_READ).map((key) => KEY_PREFIX + key);
        pairs.push(...(await attempt('read', () => keyValue.multiGet(batch))));
    }
    return pairs
        .filter(([, text]) => text !== null)
        .map(([storedKey, text]) => {
            const key = storedKey.slice(KEY_PREFIX.length);
            try {
                return { key, data: decodeRecord(text, kindOf(key)) };
            } catch (fault) {
                return { key, fault };
            }
        });
}

/** Refuses data that could not be read back, rather than let it replace a good record. */
export async function writeRecord(key, data) {
    assert(kindOf(key).schema, data);
    await attempt('write', () => keyValue.setItem(KEY_PREFIX + key, encodeRecord(data)));
}

export const removeRecord = (key) => attempt('write', () => keyValue.removeItem(KEY_PREFIX + key));

export async function recordKeys(start) {
    const keys = await attempt('read', () => keyValue.getAllKeys());
    return keys.filter((key) => key.startsWith(KEY_PREFIX + start)).map((key) => key.slice(KEY_PREFIX.length));
}

/** Frees the key of a damaged record, and keeps its text under another key for recovery. */
export async function setRecordAside(key) {
    const text = await attempt('read', () => keyValue.getItem(KEY_PREFIX + key));
    if (text === null) return;
    await attempt('write', () => keyValue.setItem(KEY_PREFIX + setAsideKey(key), text));
    await removeRecord(key);
}

const inTurn = pLimit(1);

/** Reads, changes and writes a record, one change at a time. A record that cannot be read is never written over. */
export const changeRecord = (key, change) =>
    inTurn(async () => {
        const data = await change((await readRecord(key)) ?? kindOf(key).initial);
        await writeRecord(key, data);
        return data;
    });
