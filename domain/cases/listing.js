import { foldText } from '../text.js';
import { TEXT_FIELDS } from './fields.js';

const MAX_SUGGESTIONS = 4;

/** A filter holds name keys, or null for "all". */
export const NO_FILTER = { client: null, job: null };

const tidy = (name) => name.trim().replace(/\s+/g, ' ');

/** Makes "Officina Rossi" and "officina  rossi " one name. */
export const nameKey = (name) => foldText(tidy(name));

/** All that the list needs of a case to order and filter it. */
export const listingRow = ({ id, date, createdAt, client, job }) => ({
    id,
    order: date + createdAt,
    names: { client: tidy(client), job: tidy(job) },
    client: nameKey(client),
    job: nameKey(job),
});

const compareText = (a, b) => (a < b ? -1 : Number(a > b));

export const newestFirst = (rows) => [...rows].sort((a, b) => compareText(b.order, a.order));

/** Each name once, in alphabetical order, spelt as in its oldest case. */
function optionsOf(rows, field) {
    const names = new Map();
    rows.forEach((row) => row[field] && names.set(row[field], row.names[field]));
    return [...names.keys()].sort().map((key) => ({ key, name: names.get(key) }));
}

function narrow(rows, field, key) {
    const options = optionsOf(rows, field);
    const chosen = options.find((option) => option.key === key) ?? null;
    return { options, chosen, rows: chosen ? rows.filter((row) => row[field] === key) : rows };
}

/** The rows that pass a client and then a job, with the choices for each. A name that no case bears is ignored. */
export function filterListing(rows, filter) {
    const byClient = narrow(rows, 'client', filter.client);
    const byJob = byClient.chosen ? narrow(byClient.rows, 'job', filter.job) : { options: [], chosen: null, rows };
    return {
        rows: byJob.rows,
        clients: byClient.options,
        client: byClient.chosen,
        jobs: byJob.options,
        job: byJob.chosen,
    };
}

/**
 * What earlier cases, given newest first, offer a new one. Each case is folded once, so typing stays quick.
 * `valuesFor` stops offering once the field holds one of its values.
 */
export function createSuggester(records) {
    const byClient = new Map();
    records.forEach((record) => {
        const key = nameKey(record.client);
        if (!byClient.has(key)) byClient.set(key, []);
        byClient.get(key).push(record);
    });
    const ofClient = (draft) => (draft.client.trim() && byClient.get(nameKey(draft.client))) || [];

    const valueLists = new WeakMap();
    function distinctValues(source, field) {
        const lists = valueLists.get(source) ?? valueLists.set(source, {}).get(source);
        lists[field] ??= [...new Set(source.map((record) => record[field]))]
            .map((value) => ({ key: nameKey(value), name: tidy(value) }))
            .filter(({ key }) => key);
        return lists[field];
    }

    return {
        valuesFor(field, draft) {
            const own = field === 'client' ? [] : distinctValues(ofClient(draft), field);
            const others = TEXT_FIELDS[field].suggest === 'all' ? distinctValues(records, field) : [];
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
            ofClient(draft).find((record) => record.site.trim() && nameKey(record.job) === nameKey(job))?.site ?? '',
    };
}
