import { StyleSheet } from 'react-native';
import { citationLabel, placeOf } from '../../domain/laws/citations';
import { useOpen } from '../../hooks/useOpen';
import { useText } from '../../hooks/useText';
import { colors, radii, sizes, space } from '../../utils/tokens';
import { Touchable } from '../buttons';
import { Copy, Glyph } from '../common';

/** Opens Law Detail at the cited article. */
export const CitationLink = ({ citation }) => {
    const { language } = useText();
    const open = useOpen();
    const label = citationLabel(citation, language);
    return (
        <Touchable aria-label={label} style={styles.link} onPress={() => open('LawDetail', placeOf(citation))}>
            <Glyph name="library-outline" size={16} color={colors.primary} />
            <Copy variant="label" color="primary" style={styles.label}>
                {label}
            </Copy>
            <Glyph name="chevron-forward" size={16} color={colors.primary} />
        </Touchable>
    );
};

const styles = StyleSheet.create({
    link: {
        minHeight: sizes.touch,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        paddingHorizontal: space.md,
        paddingVertical: space.xs,
        borderRadius: radii.md,
        backgroundColor: colors.tint,
    },
    label: { flex: 1 },
});
