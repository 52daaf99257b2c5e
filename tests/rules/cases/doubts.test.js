import * as v from 'valibot';
import { fingerprintOf } from '../../../domain/cases/attachments.js';
import { answeringChange, edited } from '../../../domain/cases/dependents.js';
import { describeDoubts, doubtsOf, settling, usualReasonsForDoubt } from '../../../domain/cases/doubts.js';
import { renewalOf } from '../../../domain/cases/renewal.js';
import { canSign } from '../../../domain/cases/signing.js';
import {
    newAttachment,
    removingAssessment,
    storedCaseSchema,
    withAssessment,
} from '../../../domain/cases/wasteCase.js';
import { issueRevision } from '../../../domain/documents/issue.js';
import { assessDraft, draftOf, draftOfReport } from '../../../domain/hazard/draft.js';
import { EDITS } from '../../../domain/hazard/edits.js';
import { substanceById } from '../../../domain/hazard/library.js';
import { usualReason } from '../../../domain/hazard/reasons.js';
import { assessmentOf, completeCase, PROFILE, reportLeavingOut, SIGNING } from '../../support/cases.js';
import { soilCase } from '../../support/soil.js';

const stored = (draft) => v.parse(storedCaseSchema, draft);
const kinds = (draft) => doubtsOf(stored(draft)).map(({ kind }) => kind);
const textOf = (draft, wanted) => describeDoubts(stored(draft), 'en').find(({ kind }) => kind === wanted)?.text;
const report = (name, size = 100) => newAttachment('A', 'labReport', name, size);

function settled(draft) {
    const [{ key, kind }] = doubtsOf(draft);
    return { ...draft, ...settling(draft, key, usualReasonsForDoubt(draft, kind)[0]) };
}

describe('a renewal', () => {
    const renewal = (draft) => ({
        ...renewalOf(issueRevision(draft, PROFILE, SIGNING).wasteCase),
        ...{ quantity: '5', testReport: '2028/5', testReportDate: draft.date },
    });

    test('of a calculated non-hazardous mirror code needs a calculation or a reason', () => {
        const draft = renewal(soilCase());
        expect(kinds(draft)).toEqual(['notRecalculated']);
        expect(canSign(withAssessment(draft, soilCase().assessment))).toBe(true);
        expect(canSign(settled(draft))).toBe(true);
        expect(canSign({ ...settled(draft), attachments: [report('C.pdf')] })).toBe(false);
    });

    test.each([
        ['2027/902', 'Vedi RdP 2027/902.', true],
        ['RdP n. 2027/902', 'Come da analisi 902-2027', true],
        ['15', 'Rapporto di prova 15', true],
        ['2027/902', 'Vedi RdP 2027/9021', false],
        ['15', 'Cumulo di 15 m3', false],
    ])('of report %s with the note "%s" is doubted: %s', (testReport, hazardBasis, isDoubted) => {
        const draft = renewal(soilCase({ assessment: null, testReport, hazardBasis }));
        expect(kinds(draft)).toEqual(isDoubted ? ['renewedReportCited'] : []);
    });

    test("with the renewed sheet's own file is a doubt, under any number", () => {
        const draft = renewal(soilCase({ assessment: null, attachments: [report('A.pdf')] }));
        expect(textOf({ ...draft, attachments: [report('A.pdf')] }, 'reportRenewed')).toContain('A.pdf');
        expect(kinds({ ...draft, attachments: [report('A.pdf', 101)] })).toEqual([]);
    });

    test('tells that file by its contents, whatever its name', () => {
        const file = (name, text) => ({ ...report(name), fingerprint: fingerprintOf(Buffer.from(text)) });
        const draft = renewal(soilCase({ assessment: null, attachments: [file('A.pdf', '2027')] }));
        expect(kinds({ ...draft, attachments: [file('B.pdf', '2027')] })).toEqual(['reportRenewed']);
        expect(kinds({ ...draft, attachments: [file('A.pdf', '2028')] })).toEqual([]);
    });

    test('needs neither on a hazardous code, or if nothing was calculated', () => {
        expect(kinds({ ...renewal(soilCase()), code: '170503' })).toEqual([]);
        expect(kinds(renewal(soilCase({ assessment: null })))).toEqual([]);
    });
});

test('removing a calculation that left a hazard open is a doubt, until there is another or a new report', () => {
    const open = withAssessment(soilCase({ assessment: null }), assessmentOf({ 'hydrocarbons-c10-c40': '8000' }));
    const draft = { ...open, ...removingAssessment(open) };
    expect(textOf(draft, 'openRemoved')).toContain('HP7');
    expect([canSign(draft), canSign(settled(draft))]).toEqual([false, true]);
    expect(kinds(withAssessment(draft, soilCase().assessment))).toEqual([]);
    expect(kinds({ ...draft, testReport: 'another' })).toEqual([]);
});

describe('a hazardous calculation that is removed', () => {
    const assessment = { ...assessmentOf({ Pb: '8730' }), sourceFiles: [report('A.pdf')] };
    const calculated = withAssessment(soilCase({ assessment: null, testReport: '2027/902' }), assessment);
    const removed = { ...calculated, ...removingAssessment(calculated), declaredHps: [] };

    test.each(['RdP 2027/902', 'R.d.P. n° 902-2027', '2027/0902 del 11/12/2027', '2027/902 rev. 1', '902'])(
        'stays a doubt with its number reworded as %s',
        (testReport) => expect(kinds({ ...removed, testReport })).toEqual(['findingRemoved']),
    );

    test.each(['2027/903', '2028/902'])('stays one under number %s only while its file is attached', (testReport) => {
        expect(kinds({ ...removed, testReport, attachments: [report('A.pdf')] })).toEqual(['findingRemoved']);
        expect(kinds({ ...removed, testReport })).toEqual([]);
    });

    test('in answer to the reworded number is a doubt too', () => {
        const draft = edited(calculated, { testReport: 'RdP 2027/902' });
        const answer = answeringChange(draft, 'testReport', ['calculation']);
        expect(kinds({ ...draft, ...answer, declaredHps: [] })).toEqual(['findingRemoved']);
    });
});

describe('asbestos that is named outside the description', () => {
    const text = 'Demolizione di tettoia con lastre in cemento-amianto';
    const rubble = (changes) =>
        completeCase({ code: '170904', declaredHps: [], originProcess: 'Demolizione', ...changes });

    test.each(['originProcess', 'hazardBasis', 'notes'])('in %s is a doubt with a ready reason', (field) => {
        const draft = rubble({ [field]: text });
        expect(doubtsOf(draft)).toMatchObject([{ kind: 'asbestosDescribed', mendedAt: field }]);
        expect(canSign(settled(draft))).toBe(true);
    });

    test("in the process is answered by the waste's own statement or result", () => {
        expect(kinds(rubble({ originProcess: text, containsAsbestos: 'no' }))).toEqual([]);
        expect(kinds(soilCase({ originProcess: text, containsAsbestos: null }))).toEqual([]);
    });
});

describe('a hazardous calculation that is edited', () => {
    const calculated = (results, changes) =>
        withAssessment(soilCase({ assessment: null, ...changes }), assessmentOf(results));
    function saved(draft, edit, ...values) {
        const { assessment } = assessDraft(EDITS[edit](draftOf(draft.assessment, 'it'), ...values), 'it');
        return withAssessment(draft, assessment);
    }
    const first = ({ assessment }) => assessment.rows[0].id;
    const lost = (draft) =>
        textOf(draft, 'findingRemoved')
            ?.match(/HP\d+|POP/g)
            .sort() ?? [];

    test.each([
        ['removeRow', undefined],
        ['changeRow', { text: '90' }],
        ['changeRow', { text: '<9000' }],
        ['changeRow', { unit: 'µg/kg' }],
        ['changeRow', { basis: 'eluate' }],
        ['changeRow', { parameterId: 'Fe' }],
    ])('by %s %j is a doubt, with or without a report number', (edit, fields) => {
        for (const testReport of ['0412', '']) {
            const draft = calculated({ Pb: '9000', Cu: '30' }, { testReport });
            expect(lost(saved(draft, edit, first(draft), fields))).toEqual(['HP10', 'HP14']);
        }
    });

    test('in several steps keeps every finding', () => {
        const draft = calculated({ pcb: '80', Pb: '9000' });
        const once = saved(draft, 'removeRow', first(draft));
        expect(lost({ ...once, ...removingAssessment(once), declaredHps: [] })).toEqual(['HP10', 'HP14', 'POP']);
    });

    test('with a compound or a test, which carry a reason, is none', () => {
        const draft = calculated({ 'nickel-sulphate': '500' });
        const reason = usualReason('fromAnalysis');
        for (const next of [
            saved(draft, 'changeRow', first(draft), { substance: substanceById('nickel-oxide'), reason }),
            saved(draft, 'judge', 'HP7', false, reason),
        ]) {
            expect([draft.declaredHps, next.declaredHps, lost(next)]).toEqual([['HP7'], [], []]);
        }
    });

    test('for a report whose new number was typed first is none', () => {
        const draft = edited(calculated({ Pb: '9000' }), { testReport: '0999' });
        expect(lost(withAssessment(draft, assessmentOf({ Pb: '40' })))).toEqual([]);
    });
});

describe('the description of a non-hazardous waste', () => {
    const described = (description) =>
        kinds(completeCase({ code: '170101', declaredHps: [], originProcess: 'Demolizione', description }));

    test.each([
        'Lastre di eternit in cemento-amianto',
        'Tubi in cementoamianto',
        'Amianto non friabile',
        'Macerie non prive di amianto',
        'Macerie senza amianto friabile',
        'Macerie senza amianto visibile',
        'Probabilmente senza amianto',
        'Senza amianto?',
        'Assenza di amianto non verificata',
        'Assenza di amianto da confermare',
        'Senza ferro con amianto',
        'Senza amianto, salvo due lastre di eternit',
        'Amianto presente e PCB assenti',
        'Macerie con amianto e PCB assenti',
        'Non è stata esclusa la presenza di amianto',
        'Non è stata verificata la presenza di amianto',
        'È stata rilevata presenza di amianto',
        'Visivamente non è stata rilevata presenza di amianto',
        'Nessuna analisi di amianto',
        'Not asbestos-free',
        'Asbestos free of paint',
    ])('"%s" names asbestos', (text) => expect(described(text)).toContain('asbestosDescribed'));

    test.each([
        'Calcestruzzo con sigillanti ai PCB',
        'Senza amianto, PCB 80 mg/kg',
        'Condensatori con P.C.B.',
        'Contiene P.C.B. Non rilevato amianto',
    ])('"%s" names PCB', (text) => expect(described(text)).toEqual(['pcbDescribed']));

    test.each([
        'Calcestruzzo',
        'Macerie senza amianto',
        'Privo di amianto',
        'Rifiuto non pericoloso privo d’amianto',
        'Amianto assente',
        'AMIANTO: ASSENTE',
        'Non contenente amianto',
        'Esente da amianto e PCB',
        'Amianto e PCB assenti',
        'Senza amianto né PCB',
        'Privo di materiali contenenti amianto',
        'Non è stata rilevata presenza di amianto',
        'Non si riscontrano tracce di amianto',
        'L’amianto non è stato rilevato',
        'Nessuna traccia di amianto',
        'P.C.B. assenti',
        'Asbestos-free concrete',
        'Concrete, no asbestos',
    ])('"%s" names neither', (text) => expect(described(text)).toEqual([]));
});

test('an attached report that the calculation was not read from is a doubt, unless the results were typed', () => {
    const readFrom = (file, ...attachments) => {
        const { assessment } = assessDraft(draftOfReport({ ...reportLeavingOut(), file }, 'solid', 'it'), 'it');
        return soilCase({ assessment: assessDraft(draftOf(assessment, 'it'), 'it').assessment, attachments });
    };
    expect(textOf(readFrom(report('B.pdf'), report('A.pdf')), 'reportNotRead')).toMatch(/B\.pdf, not .*A\.pdf/);
    expect(kinds(readFrom(report('B.pdf'), report('B.pdf', 101)))).toEqual(['reportNotRead']);
    expect(kinds(readFrom(report('B.pdf'), report('B.pdf'), { ...report('S.pdf'), kind: 'safetyData' }))).toEqual([]);
    expect(kinds(readFrom(null, report('A.pdf')))).toEqual([]);
});

test('a declared ground is a doubt unless the calculation finds it or leaves it open', () => {
    const unsupported = (changes) => textOf(soilCase({ code: '170503', ...changes }), 'declaredNotCalculated');
    expect(unsupported({ popGround: true })).toMatch(/: POP\./);
    expect(unsupported({ declaredHps: ['HP7', 'HP9', 'HP10'], assessment: assessmentOf({ Pb: '9000' }) })).toMatch(
        /: HP7\./,
    );
    expect(
        unsupported({
            declaredHps: ['HP7'],
            popGround: true,
            assessment: assessmentOf({ asbestos: 'presente', pcb: '<80' }),
        }),
    ).toBeUndefined();
});
