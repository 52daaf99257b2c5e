import { readReportText } from '../../../domain/lab/report.js';
import { entriesOf, isOpen, resultsOf, samplesToChoose, withChanges, withSamples } from '../../../domain/lab/review.js';

const IN_COLUMN = 'Campione;Parametro;UM;Risultato\nS1;Piombo;mg/kg;12\nS1;pH;;8,1\nS2;Piombo;mg/kg;340\nS2;pH;;12,2';
const IN_TITLES = 'Campione: S1\nPiombo mg/kg 12\npH 8,1\nCampione: S2\nPiombo mg/kg 340\npH 12,2';

describe.each([IN_COLUMN, IN_TITLES])('%j', (text) => {
    const entries = entriesOf(readReportText(text));

    test.each([
        ['S1', 12, 8.1],
        ['S2', 340, 12.2],
    ])('choosing %s settles every line', (sample, value, ph) => {
        expect(samplesToChoose(entries)).toEqual(['S1', 'S2']);
        const chosen = withSamples(entries, [sample]);
        expect(chosen.filter(isOpen)).toEqual([]);
        expect(chosen.map(({ status }) => status)).toEqual(['kept', 'kept', 'left', 'left']);
        expect(resultsOf(chosen)).toMatchObject({ rows: [{ value }], ph });
    });

    test('keeping both leaves each repeat open until one of it is left out', () => {
        const both = withSamples(entries, ['S1', 'S2']);
        expect(samplesToChoose(both)).toEqual([]);
        expect(both.filter(isOpen)).toHaveLength(4);
        expect(resultsOf(withChanges(both, 0, { status: 'left' }))).toMatchObject({ rows: [{ value: 340 }], ph: null });
    });
});

test("a sample's eluate goes with it", () => {
    const sample = (name, figure) => `${name};Piombo;mg/kg;${figure}\n${name};Rame in eluato;mg/l;0,${figure}`;
    const entries = entriesOf(readReportText(`Campione;Prova;UM;Valore\n${sample('A1', 12)}\n${sample('A2', 34)}`));
    expect(resultsOf(withSamples(entries, ['A2'])).rows.map(({ value }) => value)).toEqual([34, 0.34]);
});
