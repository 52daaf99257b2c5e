import { lineOf } from './lines.js';
import { withWholeRows } from './wrappedCells.js';

// In font heights.
const SAME_LINE = 0.42;
const WORD_GAP = 0.13;
const CELL_GAP = 0.62;

function byBaseline(items) {
    const rows = [];
    for (const item of [...items].sort((a, b) => a.y - b.y)) {
        const row = rows[rows.length - 1];
        if (row && item.y - row[0].y <= SAME_LINE * Math.max(item.height, row[0].height)) row.push(item);
        else rows.push([item]);
    }
    return rows.map((row) => row.sort((a, b) => a.x - b.x));
}

const isOverprinted = (item, before) => before?.text === item.text && item.x - before.x < item.width / 4;

/** A raised "1" after "12" is a footnote, not 121. */
function withRaisedText(item, before, cell) {
    const isRaised = item.height < 0.85 * before.height && item.y < before.y - 0.1 * before.height;
    if (!isRaised || !/^[-−]?\w{1,2}$/.test(item.text)) return item.text;
    if (/[x×·] ?10$/.test(cell.text)) return `^${item.text}`;
    return /(?:kg|\bl|\/[cd]?m)$/i.test(cell.text) && /^(?:[-−]1|3)$/.test(item.text) ? item.text : ` (${item.text})`;
}

function cellsOf(row) {
    const cells = [];
    row.forEach((item, index) => {
        const [before, cell] = [row[index - 1], cells[cells.length - 1]];
        if (isOverprinted(item, before)) return;
        const gap = cell ? (item.x - cell.right) / Math.max(item.height, before.height) : Infinity;
        if (gap > CELL_GAP || gap < -CELL_GAP) {
            cells.push({ text: item.text, left: item.x, right: item.x + item.width, height: item.height });
            return;
        }
        cell.text += (gap > WORD_GAP ? ' ' : '') + withRaisedText(item, before, cell);
        cell.right = item.x + item.width;
    });
    return cells;
}

/** The lines of a PDF page, from its pieces of text: `{ text, x, y, width, height }`, with `y` running down. */
export const pageLines = (items) =>
    withWholeRows(byBaseline(items).map((row) => ({ y: row[0].y, cells: cellsOf(row) }))).map(({ cells }) =>
        lineOf('page', cells),
    );
