// A heading of no known kind takes its role from what stands under it.
import { hasType, overlap } from './tokens.js';

const ROWS_SEEN = 12;
const MOST = 0.6;
const ROLE_OF_TYPE = { unit: 'unit', method: 'method', date: 'text', cas: 'text', note: 'text', basis: 'text' };
const OF_COMPOUND = /compost[oi]|compound|sostanza (?:di rif|pertinente|associata)|specie/;

export const isResultLine = (line) =>
    Boolean(line.names.find(({ parameter }) => parameter)) && hasType(line.tokens, 'value');

/** The first lines of results from `at` on, if they start within two lines of it. `isEnd` tells the next headings. */
export function bodyFrom(lines, at, isEnd) {
    const body = [];
    for (let next = at; lines[next] && !isEnd(next) && body.length < ROWS_SEEN; next++) {
        if (isResultLine(lines[next])) body.push(lines[next]);
        else if (next - at > 2 * body.length) break;
    }
    return body;
}

function roleUnder(column, body) {
    const roles = body.flatMap(({ tokens, names }) => {
        const name = names.find(({ parameter }) => parameter);
        if (overlap(name, column) > 0) return 'name';
        const under = tokens.filter((token) => overlap(token, column) > 0);
        return hasType(under, 'value') ? 'other' : (ROLE_OF_TYPE[under[0]?.type] ?? []);
    });
    const isUsual = (role) => roles.filter((own) => own === role).length > MOST * roles.length;
    return roles.includes('other') ? 'other' : (roles.find(isUsual) ?? 'other');
}

/** Without positions, only a first column of names can be told. */
export function withRolesFromBody(columns, body, isPlaced) {
    const hasRole = (role) => columns.some((column) => column.role === role);
    const startsWithNames = body.length > 0 && body.every(({ name }) => name?.start === 0);
    return columns.map((column, at) => {
        if (at === 0 && startsWithNames && !hasRole('name') && ['other', 'sample'].includes(column.role))
            return { ...column, role: 'name' };
        if (column.role !== 'other' || !isPlaced) return column;
        const role = roleUnder(column, body);
        return role === 'text' || !hasRole(role) ? { ...column, role } : column;
    });
}

/** The word that names a row's element again: "Ossido di zinco", "ZnO". */
function compoundOn({ tokens, names }) {
    const { parameter, start, end } = names.find((name) => name.parameter);
    if (parameter.kind !== 'element') return [];
    const formula = new RegExp(`^${parameter.id.split(' ')[0]}\\d?[A-Z(]`);
    const isOwn = ({ type, text, folded }) =>
        type === 'word' && (folded === tokens[start].folded || formula.test(text));
    return tokens.filter((token, at) => at >= end && isOwn(token));
}

/** A classification adds the compound that it assumes, and after the result its factor and its amount. */
export function withCompound(columns, body, isPlaced) {
    const [name, result] = ['name', 'result'].map((role) => columns.findIndex((column) => column.role === role));
    if (name < 0 || result < name) return columns;
    const cells = body.flatMap((line) => compoundOn(line).map(({ cell }) => line.cells[cell]));
    // Other substances there are a second table's.
    if (
        cells.length === 0 &&
        body.some(({ names }) => names.filter(({ parameter, text }) => parameter?.cas && text.length > 2).length > 1)
    )
        return columns;
    const isOfCompound = (column) =>
        OF_COMPOUND.test(column.text) || (isPlaced && cells.some((cell) => overlap(cell, column) > 0));
    const first = columns.findIndex((column, at) => at > (cells.length > 0 ? name : result) && isOfCompound(column));
    if (first < 0 || isOfCompound(columns[result])) return columns;
    // Where the compound comes first, either of two results may be its amount, unless a heading says which.
    const derived = cells.length === 0 ? [] : first > result ? ['other', 'result'] : ['other'];
    return columns.map((column, at) => {
        const isDerived = at > result && derived.includes(column.role) && !/elua|g\/l/.test(column.text);
        if (at < first || !(isDerived || isOfCompound(column))) return column;
        const holdsNames = column.role === 'name' || (at === first && cells.length > 0 && column.role === 'other');
        return { ...column, role: holdsNames ? 'compound' : 'other', isSide: true };
    });
}
