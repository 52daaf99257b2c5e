import AsyncStorage from '@react-native-async-storage/async-storage';
import { decodeRecord, encodeRecord, StorageFault } from '../domain/records.js';

const PREFIX = 'waste:';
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
export async function readRecord(key, schema) {
    const text = await attempt('read', () => AsyncStorage.getItem(PREFIX + key));
    return text === null ? null : decodeRecord(text, schema);
}

/** `{ key, data }` or `{ key, fault }` for each stored key, so that one bad record hides no other. */
export async function readRecords(keys, schema) {
    const pairs = [];
    for (let start = 0; start < keys.length; start += KEYS_A_READ) {
        const batch = keys.slice(start, start + KEYS_A_READ).map((key) => PREFIX + key);
        pairs.push(...(await attempt('read', () => AsyncStorage.multiGet(batch))));
    }
    return pairs
        .filter(([, text]) => text !== null)
        .map(([storedKey, text]) => {
            const key = storedKey.slice(PREFIX.length);
            try {
                return { key, data: decodeRecord(text, schema) };
            } catch (fault) {
                return { key, fault };
            }
        });
}

export const writeRecord = (key, data) =>
    attempt('write', () => AsyncStorage.setItem(PREFIX + key, encodeRecord(data)));

export const removeRecord = (key) => attempt('write', () => AsyncStorage.removeItem(PREFIX + key));

export async function recordKeys(start) {
    const keys = await attempt('read', () => AsyncStorage.getAllKeys());
    return keys.filter((key) => key.startsWith(PREFIX + start)).map((key) => key.slice(PREFIX.length));
}

/** Frees the key of a damaged record, and keeps its text under another key for recovery. */
export async function setRecordAside(key) {
    const text = await attempt('read', () => AsyncStorage.getItem(PREFIX + key));
    if (text === null) return;
    await attempt('write', () => AsyncStorage.setItem(`${PREFIX}damaged:${key}:${Date.now()}`, text));
    await removeRecord(key);
}

let lastChange = Promise.resolve();

/** Reads, changes and writes a record, one change at a time. A record that cannot be read is never written over. */
export function changeRecord(key, schema, change) {
    const run = async () => {
        const data = await change(await readRecord(key, schema));
        await writeRecord(key, data);
        return data;
    };
    lastChange = lastChange.then(run, run);
    return lastChange;
}
