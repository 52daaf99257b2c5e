import * as fc from 'fast-check';
import { newCase } from '../../../domain/cases/wasteCase.js';
import { ENTRIES } from '../../../domain/catalogue/entries.js';
import { labelContent } from '../../../domain/labels/content.js';
import { labelDocument } from '../../../domain/labels/document.js';
import { labelOfCase, labelProblems, withCode, withHps } from '../../../domain/labels/draft.js';
import { measuredWords, wrapWords } from '../../../domain/documents/wrap.js';
import { assessmentOf } from '../../support/cases.js';
import { COMPANY, labelFor } from '../../support/labels.js';
import { soilCase } from '../../support/soil.js';

const textsOf = (draft, language = 'it') =>
    labelContent(draft, language).rows.map(({ text }) => text.replace(/\s/g, ' '));
const htmlOf = (draft, company = COMPANY) => labelDocument(draft, company, 'it').html;
const YELLOW_SQUARE = '<rect width="1500" height="1500" fill="#ffdd00">';

test('a label gives the code, wording, producer, date, HPs and pictogram text', () => {
    expect(textsOf(labelFor('170503', ['HP7', 'HP14'], { description: ' Terreno \n scavato ' }))).toEqual([
        'RIFIUTO PERICOLOSO',
        '17 05 03*',
        'terra e rocce, contenenti sostanze pericolose',
        'Terreno scavato',
        'Edilizia Rossi',
        '06/01/2027',
        'HP7 Cancerogeno; HP14 Ecotossico',
        'GHS08 Pericolo per la salute; GHS09 Ambiente',
    ]);
});

test('only hazardous waste carries the R', () => {
    expect(htmlOf(labelFor('170503'))).toContain(YELLOW_SQUARE);
    expect(htmlOf(labelFor('170504'))).not.toContain(YELLOW_SQUARE);
});

test.each(['180103', '180202'])('%s carries the statutory Italian wording in either language', (code) => {
    expect(textsOf(labelFor(code), 'en')[0]).toBe('Rifiuti sanitari pericolosi a rischio infettivo');
    expect(textsOf(labelFor(code, [], { sharps: true }))[0]).toBe(
        'Rifiuti sanitari pericolosi a rischio infettivo taglienti e pungenti',
    );
    expect(labelContent(labelFor(code), 'it').infectious).toBe(true);
});

test.each([
    ['170605', { asbestos: false }, true],
    ['150111', {}, true],
    ['150111', { asbestos: false }, false],
    ['150202', {}, false],
    ['150202', { asbestos: true }, true],
    ['101310', {}, false],
])('%s with %j warns of asbestos: %s', (code, changes, warns) => {
    expect(textsOf(labelFor(code, [], changes)).includes('ATTENZIONE: CONTIENE AMIANTO')).toBe(warns);
});

test('the asbestos warning does not follow a change of code', () => {
    expect(labelContent(withCode(labelFor('170605'), '130205'), 'it').asbestos).toBe(false);
});

test("changing the HPs keeps the user's own choice of pictograms", () => {
    const chosen = labelFor('140603', ['HP3', 'HP6'], { pictograms: ['GHS02', 'GHS07'] });
    expect(withHps(chosen, ['HP6', 'HP14']).pictograms).toEqual(['GHS07', 'GHS09']);
});

test.each([
    [labelFor(null), 'code', 'codeMissing'],
    [labelFor(ENTRIES.find((entry) => entry.withdrawn).code), 'code', 'codeWithdrawn'],
    [labelFor('170504', [], { producer: ' ' }), 'producer', 'producerMissing'],
    [labelFor('170504', [], { description: 'x'.repeat(161) }), 'description', 'tooLong'],
    [labelFor('170504', [], { date: null }), 'date', 'dateMissing'],
    [labelFor('170504', ['HP7']), 'declaredHps', 'notHazardous'],
])('refusal %#: at its field', (draft, field, error) => {
    expect(labelProblems(draft)).toEqual({ [field]: expect.objectContaining({ error }) });
});

test("a case fills the label, and its calculation stops a mirror code's non-hazardous label", () => {
    const record = { ...newCase({ code: '170503', description: 'Terreno' }), client: 'Rossi', declaredHps: ['HP14'] };
    expect(labelOfCase(record, '2027-01-06')).toEqual(
        labelFor('170503', ['HP14'], { description: 'Terreno', producer: 'Rossi' }),
    );

    const assessment = { results: [{ hp: 'HP7', outcome: 'triggered' }], popExceeded: false };
    const contradicted = labelOfCase({ ...record, code: '170504', declaredHps: [], assessment }, '2027-01-06');
    expect(Object.keys(labelProblems(contradicted))).toEqual(['declaredHps']);
});

test('an open doubt on hazard stops a non-hazardous label', () => {
    const label = labelOfCase(soilCase({ description: 'Terra con frammenti di eternit' }), '2027-01-06');
    expect(labelProblems(label)).toEqual({ code: { error: 'hazardDoubted' } });
    expect(labelProblems(withCode(label, '170503'))).toEqual({});
});

test('so does an attached report that the calculation was not read from', () => {
    const assessment = { ...soilCase().assessment, sourceFiles: [{ name: 'a.pdf', size: 1 }] };
    const attachments = [{ kind: 'labReport', name: 'b.pdf', size: 2 }];
    const label = labelOfCase(soilCase({ assessment, attachments }), '2027-01-06');
    expect(labelProblems(label)).toEqual({ code: { error: 'hazardDoubted' } });
});

test("an open calculation stops a mirror code's non-hazardous label too", () => {
    const assessment = assessmentOf({ 'hydrocarbons-c10-c40': '5000', 'benzo-a-pyrene': '150' });
    const label = labelOfCase(soilCase({ assessment }), '2027-01-06');
    expect(labelProblems(label)).toEqual({ code: { error: 'calculationOpen' } });
    expect(labelProblems(withCode(label, '170503'))).toEqual({});
    expect(labelProblems(labelOfCase(soilCase(), '2027-01-06'))).toEqual({});
});

test("users' text stays text in the page and the file name", () => {
    const draft = labelFor('170504', [], { producer: '<img src=x> & ../"Più"' });
    const { html, name } = labelDocument(draft, { ...COMPANY, name: '</svg>' }, 'it');
    expect(html).toContain('&lt;img src=x&gt; &amp;');
    expect(html.match(/<img|<\/svg>/g)).toEqual(['</svg>']);
    expect(name).toBe('etichetta_170504_img-src-x-piu');
});

test('wrapping drops no character and passes no limit', () => {
    fc.assert(
        fc.property(
            fc.string({ unit: 'grapheme', maxLength: 200, size: 'max' }),
            fc.integer({ min: 2, max: 60 }),
            (text, limit) => {
                const lines = wrapWords(measuredWords(text), limit);
                expect(lines.join('').replace(/ /g, '')).toBe(text.replace(/ /g, ''));
                const widths = lines.map((line) => measuredWords(line.replace(/ /g, '\u00a0'))[0].ems);
                expect(Math.max(...widths)).toBeLessThan(limit + 1e-9);
            },
        ),
    );
});
