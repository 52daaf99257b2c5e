import { Big } from 'big.js';
import { nanoid } from 'nanoid/non-secure';
import * as v from 'valibot';
import { editableNumber, parseNumber } from '../numbers.js';
import { addMonths } from './calendar.js';
import { scheduleOf } from './deadlines.js';

export const AREA_KINDS = ['ordinary', 'soil', 'infectious'];
export const AREA_MODES = ['time', 'volume'];
export const MAX_NAME_LENGTH = 80;
const LITRES_PER_M3 = 1000;

const FIRST_START = '2000-01-01';
const MAX_QUANTITY = 1000000;
const ALL_DECIMALS = 14;

const volumeSchema = v.pipe(v.number(), v.minValue(0));

export const areasSchema = v.array(
    v.pipe(
        v.object({
            id: v.string(),
            name: v.string(),
            kind: v.picklist(AREA_KINDS),
            mode: v.picklist(AREA_MODES),
            startDate: v.pipe(v.string(), v.isoDate()),
            totalM3: volumeSchema,
            hazardousM3: volumeSchema,
            notificationIds: v.array(v.string()),
        }),
        v.check((area) => area.notificationIds.length === scheduleOf(area).reminderDays.length),
    ),
);

/** Format 1 had no reminder on a due date that falls after day 90. */
export const withDueDayReminders = (areas) =>
    areas.map((area) => {
        const ids = area.notificationIds;
        return ids.length === 3 && scheduleOf(area).reminderDays.length === 4
            ? { ...area, notificationIds: [...ids, `${ids[2]}-due`] }
            : area;
    });

/** The quantities that an area's rule depends on. Time mode has no volume limit, so it asks for none. */
export function quantityFields({ kind, mode }) {
    if (kind === 'infectious') return ['litres'];
    return mode === 'volume' ? ['totalM3', 'hazardousM3'] : [];
}

export const emptyAreaForm = (today) => ({
    id: nanoid(),
    name: '',
    kind: 'ordinary',
    mode: 'time',
    startDate: today,
    totalM3: '',
    hazardousM3: '',
    litres: '',
});

export function formOfArea(area, language) {
    const { id, name, kind, mode, startDate } = area;
    const quantities = { ...area, litres: Big(area.totalM3).times(LITRES_PER_M3).toNumber() };
    const texts = quantityFields(area).map((field) => [
        field,
        editableNumber(quantities[field], language, ALL_DECIMALS),
    ]);
    return { ...emptyAreaForm(startDate), id, name, kind, mode, ...Object.fromEntries(texts) };
}

function startProblem(startDate, today) {
    if (!startDate) return { error: 'startMissing' };
    return startDate < FIRST_START || startDate > addMonths(today, 12) ? { error: 'startRange' } : null;
}

function readQuantity(field, text, language) {
    if (field === 'hazardousM3' && text.trim() === '') return { value: 0 };
    const parsed = parseNumber(text, language);
    if (parsed.value > MAX_QUANTITY) return { error: 'quantityTooLarge' };
    // Zero would pass for "under 200 litres", and turn 5 days into 30.
    return field === 'litres' && parsed.value === 0 ? { error: 'litresZero' } : parsed;
}

function volumesOf({ litres, totalM3 = 0, hazardousM3 = 0 }) {
    if (litres === undefined) return { totalM3, hazardousM3 };
    const m3 = Big(litres).div(LITRES_PER_M3).toNumber();
    return { totalM3: m3, hazardousM3: m3 };
}

/**
 * `{ area }`, or `{ problems }` by field, each an `{ error }`.
 * The area gets new reminder ids each time, so that an edit leaves none of the old reminders in place.
 */
export function readAreaForm(form, today, language) {
    const name = form.name.trim().replace(/\s+/g, ' ');
    const problems = { name: name ? null : { error: 'nameMissing' }, startDate: startProblem(form.startDate, today) };
    const quantities = {};
    for (const field of quantityFields(form)) {
        const read = readQuantity(field, form[field], language);
        if (read.value === undefined) problems[field] = read;
        else quantities[field] = read.value;
    }
    if (quantities.hazardousM3 > quantities.totalM3) problems.hazardousM3 = { error: 'hazardousOverTotal' };
    if (Object.values(problems).some(Boolean)) return { problems };

    const { id, kind, startDate } = form;
    const area = {
        id,
        name,
        kind,
        mode: kind === 'infectious' ? 'time' : form.mode,
        startDate,
        ...volumesOf(quantities),
    };
    return { area: { ...area, notificationIds: scheduleOf(area).reminderDays.map(() => nanoid()) } };
}

export const withoutArea = (areas, id) => areas.filter((area) => area.id !== id);

export const withArea = (areas, area) => [...withoutArea(areas, area.id), area];
