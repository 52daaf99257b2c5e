import { StyleSheet, View } from 'react-native';
import { findAct } from '../../domain/laws/library';
import { useText } from '../../hooks/useText';
import { colors, radii, space } from '../../utils/tokens';
import { Card } from '../cards';
import { Column, Copy, Notice, Row, Tag } from '../common';
import { CitationLink } from './CitationLink';
import { TextDate } from './KeyPointCard';

const Quotation = ({ citation }) => {
    const { t } = useText();
    const { status, textConsulted } = findAct(citation.lawId);
    const cautions = [status && t(`laws.status.${status}`), !textConsulted && t('laws.notConsulted')].filter(Boolean);
    return (
        <Card>
            <Column gap="xs">
                <Copy variant="strong">{citation.title}</Copy>
                <Copy selectable>{citation.text}</Copy>
                {citation.asOf ? <TextDate month={citation.asOf} /> : null}
            </Column>
            {cautions.length > 0 && (
                <Row wrap>
                    <Tag tone="warning" label={cautions.join(' · ')} />
                </Row>
            )}
            <CitationLink citation={citation} />
        </Card>
    );
};

const Quotations = ({ label, citations }) =>
    citations.length > 0 && (
        <Column gap="sm">
            <Copy variant="label" color="muted">
                {label}
            </Copy>
            {citations.map((citation) => (
                <Quotation key={`${citation.lawId} ${citation.article}`} citation={citation} />
            ))}
        </Column>
    );

/** A question and its answer. `answer` is null when the library has none. */
export const Exchange = ({ question, answer, onLayout }) => {
    const { t } = useText();
    return (
        <Column onLayout={onLayout}>
            <View style={styles.question}>
                <Copy color="onPrimary">{question}</Copy>
            </View>
            {answer ? (
                <>
                    <Quotations label={t('laws.assistant.closest')} citations={answer.citations.slice(0, 1)} />
                    <Quotations label={t('laws.assistant.related')} citations={answer.citations.slice(1)} />
                </>
            ) : (
                <Notice tone="warning" title={t('laws.assistant.noAnswer')}>
                    {t('laws.assistant.noAnswerHint')}
                </Notice>
            )}
        </Column>
    );
};

const styles = StyleSheet.create({
    question: {
        alignSelf: 'flex-end',
        maxWidth: '85%',
        paddingHorizontal: space.lg,
        paddingVertical: space.md,
        borderRadius: radii.lg,
        borderBottomRightRadius: space.xs,
        backgroundColor: colors.primary,
    },
});
