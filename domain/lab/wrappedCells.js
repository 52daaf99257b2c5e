// On a page, the lines of one cell stand closer than the rows of its table. So a row can be put together before it is read.
import { foldText } from '../text.js';
import { phrasesIn } from './headings.js';
import { lookUp } from './names.js';
import { overlap, startsWithMethod } from './tokens.js';

const FIGURE = /^(?:[<≤] ?\w|\d+(?:[.,]\d+)+(?:$|[ ±E])|\d{1,3}(?:$| ?±| [mµμn]g\/))/;
const LABEL = /^[a-z .']{4,}:|^(?:rapporto|certificato) di \w+ n/i;
const MAX_LEADING = 1.5;
const CLOSER = 0.9;

const figuresOf = ({ cells }) => cells.filter(({ text }) => FIGURE.test(text));

/** The least distance that parts two rows, or 0 when too few rows show it. */
function rowGapOf(lines) {
    const gaps = [];
    let [above, widest] = [[], 0];
    lines.forEach((line, at) => {
        widest = Math.max(widest, at > 0 ? line.y - lines[at - 1].y : 0);
        const figures = figuresOf(line);
        if (figures.length === 0) return;
        if (figures.some((figure) => above.some((other) => overlap(figure, other) > 0))) gaps.push(widest);
        [above, widest] = [figures, 0];
    });
    return gaps.length > 1 ? Math.min(...gaps) : 0;
}

const joined = (pieces) => pieces.reduce((text, piece) => text + (/\S-$|^$/.test(text) ? '' : ' ') + piece.text, '');

/** A method under a name stays a cell of its own. */
function cellsOf(pieces) {
    const [first] = pieces;
    const isOther = (piece) =>
        piece.height < 0.95 * first.height || (startsWithMethod(piece.text) && !startsWithMethod(first.text));
    const at = pieces.findIndex(isOther);
    return (at < 0 ? [pieces] : [pieces.slice(0, at), pieces.slice(at)]).map((own) => ({
        text: joined(own),
        left: Math.min(...own.map(({ left }) => left)),
        right: Math.max(...own.map(({ right }) => right)),
    }));
}

/** A title, or the end of another name, close over a name: "METALLI" over "Arsenico". */
const hasTitle = (pieces) =>
    pieces.length > 1 &&
    /^[A-Za-zÀ-ù :]+$|\([A-Z]{3}[^(]*\)$/.test(pieces[0].text) &&
    /^[A-Z]/.test(pieces[1].text) &&
    Boolean(lookUp(pieces[1].text)?.cas) &&
    !lookUp(joined(pieces));

/** A table's headings can stand as close to its first row as the lines of a cell. */
const isHeadingLine = ({ cells }) =>
    cells.filter(({ text }) => ['result', 'unit', 'name'].includes(phrasesIn(foldText(text))[0]?.role)).length > 1;

/** The lines as one, or as they were if a cell spans several others or they are no row of a table. */
function asOneLine(lines) {
    if (lines.length === 1) return lines;
    const hasFigure = lines.some((line) => figuresOf(line).length > 0);
    const isResult = lines.some((line) => figuresOf(line).some(({ text }) => text.length > 1));
    if (isResult && lines.some((line) => figuresOf(line).length === 0 && isHeadingLine(line))) return lines;
    const columns = [];
    for (const cell of lines.flatMap(({ cells, y }) => cells.map((own) => ({ ...own, y })))) {
        const over = columns.filter((pieces) => pieces.some((piece) => overlap(piece, cell) > 0));
        if (over.length > 1 || over[0]?.some(({ y }) => y === cell.y)) return lines;
        if (over.length === 0) columns.push([cell]);
        else over[0].push(cell);
    }
    const isRow = columns.length > 2 || (columns.length === 2 && hasFigure);
    if (!isRow || columns.some(hasTitle) || lines.some(({ cells }) => LABEL.test(cells[0].text))) return lines;
    return [{ cells: columns.sort(([a], [b]) => a.left - b.left).flatMap(cellsOf) }];
}

/** Takes a page's lines as `{ y, cells }`, and gives them with each wrapped row as one line. */
export function withWholeRows(lines) {
    const rowGap = rowGapOf(lines);
    const groups = [];
    lines.forEach((line, at) => {
        const reach = Math.min(CLOSER * rowGap, MAX_LEADING * line.cells[0].height);
        if (at > 0 && line.y - lines[at - 1].y < reach) groups[groups.length - 1].push(line);
        else groups.push([line]);
    });
    return groups.flatMap(asOneLine);
}
