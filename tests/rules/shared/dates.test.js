import { dayAtHour, dayOf, displayDay, displayMoment } from '../../../domain/dates.js';

test('half past midnight in Italy belongs to the local day, not the UTC one', () => {
    expect(dayOf('2027-01-05T23:30:00Z')).toBe('2027-01-06');
    expect(displayMoment('2027-07-05T22:30:00Z')).toBe('06/07/2027 00:30');
});

test('a day keeps its date through a clock change', () => {
    expect(dayAtHour('2027-03-28', 9).toISOString()).toBe('2027-03-28T07:00:00.000Z');
    expect(displayDay('2027-03-28')).toBe('28/03/2027');
});
