import { nanoid } from 'nanoid/non-secure';
import { translatorFor } from '../../locales/index.js';
import { isByMass, readUnit, toMgPerKg } from '../lab/unit.js';
import { readValue } from '../lab/value.js';
import { editableNumber } from '../numbers.js';
import { WHOLE_MG_KG } from './engine.js';

export const ROW_UNITS = ['mg/kg', '%', 'g/kg', 'µg/kg', 'ng/kg', 'mg/l', 'µg/l'];
export const ROW_BASES = ['asReceived', 'dry', 'eluate'];

const MAX_DECIMALS = 14;
const BELOW = /^\s*(<=?|≤)\s*/;
const UNIT_AFTER_NUMBER = /^(.*\d)\s*([^\d\s±].*)$/;

/** One result of a draft. `name` is the laboratory's own wording, and `substance` the technician's choice, if any. */
export const newRow = (fields) => ({
    id: nanoid(10),
    parameterId: null,
    name: '',
    text: '',
    unit: 'mg/kg',
    basis: 'asReceived',
    substance: null,
    reason: null,
    ...fields,
});

export const isBelowLimit = (text) => BELOW.test(text);

/** "0,5" becomes "<0,5" and back: a phone's number pad has no such key. */
export const toggleBelowLimit = (text) => (isBelowLimit(text) ? text.replace(BELOW, '') : `<${text.trim()}`);

/** The fields that a typed text sets. A unit pasted after the number replaces the chosen one, and so does its basis. */
export function fieldsFromText(text) {
    const [, number, rest] = UNIT_AFTER_NUMBER.exec(text.trim()) ?? [];
    const read = rest && !number.includes('±') ? readUnit(rest) : null;
    if (!read || !ROW_UNITS.includes(read.unit)) return { text };
    return { text: number, unit: read.unit, ...(read.basis && { basis: read.basis }) };
}

/** A reading as text that `readRow` reads back the same. */
export function resultText({ value, sign = '=', uncertainty }, language) {
    if (value === null) return translatorFor(language)(sign === '>' ? 'hazard.row.present' : 'hazard.row.notDetected');
    const number = (figure) => editableNumber(figure, language, MAX_DECIMALS);
    return (sign === '=' ? '' : sign) + number(value) + (uncertainty ? ` ± ${number(uncertainty)}` : '');
}

/** A row from a report, a note or a saved assessment, ready to edit. */
export const editableRow = ({ parameterId, name = '', unit, basis, ...reading }, language) =>
    newRow({ parameterId, name, unit, basis: basis ?? 'asReceived', text: resultText(reading, language) });

export const isBlank = ({ text }) => text.trim() === '';

/** "0," is no number, but its next digit is probably on the way. */
export const awaitsDecimals = ({ text }) => /\d[.,]$/.test(text);

/** Gives `{ value, sign, uncertainty? }`, or `{ error }`. In Italian a comma is always the decimal mark. */
export function readRow({ text, unit }, language) {
    if (text.replace(BELOW, '') === '') return { error: 'empty' };
    const reading = readValue(text, language === 'it' && text.includes(',') ? ',' : undefined);
    const isOverWhole = reading.value && isByMass(unit) && toMgPerKg(reading.value, unit) > WHOLE_MG_KG;
    return isOverWhole ? { error: 'overWhole' } : reading;
}
