import { StyleSheet } from 'react-native';
import { colors, fonts, radii, sizes, space } from '../../utils/tokens';
import { Copy } from '../common/Copy';
import { Input, InputField } from '../gluestack';
import { FieldFrame } from './FieldFrame';

/** The bordered box of a text field, with `leading` and `trailing` slots. */
export const TextBox = ({ label, invalid, leading, trailing, multiline, ...inputProps }) => (
    <Input isInvalid={invalid} h="auto" borderRadius={radii.md} bg={colors.surface} alignItems="center">
        {leading}
        <InputField
            aria-label={label}
            autoComplete="off"
            multiline={multiline}
            placeholderTextColor={colors.muted}
            style={[styles.input, multiline && styles.multiline]}
            {...inputProps}
        />
        {trailing}
    </Input>
);

/** Other props go to the TextInput. */
export const TextField = ({ label, hint, error, suffix, grow, ...inputProps }) => (
    <FieldFrame label={label} hint={hint} error={error} grow={grow}>
        <TextBox
            label={label}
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

/** Holds text, like any field: read it with `parseNumber`, and word its error with `numberProblem`. */
export const NumberField = (props) => <TextField inputMode="decimal" autoCorrect={false} {...props} />;

const styles = StyleSheet.create({
    input: { minWidth: 0, minHeight: sizes.control - 2, fontFamily: fonts.regular, fontSize: 16 },
    multiline: { minHeight: 104, maxHeight: 220, paddingVertical: space.md, textAlignVertical: 'top' },
    suffix: { paddingRight: space.md, flexShrink: 0 },
});
