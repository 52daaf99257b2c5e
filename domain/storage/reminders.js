import { translatorFor } from '../../locales/index.js';
import { dayAtHour, dayOf, displayDay } from '../dates.js';
import { daysBetween } from './calendar.js';
import { scheduleOf } from './deadlines.js';

const REMINDER_HOUR = 9;

/** Android holds 50 pending reminders and iOS 64. */
export const MAX_PENDING = 50;

const DISTANT_DAYS = 60;

/** Whether a reminder is so far off that the app may go unused for months before it. */
export const hasDistantReminder = (areas, today) =>
    areas.some((area) => daysBetween(today, scheduleOf(area).due) > DISTANT_DAYS);

/**
 * The nearest reminders from today on, as `{ id, timestamp, title, body }`. They show on a locked screen, so they
 * carry the area's name and its due date and nothing else. Today's stays in the plan after its hour, because Android
 * may deliver it late and must not have it cancelled first.
 */
export function plannedReminders(areas, now, language) {
    const t = translatorFor(language);
    const today = dayOf(now);
    return areas
        .flatMap((area) => {
            const { due, reminderDays } = scheduleOf(area);
            return reminderDays.map((day, index) => ({ id: area.notificationIds[index], name: area.name, day, due }));
        })
        .filter(({ day }) => day >= today)
        .sort((a, b) => (a.day < b.day ? -1 : Number(a.day > b.day)))
        .slice(0, MAX_PENDING)
        .map(({ id, name, day, due }) => ({
            id,
            timestamp: dayAtHour(day, REMINDER_HOUR).getTime(),
            title: name,
            body: t(day === due ? 'storage.reminder.today' : 'storage.reminder.ahead', { due: displayDay(due) }),
        }));
}
