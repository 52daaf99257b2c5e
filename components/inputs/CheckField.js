import { StyleSheet, View } from 'react-native';
import { sizes, space } from '../../utils/tokens';
import { Touchable } from '../buttons/Touchable';
import { Copy } from '../common/Copy';
import { Glyph } from '../common/Glyph';

export const CheckField = ({ label, hint, value, onChange }) => (
    <Touchable
        role="checkbox"
        aria-label={label}
        accessibilityHint={hint}
        aria-checked={value}
        onPress={() => onChange(!value)}
        style={styles.row}
    >
        <Glyph name={value ? 'checkbox' : 'square-outline'} size={26} />
        <View style={styles.texts}>
            <Copy>{label}</Copy>
            {hint ? (
                <Copy variant="caption" color="muted">
                    {hint}
                </Copy>
            ) : null}
        </View>
    </Touchable>
);

const styles = StyleSheet.create({
    row: { minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: space.md },
    texts: { flex: 1 },
});
