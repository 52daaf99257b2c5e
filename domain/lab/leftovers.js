// What the lines that made no row mean: results that were not read, or rows that were cut short.
import {
    GROUP_KINDS,
    hasFigure,
    isBareName,
    isLoose,
    isProse,
    isUnfinished,
    neighbour,
    NOT_A_RESULT,
    SENTENCE,
} from './lineKinds.js';
import { lookUp } from './names.js';
import { ELUATE } from './notes.js';
import { hasType, isSigned, ofType } from './tokens.js';
import { basesIn } from './unit.js';

// The start of a chemical's name, whose end may be another chemical: "metil" over "naftalene".
const PREFIX = /(?:il|yl|benzo|[cf]l[ou]+ro|bromo|nitro)(?: ?[([][a-z\d,-]+[)\]])?$/;

const STATES_PH = /\bph[ :=]+(?:di |pari a )?\d/;
const SIDE_ROLES = ['method', 'uncertainty', 'text'];

const isPrecise = (value) => isSigned(value) || /[.,]/.test(value.folded);

/** On a page, figures that wrapped in the column of the method or the uncertainty are no result. */
function isInSideColumns({ layout, header, rest }) {
    if (layout !== 'page' || !header?.columns.some(({ role }) => role === 'result')) return false;
    const middle = ({ left, right }) => (left + right) / 2;
    const distance = (column, token) => Math.max(column.left - middle(token), middle(token) - column.right);
    const nearest = (token) => header.columns.reduce((a, b) => (distance(b, token) < distance(a, token) ? b : a));
    return !hasType(rest, 'unit') && ofType(rest, 'value').every((token) => SIDE_ROLES.includes(nearest(token).role));
}

const isNearRow = (lines, at, step) =>
    [1, 2, 3, 4, 5].some((distance) => lines[at + step * distance]?.isTaken || lines[at + step * distance]?.isHeader);

/** Whether a line that made no row may still hold a result, so that the user must be shown it. */
export function isUnread(line, lines, at) {
    if (line.isTaken || line.isHeader) return false;
    if (STATES_PH.test(line.folded) && !ELUATE.test(line.folded)) return true;
    const values = ofType(line.rest, 'value');
    if (!line.name)
        return (
            !NOT_A_RESULT.test(line.folded) &&
            !isInSideColumns(line) &&
            values.some((value) => isPrecise(value) || hasType(line.rest, 'unit'))
        );
    const { parameter } = line.name;
    if (parameter && !GROUP_KINDS.includes(parameter.kind))
        return (
            !(
                neighbour(lines, at, 1)?.row &&
                parameter.id.match(/^(?:pcb|asbestos|xylenes|cyanide-salts)$/) &&
                line.rest.length === 0
            ) && !line.folded.includes('=')
        );
    if (values.length > 0) {
        const isConcentration = ofType(line.rest, 'unit').some(({ folded }) => /g ?\/|pp[mb]/.test(folded));
        const isInTable = line.header && [-1, 1].every((step) => isNearRow(lines, at, step));
        const isTitle = !values.some(isPrecise) && (ELUATE.test(line.folded) || basesIn(line.folded).length > 0);
        if (isInTable && !isTitle && !isProse(line) && (line.cells.length > 1 || values.some(isPrecise))) return true;
        const isBetweenRows = [-1, 1].every((step) => lines[at + step]?.isTaken);
        return (
            isConcentration &&
            (isBetweenRows ||
                line.tokens.some(({ type, text }) => type === 'word' && text.length > 2 && lookUp(text)) ||
                !SENTENCE.test(line.folded))
        );
    }
    // A group's name alone can be a title, but a single determination's cannot.
    const isSingle = parameter?.kind === 'general' || (parameter?.kind === 'hydrocarbon' && /\d/.test(line.name.text));
    if (isSingle && line.header && isNearRow(lines, at, -1) && !line.folded.includes('='))
        return neighbour(lines, at, 1)?.row?.parameter !== parameter;
    const hasOwnUnit = ofType(line.rest, 'unit').some(({ folded }) => !/^[([]/.test(folded));
    const isAmongNames =
        [lines[at - 1], lines[at + 1]].filter((near) => isBareName(near) && near.name.parameter).length >
        (parameter ? 0 : 1);
    const isListed =
        hasType(neighbour(lines, at, 1)?.rest ?? [], 'unit') || hasType(neighbour(lines, at, -1)?.rest ?? [], 'unit');
    const hasOddFigure = line.rest.some(
        ({ type, folded }) => type === 'range' || (type === 'word' && /^[<>-]?\d/.test(folded)),
    );
    return (
        isAmongNames ||
        (Boolean(parameter) && hasOddFigure) ||
        (hasOwnUnit && isListed && !SENTENCE.test(line.folded) && !line.folded.includes('='))
    );
}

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
    rows.forEach((row, index) => {
        if (row.line.layout === 'grid') return;
        if (areRowsCut || strays[index].isUnread) row.doubts.add('column');
        const beside = [lines[Math.min(...spans[index]) - 1], lines[Math.max(...spans[index]) + 1]];
        const [above] = beside;
        if (isFragment(above) && !above.name.parameter && PREFIX.test(above.folded)) row.doubts.add('name');
        if (!row.parameter && (isUnfinished(row.name) || /^[^(]*\)/.test(row.name) || beside.some(isFragment)))
            row.doubts.add('name');
    });
}
