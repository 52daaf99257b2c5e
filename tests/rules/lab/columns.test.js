import * as fc from 'fast-check';
import { readReportText } from '../../../domain/lab/report.js';

const NAMES = ['Antimonio', 'Arsenico', 'Bario', 'Cadmio', 'Cobalto', 'Mercurio', 'Nichel', 'Piombo', 'Rame', 'Zinco'];
const RESULTS = ['<1', '12,4', '183', '<0,5', '7,7', '0,43', '38', '120', '61,9', '1470'];
const LIMITS = ['30', '50', '1000', '15', '250', '5', '500', '1000', '600', '1500'];
const SEPARATORS = [';', '\t', ' ', '    '];

function read(columns, separator) {
    const rows = NAMES.map((name, at) => [name, 'mg/kg', ...columns.map(({ cells }) => cells[at])]);
    const headings = ['Parametro', 'U.M.', ...columns.map(({ heading }) => heading)];
    return readReportText([headings, ...rows].map((row) => row.join(separator)).join('\n')).readings;
}

const printed = ({ sign, value }) => `${sign.replace('=', '')}${value}`.replace('.', ',');
const settled = (readings) => readings.map((reading) => (reading.doubts.length > 0 ? '?' : printed(reading)));

describe.each(SEPARATORS)('parted by %j', (separator) => {
    test('the figures tell results from limits under unknown headings, in either order', () => {
        const columns = [
            { heading: 'Kxa', cells: LIMITS },
            { heading: 'TR-2', cells: RESULTS },
        ];
        expect(settled(read(columns, separator))).toEqual(RESULTS);
        expect(settled(read([...columns].reverse(), separator))).toEqual(RESULTS);
    });

    test('a limit under a heading that suggests a result is never taken in silence', () => {
        const columns = [
            { heading: 'Valore concordato', cells: LIMITS },
            { heading: 'TR-2', cells: RESULTS },
        ];
        settled(read(columns, separator)).forEach((text, at) => expect(['?', RESULTS[at]]).toContain(text));
    });

    test('results that alternate between two bases are not put on one in silence', () => {
        const half = (rest) => RESULTS.map((text, at) => (at % 2 === rest ? text : ''));
        const columns = [
            { heading: 'Risultato t.q.', cells: half(0) },
            { heading: 'Risultato s.s.', cells: half(1) },
            { heading: 'Limite', cells: LIMITS },
        ];
        expect(settled(read(columns, separator))).toEqual(NAMES.map(() => '?'));
    });

    test('of two samples, neither is chosen in silence', () => {
        const figure = fc.oneof(
            { weight: 1, arbitrary: fc.constantFrom('<1', '<0,5') },
            {
                weight: 4,
                arbitrary: fc.integer({ min: 11, max: 999, noBias: true }).map((n) => `${n / 10}`.replace('.', ',')),
            },
        );
        const sample = fc.array(figure, { minLength: NAMES.length, maxLength: NAMES.length });
        fc.assert(
            fc.property(sample, sample, (first, second) => {
                const columns = [first, second].map((cells, at) => ({ heading: `Campione ${at + 1}`, cells }));
                expect(settled(read(columns, separator))).toEqual(NAMES.map(() => '?'));
            }),
            { seed: 12, numRuns: 40 },
        );
    });
});
