import { propertiesOf } from '../../domain/hazard/statements';
import { criterionText } from '../../domain/hazard/wording';
import { useText } from '../../hooks/useText';
import { IconAction } from '../buttons';
import { Card } from '../cards';
import { Bullets, Column, Copy, Row } from '../common';

/** One H statement, with the properties that it can trigger and their limits. */
export const StatementCard = ({ statement: { h, text }, onRemove }) => {
    const { t, language } = useText();
    const properties = propertiesOf(h);

    return (
        <Card>
            <Row>
                <Column gap="xs" grow>
                    <Copy variant="heading">{h}</Copy>
                    <Copy variant="caption" color="muted">
                        {text[language]}
                    </Copy>
                </Column>
                <IconAction icon="close" color="muted" label={t('hazard.remove', { name: h })} onPress={onRemove} />
            </Row>
            {properties.map(({ hp, criteria }) => (
                <Column key={hp} gap="xs">
                    <Copy variant="strong" color="primary">{`${hp} ${t(`hazard.names.${hp}`)}`}</Copy>
                    <Bullets items={criteria.map((criterion) => criterionText(criterion, language))} />
                </Column>
            ))}
            {properties.length === 0 && <Copy>{t('hazard.lookup.none')}</Copy>}
            {h === 'H314' && (
                <Copy variant="caption" color="muted">
                    {t('hazard.reasons.coveredByHp8')}
                </Copy>
            )}
        </Card>
    );
};
