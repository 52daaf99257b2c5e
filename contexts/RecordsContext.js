import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { kindOf } from '../domain/recordKinds';
import { changeRecord, readRecord, setRecordAside } from '../services/records';
import { useFeedback } from './FeedbackContext';

const RecordsContext = createContext(null);

/** `{ value, fault }` by key, for the records that have been read. */
function createRecordStore() {
    const store = createStore(() => ({}));
    const hold = (key, data, fault = null) => store.setState({ [key]: { value: data ?? kindOf(key).initial, fault } });
    const reload = (key) =>
        readRecord(key).then(
            (data) => hold(key, data),
            (fault) => hold(key, null, fault),
        );
    return {
        ...store,
        reload,
        reloadAll: () => Promise.all(Object.keys(store.getState()).map(reload)),
        update: async (key, change) => hold(key, await changeRecord(key, change)),
    };
}

export const RecordsProvider = ({ children }) => {
    const [store] = useState(createRecordStore);
    return <RecordsContext value={store}>{children}</RecordsContext>;
};

export const useRecordStore = () => useContext(RecordsContext);

/**
 * Changes a record of `RECORD_KINDS` without showing it.
 * `update(change)` resolves to whether it was saved; a failure is shown, and leaves the record as it was.
 */
export function useRecordActions(key) {
    const { showFault } = useFeedback();
    const store = useRecordStore();
    return useMemo(() => {
        const reload = () => store.reload(key);
        async function update(change, { quiet = false } = {}) {
            try {
                await store.update(key, change);
                return true;
            } catch (fault) {
                if (!quiet) showFault(fault);
                return false;
            }
        }
        return { update, reload, startAgain: () => setRecordAside(key).then(reload, showFault) };
    }, [store, key, showFault]);
}

/** A record as state, the same on every screen, with its `useRecordActions`. */
export function useStoredRecord(key) {
    const store = useRecordStore();
    const held = useStore(store, (state) => state[key]);
    const actions = useRecordActions(key);

    useEffect(() => {
        if (!store.getState()[key]) store.reload(key);
    }, [store, key]);

    return useMemo(
        () => ({ value: kindOf(key).initial, fault: null, ...held, loaded: Boolean(held), ...actions }),
        [key, held, actions],
    );
}
