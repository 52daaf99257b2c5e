// IndexedDB, because localStorage is full at a few hundred cases.
import { createStore, del, get, getMany, keys, set, setMany } from 'idb-keyval';
import { KEY_PREFIX, setAsideKey } from '../domain/records.js';

const store = createStore('waste-records', 'records');

let moved = null;
let isPersistenceAsked = false;

/**
 * Format 1 kept records in localStorage. They are copied in one transaction and only then removed, so a kill loses
 * nothing. A text that an old, still open tab wrote later is set aside, never put over a newer record.
 */
async function moveOldRecords() {
    const oldKeys = Object.keys(localStorage).filter((key) => key.startsWith(KEY_PREFIX));
    if (oldKeys.length === 0) return;
    const present = await getMany(oldKeys, store);
    const entries = oldKeys.map((key, index) => {
        const text = localStorage.getItem(key);
        const isFree = present[index] === undefined || present[index] === text;
        return [isFree ? key : KEY_PREFIX + setAsideKey(key.slice(KEY_PREFIX.length)), text];
    });
    await setMany(entries, store);
    oldKeys.forEach((key) => localStorage.removeItem(key));
}

const afterMove =
    (call) =>
    async (...args) => {
        moved ??= moveOldRecords().catch((error) => {
            moved = null;
            throw error;
        });
        await moved;
        return call(...args);
    };

/** Asks the browser not to evict the data. Firefox shows a question, so this waits until there is a case to keep. */
function askForPersistence(key) {
    if (isPersistenceAsked || !key.startsWith(`${KEY_PREFIX}case:`)) return;
    isPersistenceAsked = true;
    // Pages served over plain HTTP have no storage manager.
    navigator.storage?.persist();
}

export const keyValue = {
    getItem: afterMove(async (key) => (await get(key, store)) ?? null),
    setItem: afterMove((key, text) => set(key, text, store).then(() => askForPersistence(key))),
    removeItem: afterMove((key) => del(key, store)),
    multiGet: afterMove(async (wanted) => (await getMany(wanted, store)).map((text, at) => [wanted[at], text ?? null])),
    getAllKeys: afterMove(() => keys(store)),
};
