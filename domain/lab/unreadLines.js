// Finds the lines that made no row and may still hold a result. A line's place and shape count before its words.
import {
    GROUP_KINDS,
    hasFigure,
    isBareName,
    isFurniture,
    isInSideColumns,
    isProse,
    LEGEND,
    neighbour,
    NOT_A_RESULT,
    PAGE_NUMBER,
    SENTENCE,
} from './lineKinds.js';
import { lookUp } from './names.js';
import { ELUATE, isSentence } from './notes.js';
import { isRound } from './sideFigures.js';
import { hasType, isSigned, ofType, overlap, valuesOf } from './tokens.js';
import { basesIn } from './unit.js';

const STATES_PH = /\bph[ :=]+(?:di |pari a )?\d/;
const TITLE = /^(?:su|sul|sulla|analisi|parametri|risultati|prove|determinazioni|controll[oi])\b|\bl\/s\b/;
const NEAR = [1, 2, 3, 4, 5];
// These also title the rows of their members.
const TITLE_IDS = ['pcb', 'asbestos', 'xylenes', 'cyanide-salts'];

const isPrecise = (value) => isSigned(value) || /[.,]/.test(value.folded);

const isOfTable = (line) => Boolean(line?.isTaken || line?.isHeader || line?.isUnread);

const isNearRow = (lines, at, step) =>
    NEAR.some((distance) => lines[at + step * distance]?.isTaken || lines[at + step * distance]?.isHeader);

/** A figure, or what may be one that was not understood: "12-15", "3,4a", "<0,5J". */
const isFigure = ({ type, folded }) =>
    type === 'value' || type === 'range' || (type === 'word' && /^\W*\d[\d.,]*[a-z]?\W*$/.test(folded));

/** Whether the line's figures stand as those of a row nearby do: in its columns, or among the same kinds of cell. */
function isShapedLikeRow(line, lines) {
    const shapeOf = ({ rest }) =>
        [...new Set(rest.map((token) => (isFigure(token) ? 'value' : token.type)))]
            .filter((type) => ['value', 'word', 'unit', 'method', 'date'].includes(type))
            .sort()
            .join();
    const figures = line.rest.filter(isFigure);
    const isNumbered = !line.tokens.slice(line.name.end).some(isFigure);
    const isAlike = (near) =>
        line.layout !== 'text' && near.cells.length > 1
            ? figures.some(({ startsCell }) => startsCell) &&
              (shapeOf(near) === shapeOf(line) ||
                  figures.some(
                      (own) => own.startsCell && near.rest.some((other) => isFigure(other) && overlap(own, other) > 0),
                  ))
            : shapeOf(near) === shapeOf(line) &&
              (near.tokens.slice(0, near.name?.start).some(isFigure) || !isNumbered || figures.some(isPrecise));
    return NEAR.flatMap((distance) => [lines[line.at - distance], lines[line.at + distance]]).some(
        (near) => (near?.row || near?.isUnread) && isAlike(near),
    );
}

/** Whether the line, even a sentence, gives the amount or the presence of a listed parameter without quoting its row. */
function tellsOfParameter({ tokens, names, folded }, rowOf, isAmount) {
    if (!isAmount && !ofType(tokens, 'value').some((value) => /^presen|^tracce/.test(value.folded))) return false;
    const digitsOf = (text) => text.replace(/\D/g, '').replace(/^0+|0+$/g, '');
    const figures = (folded.match(/\d[\d.,]*/g) ?? []).map(digitsOf);
    const isQuoted = (parameter) =>
        rowOf.has(parameter) &&
        (!isAmount ||
            valuesOf(rowOf.get(parameter)).some((own) => !isRound(own) && figures.includes(digitsOf(own.folded))));
    return [...names, ...ofType(tokens, 'word')]
        .map(({ text }) => text.length > 2 && lookUp(text.replace(/^\w+['’]|[,.]$/g, '')))
        .some((parameter) => parameter && !isQuoted(parameter));
}

/** Whether the line follows a row, with a name under the heading of names and digits under that of results. */
function continuesTable({ at, layout, header, name, rest, folded }, lines) {
    const isUnder = (role, piece) =>
        header.columns.some((column) => column.role === role && overlap(column, piece) > 0);
    return (
        layout !== 'text' &&
        header?.isPlaced &&
        isOfTable(lines[at - 1]) &&
        !PAGE_NUMBER.test(folded) &&
        isUnder('name', name) &&
        rest.some((token) => token.startsCell && /\d/.test(token.folded) && isUnder('result', token))
    );
}

/** What was not understood as a result becomes part of the name: "Rame in corso", "Telodrin 12,5a". */
function hidesResult({ at, name, tokens }, lines, rowOf) {
    if (name.parameter || ![lines[at - 1], lines[at + 1]].some(isOfTable)) return false;
    const words = tokens.slice(name.start, name.end);
    const starts = [1, 2].map((count) => lookUp(name.text.split(' ', count).join(' ')));
    const isMissing = (own) => own?.cas && !TITLE_IDS.includes(own.id) && !rowOf.has(own);
    return starts.some(isMissing) || words.some((word) => isFigure(word) && /[<,]\d/.test(word.folded));
}

/** A line with a name and a figure is shown, unless it is furniture or prose, or stands away from every table. */
function mayBeResult(line, lines, rowOf) {
    const { at, rest, folded } = line;
    const [values, units] = [ofType(rest, 'value'), ofType(rest, 'unit')];
    const isConcentration = units.some((unit) => /g ?\/|pp[mb]/.test(unit.folded));
    const isAmount = isConcentration || units.some((unit) => unit.folded.includes('%'));
    if (values.length > 0 && tellsOfParameter(line, rowOf, isAmount)) return true;
    const isBetweenRows = [-1, 1].every((step) => lines[at + step]?.isTaken);
    if (values.length > 0 && isConcentration && (isBetweenRows || !SENTENCE.test(folded))) return true;

    const after = line.tokens.slice(line.name.end);
    const isLabelledText = after[0]?.folded === ':' && after[1]?.type === 'word' && !isFigure(after[1]);
    if (isLabelledText || isFurniture(line) || isSentence(line)) return false;
    const isBelowLimit = isOfTable(lines[at - 1]) && values.some((value) => /^[<≤]/.test(value.folded));
    if (isBelowLimit || continuesTable(line, lines) || hidesResult(line, lines, rowOf)) return true;
    const isPlain = after.some(isFigure) && rest.every((token) => token.type !== 'word' || isFigure(token));
    const isTitle = TITLE.test(folded) || (!isPlain && (ELUATE.test(folded) || basesIn(folded).length > 0));
    if (!rest.some(isFigure) || (isTitle && !values.some(isPrecise))) return false;
    const followsRow =
        isOfTable(lines[at - 1]) &&
        lines[at - 1].layout === line.layout &&
        /^[A-Z][a-zA-Z]{3}/.test(line.text) &&
        !isInSideColumns(line);
    const isWord = line.name.start === 0 || /[a-z]{4}/i.test(line.name.text);
    if ((isWord && isShapedLikeRow(line, lines)) || (isPlain && followsRow)) return true;
    const isInTable = line.header && [-1, 1].every((step) => isNearRow(lines, at, step));
    return isInTable && !isProse(line) && values.some((value) => line.cells.length > 1 || isPrecise(value));
}

/** A name with no figure may have lost it. */
function mayLackResult(line, lines, rowOf) {
    const { at, name, rest, folded } = line;
    const { parameter } = name;
    const [above, below] = [-1, 1].map((step) => neighbour(lines, at, step));
    // "al" is a word before it is aluminium.
    if (/^[a-z]{1,2}$/.test(name.text) && !hasType(rest, 'unit')) return false;
    if (folded.includes('=')) {
        // "TOC = carbonio organico totale" is a legend.
        const [term, meaning] = line.text.split('=').map((text) => lookUp(text.trim()));
        return Boolean(term?.cas) && !meaning && !rowOf.has(term);
    }
    if (parameter && !GROUP_KINDS.includes(parameter.kind))
        return !((below?.row || below?.isHeader) && TITLE_IDS.includes(parameter.id) && rest.length === 0);
    // A group's name alone can be a title, but a single determination's cannot.
    const isSingle = parameter?.kind === 'general' || (parameter?.kind === 'hydrocarbon' && /\d/.test(name.text));
    if (isSingle && line.header && isNearRow(lines, at, -1)) return below?.row?.parameter !== parameter;
    const namesBeside = [lines[at - 1], lines[at + 1]].filter((near) => isBareName(near) && near.name.parameter);
    const hasOwnUnit = ofType(rest, 'unit').some(
        (unit) => !/^[([]/.test(unit.folded) && !folded.includes(` in ${unit.folded}`),
    );
    const isAmongUnits = [above, below].some((near) => hasType(near?.rest ?? [], 'unit'));
    return namesBeside.length > (parameter ? 0 : 1) || (hasOwnUnit && isAmongUnits && !SENTENCE.test(folded));
}

function isUnread(line, lines, rowOf) {
    if (STATES_PH.test(line.folded) && !ELUATE.test(line.folded)) return true;
    if (!line.name) {
        const isLoneFigure = (value) => isPrecise(value) || hasType(line.rest, 'unit');
        if (NOT_A_RESULT.test(line.folded) || LEGEND.test(line.folded) || !hasFigure(line) || isInSideColumns(line))
            return false;
        if (ofType(line.rest, 'value').some(isLoneFigure)) return true;
        // Its words stand where no name was expected, and may be one all the same.
        return line.names.some((name) => {
            const rest = line.tokens.filter((_, at) => at < name.start || at >= name.end);
            return (
                name.parameter ||
                (/[a-z]{4}/i.test(name.text) &&
                    [rest, line.rest].some((own) => mayBeResult({ ...line, name, rest: own }, lines, rowOf)))
            );
        });
    }
    if ((line.name.parameter && line.rest.some(isFigure)) || mayBeResult(line, lines, rowOf)) return true;
    return !hasFigure(line) && mayLackResult(line, lines, rowOf);
}

/** Sets `isUnread` on each line that made no row and may still hold a result, so that the user is shown it. */
export function markUnread(lines) {
    const left = lines.filter((line) => !line.isTaken && !line.isHeader);
    const rowOf = new Map(lines.flatMap(({ row }) => (row ? [[row.parameter, row]] : [])));
    // An unread line lends its shape to its neighbours on both sides.
    for (const line of [...left, ...[...left].reverse()]) line.isUnread ||= isUnread(line, lines, rowOf);
}
