import { doubtsOf, settling, usualReasonsForDoubt } from '../../../domain/cases/doubts.js';
import { withAssessment } from '../../../domain/cases/wasteCase.js';
import { CONTENT_BUILDERS, issueRevision } from '../../../domain/documents/issue.js';
import { noticesOf } from '../../../domain/documents/findings.js';
import { assessDraft, draftOfReport, EMPTY_DRAFT } from '../../../domain/hazard/draft.js';
import { substanceById } from '../../../domain/hazard/library.js';
import { usualReason } from '../../../domain/hazard/reasons.js';
import hazardWords from '../../../locales/en/hazard.json';
import pointWords from '../../../locales/en/hazardPoints.json';
import formatOne from '../../fixtures/format-1/case.json';
import { assessmentOf, completeCase, PROFILE, reportLeavingOut, row, SIGNING } from '../../support/cases.js';
import { soilCase } from '../../support/soil.js';

const ADVICE = /\b(check|ask|(?<!not )enter|measure|choose|record|recalculate|advised|must be)\b/i;

const blockText = ({ cells, paragraphs, rows, declared, none }) => [
    ...(cells ?? []).map(({ label, value }) => `${label}: ${value}`),
    ...(paragraphs ?? []),
    ...(rows ?? []).map((one) => one.cells.flat().filter(Boolean).join(' | ')),
    ...(declared ?? []).map(({ code }) => code),
    ...(none ? [none] : []),
];
/** A document's sections as `{ title: text }`, a row a line. */
const sections = (kind, wasteCase) =>
    Object.fromEntries(
        CONTENT_BUILDERS[kind](wasteCase, PROFILE, 'en').sections.map(({ title, blocks }) => [
            title,
            blocks.flatMap(blockText).join('\n'),
        ]),
    );
const assessed = (results) => completeCase({ code: '170503', assessment: assessmentOf(results) });

describe('the sheet', () => {
    test('gives its basis, statements and delivery, with notes and attachments apart', () => {
        const attachments = [{ id: 'A', kind: 'labReport', path: 'a.pdf', name: 'RdP 0412.pdf', size: 9 }];
        const sheet = sections('sheet', soilCase({ attachments }));
        expect(sheet.Classification).toMatch(/: Analysis\n[^]*0412[^]*N\. 88/);
        expect(sheet['The waste and its origin process']).toMatch(/asbestos: No/);
        expect(sheet['Delivery and destination']).toMatch(/R5/);
        expect(sheet['Delivery and destination']).not.toMatch(/Accesso/);
        expect(sheet['Notes and attachments']).toMatch(/Accesso al cantiere[^]*: RdP 0412\.pdf$/);
    });

    test.each([
        [{ pcb: '2' }, /Not exceeded: .*PCB.* 2 mg\/kg \(limit 50 mg\/kg\)/],
        [{ pcb: '60' }, /: Exceeded: .*PCB.* 60 mg\/kg/],
        [{ Pb: '10' }, /Not checked: /],
    ])('states the POP check of %j', (results, expected) => {
        expect(sections('sheet', assessed(results)).Classification).toMatch(expected);
    });

    test('says when a clean result rests on a judgement, and gives its reason', () => {
        const sheet = sections('sheet', soilCase());
        expect(sheet.Classification).toContain("with the technician's judgements, give no hazard property");
        expect(sheet["The technician's judgements"]).toMatch(/^HP7.*Benzo\[e\]pyrene.* \| The other six/);
    });

    test.each([
        [60, true, 'A limit is exceeded'],
        [2, false, 'No limit is exceeded'],
    ])('states the POP check of a format-1 calculation with %d mg/kg of PCB', (value, popExceeded, expected) => {
        const { assessment } = formatOne.data;
        const pcb = { substance: substanceById('pcb'), text: `${value}`, value, concentrationMgKg: value };
        const entries = [...assessment.entries, { ...pcb, unit: 'mgKg', asElement: false }];
        const wasteCase = completeCase({ assessment: { ...assessment, entries, popExceeded } });
        for (const kind of ['sheet', 'report']) {
            expect(Object.values(sections(kind, wasteCase)).join()).toMatch(new RegExp(`${expected}.* ${value} mg/kg`));
        }
    });

    test('gives the compound that the technician chose, and why', () => {
        const rows = [{ ...row('zinc-oxide', '1500'), reason: usualReason('knownFromProcess') }];
        const { assessment } = assessDraft({ ...EMPTY_DRAFT, physicalState: 'solid', rows }, 'it');
        expect(sections('sheet', completeCase({ assessment }))["The technician's judgements"]).toMatch(
            /^The result for Zinc is calculated as Zinc oxide\. \| Known/,
        );
    });

    test('calls the basis not stated only when no note gives it either', () => {
        const basis = (hazardBasis) => sections('sheet', completeCase({ bases: [], hazardBasis })).Classification;
        expect(basis('')).toContain('not stated');
        expect(basis('Known origin')).not.toContain('not stated');
    });

    test('never calls an open calculation clean', () => {
        const { Classification } = sections('sheet', assessed({ Zn: '1500' }));
        expect(Classification).toContain('Not settled by calculation: HP14.');
        expect(Classification).not.toContain('give no hazard');
    });

    test('prints a settled doubt with its reason', () => {
        const old = completeCase({ testReportDate: '2020-03-02' });
        const [reason] = usualReasonsForDoubt(old, 'oldReport');
        const settled = { ...old, ...settling(old, doubtsOf(old)[0].key, reason) };
        expect(sections('sheet', settled)["The technician's judgements"]).toMatch(
            new RegExp(`02/03/2020.* \\| ${reason.en}$`),
        );
    });

    test('is due for review a year after signing, unless it is for one lot', () => {
        const signedAt = new Date('2027-06-30T10:00:00Z');
        const dateLine = (changes) =>
            issueRevision(completeCase(changes, signedAt), PROFILE, SIGNING, signedAt).frozen.sheet.en.dateLine;
        expect(dateLine()).toContain('To be reviewed by 30/06/2028');
        expect(dateLine({ production: 'singleLot' })).not.toContain('reviewed');
    });
});

describe('the report', () => {
    test('goes from the process to the conclusion, and is signed', () => {
        const report = sections('report', soilCase());
        expect(report['How the code was reached']).toMatch(/01 to 12[^]*17 05 soil[^]*not applied \| 17 05 03\*/);
        expect(report['Results of analysis']).toMatch(
            /Zinco \| CAS 7440-66-6 \| 310 mg\/kg .* \| 333\.4 mg\/kg \| as Zinc/,
        );
        expect(report['Compounds taken for the metals']).toMatch(/Zinc oxide, CAS 1314-13-2 \| 1\.245 \| Assumed/);
        expect(report['Assessment of the hazard properties'].match(/^HP\d+ /gm)).toHaveLength(15);
        expect(report['Persistent organic pollutants (POP)']).toMatch(/PCB.*50 mg\/kg \| Not exceeded/);
        expect(Object.keys(report).at(-1)).toBe('Conclusion');
        expect(issueRevision(soilCase(), PROFILE, SIGNING).frozen.report.en.signing.signerName).toBe('Anna Esempio');
    });

    test.each([
        ['150202', /Chapters 13, 14 and 15 apply/],
        ['160103', /Chapter 16 applies/],
        ['010399', /A 99 code applies/],
    ])('places %s in the order of search', (code, expected) => {
        expect(sections('report', completeCase({ code }))['How the code was reached']).toMatch(expected);
    });

    test('prints asbestos "<100" as such, and not as a cause of HP7', () => {
        const report = sections('report', assessed({ asbestos: '<100' }));
        expect(report['Results of analysis']).toMatch(/Asbestos.* \| <100 mg\/kg \| <100 mg\/kg/);
        expect(Object.values(report).join('\n')).not.toMatch(/[^<]100 mg\/kg/);
    });

    test('shows the "<" behind a figure of a format-1 calculation', () => {
        const { assessment } = formatOne.data;
        const entries = assessment.entries.map((entry) => ({ ...entry, text: `<${entry.text}` }));
        const report = sections('report', withAssessment(completeCase(), { ...assessment, entries }));
        expect(report['Assessment of the hazard properties']).toMatch(/As reported: .*<3,500 mg\/kg/);
    });

    test('holds nothing from the classifier', () => {
        const classification = { text: 'x', code: '170101', confidence: 'high', reasoning: { it: 'x', en: 'x' } };
        expect(sections('report', completeCase({ classification }))).toEqual(sections('report', completeCase()));
    });
});

test('no notice, point or rule that can print advises the technician', () => {
    const notices = Object.keys(hazardWords.notices).map((kind) => ({ kind, rowIds: [] }));
    const printable = [
        ...noticesOf({ ...assessmentOf({ Pb: '1' }), notices }, 'en').map(({ text }) => text),
        ...Object.values(pointWords).map(({ text }) => text ?? ''),
        ...['reasons', 'roles', 'notes'].flatMap((group) => Object.values(hazardWords[group])),
    ];
    expect(printable.filter((text) => ADVICE.test(text))).toEqual([]);
});

describe("the report's properties", () => {
    const lineOf = (hp, results) =>
        Object.values(sections('report', assessed(results)))
            .join('\n')
            .match(new RegExp(`^${hp} [^]*?(?=\\nHP\\d)`, 'm'))[0];

    test('give no figure of zero for substances under the cut-off', () => {
        expect(lineOf('HP14', { Pb: '20' })).toMatch(/cut-off/);
        expect(lineOf('HP14', { Pb: '20' })).not.toMatch(/\b0 mg\/kg/);
    });

    test('do not deny that "<" results were entered', () => {
        expect(lineOf('HP11', { benzene: '<0,1' })).toContain('No quantified substance');
    });

    test('do not judge a solid by the aspiration limit', () => {
        expect(lineOf('HP5', { 'hydrocarbons-heavy': '300' })).not.toContain('H304');
    });
});

test('the sheet gives asbestos that was found under its limit', () => {
    const sheet = sections('sheet', soilCase({ assessment: assessmentOf({ asbestos: '600' }) }));
    expect(sheet.Classification).toMatch(/Asbestos was found in the sample \(Asbestos.* 600 mg\/kg\)/);
});

test.each(['sheet', 'report'])('the %s gives an excluded asbestos line with its reason, and no reassurance', (kind) => {
    const draft = draftOfReport(reportLeavingOut('Crisotilo - presente'), 'solid', 'it');
    const closures = { [assessDraft(draft, 'it').assessment.points[0].key]: usualReason('notOfSample') };
    const { assessment } = assessDraft({ ...draft, closures }, 'it');
    const text = Object.values(sections(kind, soilCase({ assessment }))).join('\n');
    expect(text).toContain('“Crisotilo - presente”. | The line is not a result of this sample');
    expect(text).not.toContain('not quantified');
});
