// Decides which figure of each row is the result. Where the evidence leaves a choice, the row gets a doubt.
import { arrangements, resultIn } from './columnOrder.js';
import { flagsOf } from './flags.js';
import { tablesOf } from './header.js';
import { NUMERIC_ROLES } from './headings.js';
import { measuredFigures, rivalFigures } from './measuredColumn.js';
import { isUneven } from './sideFigures.js';
import { rowsWithSpareFigures } from './spareFigures.js';
import { isSigned, overlap, valuesOf } from './tokens.js';

const MIN_VOTES = 3;

const isNotFound = ({ folded }) => /^(?:<|inf)\D+$|^(?:non |not )(?:rilev|quant|detect)|^n\.? ?[rd]\.?$/.test(folded);
const isOnPage = ({ line }) => line.layout === 'page';
const unique = (list) => [...new Set(list)];
const withSpread = (row) => {
    const figures = row.tokens.filter(({ type }) => ['value', 'spread', 'dash'].includes(type));
    return figures.filter((token, at) => token.type === 'value' && figures[at + 1]?.type === 'spread');
};

/** `limits` are the quantification limits of the row, as `{ item, column }`. */
function decide(row, result, limits = []) {
    Object.assign(row, { result, limits });
}

function doubt(row, choices, reason = 'column') {
    const likeliest = choices.find((token) => withSpread(row).includes(token) || isSigned(token)) ?? choices[0];
    Object.assign(row, {
        result: reason === 'sample' ? choices[0] : likeliest,
        limits: [],
        choices,
        choiceDoubt: reason,
    });
}

function withoutHeader(row) {
    const [values, measured] = [valuesOf(row), withSpread(row)];
    const hasOddFigure = row.tokens.some(
        ({ type, folded }) => (type === 'word' && /\d/.test(folded)) || type === 'range',
    );
    if (measured.length === 1 && (values[0] === measured[0] || values.length === 1)) decide(row, measured[0]);
    else if (values.length === 1 && !(hasOddFigure && row.parameter?.id !== 'ph')) decide(row, values[0]);
    else doubt(row, values);
}

/** Lone figures in different columns of a sheet, beside empty cells, are of different samples. */
function isStaggered(rows) {
    const lone = rows.filter(
        (row) => row.line.layout === 'grid' && row.line.cells.length < row.line.width && valuesOf(row).length === 1,
    );
    return unique(lone.filter((row) => !row.line.isPart).map((row) => valuesOf(row)[0].left - row.left)).length > 1;
}

const columnOver = (token, columns) => columns.find((column) => overlap(column, token) > 0);

const limitsUnder = (row, columns) =>
    valuesOf(row)
        .map((item) => ({ item, column: columnOver(item, columns) }))
        .filter(({ column }) => column?.role === 'loq');

function inGrid(rows, { columns }) {
    const headed = columns.filter(({ role }) => role === 'result');
    const isResult = (token) => {
        const column = columnOver(token, columns);
        if (column) return column.role === 'result';
        // A heading merged over several cells is saved in the first of them.
        return headed.length === 0
            ? token.left > columns[0].left
            : columns.filter(({ left }) => left < token.left).pop()?.role === 'result';
    };
    const printed = rows.map((row) => valuesOf(row).filter(isResult));
    // An export can give each result twice, as printed and as a number.
    const digitsOf = ({ folded }) => folded.replace(/^[<≤] ?/, '');
    const isTwice =
        printed.filter((own) => own.length === 2 && !own.some(isSigned)).length >= MIN_VOTES &&
        printed.every((own) => unique(own.map(digitsOf)).length < 2);
    const isSeveral = !isTwice && unique(printed.flat().map(({ left }) => left)).length > 1;
    for (const [at, row] of rows.entries()) {
        const results =
            isTwice && printed[at].length > 1 ? [printed[at].find(isSigned) ?? printed[at][0]] : printed[at];
        const flags = flagsOf(row, columns);
        for (const token of valuesOf(row)) token.columns = columns.filter((column) => overlap(column, token) > 0);
        // A substance that was not found can have its limit and no result.
        const limits = limitsUnder(row, columns);
        if (flags.includes('below') && results.length === 0 && limits.length === 1) results.push(limits[0].item);
        if (flags.includes('below'))
            results.filter((own) => !isSigned(own)).forEach((own) => (own.folded = `<${own.folded}`));
        // A remark such as "non rilevato" can say that the figure beside it is only the limit.
        const isDenied =
            results.length === 1 &&
            !isSigned(results[0]) &&
            valuesOf(row).some((own) => isNotFound(own) && ['text', 'other'].includes(columnOver(own, columns)?.role));
        const hasWords =
            isDenied ||
            flags.includes('unknown') ||
            row.tokens.some(({ type, cell }) => ['word', 'dash'].includes(type) && cell === results[0]?.cell);
        row.isOdd = hasWords || row.line.cells[row.line.cells.length - 1].right > row.header.width;
        if (results.length === 0) row.isUnread = true;
        else if (isSeveral) doubt(row, results, 'sample');
        else if (results.length > 1 || row.isOdd) doubt(row, valuesOf(row));
        else decide(row, results[0], limits);
    }
}

/** Where the results stand on the page: under their heading, and in line with the results that order alone decided. */
function resultBand(rows, header) {
    const heading = header.columns.find(({ role }) => role === 'result');
    const firm = rows.filter((row) => row.candidates.length === 1 && !row.isUnplaced).map((row) => row.candidates[0]);
    const others = header.columns.filter((column) => column !== heading && NUMERIC_ROLES.includes(column.role));
    const under = firm.filter((token) => overlap(token, heading) > 0);
    const isAligned =
        header.layout === 'page' || (header.isPlaced && under.length >= Math.max(MIN_VOTES, 0.8 * firm.length));
    if (!isAligned || header.isDouble) return null;

    const middle = (edge) => firm.map((token) => token[edge]).sort((a, b) => a - b)[firm.length >> 1];
    const usual = firm.length >= MIN_VOTES ? { left: middle('left'), right: middle('right') } : heading;
    return {
        holds: (token) => overlap(token, usual) > 0 || (overlap(token, heading) > 0 && !columnOver(token, others)),
        otherColumn: (token) => columnOver(token, others),
    };
}

function limitsOf(row, result, band, { columns }) {
    const ways = row.ways
        .filter((way) => resultIn(way) === result)
        .map((way) => way.filter(({ item, column }) => column.role === 'loq' && item.type === 'value'));
    const placed = valuesOf(row)
        .map((item) => ({ item, column: band?.otherColumn(item) }))
        .filter(({ column }) => column?.role === 'loq');
    // A row that prints "< LOQ" also prints that limit, so the ways that leave its column empty are not real.
    const most = Math.max(0, ...ways.map((way) => way.length));
    const full = ways.filter((way) => way.length === most);
    const isSure =
        columns.some(({ role }) => role === 'loq') &&
        full.every((way) => way.every(({ item }, at) => item === full[0][at].item));
    const isGuess = !/^</.test(result.folded) && full.length < ways.length && valuesOf(row).length === 2;
    const ordered = isSure && !isGuess ? (full[0] ?? []) : [];
    if (placed.length === 0) return ordered;
    // Spaces keep a text's columns only roughly, so there the position must not go against the order.
    const agrees = ordered.every(({ item }) => placed.some((own) => own.item === item));
    return agrees || row.line.layout === 'page' ? placed : [];
}

/** One figure for each column of results where the page shows it, so that one answer fits every row. */
function sampleFigures(row, columns) {
    const under = columns.map((column) => valuesOf(row).filter((token) => overlap(token, column) > 0));
    const isLoneCondition = row.parameter?.kind === 'condition' && under.flat().length === 1;
    const isFull = isLoneCondition || under.every(({ length }) => length === 1);
    if (isOnPage(row) && columns.length > 1 && isFull) return under.flat();
    return row.candidates.length > 1 ? row.candidates : valuesOf(row);
}

/** "Sostanza secca  92,6 %" under a wider table belongs to a list of its own, and follows none of its columns. */
const isLabelledCondition = (row, { columns }) =>
    row.parameter?.kind === 'condition' &&
    isOnPage(row) &&
    row.line.cells.length === 2 &&
    columns.length > 3 &&
    valuesOf(row).length === 1 &&
    isUneven(valuesOf(row)[0]) &&
    row.tokens.every(({ cell }) => cell === 1);

/** The headings that a figure can stand under: by its place on a page, or else by its order. */
function columnsFor(token, row, result, { columns, isPlaced }) {
    const placed = isPlaced ? columns.filter((column) => overlap(column, token) > 0) : [];
    const ways = row.ways.filter((way) => resultIn(way) === result);
    if (ways.length === 0 || (isOnPage(row) && placed.length > 0)) return placed;
    const ordered = ways.flat().flatMap(({ item, column }) => (item === token ? column : []));
    const agreed = placed.filter((column) => ordered.includes(column));
    if (agreed.length > 0) return agreed;
    // By order, a "<" figure is only tried as a limit, and an uncertainty as a last resort beside a "<" result.
    const unknown = isSigned(token) ? columns.filter(({ role }) => role === 'other' || role === 'text') : [];
    const isPossible = ({ role, text }) => role !== 'uncertainty' || !isSigned(result) || text.includes('%');
    return unique([...ordered.filter(isPossible), ...unknown, ...placed.filter(({ role }) => role === 'result')]);
}

function inOrder(rows, header) {
    const doubled = rows.filter((row) => valuesOf(row).filter((token) => /^[<≤]/.test(token.folded)).length > 1);
    const hasPlainOnly = rows.some(
        (row) => valuesOf(row).length > 1 && !valuesOf(row).some(isSigned) && row.parameter?.kind !== 'condition',
    );
    for (const row of rows) {
        const strict = arrangements(row, header, doubled.length > 0);
        row.ways = strict.length > 0 ? strict : arrangements(row, header, true);
        row.candidates = unique(row.ways.map(resultIn));
    }
    const resultColumns = [...header.columns, ...header.floating].filter(({ role }) => role === 'result');
    const crowded = rows.filter((row) => row.candidates.length === 0 && valuesOf(row).length > 1);
    const isSeveral =
        resultColumns.length > 1 ||
        rows.filter((row) => withSpread(row).length > 1).length > 1 ||
        (doubled.length > 1 &&
            (doubled.some((row) => crowded.includes(row)) || (hasPlainOnly && doubled.length > rows.length / 5)));
    if (isSeveral) return rows.forEach((row) => doubt(row, sampleFigures(row, resultColumns), 'sample'));

    const band = resultBand(rows, header);
    const place = (row) => valuesOf(row).indexOf(row.candidates[0]);
    const leading = header.columns.slice(0, header.columns.indexOf(resultColumns[0])).map(({ role }) => role);
    // A "<" result has no uncertainty, so it stands one place earlier than the others.
    const votes = rows
        .filter((row) => row.candidates.length === 1 && valuesOf(row).length > 1 && row.parameter?.kind !== 'condition')
        .filter(
            (row) =>
                !leading.some((role) => role === 'uncertainty' || role === 'other') || !isSigned(row.candidates[0]),
        )
        .map(place);
    // Legal limits and recoveries are often left empty, so they cannot be counted on to keep the result in its place.
    const isSteady = !leading.includes('limit') && !leading.includes('recovery');
    const usual = votes.length >= MIN_VOTES && unique(votes).length === 1 && isSteady ? votes[0] : -1;
    const isMisfit = crowded.length > Math.max(2, rows.length / 4);

    for (const row of rows) {
        const values = valuesOf(row);
        const ownBand = row.isUnplaced || (row.line.cells.length < 2 && header.layout !== 'page') ? null : band;
        const inBand = ownBand ? values.filter(ownBand.holds) : [];
        let [result] = row.candidates;
        if (isLabelledCondition(row, header)) [result] = values;
        else if (
            inBand.length === 1 &&
            (row.candidates.includes(inBand[0]) || (row.candidates.length === 0 && (!isMisfit || values.length === 1)))
        )
            [result] = inBand;
        else if (
            ownBand &&
            (inBand.length > 0 ||
                !result ||
                ownBand.otherColumn(result) ||
                (header.layout === 'page' && row.candidates.length > 1))
        )
            result = null;
        else if (isMisfit) result = withSpread(row).length === 1 && withSpread(row)[0] === values[0] ? values[0] : null;
        else if (row.candidates.length > 1) result = row.candidates.find((token) => token === values[usual]);

        for (const token of values) token.columns = columnsFor(token, row, result, header);
        if (result) decide(row, result, limitsOf(row, result, ownBand, header));
        else doubt(row, values);
    }
}

/** The figures settle what the headings left open, and raise a doubt where they go against the headings. */
function checkAgainstFigures(rows, isPlaced) {
    const open = rows.filter((row) => row.choices && !row.isOdd);
    for (const [row, figure] of rivalFigures(rows, isPlaced))
        if (figure && figure !== row.result) doubt(row, [figure, row.result]);
    if (open.length === 0) return;
    // Spaces may or may not keep a text's columns, and without headings a page may hold several tables.
    const isSpaced = rows.every(({ line }) => line.layout === 'text' && line.cells.length > 1);
    const trials = isSpaced || (isPlaced && !rows[0].header) ? [true, false] : [isPlaced];
    const figures = trials.map((own) => measuredFigures(rows, own)).find(({ size }) => size > 0);
    for (const row of open.filter((own) => figures?.get(own))) {
        const limits = isPlaced && row.header ? limitsUnder(row, row.header.columns) : [];
        Object.assign(row, { result: figures.get(row), limits, choices: undefined, isByFigures: true });
    }
}

function readTable(table) {
    const { header } = table[0];
    if (!header) {
        table.forEach(isStaggered(table) ? (row) => doubt(row, valuesOf(row), 'sample') : withoutHeader);
        checkAgainstFigures(
            table,
            table.every(isOnPage) ||
                table.every(({ line }) => line.layout === 'grid' && line.width === table[0].line.width),
        );
        return;
    }
    const keepsEmptyCells =
        table.some(({ line }) => line.layout === 'grid' && line.cells.length < line.width) ||
        table.every(({ line }) => line.width >= header.width);
    const isGridded = ({ line, isUnplaced }) =>
        header.layout === 'grid' &&
        line.layout === 'grid' &&
        !isUnplaced &&
        (keepsEmptyCells || line.width === header.width);
    inGrid(table.filter(isGridded), header);
    const rest = table.filter((row) => !isGridded(row));
    if (header.columns.some(({ role }) => role === 'result'))
        inOrder(rest, { ...header, isPlaced: header.isPlaced && header.layout !== 'grid' });
    else
        rest.forEach((row) =>
            header.columns.some(({ role }) => role === 'limit' || role === 'loq') &&
            !isSigned(valuesOf(row)[0]) &&
            withSpread(row).length === 0
                ? doubt(row, valuesOf(row))
                : withoutHeader(row),
        );
    checkAgainstFigures(
        table.filter((row) => isGridded(row) && !row.isUnread),
        true,
    );
    checkAgainstFigures(rest, rest.every(isOnPage));
}

/** Gives each row its `result` token, and `choices` with a doubt when it could be another. */
export function findResults(rows) {
    const placeOf = ({ role, left }, { isPlaced }) => (isPlaced ? `${role}${Math.round(left)}` : role);
    for (const table of tablesOf(rows, placeOf)) {
        readTable(table);
        for (const { row, choices, reason } of rowsWithSpareFigures(table)) doubt(row, choices, reason);
    }
    for (const row of rows) if (row.choices) row.doubts.add(row.choiceDoubt);
}
