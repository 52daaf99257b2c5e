// A method that wraps leaves its numbers on the next line, where they look like figures: "EPA 8270E" over "2018".
import { overlap } from './tokens.js';

const YEAR = /^(?:19[6-9]|20[0-3])\d$/;
const AWAITS_NUMBER = /(?:\b(?:epa|iso|en|uni|irsa|man|vol|q|rev\.?)|n°)$/;
const HAS_YEAR = /(?:19|20)\d\d\)?$/;
const LINES_BACK = 2;
const SYSTEMATIC = 3;

const endsCell = (tokens, at) => tokens[at + 1]?.cell !== tokens[at].cell;

/** The method that ends a cell just above `token`. */
function methodOver(token, line, above) {
    const isPlaced = line.cells[0].left > 0 || line.cells.length > 1;
    return above
        .flatMap(({ tokens }) => tokens.filter((own, at) => own.type === 'method' && endsCell(tokens, at)))
        .findLast((method) => !isPlaced || overlap(method, token) > 0);
}

function tailsOf(lines) {
    return lines.flatMap((line, index) =>
        line.tokens.flatMap((token, at, tokens) => {
            const startsCell = tokens[at - 1]?.cell !== token.cell;
            if (line.layout === 'grid' || !startsCell || token.type !== 'value' || !/^\d+$/.test(token.folded))
                return [];
            const next = endsCell(tokens, at) ? null : tokens[at + 1];
            const method = methodOver(token, line, lines.slice(Math.max(0, index - LINES_BACK), index));
            if (!method || ['unit', 'spread'].includes(next?.type)) return [];
            if (AWAITS_NUMBER.test(method.folded))
                return [token, ...(YEAR.test(next?.folded) ? [next] : [])].map((own) => ({ token: own, isSure: true }));
            const isYear = YEAR.test(token.folded) && !HAS_YEAR.test(method.folded);
            return isYear ? [{ token, isSure: !next || next.folded === '+' }] : [];
        }),
    );
}

/** Gives those numbers the type `method`. A year that stands before other figures counts only if several do. */
export function markWrappedMethods(lines) {
    const tails = tailsOf(lines);
    for (const { token, isSure } of tails) if (isSure || tails.length >= SYSTEMATIC) token.type = 'method';
}
