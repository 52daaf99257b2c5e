import { filterListing, listingRow, namesIn, newestFirst, NO_FILTER } from '../../../domain/cases/listing.js';
import { createCaseStore } from '../../../domain/cases/store.js';
import { caseSearch } from '../../../domain/cases/search.js';
import { createSuggester } from '../../../domain/cases/suggestions.js';
import { newCase } from '../../../domain/cases/wasteCase.js';
import { completeCase } from '../../support/cases.js';

const CASES = [
    completeCase({ id: 'A', date: '2027-01-02' }),
    completeCase({ id: 'B', date: '2027-03-01', client: ' officina  rossi ', job: 'Pulizia', site: 'Via Po 1' }),
    completeCase({ id: 'C', date: '2027-02-01', client: 'Società Edile', job: 'Scavo', destinationFacility: 'Cava' }),
    completeCase({ id: 'D', date: '2026-12-31', client: '', job: '' }),
];

async function loaded(writeCase) {
    const store = createCaseStore({
        writeCase,
        readCases: async () => ({ cases: CASES, deletedIds: [], unreadableIds: [] }),
        writeRevision: async (draft) => ({ ...draft, status: 'signed' }),
    });
    await store.load();
    return store;
}

describe('the list', () => {
    const rows = newestFirst(CASES.map(listingRow));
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

    test('makes one client of straight and curly apostrophes', () => {
        const spellings = ["Cava dell'Adda", 'Cava dell’Adda'].map((client) => listingRow(completeCase({ client })));
        expect(namesIn(spellings, 'client')).toHaveLength(1);
    });

    test.each([
        ['SOCIETA cava', 'C'],
        ['via po', 'B'],
        ['17 06 05*', 'ABCD'],
        ['17.06', 'ABCD'],
        ['17 05 06', ''],
        ['amianto scavo', 'C'],
    ])('finds %s', (query, found) => {
        expect(
            CASES.filter(caseSearch(query))
                .map(({ id }) => id)
                .join(''),
        ).toBe(found);
    });

    test('drops a filter whose last case has gone', () => {
        expect(ids({ client: 'nobody', job: 'pulizia' })).toBe('BCAD');
    });
});

describe('suggestions', () => {
    const suggester = createSuggester(CASES.map(listingRow), (id) => CASES.find((one) => one.id === id));
    const offered = (field, changes) =>
        suggester.offersFor(field, { ...newCase(), ...changes }).map(({ label }) => label);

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
    });

    test('a job brings its client and site, and replaces nothing typed', () => {
        const [, offer] = suggester.offersFor('job', newCase());
        expect(offer.label).toBe('Pulizia · officina rossi');
        expect(suggester.taking('job', offer, newCase())).toMatchObject({
            client: CASES[1].client,
            job: 'Pulizia',
            site: 'Via Po 1',
        });
        expect(suggester.taking('job', offer, { ...newCase(), site: 'Altrove' })).not.toHaveProperty('site');
    });
});

describe('saving', () => {
    test('quick typing writes only the latest text, and does not rebuild the list', async () => {
        const write = jest.fn();
        const store = await loaded(write);
        const rows = store.getState().listing();
        await Promise.all(['a', 'ab', 'abc'].map((notes) => store.edit('A', { notes })));
        expect(write.mock.calls.map(([{ notes }]) => notes)).toEqual(['abc']);
        expect(store.getState().listing()).toBe(rows);
    });

    test('a refused edit stays in memory and goes out with the next write', async () => {
        const write = jest.fn().mockRejectedValueOnce(new Error('full'));
        const store = await loaded(write);
        expect(await store.edit('A', { notes: 'kept' })).toBe(false);
        expect(store.getState().saveFault.message).toBe('full');
        await store.edit('B', {});
        expect(write.mock.calls[1][0]).toMatchObject({ id: 'A', notes: 'kept' });
        expect(store.getState().saveFault).toBeNull();
    });

    test('an edit made while another change is being stored is not lost', async () => {
        const write = jest.fn().mockImplementationOnce(() => void store.edit('A', { notes: 'late' }));
        const store = await loaded(write);
        await store.sign('A');
        await store.flush();
        expect(write.mock.lastCall[0]).toMatchObject({ notes: 'late', status: 'signed' });
    });

    test('typing cannot change a signed case, or bring back a deleted one', async () => {
        const store = await loaded(jest.fn());
        await store.sign('A');
        await store.delete('B');
        expect([await store.edit('A', { notes: 'late' }), await store.edit('B', {})]).toEqual([false, false]);
        expect([store.get('A'), store.get('B')]).toMatchObject([{ status: 'signed', notes: '' }, null]);
    });

    test('a blank case is listed and stored only once it is touched', async () => {
        const write = jest.fn();
        const store = await loaded(write);
        const id = store.create();
        await store.flush();
        expect([write.mock.calls.length, store.getState().listing().length]).toEqual([0, 4]);
        await store.edit(id, { notes: 'a' });
        expect([write.mock.calls.length, store.getState().listing().length]).toEqual([1, 5]);
    });

    test('signing waits for the photos that are on their way', async () => {
        const store = await loaded(jest.fn());
        store.setPhotoImport({ caseId: 'A', done: 0, total: 1 });
        const signing = store.sign('A');
        await store.flush();
        await store.edit('A', { photos: ['last'] });
        store.setPhotoImport(null);
        await signing;
        expect(store.get('A')).toMatchObject({ status: 'signed', photos: ['last'] });
    });
});
