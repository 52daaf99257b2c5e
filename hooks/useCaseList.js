import { useDeferredValue, useEffect, useMemo } from 'react';
import { useCaseFilter } from '../contexts/CaseFilterContext';
import { useCaseStore } from '../contexts/CasesContext';
import { filterListing, namesIn } from '../domain/cases/listing';
import { dueIds } from '../domain/cases/renewal';
import { caseSearch } from '../domain/cases/search';
import { dayOf } from '../domain/dates';
import { useCaseState, useLoadedCases } from './useCase';

const selectListing = ({ listing, status }) => ({ listing, isReady: status === 'ready' });

/** The listing rows of all cases, newest first. They yield to typing in the editor beside them. */
export function useCaseRows() {
    useLoadedCases();
    const { listing, isReady } = useDeferredValue(useCaseState(selectListing));
    const rows = useMemo(() => listing(), [listing]);
    return { rows, isReady, isEmpty: isReady && rows.length === 0 };
}

/** The ids of the rows whose sheets are due for their yearly review. */
export function useDueIds(rows) {
    const today = dayOf(new Date());
    return useMemo(() => dueIds(rows, today), [rows, today]);
}

/** The cases under the active filter, as `filterListing` gives them, and the ids of those that are `due`. */
export function useCaseList() {
    const store = useCaseStore();
    const { filter, setFilter } = useCaseFilter();
    const { rows, isReady, isEmpty } = useCaseRows();
    const query = useDeferredValue(filter.query.trim());
    const { client, job, isDue } = filter;
    const allDue = useDueIds(rows);
    const clients = useMemo(() => namesIn(rows, 'client'), [rows]);

    const list = useMemo(() => {
        const named = filterListing(rows, clients, { client, job });
        const matches = caseSearch(query);
        const found = query ? named.rows.filter(({ id }) => store.get(id) && matches(store.get(id))) : named.rows;
        const due = found.filter(({ id }) => allDue.has(id));
        const names = query ? [...named.names, query] : named.names;
        return { ...named, names, rows: isDue && due.length > 0 ? due : found, due: new Set(due.map(({ id }) => id)) };
    }, [store, rows, clients, client, job, query, isDue, allDue]);

    // A choice that no case answers to any longer is dropped, or it would come back with the next such case.
    const [clientLeft, jobLeft, isDueLeft] = [
        list.client?.key ?? null,
        list.job?.key ?? null,
        isDue && list.due.size > 0,
    ];
    const isStale = isReady && (clientLeft !== client || jobLeft !== job || isDueLeft !== isDue);
    useEffect(() => {
        if (isStale) setFilter({ client: clientLeft, job: jobLeft, isDue: isDueLeft });
    }, [isStale, clientLeft, jobLeft, isDueLeft, setFilter]);

    return { ...list, isEmpty, hasCases: rows.length > 0 };
}
