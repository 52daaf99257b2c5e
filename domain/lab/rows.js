// Gathers lines into rows: one name with its figures, however they were wrapped.
import { lookUp, mainName } from './names.js';
import { ELUATE, GROUP } from './sections.js';
import { hasType, isSigned, ofType } from './tokens.js';

const MAX_NAME_WORDS = 11;
const NOT_A_RESULT =
    /^(?:pag|page|foglio|mod\b|rev\b|tel|fax|via\b|p\.? ?iva|cod(?:ice|\.)|c\.?e\.?r|e\.?e\.?r|ewc|rapporto|report|certificat|data|date|campion|sample|verbale|committente|client|produttore|ordine|order|lotto|quantita|lab\b|laborator|accettazione|job|project|depth|profondita|n[°.r]|segue|allegato|tab|not[ae]\b|k$|iscri|cap\b|ora\b|temperatura (?:al|di|del|in)\S* ?(?:ricev|arriv|trasp|accett|camp|conserv))/;
const SENTENCE =
    /\b(?:sono|risulta(?:no)?|supera(?:no)?|viene|stat[aei]|is|are|was|were|exceeds?|espress[ei]|pari|corrisponde)\b|^(?:il|la|lo|le|i|gli|the|per|si)\s|^l['’]|\sè\s|(?:confidenza|copertura|probabilità|confidence)/;
const LEACHING_TITLE = /^(?:test|prova|analisi)\b.*(?:cessione|eluat|eluiz|lisciv)/;
const GROUP_KINDS = ['sum', 'hydrocarbon', 'general'];

const hasFigure = (line) => hasType(line.rest, 'value');
const isBareName = (line) => Boolean(line?.name) && !line.isHeader && !line.isTaken && !hasFigure(line);
const isContinuation = (text) => /^(?:\(.*[a-zA-Z]|[a-z]{2}|[aei] |C ?[\d<>≤]|\d+ ?°|[^(]*\)$)/.test(text);
const isUnfinished = (text) =>
    text.split('(').length > text.split(')').length || /(?:[-,+]| (?:di|a|e|come|da|of|and))$/.test(text);
const isProse = ({ folded, name, isPart }) =>
    (LEACHING_TITLE.test(folded) && !/g ?\/ ?(?:l|kg)\b/.test(folded)) ||
    (NOT_A_RESULT.test(folded) && !isPart) ||
    SENTENCE.test(name.text.toLowerCase()) ||
    /\bk ?= ?2|accreditat|subappalt/.test(folded) ||
    name.text.split(' ').length > MAX_NAME_WORDS;
const isLoose = (line) => Boolean(line) && !line.name && !line.isHeader && !line.isTaken;

function withName(line) {
    const main = line.isHeader ? null : mainName(line);
    // What is left of a wrapped method, such as "A2 +".
    const isRemnant = main && !main.parameter && !/[a-z]{4}|\)/i.test(main.text) && hasType(line.tokens, 'method');
    const name = isRemnant && !hasType(line.tokens, 'unit') ? null : main;
    const before = name ? line.tokens.slice(0, name.start) : [];
    const rest = name ? [...before, ...line.tokens.slice(name.end)] : line.tokens;
    const isNumbered =
        before[0]?.type === 'value' && /^\d+(?:\.\d+)?$/.test(before[0].folded) && !hasType(before, 'unit');
    const dropsNumber =
        isNumbered &&
        line.layout !== 'grid' &&
        (hasType(rest.slice(1), 'value') || (hasType(rest, 'unit') === false && !name.parameter));
    const leading = line.header?.columns.findIndex(({ role }) => role === 'name') ?? 0;
    const resultLeads = line.header?.columns.slice(0, Math.max(leading, 0)).some(({ role }) => role === 'result');
    return Object.assign(line, { name, rest: dropsNumber && !resultLeads ? rest.slice(1) : rest });
}

/** Two tables side by side, or a sentence of results, hold a second known name after the first one's figure. */
function splitAtNames(line) {
    if (line.isHeader) return [line];
    const starts = [0];
    for (const name of line.names) {
        const isKnown = name.parameter
            ? name.text.length > 2 || (name.parameter.id === 'ph' && name.start === line.tokens.length - 2)
            : line.header?.isDouble && name.text.length > 3;
        const since = line.tokens.slice(starts[starts.length - 1], name.start);
        const follows = since.some(
            (token, at) => token.type === 'value' && hasType(since.slice(0, at), 'word', 'basis'),
        );
        if (isKnown && follows && hasType(line.tokens.slice(name.end), 'value')) starts.push(name.start);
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

/** The nearest line in a direction that holds a name or a figure. */
function neighbour(lines, from, step) {
    for (let at = from + step; lines[at] && Math.abs(at - from) <= 8; at += step) {
        if (lines[at].isHeader || lines[at].name || hasFigure(lines[at])) return lines[at];
    }
    return null;
}

/** Whether figures on a line of their own come after their name (1), before it (-1), or could do either (0). */
function nameOrder(lines) {
    const isOrphan = (line) => isLoose(line) && hasFigure(line);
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
    if (after < before || (isKnown(first) && after === before)) return 1;
    return 2 * before < after && !isKnown(first) ? -1 : 0;
}

function take(row, line, tokens = []) {
    line.isTaken = true;
    row.lines.push(line);
    row.tokens.push(...tokens.map((token) => ({ ...token, isWrapped: true })));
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

function addWrappedName(row, lines, first, last) {
    const isBeside = (line) =>
        line.layout !== 'grid' &&
        (line.layout !== 'page'
            ? (line.name.start <= 1 && line.name.left < row.left + 8) || Math.abs(line.name.left - row.left) < 3
            : line.name.left < row.left + 25);
    // Another column's wrapped text can stand between the lines of a name.
    const isBetween = (line) => line.layout === 'text' && isLoose(line) && !hasFigure(line) && line.cells[0].left > 0;
    const above = lines.slice(Math.max(0, first - 3), first).findLast((line) => !isBetween(line));
    if (isBareName(above) && isBeside(above) && !isProse(above)) {
        const text = `${above.name.text} ${row.name}`;
        const joined = lookUp(text);
        const completes =
            joined &&
            joined !== above.name.parameter &&
            joined !== row.parameter &&
            (!row.parameter || isContinuation(row.name));
        const isEnding = joined && isContinuation(row.name) && (!row.parameter || joined === row.parameter);
        if (completes || isEnding || isUnfinished(above.name.text)) joinName(row, above, text);
    }
    for (const below of lines.slice(last + 1, last + 4)) {
        if (isBetween(below)) continue;
        const closes = isUnfinished(row.name) && below.name?.text.endsWith(')') && !hasType(below.rest, 'unit');
        if (!closes && (!isBareName(below) || !isBeside(below) || isProse(below))) break;
        const text = `${row.name}${/\S-$/.test(row.name) ? '' : ' '}${below.name.text}`;
        const joined = lookUp(text);
        const completes =
            joined &&
            (joined !== row.parameter || joined.cas) &&
            (!below.name.parameter || isContinuation(below.name.text));
        const runsOn =
            isContinuation(below.name.text) &&
            !/^\(?(?:segue|continu|not[ae]\b)/i.test(below.text) &&
            (!below.name.parameter || joined === row.parameter) &&
            !hasType(below.rest, 'method');
        if (!completes && !runsOn && !isUnfinished(row.name)) break;
        joinName(row, below, text);
    }
}

/** A unit, a basis or an uncertainty that fell onto the line above or below. */
function addWrappedTokens(row, lines, first, last) {
    const isInProse = (line, { cell }) => ofType(line.rest, 'word').filter((word) => word.cell === cell).length > 1;
    const wanted = (line) =>
        line.rest
            .filter(({ type }) => type === 'basis' || (type === 'unit' && !hasType(row.tokens, 'unit')))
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
            (/^su[l ]/.test(below.folded) && below.text === below.text.toUpperCase())
        )
            break;
        if (wanted(below).length > 0) take(row, below, wanted(below));
    }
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
    const owner = neighbour(lines, at, order < 0 ? 1 : -1);
    if (!isBareName(owner) || (!owner.name.parameter && isProse(owner))) return null;
    const from = owner.at;
    if (!owner.name.parameter && !lines.slice(from, at + 3).some((near) => hasType(near.rest, 'unit'))) return null;
    const row = rowOf(line, owner.name);
    let last = Math.max(at, from);
    if (
        order >= 0 &&
        line.layout !== 'page' &&
        line.rest.filter(({ type }) => type === 'value' || type === 'unit').length === 1
    ) {
        while (isLoose(lines[last + 1])) last++;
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
    if (hasType(line.rest, 'unit') || ofType(line.rest, 'value').some((value) => /^[<≤]/.test(value.folded)))
        return true;
    const isUnitless = (near) =>
        near?.name?.parameter && hasFigure(near) && !hasType(near.rest, 'unit') && near.name.parameter.id !== 'ph';
    const isNear = lines.slice(Math.max(0, at - 6), at + 7).some(isUnitless);
    return isNear && name.length > 2 && (line.cells.length > 1 || !hasType(line.rest, 'word', 'date'));
}

/** Whether a line that made no row may still hold a result, so that the user must be shown it. */
function isUnread(line, lines, at) {
    if (line.isTaken || line.isHeader) return false;
    const values = ofType(line.rest, 'value');
    if (!line.name)
        return (
            !NOT_A_RESULT.test(line.folded) &&
            values.some((value) => isSigned(value) || /[.,]/.test(value.folded) || hasType(line.rest, 'unit'))
        );
    const { parameter } = line.name;
    if (parameter && !GROUP_KINDS.includes(parameter.kind))
        return (
            !(
                neighbour(lines, at, 1)?.row &&
                parameter.id.match(/^(?:pcb|asbestos|xylenes|cyanide-salts)$/) &&
                line.rest.length === 0
            ) && !line.folded.includes('=')
        );
    if (values.length > 0) {
        const isConcentration = ofType(line.rest, 'unit').some(({ folded }) => /g ?\/|pp[mb]/.test(folded));
        return (
            isConcentration &&
            (line.tokens.some(({ type, text }) => type === 'word' && text.length > 2 && lookUp(text)) ||
                !SENTENCE.test(line.folded))
        );
    }
    const hasOwnUnit = ofType(line.rest, 'unit').some(({ folded }) => !/^[([]/.test(folded));
    const isAmongNames =
        [lines[at - 1], lines[at + 1]].filter((near) => isBareName(near) && near.name.parameter).length >
        (parameter ? 0 : 1);
    const isListed =
        hasType(neighbour(lines, at, 1)?.rest ?? [], 'unit') || hasType(neighbour(lines, at, -1)?.rest ?? [], 'unit');
    const hasOddFigure = line.rest.some(
        ({ type, folded }) => type === 'range' || (type === 'word' && /^[<>-]?\d/.test(folded)),
    );
    return (
        isAmongNames ||
        (Boolean(parameter) && hasOddFigure) ||
        (hasOwnUnit && isListed && !SENTENCE.test(line.folded) && !line.folded.includes('='))
    );
}

/** A row that may have been cut short: figures follow it that belong to no name, or its unknown name may be a part. */
function addCutDoubts(lines) {
    const isStray = (line) =>
        isLoose(line) && hasFigure(line) && !NOT_A_RESULT.test(line.folded) && !hasType(line.rest, 'note');
    const isFragment = (line) =>
        isBareName(line) && !isProse(line) && !GROUP.test(line.folded) && !ELUATE.test(line.folded);
    const rows = lines.flatMap((line) => line.row ?? []);
    const spans = rows.map((row) => row.lines.map(({ at }) => at));
    const strays = spans.map((span) => neighbour(lines, Math.max(...span), 1)).map((line) => isStray(line) && line);
    const areRowsCut = strays.filter(Boolean).length > Math.max(2, rows.length / 4);
    rows.forEach((row, index) => {
        if (row.line.layout === 'grid') return;
        if (areRowsCut || strays[index].isUnread) row.doubts.add('column');
        const beside = [lines[Math.min(...spans[index]) - 1], lines[Math.max(...spans[index]) + 1]];
        if (!row.parameter && (isUnfinished(row.name) || /^[^(]*\)/.test(row.name) || beside.some(isFragment)))
            row.doubts.add('name');
    });
}

/** Returns the lines, each with its `row` if it holds one's figures, or `isUnread` if it might. */
export function findRows(allLines) {
    const lines = allLines.flatMap(splitAtNames).map(withName);
    lines.forEach((line, at) => (line.at = at));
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
    lines.forEach((line, at) => (line.isUnread = isUnread(line, lines, at)));
    addCutDoubts(lines);
    return lines;
}
