import { Big } from 'big.js';
import * as fc from 'fast-check';
import { CONCENTRATION_UNITS, convertConcentration } from '../../../domain/conversion/concentration.js';
import { editableQuantity, quantityText } from '../../../domain/conversion/quantity.js';
import { convertLoad, MATERIALS } from '../../../domain/conversion/weightVolume.js';
import { editableNumber, parseNumber } from '../../../domain/numbers.js';

const language = fc.constantFrom('it', 'en');

describe('concentrations', () => {
    test.each([
        ['percent', '0,57', { percent: '0,57', mgKg: '5700', ppm: '5700' }],
        ['percent', '0.07', { percent: '0,07', mgKg: '700', ppm: '700' }],
        ['percent', '100', { percent: '100', mgKg: '1000000', ppm: '1000000' }],
        ['mgKg', '5.000', { percent: '0,5', mgKg: '5000', ppm: '5000' }],
        ['mgKg', '12,480', { percent: '0,001248', mgKg: '12,48', ppm: '12,48' }],
        ['mgKg', '0', { percent: '0', mgKg: '0', ppm: '0' }],
        ['mgKg', '0,001', { percent: '0,0000001', mgKg: '0,001', ppm: '0,001' }],
        ['ppm', ' 11 250 ', { percent: '1,1250', mgKg: '11250', ppm: '11250' }],
        ['mgKg', '1.250,5', { percent: '0,12505', mgKg: '1250,5', ppm: '1250,5' }],
    ])('%s "%s" converts exactly', (unit, text, texts) => {
        expect(convertConcentration({ unit, text }, 'it').texts).toEqual(texts);
    });

    test.each([
        ['percent', '', { error: 'empty' }],
        ['percent', '-1', { error: 'negative' }],
        ['ppm', '1e3', { error: 'notANumber' }],
        ['mgKg', '1.250', { error: 'ambiguous', readings: ['1250', '1,25'] }],
        ['percent', '100,0001', { error: 'overWhole' }],
        ['mgKg', '1000001', { error: 'overWhole' }],
        ['mgKg', '0,00000000001', { error: 'tooPrecise' }],
    ])('%s "%s" is refused', (unit, text, problem) => {
        expect(convertConcentration({ unit, text }, 'it')).toEqual(problem);
    });

    test('every figure of the equation can be typed back', () => {
        const mgKg = fc.tuple(fc.nat(1000), fc.constantFrom(0.001, 0.125, 1, 10, 125, 1000));
        fc.assert(
            fc.property(mgKg, language, ([count, step], lang) => {
                const text = editableNumber(Big(count).times(step).toNumber(), lang);
                const { equation } = convertConcentration({ unit: 'mgKg', text }, lang);
                equation.split(' = ').forEach((side, at) => {
                    const typed = { unit: CONCENTRATION_UNITS[at].id, text: side.split(' ')[0] };
                    expect(convertConcentration(typed, lang).equation).toBe(equation);
                });
            }),
        );
    });

    test('every field that it writes reads back to the same three fields', () => {
        const mgKg = fc
            .tuple(fc.bigInt(0n, 10n ** 14n), fc.integer({ min: 0, max: 10 }))
            .map(([digits, decimals]) => Big(`${digits}e-${decimals}`).mod(1000000));
        fc.assert(
            fc.property(mgKg, language, (value, lang) => {
                const { texts } = convertConcentration(
                    { unit: 'mgKg', text: editableNumber(Number(value), lang) },
                    lang,
                );
                for (const { id, mgKg: factor } of CONCENTRATION_UNITS) {
                    expect(Big(parseNumber(texts[id]).value).times(factor).toFixed()).toBe(value.toFixed());
                    expect(convertConcentration({ unit: id, text: texts[id] }, lang).texts).toEqual(texts);
                }
            }),
            { numRuns: 500 },
        );
    });
});

describe('weight and volume', () => {
    test.each([
        ['tonnes', '20', '1,6', '20', '12.5'],
        ['tonnes', '0,3', '0.1', '0.3', '3'],
        ['m3', '3', '1,1', '3.3', '3'],
        ['tonnes', '0', '1,6', '0', '0'],
    ])('%s %s at %s', (unit, text, density, tonnes, m3) => {
        const { amounts, problems } = convertLoad({ unit, text, density });
        expect([String(amounts.tonnes), String(amounts.m3), problems]).toEqual([tonnes, m3, {}]);
    });

    test.each([
        ['', { error: 'empty' }],
        ['0', { error: 'densityZero' }],
        ['-1', { error: 'negative' }],
        ['1600', { error: 'densityRange' }],
    ])('density "%s" gives no volume', (density, problem) => {
        const { amounts, problems } = convertLoad({ unit: 'tonnes', text: '20', density });
        expect(amounts.m3).toBeUndefined();
        expect(problems).toEqual({ density: problem });
    });

    test.each(['1000001', '0,00001', '900000'])('%s t at 0.5 is out of range', (text) => {
        expect(convertLoad({ unit: 'tonnes', text, density: '0.5' })).toEqual({
            amounts: {},
            problems: { quantity: { error: 'quantityRange' } },
        });
    });

    test('a rounded figure says so, and a small one is not zero', () => {
        expect(quantityText(Big(10).div(1.5), 'm³', 'it')).toBe('≈ 6,6667 m³');
        expect(quantityText(Big(1250.5), 'm³', 'en')).toBe('1,250.5 m³');
        expect(quantityText(Big(0.0002).div(1.5), 'm³', 'en')).toBe('≈ 0.0001333 m³');
    });

    test('a converted volume reads back to within a thousandth of the weight, for every material', () => {
        const kilograms = fc.integer({ min: 1, max: 5e7 });
        fc.assert(
            fc.property(kilograms, fc.constantFrom(...MATERIALS), language, (kg, material, lang) => {
                const density = editableNumber(material.density, lang);
                const there = convertLoad({ unit: 'tonnes', text: editableNumber(kg / 1000, lang), density });
                const back = convertLoad({ unit: 'm3', text: editableQuantity(there.amounts.m3, lang), density });
                expect(Math.abs((Number(back.amounts.tonnes) * 1000) / kg - 1)).toBeLessThan(0.001);
            }),
        );
    });
});
