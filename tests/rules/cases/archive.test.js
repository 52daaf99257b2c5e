import { createArchive } from '../../../domain/cases/archive.js';
import { createSuggester, filterListing, namesIn, NO_FILTER } from '../../../domain/cases/listing.js';
import { newCase } from '../../../domain/cases/record.js';
import { completeCase } from '../../support/cases.js';

const CASES = [
    completeCase({ id: 'A', date: '2027-01-02' }),
    completeCase({ id: 'B', date: '2027-03-01', client: ' officina  rossi ', job: 'Pulizia', site: 'Via Po 1' }),
    completeCase({ id: 'C', date: '2027-02-01', client: 'Società Edile', job: 'Scavo', destinationFacility: 'Cava' }),
    completeCase({ id: 'D', date: '2026-12-31', client: '', job: '' }),
];

function filled(write = async () => {}) {
    const archive = createArchive(write);
    archive.fill(CASES);
    return archive;
}

describe('the list', () => {
    const rows = filled().listing();
    const listed = (filter) => filterListing(rows, namesIn(rows, 'client'), { ...NO_FILTER, ...filter });
    const ids = (filter) =>
        listed(filter)
            .rows.map(({ id }) => id)
            .join('');

    test('is newest first, with one client for each spelling of a name', () => {
        expect(ids()).toBe('BCAD');
        expect(listed().clients.map(({ name }) => name)).toEqual(['Officina Rossi', 'Società Edile']);
    });

    test('offers and applies jobs only within a client', () => {
        expect(listed().jobs).toEqual([]);
        expect(listed({ client: 'officina rossi' }).jobs.map(({ name }) => name)).toEqual([
            'Pulizia',
            'Rifacimento copertura',
        ]);
        expect(ids({ client: 'officina rossi' })).toBe('BA');
        expect(ids({ client: 'officina rossi', job: 'pulizia' })).toBe('B');
    });

    test('drops a filter whose last case has gone', () => {
        expect(ids({ client: 'nobody', job: 'pulizia' })).toBe('BCAD');
    });
});

describe('suggestions', () => {
    const suggester = createSuggester(CASES);
    const offered = (field, changes) => suggester.valuesFor(field, { ...newCase(), ...changes });

    test('follow what is typed, whatever its accents, and stop at a match', () => {
        expect(offered('client')).toEqual(['Officina Rossi', 'Società Edile']);
        expect(offered('client', { client: 'SOCIETA' })).toEqual(['Società Edile']);
        expect(offered('client', { client: 'officina rossi' })).toEqual([]);
    });

    test("keep to the client's own jobs and sites, and put its facilities first", () => {
        expect(offered('site')).toEqual([]);
        expect(offered('job', { client: 'societa edile' })).toEqual(['Scavo']);
        expect(offered('destinationFacility', { client: 'Società Edile' })).toEqual([
            'Cava',
            CASES[0].destinationFacility,
        ]);
        expect(suggester.siteOf('pulizia', CASES[0])).toBe('Via Po 1');
    });
});

describe('saving', () => {
    test('quick typing writes only the latest text, and does not rebuild the list', async () => {
        const write = jest.fn();
        const archive = filled(write);
        const listing = archive.listing();
        await Promise.all(['a', 'ab', 'abc'].map((notes) => archive.saveDraft({ ...archive.get('A'), notes })));
        expect(write.mock.calls.map(([record]) => record.notes)).toEqual(['abc']);
        expect(archive.listing()).toBe(listing);
    });

    test('a refused edit stays in memory and goes out with the next write', async () => {
        const write = jest.fn().mockRejectedValueOnce(new Error('full'));
        const archive = filled(write);
        expect(await archive.saveDraft({ ...CASES[0], notes: 'kept' })).toBe(false);
        expect(archive.saveFault().message).toBe('full');
        await archive.saveDraft(CASES[1]);
        expect(write.mock.calls[1][0]).toMatchObject({ id: 'A', notes: 'kept' });
        expect(archive.saveFault()).toBeNull();
    });

    test('an edit made during a commit is not lost', async () => {
        const write = jest.fn().mockImplementationOnce(() => void archive.saveDraft({ ...CASES[0], notes: 'late' }));
        const archive = filled(write);
        await archive.commit('A', (record) => ({ ...record, job: 'committed' }));
        await archive.flush();
        expect(write.mock.lastCall[0]).toMatchObject({ notes: 'late', job: 'committed' });
    });

    test('typing cannot change a signed case', async () => {
        const archive = filled();
        await archive.commit('A', (record) => ({ ...record, status: 'signed' }));
        expect(await archive.saveDraft({ ...CASES[0], notes: 'late' })).toBe(false);
        expect(archive.get('A')).toMatchObject({ status: 'signed', notes: '' });
    });
});
