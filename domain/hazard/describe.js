import { Big } from 'big.js';
import { translatorFor } from '../../locales/index.js';
import { rowNames } from './describePoints.js';
import { rangeText } from './describeRows.js';
import { contributorNames } from './describeVerdict.js';
import { inCurrentShape } from './formatOne.js';
import { MG_KG_PER_PERCENT } from './thresholds.js';
import { criterionText, exactNumber, mgKgText } from './wording.js';

export { describePoints } from './describePoints.js';
export { describeEntries } from './describeRows.js';
export { describeVerdict } from './describeVerdict.js';

const joined = (texts) => texts.filter(Boolean).join('; ');

function outcomeKey({ hp, outcome, reason }) {
    if (outcome !== 'testNeeded') return outcome;
    if (hp === 'HP9') return 'judgement';
    return reason === 'open' ? 'open' : outcome;
}

function reasonText({ hp, reason }, { conditions, points }, language) {
    const t = translatorFor(language);
    const closing =
        reason === 'closed' ? points.filter(({ hps }) => hps.includes(hp)).map((point) => point.reason) : [];
    const given = [...closing, reason === 'test' && conditions.testReasons[hp]].filter(Boolean);
    const text = reason ? t(`hazard.reasons.${reason}`) : '';
    return given.length ? `${text} (${joined([...new Set(given.map((one) => one[language]))])})` : text;
}

function describeResult(result, assessment, language) {
    const t = translatorFor(language);
    const { hp, outcome, checks, highChecks } = result;
    const isHighCase = highChecks.length > 0;
    const figureOf = ({ valueMgKg, limitPercent, contributors }) =>
        limitPercent === null || contributors.length === 0
            ? ''
            : t(isHighCase ? 'hazard.highFigure' : 'hazard.figure', {
                  value: mgKgText(valueMgKg, language, isHighCase ? Big.roundUp : Big.roundDown),
                  limit: mgKgText(Big(limitPercent).times(MG_KG_PER_PERCENT).toNumber(), language),
              });
    const shown = isHighCase ? highChecks : checks;
    const described = shown.map((check) => ({
        rule: criterionText(check, language),
        figure: figureOf(check),
        contributors: contributorNames(assessment, check.contributors, language),
    }));
    const reason = reasonText(result, assessment, language);
    return {
        hp,
        name: t(`hazard.names.${hp}`),
        outcome,
        outcomeLabel: t(`hazard.outcomes.${outcomeKey(result)}`),
        reason,
        checks: described,
        rule: joined([reason, ...described.map(({ rule }) => rule)]),
        figure: joined(described.map(({ figure }) => figure)),
        contributors: contributorNames(
            assessment,
            shown.flatMap(({ contributors }) => contributors),
            language,
        ),
    };
}

function describePop(pop, language) {
    const t = translatorFor(language);
    const { name, limitMgKg, makesHazardous, outcome } = pop;
    return {
        name: name[language],
        outcome,
        makesHazardous,
        // This limit must be passed, so a figure just over it must not read as the limit.
        amount: rangeText(pop, language, outcome === 'over' ? Big.roundUp : Big.roundDown),
        limit: mgKgText(limitMgKg, language),
        outcomeLabel: t(`hazard.pops.${outcome === 'over' && !makesHazardous ? 'restricted' : outcome}`),
    };
}

function originNote({ substance, reason }, language) {
    const t = translatorFor(language);
    const origin = t(`hazard.notes.${substance ? 'product' : 'vegetable'}`, { product: substance?.name[language] });
    return `${origin} ${t('hazardPoints.reason.given', { reason: reason[language] })}`;
}

function factNotes({ rows, conditions, mWeighted, thresholdsVersion, notices }, language) {
    const t = translatorFor(language);
    const { physicalState, dryMatterPercent, viscosity, ph, hydrocarbonOrigin } = conditions;
    const hasMFactor = rows.some(({ substance }) => substance?.mFactorAcute || substance?.mFactorChronic);
    const hasRanges = rows.some(({ sign, role }) => sign !== '=' || role === 'assumed');
    const measured = [
        physicalState && t('hazard.notes.state', { state: t(`common.states.${physicalState}`) }),
        dryMatterPercent !== null && t('hazard.notes.dryMatter', { value: exactNumber(dryMatterPercent, language) }),
        viscosity !== null && t('hazard.notes.viscosity', { value: exactNumber(viscosity, language) }),
        ph !== null && `pH: ${exactNumber(ph, language)}.`,
    ];
    return [
        hasMFactor &&
            mWeighted.acuteMgKg + mWeighted.chronicMgKg > 0 &&
            t('hazard.notes.mWeighted', {
                acute: mgKgText(mWeighted.acuteMgKg, language),
                chronic: mgKgText(mWeighted.chronicMgKg, language),
            }),
        hasRanges && !notices.some(({ kind }) => kind === 'takenAtLimit') && t('hazard.notes.ranges'),
        hydrocarbonOrigin && originNote(hydrocarbonOrigin, language),
        measured.filter(Boolean).join(' '),
        t('hazard.notes.basis', { version: thresholdsVersion }),
    ].filter(Boolean);
}

/**
 * An assessment's properties, POP checks and notes in words. `notes` is `warnings` followed by `facts`.
 * A result's `rule`, `figure` and `contributors` join its `reason` and `checks` into one table row.
 */
export function describeAssessment(saved, language) {
    const t = translatorFor(language);
    const assessment = inCurrentShape(saved);
    const warnings = assessment.notices.map(({ kind, rowIds }) =>
        t(`hazard.notices.${kind}`, { substances: rowNames(assessment, rowIds, language) }),
    );
    const facts = factNotes(assessment, language);
    return {
        results: assessment.results.map((result) => describeResult(result, assessment, language)),
        pops: assessment.pops.map((pop) => describePop(pop, language)),
        warnings,
        facts,
        notes: [...warnings, ...facts],
    };
}
