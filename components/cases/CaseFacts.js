import { StyleSheet } from 'react-native';
import { OPTIONAL_GROUPS } from '../../domain/cases/fields';
import { calculationSummary, declaredHazards, fieldText } from '../../domain/cases/values';
import { useText } from '../../hooks/useText';
import { Card } from '../cards';
import { Column, Copy, Fact, Row, Section } from '../common';
import { StoredImage } from './StoredImage';

const FIELDS = [
    ...['description', 'client', 'job', 'site', 'quantity', 'physicalState', 'destinationFacility', 'originProcess'],
    ...['hazardBasis', ...Object.values(OPTIONAL_GROUPS).flat()],
];

/** All that a case holds, to read. */
export const CaseFacts = ({ wasteCase }) => {
    const { t, language } = useText();
    const hazards = declaredHazards(wasteCase, language).map(({ code, name }) => `${code} ${name}`);
    const facts = [
        [t('cases.fields.declaredHps'), hazards.join('\n')],
        [t('cases.calculation.title'), wasteCase.assessment && calculationSummary(wasteCase.assessment, language)],
        ...FIELDS.map((field) => [t(`cases.fields.${field}`), fieldText(wasteCase, field, language)]),
        [t('hazard.report.attachments'), wasteCase.attachments.map(({ name }) => name).join('\n')],
    ].filter(([, value]) => value);

    return (
        <>
            <Section title={t('cases.detail.data')}>
                <Card>
                    {facts.map(([label, value]) => (
                        <Fact key={label} label={label}>
                            {value}
                        </Fact>
                    ))}
                </Card>
            </Section>
            {wasteCase.photos.length > 0 && (
                <Section title={t('documents.sections.photos')}>
                    <Row wrap gap="md" style={styles.photos}>
                        {wasteCase.photos.map(({ id, path, caption }, index) => {
                            const label = t('cases.photos.numbered', { number: index + 1 });
                            return (
                                <Column key={id} gap="xs" style={styles.photo}>
                                    <StoredImage path={path} label={label} style={styles.image} />
                                    <Copy variant="caption" color="muted">
                                        {caption.trim() || label}
                                    </Copy>
                                </Column>
                            );
                        })}
                    </Row>
                </Section>
            )}
        </>
    );
};

const styles = StyleSheet.create({
    photos: { alignItems: 'flex-start', justifyContent: 'space-between' },
    photo: { width: '47.5%' },
    image: { aspectRatio: 4 / 3 },
});
