import { StyleSheet } from 'react-native';
import { colors, space } from '../../utils/tokens';
import { ActionButton } from '../buttons/ActionButton';
import { Copy } from './Copy';
import { Glyph } from './Glyph';
import { Column } from './Layout';

/** A large icon over a centred title and message. */
export const Headline = ({ icon, color = colors.border, title, message }) => (
    <Column gap="sm" style={styles.headline}>
        <Glyph name={icon} size={56} color={color} />
        <Copy variant="heading" style={styles.centred}>
            {title}
        </Copy>
        {message ? (
            <Copy color="muted" style={styles.centred}>
                {message}
            </Copy>
        ) : null}
    </Column>
);

/** `action` holds the props of the one button. */
export const EmptyState = ({ action, ...headline }) => (
    <Column gap="lg" style={styles.empty}>
        <Headline {...headline} />
        {action ? <ActionButton {...action} /> : null}
    </Column>
);

const styles = StyleSheet.create({
    empty: { alignItems: 'center', paddingVertical: space.xxxl, paddingHorizontal: space.lg },
    headline: { alignItems: 'center', alignSelf: 'stretch' },
    centred: { textAlign: 'center' },
});
