import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { colors, tones } from '../../utils/tokens';
import { stylesFrom } from './stylesFrom';

const glyphStyles = {};

const glyphStyle = (fontSize, color) =>
    (glyphStyles[`${fontSize} ${color}`] ??= StyleSheet.create({
        glyph: { fontFamily: Ionicons.getFontFamily(), fontSize, color },
    }).glyph);

/**
 * A decorative icon: the control around it carries the label.
 * It is the bare character, because `Ionicons` wraps each in two components and builds its style again.
 */
export const Glyph = memo(function Glyph({ name, size = 20, color = colors.primary }) {
    const codePoint = Ionicons.glyphMap[name];
    return (
        <Text aria-hidden selectable={false} allowFontScaling={false} style={glyphStyle(size, color)}>
            {codePoint && String.fromCodePoint(codePoint)}
        </Text>
    );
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
