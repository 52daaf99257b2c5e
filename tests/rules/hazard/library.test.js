import { is } from 'valibot';
import { readStatement } from '../../../domain/hazard/classification.js';
import { readSubstanceForm, substanceFormOf } from '../../../domain/hazard/customSubstance.js';
import { BUNDLED_SUBSTANCES, substanceById } from '../../../domain/hazard/library.js';
import { namedChoice, searchChoices } from '../../../domain/hazard/search.js';
import { propertiesOf, searchStatements, STATEMENTS, toggleStatement } from '../../../domain/hazard/statements.js';
import { substanceSchema } from '../../../domain/hazard/substance.js';
import { CRITERIA } from '../../../domain/hazard/thresholds.js';
import { classified } from './mixtures.js';

test('the 273 bundled substances are valid, with CAS numbers that pass their check digit', () => {
    expect(BUNDLED_SUBSTANCES).toHaveLength(273);
    for (const substance of BUNDLED_SUBSTANCES) {
        expect(is(substanceSchema, substance)).toBe(true);
        expect(readSubstanceForm(substanceFormOf(substance, 'it'), substance).errors?.cas).toBeUndefined();
    }
});

test('every code in the table or on a substance can be picked', () => {
    const used = [
        ...CRITERIA.flatMap(({ terms }) => terms.map(({ h }) => h)),
        ...BUNDLED_SUBSTANCES.flatMap(({ classification }) => classification.map((held) => readStatement(held).code)),
    ];
    expect(used.filter((code) => !STATEMENTS.some(({ h }) => h === code))).toEqual([]);
});

test.each([
    ['PIOMBO', 'Pb'],
    ['pb', 'Pb'],
    ['As', 'As'],
    ['cromo VI', 'Cr VI'],
    ['cromo esavalente', 'Cr VI'],
    ['Cromo', 'Cr'],
    ['nickel', 'Ni'],
    ['benzo(a)pirene', 'benzo-a-pyrene'],
    ['Pirene', 'pyrene'],
    ['Solfato', 'sulphate'],
    ['1,1-dicloroetano', 'dichloroethane-1-1'],
    ['71-43-2', 'benzene'],
    ['C10-C40', 'hydrocarbons-c10-c40'],
])('"%s" names %s, which comes first in the list', (query, id) => {
    expect([namedChoice([], query).id, searchChoices([], query)[0].id]).toEqual([id, id]);
});

test('a part of a name lists its matches and settles on none, even if there is only one', () => {
    expect(searchChoices([], 'acrilonitr')).toHaveLength(1);
    expect(['acrilonitr', 'dicloroetano', 'pH'].map((query) => namedChoice([], query))).toEqual([null, null, null]);
});

test.each([
    ['h360Df', ['H360']],
    ['H 350i', ['H350']],
    ['H302+H332, EUH032', ['H302', 'H332', 'EUH032']],
    ['cancro', ['H350', 'H351']],
    ['cancerogeno', ['H350', 'H351']],
    ['HP 07', ['H350', 'H351']],
    ['hp14', ['H400', 'H410', 'H411', 'H412', 'H413', 'H420']],
    ['skin corr', ['H314']],
    ['H999', []],
    ['EUH205', []],
    ['euh 205', []],
    ['H032', []],
    ['205', ['H205']],
])('"%s" finds the statements %j', (query, codes) => {
    expect(searchStatements(query).map(({ h }) => h)).toEqual(codes);
});

test('the lookup gives each property of a code with its limits', () => {
    const limitsOf = (h) => propertiesOf(h).map(({ hp, criteria }) => [hp, criteria.map((one) => one.limitPercent)]);
    expect(limitsOf('H314')).toEqual([
        ['HP4', [1]],
        ['HP8', [5]],
    ]);
    expect(limitsOf('H300')).toEqual([['HP6', [0.1, 0.25]]]);
    expect(limitsOf('H336')).toEqual([]);
});

test('picking a statement replaces another category of its code, and picking it again removes it', () => {
    const [first, second, suffixed, base] = classified(
        'Acute Tox. 1:H300;Acute Tox. 2:H300;Repr. 1A:H360Df;Repr. 1A/1B:H360',
    );
    expect(toggleStatement([first], second)).toEqual([second]);
    expect(toggleStatement([second, suffixed], base)).toEqual([second]);
});

describe('a custom substance', () => {
    const form = {
        ...substanceFormOf(undefined, 'it'),
        name: ' Formaldeide ',
        classification: classified('Carc. 1B:H350'),
    };

    test('is tidied as it is read', () => {
        const { substance } = readSubstanceForm({ ...form, cas: '50000', mFactorAcute: '1.000' });
        expect(substance).toMatchObject({
            name: { it: 'Formaldeide' },
            cas: '50-00-0',
            mFactorAcute: 1000,
            custom: true,
        });
        expect(is(substanceSchema, substance)).toBe(true);
    });

    test.each([
        ['name', ' ', 'name'],
        ['name', 'x'.repeat(121), 'nameTooLong'],
        ['cas', 'abc', 'cas'],
        ['cas', '50-00-1', 'casCheckDigit'],
        ['classification', [], 'statements'],
        ['mFactorAcute', '0', 'mFactor'],
        ['mFactorChronic', '2,5', 'mFactor'],
    ])('refuses a bad %s', (field, value, error) => {
        expect(readSubstanceForm({ ...form, [field]: value })).toEqual({ errors: { [field]: error } });
    });

    test('copied from a compound gets its own id, and a factor that can be set', () => {
        const source = substanceById('zinc-oxide');
        const copied = (factor) => readSubstanceForm({ ...form, factor }, source);
        expect(substanceFormOf(source, 'it').factor).toBe('1,2450');
        const { substance } = copied('2,469');
        expect(substance.id).not.toBe(source.id);
        expect(substance.element).toEqual({ symbol: 'Zn', factor: 2.469 });
        expect(copied('2.469').substance.element.factor).toBe(2.469);
        expect(readSubstanceForm({ ...form, factor: '2' }, substance).substance.id).toBe(substance.id);
        expect(['', '0,5', '101'].map((factor) => copied(factor).errors)).toEqual(Array(3).fill({ factor: 'factor' }));
    });
});
