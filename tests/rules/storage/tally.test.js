import { is } from 'valibot';
import { convertLoad } from '../../../domain/conversion/weightVolume.js';
import { breachedLimits } from '../../../domain/storage/limits.js';
import { EMPTY_TALLY, tallySchema, tallyVolumes, withLoad, withoutLoad } from '../../../domain/storage/tally.js';

const load = (text, { unit = 'm3', density = '', hazardous = false } = {}) => ({
    materialId: null,
    m3: convertLoad({ unit, text, density }).amounts.m3,
    hazardous,
});
const tallyOf = (loads) => loads.reduce(withLoad, EMPTY_TALLY);
const breachesOf = (loads) => breachedLimits('ordinary', tallyVolumes(tallyOf(loads)));

test.each([
    ['ordinary', 29.9999, 10, []],
    ['ordinary', 30, 10, ['total']],
    ['ordinary', 25, 10.0001, ['hazardous']],
    ['ordinary', 37.5, 25, ['total', 'hazardous']],
    ['soil', 3999.9, 800, []],
    ['soil', 4000, 800.1, ['total', 'hazardous']],
])('%s waste at %s m³, %s hazardous, breaches %j', (kind, totalM3, hazardousM3, breaches) => {
    expect(breachedLimits(kind, { totalM3, hazardousM3 })).toEqual(breaches);
});

test('0.1 and 0.2 make 0.3, and hazardous loads count in the total', () => {
    const { totalM3, hazardousM3 } = tallyVolumes(tallyOf([load('0,1'), load('0,2', { hazardous: true })]));
    expect([String(totalM3), String(hazardousM3)]).toEqual(['0.3', '0.2']);
});

test('150 loads of 0.2 m³ reach 30, and 149 do not', () => {
    expect(breachesOf(Array(150).fill(load('0,2')))).toEqual(['total']);
    expect(breachesOf(Array(149).fill(load('0,2')))).toEqual([]);
});

test('recurring decimals that add up to a limit land on it', () => {
    const third = load('4', { unit: 'tonnes', density: '1,2' });
    expect(breachesOf(Array(9).fill(third))).toEqual(['total']);
    const twoThirds = load('1', { unit: 'tonnes', density: '1,5', hazardous: true });
    expect(breachesOf(Array(15).fill(twoThirds))).toEqual([]);
    expect(breachesOf(Array(16).fill(twoThirds))).toEqual(['hazardous']);
});

test('a tally can be stored, and loses only the load removed', () => {
    const tally = tallyOf([load('0,0001'), load('2'), load('2')]);
    expect(is(tallySchema, JSON.parse(JSON.stringify(tally)))).toBe(true);
    expect(withoutLoad(tally, tally.loads[0].id).loads.map(({ m3 }) => m3)).toEqual(['2', '0.0001']);
});
