import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { displayCode } from '../../domain/catalogue/entries';
import { openTests, verdictOf } from '../../domain/hazard/assessment';
import { describeAssessment } from '../../domain/hazard/describe';
import { bearingOnCode } from '../../domain/hazard/mirror';
import { hpsWith } from '../../domain/hazard/properties';
import { exactNumber } from '../../domain/hazard/wording';
import { useText } from '../../hooks/useText';
import { sizes, space } from '../../utils/tokens';
import { Touchable } from '../buttons';
import { RowCard } from '../cards';
import { Copy, Glyph, Notice } from '../common';
import { ResultRow } from './ResultRow';

const TONES = { hazardous: 'danger', open: 'warning', nonHazardous: 'success' };

const unbrokenCode = (code) => displayCode(code).replace(/ /g, '\u00a0');

function verdictTitle(t, assessment) {
    const grounds = [...hpsWith(assessment.results, 'triggered'), ...(assessment.popExceeded ? ['POP'] : [])];
    // With no test open, only the hydrocarbon markers hold a verdict back.
    const open = openTests(assessment);
    return t(`hazard.verdicts.${verdictOf(assessment)}`, {
        grounds: grounds.join(', '),
        open: open.join(', ') || 'HP7',
    });
}

/** The outcome in one line, or what stands in its way. It leads to the full outcome. */
export const OutcomeLine = ({ reading: { assessment, problem, totalPercent }, onPress }) => {
    const { t, language } = useText();
    const problemColor = problem === 'total' ? 'danger' : 'muted';
    return (
        <Touchable onPress={() => onPress()} style={styles.line}>
            <Copy variant="label" color={assessment ? TONES[verdictOf(assessment)] : problemColor} aria-live="polite">
                {assessment
                    ? verdictTitle(t, assessment)
                    : t(`hazard.problems.${problem}`, { total: exactNumber(totalPercent, language) })}
            </Copy>
            <Glyph name="chevron-down" />
        </Touchable>
    );
};

const CaseNotices = ({ assessment, record }) => {
    const { t } = useText();
    const bearing = bearingOnCode(assessment, record.code);
    const { physicalState } = assessment.conditions;
    return (
        <>
            {bearing && (
                <Notice tone={bearing.kind === 'agrees' ? 'info' : 'warning'} icon="swap-horizontal">
                    {t(`hazard.bearing.${bearing.kind}`, {
                        code: unbrokenCode(record.code),
                        codes: bearing.codes.map(unbrokenCode).join(', '),
                    })}
                </Notice>
            )}
            {physicalState && record.physicalState && physicalState !== record.physicalState && (
                <Notice tone="warning">
                    {t('hazard.bearing.otherState', { state: t(`common.states.${record.physicalState}`) })}
                </Notice>
            )}
        </>
    );
};

/** The fifteen results of a draft's reading, and what they mean for the case `record`, if there is one. */
export const AssessmentOutcome = memo(function AssessmentOutcome({ reading, record, onTest }) {
    const { assessment, problem, rows } = reading;
    const { t, language } = useText();
    if (!assessment) {
        const names = rows.filter(({ error }) => error).map(({ substance }) => substance.name[language]);
        return (
            <Notice tone={problem === 'total' ? 'danger' : 'neutral'}>
                {names.length && problem === 'fields'
                    ? t('hazard.waiting.rows', { names: names.join('; ') })
                    : t(`hazard.waiting.${problem}`)}
            </Notice>
        );
    }

    const open = hpsWith(assessment.results, 'testNeeded');
    const { results, warnings, facts } = describeAssessment(assessment, language);
    return (
        <>
            <Notice tone={TONES[verdictOf(assessment)]} title={verdictTitle(t, assessment)}>
                {t(open.length ? 'hazard.verdicts.scopeWithOpen' : 'hazard.verdicts.scope', { open: open.join(', ') })}
            </Notice>
            {record && <CaseNotices assessment={assessment} record={record} />}
            {warnings.map((warning) => (
                <Notice key={warning} tone="warning">
                    {warning}
                </Notice>
            ))}
            <RowCard>
                {results.map((result) => (
                    <ResultRow
                        key={result.hp}
                        result={result}
                        tested={assessment.conditions.testResults[result.hp]}
                        onTest={onTest}
                    />
                ))}
            </RowCard>
            {facts.map((fact) => (
                <Copy key={fact} variant="caption" color="muted">
                    {fact}
                </Copy>
            ))}
        </>
    );
});

const styles = StyleSheet.create({
    // A full-height target that takes up only a line of the footer.
    line: {
        minHeight: sizes.touch,
        marginVertical: -space.sm,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: space.sm,
    },
});
