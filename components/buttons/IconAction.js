import { StyleSheet } from 'react-native';
import { colors, radii, sizes } from '../../utils/tokens';
import { Glyph } from '../common/Glyph';
import { Touchable } from './Touchable';

/** `onDark` is for the gradient header. */
export const IconAction = ({ icon, label, color = 'primary', onDark, disabled, onPress }) => (
    <Touchable
        aria-label={label}
        disabled={disabled}
        onPress={() => onPress()}
        style={[styles.action, onDark && styles.onDark]}
    >
        <Glyph name={icon} size={22} color={onDark ? colors.onPrimary : colors[color]} />
    </Touchable>
);

const styles = StyleSheet.create({
    action: {
        width: sizes.touch,
        height: sizes.touch,
        borderRadius: radii.pill,
        alignItems: 'center',
        justifyContent: 'center',
    },
    onDark: { backgroundColor: colors.veil },
});
