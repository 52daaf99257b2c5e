import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { fieldText, originNote } from '../../domain/cases/values';
import { displayCode, findEntry } from '../../domain/catalogue/entries';
import { useCase } from '../../hooks/useCase';
import { useText } from '../../hooks/useText';
import { colors, space } from '../../utils/tokens';
import { Card } from '../cards';
import { Column, Copy, Glyph, GlyphCircle, Row, Tag } from '../common';

const LOOKS = {
    draft: { tone: 'warning', icon: 'create-outline' },
    signed: { tone: 'info', icon: 'ribbon-outline' },
    exported: { tone: 'success', icon: 'checkmark-done-outline' },
};

export const StatusTag = ({ status }) => (
    <Tag tone={LOOKS[status].tone} label={useText().t(`cases.status.${status}`)} />
);

export const CaseCard = memo(function CaseCard({ caseId, selected, isDue, onPress }) {
    const { t, language } = useText();
    const { wasteCase } = useCase(caseId);
    if (!wasteCase) return null;

    const entry = findEntry(wasteCase.code);
    const text = (field) => fieldText(wasteCase, field, language);
    const origin = originNote(wasteCase, language);
    const about = [text('job'), text('description') || entry?.description[language]].filter(Boolean).join(' · ');
    return (
        <Card selected={selected} onPress={() => onPress(caseId)}>
            <Row gap="md">
                <GlyphCircle name={LOOKS[wasteCase.status].icon} tone={LOOKS[wasteCase.status].tone} />
                <Column gap="xs" grow>
                    <Copy variant="strong" numberOfLines={2}>
                        {text('client') || t('cases.list.noClient')}
                    </Copy>
                    {about ? (
                        <Copy variant="caption" color="muted" numberOfLines={2}>
                            {about}
                        </Copy>
                    ) : null}
                    {origin ? (
                        <Copy variant="caption" color="primary">
                            {origin}
                        </Copy>
                    ) : null}
                </Column>
                <Glyph name="chevron-forward" color={colors.muted} />
            </Row>
            <Row wrap style={styles.footer}>
                <Copy variant="label" color={entry?.hazardous ? 'danger' : 'primary'}>
                    {entry ? displayCode(entry.code) : t('cases.list.noCode')}
                </Copy>
                <Copy variant="caption" color="muted" style={styles.date}>
                    {`${text('date')} · ${wasteCase.reference}`}
                </Copy>
                {isDue && <Tag tone="warning" label={t('cases.renewal.due')} />}
                <StatusTag status={wasteCase.status} />
            </Row>
        </Card>
    );
});

const styles = StyleSheet.create({
    footer: { paddingTop: space.sm, borderTopWidth: 1, borderTopColor: colors.hairline },
    date: { flexGrow: 1 },
});
