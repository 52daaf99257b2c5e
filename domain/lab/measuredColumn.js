// What a table's figures say about its columns, whatever their headings: results mix "<" with uneven numbers, while
// legal and quantification limits are round.
import { isSigned, ofType, overlap } from './tokens.js';

const MIN_ROWS = 6;
const ROUND_SHARE = 0.9;
const RECOVERY = [60, 140];

const isBelow = ({ folded }) => /^(?:[<≤]|inf|n\.? ?r)/.test(folded);
const sizeOf = ({ folded }) => Number(folded.replace(',', '.'));

/** 0,5, 25, 120 and 2.500, as against 0,43, 17 and 88,4. */
const isRound = (token) => !isSigned(token) && /^0*(?:\d5?0*|\d\d0+)$/.test(token.folded.replace(/[.,]00?$|\D/g, ''));

export const isUneven = (token) => !isSigned(token) && !isRound(token);

/** Figures that stand over one another. */
function byPosition(rows) {
    const columns = [];
    for (const token of rows.flatMap((row) => ofType(row.tokens, 'value')).sort((a, b) => a.left - b.left)) {
        const last = columns[columns.length - 1];
        if (last && overlap(last, token) > 0) {
            last.tokens.push(token);
            last.right = Math.max(last.right, token.right);
        } else columns.push({ left: token.left, right: token.right, tokens: [token] });
    }
    return columns.map(({ tokens }) => tokens);
}

/** Without positions, only the rows that have the usual number of figures can be lined up. */
function byOrder(rows) {
    const figures = rows
        .filter(({ tokens }) => !tokens.some(({ type, folded }) => type === 'word' && /^[^(].*\d|^\d/.test(folded)))
        .map(({ tokens }) => tokens.filter(({ type }) => ['value', 'dash', 'range'].includes(type)));
    const counts = [...new Set(figures.map(({ length }) => length))];
    const usual = counts
        .map((count) => figures.filter(({ length }) => length === count))
        .find(({ length }) => length > 0.6 * rows.length);
    const columnAt = (_, at) => usual.map((own) => own[at]).filter(({ type }) => type === 'value');
    return usual?.[0].map(columnAt).filter(({ length }) => length > 0) ?? [];
}

const isOfLimits = (column) => !column.some(isBelow) && column.filter(isRound).length >= ROUND_SHARE * column.length;

/** A method's number or a factor, the same on most rows. */
const isOfCodes = (column) =>
    !column.some(isBelow) && new Set(column.map(({ folded }) => folded)).size <= column.length / MIN_ROWS;

const isOfRecoveries = (column) =>
    column.length >= MIN_ROWS && column.every((token) => sizeOf(token) >= RECOVERY[0] && sizeOf(token) <= RECOVERY[1]);

/** The columns of figures in `rows`. A sample's conditions follow no pattern, so they join a column but are not judged. */
function columnsOf(rows, isPlaced) {
    const ofConditions = new Set(rows.flatMap((row) => (row.parameter?.kind === 'condition' ? row.tokens : [])));
    return (isPlaced ? byPosition(rows) : byOrder(rows))
        .map((tokens) => ({ tokens: new Set(tokens), judged: tokens.filter((token) => !ofConditions.has(token)) }))
        .filter(({ judged }) => judged.length > 0);
}

/**
 * Returns two functions of a row. `measured` gives its figure in the only column that can hold results, if there is
 * one. `rival` gives its figure in a column that looks more like results than the one that `row.result` stands in.
 */
export function judgeColumns(rows, isPlaced) {
    const columns = columnsOf(rows, isPlaced);
    const mixes = ({ judged }, least) => [isBelow, isUneven].every((test) => judged.filter(test).length >= least);
    const figureIn = (column, row) => {
        const own = row.tokens.filter((token) => column?.tokens.has(token));
        return own.length === 1 ? own[0] : null;
    };
    const best = columns.find((column) => column.judged.length >= MIN_ROWS && mixes(column, 2));
    const others = columns.filter((column) => column !== best);
    const isOfUncertainties = (column) =>
        column.judged.length >= MIN_ROWS &&
        rows.every(
            (row) =>
                !figureIn(column, row) || sizeOf(figureIn(column, row)) < sizeOf(figureIn(best, row) ?? { folded: '' }),
        );
    const isAlone =
        best &&
        others.every(
            (column) =>
                [isOfLimits, isOfCodes, isOfRecoveries].some((test) => test(column.judged)) ||
                isOfUncertainties(column),
        );
    // A few round figures may be a second sample's, and without positions its empty cells leave no trace.
    const headed = rows[0]?.header?.columns.filter(({ role }) => ['result', 'limit', 'loq'].includes(role)) ?? [];
    const isFull =
        others.every(({ judged }) => judged.length >= MIN_ROWS) &&
        columns.length >= (isPlaced ? 2 : Math.max(2, headed.length));

    const looksMeasured = ({ judged }) => judged.filter(isUneven).length >= MIN_ROWS / 2 && !isOfRecoveries(judged);
    const limits = columns.filter(({ judged }) => judged.length > 2 && judged.every(isRound));
    const rival = columns.find((column) => mixes(column, 1)) ?? columns.find(looksMeasured);

    return {
        measured(row) {
            const figure = isAlone && (isFull || row.choiceDoubt !== 'sample') && figureIn(best, row);
            // Among the limits, a figure that looks measured shows that the row is not lined up with the others.
            const isInLine =
                isPlaced ||
                (!ofType(row.tokens, 'value').some((own) => own !== figure && isBelow(own)) &&
                    others.every(
                        (column) =>
                            !isOfLimits(column.judged) || !figureIn(column, row) || isRound(figureIn(column, row)),
                    ));
            return figure && isInLine ? figure : null;
        },
        rival: (row) => (limits.some(({ tokens }) => tokens.has(row.result)) ? figureIn(rival, row) : null),
    };
}
