import { lineOf } from './lines.js';
import { withWholeRows } from './wrappedCells.js';

// In font heights.
const SAME_LINE = 0.42;
const WORD_GAP = 0.13;
const CELL_GAP = 0.62;

const SCRIPT = /^(?:[-−–+]|[-−–+([]?\w{1,2}[)\]]?|\d,\d)$/;
const NEAR_PIECES = 60;

/** Small text that touches larger text belongs to its line, however far a superscript or a subscript is shifted. */
function withScripts(items) {
    const touches = (a, b) => Math.abs(b.x - a.x - a.width) < 0.35 * Math.max(a.height, b.height);
    const sorted = [...items].sort((a, b) => a.y - b.y);
    return sorted.map((item, at) => {
        if (!SCRIPT.test(item.text)) return item;
        const base = sorted
            .slice(Math.max(0, at - NEAR_PIECES), at + NEAR_PIECES)
            .find(
                (other) =>
                    item.height < 0.9 * other.height &&
                    other.y - item.y < 0.7 * other.height &&
                    item.y - other.y < 0.4 * other.height &&
                    (touches(other, item) || touches(item, other)),
            );
        return base ? { ...item, y: base.y, isRaised: item.y < base.y - 0.1 * base.height } : item;
    });
}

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

/** A raised "1" after "12" is a footnote, not 121, and so is one before it. */
function textOf(item, textBefore) {
    if (!item.isRaised) return item.text;
    if (/(?:[x×·*] ?|^[<>]? ?)10$/.test(textBefore)) return `^${item.text}`;
    if (/\^[-−–+]$/.test(textBefore) || /^[-−–+]$/.test(item.text)) return item.text;
    const isOfUnit = /(?:kg|\bl|\/[cdm]?m|\bmm)[-−–]?$/i.test(textBefore) && /^[-−–]?[123]$/.test(item.text);
    return isOfUnit && (/[-−–]1$/.test(textBefore + item.text) || /m$/.test(textBefore))
        ? item.text
        : ` (${item.text.replace(/[()[\]]|,.*/g, '')}) `;
}

function cellsOf(row) {
    const cells = [];
    row.forEach((item, index) => {
        const [before, cell] = [row[index - 1], cells[cells.length - 1]];
        if (isOverprinted(item, before)) return;
        const gap = cell ? (item.x - cell.right) / Math.max(item.height, before.height) : Infinity;
        if (gap > CELL_GAP || gap < -CELL_GAP) {
            cells.push({ text: textOf(item, ''), left: item.x, right: item.x + item.width, height: item.height });
            return;
        }
        cell.text += (gap > WORD_GAP && !item.isRaised ? ' ' : '') + textOf(item, cell.text);
        cell.right = item.x + item.width;
        cell.height = Math.max(cell.height, item.height);
    });
    return cells;
}

/** The lines of a PDF page, from its pieces of text: `{ text, x, y, width, height }`, with `y` running down. */
export const pageLines = (items) =>
    withWholeRows(byBaseline(withScripts(items)).map((row) => ({ y: row[0].y, cells: cellsOf(row) }))).map(
        ({ cells }) => lineOf('page', cells),
    );
