import { nameKey, tidyName } from './names.js';
import { replacedIds, reviewDayOf } from './renewal.js';

/** `client` and `job` are name keys, or null for "all". */
export const NO_FILTER = { client: null, job: null, query: '', isDue: false };

/** All that the list needs of a case to order and filter it. */
export function listingRow(wasteCase) {
    const { id, date, createdAt, client, job, revisions, renews, isDiscontinued } = wasteCase;
    return {
        id,
        order: date + createdAt,
        signedAt: revisions[revisions.length - 1]?.signedAt,
        reviewDay: isDiscontinued ? null : reviewDayOf(wasteCase),
        renews,
        names: { client: tidyName(client), job: tidyName(job) },
        client: nameKey(client),
        job: nameKey(job),
    };
}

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

/** The ids of a case's job, oldest first, without the sheets that a renewal has replaced. */
export function jobIdsOf(rows, caseId) {
    const own = rows.find(({ id }) => id === caseId);
    const replaced = replacedIds(rows);
    const isMember = ({ id, client, job }) => client === own.client && job === own.job && !replaced.has(id);
    return own
        ? rows
              .filter(isMember)
              .map(({ id }) => id)
              .reverse()
        : [];
}
