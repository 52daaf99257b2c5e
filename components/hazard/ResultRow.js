import { StyleSheet } from 'react-native';
import { useText } from '../../hooks/useText';
import { space } from '../../utils/tokens';
import { Column, Copy, Row, Tag } from '../common';
import { ChoiceField } from '../inputs';

const TONES = { triggered: 'danger', testNeeded: 'warning', notTriggered: 'neutral' };

/** One described result. A property that awaits a test, or has had one, takes its answer here. */
export const ResultRow = ({ result: { hp, name, outcome, outcomeLabel, reason, checks }, tested, onTest }) => {
    const { t } = useText();
    return (
        <Column gap="xs" style={styles.row} testID={hp}>
            <Row wrap style={styles.title}>
                <Copy variant="strong">{`${hp} ${name}`}</Copy>
                <Tag label={outcomeLabel} tone={TONES[outcome]} />
            </Row>
            {reason ? (
                <Copy variant="caption" color="muted">
                    {reason}
                </Copy>
            ) : null}
            {checks.map(({ rule, figure, contributors }) => (
                <Copy key={rule} variant="caption">
                    {[
                        t('hazard.result.rule', { rule }),
                        figure && t('hazard.result.value', { figure }),
                        contributors && t('hazard.result.contributors', { contributors }),
                    ]
                        .filter(Boolean)
                        .join('\n')}
                </Copy>
            ))}
            {(outcome === 'testNeeded' || tested !== undefined) && (
                <ChoiceField
                    clearable
                    label={t('hazard.tests.of', { hp })}
                    options={[
                        { value: true, label: t('hazard.tests.yes') },
                        { value: false, label: t('hazard.tests.no') },
                    ]}
                    value={tested}
                    onChange={(found) => onTest(hp, found)}
                />
            )}
        </Column>
    );
};

const styles = StyleSheet.create({
    row: { paddingVertical: space.md },
    title: { justifyContent: 'space-between' },
});
