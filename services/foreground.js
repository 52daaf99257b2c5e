import { AppState } from 'react-native';

/** Calls back each time the app returns to the foreground. Returns the function that stops it. */
export function onForeground(callback) {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && callback());
    return () => subscription.remove();
}
