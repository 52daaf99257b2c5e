import { translatorFor } from '../../locales/index.js';
import { displayCode } from '../catalogue/entries.js';
import { displayDay } from '../dates.js';
import { hpsWith } from '../hazard/properties.js';
import { formatNumber, parseNumber } from '../numbers.js';
import { CHOICE_FIELDS, DAY_FIELDS, isFilled } from './fields.js';
import { declaredGrounds } from './hazardGrounds.js';

// Enough for any number that the parser accepts, so that a quantity is never rounded.
export const EXACT = { maxDecimals: 15 };

/** The quantity as `parseNumber` gives it. */
export const quantityOf = ({ quantity, quantityLanguage }) => parseNumber(quantity, quantityLanguage);

function quantityText(wasteCase, language) {
    const { quantity, unit } = wasteCase;
    const t = translatorFor(language);
    const { value, error } = quantityOf(wasteCase);
    if (error === 'empty') return '';
    const amount = error ? t('cases.unreadQuantity', { text: quantity.trim() }) : formatNumber(value, language, EXACT);
    return `${amount} ${t(`cases.units.${unit}`)}`;
}

/** A field as screens and documents show it, or "" when it is empty. */
export function fieldText(wasteCase, field, language) {
    const value = wasteCase[field];
    if (field === 'quantity') return quantityText(wasteCase, language);
    if (field === 'attachments') return value.map(({ name }) => name).join('\n');
    if (field === 'producerName') return value.trim() || wasteCase.client.trim();
    if (!value) return '';
    const t = translatorFor(language);
    if (field === 'bases') return value.map((basis) => t(`cases.bases.${basis}`)).join('; ');
    if (field in CHOICE_FIELDS) return t(`${CHOICE_FIELDS[field].labels}.${value}`);
    return DAY_FIELDS.includes(field) ? displayDay(value) : value.trim();
}

/** The declared grounds of hazard as `{ code, name }`. */
export function declaredHazards(wasteCase, language) {
    const t = translatorFor(language);
    return declaredGrounds(wasteCase).map((code) => ({
        code,
        name: t(code === 'POP' ? 'cases.popGround' : `hazard.names.${code}`),
    }));
}

/** Any answer of a case in a few words, or "" when it is empty. */
export function answerText(wasteCase, field, language) {
    const value = wasteCase[field];
    if (!isFilled(value) || ['classification', 'removedFinding'].includes(field)) return '';
    if (field === 'declaredHps') return value.join(', ');
    if (field === 'popGround') return 'POP';
    const t = translatorFor(language);
    if (field === 'assessment') return t('cases.calculation.title');
    const text = fieldText(wasteCase, field, language);
    return ['yes', 'no'].includes(value) ? `${t(`cases.fields.${field}`)}: ${text}` : text;
}

/** "Officina Rossi · Rifacimento copertura · 17 06 05*", as far as the case has them. */
export const caseName = ({ client, job, code }) =>
    [client.trim(), job.trim(), code && displayCode(code)].filter(Boolean).join(' · ');

/** What tells a copy from the case that it looks like, or "" for any other case. */
export function originNote({ isConflictCopy, copyOf, renews }, language) {
    const t = translatorFor(language);
    if (isConflictCopy) return t('cases.detail.conflictCopy');
    return copyOf ? t(renews ? 'cases.renewal.of' : 'cases.detail.copyOf', { reference: copyOf }) : '';
}

/** What a calculation found and what it left open, in a sentence or two. */
export function calculationSummary({ results, popExceeded }, language) {
    const t = translatorFor(language);
    const [triggered, open] = ['triggered', 'testNeeded'].map((outcome) => hpsWith(results, outcome).join(', '));
    return [
        triggered ? t('cases.calculation.triggered', { hps: triggered }) : t('cases.calculation.none'),
        open && t('cases.calculation.open', { hps: open }),
        popExceeded && t('cases.calculation.pop'),
    ]
        .filter(Boolean)
        .join(' ');
}
