import { useEffect } from 'react';
import { onForeground } from '../services/foreground';

/** Calls a stable `callback` now, and each time the app returns to the foreground. */
export function useForeground(callback) {
    useEffect(() => {
        callback();
        return onForeground(callback);
    }, [callback]);
}
