import { filesOf } from '../../../domain/backup/format.js';
import { answeringChange, edited, staleGroups } from '../../../domain/cases/dependents.js';
import { jobIdsOf, listingRow, newestFirst } from '../../../domain/cases/listing.js';
import { dueIds, renewalOf, reviewDayOf } from '../../../domain/cases/renewal.js';
import { canSign, signingProblems } from '../../../domain/cases/signing.js';
import { fieldText } from '../../../domain/cases/values.js';
import {
    anotherWasteOf,
    duplicateOf,
    newAttachment,
    newCase,
    reopened,
    withAssessment,
} from '../../../domain/cases/wasteCase.js';
import { issueRevision } from '../../../domain/documents/issue.js';
import { labelOfCase } from '../../../domain/labels/draft.js';
import { assessmentOf, completeCase, PROFILE, SIGNING } from '../../support/cases.js';

const signed = (draft, now) => issueRevision(draft, PROFILE, SIGNING, now).wasteCase;
const after = (draft, ...edits) => edits.reduce((current, changes) => edited(current, changes), draft);
const typing = (name) => [...name].map((_letter, index) => ({ client: name.slice(0, index + 1) }));
const answered = (draft, subject, groups = staleGroups(draft, subject)) =>
    edited(draft, answeringChange(draft, subject, groups));

const SOIL = signed(
    withAssessment(
        completeCase({
            code: '170503',
            producerName: 'Rossi S.r.l.',
            producerTaxCode: '01234567890',
            testReport: '12/A',
        }),
        assessmentOf({ 'lead-compounds': '3500' }),
    ),
);

describe('a change of client', () => {
    const changed = after(duplicateOf(SOIL), { client: '' }, ...typing('Edil Bianchi'));

    test("cannot be signed with the old client's producer, whatever is edited next", () => {
        expect(staleGroups(changed, 'client')).toEqual(['producer', 'place', 'report']);
        expect(signingProblems(after(changed, { quantity: '5' })).client).toEqual({ error: 'clientChanged' });
        expect(canSign(duplicateOf(changed))).toBe(false);
    });

    test('clears the chosen groups and keeps the others', () => {
        const draft = answered(changed, 'client', ['producer']);
        expect(fieldText(draft, 'producerName', 'it')).toBe('Edil Bianchi');
        expect(draft).toMatchObject({ producerTaxCode: '', site: SOIL.site, testReport: '12/A' });
        expect(canSign(draft)).toBe(true);
    });

    test('is noticed after a reopening, and with the name erased for a while', () => {
        const draft = after(reopened(SOIL), { client: '' }, { notes: 'x' }, ...typing('Verdi'));
        expect(staleGroups(draft, 'client')).toContain('producer');
    });

    test.each([
        ['a first client typed after the site', after(newCase(), { site: 'Via Po' }, ...typing('Rossi'))],
        ['another spelling', after(duplicateOf(SOIL), ...typing('officina  ROSSI'))],
        ['a client with nothing else', after(newCase(), ...typing('Rossi'), { quantity: '1' }, ...typing('Verdi'))],
    ])('%s raises no question', (_name, draft) => expect(staleGroups(draft, 'client')).toEqual([]));
});

describe('a change of code', () => {
    test("cannot be signed with another waste's report and calculation", () => {
        const changed = after(duplicateOf(SOIL), { code: '170106' }, { code: '150202' });
        expect(signingProblems(changed).code).toEqual({ error: 'codeChanged' });
        expect(answered(changed, 'code')).toMatchObject({
            testReport: '',
            assessment: null,
            declaredHps: [],
            description: '',
            site: SOIL.site,
        });
    });

    test.each([
        ['the other side of the mirror', after(duplicateOf(SOIL), { code: '170504' })],
        ['a change taken back', after(duplicateOf(SOIL), { code: '150202' }, { code: '170503' })],
        ['a first code', after(newCase(), { description: 'terra' }, { code: '170504' })],
    ])('%s raises no question', (_name, draft) => expect(staleGroups(draft, 'code')).toEqual([]));
});

test('a label takes nothing from before an unanswered change', () => {
    const label = labelOfCase(after(duplicateOf(SOIL), { client: 'Verdi' }, { code: '150202' }), '2027-01-06');
    expect(label).toMatchObject({ producer: 'Verdi', description: '', declaredHps: [], pictograms: [] });
});

test('an attachment that only an issued sheet still names goes in the backup', () => {
    const attachment = newAttachment('A', 'safetyData', 'olio.pdf', 10);
    const draft = edited(reopened(signed(completeCase({ id: 'A', attachments: [attachment] }))), { attachments: [] });
    expect(filesOf('case:A', draft)).toContain(attachment.path);
});

test('another waste for the job keeps its client, producer, site and process, and nothing of the waste', () => {
    const { client, job, site, producerTaxCode } = SOIL;
    expect(anotherWasteOf({ ...SOIL, originProcess: 'Scavo' })).toMatchObject({
        ...{ client, job, site, producerTaxCode, originProcess: 'Scavo' },
        ...{ code: null, description: '', quantity: '', declaredHps: [], testReport: '', assessment: null, bases: [] },
    });
});

describe('the yearly review', () => {
    const THEN = new Date(2024, 1, 29, 10);
    const sheetOf = (changes) => signed(completeCase(changes, THEN), THEN);
    const due = (cases, today) => [...dueIds(cases.map(listingRow), today)];
    const old = sheetOf({ testReport: '3/24', testReportDate: '2024-02-20', laboratory: 'Lab', bases: [] });

    test('falls a year after signing, and is shown from 30 days before', () => {
        expect(reviewDayOf(old)).toBe('2025-02-28');
        expect([due([old], '2025-01-28'), due([old], '2025-01-29')]).toEqual([[], [old.id]]);
    });

    test('never falls on a draft, a single lot or a waste no longer produced', () => {
        const others = [reopened(old), sheetOf({ production: 'singleLot' }), { ...old, isDiscontinued: true }];
        expect(due(others, '2030-01-01')).toEqual([]);
    });

    test('asks for the new quantity and report, and replaces the old sheet only once it is signed', () => {
        const now = new Date(2025, 2, 1, 10);
        const draft = renewalOf(old, now);
        expect(draft).toMatchObject({ quantity: '', testReport: '', testReportDate: null, laboratory: 'Lab' });
        expect(canSign({ ...draft, quantity: '900' }, now)).toBe(false);
        expect(due([old, draft], '2025-03-01')).toEqual([old.id]);

        const renewed = signed({ ...draft, quantity: '900', testReport: '7/25' }, now);
        expect(due([old, renewed], '2025-03-01')).toEqual([]);
        expect(jobIdsOf(newestFirst([old, renewed].map(listingRow)), old.id)).toEqual([renewed.id]);
    });
});
