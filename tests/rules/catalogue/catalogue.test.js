import * as fc from 'fast-check';
import { noteViewed, toggleFavourite } from '../../../domain/catalogue/bookmarks.js';
import { codeSheetText } from '../../../domain/catalogue/codeSheet.js';
import { analysesFor, displayCode, ENTRIES, ENTRIES_IN_FORCE, findEntry } from '../../../domain/catalogue/entries.js';
import { GUIDE_STAGES, guideEntries, guideHeadings } from '../../../domain/catalogue/guide.js';
import { codeInLink } from '../../../domain/catalogue/links.js';
import { searchCatalogue } from '../../../domain/catalogue/search.js';
import { visibleTree } from '../../../domain/catalogue/tree.js';

const codesOf = (rows) => rows.map(({ code }) => code);
const found = (query) => codesOf(searchCatalogue(query));

describe('the list', () => {
    test('holds 884 entries, 880 in force and 435 of those hazardous', () => {
        expect(ENTRIES).toHaveLength(884);
        expect(ENTRIES_IN_FORCE).toHaveLength(880);
        expect(ENTRIES_IN_FORCE.filter((entry) => entry.hazardous)).toHaveLength(435);
        expect(findEntry('160604').hazardous).toBe(true);
    });

    test('mirror partners point back, from the other side', () => {
        for (const entry of ENTRIES_IN_FORCE) {
            expect(entry.mirrorPartners.length > 0).toBe(entry.mirror);
            for (const partner of entry.mirrorPartners.map(findEntry)) {
                expect(partner.mirrorPartners).toContain(entry.code);
                expect(partner.hazardous).toBe(!entry.hazardous);
            }
        }
    });

    test('every withdrawn code has successors in force', () => {
        const successors = ENTRIES.filter((entry) => entry.withdrawn).map((entry) => entry.successors);
        expect(successors.map((codes) => codes.length)).toEqual([9, 2, 2, 2]);
        expect(codesOf(ENTRIES_IN_FORCE)).toEqual(expect.arrayContaining(successors.flat()));
    });

    test('every entry names analyses in both languages', () => {
        for (const entry of ENTRIES) {
            for (const language of ['it', 'en']) expect(analysesFor(entry, language)[0]).toMatch(/\w/);
        }
    });

    test('a copied sheet marks a translated Italian wording as unofficial', () => {
        expect(codeSheetText(findEntry('160604'), 'it')).toContain('traduzione non ufficiale');
        expect(codeSheetText(findEntry('160604'), 'en')).not.toContain('unofficial');
    });
});

describe('search', () => {
    test.each([
        '170503',
        '17 05 03*',
        '17.05.03',
        ' 17-05-03 ',
        'CER 170503',
        'codice EER: 17 05 03 *',
        '17 05 03* terra e rocce',
    ])('"%s" finds that one code', (query) => expect(found(query)).toEqual(['170503']));

    test('digits match the start of the code only', () => {
        expect(found('17 06')).toEqual(['170601', '170603', '170604', '170605']);
    });

    test('words match in any order, in either language, without case or accents', () => {
        expect(found('AMIANTO costruzione')).toEqual(['170605']);
        expect(found('construction asbestos')).toEqual(['170605']);
        expect(found('attivita')).toEqual(found('Attività'));
    });

    test('whole-word starts come before matches inside words, and withdrawn codes last', () => {
        const oils = found('oli');
        expect(oils.indexOf('130205')).toBeLessThan(oils.indexOf('060311'));
        expect(found('1606').at(-1)).toBe('160605');
    });

    test('every code is found as the law prints it', () => {
        fc.assert(
            fc.property(fc.constantFrom(...codesOf(ENTRIES)), (code) => {
                expect(found(displayCode(code))).toEqual([code]);
            }),
        );
    });

    test('any text gives entries of the list, each once', () => {
        fc.assert(
            fc.property(fc.string({ unit: 'binary' }), (query) => {
                const codes = found(query);
                expect(new Set(codes.filter(findEntry)).size).toBe(codes.length);
            }),
        );
    });
});

test('the tree unfolds only the open headings', () => {
    expect(visibleTree([])).toHaveLength(20);
    expect(visibleTree(['1706'])).toHaveLength(20);
    expect(
        codesOf(visibleTree(['14', '1406']))
            .slice(13, 21)
            .join(' '),
    ).toBe('14 1406 140601 140602 140603 140604 140605 15');
});

test('the guide goes by activity, then 13-15, then 16, and reaches every code in force', () => {
    const chapters = GUIDE_STAGES.map((stage) => codesOf(guideHeadings(stage)));
    expect(chapters[0]).toHaveLength(16);
    expect(chapters.slice(1, 3)).toEqual([['13', '14', '15'], ['16']]);
    expect(chapters[3]).not.toContain('17');

    const reached = chapters
        .slice(0, 3)
        .flat()
        .flatMap((chapter) => guideHeadings('activity', chapter))
        .flatMap(({ code }) => Object.values(guideEntries(code)).flat());
    expect(codesOf(reached).sort()).toEqual(codesOf(ENTRIES_IN_FORCE));
});

test('recents keep the last 20 codes, each once, newest first', () => {
    const viewed = [...codesOf(ENTRIES.slice(0, 25)), ENTRIES[10].code];
    const recents = codesOf(viewed.reduce((list, code) => noteViewed(list, code, 'now'), []));
    expect(new Set(recents).size).toBe(20);
    expect(recents.slice(0, 2)).toEqual([ENTRIES[10].code, ENTRIES[24].code]);
});

test('starring a code twice removes it', () => {
    const starred = toggleFavourite([], '170605', 'now');
    expect(starred).toEqual([{ code: '170605', addedAt: 'now' }]);
    expect(toggleFavourite(starred, '170605', 'later')).toEqual([]);
});

test.each([
    ['code/170503', '170503'],
    ['/code/17.05.03/', '170503'],
    ['/?code=17%2005%2003%2A', '170503'],
    ['/index.html?x=1&code=170503*', '170503'],
    ['/Classifier', null],
    ['/?code=<b>', null],
])('the link "%s" leads to %s', (link, code) => expect(codeInLink(link)).toBe(code));
