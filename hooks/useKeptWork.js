import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useWorkStore } from '../contexts/WorkContext';

const valueOf = (work, initial) => (work && 'value' in work ? work.value : initial);

/**
 * State that outlives its screen, a lapse and a restart. `schema` and `initial` must be constants, and the value JSON.
 * Wait for `loaded` before showing it. A `name` that ends in `:<caseId>` is removed with that case.
 */
export function useKeptWork(name, schema, initial) {
    const store = useWorkStore();
    const work = useStore(store, (state) => state[name]);

    useEffect(() => {
        store.load(name, schema);
    }, [store, name, schema]);

    const actions = useMemo(
        () => ({
            setValue: (next) =>
                store.keep(name, {
                    value: typeof next === 'function' ? next(valueOf(store.getState()[name], initial)) : next,
                }),
            discard: () => store.keep(name, {}),
        }),
        [store, name, initial],
    );

    return { value: valueOf(work, initial), loaded: Boolean(work), ...actions };
}
