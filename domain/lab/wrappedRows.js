// Adds to a row the parts of its name and unit that stand on the lines around it.
import { hasFigure, isBareName, isContinuation, isLoose, isProse, isUnfinished, LEACHING_TITLE } from './lineKinds.js';
import { lookUp } from './names.js';
import { isSentence } from './notes.js';
import { hasType, ofType, overlap } from './tokens.js';

const MAX_WRAPPED_LINES = 2;

const asWrapped = (token) => ({ ...token, isWrapped: true });

export function take(row, line, tokens = []) {
    line.isTaken = true;
    row.lines.push(line);
    row.tokens.push(...tokens.map(asWrapped));
}

function joinName(row, line, text) {
    const parameter = lookUp(text);
    if (row.parameter && !parameter && !/^\(/.test(line.name.text)) row.doubts.add('name');
    Object.assign(row, { name: text, parameter: parameter ?? row.parameter });
    take(
        row,
        line,
        line.rest.filter(({ type }) => type === 'unit' || type === 'basis'),
    );
}

export function addWrappedName(row, lines, first, last) {
    const isBeside = (line) =>
        line.layout !== 'grid' &&
        (line.layout !== 'page'
            ? (line.name.start <= 1 && line.name.left < row.left + 8) || Math.abs(line.name.left - row.left) < 3
            : line.name.left < row.left + 25);
    // Another column's wrapped text can stand between the lines of a name.
    const isBetween = (line) => line.layout === 'text' && isLoose(line) && !hasFigure(line) && line.cells[0].left > 0;
    const above = lines.slice(Math.max(0, first - 3), first).findLast((line) => !isBetween(line));
    if (isBareName(above) && isBeside(above) && !LEACHING_TITLE.test(above.folded)) {
        const text = `${above.name.text} ${row.name}`;
        const joined = lookUp(text);
        const completes =
            joined &&
            joined !== above.name.parameter &&
            joined !== row.parameter &&
            (!row.parameter || isContinuation(row.name) || !above.name.parameter);
        const isEnding = joined && isContinuation(row.name) && (!row.parameter || joined === row.parameter);
        const below = lines[last + 1];
        const isMiddle =
            !joined && isContinuation(row.name) && isBareName(below) && lookUp(`${text} ${below.name.text}`);
        if (completes || isEnding || isMiddle || isUnfinished(above.name.text)) joinName(row, above, text);
    }
    for (const below of lines.slice(last + 1, last + 4)) {
        if (isBetween(below)) continue;
        const closes =
            isUnfinished(row.name) &&
            below.name?.text.endsWith(')') &&
            !hasType(below.rest, 'unit') &&
            !ofType(below.rest, 'value').some(({ folded }) => /[<,]/.test(folded));
        if (!closes && (!isBareName(below) || !isBeside(below) || LEACHING_TITLE.test(below.folded))) break;
        const text = `${row.name}${/\S-$/.test(row.name) ? '' : ' '}${below.name.text}`;
        const joined = lookUp(text);
        const completes =
            joined &&
            (joined !== row.parameter || joined.cas) &&
            (!below.name.parameter || !row.parameter || isContinuation(below.name.text));
        if (
            (isProse(below) && !joined?.cas) ||
            (isSentence(below) && !isUnfinished(row.name) && joined === row.parameter)
        )
            break;
        // A line that adds nothing to this name may be another, or start that of the figures under it.
        const next = lines[below.at + 1];
        const isWhole = joined === row.parameter && !isUnfinished(row.name) && !isContinuation(below.name.text);
        if (isWhole && ((isLoose(next) && hasFigure(next)) || /^[A-Z][a-z]{2,} /.test(below.text))) break;
        const runsOn =
            isContinuation(below.name.text) &&
            !/^\(?(?:segue|continu|not[ae]\b)/i.test(below.text) &&
            (!below.name.parameter || joined === row.parameter) &&
            (!hasType(below.rest, 'method') || (below.layout === 'page' && Boolean(joined)));
        if (!completes && !runsOn && !isUnfinished(row.name)) break;
        joinName(row, below, text);
    }
}

/** A unit, a basis or an uncertainty that fell onto the line above or below. */
export function addWrappedTokens(row, lines, first, last) {
    const isInProse = (line, { cell }) => ofType(line.rest, 'word').filter((word) => word.cell === cell).length > 1;
    const wanted = (line) =>
        line.rest
            .filter(
                ({ type }) =>
                    type === 'basis' || type === 'quoted' || (type === 'unit' && !hasType(row.tokens, 'unit')),
            )
            .filter((token) => !isInProse(line, token));
    const above = lines[first - 1];
    if (isLoose(above) && !hasFigure(above) && above.layout !== 'grid' && hasType(wanted(above), 'unit'))
        take(row, above, wanted(above));
    for (const below of lines.slice(last + 1, last + 4)) {
        if (below.isTaken) continue;
        if (
            !isLoose(below) ||
            hasFigure(below) ||
            below.layout === 'grid' ||
            (/\bS[Uu](?:[Ll]| )/.test(below.text) && below.cells.length === 1 && !hasType(below.rest, 'unit'))
        )
            break;
        if (wanted(below).length > 0) take(row, below, wanted(below));
    }
}

/** In a tight table a basis wraps beside the other cells' second lines, whatever those hold. It stands under its unit. */
export function addBasesUnderUnits(lines) {
    let [row, unit] = [];
    for (const line of lines) {
        const isWrap = unit && line.row && !hasType(line.row.tokens, 'unit');
        if ((line.row && !isWrap) || line.isHeader)
            [row, unit] = [line.row, line.row && ofType(line.row.tokens, 'unit')[0]];
        else if (unit && line.layout === 'page' && line.at - row.line.at <= MAX_WRAPPED_LINES) {
            const bases = ofType(line.tokens, 'basis').filter(
                (token) => overlap(token, unit) > 0 && line.cells[token.cell].text.startsWith(token.text),
            );
            row.tokens.push(...bases.map(asWrapped));
        }
    }
}
