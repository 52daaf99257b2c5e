// Calendar days are counted in UTC, where no clock change can add or drop one.
const DAY_MS = 24 * 60 * 60 * 1000;

const dayAt = (time) => new Date(time).toISOString().slice(0, 10);

export const addDays = (day, count) => dayAt(Date.parse(day) + count * DAY_MS);

/** The same date some months on, or that month's last day if it is too short. */
export function addMonths(day, count) {
    const [year, month, date] = day.split('-').map(Number);
    return dayAt(Math.min(Date.UTC(year, month - 1 + count, date), Date.UTC(year, month + count, 0)));
}

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;
