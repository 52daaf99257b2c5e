import { choiceIdOf } from './search.js';
import { newRow } from './rows.js';

// Each edit takes a draft, then its own arguments, and gives the next draft.

const withRows = (draft, change) => ({ ...draft, rows: change(draft.rows) });

/** Sets a key, or drops it for null. */
const withKey = ({ ...record }, key, value) => {
    if (value === null) delete record[key];
    else record[key] = value;
    return record;
};

/** A row that was added by hand, as against one read from a report. */
export const isTyped = ({ name, basis }) => name === '' && basis !== 'eluate';

export const EDITS = {
    set: (draft, fields) => ({ ...draft, ...fields }),

    changeRow: (draft, id, fields) =>
        withRows(draft, (rows) => rows.map((row) => (row.id === id ? { ...row, ...fields } : row))),

    /** A new row follows the basis of the last typed one. What the draft already holds is not added again. */
    addRows: (draft, fieldsOfRows) =>
        withRows(draft, (rows) => {
            const basis = rows.filter(isTyped).pop()?.basis ?? 'asReceived';
            const held = rows.filter((row) => row.basis !== 'eluate').map(choiceIdOf);
            const added = fieldsOfRows.filter((fields) => !held.includes(choiceIdOf(fields)));
            return [...rows, ...added.map((fields) => newRow({ basis, ...fields }))];
        }),

    removeRow: (draft, id) => withRows(draft, (rows) => rows.filter((row) => row.id !== id)),

    restoreRow: (draft, row, index) =>
        withRows(draft, (rows) =>
            rows.some(({ id }) => id === row.id) ? rows : [...rows.slice(0, index), row, ...rows.slice(index)],
        ),

    setTypedBasis: (draft, basis) =>
        withRows(draft, (rows) => rows.map((row) => (isTyped(row) ? { ...row, basis } : row))),

    /** Gives the rows that use a substance its new version. */
    updateSubstance: (draft, substance) =>
        withRows(draft, (rows) =>
            rows.map((row) => (row.substance?.id === substance.id ? { ...row, substance } : row)),
        ),

    /** `found` is true, false, or null to go back to the calculation. */
    judge: (draft, hp, found, reason = null) => ({
        ...draft,
        testResults: withKey(draft.testResults, hp, found),
        testReasons: withKey(draft.testReasons, hp, reason),
    }),

    /** Closes a point or sets an analysis aside. A null `reason` opens it again. */
    settle(draft, { kind, key }, reason) {
        if (kind !== 'analysis') return { ...draft, closures: withKey(draft.closures, key, reason) };
        const [analysisId] = key.split('|');
        return { ...draft, setAside: withKey(withKey(draft.setAside, analysisId, null), key, reason) };
    },
};
