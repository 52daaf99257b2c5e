import { foldText } from '../text.js';
import { TEXT_FIELDS } from './fields.js';

const MAX_SUGGESTIONS = 4;

/** A filter holds name keys, or null for "all". */
export const NO_FILTER = { client: null, job: null };

const tidy = (name) => name.trim().replace(/\s+/g, ' ');

/** Makes "Officina Rossi" and "officina  rossi " one name. */
export const nameKey = (name) => foldText(tidy(name));

/** All that the list needs of a case to order and filter it. */
export const listingRow = ({ id, date, createdAt, client, job, revisions }) => ({
    id,
    order: date + createdAt,
    signedAt: revisions[revisions.length - 1]?.signedAt,
    names: { client: tidy(client), job: tidy(job) },
    client: nameKey(client),
    job: nameKey(job),
});

const compareText = (a, b) => (a < b ? -1 : Number(a > b));

export const newestFirst = (rows) => [...rows].sort((a, b) => compareText(b.order, a.order));

function groupedBy(items, keyOf) {
    const groups = new Map();
    for (const item of items) {
        const key = keyOf(item);
        if (!groups.has(key)) groups.set(key, []);
        groups.get(key).push(item);
    }
    return groups;
}

/** `{ key, name, rows }` for each client or job, in alphabetical order, spelt as in its oldest case. */
export function namesIn(rows, field) {
    const groups = groupedBy(rows, (row) => row[field]);
    groups.delete('');
    return [...groups.keys()].sort().map((key) => {
        const own = groups.get(key);
        return { key, name: own[own.length - 1].names[field], rows: own };
    });
}

/**
 * The rows that pass a client and then a job, with the choices for each. `clients` is `namesIn(rows, 'client')`.
 * A name that no case bears any longer is ignored.
 */
export function filterListing(rows, clients, filter) {
    const client = clients.find(({ key }) => key === filter.client);
    const jobs = client ? namesIn(client.rows, 'job') : [];
    const job = jobs.find(({ key }) => key === filter.job);
    const names = [client, job].filter(Boolean).map(({ name }) => name);
    return { rows: (job ?? client)?.rows ?? rows, clients, client, jobs, job, names };
}

/**
 * What earlier cases, given newest first, offer a new one. Each case is folded once, so typing stays quick.
 * `valuesFor` stops offering once the field holds one of its values.
 */
export function createSuggester(cases) {
    const byClient = groupedBy(cases, (wasteCase) => nameKey(wasteCase.client));
    const ofClient = (draft) => (draft.client.trim() && byClient.get(nameKey(draft.client))) || [];

    const valueLists = new WeakMap();
    function distinctValues(source, field) {
        const lists = valueLists.get(source) ?? valueLists.set(source, {}).get(source);
        lists[field] ??= [...new Set(source.map((wasteCase) => wasteCase[field]))]
            .map((value) => ({ key: nameKey(value), name: tidy(value) }))
            .filter(({ key }) => key);
        return lists[field];
    }

    return {
        valuesFor(field, draft) {
            const own = field === 'client' ? [] : distinctValues(ofClient(draft), field);
            const others = TEXT_FIELDS[field].suggest === 'all' ? distinctValues(cases, field) : [];
            const typed = nameKey(draft[field]);
            const matches = [...own, ...others].filter(({ key }) => key.includes(typed));
            if (matches.some(({ key }) => key === typed)) return [];
            const names = new Map();
            for (const { key, name } of matches) {
                if (names.size < MAX_SUGGESTIONS && !names.has(key)) names.set(key, name);
            }
            return [...names.values()];
        },
        /** Where this client's job last took place, or "". */
        siteOf: (job, draft) =>
            ofClient(draft).find((wasteCase) => wasteCase.site.trim() && nameKey(wasteCase.job) === nameKey(job))
                ?.site ?? '',
    };
}
