// Turns rows into readings: a value, a unit and a basis, with a doubt for whatever the report does not decide.
import { foldText } from '../text.js';
import { isEluate } from './eluate.js';
import { flaggedBases } from './flags.js';
import { headingOver } from './header.js';
import { phrasesIn } from './headings.js';
import { ELUATE } from './notes.js';
import { parameterById } from './parameters.js';
import { hasCheckCode } from './samples.js';
import { QUALITY_CONTROL } from './sections.js';
import { straySign } from './straySign.js';
import { hasType, ofType, overlap } from './tokens.js';
import { basesIn, readUnit, UNIT } from './unit.js';
import { NUMBER, readValue } from './value.js';

const TWO_READINGS = /^\D*[1-9]\d{0,2}[.,]\d{3}$/;
const DRYING = /secc|\bdry/;
const DITTO = /^(?:["“”〃]|''|idem)$/;

/** The decimal mark that the results, their uncertainties and their limits agree on, or null. */
function decimalMarkOf(rows) {
    const results = rows.map((row) => row.result.folded);
    const beside = rows
        .flatMap((row) => [...ofType(row.tokens, 'spread'), ...row.limits.map(({ item }) => item)])
        .map(({ folded }) => folded);
    const marksIn = (texts) =>
        new Set(
            texts
                .filter((text) => !TWO_READINGS.test(text))
                .flatMap(
                    (text) =>
                        /^\D*\d*(?:[.,]\d{3}(?=[.,]\d))?([.,])\d+(?:e.*)?\D*$/.exec(
                            text.replace(/^\D*\d+([.,])\d{3}\1.*/, ''),
                        )?.[1] ?? [],
                ),
        );
    const marks = marksIn(results).size > 0 ? marksIn(results) : marksIn(beside);
    return marks.size === 1 ? [...marks][0] : null;
}

const resultHeading = ({ header, result }) => {
    const headings = header?.columns.filter(({ role }) => role === 'result') ?? [];
    return (headings.find((heading) => overlap(heading, result) > 0) ?? headings[0])?.text ?? '';
};

function unitOf(row, doubts) {
    const { tokens, result, header } = row;
    const hasUnitColumn = header?.columns.some(({ role }) => role === 'unit');
    const all = ofType(tokens, 'unit');
    const follows = (token) =>
        tokens
            .slice(0, tokens.indexOf(token))
            .filter(({ type }) => type !== 'spread' && type !== 'mark')
            .pop();
    const isOfOtherFigure = (token) =>
        !token.isWrapped &&
        follows(token)?.type === 'value' &&
        follows(token) !== result &&
        (token.isGlued ||
            (follows(token).cell === token.cell && !hasUnitColumn) ||
            (token.folded === '%' && all.length > 1));
    const units = all.filter((token) => !isOfOtherFigure(token));
    const token = units.find((own) => follows(own) === result && own.cell === result.cell) ?? units[0];
    if (token) {
        const read = (own) => readUnit(own.text) ?? { unit: own.text, basis: null };
        const isSecond = units.some((other) => read(other).unit !== read(token).unit && other.folded !== '%');
        if (isSecond && follows(token) !== result) doubts.add('unit');
        // A percentage beside a concentration is more often an uncertainty or a recovery.
        if (token.folded === '%' && all.some((other) => read(other).unit !== '%')) doubts.add('unit');
        return read(token);
    }
    const inText = (text) => readUnit(new RegExp(`(?:^|[^a-z])(${UNIT})(?![a-z])`).exec(text)?.[1] ?? '');
    const unitHeading = header?.columns.find(({ role }) => role === 'unit')?.text ?? '';
    const stated = inText(foldText(row.name)) ?? inText(resultHeading(row)) ?? inText(unitHeading);
    // A unit that could not be read must not give way to the one in a heading.
    if (
        tokens.some(({ type, folded }) => type === 'word' && /[a-z]\/[a-z]/.test(folded)) ||
        (!stated && all.some((own) => !follows(own)?.isPercent))
    )
        doubts.add('unit');
    if (!stated && row.stated.isUnitUnclear) doubts.add('unit');
    return { unit: stated?.unit ?? row.stated.unit ?? null, basis: null, isInherited: true };
}

/** A word after the unit or in a column of bases, or one about drying, that names no basis known here. */
function hasUnknownBasis(row) {
    const { tokens, parameter, header, line } = row;
    if (parameter?.kind === 'condition') return false;
    const column = header?.columns.find(({ text }) => /^bas(?:e|is)\b|^riferito a$/.test(text));
    const isUnknown = (token, at) => {
        const followsUnit = tokens[at - 1]?.cell === token.cell && /kg$/.test(tokens[at - 1].folded);
        const isAbbreviation = /^\(?(?:[a-z]{1,4}\.)+[a-z]{0,4}\)?$/i.test(token.text);
        const isInColumn =
            column &&
            (line.layout === 'text' ? token.type === 'word' : overlap(column, token) > 0 && /\w/.test(token.folded));
        return isInColumn || (token.type === 'word' && (DRYING.test(token.folded) || (followsUnit && isAbbreviation)));
    };
    return tokens.some(isUnknown) || DRYING.test(resultHeading(row));
}

function basisOf(row, own, doubts) {
    const name = row.parameter?.kind === 'condition' || /^resid/i.test(row.name) ? '' : row.name;
    const onRow = new Set(
        [
            own.basis ?? [],
            flaggedBases(row),
            ...[name, ...ofType(row.tokens, 'basis').map(({ text }) => text)].map((text) => basesIn(foldText(text))),
        ].flat(),
    );
    const headings = [resultHeading(row), row.header?.columns.find(({ role }) => role === 'unit')?.text ?? ''];
    const bases = onRow.size > 0 ? [...onRow] : basesIn(headings.join(' ').replace(/kg(?=[a-z])/, 'kg '));
    if (bases.length > 1 || (bases.length === 0 && row.stated.isBasisUnclear && row.parameter?.kind !== 'condition'))
        doubts.add('basis');
    if (bases.length === 0 && !row.stated.basis && hasUnknownBasis(row)) doubts.add('basis');
    return bases[0] ?? row.stated.basis ?? 'asReceived';
}

/** Quantification limits that the row itself labels, as `{ item, column }`. */
const quotedLimits = ({ tokens }) =>
    ofType(tokens, 'quoted')
        .filter(({ folded }) => phrasesIn(folded)[0]?.role === 'loq')
        .map(({ folded }) => ({
            item: { folded: new RegExp(NUMBER).exec(folded.replace(/^\D+/, ''))[0] },
            column: { text: folded },
        }));

function valueOf(row, { decimalMark, groupsThousands, spacesThousands }, doubts) {
    const read = ({ folded }) => {
        const text = folded.replace(/\t/g, ' ');
        const value = readValue(text, decimalMark);
        const isGrouped = TWO_READINGS.test(text) && !text.includes(decimalMark);
        if (value.error === 'ambiguous' || (isGrouped && !groupsThousands)) doubts.add('number');
        return value.error === 'ambiguous' ? readValue(text, ',') : value;
    };
    const { error, value = null, sign: printedSign = '<' } = read(row.result);
    if (error) doubts.add(error === 'undetermined' ? 'undetermined' : 'number');
    const at = row.tokens.indexOf(row.result);
    const pairs = [row.tokens.slice(at, at + 2), row.tokens.slice(Math.max(0, at - 1), at + 1)];
    if (row.tokens.some(isPieceOfNumber)) doubts.add('number');
    if (spacesThousands && pairs.some(isSpacedPair)) doubts.add('number');

    const stray = printedSign === '=' && straySign(row);
    if (stray && !stray.isSure) doubts.add('sign');
    const sign = stray?.isSure ? stray.sign : printedSign;
    if (sign === '>' && row.parameter?.kind !== 'general') doubts.add('unbounded');
    if (value !== null || sign !== '<') return { value, sign };

    const isDetection = (text) => /l\.?o?\.?[dr]\b|d\.?l|rilev|detect/.test(text);
    const limits = row.limits.length > 0 ? row.limits : quotedLimits(row);
    const named =
        limits.length > 1
            ? limits.filter(({ column }) => isDetection(column.text) === isDetection(row.result.folded))
            : limits;
    const citesLimit = /^[<i]/.test(row.result.folded);
    const mayHaveLimit =
        ofType(row.tokens, 'value').length > 1 &&
        (citesLimit ||
            !row.header ||
            [...row.header.columns, ...row.header.floating].some(({ role }) => role === 'loq'));
    if (named.length === 1 ? !citesLimit && (limits.length > 1 || /^a/.test(row.result.folded)) : mayHaveLimit)
        doubts.add('limit');
    return { value: named.length > 0 ? (read(named[0].item).value ?? null) : null, sign };
}

/** What is left of a number that was not read whole: "1,32×10", "× 10", "E-03", or the power in "10³". */
const isPieceOfNumber = ({ type, folded, isGlued }, at, tokens) =>
    (type === 'word' &&
        /^[<>≤]?\d[\d.,]*(?:[x×·]|\^|e[-+]?$|[.,]$)|^[x×·](?:10|$)|^e[-+]?\d{1,2}$|^10\^/.test(folded) &&
        (folded !== 'x' || tokens[at + 1]?.folded.startsWith('10'))) ||
    (/^(?:,\d+|[.,])$/.test(folded) &&
        tokens[at - 1]?.type === 'value' &&
        tokens[at - 1].cell === tokens[at].cell &&
        (type === 'value' || tokens[at + 1]?.type === 'value')) ||
    (isGlued && /^[¹²³]/.test(folded) && tokens[at - 1]?.folded === '10');

const isSpacedPair = ([a, b]) =>
    a?.type === 'value' &&
    b?.type === 'value' &&
    a.cell === b.cell &&
    /^\D*[1-9]\d{0,2}$/.test(a.folded) &&
    /^\d{3}(?:[.,]\d+)?$/.test(b.folded);

function numberStyleOf(rows) {
    const figures = rows.flatMap((row) => ofType(row.tokens, 'value'));
    const pairs = rows.flatMap((row) =>
        row.tokens
            .slice(1)
            .map((token, at) => [row.tokens[at], token, row])
            .filter(isSpacedPair),
    );
    const results = rows.map((row) => row.result.folded);
    const printsThousandsWhole =
        figures.some(({ folded }) => /^\D*[1-9]\d{0,2}\.\d{3}/.test(folded)) ||
        results.some((text) => /^\D*\d{4}/.test(text));
    return {
        decimalMark: decimalMarkOf(rows),
        // "1.085" beside "12400" may be a decimal from another system.
        groupsThousands: !results.some((text) => /^\D*[1-9]\d{4}/.test(text)),
        spacesThousands: pairs.some(
            ([, second, row]) =>
                second.folded[0] === '0' || (!printsThousandsWhole && (row.choices || row.isByFigures)),
        ),
    };
}

/** A reading for each row: `{ name, parameterId, value, sign, unit, basis, doubts, choices, isAside }`. */
export function readingsOf(rows) {
    const style = numberStyleOf(rows);
    rows.forEach((row, at) => {
        const repeats = at > 0 && !hasType(row.tokens, 'unit') && row.tokens.some(({ folded }) => DITTO.test(folded));
        row.measure = repeats ? rows[at - 1].measure : unitOf(row, row.doubts);
    });
    const report = {
        rows,
        hasEluateHeading: rows.some(({ section }) => section.kind === 'eluate'),
        hasMass: rows.some(({ measure }) => measure.unit?.endsWith('/kg')),
    };
    return rows.map((row) => {
        const { parameter, measure, doubts } = row;
        const isCondition = parameter?.kind === 'condition';
        const figure = valueOf(row, style, doubts);
        const isLeached = isEluate(row, figure, report);
        const basisFor = (own, ...rest) =>
            isLeached || (row.choices && ELUATE.test(resultHeading(own))) ? 'eluate' : basisOf(own, ...rest);
        const basis = basisFor(row, measure, doubts);
        let { unit } = measure;
        if (isCondition && (measure.isInherited || parameter.id === 'ph')) unit = parameter.id === 'ph' ? null : '%';
        if (parameter?.id === 'ph') doubts.delete('unit');
        else if (unit === null && figure.value !== null) doubts.add('unit');
        if (parameter?.id.endsWith('matter') && isCondition && measure.isInherited && figure.value <= 1)
            doubts.add('unit');
        // "PCB 153" may be a congener whose result is elsewhere.
        if (
            parameter?.id === 'pcb' &&
            /^pcb$/i.test(row.name) &&
            row.result === row.tokens[0] &&
            parameterById(`pcb-${row.result.folded}`)
        )
            doubts.add('name');
        // "Risultato" or "Limite" names no substance: the row's own name is elsewhere.
        if (!parameter && phrasesIn(foldText(row.name)).every(({ role }) => role !== 'other')) doubts.add('name');
        // A figure that runs into a name may be the result.
        if (!parameter && /^[<\d]\d[\d,.-]*[a-z]|^\d+,\d+ /i.test(row.name)) doubts.add('name');
        // These may be the moisture left after drying in air, and the pH at the end of a leaching test.
        if (parameter?.id === 'moisture' && /residua|igroscop/i.test(row.name)) doubts.add('name');
        if (parameter?.id === 'ph' && !isLeached && /\bfin(?:e|ale?)\b/i.test(row.name)) doubts.add('basis');
        if (parameter?.id === 'moisture' && measure.basis === 'dry') doubts.add('basis');

        const choiceOf = (token) => {
            const own = { ...row, result: token };
            const ownMeasure = unitOf(own, new Set());
            const ownDoubts = new Set();
            return {
                ...valueOf(own, style, ownDoubts),
                doubts: [...ownDoubts],
                unit: isCondition ? unit : ownMeasure.unit,
                basis: basisFor(own, ownMeasure, new Set()),
                heading: headingOver(token, row),
            };
        };
        const printedTwice = doubts.has('number') && TWO_READINGS.test(row.result.folded);
        const figures = printedTwice
            ? [',', '.'].map((mark) => ({ ...readValue(row.result.folded, mark), sign: figure.sign }))
            : (doubts.has('sign') ? ['=', straySign(row).sign] : []).map((sign) => ({ ...figure, sign }));
        const choices = row.choices?.map(choiceOf) ?? figures.map((own) => ({ ...own, unit, basis }));
        const isAside =
            ['qualityControl', 'opinion'].includes(row.section.kind) ||
            QUALITY_CONTROL.test(foldText(row.line.text)) ||
            hasCheckCode(row);
        return {
            name: row.name,
            parameterId: parameter?.id ?? null,
            ...figure,
            unit,
            basis,
            doubts: [...doubts],
            choices,
            isAside,
        };
    });
}
