import { StyleSheet, View } from 'react-native';
import { OPTIONAL_GROUPS } from '../../domain/cases/fields';
import { declaredHazards, fieldText } from '../../domain/cases/values';
import { calculationJudgements } from '../../domain/documents/findings';
import { calculationBlock } from '../../domain/documents/sheet';
import { useText } from '../../hooks/useText';
import { space } from '../../utils/tokens';
import { Column, Copy, Fact, Row } from '../common';
import { StoredImage } from './StoredImage';

const { producer, ...otherGroups } = OPTIONAL_GROUPS;
const SOURCE = [...producer, 'client', 'job', 'site', 'originProcess'];
const WASTE = ['description', 'physicalState', 'quantity', 'destinationFacility'];
const REST = ['bases', 'hazardBasis', ...Object.values(otherGroups).flat(), 'attachments'];
// A plant looks for these, so their absence is shown.
const EXPECTED = ['producerTaxCode', 'site', 'originProcess', 'description', 'physicalState'];
const LONGEST_HALF_LINE = 40;

/** The calculation and the reasons given in it, in the sheet's own words. */
const calculationFacts = (wasteCase, language) => [
    ...calculationBlock(wasteCase, language).cells.map(({ label, value }) => [label, value]),
    ...calculationJudgements(wasteCase, language)
        .filter(({ isOpen }) => !isOpen)
        .map(({ text, reason }) => [[text].flat().join('\n'), reason]),
];

/** All the answers of a case, to read, but for the fields `omitted`. */
export const CaseFacts = ({ wasteCase, omitted = [] }) => {
    const { t, language } = useText();
    const factsOf = (fields) =>
        fields
            .filter((field) => !omitted.includes(field))
            .map((field) => [
                t(`cases.fields.${field}`),
                fieldText(wasteCase, field, language),
                EXPECTED.includes(field),
            ]);
    const hazards = declaredHazards(wasteCase, language).map(({ code, name }) => `${code} ${name}`);
    const facts = [
        ...factsOf([...SOURCE, ...WASTE]),
        [t('cases.fields.declaredHps'), hazards.join('\n')],
        ...(wasteCase.assessment ? calculationFacts(wasteCase, language) : []),
        ...factsOf(REST),
    ].filter(([, value, isExpected]) => value || isExpected);

    return (
        <View style={styles.facts}>
            {facts.map(([label, value], index) => (
                <View key={index} style={value.length > LONGEST_HALF_LINE ? styles.wide : styles.half}>
                    <Fact label={label}>{value || <Copy color="warning">{t('cases.review.notStated')}</Copy>}</Fact>
                </View>
            ))}
        </View>
    );
};

export const CasePhotos = ({ photos }) => {
    const { t } = useText();
    return (
        <Row wrap gap="md" style={styles.photos}>
            {photos.map(({ id, path, caption }, index) => {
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
    );
};

const styles = StyleSheet.create({
    facts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
    half: { flexBasis: '46%', flexGrow: 1 },
    wide: { width: '100%' },
    photos: { alignItems: 'flex-start', justifyContent: 'space-between' },
    photo: { width: '47.5%' },
    image: { aspectRatio: 4 / 3 },
});
