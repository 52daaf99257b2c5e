import { useMemo } from 'react';
import { useCaseStore } from '../contexts/CasesContext';
import { createSuggester } from '../domain/cases/listing';
import { useCaseState } from './useCase';

/**
 * What the editor's fields share: `{ caseId, change, suggester }`. Typing does not alter it, and each field selects
 * its own value, so a keystroke redraws one field.
 */
export function useCaseDraft(caseId) {
    const store = useCaseStore();
    const isReady = useCaseState(({ status }) => status === 'ready');

    return useMemo(() => {
        const rows = isReady ? store.getState().listing() : [];
        const others = rows.filter(({ id }) => id !== caseId).map(({ id }) => store.get(id));
        return { caseId, change: (changes) => store.edit(caseId, changes), suggester: createSuggester(others) };
    }, [store, isReady, caseId]);
}
