import { dayOf } from '../../../domain/dates.js';
import * as fc from 'fast-check';
import Papa from 'papaparse';
import { TEXT_FIELDS } from '../../../domain/cases/fields.js';
import { newCase, withAssessment } from '../../../domain/cases/wasteCase.js';
import { archiveCsv } from '../../../domain/documents/csv.js';
import { fileNameOf } from '../../../domain/documents/fileName.js';
import { CONTENT_BUILDERS, issueRevision } from '../../../domain/documents/issue.js';
import { renderDocument } from '../../../domain/documents/render.js';
import { LANGUAGES } from '../../../locales/index.js';
import { assessmentOf, completeCase, PROFILE, SIGNING } from '../../support/cases.js';

const PROSE_FIELDS = Object.keys(TEXT_FIELDS).filter((field) => field !== 'quantity');
const withEveryField = (textFor) =>
    completeCase(Object.fromEntries(PROSE_FIELDS.map((field) => [field, textFor(field)])));
const draftHtml = (record, kind = 'sheet', language = 'en') =>
    renderDocument(CONTENT_BUILDERS[kind](record, PROFILE, language), {});
const csvRows = async (...records) =>
    Papa.parse(await archiveCsv(records, 'en'), { delimiter: ';', header: true, skipEmptyLines: true }).data;

describe('the documents', () => {
    test('every typed field reaches the sheet and the CSV', async () => {
        const record = withEveryField((field) => `[${field}]`);
        const printed = [draftHtml(record), await archiveCsv([record], 'it')];
        expect(PROSE_FIELDS.filter((field) => !printed.every((text) => text.includes(`[${field}]`)))).toEqual([]);
    });

    test('the heading never breaks a code across lines', () => {
        const html = draftHtml(completeCase({ code: '170302' }), 'sheet', 'it');
        expect(html.match(/17\u00a003\u00a001/g)).toHaveLength(2);
    });

    test.each(['sheet', 'report'])('markup typed anywhere stays text in the %s', (kind) => {
        const text = '<LOQ "</style><i>&amp;';
        const photos = [{ id: 'P', path: 'p.jpg', caption: text, takenAt: '' }];
        const classification = { text, code: '170605', confidence: 'high', reasoning: { it: text, en: text } };
        const profile = { ...PROFILE, name: text, details: text };
        const signing = { ...SIGNING, signerName: text, signerRole: text };
        const { frozen } = issueRevision(
            { ...withEveryField(() => text), photos, classification, testReportDate: dayOf(new Date()) },
            profile,
            signing,
        );
        const html = renderDocument(frozen[kind].it, {}, frozen.signature);
        expect(html).toContain('&lt;LOQ &quot;&lt;/style&gt;&lt;i&gt;&amp;amp;');
        expect(html).not.toMatch(/<LOQ|<i>/);
    });

    test.each(LANGUAGES.flatMap((language) => ['sheet', 'report'].map((kind) => [kind, language])))(
        'the %s in %s has no gap in its wording, for an empty case or a full one',
        (kind, language) => {
            const full = withAssessment(
                withEveryField(() => 'text'),
                assessmentOf({ pcb: '60', 'zinc-oxide': '2100' }),
            );
            [newCase(), full, completeCase({ code: '160605' }), completeCase({ code: '010399' })].forEach((record) =>
                expect(draftHtml(record, kind, language)).not.toMatch(
                    /undefined|null|NaN|{{|(cases|documents|hazard|common)\.\w/,
                ),
            );
        },
    );

    test('only an unsigned document is marked as a draft', () => {
        expect(draftHtml(completeCase())).toContain('Unsigned draft');
        const { frozen } = issueRevision(completeCase(), PROFILE, SIGNING, new Date('2027-06-30T22:30:00Z'));
        const html = renderDocument(frozen.sheet.en, {}, frozen.signature);
        expect(html).not.toMatch(/draft/i);
        expect(html).toContain('Signed on 01/07/2027 00:30');
        expect(html).toContain(`d="${SIGNING.signature.path}"`);
    });

    test('a draft never guesses an ambiguous quantity, and none is rounded', () => {
        expect(draftHtml(completeCase({ quantity: '1.250' }))).toContain('1.250 (to be checked) kg');
        expect(draftHtml(completeCase({ quantity: '0,00000025', unit: 't' }), 'sheet', 'it')).toContain('0,00000025 t');
    });

    test('an unofficial Italian wording says so', () => {
        expect(draftHtml(completeCase({ code: '160604' }), 'sheet', 'it')).toContain('traduzione non ufficiale');
        expect(draftHtml(completeCase({ code: '160604' }))).not.toMatch(/unofficial/i);
    });

    test("the sheet shows a calculation's findings even when they are not declared", () => {
        const html = draftHtml(completeCase({ assessment: assessmentOf({ 'lead-compounds': '3500' }) }));
        expect(html).toContain('The parameters measured give: HP10 from Lead');
    });

    test('a file name is safe whatever the client is called', () => {
        expect(fileNameOf('scheda', '170605', '../Società "Rossi" & C.', '')).toBe('scheda_170605_societa-rossi-c');
        fc.assert(
            fc.property(fc.string({ unit: 'binary', maxLength: 300 }), (name) =>
                /^a(_[a-z0-9-]{1,40})?$/.test(fileNameOf('a', name)),
            ),
        );
    });
});

describe('the CSV', () => {
    test('has a BOM, semicolons, spaced codes and decimal commas in either language', async () => {
        const text = await archiveCsv([completeCase({ code: '010101', quantity: '1,250.5' })], 'en');
        expect(text.startsWith('\ufeffNumber;Case date;')).toBe(true);
        expect(text).toMatch(/;01 01 01;.*;1250,5;kg;/);
    });

    test.each(['=1+1', '+39 030', '-LOQ', '@x', ' =1+1', '=1+1\nsecond line', '01234567890', '12/2027', '1E5'])(
        'keeps %j from being calculated or converted',
        async (client) => expect((await csvRows(completeCase({ client })))[0].Client).toBe(`'${client.trim()}`),
    );

    test('gives back any text in its own cell', () =>
        fc.assert(
            fc.asyncProperty(fc.string({ unit: fc.constantFrom(...'aè;"\n<=, ') }), async (text) => {
                const rows = await csvRows(completeCase({ notes: `x${text}x` }));
                expect(rows).toEqual([expect.objectContaining({ Notes: `x${text}x`, Photos: '0' })]);
            }),
        ));

    test('reports progress on a long archive', async () => {
        const onProgress = jest.fn();
        const text = await archiveCsv(Array(450).fill(completeCase()), 'it', onProgress);
        expect(onProgress.mock.calls.map(([done]) => done)).toEqual([0, 200, 400]);
        expect(text.trimEnd().split('\r\n')).toHaveLength(451);
    });
});
