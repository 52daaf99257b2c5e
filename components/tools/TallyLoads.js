import { memo } from 'react';
import { quantityText } from '../../domain/conversion/quantity';
import { useText } from '../../hooks/useText';
import { IconAction } from '../buttons';
import { RowCard } from '../cards';
import { Column, Copy, Row, Tag } from '../common';
import { materialName } from './MaterialField';

const LoadRow = memo(function LoadRow({ load, index, onRemove }) {
    const { materialId, m3, hazardous } = load;
    const { t, language } = useText();
    const volume = quantityText(m3, 'm³', language);
    const name = materialName(materialId, { t, language });
    return (
        <Row>
            <Column gap="xs" grow>
                <Row wrap>
                    <Copy variant="strong">{volume}</Copy>
                    <Copy variant="caption" color="muted">
                        {name}
                    </Copy>
                    {hazardous && <Tag tone="danger" label={t('catalogue.hazardous')} />}
                </Row>
            </Column>
            <IconAction
                icon="trash-outline"
                color="danger"
                label={t('tools.tally.remove', { load: `${volume}, ${name}` })}
                onPress={() => onRemove(load, index)}
            />
        </Row>
    );
});

export const TallyLoads = ({ loads, onRemove }) => (
    <RowCard>
        {loads.map((load, index) => (
            <LoadRow key={load.id} load={load} index={index} onRemove={onRemove} />
        ))}
    </RowCard>
);
