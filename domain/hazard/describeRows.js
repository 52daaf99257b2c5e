import { Big } from 'big.js';
import { translatorFor } from '../../locales/index.js';
import { nameKey } from '../lab/nameKey.js';
import { parameterById } from '../lab/parameters.js';
import { foldText } from '../text.js';
import { inCurrentShape } from './formatOne.js';
import { defaultSubstance, symbolOf } from './library.js';
import { roleOf } from './roles.js';
import { classificationText, exactNumber, mgKgText, roundedNumber } from './wording.js';

/** The laboratory's own wording, or else the app's. Takes a row of a draft or of an assessment. */
export const rowName = ({ name, label, parameterId, substance }, language) =>
    name || (label ?? parameterById(parameterId)?.name ?? substance.name)[language];

/** "mg/kg s.s." */
export const unitText = ({ unit, basis }, language) =>
    [unit, basis !== 'asReceived' && translatorFor(language)(`hazard.row.basisMarks.${basis}`)]
        .filter(Boolean)
        .join(' ');

const UNCOUNTED_ROLES = ['matrix', 'general', 'unclassified'];

/** A few words under a draft's row: its compound, what its name was read as, or that it does not count. */
export function rowCaption({ name, parameterId, substance, basis }, language) {
    const t = translatorFor(language);
    const parameter = parameterById(parameterId);
    const role = roleOf({ parameter, substance, standing: basis });
    if (role === 'eluate') return '';
    if (UNCOUNTED_ROLES.includes(role)) return t(`hazard.row.marks.${role}`);
    const counted = role === 'assumed' ? defaultSubstance(parameterId) : substance;
    if (counted && (name || parameter)) return t('hazard.row.as', { compound: counted.name[language] });
    const isWordedOtherwise =
        name && parameter && nameKey(foldText(name)) !== nameKey(foldText(parameter.name[language]));
    return isWordedOtherwise ? t('hazard.row.readAs', { parameter: parameter.name[language] }) : '';
}

/** "<0,5 mg/kg s.s.", "120 ± 15 mg/kg", "non rilevato". */
export function printedText({ value, sign, uncertainty, unit, basis }, language) {
    const t = translatorFor(language);
    if (value === null) return t(sign === '>' ? 'hazard.row.present' : 'hazard.row.notDetected');
    return [
        (sign === '=' ? '' : sign) + exactNumber(value, language),
        uncertainty && `± ${exactNumber(uncertainty, language)}`,
        unitText({ unit, basis }, language),
    ]
        .filter(Boolean)
        .join(' ');
}

/** "2.614 mg/kg", "<1.273 mg/kg", ">50 mg/kg" or "100-320 mg/kg". */
export function rangeText({ lowMgKg, highMgKg, sign }, language, mode) {
    if (highMgKg === null) return `>${mgKgText(lowMgKg, language)}`;
    if (Big(highMgKg).prec(12).eq(Big(lowMgKg).prec(12))) return mgKgText(lowMgKg, language, mode);
    const high = mgKgText(highMgKg, language, Big.roundUp);
    return lowMgKg > 0 ? `${roundedNumber(lowMgKg, language, mode)}-${high}` : `${sign === '<' ? '<' : '≤'}${high}`;
}

/** How a row enters the calculation: the compound and why it was taken, or why the row does not count. */
export function treatmentText({ role, parameterId, substance, reason }, language) {
    const t = translatorFor(language);
    const parameter = parameterById(parameterId);
    const symbol = symbolOf(parameterId);
    const factor = symbol && substance?.element ? substance.element.factor : 1;
    const isCopy = role === 'substance' && substance?.custom;
    return [
        (role !== 'substance' || isCopy) &&
            t(`hazard.roles.${isCopy ? 'custom' : role}`, {
                compound: substance?.name[language],
                whole: parameterById(parameter?.partOf)?.name[language],
            }),
        factor !== 1 && t('hazard.row.factor', { symbol, factor: exactNumber(factor, language) }),
        reason && t('hazardPoints.reason.given', { reason: reason[language] }),
    ]
        .filter(Boolean)
        .join(' ');
}

const UNCALCULATED_ROLES = ['matrix', 'general'];

/**
 * The rows of an assessment in words. `printed` is the laboratory's result. `calculated` is the amount as received, as
 * the compound, or "" for a row that does not count. `concentration` joins the two where they differ.
 */
export const describeEntries = (assessment, language) =>
    inCurrentShape(assessment).rows.map((row) => {
        const printed = printedText(row, language);
        const isCalculated = row.lowMgKg !== null && row.value !== null && !UNCALCULATED_ROLES.includes(row.role);
        const calculated = isCalculated ? rangeText(row, language) : '';
        const isConverted = row.factor !== 1 || row.unit !== 'mg/kg' || row.basis === 'dry';
        return {
            id: row.id,
            role: row.role,
            name: rowName(row, language),
            cas: row.cas ?? '',
            printed,
            calculated,
            concentration: calculated && isConverted ? `${printed} = ${calculated}` : printed,
            compound: symbolOf(row.parameterId) && row.substance ? row.substance.name[language] : '',
            treatment: treatmentText(row, language),
            classification: row.substance ? classificationText(row.substance, language) : '',
        };
    });
