import { duplicateOf, newCase, withAssessment } from '../../../domain/cases/wasteCase.js';
import { describeDoubts, doubtsOf, settling, usualReasonsForDoubt } from '../../../domain/cases/doubts.js';
import { canSign, signingProblems } from '../../../domain/cases/signing.js';
import { usualHpsOf } from '../../../domain/cases/usualHps.js';
import { fieldText } from '../../../domain/cases/values.js';
import { ENTRIES } from '../../../domain/catalogue/entries.js';
import { issueRevision } from '../../../domain/documents/issue.js';
import { assessDraft, EMPTY_DRAFT } from '../../../domain/hazard/draft.js';
import { typedReason } from '../../../domain/hazard/reasons.js';
import { assessmentOf, clearAssessment, completeCase, PROFILE, row, SIGNING } from '../../support/cases.js';

const LEAD = assessmentOf({ 'lead-compounds': '3500' });
const CLEAN = clearAssessment('170504');
const PCB = assessmentOf({ pcb: '60' });
const problemsOf = (changes) => signingProblems(completeCase(changes));
const cleanSoil = (changes) => completeCase({ code: '170504', declaredHps: [], originProcess: 'Scavo', ...changes });

describe('signing rules', () => {
    test('an empty case lacks the four essentials, in the order of the editor', () => {
        expect(Object.keys(signingProblems(newCase()))).toEqual(['code', 'client', 'quantity', 'destinationFacility']);
        expect(problemsOf({})).toEqual({});
    });

    test.each([
        [{ client: ' \n ' }, 'client', 'clientMissing'],
        [{ destinationFacility: ' ' }, 'destinationFacility', 'destinationMissing'],
        [{ quantity: '0,0' }, 'quantity', 'quantityMissing'],
        [{ quantity: '-3' }, 'quantity', 'negative'],
        [{ quantity: '1.250' }, 'quantity', 'ambiguous'],
        [{ code: '999999' }, 'code', 'codeMissing'],
        [{ declaredHps: [] }, 'declaredHps', 'hpMissing'],
        [{ declaredHps: [], assessment: LEAD }, 'declaredHps', 'hpMissing'],
    ])('refuses case %# at its field', (changes, field, error) => {
        expect(problemsOf(changes)).toEqual({ [field]: expect.objectContaining({ error }) });
    });

    test('POPs above their limit are ground enough for a hazardous code', () => {
        expect(problemsOf({ declaredHps: [], popGround: true })).toEqual({});
    });

    test('every withdrawn code is refused with its successors', () => {
        const withdrawn = ENTRIES.filter((entry) => entry.withdrawn);
        expect(withdrawn).toHaveLength(4);
        withdrawn.forEach(({ code }) =>
            expect(problemsOf({ code }).code).toEqual({
                error: 'codeWithdrawn',
                successors: expect.stringMatching(/\d\d \d\d/),
            }),
        );
    });

    test.each([
        [{ declaredHps: ['HP14'] }, 'HP14'],
        [{ assessment: LEAD }, 'HP10, HP14'],
        [{ assessment: PCB }, 'POP'],
        [{ popGround: true }, 'POP'],
    ])('a non-hazardous mirror code is refused on ground %#', (changes, grounds) => {
        expect(signingProblems(cleanSoil(changes))).toEqual({
            declaredHps: { error: 'mirrorHazardous', grounds, partners: '17 05 03*' },
        });
    });

    test('every non-hazardous mirror code has a hazardous partner to point to', () => {
        const mirrors = ENTRIES.filter((entry) => entry.mirror && !entry.hazardous && !entry.withdrawn);
        expect(
            mirrors.filter(({ code }) => !problemsOf({ code }).declaredHps.partners).map(({ code }) => code),
        ).toEqual([]);
    });

    const NOW = new Date(2027, 0, 6, 10);
    const OPEN = assessmentOf({ benzene: '1' });
    const OILY = assessDraft(
        {
            ...EMPTY_DRAFT,
            physicalState: 'solid',
            ph: '12,2',
            rows: [row('hydrocarbons-heavy', '5000'), row('benzo-a-pyrene', '150')],
        },
        'it',
    ).assessment;

    test.each([
        ['HP14 on tyres', { code: '160103', declaredHps: ['HP14'] }, 'declaredHps', 'hpOnNonHazardous'],
        ['POPs on tyres', { code: '160103', popGround: true }, 'declaredHps', 'hpOnNonHazardous'],
        ['an old membrane on no basis', { code: '170302', bases: [], hazardBasis: 'x' }, 'bases', 'basisMissing'],
        ['an open calculation', { assessment: OPEN }, 'assessment', 'calculationOpen'],
        [
            "a solid's calculation",
            { assessment: CLEAN, physicalState: 'liquid' },
            'assessment',
            'calculationOtherState',
        ],
        ['a report of next year', { testReportDate: '2028-01-04' }, 'testReportDate', 'futureDate'],
        ['a sampling tomorrow', { samplingDate: '2027-01-07' }, 'samplingDate', 'futureDate'],
        ['a case dated tomorrow', { date: '2027-01-07' }, 'date', 'futureDate'],
        [
            'a report before its sample',
            { testReportDate: '2027-01-04', samplingDate: '2027-01-05' },
            'samplingDate',
            'sampledAfterReport',
        ],
        ...[{ asbestos: '5000' }, { asbestos: '200' }, { chrysotile: '300' }].map((results) => [
            `asbestos denied beside ${JSON.stringify(results)}`,
            { code: '170503', declaredHps: ['HP7'], assessment: assessmentOf(results), containsAsbestos: 'no' },
            'containsAsbestos',
            'asbestosFound',
        ]),
        ['POPs denied', { code: '170503', popGround: true, containsPops: 'no' }, 'containsPops', 'popsDenied'],
    ])('refuses %s', (_name, changes, field, error) => {
        const draft = cleanSoil({ date: '2027-01-06', ...changes });
        expect(signingProblems(draft, NOW)).toEqual({ [field]: expect.objectContaining({ error }) });
        expect(() => issueRevision(draft, PROFILE, SIGNING, NOW)).toThrow('signing rules');
    });

    test('soil with heavy hydrocarbons, benzo(a)pyrene and an extreme pH is never signed as non-hazardous', () => {
        expect(OILY.rows.map(({ role }) => role)).not.toContain('unclassified');
        expect(canSign(cleanSoil({ assessment: OILY }))).toBe(false);
        expect(canSign(cleanSoil({ assessment: CLEAN }))).toBe(true);
    });

    test('a calculation for another state does not hide an undeclared HP', () => {
        const draft = completeCase({ assessment: LEAD, physicalState: 'liquid' });
        expect(signingProblems(draft).assessment.error).toBe('calculationOtherState');
        expect(doubtsOf(draft).map(({ kind }) => kind)).toContain('calculatedNotDeclared');
    });

    test('"12,480" typed in Italian is the same quantity in every document', () => {
        const draft = completeCase({ quantity: '12,480', quantityLanguage: 'it', unit: 't' });
        expect([canSign(draft), fieldText(draft, 'quantity', 'en')]).toEqual([true, '12.48 t']);
        expect(signingProblems({ ...draft, quantityLanguage: 'en' }).quantity.error).toBe('ambiguous');
    });

    const LATER = { number: 1, signedAt: new Date(2027, 2, 1).toISOString(), imagePaths: [], attachments: [] };

    test.each([
        ['calculatedNotDeclared', { assessment: LEAD }],
        ['foundOnAbsolute', { code: '160103', declaredHps: [], assessment: LEAD }],
        ['openPoints', { assessment: OPEN }],
        ['oldReport', { testReportDate: '2024-03-06' }],
        ['reportNotNamed', { bases: ['analysis'] }],
        ['asbestosDenied', { containsAsbestos: 'no' }],
        ['asbestosOnNonHazardous', { code: '170904', declaredHps: [], containsAsbestos: 'yes' }],
        ['clockBehind', { revisions: [LATER] }],
        ['oldSample', { samplingDate: '2019-03-01', testReportDate: '2026-12-10' }],
        ['reportUndated', { testReport: '2026/4471' }],
        ['reportUndated', { attachments: [{ kind: 'labReport', name: 'rdp.pdf' }] }],
        ['safetyDataNotNamed', { code: '170302', declaredHps: [], bases: ['safetyData'] }],
        ['originNotStated', { code: '170302', declaredHps: [] }],
        ['asbestosWithoutHp7', { declaredHps: ['HP14'] }],
        ['asbestosWithoutHp7', { code: '170903', declaredHps: ['HP14'], containsAsbestos: 'yes' }],
        ['popsFound', { assessment: assessmentOf({ pcb: '30' }), containsPops: 'no' }],
        ['unNumberWithoutAdr', { adr: 'no', unNumber: 'UN 3077, classe 9' }],
        ['lotWithFrequency', { production: 'singleLot', deliveryFrequency: 'mensile' }],
        ['lotWithFrequency', { production: 'singleLot', deliveryFrequency: 'una volta al mese' }],
        ['unknownOperation', { operation: 'R99' }],
        ['unknownOperation', { operation: 'R13, d 16' }],
    ])('the doubt %s stops the signing until it has a reason, which is kept with the sheet', (kind, changes) => {
        let draft = completeCase(changes, NOW);
        expect(signingProblems(draft, NOW)).toEqual({});
        expect(doubtsOf(draft, NOW).map((doubt) => doubt.kind)).toContain(kind);
        for (const doubt of doubtsOf(draft, NOW)) {
            expect(canSign(draft, NOW)).toBe(false);
            draft = {
                ...draft,
                ...settling(draft, doubt.key, usualReasonsForDoubt(draft, doubt.kind)[0] ?? typedReason('Motivo')),
            };
        }
        const { wasteCase, frozen } = issueRevision(draft, PROFILE, SIGNING, NOW);
        const { text, advice, reason } = describeDoubts(wasteCase, 'it').find((doubt) => doubt.kind === kind);
        const printed = JSON.stringify(frozen.sheet.it);
        expect([text, reason, advice].map((words) => printed.includes(words))).toEqual([true, true, false]);
    });

    test('a reason holds only for the facts and the case that it was given for', () => {
        const draft = completeCase({ testReportDate: '2024-03-06' });
        const settled = {
            ...draft,
            ...settling(draft, doubtsOf(draft)[0].key, usualReasonsForDoubt(draft, 'oldReport')[0]),
        };
        const variants = [settled, { ...settled, testReportDate: '2021-03-06' }, duplicateOf(settled)];
        expect(variants.map((one) => canSign(one))).toEqual([true, false, false]);
    });

    test.each([
        { operation: 'R13, D15, R05, recupero' },
        { adr: 'no', unNumber: 'non soggetto' },
        { production: 'singleLot', deliveryFrequency: 'Una tantum' },
        { bases: ['safetyData'], hazardBasis: 'SDS Guaina Esempio, rev. 3' },
        { samplingDate: '2026-12-01', testReport: '12/A', testReportDate: '2026-12-10' },
    ])('%j raises no doubt', (changes) => expect(doubtsOf(completeCase(changes, NOW), NOW)).toEqual([]));

    test('"<" results contradict no statement', () => {
        const assessment = assessmentOf({ asbestos: '<100', pcb: '<0,1' });
        const draft = completeCase({ code: '170503', assessment, containsAsbestos: 'no', containsPops: 'no' });
        expect(signingProblems(draft)).toEqual({});
        expect(doubtsOf(draft).map(({ kind }) => kind)).not.toContain('popsFound');
    });

    test('a reason that cites an analysis is offered, and holds, only with a report', () => {
        const kind = 'asbestosOnNonHazardous';
        const bare = cleanSoil({ code: '170904', containsAsbestos: 'yes', date: '2027-01-06' });
        expect(usualReasonsForDoubt(bare, kind)).toEqual([]);

        const draft = { ...bare, testReport: '12/A', testReportDate: '2026-12-10' };
        const settled = {
            ...draft,
            ...settling(draft, doubtsOf(draft, NOW)[0].key, usualReasonsForDoubt(draft, kind)[0]),
        };
        expect([canSign(settled, NOW), canSign({ ...settled, testReport: '' }, NOW)]).toEqual([true, false]);
    });

    test('a report is old from the day after its first year', () => {
        const counts = ['2026-01-06', '2026-01-05'].map(
            (testReportDate) => doubtsOf(completeCase({ testReportDate }), NOW).length,
        );
        expect(counts).toEqual([0, 1]);
    });

    test('neither an incomplete case nor a signed one can be issued', () => {
        expect(() => issueRevision(newCase(), PROFILE, SIGNING)).toThrow('signing rules');
        const { wasteCase: record } = issueRevision(completeCase(), PROFILE, SIGNING);
        expect(() => issueRevision(record, PROFILE, SIGNING)).toThrow('signing rules');
    });
});

describe('a case', () => {
    test('declares nothing until the user or a calculation does', () => {
        expect(newCase({ code: '170605' })).toMatchObject({ declaredHps: [], popGround: false, physicalState: null });
    });

    test.each([
        ['170605', ['HP5', 'HP7']],
        ['130205', ['HP4', 'HP5', 'HP14']],
        ['180103', ['HP9']],
        ['170504', []],
        ['101310', []],
    ])('is offered the usual HPs of %s', (code, hps) => expect(usualHpsOf(code)).toEqual(hps));

    test("takes a new assessment's findings in place of the old one's, and keeps the user's own", () => {
        const leaded = withAssessment(completeCase(), LEAD);
        expect(leaded.declaredHps).toEqual(['HP7', 'HP10', 'HP14']);
        const withPcb = withAssessment(leaded, PCB);
        expect(withPcb).toMatchObject({ declaredHps: ['HP7'], popGround: true });
        expect(withAssessment(withPcb, CLEAN).popGround).toBe(false);
    });

    test('is duplicated without signature or photos, under the local date', () => {
        const photos = [{ id: 'P', path: 'photo.jpg', caption: '', takenAt: '' }];
        const { wasteCase: record } = issueRevision(completeCase({ photos }), PROFILE, SIGNING);
        const copy = duplicateOf(record, new Date('2027-12-31T23:30:00Z'));
        expect(copy).toMatchObject({
            client: record.client,
            status: 'draft',
            revisions: [],
            photos: [],
            date: '2028-01-01',
        });
        expect(copy.id).not.toBe(record.id);
    });
});
