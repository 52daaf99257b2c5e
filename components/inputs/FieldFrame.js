import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors, radii, sizes, space } from '../../utils/tokens';
import { Touchable } from '../buttons/Touchable';
import { Copy } from '../common/Copy';
import { Glyph } from '../common/Glyph';
import { Column } from '../common/Layout';

const FieldError = ({ label, error }) => {
    useAnnouncement(`${label}: ${error}`);
    return (
        <Copy variant="caption" color="danger" role="alert">
            {error}
        </Copy>
    );
};

/** The label above a control, and its error or hint below. */
export const FieldFrame = ({ label, hint, error, grow, children }) => (
    <Column gap="xs" grow={grow}>
        <Copy variant="label" color="muted">
            {label}
        </Copy>
        {children}
        {error ? <FieldError label={label} error={error} /> : null}
        {!error && hint ? (
            <Copy variant="caption" color="muted">
                {hint}
            </Copy>
        ) : null}
    </Column>
);

/** Looks like a field, and opens a picker. */
export const PickerBox = ({ label, icon, invalid, onPress, children }) => (
    <Touchable aria-label={label} onPress={() => onPress()} style={[fieldBox, styles.box, invalid && styles.invalid]}>
        <Column gap="xs" grow>
            {children}
        </Column>
        <Glyph name={icon} />
    </Touchable>
);

export const fieldBox = {
    minHeight: sizes.control,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
};

const styles = StyleSheet.create({
    box: { flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.md },
    invalid: { borderColor: colors.danger },
});
