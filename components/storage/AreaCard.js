import { displayDay } from '../../domain/dates';
import { useText } from '../../hooks/useText';
import { colors } from '../../utils/tokens';
import { Card } from '../cards';
import { Column, Copy, Glyph, Row, Tag } from '../common';
import { VolumeGauges } from './VolumeGauges';

function urgencyTag(t, { daysLeft, isSoon, breaches }) {
    if (daysLeft < 0) return { tone: 'danger', label: t('storage.overdue', { count: -daysLeft }) };
    if (breaches.length > 0) return { tone: 'danger', label: t('storage.removeNow') };
    if (daysLeft === 0) return { tone: 'danger', label: t('storage.dueToday') };
    return { tone: isSoon ? 'warning' : 'success', label: t('storage.daysLeft', { count: daysLeft }) };
}

/** One item of `standingsOn`. `remindsFrom` is today where the device will notify, and null where it will not. */
export const AreaCard = ({ standing, remindsFrom, onPress }) => {
    const { t } = useText();
    const { area, rule, due, reminderDays } = standing;
    const comingDays = remindsFrom ? reminderDays.filter((day) => day >= remindsFrom) : [];
    return (
        <Card onPress={() => onPress(area)}>
            <Row>
                <Column gap="xs" grow>
                    <Copy variant="heading">{area.name}</Copy>
                    <Row wrap>
                        <Copy variant="strong">{t('storage.due', { due: displayDay(due) })}</Copy>
                        <Tag {...urgencyTag(t, standing)} />
                    </Row>
                    <Copy variant="caption" color="muted">
                        {t('storage.summary', {
                            kind: t(`storage.kinds.${area.kind}`),
                            term: t(`storage.rules.${rule}`),
                            start: displayDay(area.startDate),
                        })}
                    </Copy>
                    {comingDays.length > 0 && (
                        <Copy variant="caption" color="muted">
                            {t('storage.reminderDays', { days: comingDays.map(displayDay).join(', ') })}
                        </Copy>
                    )}
                </Column>
                <Glyph name="chevron-forward" color={colors.muted} />
            </Row>
            {area.mode === 'volume' && <VolumeGauges kind={area.kind} volumes={area} />}
        </Card>
    );
};
