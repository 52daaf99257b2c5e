const twoDigits = (number) => String(number).padStart(2, '0');

/** The local calendar day of a moment, as "2027-01-06". Days are stored in this form. */
export const dayOf = (moment) => {
    const date = new Date(moment);
    return `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;
};

/** A stored day at a local hour. `new Date('2027-01-06')` would read it as UTC. */
export const dayAtHour = (day, hour) => {
    const [year, month, date] = day.split('-').map(Number);
    return new Date(year, month - 1, date, hour);
};

/** "06/01/2027": Italian and British readers share this order. */
export const displayDay = (day) => day.split('-').reverse().join('/');

/** "06/01/2027 14:05", in local time. */
export const displayMoment = (moment) => {
    const date = new Date(moment);
    return `${displayDay(dayOf(date))} ${twoDigits(date.getHours())}:${twoDigits(date.getMinutes())}`;
};
