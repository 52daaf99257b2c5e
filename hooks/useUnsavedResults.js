import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useWorkStore } from '../contexts/WorkContext';
import { workNameFor, workSchema } from './useHazardWork';

/**
 * By case id, whether its calculation holds edits that were never saved to it, as after a kill.
 * Undefined until that has been read.
 */
export function useUnsavedResults(caseIds) {
    const store = useWorkStore();
    useEffect(() => caseIds.forEach((caseId) => store.load(workNameFor({ caseId }), workSchema)), [store, caseIds]);
    const isUnsaved = (work) => work && 'value' in work;
    return useStore(
        store,
        useShallow((state) =>
            Object.fromEntries(caseIds.map((caseId) => [caseId, isUnsaved(state[workNameFor({ caseId })])])),
        ),
    );
}
