import notifee, { AuthorizationStatus, TriggerType } from '@notifee/react-native';
import pLimit from 'p-limit';
import { Platform } from 'react-native';
import { escapeHtml } from '../domain/documents/html.js';

const CHANNEL_ID = 'storage-deadlines';
// Notifee throws for a time that has passed, even by the moment that the call takes.
const LEAD_MS = 1000;

// Android reads a notification's text as HTML.
const asShown = (text) => (Platform.OS === 'android' ? escapeHtml(text) : text);

const notificationOf = ({ id, title, body }) => ({
    id,
    title: asShown(title),
    body: asShown(body),
    android: { channelId: CHANNEL_ID, smallIcon: 'reminder_icon', pressAction: { id: 'default' } },
    ios: { sound: 'default' },
});

async function mayNotify() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    return authorizationStatus >= AuthorizationStatus.AUTHORIZED && !(await notifee.isChannelBlocked(CHANNEL_ID));
}

async function reconcile(reminders, channelName) {
    const pending = (await notifee.getTriggerNotifications()).map(({ notification }) => notification);
    const stale = pending.map(({ id }) => id).filter((id) => !reminders.some((reminder) => reminder.id === id));
    if (stale.length > 0) await notifee.cancelTriggerNotifications(stale);

    await notifee.createChannel({ id: CHANNEL_ID, name: channelName });
    if (!(await mayNotify())) return 'denied';
    for (const reminder of reminders) {
        const { timestamp } = reminder;
        const notification = notificationOf(reminder);
        // The body differs after a change of language; the same id then replaces the pending one.
        const isPending = pending.some(({ id, body }) => id === notification.id && body === notification.body);
        if (isPending || timestamp <= Date.now() + LEAD_MS) continue;
        // No `alarmManager`: Android drops an exact alarm silently when it lacks that permission.
        await notifee.createTriggerNotification(notification, { type: TriggerType.TIMESTAMP, timestamp });
    }
    return 'allowed';
}

const inTurn = pLimit(1);

/**
 * Makes the device's pending reminders match `reminders`, one call at a time, touching only those that differ.
 * Resolves to `allowed` or `denied`. The web twin gives `unsupported`.
 */
export const syncReminders = (reminders, channelName) => inTurn(reconcile, reminders, channelName);

/** Shows the system's question, if the user has not answered it yet. */
export const askToNotify = () => notifee.requestPermission();

/** Notifee expects a handler for events that arrive with the app closed. A tap only has to open the app. */
export const acceptBackgroundEvents = () => notifee.onBackgroundEvent(async () => undefined);

/** From version 12, Android stops the reminders of an app that has not been opened for a few months. */
export const pausesUnusedApps = () => Platform.OS === 'android' && Platform.Version >= 31;
