import * as fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { reportVerdict } from '../../../domain/hazard/verdict.js';
import { MAX_CHARACTERS } from '../../../domain/lab/limits.js';
import { readReportText } from '../../../domain/lab/report.js';
import { entriesOf, resultsOf } from '../../../domain/lab/review.js';
import { readReportBytes } from '../../../services/reportReader.js';
import { SOIL_HEADINGS, SOIL_ROWS, soilText } from '../../support/soilReport.js';
import { shortReadings } from './readings.js';

// "# title", the report, then "> readings".
const LAYOUTS = readFileSync('tests/fixtures/reportLayouts.txt', 'utf8')
    .split(/^# /m)
    .slice(1)
    .map((block) => /^(.*)\n([^]*)\n> (.*)/.exec(block).slice(1));

const SOIL = shortReadings(readReportText(soilText()));

test.each(LAYOUTS)('reads %s', (_, text, expected) => {
    expect(shortReadings(readReportText(text))).toBe(expected);
});

test('a clean report needs no check, and gives its number, date, conditions and verdict', () => {
    const report = readReportText(soilText());
    const results = resultsOf(entriesOf(report));
    expect(SOIL).not.toContain('?');
    expect(SOIL).toContain('Pb 4350 mg/kg dry');
    expect(report).toMatchObject({ reportNumber: '26/0412', reportDate: '2026-12-14' });
    expect(results).toMatchObject({ dryMatterPercent: 86.4, ph: 8.1, rows: { length: 58 } });
    expect(reportVerdict(results)).toMatchObject({ triggered: ['HP10', 'HP14'], open: ['HP9'] });
});

test.each([
    ['N. Rapporto    Data emissione\n2026/455       12/12/2026', '2026/455', '2026-12-12'],
    ['Numero rapporto\n20260871\nData di emissione\n22/09/2026', '20260871', '2026-09-22'],
    ['Referto analitico N. 7/26\nData ricevimento\nData emissione\n01/09/2026\n22/09/2026', '7/26', null],
    ['Brescia, 23/11/2026\nRapporto di Prova N°: 26LA045 Rev. 0', '26LA045', '2026-11-23'],
    ['Annulla il rapporto n. 7 del 01/02/2026\nRdP 8\nData prelievo: 03/02/2026', '8', null],
    ['Rapporto di prova n. RP 26/0930 del 30/04/2026', 'RP 26/0930', '2026-04-30'],
    ['Data 14.07.2026\nRAPPORTO DI PROVA 884512 - 330121', '884512 - 330121', '2026-07-14'],
    ['Rapporto di prova: 17-001\nData Rapp. Prova: 09-mag-26', '17-001', '2026-05-09'],
    ['RdP 5\nData: 01/02/2026\nData: 03/02/2026', '5', null],
    ['Rapporto di prova n. 9 del 31/02/2026', '9', null],
])('%j is report %s of %s', (title, reportNumber, reportDate) => {
    expect(readReportText(`${title}\nPiombo mg/kg 12`)).toMatchObject({ reportNumber, reportDate });
});

test.each([
    [' \n', 'empty'],
    ['Buongiorno,\nin allegato il rapporto.', 'noResults'],
    ['Piombo\nZinco\nRame\nNichel\nCadmio\nmg/kg', 'byColumn'],
    ['x'.repeat(MAX_CHARACTERS + 1), 'tooLong'],
])('text %# is refused with its cause', (text, error) => expect(readReportText(text)).toEqual({ error }));

test('a workbook is refused as such', async () => {
    expect(await readReportBytes(Buffer.from('PK\x03\x04\0\0'))).toEqual({ error: 'format' });
});

describe('on any input', () => {
    const quoted = (cell) => `"${cell}"`;
    const ROW_STYLES = [
        (cells) => cells.join(';'),
        (cells) => cells.join('\t'),
        (cells) => cells.join(' | '),
        (cells) => cells.join('   '),
        (cells) => cells.join(' '),
        (cells) => cells.map(quoted).join(','),
        (cells) => cells.map(quoted).join(';'),
    ];
    const ENCODINGS = [
        (text) => Buffer.from(text),
        (text) => Buffer.from(`\ufeff${text}`),
        (text) => Buffer.from(text, 'latin1'),
        (text) => Buffer.from(`\ufeff${text}`, 'utf16le'),
        (text) => Buffer.from(`\ufeff${text}`, 'utf16le').swap16(),
    ];
    const TITLES = ['Laboratorio Esempio S.r.l.', 'Committente: Edil Nord', 'Codice EER: 17 05 04', 'Pagina 1 di 2'];

    test('separator, encoding, letter case, line ends, title rows and empty rows change nothing', () =>
        fc.assert(
            fc.asyncProperty(
                fc.record({
                    written: fc.constantFrom(...ROW_STYLES),
                    encoded: fc.constantFrom(...ENCODINGS),
                    letterCase: fc.constantFrom('toString', 'toUpperCase', 'toLowerCase'),
                    lineEnd: fc.constantFrom('\n', '\r\n', '\r'),
                    titles: fc.shuffledSubarray(TITLES),
                    emptyAt: fc.array(fc.nat(SOIL_ROWS.length), { maxLength: 80, size: 'max' }),
                    empty: fc.constantFrom([], ['', '', '', '']),
                }),
                async ({ written, encoded, letterCase, lineEnd, titles, emptyAt, empty }) => {
                    const rows = [...titles.map((title) => [title]), SOIL_HEADINGS, ...SOIL_ROWS];
                    emptyAt.forEach((at) => rows.splice(at, 0, empty));
                    const text = rows.map(written).join(lineEnd)[letterCase]();
                    expect(shortReadings(await readReportBytes(encoded(text)))).toBe(SOIL);
                },
            ),
        ));

    const PIECES = [...new Set(LAYOUTS.flatMap(([, text]) => text.split(/\n|;|\s{2,}/)))];
    const scrambled = fc
        .array(
            fc.tuple(
                fc.oneof({ weight: 9, arbitrary: fc.constantFrom(...PIECES) }, fc.string({ unit: 'binary' })),
                fc.constantFrom(' ', '  ', '\t', ';', '\n', '\n', ''),
            ),
            { maxLength: 120, size: 'max' },
        )
        .map((parts) => parts.flat().join(''));
    const damaged = fc
        .tuple(
            fc.constantFrom(...LAYOUTS.map(([, text]) => text)),
            fc.nat(300),
            fc.nat(30),
            fc.constantFrom('', ...PIECES),
        )
        .map(([text, at, length, piece]) => text.slice(0, at) + piece + text.slice(at + length));

    test('the reader never throws, and what it keeps can be assessed', () => {
        fc.assert(
            fc.property(fc.oneof(scrambled, damaged), (text) => {
                const report = readReportText(text);
                if (report.error) return;
                const results = resultsOf(entriesOf(report));
                expect(results.rows.filter(({ value }) => value !== null && !(value >= 0))).toEqual([]);
                expect(reportVerdict(results).open).toContain('HP9');
            }),
            { numRuns: 600 },
        );
    });

    test.each([
        '1 ',
        '1,',
        '(',
        'EPA ',
        'UNI EN 1 + ',
        'a-',
        '<',
        'Piombo 1 ',
        'mg/kg ',
        '"',
        'Cromo (VI) totale ',
        '\t1',
    ])('lines of repeated %j do not hang it', (piece) => {
        const line = piece.repeat(900 / piece.length);
        const text = [
            SOIL_HEADINGS.join(' '),
            ...Array(10)
                .fill([`Piombo ${line}`, line])
                .flat(),
        ].join('\n');
        expect(Object.keys(readReportText(text))).not.toHaveLength(0);
    });

    test('a report of "<" results never makes a waste hazardous', () => {
        const limit = fc.constantFrom('<0,5', '< 1000', '<2.500', '≤5000', 'inf. 30000', '<1,0E+05', '< LQ', 'n.r.');
        fc.assert(
            fc.property(
                fc.array(limit, { minLength: SOIL_ROWS.length, maxLength: SOIL_ROWS.length }),
                fc.constantFrom(';', '\t', ' '),
                (limits, separator) => {
                    const rows = SOIL_ROWS.slice(2).map((cells, at) => [...cells.slice(0, 3), limits[at]]);
                    const { readings } = readReportText(soilText(separator, rows));
                    expect(readings).toHaveLength(rows.length);
                    expect(reportVerdict({ rows: readings })).toMatchObject({ triggered: [], popExceeded: false });
                },
            ),
            { numRuns: 40 },
        );
    });
});

test.each([
    ['Windows', '\xe0', '\xb5'],
    ['MS-DOS', '\x85', '\xe6'],
    ['the Macintosh', '\x88', '\xb5'],
])('a CSV in the code page of %s is read', async (_, accented, micro) => {
    const text = `Parametro;Unit${accented};Risultato\nUmidit${accented};%;2,5\nBenzene;${micro}g/kg;12`;
    const bytes = Uint8Array.from(text, (character) => character.charCodeAt(0));
    expect(shortReadings(await readReportBytes(bytes))).toBe('moisture 2.5 %, benzene 12 µg/kg');
});
