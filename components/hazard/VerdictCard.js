import { Big } from 'big.js';
import { StyleSheet } from 'react-native';
import { displayCode } from '../../domain/catalogue/entries';
import { verdictOf } from '../../domain/hazard/assessment';
import { rowName } from '../../domain/hazard/describeRows';
import { describeVerdict, verdictTitle } from '../../domain/hazard/describeVerdict';
import { bearingOnCode } from '../../domain/hazard/mirror';
import { hpsWith } from '../../domain/hazard/properties';
import { roundedNumber } from '../../domain/hazard/wording';
import { useText } from '../../hooks/useText';
import { radii, sizes, space, tones } from '../../utils/tokens';
import { ActionButton, Touchable } from '../buttons';
import { Announced, Column, Copy, Glyph, Notice, Row } from '../common';

const TONES = { hazardous: 'danger', open: 'warning', nonHazardous: 'success' };

const unbrokenCode = (code) => displayCode(code).replace(/ /g, '\u00a0');

const problemTitle = (t, { problem, totalPercent = 0 }, language) =>
    t(`hazard.problems.${problem}`, { total: roundedNumber(totalPercent, language, Big.roundUp) });

/** The verdict in one line, or what stands in its way. It stays in view while a long table scrolls. */
export const VerdictLine = ({ reading, code, onPress }) => {
    const { t, language } = useText();
    const { assessment, problem } = reading;
    const text = assessment ? verdictTitle(assessment, language, code) : problemTitle(t, reading, language);
    const problemColor = problem === 'nothing' ? 'muted' : 'danger';
    return (
        <Announced text={text}>
            <Touchable onPress={() => onPress()} style={styles.line}>
                <Copy variant="label" color={assessment ? TONES[verdictOf(assessment, code)] : problemColor}>
                    {text}
                </Copy>
                <Glyph name="chevron-up" />
            </Touchable>
        </Announced>
    );
};

const Obstacle = ({ reading: { problem, faultyRows = [] } }) => {
    const { t, language } = useText();
    return (
        <Notice tone={problem === 'total' ? 'danger' : 'neutral'}>
            {t(`hazard.waiting.${problem}`, { names: faultyRows.map((row) => rowName(row, language)).join('; ') })}
        </Notice>
    );
};

/**
 * The verdict, what decides it, and what it means for `code`. `caseState` is the case's physical state.
 * `onSwitchCode` and `onRecalculate` each add their offer.
 */
export const VerdictCard = ({ reading, code, caseState, onSwitchCode, onRecalculate }) => {
    const { t, language } = useText();
    const { assessment } = reading;
    if (!assessment) return <Obstacle reading={reading} />;

    const { verdict, title, grounds, restriction } = describeVerdict(assessment, language, code);
    const { ink, fill, icon } = tones[TONES[verdict]];
    const bearing = bearingOnCode(assessment, code);
    const { physicalState } = assessment.conditions;
    const awaitsHp9 = hpsWith(assessment.results, 'testNeeded').includes('HP9');
    const offer = (label, onPress) => (
        <ActionButton key={label} variant="secondary" compact label={label} onPress={onPress} />
    );
    return (
        <Column gap="sm" style={[styles.card, { backgroundColor: fill }]} testID="verdict">
            <Row>
                <Glyph name={icon} size={24} color={ink} />
                <Copy variant="heading" role="heading" aria-level={2} style={{ color: ink }}>
                    {title}
                </Copy>
            </Row>
            {grounds.map((ground) => (
                <Copy key={ground.code} variant="caption">
                    <Copy variant="label">{ground.code === 'POP' ? ground.name : `${ground.code} ${ground.name}`}</Copy>
                    {`: ${ground.cause}`}
                </Copy>
            ))}
            {restriction ? <Notice tone="warning">{restriction}</Notice> : null}
            {bearing && (
                <Copy variant="strong">
                    {t(`hazard.bearing.${bearing.kind}`, {
                        code: unbrokenCode(code),
                        codes: bearing.codes.map(unbrokenCode).join(', '),
                    })}
                </Copy>
            )}
            {onSwitchCode &&
                bearing?.kind === 'otherSide' &&
                bearing.codes.map((other) =>
                    offer(t('hazard.bearing.switchTo', { code: displayCode(other) }), () => onSwitchCode(other)),
                )}
            {physicalState && caseState && physicalState !== caseState && (
                <Copy variant="label">
                    {t('hazard.bearing.otherState', { state: t(`common.states.${caseState}`) })}
                </Copy>
            )}
            <Copy variant="caption">{t(awaitsHp9 ? 'hazard.verdicts.scopeWithHp9' : 'hazard.verdicts.scope')}</Copy>
            {onRecalculate && <Copy variant="label">{t('hazard.saved.outdated')}</Copy>}
            {onRecalculate && offer(t('hazard.saved.recalculate'), onRecalculate)}
        </Column>
    );
};

const styles = StyleSheet.create({
    card: { padding: space.lg, borderRadius: radii.lg },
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
