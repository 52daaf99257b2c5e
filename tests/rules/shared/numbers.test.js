import * as fc from 'fast-check';
import { editableNumber, formatNumber, parseNumber } from '../../../domain/numbers.js';

test.each([
    ['0,5', 0.5],
    ['0.5', 0.5],
    [',5', 0.5],
    ['12,', 12],
    ['0,125', 0.125],
    ['1250,125', 1250.125],
    ['1.250,5', 1250.5],
    ['1,250.5', 1250.5],
    ['1.250.000', 1250000],
    ['1 250', 1250],
    ['1\u00a0250,75', 1250.75],
    [' 20 ', 20],
])('"%s" reads as %d', (text, value) => expect(parseNumber(text)).toEqual({ value }));

test.each([
    ['', 'empty'],
    ['  ', 'empty'],
    ['-3', 'negative'],
    ['abc', 'notANumber'],
    ['1e3', 'notANumber'],
    ['1,2,3', 'notANumber'],
    ['12 5', 'notANumber'],
    ['1.25,5', 'notANumber'],
    ['Infinity', 'notANumber'],
    ['1234567890123456', 'tooLong'],
])('"%s" is refused as %s', (text, error) => expect(parseNumber(text)).toEqual({ error }));

test('"1.250" is never guessed: both readings are named', () => {
    expect(parseNumber('1.250')).toEqual({ error: 'ambiguous', readings: ['1250', '1,25'] });
});

test('each reading offered for an ambiguous text parses to the value that it stands for', () => {
    fc.assert(
        fc.property(fc.integer({ min: 1000, max: 999999 }), fc.constantFrom('.', ','), (number, mark) => {
            const { readings } = parseNumber(String(number).replace(/(\d{3})$/, `${mark}$1`));
            expect(readings.map((reading) => parseNumber(reading).value)).toEqual([number, number / 1000]);
        }),
    );
});

test('a number written into a field reads back the same in both languages', () => {
    const decimal = fc.tuple(fc.nat(1e9), fc.nat(6)).map(([digits, places]) => digits / 10 ** places);
    fc.assert(
        fc.property(decimal, fc.constantFrom('it', 'en'), (value, language) => {
            expect(parseNumber(editableNumber(value, language))).toEqual({ value });
        }),
    );
});

test('any text gives a finite value of zero or more, or an error', () => {
    fc.assert(
        fc.property(fc.oneof(fc.string(), fc.stringMatching(/^[0-9., ]{0,20}$/)), (text) => {
            const { value, error } = parseNumber(text);
            expect(error ? value === undefined : Number.isFinite(value) && value >= 0).toBe(true);
        }),
    );
});

test('numbers are grouped by language, without binary noise', () => {
    expect(formatNumber(5000, 'it')).toBe('5.000');
    expect(formatNumber(1250.5, 'en')).toBe('1,250.5');
    expect(formatNumber(0.57 * 10000, 'it')).toBe('5.700');
    expect(formatNumber(0.1 + 0.2, 'it')).toBe('0,3');
});

test('in Italian a comma is the decimal mark, and a point still needs a question', () => {
    expect(parseNumber('12,480', 'it')).toEqual({ value: 12.48 });
    expect(parseNumber('1.250', 'it').error).toBe('ambiguous');
    expect(parseNumber('12,480', 'en').error).toBe('ambiguous');
});
