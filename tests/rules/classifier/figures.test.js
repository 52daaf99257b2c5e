import * as fc from 'fast-check';
import { findFigures } from '../../../domain/classifier/figures';
import { judgeFigures } from '../../../domain/classifier/figureVerdict';
import { tokenise } from '../../../domain/classifier/tokens';

const figuresIn = (text) => findFigures(text, tokenise(text));
const judge = (text) => judgeFigures(figuresIn(text), text);
const rowsIn = (text) => figuresIn(text).map(({ rows: [{ name, value }] }) => [name, value]);

test.each([
    ['terra, piombo 1.250,5 mg/kg', [['piombo', 1250.5]]],
    ['soil with 12 000 ppm of zinc', [['zinc', 12000]]],
    ['il rame è risultato pari a circa 300 mg/kg s.s.', [['rame', 300]]],
    [
        'Pb 40 mg/kg, Zn 0,5 %',
        [
            ['Pb', 40],
            ['Zn', 0.5],
        ],
    ],
    ['fly ash, Pb 29000 mg/kg', [['Pb', 29000]]],
    ['300 kg di piombo', []],
    ['piombo sotto il limite di 1000 mg/kg', []],
    ['fango, umidità 70 %', []],
    ['cassone pieno al 80 %', []],
])('the figures of "%s"', (text, rows) => expect(rowsIn(text)).toEqual(rows));

test.each([
    ['piombo 30000 mg/kg', true],
    ['piombo 3 %', true],
    ['PCB 400 ppm', true],
    ['piombo 30000 milligrammi al chilo', true],
    ['lead at 3 per cent', true],
    ['PCB 400 parts per million', true],
    ['PCB 400 parti per miliardo', false],
    ['piombo 5 mg/kg', false],
    ['PCB 12 ppm', false],
    ['amianto <1000 mg/kg', false],
    ['piombo 30000 mg/l', true],
    ['eluato: piombo 30000 mg/l', false],
    ['piombo 30000 mg/kg s.s.', true],
])('"%s" makes a waste hazardous: %s', (text, isHazardous) => {
    expect(judge(text).grounds.length > 0).toBe(isHazardous);
});

test('digits with two readings count as the larger, and are marked where that decides', () => {
    expect(judge('piombo 30.000 mg/kg')).toMatchObject({
        doubt: 'digits',
        over: [expect.anything()],
    });
    expect(judge('piombo 30.000,0 mg/kg').doubt).toBeUndefined();
});

test.each([
    ['piombo 4000 mg/kg s.s.', 'basis'],
    ['piombo 30000 mg/l', 'basis'],
    ['piombo 90000 mg/kg s.s.', undefined],
])('the verdict on "%s" rests on: %s', (text, doubt) => {
    expect(judge(text).grounds).toContain('HP10');
    expect(judge(text).doubt).toBe(doubt);
});

test.each([
    ['IPA 22000 mg/kg', 'yes'],
    ['idrocarburi 3000 mg/kg', undefined],
    ['IPA 30 mg/kg', 'no'],
])('"%s" decides nothing, and leans to: %s', (text, lean) =>
    expect(judge(text)).toEqual({ grounds: [], over: [], lean }),
);

test('only the figure that is over a limit is named', () => {
    const { over } = judge('zinco 20 mg/kg, piombo 30000 mg/kg');
    expect(over.map(({ rows }) => rows[0].name)).toEqual(['piombo']);
});

test('any mixture of names, numbers and units is judged without a fault', () => {
    const parts = [
        'piombo',
        'PCB',
        'di',
        '<',
        '>',
        '0',
        '1.000',
        '2,5',
        '1e9',
        '250',
        '%',
        'mg/kg',
        'ppm',
        's.s.',
        ',',
    ];
    fc.assert(
        fc.property(fc.array(fc.constantFrom(...parts), { maxLength: 14 }), (words) => {
            const figures = figuresIn(words.join(' '));
            expect(figures).toEqual(expect.arrayContaining(judge(words.join(' ')).over));
        }),
        { numRuns: 300 },
    );
});
