import { translatorFor } from '../../locales/index.js';
import { findAct } from './library.js';

const isNumbered = (part) => /^\d+(?![\d/])/.test(part);

const isEuropean = (lawId) => findAct(lawId).url.includes('eur-lex');

/** "Art. 185-bis, c. 2, lett. b", or "Annex 5, point 2". Parts with a name, such as "Dispositivo", are translated. */
export function articleLabel({ lawId, article, paragraph, letter }, language) {
    const t = translatorFor(language);
    const named = (part) => part.replace(/^[A-Z][a-zà]+/, (name) => t(`laws.parts.${name}`));
    const articleUnit = isEuropean(lawId) ? 'paragraph' : 'comma';
    const unit = isNumbered(article) ? articleUnit : article.startsWith('Allegato') ? 'point' : 'recital';

    return [
        isNumbered(article) ? t('laws.cite.article', { part: article }) : named(article),
        paragraph && (isNumbered(paragraph) ? t(`laws.cite.${unit}`, { part: paragraph }) : named(paragraph)),
        letter && t('laws.cite.letter', { part: letter }),
    ]
        .filter(Boolean)
        .join(', ');
}

export const citationLabel = (citation, language) =>
    `${findAct(citation.lawId).name[language]} · ${articleLabel(citation, language)}`;

/** What identifies a place in an act, without the wording that may come with it. */
export const placeOf = ({ lawId, article, paragraph, letter }) => ({ lawId, article, paragraph, letter });
