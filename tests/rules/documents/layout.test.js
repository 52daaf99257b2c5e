import * as fc from 'fast-check';
import { TEXT_FIELDS } from '../../../domain/cases/fields.js';
import { escapeHtml } from '../../../domain/documents/html.js';
import { issueRevision } from '../../../domain/documents/issue.js';
import { paginate } from '../../../domain/documents/paginate.js';
import { LONGEST_PAGE, photosOverLimit } from '../../../domain/documents/printSize.js';
import { renderDocument, renderPages } from '../../../domain/documents/render.js';
import { reportContent } from '../../../domain/documents/report.js';
import { row, stack } from '../../../domain/documents/rows.js';
import { sheetContent } from '../../../domain/documents/sheet.js';
import formatOne from '../../fixtures/format-1/revision.json';
import { completeCase, PROFILE, SIGNING } from '../../support/cases.js';
import { soilCase } from '../../support/soil.js';

const textOf = (html) => `${html}`.replace(/<style>[^]*<\/style>/, '').replace(/<[^>]*>/g, ' ');
const wordsOf = (text) => text.split(/[\s·]+/).filter(Boolean);
const lines = (count) => Array.from({ length: count }, (_, index) => `r${index}`).join('\n');

test('a text cut across pages loses and repeats nothing, and no page overflows', () => {
    const text = fc.string({ unit: fc.constantFrom('a', 'W', 'è', '😀', ' ', '\n'), maxLength: 900, size: 'max' });
    fc.assert(
        fc.property(fc.array(text, { minLength: 1, maxLength: 5 }), fc.nat(300), (texts, extra) => {
            const pieces = texts.map((one) => row([stack(200, ['value', one])]));
            const pages = paginate(pieces, () => 150 + extra);
            const printed = pages.flat().map(({ html }) => textOf(html));
            expect(printed.join('').replace(/\s/g, '')).toBe(texts.join('').replace(/\s/g, ''));
            const heights = pages.map((page) => page.reduce((sum, { height }) => sum + height, 0));
            expect(Math.max(...heights)).toBeLessThanOrEqual(150 + extra);
        }),
    );
});

test.each(['originProcess', 'notes'])(
    'however long %s is, the signature shares its page with what it signs',
    (field) => {
        for (let count = 0; count < 150; count++) {
            const content = sheetContent(completeCase({ [field]: lines(count) }), PROFILE, 'en');
            const pages = renderPages(content, {}).map(String);
            const [above, below] = pages.at(-1).split('Declaration and signature');
            expect(above).toMatch(/class="text value"/);
            expect(below).toMatch(/The signer declares[^]*class="signing"[^]*replaces neither/);
            pages.forEach((page, index) => {
                expect(page).toContain(`${content.identity}</span><span>${index + 1} / ${pages.length}<`);
                expect(page).not.toMatch(/<\/h2><\/div>/);
            });
        }
    },
);

test('a short section stays on one page', () => {
    for (let count = 0; count < 60; count++) {
        const content = sheetContent(soilCase({ originProcess: lines(count) }), PROFILE, 'en');
        const page = renderPages(content, {})
            .map(String)
            .find((one) => one.includes('Delivery and destination'));
        expect(page).toContain('>R5<');
    }
});

test('a table repeats its head on each of its pages', () => {
    const pages = renderPages(reportContent(soilCase(), PROFILE, 'en'), {}).map(String);
    const withResults = pages.filter((page) => page.includes('>CAS '));
    expect(withResults.length).toBeGreaterThan(1);
    withResults.forEach((page) => expect(page).toContain('>As reported<'));
});

test('each page and each photo of a draft carries the draft mark', () => {
    const photos = Array.from({ length: 9 }, (_, index) => ({ path: `${index}`, caption: '' }));
    const pages = renderPages(sheetContent(completeCase({ photos }), PROFILE, 'en'), {}).map(String);
    pages.forEach((page) => expect(page).toMatch(/class="mark"[^>]*>Unsigned draft/));
    expect(pages.join('').match(/<img [^>]*><b>Unsigned draft/g)).toHaveLength(9);
});

describe.each(['sheet', 'report'])('a %s issued in format 1', (kind) => {
    const UNPRINTED = ['language', 'nameParts', 'type', 'path', 'logoPath'];
    const stringsOf = (value) => {
        if (typeof value === 'string') return [value];
        const entries = value && typeof value === 'object' ? Object.entries(value) : [];
        return entries.flatMap(([key, inner]) => (UNPRINTED.includes(key) ? [] : stringsOf(inner)));
    };

    test.each(['it', 'en'])('prints all its words in %s, and no others', (language) => {
        const content = formatOne.data[kind][language];
        const frozen = new Set(stringsOf(content).map(escapeHtml).flatMap(wordsOf));
        const printed = new Set(wordsOf(textOf(renderDocument(content, {}, formatOne.data.signature))));
        const isNumbering = (word) => /^(\d{1,2}|\/)$/.test(word);
        expect([...frozen].filter((word) => !printed.has(word))).toEqual([]);
        expect([...printed].filter((word) => !frozen.has(word) && !isNumbering(word))).toEqual([]);
    });
});

describe("Android's limit", () => {
    test('counts the largest photos that must go', () => {
        expect(photosOverLimit(Array(30).fill(340_000), 200_000)).toBe(0);
        expect(photosOverLimit(Array(30).fill(500_000))).toBe(10);
        expect(photosOverLimit([9_000_000, ...Array(29).fill(300_000)])).toBe(1);
    });

    test('a case that is let through prints, with every field full and 600 results', () => {
        const full = Object.entries(TEXT_FIELDS).map(([field, { maxLength }]) => [field, '"'.repeat(maxLength)]);
        const photos = Array.from({ length: 30 }, (_, index) => ({ path: `${index}`, caption: '"'.repeat(200) }));
        const soil = soilCase({ ...Object.fromEntries(full), quantity: '1', photos });
        const rows = Array.from(
            { length: 600 },
            (_, index) => soil.assessment.rows[index % soil.assessment.rows.length],
        );
        const { frozen } = issueRevision({ ...soil, assessment: { ...soil.assessment, rows } }, PROFILE, SIGNING);

        let size = 400_000;
        while (photosOverLimit(Array(30).fill(size)) > 0) size -= 300;
        const photo = `data:image/jpeg;base64,${Buffer.alloc(size).toString('base64')}`;
        const images = Object.fromEntries(photos.map(({ path }) => [path, photo]));
        expect(renderDocument(frozen.report.it, images, frozen.signature).length).toBeLessThan(LONGEST_PAGE);
    });
});
