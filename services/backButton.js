import { BackHandler } from 'react-native';

/** Takes over Android's Back. Returns the function that gives it back. */
export function onAndroidBack(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        listener();
        return true;
    });
    return () => subscription.remove();
}
