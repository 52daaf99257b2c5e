// What the figures beside a table's results can be, judged by their sizes alone.
import { isSigned } from './tokens.js';
import { readValue } from './value.js';

export const MIN_ROWS = 6;
const MIN_FIGURES = 3;
const MOST = 0.8;
const RECOVERY = [60, 140];
const RELATIVE_UNCERTAINTY = [0.005, 0.6];
const MAX_NUMBERING_STEP = 3;

const isWithin = (size, [least, most]) => size >= least && size <= most;
const digitsOf = ({ folded }) => folded.replace(/^\D+/, '');

/** Both sizes of "1.250", and the one size of any other plain figure. */
function sizesOf(token) {
    token.sizes ??= isSigned(token) ? [] : [',', '.'].flatMap((mark) => readValue(token.folded, mark).value ?? []);
    return token.sizes;
}

export const isBelow = ({ folded }) => /^(?:[<≤]|inf|n\.? ?[rq]|non (?:rilev|quant)|not.detect|bdl)/.test(folded);

/** 0,5, 25, 120 and 2.500, as against 0,43, 17 and 88,4. */
export const isRound = (token) =>
    !isSigned(token) && /^0*(?:\d5?0*|\d\d0+)$/.test(token.folded.replace(/[.,]00?$|\D/g, ''));

export const isUneven = (token) => !isSigned(token) && !isRound(token);

export const isRecovery = (token) => sizesOf(token).some((size) => isWithin(size, RECOVERY));

const isUncertainty = (token, { result }) =>
    sizesOf(token).some((size) => sizesOf(result).some((whole) => isWithin(size / whole, RELATIVE_UNCERTAINTY)));

/** Whether two figures on neighbouring rows can be the rows' numbers, or codes of one series. */
export const areOfOneSeries = (a, b, step = MAX_NUMBERING_STEP) =>
    [a, b].every(({ folded }) => /^\d+$/.test(folded))
        ? Math.abs(a.folded - b.folded) <= step || (a.folded.length > 3 && a.folded.length === b.folded.length)
        : !isSigned(a) && a.folded.replace(/\.\d\d?$/, '.') === b.folded.replace(/\.\d\d?$/, '.');

const isCode = (token, _, near, step) =>
    near.some(({ others }) => others.some((other) => areOfOneSeries(token, other, step)));

/** Whether a column of figures numbers its rows, or gives their codes. */
export const isSeries = (figures) =>
    figures.filter((token, at) => at > 0 && areOfOneSeries(token, figures[at - 1])).length >= figures.length / 2;

/** For each row, those of its `left` figures that are of one kind. A kind is believed only where most rows show it. */
function figuresOfKind(isOfKind, rows, left) {
    const fitting = rows.map((row, at) =>
        left[at].filter((token) =>
            isOfKind(
                token,
                row,
                [rows[at - 1], rows[at + 1]].filter(Boolean),
                rows.length < MIN_ROWS ? 1 : MAX_NUMBERING_STEP,
            ),
        ),
    );
    const isExcused = (row) =>
        (isOfKind === isUncertainty && isSigned(row.result)) ||
        (isOfKind !== isCode && row.others.some((token) => isRound(token) && isOfKind(token, row)));
    const hits = fitting.filter(({ length }) => length > 0).length;
    const misses = rows.filter((row, at) => left[at].length > 0 && fitting[at].length === 0 && !isExcused(row)).length;
    const least = isOfKind === isRecovery ? MIN_ROWS : Math.min(MIN_FIGURES, rows.length);
    if (hits < least || hits < MOST * (hits + misses)) return rows.map(() => []);
    // A row can have several codes, but one uncertainty and one recovery.
    return isOfKind === isCode ? fitting : fitting.map((own) => [own.find((token) => !isRecovery(token)) ?? own[0]]);
}

/** Takes rows as `{ result, others }`, and gives for each the others that may be measured too. */
export function unexplainedFigures(rows) {
    const repeats = (token, result) => digitsOf(token) === digitsOf(result) && (isSigned(result) || !isSigned(token));
    const mayBeMeasured = (token, { result }) =>
        (isBelow(token) || /\d/.test(token.folded)) &&
        !isRound(token) &&
        !repeats(token, result) &&
        // "23%" beside a result in another unit is its uncertainty or its recovery.
        !(token.isPercent && !result.isPercent);
    // A smaller figure beside each result may be a second one, unless it is missing wherever the result is "<".
    const skipsBelow = rows.some(({ result }) => isBelow(result)) && !rows.some(({ others }) => others.some(isBelow));
    const kinds = rows.length < MIN_ROWS ? [isCode] : [isCode, ...(skipsBelow ? [isUncertainty] : []), isRecovery];
    return kinds.reduce(
        (left, isOfKind) => {
            const explained = figuresOfKind(isOfKind, rows, left);
            return left.map((own, at) => own.filter((token) => !explained[at].includes(token)));
        },
        rows.map((row) => row.others.filter((token) => mayBeMeasured(token, row))),
    );
}
