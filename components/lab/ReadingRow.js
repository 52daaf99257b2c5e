import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { parameterById } from '../../domain/lab/parameters';
import { isComplete, isOpen } from '../../domain/lab/review';
import { useText } from '../../hooks/useText';
import { colors, radii, sizes, space } from '../../utils/tokens';
import { Chip } from '../buttons/Chip';
import { Touchable } from '../buttons/Touchable';
import { Copy } from '../common/Copy';
import { Row } from '../common/Layout';
import { figureText } from './wording';

const Answers = ({ entry, onChange, onEdit }) => {
    const { t, language } = useText();
    const keep = (choice) =>
        isComplete({ ...entry, ...choice }) ? onChange(entry.key, { ...choice, status: 'kept' }) : onEdit(entry.key);
    return (
        <View style={styles.answers}>
            <Copy variant="caption" color="warning">
                {entry.doubts.map((doubt) => t(`lab.doubt.${doubt}`, { page: entry.page })).join(' ')}
            </Copy>
            <Row wrap>
                {entry.choices.map((choice, at) => (
                    <Chip key={at} label={figureText(t, language, choice)} onPress={() => keep(choice)} />
                ))}
                {entry.choices.length === 0 && isComplete(entry) && (
                    <Chip icon="checkmark" label={t('lab.keep')} onPress={() => keep({})} />
                )}
                {!entry.page && (
                    <Chip icon="create-outline" label={t('lab.correct')} onPress={() => onEdit(entry.key)} />
                )}
                <Chip icon="close" label={t('lab.leave')} onPress={() => onChange(entry.key, { status: 'left' })} />
            </Row>
        </View>
    );
};

/** A reading over the line that it came from. */
export const ReadingRow = memo(function ReadingRow({ entry, onChange, onEdit }) {
    const { t, language } = useText();
    const parameter = parameterById(entry.parameterId);
    // A fraction or a general parameter is told apart only by its printed name.
    const name =
        parameter?.cas || parameter?.kind === 'condition'
            ? parameter.name[language]
            : entry.name || t('lab.unreadLine');
    const hasFigure = entry.value !== null || entry.sign !== '=';
    const figure = entry.status === 'left' ? t('lab.left') : hasFigure && figureText(t, language, entry);

    return (
        <View style={[styles.card, isOpen(entry) && styles.open]}>
            <Touchable style={styles.reading} accessibilityHint={t('lab.correct')} onPress={() => onEdit(entry.key)}>
                <Row style={styles.top}>
                    <Copy variant="label" color={entry.status === 'left' ? 'muted' : 'text'} style={styles.name}>
                        {name}
                        {!parameter && entry.name !== '' ? ` · ${t('lab.unknown')}` : ''}
                    </Copy>
                    <Copy variant="label" color={entry.status === 'kept' ? 'primary' : 'muted'}>
                        {figure || ''}
                    </Copy>
                </Row>
                <Copy variant="caption" color="muted" numberOfLines={isOpen(entry) ? 8 : 2}>
                    {entry.source}
                </Copy>
            </Touchable>
            {isOpen(entry) && <Answers entry={entry} onChange={onChange} onEdit={onEdit} />}
        </View>
    );
});

const styles = StyleSheet.create({
    card: { backgroundColor: colors.surface, borderRadius: radii.md, borderWidth: 1, borderColor: colors.hairline },
    open: { borderColor: colors.warning },
    reading: { minHeight: sizes.touch, paddingHorizontal: space.md, paddingVertical: space.sm },
    top: { alignItems: 'flex-start' },
    name: { flex: 1 },
    answers: { gap: space.sm, paddingHorizontal: space.md, paddingBottom: space.md },
});
