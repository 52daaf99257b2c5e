// Finds the parameter's name among the tokens of a line.
import { findParameter, parameterByCas } from './parameters.js';
import { hasType, ofType, overlap } from './tokens.js';

const MAX_WORDS = 16;
const ON_ELUATE =
    /[\s,(-]*(?:(?:nell|sull|dell)['’] ?|(?:in|su|on|da) )?(?:eluat[oei]|leachate|test di cessione)\)?\s*-?/i;
// A column of letters for the accreditation or the site can follow the name.
const ACCREDITATION = / (?:[ABUMN]|ISO|None|NONE)$/;
const APPEARANCE = /^(?:fisico|aspetto|colore|odore)$/;
const METHOD = / \((?:met(?:odo|\.)|UNI|EN|ISO|EPA|APAT|CNR|IRSA|ASTM)\b[^()]*\):?$/;

export const lookUp = (name) =>
    findParameter(name) ?? findParameter(name.replace(ON_ELUATE, ' ').replace(METHOD, '').replace(ACCREDITATION, ''));

const textOf = (tokens) => tokens.map(({ text, isGlued }, at) => (at === 0 || isGlued ? text : ` ${text}`)).join('');

const isNumber = (token) => token.type === 'value' && /^\d+(?:,\d)*$/.test(token.folded);

const isInBrackets = (tokens) => /\([^)]*$/.test(textOf(tokens));

/** Where a run of words that starts at `from` ends. Marks, hyphens and bases between its words belong to it. */
function endOfWords(tokens, from) {
    let end = from + 1;
    for (let at = end; at < tokens.length && tokens[at].cell === tokens[from].cell; at++) {
        const { type, folded, text } = tokens[at];
        // The pH can run on from the sample's description: "Stato fisico: solido pH: 8".
        if (text === 'pH' && tokens[from - 1]?.folded === ':' && APPEARANCE.test(tokens[from - 2]?.folded)) break;
        if (
            type === 'word' ||
            /^\([A-Z]\)$/.test(text) ||
            /secc|dry/.test(type === 'basis' && at === from + 1 ? folded : '')
        )
            end = at + 1;
        else if (type === 'value' && isInBrackets(tokens.slice(from, at)) && tokens[at + 1]?.type === 'word') continue;
        else if (!['dash', 'mark'].includes(type) || folded === ':') break;
    }
    return end;
}

function nameFrom(tokens, from) {
    const named = (start, end) => {
        const text = textOf(tokens.slice(start, end));
        return { text, parameter: end - start > MAX_WORDS ? null : lookUp(text), start, end };
    };
    let name = named(from, endOfWords(tokens, from));
    const [before, after] = [tokens[from - 1], tokens[name.end]];
    const hasOtherValue = ofType(tokens, 'value').length > 1;

    if (before && isNumber(before) && before.cell === tokens[from].cell) {
        const longer = named(from - 1, name.end);
        // A row's number stands in the same place: "6 Cromo" is not Cr VI.
        const isLocant = /^[1-9],/.test(before.folded);
        if (longer.parameter ? isLocant || !name.parameter : isLocant && hasOtherValue && !name.parameter)
            name = longer;
    }
    if (after?.type === 'word') {
        // A wide space can part one name into two cells.
        const longer = named(name.start, endOfWords(tokens, name.end));
        const second = lookUp(textOf(tokens.slice(name.end, longer.end)));
        if (longer.parameter && longer.parameter !== name.parameter && !second?.cas && second !== longer.parameter)
            name = longer;
    } else if (after?.type === 'method' && !name.parameter?.cas && tokens[name.end + 1]?.type === 'word') {
        // A standard can be part of a name: "Total EPA-16 PAHs".
        const longer = named(name.start, endOfWords(tokens, name.end + 1));
        const isSum = /^(?:total[ei]?|sum|somma(?:toria)?)(?: of| di)?$/i.test(name.text);
        if (isSum && tokens[longer.end - 1].cell === tokens[from].cell)
            name = { ...longer, parameter: longer.parameter ?? lookUp(textOf(tokens.slice(name.end + 1, longer.end))) };
    } else if (after && isNumber(after) && name.end === tokens.length - 1 && after.cell === tokens[from].cell) {
        // A congener whose figures are on the next line.
        const longer = named(name.start, tokens.length);
        if (longer.parameter && /^p?(?:cb|bde)$/i.test(name.text)) name = longer;
    } else if (after && isNumber(after) && after.cell === tokens[from].cell && hasOtherValue) {
        const next = tokens[name.end + 1];
        const longer = named(
            name.start,
            next?.type === 'word' && next.cell === after.cell ? endOfWords(tokens, name.end + 1) : name.end + 1,
        );
        const isOwnCell = tokens[longer.end] && tokens[longer.end].cell !== after.cell;
        const isNumbered = /^(?:pcb|bod|bde|pbde)$/i.test(name.text);
        if (
            isOwnCell ||
            (longer.parameter && (!name.parameter || isNumbered)) ||
            (/^p?(?:cb|bde)$/i.test(name.text) &&
                after.folded.length > 1 &&
                next?.type === 'unit' &&
                tokens[name.end + 2]?.type === 'value')
        )
            name = longer;
    }
    return { ...name, left: tokens[name.start].left, right: tokens[name.end - 1].right };
}

const startsName = ({ type, folded }) =>
    (type === 'word' && /[a-z]|\)$|^\d(?:,\d)+-$/.test(folded)) ||
    (type === 'basis' && /secc|dry/.test(folded) && !/^[^([]*[)\]]/.test(folded));

/** Every run of words on a line, as `{ text, parameter, start, end, left, right }`. */
export function namesIn(tokens) {
    const names = [];
    for (let at = 0; at < tokens.length; at++) {
        if (!startsName(tokens[at])) continue;
        const name = nameFrom(tokens, at);
        if (tokens[at].type === 'word' || name.parameter) names.push(name);
        at = name.end - 1;
    }
    return names;
}

const trails = ({ start }, tokens) =>
    hasType(tokens.slice(0, start), 'unit') || ofType(tokens.slice(0, start), 'value').length > 1;

/** Whether a report prints its known names after a unit or several figures, so that unknown ones may stand there too. */
export function doNamesTrail(lines) {
    const named = lines.filter(({ names, tokens }) => names[0]?.parameter?.cas && hasType(tokens, 'value'));
    return 3 * named.filter(({ names, tokens }) => trails(names[0], tokens)).length > named.length;
}

/** The run that names a line's parameter: by its column, by being known, or by standing before the figures. */
export function mainName({ tokens, names, header, layout }, mayTrail) {
    const columns = header?.isPlaced && layout !== 'text' && !header.isDouble ? header.columns : [];
    // A short name can miss its centred heading, and must not give way to a name that follows its figures.
    const followsResult = ({ start }) =>
        names[0].parameter && hasType(tokens.slice(names[0].end, start), 'value') && columns[0].role === 'name';
    const headed = names.filter(
        (name) => columns.some((column) => column.role === 'name' && overlap(column, name) > 0) && !followsResult(name),
    );
    const isLeading = (name) => mayTrail || !trails(name, tokens);
    const isElsewhere = (name) =>
        columns.some((column) => column.role !== 'name' && overlap(column, name) > 0) &&
        columns.some(({ role }) => role === 'name');
    const known = (name) => name.parameter && (name.text.length > 2 || isLeading(name));
    const name =
        headed.find(known) ??
        (layout === 'grid' ? headed[headed.length - 1] : headed[0]) ??
        names.find(
            (own) =>
                known(own) &&
                (own === names[0] ||
                    !isLeading(names[0]) ||
                    (hasType(tokens.slice(own.end), 'value') && !hasType(tokens.slice(0, own.start), 'value', 'unit'))),
        ) ??
        names.find((own) => isLeading(own) && !isElsewhere(own));
    if (!name) return null;
    const cas = name.parameter ? null : ofType(tokens, 'cas')[0];
    return cas ? { ...name, parameter: parameterByCas(cas.folded.replace(/^\D+/, '')) } : name;
}
