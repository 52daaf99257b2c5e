import { StyleSheet } from 'react-native';
import { colors, space } from '../../utils/tokens';
import { ActionButton } from '../buttons/ActionButton';
import { Copy } from './Copy';
import { Glyph } from './Glyph';
import { Column } from './Layout';

/** `action` holds the props of the one button. */
export const EmptyState = ({ icon, title, message, action }) => (
    <Column style={styles.empty}>
        <Glyph name={icon} size={56} color={colors.border} />
        <Copy variant="heading" style={styles.centred}>
            {title}
        </Copy>
        {message ? (
            <Copy color="muted" style={styles.centred}>
                {message}
            </Copy>
        ) : null}
        {action ? <ActionButton {...action} /> : null}
    </Column>
);

const styles = StyleSheet.create({
    empty: { alignItems: 'center', paddingVertical: space.xxxl, paddingHorizontal: space.lg },
    centred: { textAlign: 'center' },
});
