import notifee, { AuthorizationStatus } from '@notifee/react-native';
import validateChannel from '@notifee/react-native/dist/validators/validateAndroidChannel';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { AppState, Platform } from 'react-native';
import { dayOf } from '../../../domain/dates';
import { addDays } from '../../../domain/storage/calendar';
import { readRecord, writeRecord } from '../../../services/records';
import { areaFrom } from '../../support/areas';
import { press, renderApp, settle, type } from '../../support/renderApp';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openSettings: jest.fn(async () => {}) }));

// A stand-in for the phone's scheduler, behind notifee's own argument checks.
const pending = new Map();
const pendingDays = () => [...pending.values()].map(({ trigger }) => dayOf(trigger.timestamp)).sort();
let foregroundListeners;

function setPermission(authorizationStatus) {
    notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });
    notifee.requestPermission.mockResolvedValue({ authorizationStatus });
}

async function returnToApp() {
    act(() => foregroundListeners.forEach((listener) => listener('active')));
    await settle();
}

async function addArea(name) {
    await press('Add an area');
    await type('Area name', name);
    await press('Save');
}

const launch = (options) => renderApp({ now: new Date(2027, 0, 6, 12), ...options });
const openWith = (storageAreas) => launch({ route: 'Deadlines', records: { storageAreas } });

beforeEach(() => {
    jest.clearAllMocks();
    pending.clear();
    setPermission(AuthorizationStatus.AUTHORIZED);
    notifee.createChannel.mockImplementation(async (channel) => validateChannel(channel).id);
    notifee.getTriggerNotifications.mockImplementation(async () => [...pending.values()]);
    notifee.cancelTriggerNotifications.mockImplementation(async (ids) => ids.forEach((id) => pending.delete(id)));
    notifee.createTriggerNotification.mockImplementation(async (notification, trigger) => {
        pending.set(notification.id, {
            notification: validateNotification(notification),
            trigger: validateTrigger(trigger),
        });
    });
    foregroundListeners = new Set();
    AppState.addEventListener.mockImplementation((_event, listener) => {
        foregroundListeners.add(listener);
        return { remove: () => foregroundListeners.delete(listener) };
    });
});

test('acceptance check 12: with notifications denied, the banner shows and the area is saved', async () => {
    setPermission(AuthorizationStatus.DENIED);
    await openWith([]);
    expect(notifee.requestPermission).not.toHaveBeenCalled();
    await addArea('North yard');

    expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
    expect(screen.getByText('Due: 06/04/2027')).toBeOnTheScreen();
    expect(await readRecord('storageAreas')).toMatchObject([{ name: 'North yard', startDate: '2027-01-06' }]);
    expect(pending.size).toBe(0);

    await press('Open settings');
    expect(openSettings).toHaveBeenCalled();
    setPermission(AuthorizationStatus.AUTHORIZED);
    await returnToApp();
    expect(screen.queryByText('Notifications are off')).toBeNull();
    expect(pendingDays()).toEqual(['2027-03-07', '2027-03-27', '2027-04-06']);
});

test('a permission granted long after the first save still sets its reminders', async () => {
    let answer;
    setPermission(AuthorizationStatus.NOT_DETERMINED);
    notifee.requestPermission.mockReturnValue(new Promise((resolve) => (answer = resolve)));
    await openWith([]);
    await addArea('Rossi & <b>');
    setPermission(AuthorizationStatus.AUTHORIZED);
    answer();
    await settle();

    const [area] = await readRecord('storageAreas');
    expect([...pending.keys()]).toEqual(area.notificationIds);
    const { title } = pending.get(area.notificationIds[0]).notification;
    expect(title).toBe(Platform.OS === 'android' ? 'Rossi &amp; &lt;b&gt;' : 'Rossi & <b>');
});

test('an edit replaces the reminders, and a deletion cancels them', async () => {
    await openWith([areaFrom('2027-01-06')]);
    await press(/^North yard/);
    await press('By volume', 'radio');
    await press('Save');
    expect(screen.getByText('Enter a number.')).toBeOnTheScreen();
    expect(screen.getByText('Not saved. Check: Total volume.')).toBeOnTheScreen();
    await type('Total volume', '30');
    await press('Save');
    expect(screen.getByText('The 30 m³ total limit is reached')).toBeOnTheScreen();
    expect(pendingDays()).toEqual(['2027-12-07', '2028-01-06']);

    await press(/^North yard/);
    await press('Delete');
    await press('Delete the area');
    expect(screen.getByText('No storage areas yet')).toBeOnTheScreen();
    expect(pending.size).toBe(0);
});

test("a back-dated area skips its past reminders, this morning's included", async () => {
    await openWith([areaFrom(addDays('2027-01-06', -80))]);
    expect(pendingDays()).toEqual(['2027-01-16', '2027-01-18']);
    expect(screen.queryByText('Reminders could not be set')).toBeNull();
});

test('launch sets the nearest 50, a return changes nothing, and a later one tops up', async () => {
    await launch({ records: { storageAreas: Array.from({ length: 20 }, () => areaFrom('2027-01-06')) } });
    await returnToApp();
    expect(pending.size).toBe(50);
    expect(notifee.createTriggerNotification).toHaveBeenCalledTimes(50);

    jest.setSystemTime(new Date(2027, 2, 8));
    await returnToApp();
    expect(pendingDays()).toEqual([...Array(20).fill('2027-03-27'), ...Array(20).fill('2027-04-06')]);
});

test('a change of language rewords the pending reminders, and a damaged record cancels none', async () => {
    await openWith([areaFrom('2027-01-06')]);
    screen.unmount();
    await writeRecord('language', 'it');
    await launch({ keepStorage: true });
    expect([...pending.values()].map(({ notification }) => notification.body.slice(0, 11))).toEqual(
        Array(3).fill('Il deposito'),
    );

    screen.unmount();
    await AsyncStorage.setItem('waste:storageAreas', '{');
    await launch({ route: 'Deadlines', keepStorage: true });
    expect(screen.getByText(/danneggiati/)).toBeOnTheScreen();
    expect(pending.size).toBe(3);
});

test('a refused reminder is shown and can be tried again', async () => {
    notifee.createTriggerNotification.mockRejectedValueOnce(new Error('refused'));
    await openWith([areaFrom('2027-01-06')]);
    expect(screen.getByText('Reminders could not be set')).toBeOnTheScreen();
    await press('Try again');
    expect(pending.size).toBe(3);
});

test('a failed save keeps what was typed', async () => {
    await openWith([]);
    await press('Add an area');
    await type('Area name', 'North yard');
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('full'));
    await press('Save');
    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Area name', { includeHiddenElements: true }).props.value).toBe('North yard');
    expect(pending.size).toBe(0);
});

test('"due today" becomes overdue at midnight, with the app open', async () => {
    await launch({
        route: 'Deadlines',
        now: new Date(2027, 0, 6, 23, 59),
        records: { storageAreas: [areaFrom('2026-10-06')] },
    });
    expect(screen.getByText(/^Due today/)).toBeOnTheScreen();
    await settle(70_000);
    expect(screen.queryByText(/^Due today/)).toBeNull();
    expect(screen.getByText(/overdue/i)).toBeOnTheScreen();
});

test('an area of format 1 that is due on day 92 gains a reminder on that day', async () => {
    const area = { ...areaFrom('2026-10-20'), notificationIds: ['a', 'b', 'c'] };
    await AsyncStorage.clear();
    await AsyncStorage.setItem('waste:storageAreas', JSON.stringify({ format: 1, data: [area] }));
    await launch({ keepStorage: true });
    expect(pendingDays()).toEqual(['2027-01-08', '2027-01-18', '2027-01-20']);
});

test('Android 12 and later lead to the setting that keeps a distant reminder alive', async () => {
    const version = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
    await openWith([areaFrom('2026-10-20')]);
    expect(screen.queryByText('Android may stop distant reminders')).toBeNull();

    await addArea('Yard');
    expect(screen.queryAllByRole('button', { name: 'Open settings' })).toHaveLength(Platform.OS === 'android' ? 1 : 0);
    version.mockRestore();
});
