import { is } from 'valibot';
import { assessmentSchema, verdictOf } from '../../../domain/hazard/assessment.js';
import { splitUnit, toggleBelowLimit } from '../../../domain/hazard/concentration.js';
import { describeAssessment, describeEntries } from '../../../domain/hazard/describe.js';
import { assessDraft, draftOf, EMPTY_DRAFT, rowFor } from '../../../domain/hazard/draft.js';
import { BUNDLED_SUBSTANCES } from '../../../domain/hazard/library.js';
import { bearingOnCode } from '../../../domain/hazard/mirror.js';
import { hpsWith } from '../../../domain/hazard/properties.js';
import { assess, bundled, resultOf, row } from './mixtures.js';

const read = (rows, fields) => assessDraft({ ...EMPTY_DRAFT, rows, ...fields });
const triggered = (...rows) => hpsWith(assess(rows).results, 'triggered');
const noticesOf = (rows, fields) => assess(rows, fields).notices.map(({ kind }) => kind);
const worded = (...rows) => describeAssessment(assess(rows), 'en');

test('acceptance check 6: a lead compound reaches HP10 at 0.3 % as a single substance, and not at 0.2 %', () => {
    expect(triggered(row('lead-compounds', '0.2', 'percent'))).toEqual([]);
    expect(resultOf(worded(row('lead-compounds', '0.3', 'percent')), 'HP10')).toMatchObject({
        outcome: 'triggered',
        rule: 'single substance H360 ≥ 0.3\u00a0%',
        figure: '3,000 mg/kg (limit 3,000 mg/kg)',
        contributors: 'Lead compounds (generic entry)',
    });
});

describe('concentrations', () => {
    const corrosives = (...texts) =>
        ['sodium-hydroxide', 'sulphuric-acid', 'phenol'].map((id, index) => row(id, texts[index], 'percent'));

    test('1.4 + 2.8 + 0.8 % of H301 reaches 5 %, while for HP8 the 0.8 % is under the cut-off', () => {
        const acute = ['phenol', 'chloroform', 'carbon-tetrachloride'].map((id) => ({
            ...bundled(id),
            classification: [{ class: 'Acute Tox. 3', h: 'H301' }],
        }));
        const rows = ['1.4', '2.8', '0.8'].map((text, index) => rowFor(acute[index], text, 'percent'));
        expect(triggered(...rows)).toEqual(['HP6']);
        expect(triggered(...corrosives('1.4', '2.8', '0.8'))).not.toContain('HP8');
    });

    test('an element result is converted to its compound, and the factor is shown', () => {
        const zinc = row('zinc-oxide', '2100');
        expect(triggered(zinc)).toEqual(['HP14']);
        expect(triggered({ ...zinc, asElement: false })).toEqual([]);
        expect(describeEntries(assess([zinc]), 'en')[0].concentration).toBe(
            '2,100 mg/kg as Zn × 1.245 = 2,614.5 mg/kg',
        );
    });

    test('"<0,5" is taken at its limit and shown as typed', () => {
        const assessment = assess([row('benzene', '<0,5')]);
        expect(assessment.entries[0].concentrationMgKg).toBe(0.5);
        expect(describeEntries(assessment, 'en')[0].concentration).toBe('<0,5 mg/kg');
    });

    test('a value just under a limit never prints as the limit', () => {
        expect(resultOf(worded(row('asbestos', '999,999999999')), 'HP7').figure).toMatch(/^999\.999999999 mg/);
    });

    test.each([
        ['', 'empty'],
        ['<', 'empty'],
        ['-3', 'negative'],
        ['n.d.', 'notANumber'],
        ['1.250', 'ambiguous'],
        ['>500', 'lowerBound'],
        ['1000001', 'overWhole'],
        ['900000', 'compoundOverWhole'],
    ])('"%s" is refused as %s', (text, error) => {
        expect(read([row('zinc-oxide', text)])).toMatchObject({
            rows: [{ error }],
            problem: 'fields',
            assessment: null,
        });
    });

    test('a total over 100 % is refused', () => {
        const rows = [row('toluene', '60', 'percent'), row('xylenes', '40,1', 'percent')];
        expect(read(rows)).toMatchObject({ problem: 'total', totalPercent: 100.1, assessment: null });
    });

    test('a pasted unit replaces the chosen one', () => {
        expect(splitUnit('0,3 %', 'mgKg')).toEqual({ text: '0,3', unit: 'percent' });
        expect(splitUnit('<12 mg/Kg ', 'percent')).toEqual({ text: '<12', unit: 'mgKg' });
    });

    test('the "<" key adds and removes its sign', () => {
        expect(['0,5', '< 0,5', '≤2'].map(toggleBelowLimit)).toEqual(['<0,5', '0,5', '2']);
    });
});

test('an empty draft has no assessment, but a test result alone gives one', () => {
    expect(read([]).problem).toBe('nothing');
    expect(hpsWith(assess([], { testResults: { HP9: true } }).results, 'triggered')).toEqual(['HP9']);
});

test('pH and viscosity are checked, and a solid ignores its viscosity', () => {
    expect(read([], { ph: '15', viscosity: '0' })).toMatchObject({
        ph: { error: 'phRange' },
        viscosity: { error: 'viscosityZero' },
    });
    expect(assess([], { ph: '7', viscosity: 'x', physicalState: 'solid' }).conditions.viscosity).toBeNull();
});

test('M-factors are shown for information and decide nothing', () => {
    const copper = { ...row('copper-ii-oxide', '1500'), asElement: false };
    expect(triggered(copper)).toEqual([]);
    expect(assess([copper]).mWeighted).toEqual({ acuteMgKg: 150000, chronicMgKg: 1500000 });
    expect(worded(copper).notes[0]).toMatch(/^For information/);
});

test('PCB makes a waste hazardous above 50 mg/kg, with no HP', () => {
    expect(assess([row('pcb', '50')]).popExceeded).toBe(false);
    const assessment = assess([row('pcb', '50,0001')]);
    expect([assessment.popExceeded, hpsWith(assessment.results, 'triggered'), verdictOf(assessment)]).toEqual([
        true,
        [],
        'hazardous',
    ]);
});

test('dioxins have their own POP limit of 5 µg/kg', () => {
    const dioxins = { ...bundled('pcb'), pop: 'dioxins' };
    expect(['0,005', '0,0051'].map((text) => assess([rowFor(dioxins, text)]).popExceeded)).toEqual([false, true]);
});

describe('notices', () => {
    const oil = (text) => row('hydrocarbons-c10-c40', text);

    test.each([
        [[oil('1000')], ['hydrocarbons']],
        [[oil('1000,1')], ['markersMissing', 'hydrocarbons']],
        [[oil('1001'), row('benzo-a-pyrene', '99,9')], ['hydrocarbons']],
        [
            [oil('1001'), row('benzo-a-pyrene', '100')],
            ['markerHigh', 'hydrocarbons'],
        ],
        [
            [oil('100000'), row('chrysene', '0')],
            ['hydrocarbons', 'aspiration'],
        ],
        [[row('copper-i-oxide', '5'), row('copper-ii-oxide', '5')], ['sameElement']],
        [[row('asbestos', '<1000')], ['belowLimitDecides']],
        [
            [rowFor({ ...bundled('phenol'), classification: [{ class: 'Skin Corr. 1', h: 'H314' }] }, '1')],
            ['skinCorrUnlettered'],
        ],
    ])('case %#', (rows, expected) => {
        expect(noticesOf(rows)).toEqual(expected);
    });

    test('marker advice changes no outcome', () => {
        expect(triggered(oil('5000'), row('benzo-a-pyrene', '500'))).toEqual([]);
    });
});

test.each([
    ['170504', 'lead-compounds', '3000', { kind: 'otherSide', codes: ['170503'] }],
    ['170503', 'lead-compounds', '3000', { kind: 'agrees', codes: ['170503'] }],
    ['170503', 'lead-compounds', '30', { kind: 'otherSide', codes: ['170504'] }],
    ['170504', 'benzene', '30', { kind: 'open', codes: ['170504'] }],
    ['170504', 'hydrocarbons-c10-c40', '5000', { kind: 'open', codes: ['170504'] }],
    ['130205', 'lead-compounds', '30', { kind: 'absoluteHazardous', codes: ['130205'] }],
    ['200301', 'lead-compounds', '3000', { kind: 'absoluteNonHazardous', codes: ['200301'] }],
    ['200301', 'lead-compounds', '30', null],
    [null, 'lead-compounds', '30', null],
])('code %s with %s at %s mg/kg', (code, id, text, expected) => {
    expect(bearingOnCode(assess([row(id, text)]), code)).toEqual(expected);
});

describe('a saved assessment', () => {
    const draft = {
        rows: BUNDLED_SUBSTANCES.map(({ id }, index) => row(id, index % 2 ? '<0,5' : '1200,5')),
        physicalState: 'liquid',
        viscosity: '1,1250',
        ph: '12',
        testResults: { HP3: false },
    };
    const saved = JSON.parse(JSON.stringify(assessDraft(draft).assessment));

    test('survives JSON and reopens as it was typed', () => {
        expect(is(assessmentSchema, saved)).toBe(true);
        expect(draftOf(saved, [], 'it')).toEqual(draft);
    });

    test('reopens with the current classes of a substance that is still known', () => {
        const revised = { ...BUNDLED_SUBSTANCES[0], classification: [] };
        expect(draftOf(saved, [revised], 'it').rows[0].substance).toBe(revised);
    });

    test.each(['it', 'en'])('is fully worded in %s', (language) => {
        expect(JSON.stringify(describeAssessment(saved, language))).not.toMatch(
            /hazard\.\w|common\.\w|{{|undefined|NaN/,
        );
    });
});
