import { Big } from 'big.js';
import { CRITERIA } from '../../../domain/hazard/thresholds.js';
import { resultsFor } from './mixtures.js';

const THIN_LIQUID = { physicalState: 'liquid', viscosity: 5 };
const justUnder = (mgKg) => Big(mgKg).minus('1e-9');

// Written out from Annex III rather than read from the table, so that a slip in the table fails here.
// Columns: property, statement, the mg/kg at which it triggers alone, whether it is summed, its cut-off.
const LIMITS = [
    ['HP4', 'Skin Corr. 1A:H314', 10000, true, 10000],
    ['HP4', 'Skin Corr. 1:H314', 10000, true, 10000],
    ['HP4', 'H318', 100000, true, 10000],
    ['HP4', 'H315', 200000, true, 10000],
    ['HP4', 'H319', 200000, true, 10000],
    ['HP5', 'H370', 10000],
    ['HP5', 'H371', 100000],
    ['HP5', 'H335', 200000],
    ['HP5', 'H372', 10000],
    ['HP5', 'H373', 100000],
    ['HP5', 'H304', 100000, true],
    ['HP6', 'Acute Tox. 1:H300', 1000, true, 1000],
    ['HP6', 'Acute Tox. 2:H300', 2500, true, 1000],
    ['HP6', 'H301', 50000, true, 1000],
    ['HP6', 'H302', 250000, true, 10000],
    ['HP6', 'Acute Tox. 1:H310', 2500, true, 1000],
    ['HP6', 'Acute Tox. 2:H310', 25000, true, 1000],
    ['HP6', 'H311', 150000, true, 1000],
    ['HP6', 'H312', 550000, true, 10000],
    ['HP6', 'Acute Tox. 1:H330', 1000, true, 1000],
    ['HP6', 'Acute Tox. 2:H330', 5000, true, 1000],
    ['HP6', 'H331', 35000, true, 1000],
    ['HP6', 'H332', 225000, true, 10000],
    ['HP7', 'H350', 1000],
    ['HP7', 'H351', 10000],
    ['HP8', 'Skin Corr. 1A:H314', 50000, true, 10000],
    ['HP8', 'Skin Corr. 1B:H314', 50000, true, 10000],
    ['HP8', 'Skin Corr. 1C:H314', 50000, true, 10000],
    ['HP8', 'Skin Corr. 1:H314', 50000, true, 10000],
    ['HP10', 'H360', 3000],
    ['HP10', 'H361', 30000],
    ['HP11', 'H340', 1000],
    ['HP11', 'H341', 10000],
    ['HP13', 'H317', 100000],
    ['HP13', 'H334', 100000],
    ['HP14', 'H420', 1000],
    ['HP14', 'H400', 250000, true, 1000],
    ['HP14', 'H410', 2500, true, 1000],
    ['HP14', 'H411', 25000, true, 10000],
    ['HP14', 'H412', 250000, true, 10000],
    ['HP14', 'H413', 250000, true, 10000],
].map(([hp, statement, limit, summed = false, cutOff]) => ({ hp, statement, limit, summed, cutOff }));

const outcome = ({ hp, statement }, ...amounts) =>
    resultsFor(
        amounts.map((mgKg) => [statement, mgKg]),
        THIN_LIQUID,
    )[hp].outcome;

test('every limit in the table is tested here', () => {
    const tabled = CRITERIA.filter(({ limitPercent }) => limitPercent).flatMap(({ hp, terms }) =>
        terms.map(({ h }) => `${hp} ${h}`),
    );
    expect(new Set(tabled)).toEqual(new Set(LIMITS.map(({ hp, statement }) => `${hp} ${statement.slice(-4)}`)));
});

test.each(LIMITS)('$hp: $statement triggers at $limit mg/kg and not just under it', (rule) => {
    expect(outcome(rule, rule.limit)).toBe('triggered');
    expect(outcome(rule, justUnder(rule.limit))).toBe('notTriggered');
});

test.each(LIMITS.filter(({ summed }) => !summed))('$hp: $statement is never summed', (rule) => {
    expect(outcome(rule, justUnder(rule.limit), justUnder(rule.limit))).toBe('notTriggered');
});

test.each(LIMITS.filter(({ cutOff }) => cutOff))('$hp: $statement counts from its cut-off of $cutOff', (rule) => {
    expect(outcome(rule, justUnder(rule.limit), rule.cutOff)).toBe('triggered');
    expect(outcome(rule, justUnder(rule.limit), justUnder(rule.cutOff))).toBe('notTriggered');
});

test('H410 has the same cut-off in the unweighted chronic sum', () => {
    const withH410 = (mgKg) =>
        resultsFor([
            ['H413', 249500],
            ['H410', mgKg],
        ]).HP14.outcome;
    expect([withH410(1000), withH410(justUnder(1000))]).toEqual(['triggered', 'notTriggered']);
});

test('H304 has no cut-off', () => {
    expect(outcome({ hp: 'HP5', statement: 'H304' }, '99999.999', '0.001')).toBe('triggered');
});

test.each([
    ['HP1', 'testNeeded', 'H200 H201 H202 H203 H204 H240 H241'],
    ['HP2', 'testNeeded', 'H270 H271 H272'],
    ['HP3', 'testNeeded', 'H220 H221 H222 H223 H224 H225 H226 H228 H242 H250 H251 H252 H260 H261'],
    ['HP12', 'testNeeded', 'EUH029 EUH031 EUH032'],
    ['HP15', 'triggered', 'H205 EUH001 EUH019 EUH044'],
])('%s is %s on a trace of %s, but not on zero', (hp, expected, statements) => {
    for (const statement of statements.split(' ')) {
        expect(outcome({ hp, statement }, 1e-12)).toBe(expected);
        expect(outcome({ hp, statement }, 0)).toBe('notTriggered');
    }
});
