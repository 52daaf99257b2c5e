import { translatorFor } from '../../locales/index.js';
import { analysesFor, displayCode, findHeading, isResidual } from './entries.js';

/** True where the wording shown is a translation made for this app, not the legal text. */
export const isUnofficial = (entry, language) => language === 'it' && Boolean(entry.unofficialItalian);

export const headingLine = (code, language) => `${displayCode(code)} ${findHeading(code).description[language]}`;

/** An entry as plain text, for the clipboard. */
export function codeSheetText(entry, language) {
    const t = translatorFor(language);
    const line = (key, values) => values?.length > 0 && `${t(`catalogue.${key}`)}: ${values.join('; ')}`;
    return [
        `${displayCode(entry.code)} ${entry.description[language]}`,
        isUnofficial(entry, language) && `(${t('catalogue.unofficial')})`,
        entry.withdrawn && t('catalogue.withdrawnNote'),
        isResidual(entry.code) && t('catalogue.residualWarning'),
        line('successors', entry.successors?.map(displayCode)),
        line('chapter', [headingLine(entry.chapter, language)]),
        line('subchapter', [headingLine(entry.subchapter, language)]),
        line('hazardStatus', [t(entry.hazardous ? 'catalogue.hazardous' : 'catalogue.notHazardous')]),
        line('mirrorPartnersIndicative', entry.mirrorPartners.map(displayCode)),
        line('analyses', analysesFor(entry, language)),
    ]
        .filter(Boolean)
        .join('\n');
}
