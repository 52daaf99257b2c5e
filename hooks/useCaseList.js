import { useDeferredValue, useMemo } from 'react';
import { useCaseFilter } from '../contexts/CaseFilterContext';
import { filterListing, namesIn } from '../domain/cases/listing';
import { useCaseState, useLoadedCases } from './useCase';

const selectListing = ({ listing, status }) => ({ listing, isReady: status === 'ready' });

/** The listing rows of all cases, newest first. They yield to typing in the editor beside them. */
export function useCaseRows() {
    useLoadedCases();
    const { listing, isReady } = useDeferredValue(useCaseState(selectListing));
    const rows = useMemo(() => listing(), [listing]);
    return { rows, isEmpty: isReady && rows.length === 0 };
}

/** The cases under the active filter, as `filterListing` gives them. */
export function useCaseList() {
    const { filter } = useCaseFilter();
    const { rows, isEmpty } = useCaseRows();
    const clients = useMemo(() => namesIn(rows, 'client'), [rows]);
    const list = useMemo(() => filterListing(rows, clients, filter), [rows, clients, filter]);
    return { ...list, isEmpty };
}
