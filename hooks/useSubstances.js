import { useMemo } from 'react';
import { BUNDLED_SUBSTANCES } from '../domain/hazard/library';
import { useStoredRecord } from '../contexts/RecordsContext';

/** The user's substances, newest first, then the bundled ones. `save` and `remove` resolve to whether they were stored. */
export function useSubstances() {
    const record = useStoredRecord('customSubstances');

    return useMemo(() => {
        const without = (list, id) => list.filter((substance) => substance.id !== id);
        return {
            record,
            known: [...record.value, ...BUNDLED_SUBSTANCES],
            save: (substance) => record.update((list) => [substance, ...without(list, substance.id)]),
            remove: (id) => record.update((list) => without(list, id)),
        };
    }, [record]);
}
