import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_CAPTION_LENGTH, MAX_PHOTOS } from '../../domain/cases/wasteCase';
import { useCaseField, useCaseState } from '../../hooks/useCase';
import { useCasePhotos } from '../../hooks/useCasePhotos';
import { useText } from '../../hooks/useText';
import { openAppSettings } from '../../services/links';
import { colors, space } from '../../utils/tokens';
import { ActionButton, IconAction } from '../buttons';
import { Card } from '../cards';
import { Column, Notice, Row, Section } from '../common';
import { LimitedField } from './LimitedField';
import { StoredImage } from './StoredImage';

const PhotoRow = memo(function PhotoRow({ photo, number, change, onRemove }) {
    const { t } = useText();
    const edit = (changes) =>
        change(({ photos }) => ({
            photos: photos.map((other) => (other.id === photo.id ? { ...other, ...changes } : other)),
        }));
    return (
        <Column gap="sm" style={styles.photo}>
            <Row style={styles.top}>
                <StoredImage
                    path={photo.path}
                    label={t('cases.photos.numbered', { number })}
                    style={styles.thumbnail}
                />
                <IconAction
                    icon="trash-outline"
                    color="danger"
                    label={t('cases.photos.remove', { number })}
                    onPress={() => onRemove(photo)}
                />
            </Row>
            <LimitedField
                field="caption"
                label={t('cases.photos.caption', { number })}
                value={photo.caption}
                maxLength={MAX_CAPTION_LENGTH}
                onChange={edit}
            />
        </Column>
    );
});

export const PhotoEditor = ({ draft: { caseId, change } }) => {
    const { t } = useText();
    const photos = useCaseField(caseId, 'photos');
    const { problem, ...controls } = useCasePhotos(caseId);
    // One import at a time, whichever its case: they share the picker's cache.
    const isImporting = useCaseState(({ photoImport }) => photoImport !== null);
    const source = (icon, key, onPress) => (
        <ActionButton grow variant="secondary" icon={icon} label={t(key)} disabled={isImporting} onPress={onPress} />
    );
    return (
        <Section title={t('cases.photos.title', { held: photos.length, max: MAX_PHOTOS })}>
            <Card>
                {photos.map((photo, index) => (
                    <PhotoRow
                        key={photo.id}
                        photo={photo}
                        number={index + 1}
                        change={change}
                        onRemove={controls.remove}
                    />
                ))}
                {problem && (
                    <Notice
                        tone="danger"
                        actions={
                            problem === 'denied' ? [{ label: t('common.openSettings'), onPress: openAppSettings }] : []
                        }
                    >
                        {t(`cases.photos.${problem}`, { max: MAX_PHOTOS })}
                    </Notice>
                )}
                <Row wrap>
                    {source('camera-outline', 'cases.photos.camera', controls.addFromCamera)}
                    {source('images-outline', 'cases.photos.library', controls.addFromLibrary)}
                </Row>
            </Card>
        </Section>
    );
};

const styles = StyleSheet.create({
    photo: { paddingBottom: space.lg, borderBottomWidth: 1, borderBottomColor: colors.hairline },
    top: { alignItems: 'flex-start', justifyContent: 'space-between' },
    thumbnail: { width: 160, height: 120 },
});
