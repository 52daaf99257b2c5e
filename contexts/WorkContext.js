import pLimit from 'p-limit';
import { createContext, useContext, useState } from 'react';
import { safeParse } from 'valibot';
import { createStore } from 'zustand';
import { i18n } from '../locales';
import { readRecord, removeRecord, writeRecord } from '../services/records';
import { useFeedback } from './FeedbackContext';

const WorkContext = createContext(null);

/** `{ value }` by name, or `{}` for no work. A change shows at once, and quick changes share one write. */
function createWorkStore(notify) {
    const store = createStore(() => ({}));
    const inTurn = pLimit(1);
    const written = new Map();
    let isFailing = false;

    async function write(name) {
        const work = store.getState()[name];
        if (written.get(name) === work) return;
        try {
            await ('value' in work ? writeRecord(`work:${name}`, work.value) : removeRecord(`work:${name}`));
            written.set(name, work);
            isFailing = false;
        } catch {
            if (!isFailing) notify(i18n.t('common.storage.write'));
            isFailing = true;
        }
    }

    return {
        ...store,
        /** Work that cannot be read, or no longer fits its screen, starts afresh. */
        async load(name, schema) {
            if (store.getState()[name]) return;
            const stored = await readRecord(`work:${name}`).catch(() => null);
            const parsed = stored !== null && safeParse(schema, stored);
            if (!store.getState()[name]) store.setState({ [name]: parsed.success ? { value: parsed.output } : {} });
        },
        keep(name, work) {
            store.setState({ [name]: work });
            return inTurn(write, name);
        },
    };
}

export const WorkProvider = ({ children }) => {
    const { notify } = useFeedback();
    const [store] = useState(() => createWorkStore(notify));
    return <WorkContext value={store}>{children}</WorkContext>;
};

/** Screens use it through `useKeptWork`. */
export const useWorkStore = () => useContext(WorkContext);
