import { useEffect } from 'react';
import { useWorkStore } from '../contexts/WorkContext';
import { workNameFor, workSchema } from './useHazardWork';
import { useStoreInView } from './useStoreInView';

const isUnsaved = (work) => work && 'value' in work;

/** The same answer as `useUnsavedResults`, for one case at one moment. `store` is the work store. */
export async function hasUnsavedResults(store, caseId) {
    const name = workNameFor({ caseId });
    await store.load(name, workSchema);
    return isUnsaved(store.getState()[name]);
}

/**
 * By case id, whether its calculation holds edits that were never saved to it, as after a kill.
 * Undefined until that has been read.
 */
export function useUnsavedResults(caseIds) {
    const store = useWorkStore();
    useEffect(() => caseIds.forEach((caseId) => store.load(workNameFor({ caseId }), workSchema)), [store, caseIds]);
    return useStoreInView(store, (state) =>
        Object.fromEntries(caseIds.map((caseId) => [caseId, isUnsaved(state[workNameFor({ caseId })])])),
    );
}
