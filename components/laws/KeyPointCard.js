import { displayDay } from '../../domain/dates';
import { articleLabel } from '../../domain/laws/citations';
import { useText } from '../../hooks/useText';
import { Card } from '../cards';
import { Column, Copy, Row, Tag } from '../common';

/** For an act whose articles were read at different dates. */
export const TextDate = ({ month }) => {
    const { t } = useText();
    return (
        <Copy variant="caption" color="muted">
            {t('laws.asOf', { month: displayDay(month) })}
        </Copy>
    );
};

export const KeyPointCard = ({ lawId, point, cited }) => {
    const { t, language } = useText();
    return (
        <Card selected={cited}>
            <Column gap="xs">
                <Row wrap>
                    <Copy variant="label" color="primary">
                        {articleLabel({ lawId, ...point }, language)}
                    </Copy>
                    {cited ? <Tag label={t('laws.cited')} /> : null}
                </Row>
                <Copy variant="strong" role="heading" aria-level={3}>
                    {point.title[language]}
                </Copy>
                <Copy selectable>{point.text[language]}</Copy>
                {point.asOf ? <TextDate month={point.asOf} /> : null}
            </Column>
        </Card>
    );
};
