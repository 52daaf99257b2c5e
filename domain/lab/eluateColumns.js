// A table can give each parameter's result on the waste and on its eluate side by side. It is read as two tables.
import { ELUATE } from './notes.js';
import { hasType, ofType, overlap } from './tokens.js';

const PER_LITRE = /g ?\/ ?l\b/i;

/** The second half starts with the headings that also stand before the first result: "U.M. Risultato U.M. Risultato". */
function halvesOf({ columns }) {
    const results = columns.flatMap(({ role }, at) => (role === 'result' ? [at] : []));
    if (results.length !== 2) return null;
    const leading = new Set(columns.slice(0, results[0]).map(({ role }) => role));
    let second = results[1];
    while (leading.delete(columns[second - 1].role)) second--;
    return [columns.slice(0, second), columns.slice(second)];
}

const isInTable = (line) => !line.isHeader && line.layout === line.header.layout && line.cells.length > 1;

const isUnder = (token, columns) => columns.some((column) => overlap(column, token) > 0);

/** The two headers that stand for `header`, or null unless each figure is plainly under one and only one is per litre. */
function headersFor(header, lines) {
    const halves = header.layout !== 'text' && halvesOf(header);
    if (!halves) return null;
    const own = lines.filter((line) => line.header === header);
    const titles = [lines[lines.indexOf(own[0]) - 1], ...own.filter(({ isHeader }) => isHeader)];
    const body = own.filter((line) => isInTable(line) && line.name);
    const tokens = body.flatMap((line) => line.tokens);
    const [first, second] = halves.map((half) =>
        [
            ...half.filter(({ role }) => role === 'result'),
            ...ofType(tokens, 'unit').filter((unit) => isUnder(unit, half)),
        ]
            .map(({ text }) => text)
            .join(' '),
    );
    const isParted = ofType(tokens, 'value').every((value) => isUnder(value, halves[0]) !== isUnder(value, halves[1]));
    const mayHaveLostCells = header.layout === 'grid' && body.some(({ width }) => width < header.width);
    const isOfEluate =
        PER_LITRE.test(second) && !/kg/i.test(second) && titles.some((line) => ELUATE.test(line?.folded));
    if (!isParted || mayHaveLostCells || !isOfEluate || PER_LITRE.test(first)) return null;
    const names = halves[0].filter(({ role }) => role === 'name');
    return [
        { ...header, columns: halves[0], isOfEluate: false },
        { ...header, columns: [...names, ...halves[1]], isOfEluate: true, left: halves[1][0].left },
    ];
}

/** The lines, with each line of such a table as one for the waste and one for the eluate. */
export function splitEluateColumns(lines) {
    const headers = new Map();
    return lines.flatMap((line) => {
        const { header, tokens, names } = line;
        if (!header || !isInTable(line) || names.length === 0 || !hasType(tokens, 'value')) return line;
        if (!headers.has(header)) headers.set(header, headersFor(header, lines));
        const [waste, eluate] = headers.get(header) ?? [];
        if (!waste) return line;
        const start = tokens.findIndex((token) => token.right > eluate.left);
        if (start < 0) return { ...line, header: waste };
        const name = line.name ?? names[0];
        if (start < name.end) return line;
        const isEmpty = (own) => own.every(({ type }) => ['dash', 'unit', 'method', 'mark'].includes(type));
        const half = (own, figures) =>
            isEmpty(figures)
                ? []
                : { ...line, header: own, names: [name], tokens: [...tokens.slice(0, name.end), ...figures] };
        return [half(waste, tokens.slice(name.end, start)), half(eluate, tokens.slice(start))].flat();
    });
}
