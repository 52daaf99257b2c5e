import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, gradient, radii, sizes, space } from '../../utils/tokens';
import { Copy } from '../common/Copy';
import { Glyph } from '../common/Glyph';
import { Touchable } from './Touchable';

const INK = { primary: 'onPrimary', secondary: 'primary', plain: 'primary', danger: 'danger' };

export const ActionButton = ({ label, icon, variant = 'primary', busy, disabled, compact, grow, onPress }) => (
    <Touchable
        aria-label={label}
        aria-busy={busy}
        disabled={disabled || busy}
        onPress={() => onPress()}
        style={[styles.button, styles[variant], compact && styles.compact, grow && styles.grow]}
    >
        {variant === 'primary' && (
            <LinearGradient colors={gradient} start={[0, 0]} end={[1, 0]} style={styles.gradient} />
        )}
        {busy && <ActivityIndicator color={colors[INK[variant]]} aria-hidden />}
        {!busy && icon ? <Glyph name={icon} color={colors[INK[variant]]} /> : null}
        <Copy variant="strong" color={INK[variant]} style={styles.label}>
            {label}
        </Copy>
    </Touchable>
);

const styles = StyleSheet.create({
    button: {
        minHeight: sizes.control,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.sm,
        paddingHorizontal: space.lg,
        paddingVertical: space.sm,
        borderRadius: radii.md,
    },
    primary: { backgroundColor: colors.primary },
    secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.primary },
    danger: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.danger },
    gradient: { position: 'absolute', inset: 0, borderRadius: radii.md },
    compact: { minHeight: sizes.touch, alignSelf: 'flex-start', maxWidth: '100%' },
    grow: { flexGrow: 1, flexShrink: 1 },
    label: { textAlign: 'center' },
});
