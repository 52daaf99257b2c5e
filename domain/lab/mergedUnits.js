// A unit in a cell merged over several rows is printed once, beside any of them.
import { tablesOf } from './header.js';
import { hasType, ofType, overlap } from './tokens.js';
import { readUnit } from './unit.js';

function stateUnitOf(placed) {
    const printed = placed.flatMap(({ tokens, header }) => {
        const column = header.columns.find(({ role }) => role === 'unit');
        const isUnit = ({ type, folded }) => type === 'unit' || (type === 'word' && folded.includes('/'));
        return tokens.filter((token) => column && isUnit(token) && overlap(column, token) > 0);
    });
    const rows = placed.flatMap(({ row }) => row ?? []);
    const [bare, others] = [false, true].map((has) => rows.filter(({ tokens }) => hasType(tokens, 'unit') === has));
    const all = [...printed, ...others.flatMap(({ tokens }) => ofType(tokens, 'unit'))];
    const isOne = printed.length > 0 && all.every(({ folded }) => folded === printed[0].folded);
    const measure = isOne && readUnit(printed[0].text);
    const isOneTable = new Set(rows.map(({ section }) => section.kind)).size === 1;
    // A rarer unit may be printed only as the exception to a unit that goes unsaid.
    if (measure?.unit !== 'mg/kg' || !isOneTable || bare.length <= 2 * others.length) return;
    for (const { stated, header } of bare) {
        if (stated.unit || !header.columns.some(({ role }) => role === 'unit')) continue;
        stated.unit = measure.unit;
        if (measure.basis) Object.assign(stated, { basis: measure.basis, isBasisUnclear: false });
    }
}

/** States the unit for rows without one, where a table's column of units is mostly empty and names only that one. */
export function stateMergedUnits(lines) {
    const placed = lines.filter(
        ({ header, layout, isHeader, row }) =>
            header?.isPlaced && layout !== 'text' && !isHeader && row?.parameter?.kind !== 'condition',
    );
    tablesOf(placed).forEach(stateUnitOf);
}
