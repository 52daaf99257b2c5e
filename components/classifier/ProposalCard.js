import { findEntry } from '../../domain/catalogue/entries';
import { useText } from '../../hooks/useText';
import { ActionButton } from '../buttons';
import { Card } from '../cards';
import { CodeSummary } from '../catalogue';
import { Row, Tag } from '../common';

const TONES = { high: 'success', medium: 'warning', low: 'danger' };

export const ProposalCard = ({ result, onUse, onOpen }) => {
    const { t } = useText();
    return (
        <Card>
            <Row>
                <Tag tone={TONES[result.confidence]} label={t(`classifier.confidence.${result.confidence}`)} />
            </Row>
            <CodeSummary entry={findEntry(result.code)} large />
            <Row wrap>
                <ActionButton grow icon="document-text-outline" label={t('catalogue.useInCase')} onPress={onUse} />
                <ActionButton grow variant="secondary" label={t('classifier.openCode')} onPress={onOpen} />
            </Row>
        </Card>
    );
};
