import { useMemo } from 'react';
import { useCaseStore } from '../contexts/CasesContext';
import { createSuggester } from '../domain/cases/suggestions';
import { useCaseState } from './useCase';

/** What all other cases suggest for these. `caseIds` must be stable. */
export function useSuggester(caseIds) {
    const store = useCaseStore();
    const isReady = useCaseState(({ status }) => status === 'ready');
    return useMemo(() => {
        const rows = isReady ? store.getState().listing() : [];
        return createSuggester(
            rows.filter(({ id }) => !caseIds.includes(id)),
            store.get,
        );
    }, [store, isReady, caseIds]);
}

/**
 * What a form's fields share: `{ caseId, caseIds, change, suggester }`. They show the first case, and `change` edits
 * them all. Typing does not alter it, and each field selects its own value, so a keystroke redraws one field.
 */
export function useCaseDraft(caseIds, suggester) {
    const store = useCaseStore();
    return useMemo(() => {
        const change = (changes) => store.editAll(caseIds, changes);
        return { caseId: caseIds[0], caseIds, change, suggester };
    }, [store, caseIds, suggester]);
}
