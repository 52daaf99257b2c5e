import { useContext, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { FocusContext } from '../contexts/PaneContext';

/** The store as a screen hears it: silent while the screen is out of view, with one call when it returns. */
const heardInView = ({ getState, getInitialState, subscribe }, navigation) => ({
    getState,
    getInitialState,
    subscribe(listener) {
        const stops = [
            subscribe(() => navigation.isFocused() && listener()),
            navigation.addListener('focus', listener),
        ];
        return () => stops.forEach((stop) => stop());
    },
});

/** Part of a store's state, compared shallowly. A screen that is out of view catches up when it returns. */
export function useStoreInView(store, selector) {
    const navigation = useContext(FocusContext);
    const source = useMemo(() => (navigation ? heardInView(store, navigation) : store), [store, navigation]);
    return useStore(source, useShallow(selector));
}
