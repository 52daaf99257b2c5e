import { translatorFor } from '../../locales/index.js';
import { openGrounds, verdictOf } from './assessment.js';
import { listOf, rowNames } from './describePoints.js';
import { inCurrentShape } from './formatOne.js';
import { hpsWith } from './properties.js';

/** The names of a result's contributors. An element reads "Zinc as Zinc oxide (assumed)". */
export function contributorNames(assessment, ids, language) {
    const t = translatorFor(language);
    const nameOf = (id) => {
        const { name, isAssumed, rowIds } = assessment.terms.find((term) => term.id === id);
        if (!isAssumed) return name[language];
        return t('hazard.row.assumedAs', { rows: rowNames(assessment, rowIds, language), compound: name[language] });
    };
    return listOf(ids.map(nameOf));
}

function decidingGrounds(assessment, language) {
    const t = translatorFor(language);
    const properties = assessment.results
        .filter(({ outcome }) => outcome === 'triggered')
        .map(({ hp, reason, contributors }) => ({
            code: hp,
            name: t(`hazard.names.${hp}`),
            cause:
                reason === 'test' ? t('hazard.verdicts.byTest') : contributorNames(assessment, contributors, language),
        }));
    const popRows = assessment.notices.find(({ kind }) => kind === 'pop')?.rowIds;
    if (!popRows) return properties;
    return [
        ...properties,
        { code: 'POP', name: t('hazard.pops.exceeded'), cause: rowNames(assessment, popRows, language) },
    ];
}

/** A POP limit that is reached without making the waste hazardous, in words, or "". */
function restrictionText(assessment, language) {
    const rowIds = assessment.notices.find(({ kind }) => kind === 'popRestricted')?.rowIds;
    if (!rowIds) return '';
    return translatorFor(language)('hazard.notices.popRestricted', {
        substances: rowNames(assessment, rowIds, language),
    });
}

/** The verdict in one line. With a `code`, its missing analyses count. */
export function verdictTitle(assessment, language, code = null) {
    const t = translatorFor(language);
    const verdict = verdictOf(assessment, code);
    const grounds = [...hpsWith(assessment.results, 'triggered'), ...(assessment.popExceeded ? ['POP'] : [])];
    const open = openGrounds(assessment);
    if (verdict === 'open' && open.length === 0) {
        return t(verdictOf(assessment) === 'open' ? 'hazard.verdicts.unjudged' : 'hazard.verdicts.incomplete');
    }
    return t(`hazard.verdicts.${verdict}`, { grounds: grounds.join(', '), open: open.join(', ') });
}

/** `{ verdict, title, grounds, restriction }`. A ground is `{ code, name, cause }`: a property and what decides it. */
export const describeVerdict = (assessment, language, code = null) => ({
    verdict: verdictOf(assessment, code),
    title: verdictTitle(assessment, language, code),
    grounds: decidingGrounds(inCurrentShape(assessment), language),
    restriction: restrictionText(inCurrentShape(assessment), language),
});
