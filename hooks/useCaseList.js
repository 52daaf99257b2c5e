import { useDeferredValue, useEffect, useMemo, useSyncExternalStore } from 'react';
import { useArchive } from '../contexts/ArchiveContext';
import { useCaseFilter } from '../contexts/CaseFilterContext';
import { filterListing, namesIn } from '../domain/cases/listing';

/** The listing rows of all cases, newest first. */
export function useCaseRows() {
    const { archive, load } = useArchive();
    useEffect(() => {
        load();
    }, [load]);
    return useSyncExternalStore(archive.subscribe, archive.listing);
}

/** The archive under the active filter, as `filterListing` gives it. It yields to typing in the editor beside it. */
export function useCaseList() {
    const { status } = useArchive();
    const { filter } = useCaseFilter();
    const latest = useCaseRows();
    const rows = useDeferredValue(latest);
    const clients = useMemo(() => namesIn(rows, 'client'), [rows]);
    const list = useMemo(() => filterListing(rows, clients, filter), [rows, clients, filter]);
    return { ...list, isEmpty: status === 'ready' && latest.length === 0 };
}
