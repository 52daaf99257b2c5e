import { Big } from 'big.js';
import { translatorFor } from '../../locales/index.js';
import { formatNumber } from '../numbers.js';

// Never rounded for display: 999.9999999 must not read as the limit of 1,000.
export const exactNumber = (value, language) => formatNumber(value, language, { maxDecimals: 15 });

const SHOWN_DIGITS = 4;

/** A calculated figure to four digits, or whole. Rounded down by default, so that it never reads as a limit it missed. */
export function roundedNumber(value, language, mode = Big.roundDown) {
    const rounded = value >= 10 ** (SHOWN_DIGITS - 1) ? Big(value).round(0, mode) : Big(value).prec(SHOWN_DIGITS, mode);
    return exactNumber(rounded.toNumber(), language);
}

export const mgKgText = (value, language, mode) => `${roundedNumber(value, language, mode)} mg/kg`;

export const statementText = ({ class: hazardClass, h }) => (h.startsWith('EUH') ? h : `${hazardClass} ${h}`);

/** "Aquatic Acute 1 H400; Aquatic Chronic 1 H410; acute M 100". */
export function classificationText({ classification, indicative, mFactorAcute, mFactorChronic }, language) {
    const t = translatorFor(language);
    return [
        ...classification.map(statementText),
        indicative && t('hazard.indicative', { classes: indicative.map(statementText).join(', ') }),
        mFactorAcute && t('hazard.mFactor.acute', { factor: mFactorAcute }),
        mFactorChronic && t('hazard.mFactor.chronic', { factor: mFactorChronic }),
    ]
        .filter(Boolean)
        .join('; ');
}

function cutOffText(terms, language) {
    const cutOffs = [...new Set(terms.map(({ cutOffPercent }) => cutOffPercent))];
    const percent = (cutOff) => `${exactNumber(cutOff, language)} %`;
    if (cutOffs.length === 1) return cutOffs[0] === null ? '' : percent(cutOffs[0]);
    const codesAt = (cutOff) => terms.filter((term) => term.cutOffPercent === cutOff).map(({ h }) => h);
    return cutOffs.map((cutOff) => `${codesAt(cutOff).join('/')} ${percent(cutOff)}`).join(', ');
}

/** A `criterionSummary` in words: "sum of H314 ≥ 5 %, cut-off 1 %". */
export function criterionText({ method, limitPercent, maxViscosity, terms }, language) {
    const t = translatorFor(language);
    if (limitPercent === null) return t(`hazard.rules.${method}`);

    const termText = ({ h, categories, weight }) =>
        (weight > 1 ? `${weight} × ${h}` : h) + (categories.length ? ` cat. ${categories[0]}` : '');
    const cutOffs = cutOffText(terms, language);
    return [
        t(`hazard.rules.${method}`, {
            terms: terms.map(termText).join(' + '),
            limit: exactNumber(limitPercent, language),
        }),
        cutOffs && t('hazard.rules.cutOff', { cutOffs }),
        maxViscosity && t('hazard.rules.viscosity', { limit: exactNumber(maxViscosity, language) }),
    ]
        .filter(Boolean)
        .join(', ')
        .replace(/ %/g, '\u00a0%');
}
