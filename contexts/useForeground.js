import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Calls a stable `callback` now, and each time the app returns to the foreground. */
export function useForeground(callback) {
    useEffect(() => {
        callback();
        const subscription = AppState.addEventListener('change', (state) => state === 'active' && callback());
        return () => subscription.remove();
    }, [callback]);
}
