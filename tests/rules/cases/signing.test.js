import { duplicateOf, newCase, withAssessment } from '../../../domain/cases/wasteCase.js';
import { hazardWarning, signingProblems } from '../../../domain/cases/signing.js';
import { ENTRIES } from '../../../domain/catalogue/entries.js';
import { issueRevision } from '../../../domain/documents/issue.js';
import { assessmentOf, clearAssessment, completeCase, PROFILE, SIGNING } from '../../support/cases.js';

const LEAD = assessmentOf({ 'lead-compounds': '3500' });
const CLEAN = clearAssessment('170504');
const PCB = assessmentOf({ pcb: '60' });
const problemsOf = (changes) => signingProblems(completeCase(changes));
const cleanSoil = (changes) => completeCase({ code: '170504', declaredHps: [], ...changes });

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

    test.each([
        [completeCase({ assessment: LEAD }), { error: 'calculatedNotDeclared', grounds: 'HP10, HP14' }],
        [completeCase({ code: '010101' }), { error: 'absoluteWithHps', grounds: 'HP7' }],
        [cleanSoil({ assessment: assessmentOf({ benzene: '1' }) }), { error: 'calculationOpen' }],
        [cleanSoil({ assessment: CLEAN, physicalState: 'liquid' }), { error: 'calculationOtherState' }],
        [cleanSoil({ assessment: CLEAN }), null],
    ])('doubt %# is a warning, not a refusal', (record, warning) => {
        expect(signingProblems(record)).toEqual({});
        expect(hazardWarning(record)).toEqual(warning);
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
