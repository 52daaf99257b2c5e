import { useCallback, useMemo, useState } from 'react';
import { useArchive } from '../contexts/ArchiveContext';
import { createSuggester } from '../domain/cases/listing';
import { newCase } from '../domain/cases/record';
import { useCase } from './useCase';

/** The case in the editor. A new one is stored at its first `change`; `change({})` stores it as it is. */
export function useCaseDraft({ caseId, seed }) {
    const { archive, status } = useArchive();
    const [blank] = useState(() => (caseId ? null : newCase(seed)));
    const id = caseId ?? blank.id;
    const { record: stored } = useCase(id);

    const change = useCallback(
        (changes) => {
            const record = archive.get(id) ?? blank;
            return archive.saveDraft({ ...record, ...(typeof changes === 'function' ? changes(record) : changes) });
        },
        [archive, id, blank],
    );

    const suggester = useMemo(() => {
        const others = status === 'ready' ? archive.listing().filter((row) => row.id !== id) : [];
        return createSuggester(others.map((row) => archive.get(row.id)));
    }, [archive, status, id]);

    return { record: stored ?? blank, change, suggester };
}
