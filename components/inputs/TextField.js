import { useContext, useEffect, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { InSheetContext } from '../../contexts/OverlaysContext';
import { useText } from '../../hooks/useText';
import { colors, fonts, sizes, space } from '../../utils/tokens';
import { Copy } from '../common/Copy';
import { fieldBox, FieldFrame } from './FieldFrame';

/**
 * A sheet's portal hands `value` down one render late. A TextInput that sees the old text writes it back, which moves
 * the caret and drops letters. So what was typed stands in for `value` during that render.
 */
function useTypedText(value, onChangeText) {
    const isInSheet = useContext(InSheetContext);
    const [typed, setTyped] = useState(null);
    // eslint-disable-next-line react-hooks/set-state-in-effect -- the portal catches up in an effect too
    useEffect(() => setTyped(null), [typed]);
    return {
        value: typed ?? value,
        onChangeText(text) {
            if (isInSheet) setTyped(text);
            onChangeText(text);
        },
    };
}

/**
 * The bordered box of a text field, with `leading` and `trailing` slots.
 * It is not gluestack's Input, which resolves its styles again at every keystroke.
 */
export const TextBox = ({
    label,
    invalid,
    leading,
    trailing,
    multiline,
    value,
    onChangeText,
    onFocus,
    onBlur,
    ...inputProps
}) => {
    const { t } = useText();
    const text = useTypedText(value, onChangeText);
    const [isFocused, setFocused] = useState(false);
    return (
        <View
            collapsable={false}
            style={[styles.box, invalid && styles.invalid, isFocused && styles[invalid ? 'focusedInvalid' : 'focused']]}
        >
            {leading}
            <TextInput
                aria-label={label}
                aria-invalid={invalid}
                autoComplete="off"
                multiline={multiline}
                // iOS leaves a field that scrolls by itself under the keyboard, so a long text makes it grow.
                scrollEnabled={multiline ? false : undefined}
                // iOS's number pads have no return key. This puts one above them.
                inputAccessoryViewButtonLabel={t(inputProps.enterKeyHint === 'next' ? 'common.next' : 'common.done')}
                placeholderTextColor={colors.muted}
                style={[styles.input, multiline && styles.multiline]}
                onFocus={(event) => {
                    setFocused(true);
                    onFocus?.(event);
                }}
                onBlur={(event) => {
                    setFocused(false);
                    onBlur?.(event);
                }}
                {...text}
                {...inputProps}
            />
            {trailing}
        </View>
    );
};

/** Other props go to the TextInput. */
export const TextField = ({ label, hint, error, suffix, grow, ...inputProps }) => (
    <FieldFrame label={label} hint={hint} error={error} grow={grow}>
        <TextBox
            label={label}
            accessibilityHint={error || hint}
            invalid={Boolean(error)}
            trailing={
                suffix ? (
                    <Copy variant="strong" color="muted" style={styles.suffix}>
                        {suffix}
                    </Copy>
                ) : null
            }
            {...inputProps}
        />
    </FieldFrame>
);

/** Holds text, like any field: read it with `parseNumber`, and word its error with `problemText`. */
export const NumberField = (props) => <TextField inputMode="decimal" autoCorrect={false} {...props} />;

const styles = StyleSheet.create({
    box: { ...fieldBox, flexDirection: 'row', alignItems: 'center' },
    focused: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}` },
    focusedInvalid: { boxShadow: `inset 0 0 0 1px ${colors.danger}` },
    invalid: { borderColor: colors.danger },
    // The box shows the focus, in place of a browser's outline.
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: sizes.control - 2,
        paddingHorizontal: space.md,
        outlineWidth: 0,
        outlineStyle: 'solid',
        color: colors.text,
        fontFamily: fonts.regular,
        fontSize: 16,
    },
    multiline: { minHeight: 104, paddingVertical: space.md, textAlignVertical: 'top' },
    suffix: { paddingRight: space.md, flexShrink: 0 },
});
