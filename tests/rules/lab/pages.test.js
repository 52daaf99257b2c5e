import * as fc from 'fast-check';
import { readReportPages } from '../../../domain/lab/report.js';
import { shortReadings } from './readings.js';

const [FONT, CHARACTER, LEADING] = [10, 5, 11.5];

// A cell's lines are parted by "|".
const COLUMNS = {
    name: [
        'Prova|analitica',
        'Cromo totale e suoi|composti (come Cr)',
        '1,1,2,2-|Tetracloroetano',
        'Zinco',
        'IPA totali (somma di 16|composti)',
    ],
    result: ['Valore|misurato', '61,5', '< 0,05', '2018', '1,2E+01'],
    unit: ['Unità di|misura', 'mg/kg|s.s.', 'mg/kg', 'mg/kg|s.s.', 'mg/kg'],
    method: [
        'Rif. metodo',
        'EPA 3051A 2007 + EPA|6010D|2018',
        'EPA 8260D 2018',
        'APAT CNR IRSA 3020 Man|29 2003',
        'MP 12',
    ],
    limit: ['Limite di|legge', '150', '', '1500', '100'],
    loq: ['LQ', '0,5', '0,05', '', '1'],
};
const EXPECTED = 'Cr 61.5 mg/kg dry, tetrachloroethane-1-1-2-2 <0.05 mg/kg, Zn 2018 mg/kg dry, pah-total 12 mg/kg';

/** The table's pieces of text. `across` and `down` align each cell: 0 at its start, 1 at its end. */
function pageOf({ order, across, down, padding }) {
    const items = [];
    let top = 50;
    for (const row of COLUMNS.name.keys()) {
        const cells = ['name', ...order].map((column) => COLUMNS[column][row].split('|'));
        const height = Math.max(...cells.map(({ length }) => length));
        cells.forEach((lines, column) =>
            lines.filter(Boolean).forEach((text, line) => {
                const width = text.length * CHARACTER;
                const x = column * 150 + (column > 0 ? across * (130 - width) : 0);
                items.push({
                    text,
                    x,
                    y: top + (line + down * (height - lines.length)) * LEADING,
                    width,
                    height: FONT,
                });
            }),
        );
        top += height * LEADING + padding;
    }
    return items;
}

test('wrapped rows are read whole, in any order of columns and any alignment', () => {
    const layout = fc.record({
        order: fc.shuffledSubarray(Object.keys(COLUMNS).slice(1), { minLength: 5 }),
        across: fc.constantFrom(0, 0.5, 1),
        down: fc.constantFrom(0, 0.5, 1),
        padding: fc.integer({ min: 2, max: 12 }),
    });
    fc.assert(fc.property(layout, (own) => expect(shortReadings(readReportPages([pageOf(own)]))).toBe(EXPECTED)));
});

test('a page with no text is named, and a file of such pages is a scan', () => {
    const page = pageOf({ order: ['unit', 'result'], across: 0, down: 0, padding: 4 });
    expect(readReportPages([page, []]).unread).toMatchObject([{ reason: 'scannedPage', page: 2 }]);
    expect(readReportPages([[], []])).toEqual({ error: 'scan' });
});

test('pieces of text anywhere on a page never make the reader throw', () => {
    const texts = Object.values(COLUMNS).flatMap((cells) => cells.flatMap((cell) => cell.split('|')));
    const item = fc.record({
        text: fc.constantFrom(...texts.filter(Boolean)),
        ...Object.fromEntries(['x', 'y'].map((axis) => [axis, fc.nat(400)])),
        width: fc.nat(90),
        height: fc.nat(14),
    });
    fc.assert(
        fc.property(fc.array(item, { maxLength: 90, size: 'max' }), (items) => {
            const { error, readings } = readReportPages([items]);
            expect(error ?? readings).toBeDefined();
        }),
    );
});

const piece = (text, x, y, height = FONT) => ({ text, x, y, width: text.length * CHARACTER, height });
const rowOf = (y, ...texts) => texts.flatMap((text, column) => (text ? piece(text, column * 150, y) : []));

test('a raised figure is a power after "×10" and a footnote elsewhere, however the cells are aligned', () => {
    const shifts = fc.record({ rise: fc.integer({ min: 2, max: 6 }), drop: fc.integer({ min: -2, max: 2 }) });
    fc.assert(
        fc.property(shifts, ({ rise, drop }) => {
            const small = (text, x, y) => piece(text, x, y + drop - rise, 8);
            const page = [
                ...rowOf(50, 'Parametro', 'U.M.', 'Risultato', 'Incertezza'),
                ...[...rowOf(80, 'Rame', 'mg/kg', '', '640'), piece('3,18×10', 300, 80 + drop), small('3', 335, 80)],
                ...[...rowOf(110, 'Zinco', 'mg/kg', '', '90'), small('2', 300, 110), piece('450', 305, 110 + drop)],
                ...[...rowOf(140, 'Piombo', 'mg/kg', '', '2'), piece('12', 300, 140 + drop), small('1', 310, 140)],
            ];
            expect(shortReadings(readReportPages([page]))).toBe('Cu 3180 mg/kg, Zn 450 mg/kg, Pb 12 mg/kg');
        }),
    );
});

test('a heading over several columns is not a second result, nor is the footer a result', () => {
    const page = [
        piece('Risultati', 150, 39),
        ...rowOf(50, 'Parametro', 'U.M.', 'Valore', 'Incertezza'),
        ...rowOf(70, 'Rame', 'mg/kg', '32,7', '6,5'),
        ...rowOf(90, 'Zinco', 'mg/kg', '< 0,1'),
        ...rowOf(110, 'Piombo', 'mg/kg', '12', '2'),
        piece('Lab Srl - Padova - P.IVA 01234567890', 0, 400),
    ];
    expect(shortReadings(readReportPages([page]))).toBe('Cu 32.7 mg/kg, Zn <0.1 mg/kg, Pb 12 mg/kg');
});

test('a basis that wraps beside the end of a name is kept, in a table with no space between its rows', () => {
    const page = [
        ['Parametro', 'U.M.', 'Metodo', 'Risultato'],
        ['Idrocarburi leggeri', 'mg/kg', 'EPA 3550C 2007 +', '60,3'],
        ['C≤12', 's.s.', 'EPA 8270E 2018'],
    ].flatMap((texts, row) => rowOf(50 + row * LEADING, ...texts));
    expect(shortReadings(readReportPages([page]))).toBe('hydrocarbons-light 60.3 mg/kg dry');
});

test('with two samples, every row offers one figure for each', () => {
    const page = [
        ['Parametro', 'Risultato', 'Incertezza', 'Risultato', 'Incertezza'],
        ['Rame', '32,7', '6,5', '40', '8'],
        ['Zinco', '< 0,1', '', '12', '2'],
    ].flatMap((texts, row) => rowOf(50 + row * 20, ...texts));
    const choices = readReportPages([page]).readings.map((reading) => reading.choices.map(({ value }) => value));
    expect(choices).toEqual([
        [32.7, 40],
        [0.1, 12],
    ]);
});

test('a list of conditions under a table need not follow its columns', () => {
    const page = [
        ['Parametro', 'U.M.', 'Risultato', 'Limite'],
        ['Piombo', 'mg/kg', '34,2', '100'],
        ['Sostanza secca', '', '', '92,6 %'],
    ].flatMap((cells, row) =>
        cells.map((text, at) => ({
            text,
            x: at * 150,
            y: 50 + row * 20,
            width: text.length * CHARACTER,
            height: FONT,
        })),
    );
    expect(shortReadings(readReportPages([page.filter(({ text }) => text)]))).toBe('Pb 34.2 mg/kg, dry-matter 92.6 %');
});

/** A page from rows of `[y, cells parted by ";", font height]`. */
const sheetOf = (rows) =>
    rows.flatMap(([y, cells, height = FONT]) =>
        cells
            .split(';')
            .map((text, column) => ({ text, x: column * 150, y, width: text.length * CHARACTER, height }))
            .filter(({ text }) => text),
    );

test('headings with a translation in smaller type head one column each', () => {
    const page = sheetOf([
        [50, 'Prova;Risultato;Unità'],
        [60, 'Test;Result;Unit', 8],
        [80, 'Piombo;12,5;mg/kg'],
        [100, 'Zinco;13,5;mg/kg'],
        [120, 'Rame;14,5;mg/kg'],
    ]);
    expect(shortReadings(readReportPages([page]))).toBe('Pb 12.5 mg/kg, Zn 13.5 mg/kg, Cu 14.5 mg/kg');
});

test("a waste beside its eluate is read as both, and a label close under the report's number stays apart", () => {
    const page = sheetOf([
        [10, 'Rapporto di prova n.;5521;Data emissione;03/02/2026'],
        [21, 'Cliente;Edil Nord;Data prelievo;20/01/2026'],
        [50, ';Sul rifiuto;;Eluato'],
        [70, 'Parametro;U.M.;Risultato;U.M.;Risultato'],
        [90, 'Piombo;mg/kg;12,5;mg/l;0,02'],
        [110, 'Tallio;mg/kg;<1'],
        [130, 'Rame;mg/kg;14,5;mg/l;0,3'],
        [150, 'Solfati;;;mg/l;40,5'],
    ]);
    const report = readReportPages([page]);
    expect(report).toMatchObject({ reportNumber: '5521', reportDate: '2026-02-03' });
    expect(shortReadings(report)).toBe(
        'Pb 12.5 mg/kg, Pb 0.02 mg/l eluate, Tl <1 mg/kg, Cu 14.5 mg/kg, Cu 0.3 mg/l eluate, sulphate 40.5 mg/l eluate',
    );
});
