import {
    hasFigure,
    isBareName,
    isInSideColumns,
    isLoose,
    isProse,
    isUnfinished,
    neighbour,
    NOT_A_RESULT,
} from './lineKinds.js';
import { hasType } from './tokens.js';

// The start of a chemical's name, whose end may be another chemical: "metil" over "naftalene".
const PREFIX = /(?:il|yl|benzo|[cf]l[ou]+ro|bromo|nitro)(?: ?[([][a-z\d,-]+[)\]])?$/;

/** A row that may have been cut short: figures follow it that belong to no name, or its unknown name may be a part. */
export function addCutDoubts(lines) {
    const isStray = (line) =>
        isLoose(line) &&
        hasFigure(line) &&
        !NOT_A_RESULT.test(line.folded) &&
        !hasType(line.rest, 'note') &&
        !isInSideColumns(line);
    const isFragment = (line) => isBareName(line) && !isProse(line);
    const rows = lines.flatMap((line) => line.row ?? []);
    const spans = rows.map((row) => row.lines.map(({ at }) => at));
    const strays = spans.map((span) => neighbour(lines, Math.max(...span), 1)).map((line) => isStray(line) && line);
    const areRowsCut = strays.filter(Boolean).length > Math.max(2, rows.length / 4);
    const hasCapitals = rows.filter(({ name }) => /^[A-Z]/.test(name)).length > rows.length / 2;
    const lacksStart = ({ name, parameter }) =>
        !parameter && (/^\(|^[^(]*\)/.test(name) || (hasCapitals && /^[a-z]{4}/.test(name)));
    rows.forEach((row, index) => {
        if (row.line.layout === 'grid') return;
        if (areRowsCut || strays[index].isUnread) row.doubts.add('column');
        const beside = [lines[Math.min(...spans[index]) - 1], lines[Math.max(...spans[index]) + 1]];
        const [above] = beside;
        if (isFragment(above) && !above.name.parameter && PREFIX.test(above.folded)) row.doubts.add('name');
        // The start that the next name lacks may have been joined to this one.
        const isCut = isUnfinished(row.name) || rows.slice(index, index + 2).some(lacksStart);
        if (!row.parameter && (isCut || beside.some(isFragment))) row.doubts.add('name');
    });
}
