import * as fc from 'fast-check';
import { is } from 'valibot';
import { dayOf } from '../../../domain/dates.js';
import { areasSchema, emptyAreaForm, formOfArea, readAreaForm } from '../../../domain/storage/area.js';
import { addDays, daysBetween } from '../../../domain/storage/calendar.js';
import { scheduleOf, standingsOn } from '../../../domain/storage/deadlines.js';
import { MAX_PENDING, plannedReminders } from '../../../domain/storage/reminders.js';
import { areaFrom } from '../../support/areas.js';

const TIME = { mode: 'time' };
const VOLUME = { mode: 'volume', totalM3: '12,5', hazardousM3: '0' };
const infectious = (litres) => ({ kind: 'infectious', litres });
const FORMS = [TIME, VOLUME, { ...VOLUME, kind: 'soil' }, infectious('1,1250'), infectious('200')];

describe('due dates', () => {
    test.each([
        ['2027-01-06', TIME, '2027-04-06', ['2027-03-07', '2027-03-27', '2027-04-06']],
        ['2027-02-01', TIME, '2027-05-01', ['2027-04-02', '2027-04-22', '2027-05-01']],
        ['2027-01-31', TIME, '2027-04-30', ['2027-04-01', '2027-04-21', '2027-04-30']],
        ['2026-11-30', TIME, '2027-02-28', ['2027-01-29', '2027-02-18', '2027-02-28']],
        ['2027-11-30', TIME, '2028-02-29', ['2028-01-29', '2028-02-18', '2028-02-28', '2028-02-29']],
        ['2027-07-01', { kind: 'soil' }, '2027-10-01', ['2027-08-30', '2027-09-19', '2027-09-29', '2027-10-01']],
        ['2027-01-06', VOLUME, '2028-01-06', ['2027-12-07', '2028-01-06']],
        ['2028-02-29', VOLUME, '2029-02-28', ['2029-01-29', '2029-02-28']],
        ['2027-12-29', infectious('200'), '2028-01-03', ['2028-01-02', '2028-01-03']],
        ['2027-01-31', infectious('199,9'), '2027-03-02', ['2027-02-25', '2027-03-01', '2027-03-02']],
    ])('from %s with %j is due on %s', (start, form, due, reminderDays) => {
        expect(scheduleOf(areaFrom(start, form))).toMatchObject({ due, reminderDays });
    });

    test('from any day, reminders fall at 09:00 on distinct days after the start and by the due date', () => {
        fc.assert(
            fc.property(fc.nat(3000), fc.constantFrom(...FORMS), (offset, form) => {
                const start = addDays('2026-01-01', offset);
                const area = areaFrom(start, form);
                const { due, reminderDays } = scheduleOf(area);
                const times = plannedReminders([area], Date.parse(start), 'it').map((one) => new Date(one.timestamp));
                expect(times.map(dayOf)).toEqual([...new Set(reminderDays)]);
                expect(reminderDays.at(-1)).toBe(due);
                expect(times.filter((time) => time.getHours() !== 9)).toEqual([]);
                expect(reminderDays.filter((day) => day <= start || day > due)).toEqual([]);
            }),
            { numRuns: 500 },
        );
    });

    test.each([
        ['2027-03-23', ['2027-03-27T08:00:00.000Z', '2027-03-28T07:00:00.000Z']],
        ['2027-10-26', ['2027-10-30T07:00:00.000Z', '2027-10-31T08:00:00.000Z']],
    ])("reminders from %s keep their hour across Italy's clock change", (start, moments) => {
        const area = areaFrom(start, infectious('300'));
        const plan = plannedReminders([area], Date.parse(start), 'it');
        expect(plan.map(({ timestamp }) => new Date(timestamp).toISOString())).toEqual(moments);
        expect(daysBetween(start, scheduleOf(area).due)).toBe(5);
    });

    test('the list puts overdue areas first, then full ones, and time mode has no volume limit', () => {
        const areas = [
            { ...areaFrom('2027-01-01', { name: 'later' }), totalM3: 500, hazardousM3: 500 },
            areaFrom('2027-01-01', { ...VOLUME, name: 'full', totalM3: '30' }),
            areaFrom('2026-10-10', { name: 'soon' }),
            areaFrom('2026-10-05', { name: 'overdue' }),
        ];
        expect(standingsOn(areas, '2027-01-06').map((one) => [one.area.name, one.daysLeft, one.breaches])).toEqual([
            ['overdue', -1, []],
            ['full', 360, ['total']],
            ['soon', 4, []],
            ['later', 85, []],
        ]);
    });
});

describe('reminders', () => {
    test('past days are skipped, and a reminder says only the name and the due date', () => {
        const area = areaFrom('2027-01-06');
        const plan = plannedReminders([area], new Date(2027, 2, 10).getTime(), 'en');
        expect(plan.map(({ id, title, body }) => [id, title, body])).toEqual([
            [area.notificationIds[1], 'North yard', 'Temporary storage is due on 06/04/2027.'],
            [area.notificationIds[2], 'North yard', 'Temporary storage is due today, 06/04/2027.'],
        ]);
    });

    test('only the nearest are planned when there are more than a phone holds', () => {
        const areas = Array.from({ length: 40 }, (_, index) => areaFrom(addDays('2027-02-15', -index)));
        const days = areas.flatMap((area) => scheduleOf(area).reminderDays).sort();
        const plan = plannedReminders(areas, Date.parse('2027-02-15'), 'en');
        expect(plan.map(({ timestamp }) => dayOf(timestamp))).toEqual(days.slice(0, MAX_PENDING));
    });
});

describe('the form', () => {
    test.each([
        [{ name: '  ' }, 'name', { error: 'nameMissing' }],
        [{ startDate: null }, 'startDate', { error: 'startMissing' }],
        [{ startDate: '0027-01-06' }, 'startDate', { error: 'startRange' }],
        [{ startDate: '2072-01-06' }, 'startDate', { error: 'startRange' }],
        [{ ...VOLUME, totalM3: '' }, 'totalM3', { error: 'empty' }],
        [{ ...VOLUME, hazardousM3: '-1' }, 'hazardousM3', { error: 'negative' }],
        [{ ...VOLUME, hazardousM3: '12,6' }, 'hazardousM3', { error: 'hazardousOverTotal' }],
        [{ ...VOLUME, totalM3: '1000001' }, 'totalM3', { error: 'quantityTooLarge' }],
        [infectious('0'), 'litres', { error: 'litresZero' }],
        [infectious('molti'), 'litres', { error: 'notANumber' }],
    ])('%j is refused at %s', (form, field, problem) => {
        const { area, problems } = readAreaForm(
            { ...emptyAreaForm('2027-01-06'), name: 'Yard', ...form },
            '2027-01-06',
        );
        expect([area, problems[field]]).toEqual([undefined, problem]);
    });

    test.each(FORMS)('%j reopens unchanged, and saves with new reminder ids', (form) => {
        const area = areaFrom('2027-01-06', form);
        const again = readAreaForm(formOfArea(area, 'it'), '2027-01-06').area;
        expect(is(areasSchema, [area])).toBe(true);
        expect({ ...again, notificationIds: area.notificationIds }).toEqual(area);
        expect(again.notificationIds.filter((id) => area.notificationIds.includes(id))).toEqual([]);
    });
});

test('an empty "of which hazardous" is none, and in Italian a comma is the decimal mark', () => {
    const form = { ...emptyAreaForm('2027-01-06'), name: 'Yard', mode: 'volume', totalM3: '12,480' };
    expect(readAreaForm(form, '2027-01-06', 'it').area).toMatchObject({ totalM3: 12.48, hazardousM3: 0 });
});
