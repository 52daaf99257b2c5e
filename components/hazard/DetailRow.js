import { StyleSheet, View } from 'react-native';
import { colors, sizes, space } from '../../utils/tokens';
import { Touchable } from '../buttons';
import { Copy, Glyph } from '../common';

/** A compact row of a `RowCard`: a title, optional small print, and `trailing`. With `onPress` it leads to details. */
export const DetailRow = ({ title, detail, trailing, onPress, testID }) => {
    const Frame = onPress ? Touchable : View;
    return (
        <Frame onPress={onPress && (() => onPress())} style={styles.row} testID={testID}>
            <View style={styles.texts}>
                <View style={styles.title}>
                    <Copy variant="label" style={styles.texts}>
                        {title}
                    </Copy>
                    {trailing}
                </View>
                {detail ? (
                    <Copy variant="caption" color="muted">
                        {detail}
                    </Copy>
                ) : null}
            </View>
            {onPress && !trailing && <Glyph name="chevron-forward" color={colors.muted} />}
        </Frame>
    );
};

const styles = StyleSheet.create({
    row: {
        minHeight: sizes.touch,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        paddingVertical: space.sm,
    },
    title: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    texts: { flex: 1 },
});
