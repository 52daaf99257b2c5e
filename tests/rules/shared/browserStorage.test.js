import * as idb from 'idb-keyval';
import { FAILURES, withRefusals } from '../../support/refusals.js';

jest.mock('idb-keyval', () => {
    const held = new Map();
    return {
        __esModule: true,
        held,
        createStore: () => null,
        get: async (key) => held.get(key),
        getMany: async (keys) => keys.map((key) => held.get(key)),
        setMany: async (entries) => entries.forEach(([key, text]) => held.set(key, text)),
        keys: async () => [...held.keys()],
    };
});

const { held } = jest.requireMock('idb-keyval');

const OLD = { 'waste:case:A': 'first', 'waste:case:B': 'second', 'waste:profile': 'third' };
const STORAGE_CALLS = {
    getItem(key) {
        return this[key];
    },
    removeItem(key) {
        delete this[key];
    },
};

function oldBrowser() {
    held.clear();
    globalThis.localStorage = Object.assign(Object.create(STORAGE_CALLS), OLD, { foreign: 'left alone' });
}

async function launchAndRead() {
    let keyValue;
    jest.isolateModules(() => {
        jest.doMock('idb-keyval', () => idb);
        ({ keyValue } = require('../../../services/keyValue.web.js'));
    });
    return Object.fromEntries(await keyValue.multiGet(await keyValue.getAllKeys()));
}

test.each(Object.entries(FAILURES))('the move out of localStorage loses nothing when %s', async (_how, refusing) => {
    const calls = [
        [idb, ['getMany', 'setMany']],
        [STORAGE_CALLS, ['getItem', 'removeItem']],
    ];
    oldBrowser();
    const count = await withRefusals(() => false, launchAndRead, calls);
    expect(count).toBeGreaterThanOrEqual(8);
    for (let call = 0; call < count; call++) {
        oldBrowser();
        await withRefusals(refusing(call), launchAndRead, calls);
        expect(await launchAndRead()).toEqual(OLD);
        expect(Object.keys(localStorage)).toEqual(['foreign']);
    }
});

test('what an old tab writes later is set aside, not put over the newer record', async () => {
    oldBrowser();
    held.set('waste:case:A', 'signed since');
    const stored = await launchAndRead();
    expect(stored['waste:case:A']).toBe('signed since');
    expect(Object.entries(stored)).toContainEqual([expect.stringMatching(/^waste:damaged:case:A:/), 'first']);
});
