import { colors, fonts, space } from '../../utils/tokens';
import { fieldBox, FieldFrame } from './FieldFrame';

export const DateField = ({ value, onChange, clearable: _clearable, ...frame }) => (
    <FieldFrame {...frame}>
        <input
            type="date"
            aria-label={frame.label}
            max="9999-12-31"
            value={value ?? ''}
            onChange={(event) => onChange(event.target.value || null)}
            style={{ ...inputStyle, borderColor: frame.error ? colors.danger : colors.border }}
        />
    </FieldFrame>
);

const inputStyle = {
    ...fieldBox,
    boxSizing: 'border-box',
    borderStyle: 'solid',
    paddingInline: space.md,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
};
