import { useCallback, useEffect, useMemo, useState } from 'react';
import { useFeedback } from '../contexts/FeedbackContext';
import { changeRecord, readRecord, setRecordAside } from '../services/records';

/**
 * One stored record as state. `schema` and `initial` must be constants.
 * `update(change)` resolves to whether it was saved; a failure is shown, and leaves the record as it was.
 */
export function useStoredRecord(key, schema, initial) {
    const { showFault } = useFeedback();
    const [state, setState] = useState({ value: initial, loaded: false, fault: null });

    const reload = useCallback(
        () =>
            readRecord(key, schema).then(
                (data) => setState({ value: data ?? initial, loaded: true, fault: null }),
                (fault) => setState({ value: initial, loaded: true, fault }),
            ),
        [key, schema, initial],
    );

    useEffect(() => {
        reload();
    }, [reload]);

    const update = useCallback(
        async (change, { quiet = false } = {}) => {
            try {
                const value = await changeRecord(key, schema, (data) => change(data ?? initial));
                setState({ value, loaded: true, fault: null });
                return true;
            } catch (fault) {
                if (!quiet) showFault(fault);
                return false;
            }
        },
        [key, schema, initial, showFault],
    );

    const startAgain = useCallback(() => setRecordAside(key).then(reload, showFault), [key, reload, showFault]);

    return useMemo(() => ({ ...state, update, reload, startAgain }), [state, update, reload, startAgain]);
}
