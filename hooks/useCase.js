import { useCallback, useEffect } from 'react';
import { useCaseStore } from '../contexts/CasesContext';
import { useCaseFault } from '../contexts/useCaseFault';
import { selectCase } from '../domain/cases/store';
import { useStoreInView } from './useStoreInView';

export const useCaseState = (selector) => useStoreInView(useCaseStore(), selector);

/** Reads the cases if they are `needed`. Gives the function that tries again. */
export function useLoadedCases(needed = true) {
    const store = useCaseStore();
    const reportAs = useCaseFault();
    const load = useCallback(() => store.load().catch(reportAs('leftovers')), [store, reportAs]);
    useEffect(() => {
        if (needed) load();
    }, [needed, load]);
    return load;
}

/** What `selector(case)` gives, or null while there is no such case. */
export const useCaseValue = (caseId, selector) =>
    useCaseState((state) => {
        const wasteCase = selectCase(state, caseId);
        return wasteCase && selector(wasteCase);
    });

export const useCaseField = (caseId, field) => useCaseValue(caseId, (wasteCase) => wasteCase[field]);

/** A whole case, kept up to date. `wasteCase` is null while `loading`, or if there is no such case. */
export function useCase(caseId) {
    useLoadedCases(Boolean(caseId));
    return useCaseState((state) => {
        const wasteCase = selectCase(state, caseId);
        return { wasteCase, loading: Boolean(caseId) && !wasteCase && state.status === 'loading' };
    });
}

/** Those of these cases that exist and pass `test`, as `selector` gives each. */
export function useCases(caseIds, test = () => true, selector = (wasteCase) => wasteCase) {
    useLoadedCases();
    return useCaseState((state) =>
        caseIds
            .map((id) => selectCase(state, id))
            .filter((wasteCase) => wasteCase && test(wasteCase))
            .map(selector),
    );
}

export const useCaseIds = (caseIds, test) => useCases(caseIds, test, ({ id }) => id);
