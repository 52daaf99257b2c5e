import * as fc from 'fast-check';
import { hpsWith } from '../../../domain/hazard/properties.js';
import { reportVerdict } from '../../../domain/hazard/verdict.js';
import { allParameters } from '../../../domain/lab/parameters.js';
import { calculated, dry, printedRows, summary } from './reports.js';

const CLEAR = '- / - / -';

test.each([
    [{ Amianto: '<1000' }, CLEAR],
    [{ Amianto: ['<0,1', { unit: '%' }] }, CLEAR],
    [{ Amianto: 'assente' }, CLEAR],
    [{ Amianto: '≤1000' }, '- / HP7 / belowLimit'],
    [{ Amianto: '<10000' }, '- / HP7 / belowLimit'],
    [{ Amianto: 'presente' }, '- / HP5 HP7 / noCeiling'],
    [{ Amianto: '1000' }, 'HP7 / - / -'],
    [{ Amianto: '>1000' }, 'HP7 / HP5 / noCeiling'],
    [{ Crisotilo: '600', Crocidolite: '400' }, 'HP7 / - / -'],
    [{ Benzene: '<0,01', Cianuri: '<0,1' }, CLEAR],
    [{ Benzene: '<0,1', Cianuri: '<1', Tetraidrofurano: '<1', 'chromium-trioxide': '<1' }, CLEAR],
    [{ Benzene: 'n.r.', Toluene: '< LOQ', Piombo: '120 ± 15' }, CLEAR],
    [{ Cianuri: '5' }, '- / HP12 / test'],
    [{ Benzene: '2' }, '- / HP3 / test'],
    [{ Toluene: '<1000' }, CLEAR],
    [{ Toluene: '<1001' }, '- / HP3 / belowLimit'],
    [{ Tetraidrofurano: '1' }, 'HP15 / HP3 / test'],
    [{ Nichel: '<1000' }, '- / HP7 HP14 / belowLimit'],
    [{ 'zinc-oxide': '<1000', 'copper-ii-oxide': '<1000', 'cobalt-oxide': '<1000' }, CLEAR],
    [{ 'zinc-oxide': '1500', 'copper-ii-oxide': '<1200' }, '- / HP14 / belowLimit'],
    [{ 'zinc-oxide': '1300', 'copper-ii-oxide': '<1200' }, CLEAR],
    [{ 'zinc-oxide': '1300', 'copper-ii-oxide': '≤1200' }, '- / HP14 / belowLimit'],
    [{ 'o-Xilene': '100000', 'm+p-Xilene': '100000' }, 'HP4 / HP3 / test'],
    [{ Xileni: '150000', 'o-Xilene': '50000', 'm+p-Xilene': '100000' }, '- / HP3 / test'],
    [{ hexachloroethane: '20000' }, '- / HP7 HP14 / indicative'],
    [{ 'IPA totali': '5000' }, expect.stringMatching(/^- \/ .*HP7.*HP14 \/ sum$/)],
    [{ 'IPA totali': '2000', Pirene: '900', Fluorantene: '900' }, CLEAR],
    [{ Perilene: '999', 'Sostanza ignota': 'assente', TOC: '30000' }, CLEAR],
    [{ Coronene: '1000' }, '- / - / unclassified'],
    [{ 'Sostanza ignota': ['9', { unit: 'µg/kg' }] }, '- / - / unknownName'],
    [{ 'Sostanza ignota': '<5' }, '- / - / unknownName'],
    [{ 'PCB (Aroclor 1260)': '400' }, 'POP / - / -'],
    [{ 'Aroclor 1254': '40', 'Aroclor 1260': '40' }, 'POP / - / -'],
    [{ 'Aroclor 1260': '45', 'PCB 153': '6' }, CLEAR],
    [{ 'Apirolio (PCB)': '400' }, 'POP / - / -'],
    [{ 'PCB + PCT': '400' }, '- / POP / sum'],
    [{ 'Tossicità equivalente WHO-TEQ 2005': ['9', { unit: 'µg/kg' }] }, 'POP / - / -'],
    [{ 'Piombo (espresso come PbO)': '1400', 'Zinco (come ZnO)': '1200' }, 'HP14 / - / -'],
    [{ Amianto: ['20', { unit: 'ff/l' }] }, '- / - / otherUnit'],
    [{ Piombo: ['9000', { basis: 'eluate' }], Zinco: ['9000', { unit: 'mg/l' }] }, CLEAR],
])('%j gives %s', (results, expected) => {
    expect(summary(results)).toEqual(expected);
});

test.each([
    [{ PCB: '<50' }, CLEAR],
    [{ PCB: '50' }, CLEAR],
    [{ PCB: '>50' }, expect.stringMatching(/^POP \//)],
    [{ PCB: '<100' }, '- / POP / belowLimit'],
    [{ PCB: '50,0001' }, 'POP / - / -'],
    [{ 'PCB 28': '30', 'PCB 153': '30' }, 'POP / - / -'],
    [{ 'PCB 28': '6', 'PCB 153': '6' }, '- / POP / congeners'],
    [{ PCB: '40', 'PCB 28': '20' }, CLEAR],
    [{ 'hch-alpha': '30', 'hch-beta': '30' }, 'POP / - / -'],
    [{ Lindano: '30', 'hch-delta': '30' }, 'POP / - / -'],
    [{ hch: '40', Lindano: '30' }, CLEAR],
    [{ Aldrin: '30', Dieldrin: '30' }, CLEAR],
    [{ 'cis-chlordane': '30', 'trans-chlordane': '30' }, 'POP / - / -'],
    [{ 'ddt-total': '80' }, '- / POP / sum'],
    [{ 'pcdd-pcdf': ['5', { unit: 'µg/kg' }] }, CLEAR],
    [{ 'pcdd-pcdf': ['4', { unit: 'µg/kg' }], 'pcb-126': ['11', { unit: 'µg/kg' }] }, 'POP / - / -'],
    [{ '2378-tecdd': ['4000', { unit: 'ng/kg' }], '23478-pecdf': ['4000', { unit: 'ng/kg' }] }, 'POP / - / -'],
    [{ Endosulfan: '60' }, CLEAR],
])('POPs: %j gives %s', (results, expected) => {
    expect(summary(results)).toEqual(expected);
});

test('a dry-matter result is converted, and stays open without the dry matter', () => {
    expect(summary({ Piombo: dry('3125') }, { dryMatterPercent: 80 })).toBe('HP14 / - / -');
    expect(summary({ Piombo: dry('3124') }, { dryMatterPercent: 80 })).toBe(CLEAR);
    expect(summary({ Piombo: dry('2600') }, { dryMatterPercent: null })).toBe('- / HP14 / dryMatter');
    expect(summary({ Piombo: dry('2400') }, { dryMatterPercent: null })).toBe(CLEAR);
});

test("a liquid's result by volume decides only where no density could change it", () => {
    const lead = (text) => summary({ Piombo: [text, { unit: 'mg/l' }] }, { physicalState: 'liquid' });
    expect(['100', '1700', '6000'].map(lead)).toEqual([CLEAR, '- / HP14 / density', 'HP10 HP14 / - / -']);
});

test('a reason closes a point for the figures that it was given for, and for no others', () => {
    const [{ key }] = calculated({ Benzene: '2' }).points;
    const closures = { [key]: { it: 'Tracce', en: 'Traces' } };
    expect(summary({ Benzene: '2', Piombo: '10' }, {}, closures)).toBe(CLEAR);
    expect(summary({ Benzene: '200' }, {}, closures)).toBe('- / HP3 / test');
    expect(summary({ Benzene: '2' }, { physicalState: 'liquid' }, closures)).toBe('- / HP3 / flashPoint');
});

test('closing one point does not hide another on the same property', () => {
    const results = { Zinco: '1500', 'copper-ii-oxide': '<3000' };
    const { key } = calculated(results).points.find(({ kind }) => kind === 'belowLimit');
    expect(summary(results, {}, { [key]: { it: 'x', en: 'x' } })).toBe('- / HP14 / compound');
});

test('a test result settles the points on its property', () => {
    expect(summary({ Zinco: '1500' }, { testResults: { HP14: false } })).toBe(CLEAR);
});

test('the verdict on a report lists HP9 as open, and takes a solid by default', () => {
    expect(reportVerdict({ rows: printedRows({ Zinco: '2100', Nichel: '400' }) })).toEqual({
        triggered: ['HP14'],
        open: ['HP7', 'HP9'],
        popExceeded: false,
        popOpen: false,
        isOpen: true,
    });
});

describe('on any report', () => {
    const anyRow = (signs) =>
        fc.record({
            parameterId: fc.constantFrom(null, ...allParameters().map(({ id }) => id)),
            value: fc.oneof(fc.constantFrom(null, 0, 50, 1000, 2500), fc.double({ min: 0, max: 1e5, noNaN: true })),
            sign: fc.constantFrom(...signs),
            unit: fc.constantFrom('mg/kg', 'mg/kg', '%', 'µg/kg', 'mg/l', '°C', null),
            basis: fc.constantFrom('asReceived', 'dry', 'eluate'),
        });
    const report = (signs) =>
        fc.record({
            rows: fc.array(anyRow(signs), { maxLength: 25, size: 'max' }),
            dryMatterPercent: fc.option(fc.integer({ min: 1, max: 100 })),
            physicalState: fc.constantFrom('solid', 'liquid', 'sludge'),
        });

    test('a "<" result never makes a waste hazardous', () => {
        fc.assert(
            fc.property(report(['<', '≤']), (below) => {
                expect(reportVerdict(below)).toMatchObject({ triggered: [], popExceeded: false });
            }),
        );
        fc.assert(
            fc.property(report(['=', '>', '<']), anyRow(['<']), (given, below) => {
                const before = reportVerdict(given);
                const after = reportVerdict({ ...given, rows: [...given.rows, below] });
                expect(before.triggered).toEqual(expect.arrayContaining(after.triggered));
                expect(after.popExceeded && !before.popExceeded).toBe(false);
            }),
        );
    });

    test('a "<" result never hides a property that a figure under it would trigger', () => {
        const counted = allParameters().filter(({ kind }) => ['element', 'substance', 'hydrocarbon'].includes(kind));
        const results = fc.dictionary(
            fc.constantFrom(...counted.map(({ id }) => id)),
            fc.integer({ min: 1001, max: 4e4 }),
        );
        const printed = (figures, text) => Object.fromEntries(Object.entries(figures).map(([id, x]) => [id, text(x)]));
        fc.assert(
            fc.property(results, (figures) => {
                const actual = calculated(printed(figures, (x) => `${x - 1}`));
                const below = calculated(printed(figures, (x) => `<${x}`));
                expect(hpsWith(below.results, 'testNeeded')).toEqual(
                    expect.arrayContaining(hpsWith(actual.results, 'triggered')),
                );
            }),
        );
    });
});
