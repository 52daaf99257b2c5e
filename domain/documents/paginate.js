import { SHORTEST_PART } from './rows.js';

// A piece is `{ html, height }`. With `cut(room)` it can end one page and start the next. With `keepWithNext` it never
// ends a page. Its `tableHead` is printed again when it starts a page.

const heightOf = (pieces) => pieces.reduce((sum, { height }) => sum + height, 0);

function cutAt(piece, room) {
    const kept = Math.min(room, piece.height - SHORTEST_PART);
    return piece.cut && kept >= SHORTEST_PART ? piece.cut(kept) : null;
}

/** Ends the page before `next`, which does not fit, and gives the pieces that start the next page. */
function breakBefore(page, next, room) {
    const moved = [];
    for (let piece = next; ; piece = page.pop()) {
        const parts = cutAt(piece, piece === next ? room : piece.height);
        if (parts) {
            page.push(parts[0]);
            return [{ ...piece, ...parts[1] }, ...moved];
        }
        moved.unshift(piece);
        const last = page[page.length - 1];
        // A page's only piece can give up its end, but cannot move.
        if (!last?.keepWithNext || (page.length === 1 && !cutAt(last, last.height))) return moved;
    }
}

/**
 * Deals pieces onto pages. Breaks are made here and not by the web view, because WebKit repeats nothing from page to
 * page: no margin box, fixed box or table head. `roomOn(index)` is a page's height.
 */
export function paginate(pieces, roomOn) {
    const pages = [[]];
    const waiting = [...pieces];
    while (waiting.length > 0) {
        const page = pages[pages.length - 1];
        const piece = waiting.shift();
        const room = roomOn(pages.length - 1) - heightOf(page);
        if (piece.height <= room || (page.length === 0 && !piece.cut)) {
            page.push(piece);
        } else {
            waiting.unshift(...breakBefore(page, piece, room));
            pages.push(waiting[0].tableHead ? [waiting[0].tableHead] : []);
        }
    }
    return pages;
}

/** Ties the last pieces, at least `height` of them, to whatever follows. */
export function keepEndWithNext(pieces, height) {
    let start = pieces.length;
    while (start > 0 && heightOf(pieces.slice(start)) < height) start -= 1;
    return pieces.map((piece, index) => (index < start ? piece : { ...piece, keepWithNext: true }));
}

/** Keeps pieces on one page, unless they are taller than `height`. */
export const keepWholeUpTo = (pieces, height) =>
    heightOf(pieces) > height ? pieces : [...keepEndWithNext(pieces.slice(0, -1), height), ...pieces.slice(-1)];
