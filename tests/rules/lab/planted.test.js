import * as fc from 'fast-check';
import { fateOf, plantedTable } from './plantedTables.js';

const fatesOf = (planted) => {
    const report = planted.read();
    return planted.rows.map((row) => fateOf(row, planted, report));
};

test('whatever the order and the headings of the columns, no result is wrong or missing without a question', () => {
    fc.assert(
        fc.property(plantedTable, (planted) => {
            expect(fatesOf(planted).filter((fate) => fate !== 'right' && fate !== 'asked')).toEqual([]);
        }),
        { numRuns: 1500 },
    );
});

test.each(['sheet', 'page'])('a long table in a %s, with one measured column, seldom needs a question', (source) => {
    const isPlain = (own) => own.source === source && own.rows.length > 9 && !own.columns.includes('second');
    const fates = fc.sample(plantedTable.filter(isPlain), 60).flatMap(fatesOf);
    expect(fates.filter((fate) => fate === 'right').length / fates.length).toBeGreaterThan(0.9);
});
