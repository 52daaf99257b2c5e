import { useEffect, useSyncExternalStore } from 'react';
import { useArchive } from '../contexts/ArchiveContext';

/** `{ record, loading }` for one case, kept up to date. `record` is null while loading, or if there is no such case. */
export function useCase(caseId) {
    const { archive, load, status } = useArchive();
    useEffect(() => {
        if (caseId) load();
    }, [caseId, load]);
    const record = useSyncExternalStore(archive.subscribe, () => archive.get(caseId));
    return { record, loading: Boolean(caseId) && !record && status === 'loading' };
}
