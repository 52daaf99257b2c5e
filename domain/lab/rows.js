// Gathers lines into rows: one name with its figures, however they were wrapped.
import { foldText } from '../text.js';
import { addCutDoubts } from './cutRows.js';
import { phrasesIn } from './headings.js';
import { GROUP_KINDS, hasFigure, isBareName, isLoose, isProse, neighbour } from './lineKinds.js';
import { doNamesTrail, lookUp, mainName } from './names.js';
import { areOfOneSeries } from './sideFigures.js';
import { hasType, ofType, overlap } from './tokens.js';
import { markUnread } from './unreadLines.js';
import { addBasesUnderUnits, addWrappedName, addWrappedTokens, take } from './wrappedRows.js';

function withName(line, mayTrail) {
    const main = line.isHeader ? null : mainName(line, mayTrail);
    // What is left of a wrapped method, such as "A2 +".
    const isRemnant = main && !main.parameter && !/[a-z]{4}|\)/i.test(main.text) && hasType(line.tokens, 'method');
    const name = isRemnant && !hasType(line.tokens, 'unit') ? null : main;
    const before = name ? line.tokens.slice(0, name.start) : [];
    const rest = name ? [...before, ...line.tokens.slice(name.end)] : line.tokens;
    return Object.assign(line, { name, rest });
}

/** A figure before a name is the row's number or code only if a row nearby continues its series. */
function dropRowNumbers(lines) {
    const numbered = lines.filter(({ name, tokens, layout, header }) => {
        const leading = header?.columns.slice(
            0,
            Math.max(
                0,
                header.columns.findIndex(({ role }) => role === 'name'),
            ),
        );
        return (
            layout !== 'grid' &&
            name?.start > 0 &&
            /^\d+(?:\.\d+)?$/.test(tokens[0].folded) &&
            !hasType(tokens.slice(0, name.start), 'unit') &&
            !leading?.some(({ role }) => role === 'result')
        );
    });
    const continued = numbered.filter((line, at) =>
        [numbered[at - 1], numbered[at + 1]].some((near) => near && areOfOneSeries(line.tokens[0], near.tokens[0])),
    );
    const isMeasured = ({ folded }) => /^[<≤]|^\d+,\d+$/.test(folded);
    const measured = lines.filter(
        ({ name, tokens }) => name?.parameter && tokens.slice(0, name.start).some(isMeasured),
    );
    if (2 * continued.length <= numbered.length || measured.length > numbered.length / 10) return;
    for (const line of numbered) {
        const { name, rest, header } = line;
        const hasColumn = header?.columns.findIndex(({ role }) => role === 'name') > 0;
        if (hasColumn || hasType(rest.slice(1), 'value') || !(hasType(rest, 'unit') || name.parameter))
            line.rest = rest.slice(1);
    }
}

const isUnderNameHeading = (name, { header, layout }) =>
    layout !== 'text' &&
    header?.isPlaced &&
    header.columns.filter(({ role }) => role === 'name').length === 1 &&
    header.columns.some(
        (column) =>
            ['name', 'compound'].includes(column.role) && overlap(column, name) > 0 && column !== header.columns[0],
    );

const isPercentage = (tokens) =>
    ofType(tokens.filter(({ type }) => type !== 'mark').slice(0, 2), 'unit')[0]?.folded.includes('%') &&
    !hasType(tokens.slice(0, 2), 'spread');

/** Two tables side by side, or a sentence of results, hold a second known name after the first one's figure. */
function splitAtNames(line) {
    if (line.isHeader) return [line];
    const starts = [0];
    for (const name of line.names) {
        const since = line.tokens.slice(starts[starts.length - 1], name.start);
        const next = line.tokens
            .slice(name.end)
            .filter(({ type }) => type !== 'mark')
            .slice(0, 2);
        const hasOwnAmount = [since, next].every((own) => hasType(own, 'unit') && hasType(own, 'value'));
        const isKnown = name.parameter
            ? name.text.length > 2 ||
              (name.parameter.id === 'ph' && name.start === line.tokens.length - 2) ||
              (name.text.length === 2 &&
                  name.parameter !== line.names[0].parameter &&
                  (hasOwnAmount || line.names[0].text.length < 3))
            : name.text.length > 3 &&
              (line.header?.isDouble ||
                  (hasOwnAmount && !line.header && phrasesIn(foldText(name.text))[0]?.role === 'other'));
        const follows = since.some(
            (token, at) => token.type === 'value' && hasType(since.slice(0, at), 'word', 'basis'),
        );
        // An export's row can start with the sample's description and the test's number.
        const isAfterLabels =
            line.layout === 'grid' &&
            !line.header?.isDouble &&
            line.header?.columns.some((column) => column.role === 'name' && overlap(column, name) > 0) &&
            !hasType(since, 'unit') &&
            line.names.find((own) => own.parameter) === name;
        if (
            isKnown &&
            // "Sostanza secca" after a result is its basis, unless a percentage follows.
            (line.tokens[name.start].type !== 'basis' ||
                line.header?.isDouble ||
                isPercentage(line.tokens.slice(name.end))) &&
            follows &&
            !isAfterLabels &&
            !isUnderNameHeading(name, line) &&
            hasType(line.tokens.slice(name.end), 'value')
        )
            starts.push(name.start);
    }
    if (starts.length === 1) return [line];
    return starts.map((start, at) => {
        const end = starts[at + 1] ?? line.tokens.length;
        const names = line.names
            .filter((name) => name.start >= start && name.start < end)
            .map((name) => ({ ...name, start: name.start - start, end: name.end - start }));
        const isExtra = at > 0 && Boolean(line.header) && !line.header.isDouble;
        return {
            ...line,
            tokens: line.tokens.slice(start, end),
            names,
            layout: at > 0 || line.header?.isDouble ? 'text' : line.layout,
            isExtra,
            isPart: true,
        };
    });
}

/** Whether figures on a line of their own come after their name (1), before it (-1), or could do either (0). */
function nameOrder(lines) {
    const isOrphan = (line) => isLoose(line) && hasFigure(line) && line.tokens[0].type !== 'mark';
    const isKnown = (line) => isBareName(line) && Boolean(line.name.parameter);
    const orphans = new Set(lines.filter((line) => isOrphan(line) && hasType(line.rest, 'unit')));
    if (orphans.size < 2 || lines[0].layout === 'page') return 1;
    // In a run of names and figures both orders fit, except at its ends and beside its titles.
    const misfits = (step) =>
        lines.filter((line, at) =>
            isKnown(line)
                ? !isOrphan(neighbour(lines, at, step))
                : orphans.has(line) && !isKnown(neighbour(lines, at, -step)),
        ).length;
    const [after, before] = [misfits(1), misfits(-1)];
    const first = lines.find((line) => line.header && (isKnown(line) || orphans.has(line)));
    if (2 * before < after) return isKnown(first) ? 0 : -1;
    return after < before || isKnown(first) ? 1 : 0;
}

function rowOf(line, name) {
    line.isTaken = true;
    return {
        line,
        lines: [line],
        header: line.header,
        name: name.text,
        parameter: name.parameter,
        left: name.left,
        tokens: [...line.rest],
        doubts: new Set(line.isExtra ? ['name'] : []),
    };
}

/** Figures with no name on their line take the name next to them. A paste can give each cell a line of its own. */
function rowOfLooseFigures(lines, at, order) {
    const line = lines[at];
    // A raised footnote mark can be copied with the figures, a line above its name.
    const isOverName = line.tokens[0].type === 'mark' && !isBareName(neighbour(lines, at, -1));
    const owner = neighbour(lines, at, order < 0 || isOverName ? 1 : -1);
    if (!isBareName(owner) || (!owner.name.parameter && isProse(owner))) return null;
    const from = owner.at;
    if (!owner.name.parameter && !lines.slice(from, at + 3).some((near) => hasType(near.rest, 'unit'))) return null;
    const row = rowOf(line, owner.name);
    let last = Math.max(at, from);
    if (from < at && line.layout !== 'page' && ofType(line.rest, 'value').length === 1) {
        const runsOn = (next) =>
            isLoose(next) &&
            !/\S ?= ?[a-z]/.test(next.folded) &&
            ![line, next].every(({ rest }) => hasType(rest, 'unit'));
        while (runsOn(lines[last + 1])) last++;
        const between = lines.slice(from + 1, last + 1);
        between.forEach((other) => other !== line && take(row, other));
        row.tokens = between.flatMap((other) => other.rest);
        row.isUnplaced = true;
        const previous = lines[from - 1];
        // Several names in a row, then figures: the text was copied column by column.
        if (
            (isBareName(previous) && previous.name.parameter && !GROUP_KINDS.includes(previous.name.parameter.kind)) ||
            ofType(row.tokens, 'unit').length > 2
        )
            row.doubts.add('column');
    }
    row.tokens.unshift(
        ...owner.rest
            .filter(({ type }) => ['unit', 'basis', 'sign'].includes(type))
            .map((token) => ({ ...token, isWrapped: true })),
    );
    take(row, owner);
    if (order === 0) row.doubts.add('name');
    return { row, first: Math.min(at, from), last };
}

function looksLikeResult(line, lines, at) {
    if (line.name.parameter) return true;
    const name = line.name.text.toLowerCase();
    if (isProse(line)) return false;
    const [above, below] = [lines[at - 1], lines[at + 1]].map((near) => (isBareName(near) ? near.name.text : ''));
    if (lookUp(`${above} ${name}`)?.cas || lookUp(`${name} ${below}`)?.cas) return true;
    if (hasType(line.rest, 'unit', 'spread') || ofType(line.rest, 'value').some((value) => /^[<≤]/.test(value.folded)))
        return true;
    const isUnitless = (near) =>
        near?.name?.parameter && hasFigure(near) && !hasType(near.rest, 'unit') && near.name.parameter.id !== 'ph';
    const isNear = lines.slice(Math.max(0, at - 6), at + 7).some(isUnitless);
    return isNear && name.length > 2 && (line.cells.length > 1 || !hasType(line.rest, 'word', 'date'));
}

/** Returns the lines, each with its `row` if it holds one's figures, or `isUnread` if it might. */
export function findRows(allLines) {
    const mayTrail = doNamesTrail(allLines);
    const lines = allLines.flatMap(splitAtNames).map((line) => withName(line, mayTrail));
    lines.forEach((line, at) => (line.at = at));
    dropRowNumbers(lines);
    const order = nameOrder(lines);
    lines.forEach((line, at) => {
        if (line.isTaken || line.isHeader || !hasFigure(line)) return;
        const found = line.name
            ? looksLikeResult(line, lines, at) && { row: rowOf(line, line.name), first: at, last: at }
            : rowOfLooseFigures(lines, at, order);
        if (!found) return;
        const { row, first, last } = found;
        if (order >= 0) addWrappedName(row, lines, first, last);
        addWrappedTokens(row, lines, first, last);
        line.row = row;
    });
    addBasesUnderUnits(lines);
    markUnread(lines);
    addCutDoubts(lines);
    return lines;
}
