import { isFilled, JOB_FIELDS, TEXT_FIELDS } from './fields.js';
import { nameKey, tidyName } from './names.js';

const MAX_SUGGESTIONS = 4;

/** What earlier cases offer a new one. `rows` are their listing rows, newest first, and `get` finds a case by its id. */
export function createSuggester(rows, get) {
    const keys = new Map();
    const keyOf = (name) => keys.get(name) ?? keys.set(name, nameKey(name)).get(name);
    const rowsOf = (client) => (client ? rows.filter((row) => row.client === client) : []);

    function search(field, typed, client) {
        const sources = TEXT_FIELDS[field].suggest === 'all' ? [...rowsOf(client), ...rows] : rowsOf(client);
        const offers = new Map();
        for (const { id } of sources) {
            const value = get(id)?.[field];
            const key = value && keyOf(value);
            if (!key || !key.includes(typed)) continue;
            if (key === typed) return [];
            if (offers.size < MAX_SUGGESTIONS && !offers.has(key)) offers.set(key, { label: tidyName(value), id });
            // With nothing typed, no later value can be the very one in the field.
            if (offers.size === MAX_SUGGESTIONS && !typed) break;
        }
        return [...offers.values()];
    }

    /** With no client yet, the latest jobs of any client: one tap then gives both. */
    function latestJobs() {
        const jobs = new Map();
        for (const { id, client, job, names } of rows) {
            if (jobs.size === MAX_SUGGESTIONS) break;
            const key = `${client}\n${job}`;
            if (client && job && !jobs.has(key)) jobs.set(key, { label: `${names.job} · ${names.client}`, id });
        }
        return [...jobs.values()];
    }

    // Every field asks at every keystroke, and all but one ask what they asked before.
    const answers = new Map();

    return {
        /** `{ label, id }` for each offer, where `id` is the case that it comes from. None once the field holds one. */
        offersFor(field, draft) {
            const [typed, client] = [keyOf(draft[field]), field === 'client' ? '' : keyOf(draft.client)];
            const question = [field, typed, client].join('\n');
            if (!answers.has(question)) {
                answers.set(
                    question,
                    field === 'job' && !client && !typed ? latestJobs() : search(field, typed, client),
                );
            }
            return answers.get(question);
        },

        /** The changes that take an offer. A job also fills in those of its answers that are still empty. */
        taking(field, { label, id }, draft) {
            const source = get(id);
            if (field !== 'job' || !source) return { [field]: label };
            const wanted = JOB_FIELDS.filter((name) => name === 'job' || !isFilled(draft[name]));
            return Object.fromEntries(wanted.map((name) => [name, source[name]]));
        },
    };
}
