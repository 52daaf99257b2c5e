import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { edited } from './dependents.js';
import { listingRow, newestFirst } from './listing.js';
import { withFindingAsRead } from './removedFinding.js';
import { renewalOf } from './renewal.js';
import {
    anotherWasteOf,
    duplicateOf,
    isDraft,
    markedExported,
    newCase,
    nextVersion,
    reopened,
    tombstoneOf,
    withAssessment,
} from './wasteCase.js';

const LISTED_FIELDS = ['date', 'client', 'job', 'revisions', 'status', 'isDiscontinued'];

const INITIAL_STATE = {
    /** `loading`, `ready` or `failed`. */
    status: 'loading',
    unreadableIds: [],
    // A save copies only `changed`, so it costs the same however many cases are `loaded`. Null there means deleted.
    loaded: new Map(),
    changed: new Map(),
    /** New cases and renewals that nobody has touched, by id. They are neither listed nor stored. */
    blanks: new Map(),
    /** Sorts when first called after a change, so that typing under a hidden list sorts nothing. */
    listing: () => [],
    /** Counts the cases made since launch. */
    createdCount: 0,
    /** Why some edits are only in memory, or null. */
    saveFault: null,
    /** `{ caseId, done, total }` while photos are being added. */
    photoImport: null,
};

export function selectCase({ loaded, changed, blanks }, id) {
    if (changed.has(id)) return changed.get(id);
    return loaded.get(id) ?? blanks.get(id) ?? null;
}

const byId = (cases) => new Map(cases.map((wasteCase) => [wasteCase.id, wasteCase]));

/**
 * Every case, and the only way to change one: a zustand store with named operations, whose writes run one at a time.
 * `storage` is `services/caseStorage.js`, or a stand-in for it.
 */
export function createCaseStore(storage) {
    const store = createStore(() => INITIAL_STATE);
    const { getState, setState } = store;
    const inTurn = pLimit(1);
    const rows = new Map();
    const unsavedIds = new Set();
    let loading = null;

    const get = (id) => selectCase(getState(), id);

    const stamped = (wasteCase) => nextVersion(wasteCase, getState().loaded.get(wasteCase.id));

    function newListing() {
        let sorted;
        return () => (sorted ??= newestFirst(rows.values()));
    }

    /** Puts `[id, case]` pairs in memory at once. A null case is none. */
    function showAll(entries) {
        const { changed, blanks, listing, saveFault } = getState();
        const keepsRow = ([id, next]) =>
            next && rows.has(id) && LISTED_FIELDS.every((field) => get(id)[field] === next[field]);
        const relisted = entries.filter((entry) => !keepsRow(entry));
        relisted.forEach(([id, next]) => (next ? rows.set(id, listingRow(next)) : rows.delete(id)));
        setState({
            changed: new Map([...changed, ...entries]),
            blanks: new Map([...blanks].filter(([blankId]) => !entries.some(([id]) => id === blankId))),
            listing: relisted.length > 0 ? newListing() : listing,
            saveFault: unsavedIds.size > 0 ? saveFault : null,
        });
    }

    const show = (id, next) => showAll([[id, next]]);

    /** An edit that storage still lacks is newer than what was read, so it stays. */
    async function read() {
        const { cases, deletedIds, unreadableIds } = await storage.readCases();
        const loaded = byId(cases);
        const changed = new Map([...unsavedIds].map((id) => [id, get(id)]));
        rows.clear();
        [...cases, ...changed.values()].forEach((wasteCase) => rows.set(wasteCase.id, listingRow(wasteCase)));
        setState({ status: 'ready', unreadableIds, loaded, changed, listing: newListing() });
        return deletedIds;
    }

    /** Removes a deleted case's files, unless the case has come back. */
    const purge = (id) => inTurn(() => get(id) || storage.purgeCase(id, getState()));

    const readOrFail = () =>
        read().catch(() => {
            loading = null;
            setState({ status: 'failed' });
            return [];
        });

    /** Reads the cases once; after a failure, the next call tries again. Rejects only if a purge fails. */
    function load() {
        if (loading) return loading;
        loading = inTurn(readOrFail);
        return loading.then((deletedIds) => Promise.all(deletedIds.map(purge)));
    }

    /** The cases as a restore compares them. Rejects if they cannot be read. */
    async function localCases() {
        await Promise.allSettled([load()]);
        const { status, unreadableIds } = getState();
        if (status !== 'ready') throw new Error('The cases could not be read');
        return { get, isUnreadable: (id) => unreadableIds.includes(id) };
    }

    /** Writes every edit that storage lacks. Resolves to false, and sets `saveFault`, if one is refused. */
    const flush = () =>
        inTurn(async () => {
            let saveFault = null;
            for (const id of [...unsavedIds]) {
                const wasteCase = get(id);
                try {
                    await storage.writeCase(wasteCase);
                    if (get(id) === wasteCase) unsavedIds.delete(id);
                } catch (error) {
                    saveFault = error;
                }
            }
            if (saveFault !== getState().saveFault) setState({ saveFault });
            return saveFault === null;
        });

    /** Shows at once, and stays in memory if the write fails. */
    function saveDrafts(drafts) {
        drafts.forEach(({ id }) => unsavedIds.add(id));
        showAll(drafts.map((draft) => [draft.id, stamped(draft)]));
        return flush();
    }

    /** `changes` are fields, or a function from the case to fields. A signed case is never changed this way. */
    async function editAll(ids, changes) {
        const drafts = ids.map(get).filter((wasteCase) => wasteCase && isDraft(wasteCase));
        const changesTo = (draft) => (typeof changes === 'function' ? changes(draft) : changes);
        return drafts.length > 0 && saveDrafts(drafts.map((draft) => edited(draft, changesTo(draft))));
    }

    function add(draft, isStored = true) {
        if (isStored) saveDrafts([draft]);
        else setState(({ blanks }) => ({ blanks: new Map(blanks).set(draft.id, draft) }));
        setState(({ createdCount }) => ({ createdCount: createdCount + 1 }));
        return draft.id;
    }

    /** `change(case)` shows only once it is stored, and a failure changes nothing. */
    const commit = (id, change) =>
        inTurn(async () => {
            let base;
            let next;
            // An edit that lands during the write would be lost, so the change is made again on top of it.
            do {
                base = get(id);
                if (!base) throw new Error(`No case ${id}`);
                next = await change(base);
                if (next === base) return;
                next = stamped(next);
                await storage.writeCase(next);
            } while (get(id) !== base);
            unsavedIds.delete(id);
            show(id, next);
        });

    const photosAdded = (id) =>
        new Promise((resolve) => {
            const check = () => getState().photoImport?.caseId !== id && resolve(unsubscribe());
            const unsubscribe = store.subscribe(check);
            check();
        });

    return {
        ...store,
        get,
        load,
        flush,
        purge,
        localCases,
        hasUnsavedWork: () => unsavedIds.size > 0 || getState().photoImport !== null,
        setPhotoImport: (photoImport) => setState({ photoImport }),

        /** Gives the new case's id. With a `seed` it is stored at once; without, at its first edit. */
        create: (seed) => add(newCase(seed), Boolean(seed)),

        edit: (id, changes) => editAll([id], changes),
        editAll,
        // An empty edit settles a name that was still being typed.
        duplicate: (id) => add(duplicateOf(edited(get(id), {}))),
        addToJob: (id) => add(anotherWasteOf(get(id))),

        /** Gives the id of the draft that renews a sheet, stored at its first edit. One begun earlier is taken up again. */
        renew: (id) =>
            getState()
                .listing()
                .find((row) => row.renews === id)?.id ?? add(renewalOf(get(id)), false),
        discontinue: (id, isDiscontinued) => commit(id, (wasteCase) => ({ ...wasteCase, isDiscontinued })),

        /** Waits for the photos on their way. The files go first and the case last: until then it is a whole draft. */
        async sign(id, profile, signing) {
            await photosAdded(id);
            await commit(id, (draft) => storage.writeRevision(draft, profile, signing));
        },

        reopen: (id) => commit(id, reopened),
        markExported: (id, revision) => commit(id, (wasteCase) => markedExported(wasteCase, revision)),
        /** `asRead` are the assessments of its reports before any result was changed. */
        attachAssessment: (id, assessment, changes, asRead = []) =>
            commit(id, (wasteCase) => {
                const draft = reopened(wasteCase);
                const next = { ...withAssessment(draft, assessment), ...changes };
                return edited(draft, asRead.reduce(withFindingAsRead, next));
            }),

        /** One write, after which the case is gone. Resolves to the case, which `restore` takes until its `purge`. */
        delete: (id) =>
            inTurn(async () => {
                const deleted = get(id);
                await storage.writeCase(tombstoneOf(id));
                unsavedIds.delete(id);
                show(id, null);
                return deleted;
            }),

        restore: (deleted) =>
            inTurn(async () => {
                if (get(deleted.id)) return;
                await storage.writeCase(deleted);
                show(deleted.id, deleted);
            }),

        /** Every case, for a backup. Later versions will name these among their `earlierVersions`. */
        async snapshot() {
            await localCases();
            return inTurn(() => {
                const cases = [...rows.keys()].map(get);
                setState({ loaded: byId(cases), changed: new Map() });
                return cases;
            });
        },

        /** Lets `write(localCases)` change storage with no other write in between, then reads it all again. */
        async restoreMany(write) {
            const local = await localCases();
            await inTurn(() => write(local).finally(readOrFail));
        },
    };
}
