import { parse } from 'valibot';
import { assessmentSchema, verdictOf } from '../../../domain/hazard/assessment.js';
import {
    describeAssessment,
    describeEntries,
    describePoints,
    describeVerdict,
} from '../../../domain/hazard/describe.js';
import { assessDraft, EMPTY_DRAFT } from '../../../domain/hazard/draft.js';
import { substanceById } from '../../../domain/hazard/library.js';
import { hpsWith } from '../../../domain/hazard/properties.js';
import { fieldsFromText, newRow, toggleBelowLimit } from '../../../domain/hazard/rows.js';
import { row } from '../../support/cases.js';
import { assess, classified, resultOf } from './mixtures.js';

const read = (rows, fields) => assessDraft({ ...EMPTY_DRAFT, rows, ...fields }, 'it');
const triggered = (...rows) => hpsWith(assess(rows).results, 'triggered');
const worded = (...rows) => describeAssessment(assess(rows), 'en');
const custom = (id, fields, text, unit = 'mg/kg') =>
    newRow({
        text,
        unit,
        substance: { id, name: { it: id, en: id }, group: 'other', classification: [], custom: true, ...fields },
    });

test('acceptance check 6: a lead compound reaches HP10 at 0.3 % as a single substance, and not at 0.2 %', () => {
    expect(triggered(row('lead-compounds', '0.2', '%'))).toEqual([]);
    expect(resultOf(worded(row('lead-compounds', '0.3', '%')), 'HP10')).toMatchObject({
        outcome: 'triggered',
        rule: 'single substance H360 ≥ 0.3\u00a0%',
        figure: '3,000 mg/kg (limit 3,000 mg/kg)',
        contributors: 'Lead compounds (generic entry)',
    });
});

describe('concentrations', () => {
    test('1.4 + 2.8 + 0.8 % of H301 reaches 5 %, while for HP8 the 0.8 % is under the cut-off', () => {
        const three = (statement) =>
            ['1.4', '2.8', '0.8'].map((text) => custom(text, { classification: classified(statement) }, text, '%'));
        expect(triggered(...three('Acute Tox. 3:H301'))).toEqual(['HP6']);
        expect(triggered(...three('Skin Corr. 1B:H314'))).toEqual([]);
    });

    test('a row is worded as printed and as calculated, with the compound assumed', () => {
        const assessment = assess([{ ...row('Zn', '2625 ± 300'), name: 'Zinco (Zn)', basis: 'dry' }], {
            dryMatter: '80',
        });
        expect(describeEntries(assessment, 'en')).toMatchObject([
            {
                name: 'Zinco (Zn)',
                cas: '7440-66-6',
                printed: '2,625 ± 300 mg/kg dry',
                calculated: '2,614 mg/kg',
                compound: 'Zinc oxide',
                treatment: expect.stringMatching(/Zinc oxide, the compound assumed.* Zn × 1.245/),
            },
        ]);
        expect(describeVerdict(assessment, 'en')).toEqual({
            verdict: 'hazardous',
            title: 'Hazardous: HP14',
            restriction: '',
            grounds: [{ code: 'HP14', name: 'Ecotoxic', cause: 'Zinco (Zn) as Zinc oxide (assumed)' }],
        });
    });

    test.each([
        ['benzene', '<0,5', '<0.5 mg/kg', '<0.5 mg/kg'],
        ['Ni', '<1000', '<1,000 mg/kg', '<1,273 mg/kg'],
        ['benzene', '>500', '>500 mg/kg', '>500 mg/kg'],
        ['benzene', 'n.r.', 'not detected', ''],
        ['As', '12,480', '12.48 mg/kg', '16.47 mg/kg'],
        ['Fe', '30000', '30,000 mg/kg', ''],
    ])('%s at "%s" prints as %s', (id, text, printed, calculated) => {
        expect(describeEntries(assess([row(id, text)]), 'en')).toMatchObject([{ printed, calculated }]);
    });

    test('rounding never moves a figure across its limit', () => {
        expect(resultOf(worded(row('asbestos', '999,999999999')), 'HP7').figure).toMatch(/^999\.9 mg/);
        expect(worded(row('pcb', '50,0001')).pops).toMatchObject([{ amount: '50.01 mg/kg', outcomeLabel: 'Exceeded' }]);
    });

    test.each([
        ['<', 'empty'],
        ['-3', 'negative'],
        ['molto', 'notANumber'],
        ['n.d.', 'undetermined'],
        ['1.250', 'ambiguous'],
        ['1000001', 'overWhole'],
    ])('"%s" is refused as %s', (text, error) => {
        expect(read([row('Zn', text)])).toMatchObject({ faultyRows: [{ error }], problem: 'rows', assessment: null });
    });

    test('a total over 100 % is refused, but limits and overlapping lines do not count towards it', () => {
        const rows = [row('toluene', '60', '%'), row('xylenes', '40,1', '%')];
        expect(read(rows)).toMatchObject({ problem: 'total', totalPercent: 100.1, assessment: null });
        expect(read([row('Zn', '900000')]).problem).toBe('total');
        const others = [row('xylenes', '<50', '%'), row('hydrocarbons-total', '95', '%'), row('Fe', '50', '%')];
        expect(read([rows[0], ...others]).problem).toBeNull();
    });

    test('a pasted unit replaces the chosen one', () => {
        expect(fieldsFromText('0,3 %')).toEqual({ text: '0,3', unit: '%' });
        expect(fieldsFromText('<12 mg/Kg s.s. ')).toEqual({ text: '<12', unit: 'mg/kg', basis: 'dry' });
        expect(['120 ± 15 %', '12 m', '1,'].map(fieldsFromText)).toEqual([
            { text: '120 ± 15 %' },
            { text: '12 m' },
            { text: '1,' },
        ]);
    });

    test('the "<" key adds and removes its sign', () => {
        expect(['0,5', '< 0,5', '≤2'].map(toggleBelowLimit)).toEqual(['<0,5', '0,5', '2']);
    });
});

test('blank rows give no assessment, but a test result alone gives one', () => {
    expect(read([row('Zn', ' ')]).problem).toBe('nothing');
    expect(hpsWith(assess([], { testResults: { HP9: true } }).results, 'triggered')).toEqual(['HP9']);
});

test('the dry matter, pH and viscosity are checked, and a solid ignores its viscosity', () => {
    for (const fields of [{ dryMatter: '0' }, { dryMatter: '100,1' }, { ph: '15' }, { viscosity: '0' }]) {
        expect(read([row('Zn', '1')], fields).problem).toBe('conditions');
    }
    expect(assess([], { ph: '7', viscosity: 'x', physicalState: 'solid' }).conditions.viscosity).toBeNull();
});

test('M-factors are shown for information and decide nothing', () => {
    const copper = newRow({ parameterId: 'copper-ii-oxide', text: '1500' });
    expect(triggered(copper)).toEqual([]);
    expect(assess([copper]).mWeighted).toEqual({ acuteMgKg: 150000, chronicMgKg: 1500000 });
    expect(worded(copper).notes[0]).toMatch(/^For information/);
});

test('PCB makes a waste hazardous above 50 mg/kg, with no HP', () => {
    expect(verdictOf(assess([row('pcb', '50')]))).toBe('nonHazardous');
    expect(describeVerdict(assess([row('pcb', '50,0001')]), 'en')).toMatchObject({
        verdict: 'hazardous',
        title: 'Hazardous: POP',
    });
});

test('custom POPs meet their limit, and isomers of one entry are added', () => {
    const exceeds = (...rows) => assess(rows).popExceeded;
    expect(['0,005', '0,0051'].map((text) => exceeds(custom('teq', { pop: 'dioxins' }, text)))).toEqual([false, true]);
    expect(['50', '51'].map((text) => exceeds(custom('pop', { pop: 'named' }, text)))).toEqual([false, true]);
    expect(exceeds(custom('alpha', { pop: 'named', cas: '319-84-6' }, '30'), row('hch-beta', '30'))).toBe(true);
});

test('a custom oil still needs its markers', () => {
    const oil = { ...substanceById('hydrocarbons-c10-c40'), id: 'oil' };
    expect(assess([custom('oil', oil, '5000')], { physicalState: 'solid' }).points).toMatchObject([
        { kind: 'markersMissing' },
    ]);
});

test.each([
    [[row('endosulfan', '50')], ['popRestricted']],
    [[row('Cr', '10'), row('Cr VI', '11')], ['chromiumAboveTotal']],
    [[row('Cr', '10')], ['chromiumNotMeasured']],
    [[row('Zn', '10'), row('Zn', '12')], ['repeated']],
    [['copper-i-oxide', 'copper-ii-oxide'].map((parameterId) => newRow({ parameterId, text: '5' })), ['sameElement']],
    [[row('Zn', '10'), newRow({ parameterId: 'zinc-oxide', text: '5' })], ['elementAndCompound']],
    [[row('pcb-28', '1')], ['congeners']],
    [[row('asbestos', '<1000')], ['asbestosNotExcluded']],
    [[row('asbestos', 'assente')], ['noLimit', 'asbestosNotExcluded']],
    [[row('hydrocarbons-c10-c40', '10')], ['lightNotMeasured']],
    [[custom('acid', { classification: classified('Skin Corr. 1:H314') }, '1')], ['skinCorrUnlettered']],
])('notices, case %#', (rows, expected) => {
    const assessment = parse(assessmentSchema, assess(rows));
    expect(assessment.notices.map(({ kind }) => kind)).toEqual(expected);
    expect(describeAssessment(assessment, 'it').warnings).toHaveLength(expected.length);
});

test('an open point names its rows and what would settle it, and the property shows its worst case', () => {
    const assessment = assess([row('Zn', '1500')]);
    expect(describePoints(assessment, 'en')).toMatchObject([
        {
            title: 'HP14: it depends on the compound',
            text: expect.stringMatching(/: Zinc\.$/),
            settledBy: expect.stringMatching(/^Choose/),
            reason: '',
        },
    ]);
    expect(resultOf(describeAssessment(assessment, 'en'), 'HP14')).toMatchObject({
        outcomeLabel: 'Open',
        figure: 'up to 370,350 mg/kg in the worst case (limit 250,000 mg/kg)',
    });
});
