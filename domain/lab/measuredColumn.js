// What a table's figures say about its columns, whatever their headings: results are "<" or uneven, and leave every
// other figure explained.
import { isBelow, isRecovery, isRound, isSeries, isUneven, MIN_ROWS, unexplainedFigures } from './sideFigures.js';
import { isSigned, overlap, valuesOf } from './tokens.js';

const NEARLY_ALL = 0.9;
const MOST = 0.6;

const cellsOf = ({ tokens }) => tokens.filter(({ type }) => ['value', 'dash', 'range'].includes(type));
const hasStrayDigits = ({ tokens }) =>
    tokens.some(({ type, folded }) => type === 'word' && /^[^(].*\d|^\d/.test(folded));

/** A sample's conditions follow no pattern, so they join a column but are not judged. */
const isJudged = ({ parameter }) => parameter?.kind !== 'condition';

/** Figures that stand over one another. A column is a function that gives a row's one figure in it. */
function byPosition(rows) {
    const columns = [];
    for (const token of rows.flatMap(valuesOf).sort((a, b) => a.left - b.left)) {
        const last = columns[columns.length - 1];
        if (last && overlap(last, token) > 0) {
            last.tokens.add(token);
            last.right = Math.max(last.right, token.right);
        } else columns.push({ left: token.left, right: token.right, tokens: new Set([token]) });
    }
    return columns.map(({ tokens }) => (row) => {
        const own = row.tokens.filter((token) => tokens.has(token));
        return own.length === 1 ? own[0] : null;
    });
}

/** Without positions, a column is a place counted from either end of the row. */
function byOrder(count) {
    const places = Array.from({ length: count }, (_, at) => [at, -1 - at]).flat();
    return places.map((place) => (row) => {
        const cell = cellsOf(row).slice(place)[0];
        return cell?.type === 'value' && cellsOf(row).length >= -place && !hasStrayDigits(row) ? cell : null;
    });
}

/** The usual number of figures on a row. A "<" result has no uncertainty, so its rows do not count. */
function usualCount(rows) {
    const counts = rows.filter((row) => !valuesOf(row).some(isBelow)).map((row) => cellsOf(row).length);
    return counts.sort((a, b) => a - b)[counts.length >> 1] ?? 0;
}

function looksMeasured(figures) {
    const uneven = figures.filter(isUneven).length;
    const isTelling = uneven > 1 && uneven + figures.filter(isBelow).length >= MOST * figures.length;
    return (
        isTelling && !figures.every(isRecovery) && !isSeries(figures) && !figures.every(({ isPercent }) => isPercent)
    );
}

/** The rows that `column` settles, each with its figure: none, unless it can be the table's only column of results. */
function settledBy(column, rows) {
    const filled = rows.filter(column);
    const judged = filled.filter(isJudged);
    const isFull = judged.length >= Math.max(MIN_ROWS, NEARLY_ALL * rows.filter(isJudged).length);
    if (!isFull || !looksMeasured(judged.map(column))) return [];
    const parted = filled.map((row) => {
        const result = column(row);
        return { row, result, others: valuesOf(row).filter((token) => token !== result) };
    });
    const unexplained = unexplainedFigures(parted);
    if (unexplained.filter(({ length }) => length === 0).length < NEARLY_ALL * filled.length) return [];
    return parted.filter(({ others }, at) => unexplained[at].length === 0 && !others.some(isSigned));
}

/** Where the layout suggests two samples, a few round figures may be the second's, and empty cells may hide it. */
function isOneSample(found, usual, isPlaced) {
    const { header, line } = found[0].row;
    const headed = (...roles) => header?.columns.filter(({ role, isGuess }) => roles.includes(role) && !isGuess) ?? [];
    if (header && headed('result').length < 2) return true;
    const others = [...new Set(found.flatMap((own) => own.others))];
    if (header && isPlaced && line.layout !== 'text') {
        const under = others.filter((token) => headed('result').some((column) => overlap(column, token) > 0));
        return under.every(isRound) && under.length >= MIN_ROWS;
    }
    const mayBeUneven = headed('uncertainty', 'recovery').length > 0;
    return (
        (mayBeUneven || others.every(isRound)) &&
        others.filter(isRound).length >= MIN_ROWS &&
        usual >= headed('result', 'limit', 'loq', 'uncertainty', 'recovery').length
    );
}

/** Each row's figure in the only column that can hold results, as a map. It lacks the rows that this leaves open. */
export function measuredFigures(rows, isPlaced) {
    const usual = usualCount(rows.filter(isJudged));
    const found = (isPlaced ? byPosition(rows) : byOrder(usual)).flatMap((column) => settledBy(column, rows));
    const hasOneSample = found.length > 0 && isOneSample(found, usual, isPlaced);
    const isOfSamples = (row) => row.choiceDoubt === 'sample' && !hasOneSample;

    const figures = new Map();
    for (const { row, result } of found) {
        const isInLine = isPlaced || isBelow(result) || cellsOf(row).length === usual;
        const agrees = !figures.has(row) || figures.get(row) === result;
        figures.set(row, agrees && isInLine && !isOfSamples(row) ? result : null);
    }
    return figures;
}

/** For rows whose result stands in a column of round figures, the figure in a column that looks measured, as a map. */
export function rivalFigures(rows, isPlaced) {
    const judged = rows.filter((row) => isJudged(row) && row.result && !row.choices);
    if (judged.length < 3 || !judged.every(({ result }) => isRound(result))) return new Map();
    const rival = (isPlaced ? byPosition(rows) : byOrder(usualCount(judged))).find((column) => {
        const figures = judged.flatMap((row) => column(row) ?? []);
        return (figures.some(isBelow) && figures.some(isUneven)) || (figures.length > 2 && looksMeasured(figures));
    });
    return new Map(rival ? judged.map((row) => [row, rival(row)]) : []);
}
