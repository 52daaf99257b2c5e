import { ScrollView, StyleSheet } from 'react-native';
import { colors, radii, sizes, space } from '../../utils/tokens';
import { Copy } from '../common/Copy';
import { Glyph } from '../common/Glyph';
import { Touchable } from './Touchable';

/** With `selected` given it is a radio (or the `role` passed); without, a plain button such as a suggestion. */
export const Chip = ({ label, icon, selected, role = selected === undefined ? 'button' : 'radio', onPress }) => {
    const ink = selected ? 'onPrimary' : 'text';
    return (
        <Touchable
            role={role}
            aria-label={label}
            aria-checked={selected}
            onPress={() => onPress()}
            style={[styles.chip, selected && styles.selected]}
        >
            {icon ? <Glyph name={icon} size={16} color={colors[ink]} /> : null}
            <Copy variant="label" color={ink}>
                {label}
            </Copy>
        </Touchable>
    );
};

/** One line of chips that scrolls sideways. */
export const ChipStrip = ({ children }) => (
    <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.stripContent}
    >
        {children}
    </ScrollView>
);

const styles = StyleSheet.create({
    chip: {
        minHeight: sizes.touch,
        minWidth: sizes.touch,
        maxWidth: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.xs,
        paddingHorizontal: space.lg,
        paddingVertical: space.xs,
        borderRadius: radii.pill,
        backgroundColor: colors.chip,
    },
    selected: { backgroundColor: colors.primary },
    strip: { flexGrow: 0 },
    stripContent: { gap: space.sm },
});
