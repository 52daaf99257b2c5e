import { addDays, addMonths, daysBetween } from './calendar.js';
import { breachedLimits } from './limits.js';

const SMALL_INFECTIOUS_M3 = 0.2;

const daysBefore =
    (...counts) =>
    ({ due }) =>
        counts.map((count) => addDays(due, -count));

// Each has its wording and legal source under `storage.rules`. `soon` is how many days ahead the list warns.
const RULES = {
    quarterly: {
        due: (start) => addMonths(start, 3),
        // Three months are 89 to 92 days, so day 90 can be the due date, or fall after it.
        remind: ({ start, due }) => [
            ...[60, 80, 90].map((count) => addDays(start, count)).filter((day) => day < due),
            due,
        ],
        soon: 14,
    },
    yearly: { due: (start) => addMonths(start, 12), remind: daysBefore(30, 0), soon: 30 },
    infectious: { due: (start) => addDays(start, 5), remind: daysBefore(1, 0), soon: 2 },
    smallInfectious: { due: (start) => addDays(start, 30), remind: daysBefore(5, 1, 0), soon: 5 },
};

function ruleOf({ kind, mode, totalM3 }) {
    if (kind === 'infectious') return totalM3 < SMALL_INFECTIOUS_M3 ? 'smallInfectious' : 'infectious';
    return mode === 'time' ? 'quarterly' : 'yearly';
}

/** The rule that governs an area, its last day of storage, and the days of its reminders in order. */
export function scheduleOf(area) {
    const rule = ruleOf(area);
    const due = RULES[rule].due(area.startDate);
    return { rule, due, reminderDays: RULES[rule].remind({ start: area.startDate, due }) };
}

function standingOf(area, today) {
    const schedule = scheduleOf(area);
    const daysLeft = daysBetween(today, schedule.due);
    return {
        ...schedule,
        area,
        daysLeft,
        isSoon: daysLeft <= RULES[schedule.rule].soon,
        breaches: area.mode === 'volume' ? breachedLimits(area.kind, area) : [],
    };
}

// A volume limit calls for removal today, whatever the due date.
const daysToAct = ({ breaches, daysLeft }) => (breaches.length > 0 ? Math.min(daysLeft, 0) : daysLeft);

/** Each area with its schedule, `daysLeft`, `isSoon` and `breaches`; the most urgent first. */
export const standingsOn = (areas, today) =>
    areas.map((area) => standingOf(area, today)).sort((a, b) => daysToAct(a) - daysToAct(b));
