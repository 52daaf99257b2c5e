import { spawnSync } from 'node:child_process';
import { Big } from 'big.js';
import * as fc from 'fast-check';
import { evaluateHazards } from '../../../domain/hazard/engine.js';
import { BUNDLED_SUBSTANCES } from '../../../domain/hazard/library.js';
import { hpsWith } from '../../../domain/hazard/properties.js';
import { resultsFor } from './mixtures.js';

const SODA = 'Skin Corr. 1A:H314';
const having = (outcome, pairs, conditions) => hpsWith(Object.values(resultsFor(pairs, conditions)), outcome);
const triggered = (pairs, conditions) => having('triggered', pairs, conditions);
const each = (statement, ...amounts) => amounts.map((mgKg) => [statement, mgKg]);

test('an empty mixture triggers nothing and leaves only HP9 to the technician', () => {
    expect([triggered([]), having('testNeeded', [])]).toEqual([[], ['HP9']]);
});

test.each([
    ['H350i', 'HP7'],
    ['H360FD', 'HP10'],
    ['H360Df ***', 'HP10'],
    ['h 360fd', 'HP10'],
    ['H361d', 'HP10'],
])('%s counts as its base code', (statement, hp) => {
    expect(triggered([[statement, 30000]])).toEqual([hp]);
});

test('codes that Annex III does not list trigger nothing', () => {
    expect(triggered([['H336;H362;H280;H290;EUH014;EUH066;EUH071', 1e6]])).toEqual([]);
});

test('a substance counts once in a sum, at its heaviest weight', () => {
    expect(triggered([['H315;H319', 150000]])).toEqual([]);
    expect(triggered([['H412;H413', 150000]])).toEqual([]);
    expect(resultsFor([['H411;H410;H410', 20000]]).HP14.checks[0].valueMgKg).toBe(2e6);
});

test('different substances add up across the codes of one sum', () => {
    expect(triggered([...each('H315', 100000), ...each('H319', 100000)])).toEqual(['HP4']);
    expect(triggered([...each('H410', 1000), ...each('H411', 10000), ...each('H412', 50000)])).toEqual(['HP14']);
});

test('acute toxicity never adds routes or categories together', () => {
    expect(triggered([...each('H302', 200000), ...each('H332', 200000)])).toEqual([]);
    expect(triggered([...each('Acute Tox. 1:H310', 2000), ...each('Acute Tox. 2:H310', 24000)])).toEqual([]);
});

test('Skin Corr. 1B under 5 % is neither HP4 nor HP8', () => {
    expect(triggered([['Skin Corr. 1B:H314', 20000]])).toEqual([]);
});

test.each([
    [50000, {}, ['HP8']],
    [50000, { HP8: false }, ['HP4']],
    [50000, { HP8: false, HP4: false }, []],
    [50000, { HP4: true }, ['HP8']],
    [10000, { HP8: true }, ['HP8']],
    [100, { HP4: true }, ['HP4']],
])('%d mg/kg of Skin Corr. 1A with the tests %j gives %j', (mgKg, testResults, expected) => {
    expect(triggered([[SODA, mgKg]], { testResults })).toEqual(expected);
});

test('a test closes a property that needed one, HP9 included', () => {
    const conditions = { testResults: { HP3: true, HP9: false } };
    expect(triggered([['H225', 10]], conditions)).toEqual(['HP3']);
    expect(having('testNeeded', [['H225', 10]], conditions)).toEqual([]);
});

test.each([
    ['solid', null, 'notTriggered'],
    ['powder', 1, 'notTriggered'],
    ['sludge', null, 'testNeeded'],
    ['viscous', null, 'testNeeded'],
    ['liquid', null, 'testNeeded'],
    ['gas', null, 'testNeeded'],
    [null, null, 'testNeeded'],
    ['liquid', 20.5, 'triggered'],
    ['liquid', 20.51, 'notTriggered'],
])('10 percent of H304 in state %s at viscosity %s is %s', (physicalState, viscosity, outcome) => {
    expect(resultsFor([['H304', 100000]], { physicalState, viscosity }).HP5.outcome).toBe(outcome);
});

test('target organ toxicity gives HP5 whatever the viscosity', () => {
    expect(resultsFor([['H304;H372', 100000]]).HP5).toMatchObject({ outcome: 'triggered', rule: 'single' });
});

test.each([
    [2, ['HP4', 'HP8', 'HP9']],
    [2.01, ['HP9']],
    [11.49, ['HP9']],
    [11.5, ['HP4', 'HP8', 'HP9']],
])('pH %d leaves %j to test', (ph, expected) => {
    expect(having('testNeeded', [], { ph })).toEqual(expected);
});

test('a result names every substance that reaches a limit, the largest first', () => {
    const { HP7 } = resultsFor([...each('H350', 1000, 999, 5000), ...each('H351', 10000)]);
    expect(HP7.contributors).toEqual(['s2', 's0', 's3']);
});

test('a property that is not triggered shows the criterion nearest its limit', () => {
    const { HP7 } = resultsFor([...each('H350', 500), ...each('H351', 9000)]);
    expect(HP7.checks).toMatchObject([{ limitPercent: 1, valueMgKg: 9000, contributors: ['s1'] }]);
});

test.each(['H300', 'Acute Tox.:H310', 'Acute Tox. 3:H330', 'H314', 'Skin Corr.:H314'])(
    '%s is refused, since its limit depends on a category',
    (statement) => {
        expect(() => resultsFor([[statement, 1]])).toThrow('depends on its category');
    },
);

test.each(['H35', 'H3500', 'H301+H311', 'P280', ''])('"%s" is refused as a code', (statement) => {
    expect(() => resultsFor([[statement, 1]])).toThrow('not one H statement code');
});

test('exactly 100 % is accepted, and more is refused', () => {
    expect(triggered(each('H336', '999999.9', '0.1'))).toEqual([]);
    expect(() => resultsFor(each('H336', '999999.9', '0.11'))).toThrow('more than 100 %');
});

describe('for any mixture', () => {
    const amount = fc.oneof(fc.constantFrom(0, 1000, 2500, 10000, 50000), fc.double({ min: 0, max: 8e4, noNaN: true }));
    const mixture = fc
        .uniqueArray(fc.tuple(fc.constantFrom(...BUNDLED_SUBSTANCES), amount), {
            selector: ([{ id }]) => id,
            maxLength: 12,
        })
        .map((pairs) => pairs.map(([substance, mgKg]) => ({ ...substance, mgKg: Big(mgKg) })));

    test('entry order never matters', () => {
        const reordered = mixture.chain((list) =>
            fc.tuple(fc.constant(list), fc.shuffledSubarray(list, { minLength: list.length })),
        );
        fc.assert(
            fc.property(reordered, ([list, shuffled]) => {
                expect(evaluateHazards(shuffled, {})).toEqual(evaluateHazards(list, {}));
            }),
        );
    });

    test('one more substance never removes a property, except HP4 for HP8', () => {
        const found = (list) => hpsWith(evaluateHazards(list, {}).results, 'triggered');
        fc.assert(
            fc.property(mixture, (list) => {
                const after = found(list);
                const lost = found(list.slice(1)).filter((hp) => !after.includes(hp));
                expect(lost.filter((hp) => hp !== 'HP4' || !after.includes('HP8'))).toEqual([]);
            }),
        );
    });
});

describe('the assess command', () => {
    const run = (...lines) =>
        spawnSync(process.execPath, ['scripts/assess.js'], {
            input: lines.map((line) => JSON.stringify(line)).join('\n'),
            encoding: 'utf8',
        });
    const carcinogen = (mgKg) => ({ substances: [{ classification: [{ class: 'Carc. 1B', h: 'H350' }], mgKg }] });

    test('answers each line, and gives a bad one its cause', () => {
        const { stdout, stderr, status } = run(carcinogen(1000), carcinogen(-1), carcinogen(999));
        expect(stdout.trim().split('\n').map(JSON.parse)).toEqual([
            { triggered: ['HP7'], testNeeded: ['HP9'] },
            { error: expect.stringContaining('mgKg') },
            { triggered: [], testNeeded: ['HP9'] },
        ]);
        expect(stderr).toContain('Line 2: substances.0.mgKg');
        expect(status).toBe(1);
    });
});
