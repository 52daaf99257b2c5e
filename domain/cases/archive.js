import { listingRow, newestFirst } from './listing.js';
import { isDraft } from './record.js';

const LISTED_FIELDS = ['date', 'client', 'job'];

/**
 * The cases in memory, in step with storage through `write(record)`. Writes run one at a time, and saving a case
 * costs the same however many there are.
 */
export function createArchive(write) {
    const records = new Map();
    const rows = new Map();
    const dirty = new Set();
    const listeners = new Set();
    let listing = [];
    let saveFault = null;
    let queue = Promise.resolve();

    const notify = () => listeners.forEach((listener) => listener());
    const stamped = (record) => ({ ...record, updatedAt: new Date().toISOString() });

    function inTurn(task) {
        const result = queue.then(task);
        queue = Promise.allSettled([result]);
        return result;
    }

    function hold(record) {
        const previous = records.get(record.id);
        records.set(record.id, record);
        if (previous && LISTED_FIELDS.every((field) => previous[field] === record[field])) return;
        rows.set(record.id, listingRow(record));
        listing = null;
    }

    function settle(fault) {
        saveFault = dirty.size > 0 ? fault : null;
        notify();
    }

    /** Writes every edit that storage lacks. Resolves to false, and sets `saveFault`, if one is refused. */
    const flush = () =>
        inTurn(async () => {
            let fault = null;
            for (const id of [...dirty]) {
                const record = records.get(id);
                try {
                    await write(record);
                    if (records.get(id) === record) dirty.delete(id);
                } catch (error) {
                    fault = error;
                }
            }
            if (fault !== saveFault) settle(fault);
            return fault === null;
        });

    return {
        flush,
        get: (id) => records.get(id) ?? null,
        listing: () => (listing ??= newestFirst(rows.values())),
        saveFault: () => saveFault,

        subscribe(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },

        /** Takes in stored cases. One already in memory is at least as new, so it stays. */
        fill(stored) {
            stored.forEach((record) => records.has(record.id) || hold(record));
            notify();
        },

        /** Typing: shows at once, and stays in memory if the write fails. A signed case is never changed this way. */
        saveDraft(record) {
            if (!isDraft(records.get(record.id) ?? record)) return Promise.resolve(false);
            hold(stamped(record));
            dirty.add(record.id);
            notify();
            return flush();
        },

        /** Signing and the like: `change(record)` shows only once it is stored, and a failure changes nothing. */
        commit: (id, change) =>
            inTurn(async () => {
                let base;
                let next;
                // An edit that lands during the write would be lost, so the change is made again on top of it.
                do {
                    base = records.get(id);
                    if (!base) throw new Error(`No case ${id}`);
                    next = stamped(await change(base));
                    await write(next);
                } while (records.get(id) !== base);
                hold(next);
                dirty.delete(id);
                settle(saveFault);
                return next;
            }),

        /** Puts a tombstone in the case's place: one write, after which the case is gone. */
        bury: (id) =>
            inTurn(async () => {
                await write({ id, deleted: true });
                [records, rows, dirty].forEach((collection) => collection.delete(id));
                listing = null;
                settle(saveFault);
            }),
    };
}
