import { buildAssessment } from '../../../domain/hazard/assessment.js';
import { describePoints } from '../../../domain/hazard/describe.js';
import { substanceById } from '../../../domain/hazard/library.js';
import { calculated, CLEAN_MARKERS, dry, summary } from './reports.js';

const CLEAR = '- / - / -';
const [VOLATILE, LIGHT, RANGE, HEAVY, TOTAL] = ['C5-C8', 'C<12', 'C10-C40', 'C>12', 'totali'].map(
    (fraction) => `Idrocarburi ${fraction}`,
);
const withMarkers = (results) => ({ ...CLEAN_MARKERS, ...results });

test.each([
    [{ [RANGE]: '20000', [HEAVY]: '19000', [TOTAL]: '20000' }, CLEAR],
    [{ [LIGHT]: '9000', [HEAVY]: '19000' }, 'HP14 / - / -'],
    [{ [LIGHT]: '3000', [HEAVY]: '500' }, '- / HP14 / fractions'],
    [{ [LIGHT]: '3000' }, '- / HP14 / fractions'],
    [{ [LIGHT]: '3000', [VOLATILE]: '<10' }, CLEAR],
    [{ [TOTAL]: '5000' }, '- / HP14 / fractions'],
    [{ [VOLATILE]: '1200', [RANGE]: '14000' }, 'HP14 / - / -'],
    [{ [VOLATILE]: '1200', [RANGE]: '12999' }, CLEAR],
    [{ 'Oli minerali': '25000' }, 'HP14 / - / -'],
    [{ 'Oli e grassi': '30000' }, '- / HP14 / oilsAndFats'],
    [{ 'Oli e grassi': '30000', [RANGE]: '100' }, CLEAR],
    [{ 'Idrocarburi C10-C20': '15000', 'Idrocarburi C20-C40': '15000' }, 'HP14 / - / -'],
    [{ 'Idrocarburi C10-C25': '15000', 'Idrocarburi C20-C40': '15000' }, '- / HP14 / fractions'],
    [{ 'Idrocarburi alifatici C>12': '14000', 'Idrocarburi aromatici C>12': '14000' }, 'HP14 / - / -'],
    [{ 'Idrocarburi alifatici C>12': '14000', [HEAVY]: '20000' }, CLEAR],
    [{ [RANGE]: '14000', 'Idrocarburi C>40': '14000' }, 'HP14 / - / -'],
    [{ 'Idrocarburi C6-C10': '3000' }, '- / HP14 / fractions'],
    [{ [RANGE]: '5000', 'benzo-a-pyrene': '<100' }, CLEAR],
    [{ [RANGE]: '5000', 'benzo-a-pyrene': '<101' }, '- / HP7 / markersMissing'],
    [{ [RANGE]: '5000', 'benzo-a-pyrene': '150' }, '- / HP7 / markerHigh'],
    [{ [RANGE]: '1000', 'benzo-a-pyrene': '150' }, CLEAR],
    [{ [RANGE]: '5000', chrysene: '1000' }, 'HP7 / - / -'],
])('with clean markers, %j gives %s', (results, expected) => {
    expect(summary(withMarkers(results))).toBe(expected);
});

test.each([
    [{ [RANGE]: '8000', Crisene: '1' }, 100, '- / HP7 / markersMissing'],
    [{ [RANGE]: '5000', Crisene: '1' }, 100, '- / HP7 / markersMissing'],
    [{ [RANGE]: '900' }, 75, '- / HP7 / markersMissing'],
    [{ [RANGE]: '750' }, 75, CLEAR],
    [{ [RANGE]: dry('1000') }, 33.3, CLEAR],
    [{ [RANGE]: dry('1000,1') }, 33.3, '- / HP7 / markersMissing'],
    [{ [RANGE]: dry('900') }, null, CLEAR],
    [{ [RANGE]: '900' }, null, '- / HP7 / markersOrDryMatter'],
    [withMarkers({ [RANGE]: '900' }), null, CLEAR],
    [withMarkers({ [RANGE]: '5000', 'benzo-a-pyrene': '80' }), 75, '- / HP7 / markerHigh'],
    [withMarkers({ [RANGE]: '5000', 'benzo-a-pyrene': '80' }), null, '- / HP7 / markersOrDryMatter'],
    [{ [LIGHT]: '3000' }, 100, '- / HP7 HP11 HP14 / markersMissing fractions'],
])('%j at %s per cent dry matter gives %s', (results, dryMatterPercent, expected) => {
    expect(summary(results, { dryMatterPercent })).toBe(expected);
});

test('the missing markers are named, and a sum is a ceiling for those that it includes', () => {
    const missing = (results) => calculated({ [RANGE]: '5000', ...results }).points[0].substanceIds;
    expect(missing({ Crisene: '1' })).toHaveLength(7);
    expect(missing({ 'IPA totali': '12' })).toEqual(['benzo-j-fluoranthene', 'benzo-e-pyrene']);
    expect(missing({ 'IPA totali': '12', 'Benzo(b+j)fluorantene': '2' })).toEqual(['benzo-e-pyrene']);
});

test('a fluid with hydrocarbons needs its flash point, and from 10 % its viscosity', () => {
    const liquid = (text, conditions) =>
        summary(withMarkers({ [RANGE]: text }), { physicalState: 'liquid', ...conditions });
    expect(liquid('<50')).toBe(CLEAR);
    expect(liquid('500')).toBe('- / HP3 / flashPoint');
    expect(liquid('100000')).toBe('HP14 / HP3 HP5 / viscosity flashPoint');
    expect(liquid('100000', { viscosity: 5, testResults: { HP3: false } })).toBe('HP5 HP14 / - / -');
});

test('hydrocarbons of known origin skip the marker method', () => {
    const from = (substance) => summary({ [RANGE]: '30000' }, { hydrocarbonOrigin: { substance } });
    expect([from(null), from(substanceById('diesel'))]).toEqual([CLEAR, 'HP7 / - / -']);
});

test.each([
    ['<21', 'liquid', {}, 'HP3 / - / -'],
    ['59', 'liquid', {}, 'HP3 / - / -'],
    ['60', 'liquid', {}, CLEAR],
    ['<100', 'liquid', {}, '- / HP3 / flashPointGiven'],
    ['40', 'sludge', {}, '- / HP3 / flashPointGiven'],
    ['>100', 'liquid', { [RANGE]: '500' }, '- / HP3 / flashPointGiven'],
])('a flash point of %s °C in a %s with %j gives %s', (text, physicalState, others, expected) => {
    expect(summary({ 'flash-point': [text, { unit: '°C' }], ...others }, { physicalState })).toBe(expected);
});

test('HP3 from a flash point carries its reason, and gives way to a recorded test', () => {
    const results = { 'flash-point': ['21', { unit: '°C' }] };
    expect(calculated(results, { physicalState: 'liquid' }).testReasons.HP3.en).toContain('under 60 °C');
    expect(summary(results, { physicalState: 'liquid', testResults: { HP3: false } })).toBe(CLEAR);
});

test.each([
    ['en', 'The reported flash point (<100.5 °C) does not decide HP3 by itself.'],
    ['it', 'Il punto di infiammabilità del rapporto (<100,5 °C) da solo non decide HP3.'],
])('an open flash point is told with its value in %s', (language, text) => {
    const assessment = buildAssessment(
        calculated({ 'flash-point': ['<100,5', { unit: '°C' }] }, { physicalState: 'liquid' }),
        {},
        [],
    );
    expect(describePoints(assessment, language).find(({ kind }) => kind === 'flashPointGiven').text).toBe(text);
});
