// A sign that stands apart from its figure: in a column of its own, after the number, or in a remark.
import { flaggedSign } from './flags.js';
import { ofType } from './tokens.js';
import { LIMIT_NAME, NOT_FOUND, readValue, SIGN } from './value.js';

const { raw } = String;
const SPACED = new RegExp(raw`^(${SIGN})(\s)[\d.,]`);
const UNDER_LIMIT = new RegExp(raw`^[([]?${SIGN}\s?${LIMIT_NAME}(?![a-z])|^[([]${SIGN}[)\]]$|^[<≤]\W+$`);
const QUALIFIER = new RegExp(raw`^[([]?(?:${SIGN}|${NOT_FOUND}|n\.?d\.?|uj?|lt)[)\]]?$`);
const LEGAL_LIMIT = /^(?:csc|v\.?l|col|tab|soglia|val|lim)/;

const signOf = (printed) => readValue(`${printed} 1`).sign;

/** What the rest of a row says of a plain figure's sign: `{ sign, isSure }`, or null if nothing. */
export function straySign(row) {
    const flagged = flaggedSign(row);
    if (flagged) return { sign: signOf(flagged), isSure: true };

    const { result, line } = row;
    const tokens = row.tokens.filter(({ type }) => type !== 'mark');
    const after = (token) => tokens[tokens.indexOf(token) + 1];
    const wordAfter = (token) =>
        after(token)?.cell === token.cell && after(token).type === 'word' ? after(token).folded : '';
    const [next, isGrid] = [after(result), line.layout === 'grid'];

    // A sign between two figures is read with the second, though only a cell that they share alone shows that.
    for (const token of ofType(tokens, 'value')) {
        const [, printed, gap] = SPACED.exec(token.folded) ?? [];
        const trails = token === next && !token.startsCell;
        if (gap === '\t' || (trails && printed && signOf(printed) === '<'))
            return { sign: signOf(printed), isSure: isGrid && trails && gap === '\t' };
    }
    const loose = ofType(tokens, 'sign').find((token) => token.folded !== '>' || !LEGAL_LIMIT.test(wordAfter(token)));
    if (loose) {
        const isOwn = ofType(tokens, 'value').length === 1 || (isGrid && loose.cell === result.cell);
        return { sign: signOf(loose.folded), isSure: isOwn && !wordAfter(loose) };
    }
    const isQualified = next?.cell === result.cell && QUALIFIER.test(next.folded);
    return isQualified || tokens.some(({ folded }) => UNDER_LIMIT.test(folded)) ? { sign: '<', isSure: false } : null;
}
