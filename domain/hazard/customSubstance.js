import { nanoid } from 'nanoid/non-secure';
import * as v from 'valibot';
import { editableNumber, parseNumber } from '../numbers.js';
import { substanceSchema } from './substance.js';

export const MAX_NAME_LENGTH = 120;
const MAX_M_FACTOR = 1e9;
const MAX_ELEMENT_FACTOR = 100;

export const customSubstancesSchema = v.array(substanceSchema);

/** The form's fields for a new substance, a custom one to edit, or a bundled one to copy. */
export const substanceFormOf = (source, language) => ({
    name: source?.name[language] ?? '',
    cas: source?.cas ?? '',
    classification: [...(source?.classification ?? []), ...(source?.indicative ?? [])],
    factor: source?.element ? editableNumber(source.element.factor, language) : '',
    mFactorAcute: String(source?.mFactorAcute ?? ''),
    mFactorChronic: String(source?.mFactorChronic ?? ''),
    pop: source?.pop ?? null,
});

/** The last digit of a CAS number checks the others, which catches most typing slips. */
function readCas(text) {
    if (text.trim() === '') return {};
    const match = /^([1-9]\d{1,6})(\d\d)(\d)$/.exec(text.replace(/[\s\u2010-\u2015-]/g, ''));
    if (!match) return { error: 'cas' };
    const [, first, second, check] = match;
    const sum = [...(first + second)].reverse().reduce((total, digit, index) => total + digit * (index + 1), 0);
    return sum % 10 === Number(check) ? { value: `${first}-${second}-${check}` } : { error: 'casCheckDigit' };
}

function readMFactor(text) {
    if (text.trim() === '') return {};
    const { value, readings } = parseNumber(text);
    // An M-factor is whole, so "1.000" can only be a thousand.
    const factor = readings ? Number(readings[0]) : value;
    return Number.isInteger(factor) && factor >= 1 && factor <= MAX_M_FACTOR ? { value: factor } : { error: 'mFactor' };
}

function readFactor(text, element) {
    if (!element) return {};
    const parsed = parseNumber(text);
    // No compound weighs a thousand times its element, so "2.469" can only be a decimal.
    const factor = parsed.readings ? parseNumber(parsed.readings[1]).value : parsed.value;
    return factor >= 1 && factor <= MAX_ELEMENT_FACTOR ? { value: factor } : { error: 'factor' };
}

function readName(text) {
    const name = text.trim().replace(/\s+/g, ' ');
    if (name === '') return { error: 'name' };
    return name.length > MAX_NAME_LENGTH ? { error: 'nameTooLong' } : { value: { it: name, en: name } };
}

/**
 * Gives `{ substance }`, or `{ errors }` by field.
 * A copy of a bundled substance keeps its element, with the factor that the form gives.
 */
export function readSubstanceForm(form, source) {
    const fields = {
        name: readName(form.name),
        cas: readCas(form.cas),
        classification:
            form.classification.length || form.pop || source?.element
                ? { value: form.classification }
                : { error: 'statements' },
        factor: readFactor(form.factor, source?.element),
        mFactorAcute: readMFactor(form.mFactorAcute),
        mFactorChronic: readMFactor(form.mFactorChronic),
    };
    const picked = (key) =>
        Object.fromEntries(Object.entries(fields).flatMap(([field, read]) => (read[key] ? [[field, read[key]]] : [])));

    const errors = picked('error');
    if (Object.keys(errors).length) return { errors };
    const { factor, ...values } = picked('value');
    return {
        substance: {
            id: source?.custom ? source.id : nanoid(),
            group: source?.group ?? 'other',
            hydrocarbonRole: source?.hydrocarbonRole,
            pop: form.pop ?? undefined,
            custom: true,
            element: source?.element && { ...source.element, factor },
            ...values,
        },
    };
}
