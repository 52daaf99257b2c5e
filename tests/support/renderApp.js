import AsyncStorage from '@react-native-async-storage/async-storage';
import { createNavigationContainerRef } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import App from '../../App';
import { ROUTES, TABS_ROUTE } from '../../navigation/routes';
import { storedPairs } from './stored';

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1180, height: 820 };

export function resize(size) {
    const metrics = { ...size, scale: 2, fontScale: 1 };
    act(() => Dimensions.set({ window: metrics, screen: metrics }));
}

/** Lets storage calls, transitions and overlays finish. */
export const settle = (ms = 1000) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function press(name, role = 'button') {
    fireEvent.press(screen.getByRole(role, { name }));
    await settle();
}

export async function type(label, text) {
    fireEvent.changeText(screen.getByLabelText(label), text);
    await settle();
}

/** Starts the whole app on fake timers, set to `now` if given. With `keepStorage` it is a relaunch. */
export async function renderApp({
    route,
    params,
    language = 'en',
    subscribed = true,
    records,
    keepStorage,
    now,
    size = PHONE,
} = {}) {
    jest.useFakeTimers({ now });
    resize(size);
    if (!keepStorage) {
        await AsyncStorage.clear();
        await AsyncStorage.multiSet(storedPairs({ language, subscribed, records }));
    }
    const navigationRef = createNavigationContainerRef();
    render(<App navigationRef={navigationRef} />);
    await settle();
    await settle();

    async function goTo(name, routeParams) {
        const target = ROUTES[name].icon ? [TABS_ROUTE, { screen: name }, { pop: true }] : [name, routeParams];
        act(() => navigationRef.navigate(...target));
        await settle();
    }
    if (route) await goTo(route, params);
    return { goTo, navigationRef };
}
