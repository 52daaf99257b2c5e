import * as v from 'valibot';
import { assessmentSchema, verdictOf } from '../../../domain/hazard/assessment.js';
import { describePoints } from '../../../domain/hazard/describe.js';
import { assessDraft, draftOf, draftOfReport, withReport } from '../../../domain/hazard/draft.js';
import { EDITS } from '../../../domain/hazard/edits.js';
import { usualReasonsFor } from '../../../domain/hazard/reasons.js';
import { readReportText } from '../../../domain/lab/report.js';
import { entriesOf, resultsOf, samplesToChoose, withSamples } from '../../../domain/lab/review.js';
import { reportLeavingOut } from '../../support/cases.js';

const draftWithout = (...lines) => draftOfReport(reportLeavingOut(...lines), 'solid', 'it');
const assessed = (draft) => assessDraft(draft, 'it').assessment;
const excluded = (draft) => assessed(draft).points.flatMap(({ source }) => source ?? []);

test.each([
    'Crisotilo - presente',
    'Tallio mg/kg >5000',
    'Nichel mg/kg 1.250',
    'Piombo mg/kg 9000',
    'Zinco mg/kg 100-200',
    'Nel campione si osserva la presenza di frammenti di crisotilo.',
])('leaving out "%s" keeps the verdict open', (line) => {
    expect(excluded(draftWithout(line))).toEqual([line]);
    expect(verdictOf(assessed(draftWithout(line)))).toBe('open');
});

test.each([
    ['Tallio mg/kg <5'],
    ['Crisotilo - assente'],
    ['Rame mg/kg in corso'],
    ['Piombo mg/kg 40'],
    ['Ferro mg/kg 9000'],
    ['Solfati mg/kg 900'],
    ['Test di cessione', 'Nichel mg/l 0,4'],
    ['Controllo qualità', 'Nichel mg/kg 50'],
    ['Rapporto di prova n. 2 del 02/12/2026', 'Parametro U.M. Risultato', 'Nichel mg/kg 50'],
])('leaving out "%s" needs no reason', (...lines) => {
    expect(verdictOf(assessed(draftWithout(...lines)))).toBe('nonHazardous');
});

test('whichever sample is chosen, the lines of the other need no reason', () => {
    const sample = (number) => `Rapporto di prova n. ${number}\nParametro U.M. Risultato\nPiombo mg/kg ${number}`;
    const entries = entriesOf(readReportText(`${sample(11)}\n${sample(12)}`));
    const sources = (chosen) => resultsOf(withSamples(entries, [chosen])).findings.map(({ source }) => source);
    expect(samplesToChoose(entries).map(sources)).toEqual([['Piombo mg/kg 11'], ['Piombo mg/kg 12']]);
});

test('a finding that is deleted or blanked in the table is left out too, until it is put back', () => {
    const draft = draftWithout();
    const [lead] = draft.rows;
    const deleted = EDITS.removeRow(draft, lead.id);
    expect(excluded(deleted)).toEqual(['Piombo mg/kg 40']);
    expect(excluded(EDITS.changeRow(draft, lead.id, { text: '' }))).toEqual(['Piombo mg/kg 40']);
    expect(excluded(EDITS.restoreRow(deleted, lead, 0))).toEqual([]);
});

test('each line has its own reason, and outlasts saving and a further report', () => {
    const first = draftWithout('Crisotilo - presente');
    const [point] = assessed(first).points;
    const saved = v.parse(assessmentSchema, assessed(EDITS.settle(first, point, usualReasonsFor(point)[0])));
    const both = withReport(draftOf(saved, 'it'), reportLeavingOut('Tallio mg/kg >5000'), 'it');
    expect(describePoints(assessed(both), 'it')).toMatchObject([
        { text: expect.stringContaining('«Crisotilo - presente»'), reason: expect.stringContaining('campione') },
        { title: 'Risultato escluso: Tallio', text: expect.stringContaining('«Tallio mg/kg >5000»'), reason: '' },
    ]);
});
