import { useText } from '../../hooks/useText';
import { colors } from '../../utils/tokens';
import { Card } from '../cards';
import { Column, Copy, Glyph, Row, Tag } from '../common';

const STATUS_TONES = { repealed: 'danger', partlyRepealed: 'warning' };

export const ActTags = ({ act }) => {
    const { t } = useText();
    return (
        <Row wrap gap="xs">
            <Tag label={t(`laws.topics.${act.topic}`)} />
            {act.status ? <Tag tone={STATUS_TONES[act.status]} label={t(`laws.status.${act.status}`)} /> : null}
            {act.textConsulted ? null : <Tag tone="neutral" label={t('laws.notConsulted')} />}
        </Row>
    );
};

export const ActRow = ({ act, selected, onPress }) => {
    const { language } = useText();
    return (
        <Card selected={selected} onPress={onPress}>
            <Row gap="md">
                <Column gap="xs" grow>
                    <Copy variant="strong">{act.name[language]}</Copy>
                    <Copy variant="caption" color="muted">
                        {act.title[language]}
                    </Copy>
                    <ActTags act={act} />
                </Column>
                <Glyph name="chevron-forward" color={colors.muted} />
            </Row>
        </Card>
    );
};
