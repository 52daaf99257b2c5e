import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from '../components/buttons';
import { Copy, Glyph } from '../components/common';
import { useText } from '../hooks/useText';
import { colors, gradient, shadows } from '../utils/tokens';
import { ROUTES } from './routes';

/** A tab of the bottom bar or an entry of the sidebar. `onPress` receives its name. */
export const TabButton = memo(function TabButton({ name, selected, raised, labelVariant = 'micro', style, onPress }) {
    const { t } = useText();
    const label = t(`common.tabs.${name}`);
    const icon = selected ? ROUTES[name].icon : `${ROUTES[name].icon}-outline`;
    const ink = selected ? 'primary' : 'muted';

    return (
        <Touchable role="tab" aria-label={label} aria-selected={selected} onPress={() => onPress(name)} style={style}>
            {raised ? (
                <LinearGradient colors={gradient} style={styles.raised}>
                    <Glyph name={icon} size={26} color={colors.onPrimary} />
                </LinearGradient>
            ) : (
                <Glyph name={icon} size={24} color={colors[ink]} />
            )}
            <Copy variant={labelVariant} color={ink} maxFontSizeMultiplier={1.2} style={styles.label}>
                {label}
            </Copy>
        </Touchable>
    );
});

const styles = StyleSheet.create({
    raised: {
        width: 56,
        height: 56,
        marginTop: -24,
        borderRadius: 28,
        alignItems: 'center',
        justifyContent: 'center',
        ...shadows.raised,
    },
    label: { flexShrink: 0 },
});
