import * as fc from 'fast-check';
import { ENTRIES, findEntry } from '../../../domain/catalogue/entries.js';
import { HP_CODES } from '../../../domain/hazard/properties.js';
import { BANS, checkMixing } from '../../../domain/mixing/check.js';
import { i18n, LANGUAGES } from '../../../locales/index.js';

const waste = (code, hps = []) => ({ entry: findEntry(code), hps });
const mix = (first, second) => checkMixing(waste(first), waste(second));

test('acceptance check 7: a used oil with any other code is prohibited by an absolute ban', () => {
    for (const { code } of ENTRIES.filter((entry) => entry.code !== '130205')) {
        const { outcome, bans } = mix('130205', code);
        expect([outcome, bans.includes('usedOil')]).toEqual(['prohibited', true]);
    }
});

test.each([
    ['170605', '170101', ['asbestos']],
    ['170605', '170601', ['asbestos']],
    ['160209', '170405', ['pcb', 'pop']],
    ['180103', '180104', ['infectious']],
    ['130105', '170605', ['asbestos', 'usedOil']],
])('%s with %s is prohibited for %j, whatever their HPs', (first, second, bans) => {
    expect(checkMixing(waste(first, ['HP7']), waste(second, ['HP7']))).toMatchObject({ outcome: 'prohibited', bans });
});

test('two used oils stay prohibited, with the exception of art. 216-bis(2) explained', () => {
    expect(mix('130205', '130110')).toMatchObject({ outcome: 'prohibited', notes: ['usedOilException'] });
    expect(mix('130205', '130301').notes).toEqual(['usedOilException', 'noExceptionForPcb']);
});

test.each([
    [[], [], 'authorisation'],
    [['HP7'], [], 'authorisation'],
    [['HP7'], ['HP7', 'HP14'], 'authorisation'],
    [['HP14', 'HP7'], ['HP7', 'HP14'], 'allowed'],
])('two hazardous wastes with %j and %j: %s', (first, second, outcome) => {
    expect(checkMixing(waste('170503', first), waste('150202', second)).outcome).toBe(outcome);
    expect(checkMixing(waste('170605', first), waste('170605', second))).toMatchObject({
        outcome,
        bans: ['asbestos'],
        keepApart: true,
    });
});

test('hazardous with non-hazardous needs a permit, and a mirror pair is told about dilution', () => {
    expect(checkMixing(waste('170503', ['HP14']), waste('170504', ['HP14']))).toMatchObject({
        outcome: 'authorisation',
        notes: expect.arrayContaining(['mirrorPair', 'notOnSite']),
    });
});

test('non-hazardous wastes are allowed, and different ones must still be stored by category', () => {
    expect(mix('200101', '200101')).toMatchObject({ outcome: 'allowed', notes: ['hiddenContent'] });
    expect(mix('200101', '200102')).toMatchObject({ outcome: 'allowed', notes: ['homogeneous', 'hiddenContent'] });
});

test('every ban in the catalogue is one that the check knows', () => {
    expect(new Set(ENTRIES.flatMap(({ mixingBans }) => mixingBans))).toEqual(new Set(BANS));
});

test('every pair of codes has one outcome in either order, worded in both languages', () => {
    const wastes = ENTRIES.map((entry) => ({ entry, hps: [] }));
    const keysOf = ({ outcome, reason, bans, notes }) =>
        `outcomes.${outcome} reasons.${reason} ${bans.map((ban) => `bans.${ban}.text `).join('')}${notes.map((note) => `notes.${note}`).join(' ')}`;
    const answers = new Set();
    const lopsided = [];
    wastes.forEach((first, index) => {
        for (const second of wastes.slice(index)) {
            const answer = keysOf(checkMixing(first, second));
            if (answer !== keysOf(checkMixing(second, first))) lopsided.push([first.entry.code, second.entry.code]);
            answers.add(answer);
        }
    });
    const keys = [...answers].flatMap((answer) => answer.trim().split(' '));
    expect(lopsided).toEqual([]);
    expect(keys.filter((key) => LANGUAGES.some((lng) => !i18n.exists(`mixing.${key}`, { lng })))).toEqual([]);
});

test('the order does not matter with HPs either', () => {
    const anyWaste = fc.record({
        entry: fc.constantFrom(...ENTRIES.filter(({ hazardous }) => hazardous)),
        hps: fc.shuffledSubarray(HP_CODES.slice(0, 3)),
    });
    fc.assert(
        fc.property(anyWaste, anyWaste, (first, second) => {
            expect(checkMixing(first, second)).toEqual(checkMixing(second, first));
        }),
    );
});
