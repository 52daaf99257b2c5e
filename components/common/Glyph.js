import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';
import { colors, tones } from '../../utils/tokens';

/** A decorative icon: the control around it carries the label. */
export const Glyph = ({ name, size = 20, color = colors.primary }) => (
    <Ionicons name={name} size={size} color={color} aria-hidden />
);

export const GlyphCircle = ({ name, tone = 'info' }) => (
    <View style={[styles.circle, { backgroundColor: tones[tone].fill }]}>
        <Glyph name={name} color={tones[tone].ink} />
    </View>
);

const styles = StyleSheet.create({
    circle: { width: 40, height: 40, borderRadius: 20, alignItems: 'center', justifyContent: 'center' },
});
