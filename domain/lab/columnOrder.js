// Matches a row's figures to the headings by their order alone. Empty cells leave no trace, so there can be several ways.
import { isSigned } from './tokens.js';
import { readValue } from './value.js';

const MAX_FIGURES = 12;
const MAX_STEPS = 4000;
const FILLED = ['value', 'spread', 'dash', 'range'];

const isWholeNumber = ({ folded }) => /^\d+$/.test(folded);

function sizeOf(token) {
    if (token.size === undefined) {
        const isPlain = !/^[1-9]\d{0,2}[.,]\d{3}$/.test(token.folded);
        token.size = (isPlain && readValue(token.folded).value) || NaN;
    }
    return token.size;
}

function fits(item, column, signedLimits) {
    const { role } = column;
    if (item.type === 'unit') return role === 'unit';
    if (item.type === 'dash') return role !== 'result' && role !== 'name';
    if (item.type === 'spread') return role === 'uncertainty' || role === 'other';
    if (item.type === 'range') return role === 'limit' || role === 'other' || role === 'method';
    if (item.type === 'word') return ['method', 'text', 'compound', 'other', 'unit', 'limit'].includes(role);
    if (role === 'result') return true;
    if (/^n\.? ?[ad]|^n\/a/.test(item.folded)) return role !== 'name';
    if (isSigned(item)) return (role === 'limit' || role === 'loq') && signedLimits;
    if (role === 'recovery') return !(sizeOf(item) < 20 || sizeOf(item) > 200);
    if (role === 'method' || role === 'text') return item.mayBeText;
    return !['name', 'compound', 'unit'].includes(role);
}

/** A quantified result is not under its own limit, and a "<" result has no uncertainty. */
function isPlausible(placed) {
    const { item: result } = placed.find(({ column }) => column.role === 'result');
    return placed.every(({ item, column }) => {
        if (item.type !== 'value' || /^n/.test(item.folded)) return true;
        if (column.role === 'uncertainty')
            return (
                !isSigned(result) && (column.text.includes('%') || item.isPercent || !(sizeOf(item) > sizeOf(result)))
            );
        return column.role !== 'loq' || isSigned(result) || !(sizeOf(item) > sizeOf(result));
    });
}

/** Whatever follows a date or a method cannot be the result or its limit, when the headings put those first. */
function withoutTail(tokens, columns) {
    const lastFigure = columns.findLastIndex(({ role }) => role === 'result' || role === 'loq');
    const later = columns.slice(lastFigure + 1);
    const types = [
        ...(later.some(({ text }) => /dat[ae]|inizio/.test(text)) ? ['date'] : []),
        ...(later[later.length - 1]?.role === 'method' ? ['method'] : []),
    ];
    const first = Math.max(
        tokens.findIndex(({ type }) => type === 'value'),
        tokens.findLastIndex((token) => token.type === 'value' && !isWholeNumber(token)),
    );
    const end = tokens.findIndex(({ type }, at) => at > first && types.includes(type));
    return end < 0 ? tokens : tokens.slice(0, end);
}

/** "mg/kg come Pb" says what the unit weighs. */
function isOfUnit(tokens, at) {
    const unit = tokens.findLastIndex(({ type }, index) => index < at && type === 'unit');
    const end = tokens.findIndex(({ type }, index) => index > at && type !== 'word');
    const words = tokens.slice(unit + 1, end).map(({ text }) => text);
    return unit >= 0 && /^(?:(?:come|di|as) )?(?:[A-Z][a-z]|[BCFNPSV]|[CNPS][HNO]\d?)$/.test(words.join(' '));
}

function itemsOf(row, columns) {
    const own = withoutTail(
        row.tokens.filter((token) => !token.isWrapped),
        columns,
    );
    const units = own.filter(({ type, folded }) => type === 'unit' && !/^[([]/.test(folded));
    const anchor =
        columns.some(({ role }) => role === 'unit') && (units.find(({ folded }) => folded !== '%') ?? units[0]);
    const firstValue = own.findIndex(({ type }) => type === 'value');
    return own.flatMap((token, at) => {
        const before = own[at - 1];
        if (token.type === 'value') {
            const endsOpen =
                before?.cell === token.cell &&
                (before.type === 'word' ||
                    (before.type === 'method' &&
                        !/(?:19|20)\d\d(?: \w)?$|^(?:icp|gc|calc|mcerts)/.test(before.folded)));
            token.mayBeText =
                isWholeNumber(token) &&
                (endsOpen ||
                    (token.folded.length === 4 &&
                        own.some(({ type }) => type === 'method') === false &&
                        columns.some(({ role, text }) => role === 'method' && text === 'sop')));
        }
        const isStrayWord =
            token.type === 'word' &&
            at < firstValue &&
            !isOfUnit(own, at) &&
            !/^(?:ph|"|[umn]|none)$/.test(token.folded);
        return FILLED.includes(token.type) || token === anchor || isStrayWord ? [token] : [];
    });
}

/** Every way to put the row's figures under the columns, each a list of `{ item, column }` with one result. */
export function arrangements(row, { columns: fixed, floating }, signedLimits) {
    const at = fixed.findIndex(({ role }) => role === 'result');
    const around = floating.filter(({ role }) => role !== 'result');
    const columns = [...fixed.slice(0, at), ...around, fixed[at], ...around, ...fixed.slice(at + 1)];
    const items = itemsOf(row, fixed);
    if (at < 0 || items.length > MAX_FIGURES) return [];

    const nameAt = columns.findIndex(({ role }) => role === 'name');
    const followsName = (item) => nameAt > 0 && row.line.tokens.indexOf(item) >= row.line.name?.end;
    const found = [];
    let steps = 0;
    function place(index, from, placed, result) {
        if (steps++ > MAX_STEPS) return;
        if (index === items.length) {
            if (result) found.push(placed);
            return;
        }
        const item = items[index];
        const isOwnSpread = item.type === 'spread' && items[index - 1] === result;
        if (isOwnSpread || (item.type === 'dash' && result)) place(index + 1, from, placed, result);
        if (isOwnSpread) return;
        const first = followsName(item) ? Math.max(from, nameAt) : from;
        for (let next = first; next < columns.length; next++) {
            const column = columns[next];
            const isResult = column.role === 'result';
            if (
                fits(item, column, signedLimits) &&
                !(isResult && result) &&
                !(column.isFloating && item.type === 'spread')
            ) {
                const takesMore =
                    item.type === 'word' || column.role === 'method' || (column.role === 'other' && result);
                place(index + 1, takesMore ? next : next + 1, [...placed, { item, column }], isResult ? item : result);
            }
            if (isResult && !result) break;
        }
    }
    place(0, 0, [], null);
    if (steps > MAX_STEPS) return [];
    const plausible = found.filter(isPlausible);
    return plausible.length > 0 || new Set(found.map(resultIn)).size > 1 ? plausible : found;
}

export const resultIn = (placed) => placed.find(({ column }) => column.role === 'result').item;
