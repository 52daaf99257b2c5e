import { useMemo, useState } from 'react';
import { assessDraft, rowFor } from '../domain/hazard/draft';

const holds = (id) => (row) => row.substance.id === id;

/** An assessment being typed: the `draft`, its live `reading`, and the stable `edit` functions. */
export function useHazardDraft(initial) {
    const [draft, setDraft] = useState(initial);
    const reading = useMemo(() => assessDraft(draft), [draft]);

    const edit = useMemo(() => {
        const changeRows = (change) => setDraft((current) => ({ ...current, rows: change(current.rows) }));
        const changed = (rows, id, fields) => rows.map((row) => (holds(id)(row) ? { ...row, ...fields } : row));
        // A substance has one row: split over two, it could slip under a single-substance limit.
        const added = (rows, substances) => [
            ...rows,
            ...substances.filter(({ id }) => !rows.some(holds(id))).map((substance) => rowFor(substance)),
        ];
        return {
            set: (fields) => setDraft((current) => ({ ...current, ...fields })),
            add: (substances) => changeRows((rows) => added(rows, substances)),
            change: (id, fields) => changeRows((rows) => changed(rows, id, fields)),
            remove: (id) => changeRows((rows) => rows.filter((row) => !holds(id)(row))),
            /** Puts a substance in the row of the one that it was made from, or else in a new row. */
            place: (substance, sourceId) =>
                changeRows((rows) => added(changed(rows, sourceId, { substance }), [substance])),
            /** `found` is true, false, or null to go back to the calculation. */
            test: (hp, found) =>
                setDraft(({ testResults: { [hp]: replaced, ...others }, ...current }) => ({
                    ...current,
                    testResults: found === null ? others : { ...others, [hp]: found },
                })),
        };
    }, []);

    return { draft, reading, edit };
}
