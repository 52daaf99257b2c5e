import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, space } from '../../utils/tokens';
import { Touchable } from '../buttons/Touchable';

/** With `onPress` the whole card is one button, so put no other control in it. `selected` marks the open row. */
export const Card = ({ onPress, selected, style, ...props }) => {
    const cardStyle = [styles.card, selected && styles.selected, style];
    if (!onPress) return <View style={cardStyle} {...props} />;
    return <Touchable onPress={() => onPress()} style={cardStyle} {...props} />;
};

const styles = StyleSheet.create({
    card: {
        gap: space.md,
        padding: space.lg - 2,
        borderRadius: radii.lg,
        borderWidth: 2,
        borderColor: colors.surface,
        backgroundColor: colors.surface,
        ...shadows.card,
    },
    selected: { borderColor: colors.primary },
});
