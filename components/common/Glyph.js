import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { View } from 'react-native';
import { colors, tones } from '../../utils/tokens';
import { stylesFrom } from './stylesFrom';

/** A decorative icon: the control around it carries the label. */
export const Glyph = memo(function Glyph({ name, size = 20, color = colors.primary }) {
    return <Ionicons name={name} size={size} color={color} aria-hidden />;
});

export const GlyphCircle = ({ name, tone = 'info' }) => (
    <View style={circles[tone]}>
        <Glyph name={name} color={tones[tone].ink} />
    </View>
);

const circles = stylesFrom(tones, ({ fill }) => ({
    width: 40,
    height: 40,
    borderRadius: 20,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: fill,
}));
