import { compareEntries } from '../../../domain/catalogue/comparison.js';
import { ENTRIES, findEntry } from '../../../domain/catalogue/entries.js';

const compare = (...codes) =>
    Object.fromEntries(compareEntries(codes.map(findEntry), 'en').map(({ label, ...row }) => [label, row]));

test('a mirror pair differs in hazard and shares its chapter', () => {
    const rows = compare('170503', '170504');
    expect(Object.values(rows)).toContainEqual({ cells: [['17 05 04'], ['17 05 03*']], differs: true });
    expect(rows['Hazard status'].differs).toBe(true);
    expect(rows.Chapter.differs).toBe(false);
    expect(rows['Mixing bans']).toBeUndefined();
});

test('a ban and a withdrawal show on their own side only', () => {
    const withdrawn = ENTRIES.find((entry) => entry.withdrawn);
    const rows = compare('170605', withdrawn.code);
    expect(rows['Mixing bans'].cells).toEqual([['asbestos'], []]);
    expect(rows['Withdrawn and replaced by'].cells.map((lines) => lines.length)).toEqual([
        0,
        withdrawn.successors.length,
    ]);
});

test('no entry differs from itself', () => {
    expect(ENTRIES.filter((entry) => compareEntries([entry, entry], 'it').some((row) => row.differs))).toEqual([]);
});
