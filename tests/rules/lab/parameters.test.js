import * as fc from 'fast-check';
import {
    allParameters,
    findParameter,
    parameterById,
    searchParameters,
    spellingsOf,
} from '../../../domain/lab/parameters.js';

test('every spelling and CAS number finds its own parameter, in any letter case', () => {
    const strays = allParameters().flatMap((parameter) =>
        [...spellingsOf(parameter), ...(parameter.cas ? [parameter.cas] : [])]
            .flatMap((spelling) => [spelling, spelling.toUpperCase()])
            .filter((spelling) => findParameter(spelling) !== parameter),
    );
    expect(strays).toEqual([]);
});

test('parts and joint results point at parameters', () => {
    const targets = allParameters().flatMap(({ partOf, covers = [] }) => (partOf ? [partOf] : covers));
    expect(targets.filter((id) => !parameterById(id))).toEqual([]);
});

test.each([
    ['1,1-dicloroetano', 'dichloroethane-1-1'],
    ['Dicloroetano 1,2', 'dichloroethane-1-2'],
    ['Solfato', 'sulphate'],
    ['Pirene', 'pyrene'],
    ['Cromo', 'Cr'],
    ['Cromo (VI)', 'Cr VI'],
    ['Cromo (Cr VI)', 'Cr VI'],
    ['Cromo esavalente (come Cr) *', 'Cr VI'],
    ['Vanadio (V)', 'V'],
    ['Piombo e i suoi composti espressi come Pb', 'Pb'],
    ['Mercurio', 'Hg'],
    ['Total lead', 'Pb'],
    ['Benzo (g,h,i) perilene (1)', 'benzo-ghi-perylene'],
    ['Benzo(b+j)fluorantene', 'benzo-bj-fluoranthene'],
    ['Xilene (orto)', 'o-xylene'],
    ['γ-HCH (lindano)', 'lindane'],
    ['PCB', 'pcb'],
    ['PCB-118', 'pcb-118'],
    ['Zinco (come ZnO)', 'zinc-oxide'],
    ['Piombo (espresso come PbO)', 'lead-compounds'],
    ['Nichel come NiSO4', 'nickel-sulphate'],
    ['Sommatoria PCB', 'pcb'],
    ['Idrocarburi C<12', 'hydrocarbons-light'],
    ['idrocarburi C>12', 'hydrocarbons-heavy'],
    ['Idrocarburi pesanti (C12-C40)', 'hydrocarbons-heavy'],
    ['Oli minerali (da C10 a C40)', 'hydrocarbons-c10-c40'],
    ['Idrocarburi totali (C10-C40)', 'hydrocarbons-c10-c40'],
    ['Idrocarburi totali (C<12 + C>12)', 'hydrocarbons-total'],
    ['Aliphatics >C12-C16', 'hydrocarbons-band'],
    ['Idrocarburi policiclici aromatici totali', 'pah-total'],
    ['Residuo secco a 105°C', 'dry-matter'],
    ['Residuo secco a 600 °C', 'residue-600'],
])('"%s" is %s', (name, id) => expect(findParameter(name)?.id).toBe(id));

test.each([
    '',
    'Dicloroetano',
    'Benzo(c)pirene',
    '3-Cloro-4-metilfenolo',
    'Naftalene (1-metil)',
    'Toluene-d8',
    'Cromo (come Cr2O3)',
    'Zinco (come NiO)',
    'Organoalogenati (PCB)',
    'TEQ benzo(a)pirene',
    'Piombo organico',
    'PCB 999',
    'Idrocarburi clorurati',
    'constructor',
])('"%s" has no match, rather than a neighbour', (name) => expect(findParameter(name)).toBeNull());

test('a search lists the exact name first', () => {
    const ids = searchParameters('pirene').map(({ id }) => id);
    expect(ids[0]).toBe('pyrene');
    expect(ids).toContain('benzo-a-pyrene');
});

test('any text gives a parameter or null', () => {
    fc.assert(
        fc.property(fc.string({ unit: 'binary' }), (text) => {
            expect([null, ...allParameters()]).toContain(findParameter(text));
        }),
    );
});
