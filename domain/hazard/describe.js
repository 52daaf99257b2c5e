import { Big } from 'big.js';
import { translatorFor } from '../../locales/index.js';
import { compoundFactor, isBelowLimit, UNIT_SYMBOLS } from './concentration.js';
import { MG_KG_PER_PERCENT } from './thresholds.js';
import { classificationText, criterionText, exactNumber, mgKgText } from './wording.js';

/** "2,100 mg/kg as Zn × 1.245 = 2,614.5 mg/kg". A result under a quantification limit stays as it was typed. */
function concentrationText(entry, language) {
    const { substance, text, value, unit, asElement, concentrationMgKg } = entry;
    const t = translatorFor(language);
    const reported = `${isBelowLimit(text) ? text : exactNumber(value, language)} ${UNIT_SYMBOLS[unit]}`;
    if (!asElement || !substance.element) return reported;

    const factor = compoundFactor(entry);
    return t(factor === 1 ? 'hazard.entry.asElement' : 'hazard.entry.converted', {
        reported,
        symbol: substance.element.symbol,
        factor: exactNumber(factor, language),
        compound: mgKgText(concentrationMgKg, language),
    });
}

/** The substances of an assessment in words, for the report. */
export const describeEntries = ({ entries }, language) =>
    entries.map((entry) => ({
        name: entry.substance.name[language],
        concentration: concentrationText(entry, language),
        classification: classificationText(entry.substance, language),
    }));

function describeResult({ hp, outcome, reason, checks, contributors }, namesOf, language) {
    const t = translatorFor(language);
    const figureOf = ({ valueMgKg, limitPercent }) =>
        limitPercent === null
            ? ''
            : t('hazard.figure', {
                  value: mgKgText(valueMgKg, language),
                  limit: mgKgText(Big(limitPercent).times(MG_KG_PER_PERCENT).toNumber(), language),
              });
    const described = checks.map((check) => ({
        rule: criterionText(check, language),
        figure: figureOf(check),
        contributors: namesOf(check.contributors),
    }));
    const reasonText = reason ? t(`hazard.reasons.${reason}`) : '';
    const joined = (texts) => texts.filter(Boolean).join('; ');
    return {
        hp,
        name: t(`hazard.names.${hp}`),
        outcome,
        outcomeLabel: t(
            hp === 'HP9' && outcome === 'testNeeded' ? 'hazard.outcomes.judgement' : `hazard.outcomes.${outcome}`,
        ),
        reason: reasonText,
        checks: described,
        rule: joined([reasonText, ...described.map(({ rule }) => rule)]),
        figure: joined(described.map(({ figure }) => figure)),
        contributors: namesOf(contributors),
    };
}

function factNotes({ entries, conditions, mWeighted, thresholdsVersion }, language) {
    const t = translatorFor(language);
    const { physicalState, viscosity, ph } = conditions;
    const hasMFactor = entries.some(({ substance }) => substance.mFactorAcute || substance.mFactorChronic);
    const measured = [
        physicalState && t('hazard.notes.state', { state: t(`common.states.${physicalState}`) }),
        viscosity !== null && t('hazard.notes.viscosity', { value: exactNumber(viscosity, language) }),
        ph !== null && `pH: ${exactNumber(ph, language)}.`,
    ];
    return [
        hasMFactor &&
            t('hazard.notes.mWeighted', {
                acute: mgKgText(mWeighted.acuteMgKg, language),
                chronic: mgKgText(mWeighted.chronicMgKg, language),
            }),
        entries.some(({ text }) => isBelowLimit(text)) && t('hazard.notes.belowLimit'),
        measured.filter(Boolean).join(' '),
        t('hazard.notes.basis', { version: thresholdsVersion }),
    ].filter(Boolean);
}

/**
 * An assessment in words, for the screen and the documents. `notes` is `warnings` followed by `facts`.
 * A result's `rule`, `figure` and `contributors` join its `reason` and `checks` into one table row.
 */
export function describeAssessment(assessment, language) {
    const t = translatorFor(language);
    const names = new Map(assessment.entries.map(({ substance }) => [substance.id, substance.name[language]]));
    // Semicolons, because names such as 1,2-dichloroethane hold commas.
    const namesOf = (substanceIds) => substanceIds.map((id) => names.get(id)).join('; ');
    const warnings = assessment.notices.map(({ kind, substanceIds }) =>
        t(`hazard.notices.${kind}`, { substances: namesOf(substanceIds) }),
    );
    const facts = factNotes(assessment, language);
    return {
        results: assessment.results.map((result) => describeResult(result, namesOf, language)),
        warnings,
        facts,
        notes: [...warnings, ...facts],
    };
}
