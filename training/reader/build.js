import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { storeTermTable } from '../../domain/classifier/termTable.js';

async function fitInThread(...workerData) {
    const [member] = await once(new Worker(new URL('worker.js', import.meta.url), { workerData }), 'message');
    return member;
}

/** Trains one network for each seed, side by side, and returns the weights that `openReader` reads. */
export async function buildReader(data, settings) {
    const members = await Promise.all(settings.seeds.map((seed) => fitInThread(data, settings, seed)));
    return {
        sizes: settings.sizes,
        terms: storeTermTable(members[0].vectors.keys(), (key) =>
            members.flatMap(({ vectors }) => [...vectors.get(key)]),
        ),
        members: members.map(({ layers }) => layers),
    };
}
