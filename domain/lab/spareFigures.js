// A row is settled only when each of its other figures is accounted for, by a heading or by its size.
import { phrasesIn } from './headings.js';
import { isBelow, isUneven, unexplainedFigures } from './sideFigures.js';
import { valuesOf } from './tokens.js';

const SIDE_ROLES = ['loq', 'limit', 'uncertainty', 'recovery', 'method', 'unit', 'name', 'compound'];
const COLUMN_SHARE = 0.15;

const isSideHeading = (column) =>
    (column.isSide ??=
        SIDE_ROLES.includes(column.role) ||
        (column.role === 'text' && phrasesIn(column.text).some(({ role }) => role === 'text' || role === 'name')));

const isMethodYear = (token, { tokens }) =>
    /^(?:19|20)\d\d$/.test(token.folded) &&
    !token.startsCell &&
    ['method', 'word'].includes(tokens[tokens.indexOf(token) - 1]?.type);

/** The side columns that hold both "<" and uneven figures, as results do. */
function contradictedIn(rows) {
    const figures = rows.flatMap((row) => valuesOf(row).filter((token) => token !== row.result));
    const sure = figures.filter(({ columns }) => columns?.length === 1);
    const mixes = (column) =>
        [isBelow, isUneven].every((test) => sure.filter((own) => own.columns[0] === column && test(own)).length > 1);
    return [...new Set(sure.map(({ columns }) => columns[0]))].filter(mixes);
}

/**
 * The settled rows of a table that may hold a second result, as `{ row, choices, reason }`. Where many do, the table has
 * a second measured column, and all its rows are given.
 */
export function rowsWithSpareFigures(table) {
    const rows = table.filter((row) => row.result && !row.choices && !row.isByFigures && !row.line.isExtra);
    const contradicted = contradictedIn(rows);
    const isHeaded = ({ columns = [] }) =>
        columns.length > 0 && columns.every((column) => isSideHeading(column) && !contradicted.includes(column));
    const choices = rows.map((row) =>
        valuesOf(row).filter((own) => own === row.result || !(isHeaded(own) || isMethodYear(own, row))),
    );
    const spare = unexplainedFigures(
        rows.map(({ result }, at) => ({ result, others: choices[at].filter((token) => token !== result) })),
    );
    // A row that is already asked about may be so for the same reason.
    const suspect = spare.filter(({ length }) => length > 0).length;
    const asked = table.filter((row) => row.choices?.length > 1).length;
    if (suspect > 0 && suspect + asked >= COLUMN_SHARE * table.length)
        return rows.map((row, at) => ({ row, choices: choices[at], reason: 'sample' }));
    // Where most rows do not fit their headings, the others may fit by chance.
    const fitsByChance = (row) => 2 * asked >= table.length && row.ways && valuesOf(row).length > 1;
    return rows
        .filter((row, at) => spare[at].length > 0 || fitsByChance(row))
        .map((row) => ({ row, choices: valuesOf(row), reason: 'column' }));
}
