// Random tables of known results: any order of columns, under known or invented headings, in every kind of source.
import * as fc from 'fast-check';
import { readReportPages, readReportText } from '../../../domain/lab/report.js';

const LISTED = [
    ...['Antimonio', 'Arsenico', 'Bario', 'Cadmio', 'Cromo VI', 'Mercurio', 'Nichel', 'Piombo', 'Rame', 'Zinco'],
    ...['Benzene', 'Benzo(a)pirene', '1,2-Dicloroetano', 'Idrocarburi C10-C40', 'PCB totali', 'Se', 'Tl'],
];
// Most of these start like a label, a heading or a sentence.
const UNLISTED = [
    ...['Telodrin', 'Tabun', 'Sostanza attiva', 'Composti solforati', 'Contenuto di bitume', 'Per fluoro ottanolo'],
    ...['Indice di zorbio', 'Ottilfenolo etossilato'],
];
const INVENTED = ['Kxa', 'Lettura', 'Zeta', 'Quorbo', 'Voto W', 'Trelli', 'Fascia', 'Gorna', 'Pivo tre', 'Yul'];

const withComma = (number) => `${Number(number.toPrecision(3))}`.replace('.', ',');

const figure = fc.oneof(
    { weight: 1, arbitrary: fc.constant(null) },
    {
        weight: 2,
        arbitrary: fc
            .tuple(fc.integer({ min: 1, max: 98, noBias: true }), fc.constantFrom(1, 3, 7), fc.constantFrom(1, 1, 10))
            .map(([tens, last, divisor]) => (10 * tens + last) / divisor),
    },
);
const printed = (value, { loq }) => (value === null ? `<${withComma(loq)}` : withComma(value));

// Each column's usual heading, and its cell on a row.
const COLUMNS = {
    name: ['Parametro', (row) => row.name],
    result: ['Risultato', (row) => printed(row.value, row)],
    unit: ['U.M.', () => 'mg/kg'],
    second: ['Campione 2', (row) => printed(row.second, row)],
    loq: ['LOQ', (row) => withComma(row.loq)],
    limit: ['Limite', (row) => row.limit],
    uncertainty: ['Incertezza', ({ value }) => (value === null ? '' : withComma(0.17 * value))],
    recovery: ['Recupero', (row) => `${row.recovery}`],
    method: ['Metodo', () => 'EPA 6010D 2018'],
    date: ['Data analisi', () => '12/03/2026'],
};
const { name: _name, result: _result, ...OPTIONAL } = COLUMNS;

const widthsOf = (table) => table[0].map((_, at) => Math.max(...table.map((cells) => cells[at].length)) + 3);

function pageOf(table, above, below) {
    const widths = widthsOf(table);
    const leftOf = (at) => widths.slice(0, at).reduce((sum, width) => sum + width, 0);
    return [...above.map((text) => [text]), ...table, ...below.map((text) => [text])].flatMap((cells, line) =>
        cells
            .map((text, at) => ({ text, x: 5 * leftOf(at), y: 16 * line, width: 5 * text.length, height: 10 }))
            .filter(({ text }) => text !== ''),
    );
}

const asText = (lineOf) => (table, above, below) =>
    readReportText([...above, ...table.map((cells) => lineOf(cells, table)), ...below].join('\n'));

const SOURCES = {
    sheet: asText((cells) => cells.join(';')),
    tabs: asText((cells) => cells.filter(Boolean).join('\t')),
    spaces: asText((cells) => cells.filter(Boolean).join(' ')),
    aligned: asText((cells, table) => cells.map((cell, at) => cell.padEnd(widthsOf(table)[at])).join('')),
    page: (...parts) => readReportPages([pageOf(...parts)]),
};

const rowsOf = (names) =>
    fc.tuple(
        ...names.map((name) =>
            fc.record({
                name: fc.constant(name),
                value: figure,
                second: figure,
                loq: fc.constantFrom(0.1, 0.5, 1),
                limit: fc.constantFrom('', '20', '150', '1000'),
                recovery: fc.integer({ min: 81, max: 112 }),
            }),
        ),
    );

const inAnyOrder = (list) => fc.shuffledSubarray(list, { minLength: list.length });

/** Gives `{ rows, columns, table, source, read }`. A row's `value` is null where it is under its `loq`. */
export const plantedTable = fc
    .record({
        rows: fc.shuffledSubarray([...LISTED, ...UNLISTED], { minLength: 2, maxLength: 16 }).chain(rowsOf),
        others: fc.subarray(Object.keys(OPTIONAL)).chain((some) => inAnyOrder(['result', ...some])),
        nameAt: fc.constantFrom(0, 0, 0, 1, 2),
        renamed: fc.subarray(Object.keys(COLUMNS)),
        words: inAnyOrder(INVENTED),
        source: fc.constantFrom(...Object.keys(SOURCES)),
    })
    .map(({ rows, others, nameAt, renamed, words, source }) => {
        const columns = others.toSpliced(nameAt, 0, 'name');
        const headings = columns.map((column, at) => (renamed.includes(column) ? words[at] : COLUMNS[column][0]));
        const table = [headings, ...rows.map((row) => columns.map((column) => COLUMNS[column][1](row)))];
        const above = ['Rapporto di prova n. 12 del 20/03/2026'];
        if (!columns.includes('unit')) above.push('Risultati espressi in mg/kg');
        return { rows, columns, table, source, read: () => SOURCES[source](table, above, ['Pagina 1 di 1']) };
    });

/** `right`, `asked`, or what went wrong with no question. With two measured columns, only a question is right. */
export function fateOf(row, { columns }, { error, readings, unread }) {
    const holds = ({ source }) =>
        new RegExp(`(?:^|[\\s;])${row.name.replace(/[()]/g, '\\$&')}(?:$|[\\s;])`).test(source);
    if (error || unread.some(holds)) return 'asked';
    const own = readings.filter(holds);
    if (own.length === 0) return 'dropped';
    if (own.every(({ doubts }) => doubts.length > 0)) return 'asked';
    if (columns.includes('second') && row.second !== row.value) return 'second dropped';
    const [{ name, value, sign, unit }] = own;
    const isRight = value === (row.value ?? row.loq) && sign === (row.value === null ? '<' : '=') && unit === 'mg/kg';
    return isRight && name === row.name && own.length === 1 ? 'right' : 'misread';
}
