import { ENTRIES } from '../../../domain/catalogue/entries.js';
import { unreportedAnalyses, usualParameterIds } from '../../../domain/hazard/analyses.js';
import { verdictOf } from '../../../domain/hazard/assessment.js';
import { describePoints, describeVerdict } from '../../../domain/hazard/describe.js';
import { assessDraft, draftForCode } from '../../../domain/hazard/draft.js';
import { EDITS } from '../../../domain/hazard/edits.js';
import { bearingOnCode } from '../../../domain/hazard/mirror.js';
import { usualReason } from '../../../domain/hazard/reasons.js';
import { parameterById } from '../../../domain/lab/parameters.js';
import { assessmentOf, clearAssessment, row } from '../../support/cases.js';

const SOIL = '170504';
const assessed = (draft) => assessDraft(draft, 'it').assessment;
const pending = (draft) => unreportedAnalyses(assessed(draft), SOIL).filter(({ reason }) => !reason);

function filledList() {
    const draft = draftForCode(SOIL, 'solid');
    return {
        ...draft,
        rows: [...draft.rows.map((one) => ({ ...one, text: '<1' })), { ...row('Pb', '0,01', 'mg/l'), basis: 'eluate' }],
    };
}
const without = (draft, ...ids) => ({
    ...draft,
    rows: draft.rows.filter(({ parameterId, basis }) => basis === 'eluate' || !ids.includes(parameterId)),
});

test('zinc alone supports no code, and the missing analyses are named', () => {
    const assessment = assessmentOf({ Zn: '50' });
    expect(describeVerdict(assessment, 'en', SOIL).title).toBe('Still open: analyses are missing');
    expect(bearingOnCode(assessment, SOIL).kind).toBe('open');
    expect(describePoints(assessment, 'en', SOIL).map(({ text }) => text)).toEqual([
        expect.stringMatching(/^Arsenic; Cadmium; .*Vanadium$/),
        ...[/hydrocarbons/, /PAH/, /BTEX/, /^Asbestos/, /PCB/, /^Leaching/].map((pattern) =>
            expect.stringMatching(pattern),
        ),
    ]);
});

test('the ready list, once filled, leaves nothing missing', () => {
    expect(verdictOf(assessed(filledList()), SOIL)).toBe('nonHazardous');
    expect(ENTRIES.flatMap(({ code }) => usualParameterIds(code)).filter((id) => !parameterById(id))).toEqual([]);
});

test('an eluate result does not stand for the analysis of the waste', () => {
    expect(pending(without(filledList(), 'Pb'))).toMatchObject([{ id: 'metals', parameterIds: ['Pb'] }]);
});

test('a reason sets aside what was missing when it was given, and nothing that goes missing later', () => {
    const draft = without(filledList(), 'Sb');
    const settled = EDITS.settle(draft, { kind: 'analysis', key: pending(draft)[0].key }, usualReason('notRelevant'));
    expect(verdictOf(assessed(settled), SOIL)).toBe('nonHazardous');
    expect(describePoints(assessed(settled), 'en', SOIL)).toMatchObject([
        { text: 'Antimony', reason: expect.stringMatching(/^Not relevant/) },
    ]);
    expect(verdictOf(assessed(without(settled, 'Hg')), SOIL)).toBe('open');
});

test.each([
    [SOIL, { Pb: '3000' }, { kind: 'otherSide', codes: ['170503'] }],
    ['170503', { Pb: '3000' }, { kind: 'agrees', codes: ['170503'] }],
    ['170503', null, { kind: 'otherSide', codes: [SOIL] }],
    ['170503', { Pb: '30' }, { kind: 'open', codes: ['170503'] }],
    [SOIL, null, { kind: 'agrees', codes: [SOIL] }],
    [SOIL, { benzene: '30' }, { kind: 'open', codes: [SOIL] }],
    ['130205', null, { kind: 'absoluteHazardous', codes: ['130205'] }],
    ['200301', { Pb: '3000' }, { kind: 'absoluteNonHazardous', codes: ['200301'] }],
    ['200301', null, null],
    [null, { Pb: '30' }, null],
])('code %s with %j', (code, results, expected) => {
    expect(bearingOnCode(results ? assessmentOf(results) : clearAssessment(code), code)).toEqual(expected);
});
