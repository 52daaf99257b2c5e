import { filesOf } from '../../../domain/backup/format.js';
import { answeringChange, edited, staleGroups } from '../../../domain/cases/dependents.js';
import { doubtsOf, settling, usualReasonsForDoubt } from '../../../domain/cases/doubts.js';
import { jobIdsOf, listingRow, newestFirst } from '../../../domain/cases/listing.js';
import { dueIds, renewalOf, reviewDayOf } from '../../../domain/cases/renewal.js';
import { canSign, signingProblems } from '../../../domain/cases/signing.js';
import { fieldText } from '../../../domain/cases/values.js';
import {
    anotherWasteOf,
    duplicateOf,
    newAttachment,
    newCase,
    removingAssessment,
    reopened,
    withAssessment,
} from '../../../domain/cases/wasteCase.js';
import { dayOf } from '../../../domain/dates.js';
import { issueRevision } from '../../../domain/documents/issue.js';
import { labelOfCase } from '../../../domain/labels/draft.js';
import { assessmentOf, completeCase, PROFILE, SIGNING } from '../../support/cases.js';

const signed = (draft, now) => issueRevision(draft, PROFILE, SIGNING, now).wasteCase;
const after = (draft, ...edits) => edits.reduce((current, changes) => edited(current, changes), draft);
const typing = (name) => [...name].map((_letter, index) => ({ client: name.slice(0, index + 1) }));
const doubtKinds = (draft, now) => doubtsOf(draft, now).map(({ kind }) => kind);
const answered = (draft, subject, groups = staleGroups(draft, subject)) =>
    edited(draft, answeringChange(draft, subject, groups));

const SOIL = signed(
    withAssessment(
        completeCase({
            code: '170503',
            description: 'Terra di scavo',
            declaredHps: [],
            producerName: 'Rossi S.r.l.',
            producerTaxCode: '01234567890',
            testReport: '12/A',
            testReportDate: dayOf(new Date()),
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

    test('offers and clears only what has not been typed since', () => {
        const typed = { job: 'Capannone', site: 'Via Nuova 1', producerTaxCode: '09876543210' };
        const draft = after(changed, ...Object.entries(typed).map(([field, text]) => ({ [field]: text })));
        expect(staleGroups(draft, 'client')).toEqual(['producer', 'report']);
        const cleared = answered(draft, 'client');
        expect(cleared).toMatchObject({ ...typed, producerName: '', testReport: '', assessment: null });
        expect(signingProblems(cleared)).toEqual({});
    });

    test('keeps new results, but not the old ones saved again', () => {
        const clearedAfter = (results) => answered(after(changed, { assessment: assessmentOf(results) }), 'client');
        expect(clearedAfter({ 'lead-compounds': '3500' }).assessment).toBeNull();
        expect(clearedAfter({ 'lead-compounds': '9000' }).assessment).not.toBeNull();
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

describe('a change of origin, producer or report', () => {
    test.each(['job', 'site', 'originProcess', 'description'])(
        "a copy with another %s asks about the first's analysis",
        (field) => {
            const first = { ...SOIL, originProcess: 'Scavo' };
            for (const copy of [duplicateOf(first), reopened(first)]) {
                const changed = after(
                    copy,
                    { [field]: '' },
                    { quantity: '5' },
                    { [field]: 'Ex distributore' },
                    { notes: 'x' },
                );
                expect(signingProblems(changed)).toEqual({ originProcess: { error: 'originProcessChanged' } });
                expect(answered(changed, 'originProcess')).toMatchObject({
                    assessment: null,
                    testReport: '',
                    [field]: 'Ex distributore',
                });
                expect(canSign(answered(changed, 'originProcess', []))).toBe(true);
            }
        },
    );

    test('another report number asks about the calculation and the date', () => {
        const changed = after(duplicateOf(SOIL), { testReport: '2027/0002' });
        expect(signingProblems(changed)).toEqual({ testReport: { error: 'testReportChanged' } });
        expect(answered(changed, 'testReport')).toMatchObject({
            testReport: '2027/0002',
            testReportDate: null,
            assessment: null,
        });
    });

    test.each(['', 'Rossi S.r.l.'])('a producer in place of "%s" asks about the tax code', (producerName) => {
        const changed = after(
            anotherWasteOf({ ...SOIL, producerName }),
            { producerName: 'D' },
            { producerName: 'Demolizioni Neri' },
        );
        expect(signingProblems(changed).producerName).toEqual({ error: 'producerNameChanged' });
        expect(answered(changed, 'producerName')).toMatchObject({
            producerName: 'Demolizioni Neri',
            producerTaxCode: '',
        });
    });

    test.each([
        ['a first draft whose site is corrected', after(completeCase({ testReport: '1' }), { site: 'Via Po' })],
        ['a further report on the sample', after(duplicateOf(SOIL), { testReport: '12/A, 13/A' })],
        [
            'a producer typed before its details',
            after(completeCase(), { producerName: 'Neri' }, { producerTaxCode: '1' }),
        ],
        [
            'a new report with its results',
            after(duplicateOf(SOIL), {
                testReport: '9',
                testReportDate: '2026-12-01',
                assessment: assessmentOf({ Pb: '1' }),
            }),
        ],
    ])('%s raises no question', (_name, draft) => expect(signingProblems(draft)).toEqual({}));
});

describe('from hazardous to non-hazardous', () => {
    const downgraded = (draft) =>
        after(draft, removingAssessment(draft), { code: '170504' }, { declaredHps: [] }, { bases: ['analysis'] });

    test('removing the calculation does not remove what the report says', () => {
        const draft = downgraded({ ...SOIL, status: 'draft', revisions: [] });
        expect(doubtKinds(draft)).toEqual(['findingRemoved']);
        expect(doubtKinds({ ...draft, testReport: '13/A' })).toEqual([]);
    });

    test('a copy is asked only while it names the same report', () => {
        const draft = downgraded(duplicateOf(SOIL));
        expect(doubtKinds(draft)).toContain('wasHazardous');
        expect(doubtKinds({ ...draft, testReport: '13/A' })).toEqual([]);
    });

    test('the next revision says what it replaces, and why', () => {
        let draft = downgraded(reopened(SOIL));
        expect(doubtKinds({ ...draft, testReport: '13/A' })).toEqual(['wasHazardous']);
        for (const { key, kind } of doubtsOf(draft)) {
            draft = edited(draft, settling(draft, key, usualReasonsForDoubt(draft, kind)[0]));
        }
        const printed = JSON.stringify(issueRevision(draft, PROFILE, SIGNING).frozen.sheet.it);
        expect(printed).toMatch(
            /Sostituisce la Rev\. 1.*come pericoloso \(17 05 03\*\).*per errore.*attribuiva HP10, HP14/,
        );
    });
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

        expect(doubtKinds({ ...draft, testReport: ' 3/24' }, now)).toEqual(['reportUndated', 'reportRenewed']);

        const renewed = signed({ ...draft, quantity: '900', testReport: '7/25', testReportDate: '2025-02-20' }, now);
        expect(due([old, renewed], '2025-03-01')).toEqual([]);
        expect(jobIdsOf(newestFirst([old, renewed].map(listingRow)), old.id)).toEqual([renewed.id]);
    });
});
