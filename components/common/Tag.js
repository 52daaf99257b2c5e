import { StyleSheet, View } from 'react-native';
import { radii, space, tones } from '../../utils/tokens';
import { Copy } from './Copy';

export const Tag = ({ label, tone = 'info' }) => (
    <View style={[styles.tag, { backgroundColor: tones[tone].fill }]}>
        <Copy variant="micro" style={{ color: tones[tone].ink }}>
            {label}
        </Copy>
    </View>
);

const styles = StyleSheet.create({
    tag: { flexShrink: 1, paddingHorizontal: space.sm, paddingVertical: 3, borderRadius: radii.sm },
});
