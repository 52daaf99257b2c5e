import { createContext, useCallback, useContext, useEffect, useMemo, useState } from 'react';
import { NO_FILTER } from '../domain/cases/listing';
import { useCaseStore } from './CasesContext';

const CaseFilterContext = createContext(null);

export const CaseFilterProvider = ({ children }) => {
    const store = useCaseStore();
    const [filter, replaceFilter] = useState(NO_FILTER);

    // A new case must never be hidden.
    useEffect(
        () => store.subscribe((now, before) => now.createdCount !== before.createdCount && replaceFilter(NO_FILTER)),
        [store],
    );

    const setFilter = useCallback((changes) => replaceFilter((current) => ({ ...current, ...changes })), []);
    const value = useMemo(() => ({ filter, setFilter }), [filter, setFilter]);
    return <CaseFilterContext value={value}>{children}</CaseFilterContext>;
};

/** The archive's `filter`, shaped as `NO_FILTER`, and `setFilter(changes)`. */
export const useCaseFilter = () => useContext(CaseFilterContext);
