import { codeSheetText } from '../../../domain/catalogue/codeSheet';
import { findEntry } from '../../../domain/catalogue/entries';
import { everydayNames } from '../../../domain/catalogue/everydayNames';
import { searchCatalogue } from '../../../domain/catalogue/search';

const found = (query) => searchCatalogue(query).map(({ code }) => code);

test.each([
    ['terre e rocce', ['170503', '170504']],
    ['Terre e rocce da scavo', ['170503', '170504']],
    ['batteria', ['160601', '160607']],
    ['cavo', ['170410', '170411']],
    ['vernice', ['080111', '080112']],
    ['fango', ['190805']],
    ['pneumatico', ['160103']],
    ['battery', ['160601']],
    ['eternit', ['170605']],
    ['lastre amianto', ['170605']],
    ['cartong', ['170801', '170802']],
    ['macerie', ['170107', '170904']],
    ['bancale', ['150103']],
    ['oli esausti', ['130205', '130208']],
    ['calcestruzo', ['170101']],
    ['olio fritto', ['200125']],
    ['pneumatici usati', ['160103']],
    ['vecchio frigo', ['160211', '200123']],
    ['vecchie piastrelle rotte', ['170103']],
    ['sacchi vuoti', ['150102', '150110']],
    ['scarti di cartongeso', ['170802']],
    ['old tyres', ['160103']],
])('"%s" finds %j', (query, codes) => expect(found(query)).toEqual(expect.arrayContaining(codes)));

test('the words as typed come first, then other forms, then everyday names', () => {
    const codes = found('gomma');
    expect(codes.indexOf('191204')).toBeLessThan(codes.indexOf('160103'));
    expect(found('olio').indexOf('160107')).toBeLessThan(found('olio').indexOf('130205'));
});

test('short words that only look alike stay apart', () => {
    expect(found('rami')[0]).toBe('200201');
    expect(found('rami')).not.toContain('170401');
    expect(found('cava')).not.toContain('170411');
});

test('digits narrow an everyday name, and a word that means nothing here finds nothing', () => {
    expect(found('1701 macerie')).toEqual(['170107', '170106']);
    expect(found('99 macerie')).toEqual([]);
    expect(found('carbonara')).toEqual([]);
});

test('a word that changes the code is never left out', () => {
    expect(found('bancali contaminati')).not.toContain('150103');
    expect(found('olio usato')).not.toContain('160107');
    expect(found('vecchia carbonara')).toEqual([]);
});

test('a code is found without its zeros, unless the digits start another', () => {
    expect(found('17 5 4')).toEqual(['170504']);
    expect(found('80111*')).toEqual(['080111']);
    expect(found('10101')).not.toContain('010101');
});

test('every everyday name finds its codes, which are all in force', () => {
    expect(everydayNames().length).toBeGreaterThan(400);
    for (const { line, codes } of everydayNames()) {
        expect(codes.filter((code) => findEntry(code).withdrawn)).toEqual([]);
        expect(found(line)).toEqual(expect.arrayContaining(codes));
    }
});

test('a copied 99 code carries its warning', () => {
    expect(codeSheetText(findEntry('120199'), 'en')).toMatch(/only (when|if)/);
    expect(codeSheetText(findEntry('120101'), 'en')).not.toMatch(/only (when|if)/);
});
