import { createContext, useContext, useEffect, useReducer } from 'react';

const CountContext = createContext(0);
const AddContext = createContext(null);

export const InSheetContext = createContext(false);

export const OverlaysProvider = ({ children }) => {
    const [count, add] = useReducer((open, change) => open + change, 0);
    return (
        <AddContext value={add}>
            <CountContext value={count}>{children}</CountContext>
        </AddContext>
    );
};

/** Counts an overlay as open for as long as it is `visible`. */
export function useCountedOverlay(visible) {
    const add = useContext(AddContext);
    useEffect(() => {
        if (!visible) return undefined;
        add(1);
        return () => add(-1);
    }, [visible, add]);
}

export const useHasOpenOverlay = () => useContext(CountContext) > 0;
