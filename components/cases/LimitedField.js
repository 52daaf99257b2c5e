import { memo } from 'react';
import { formatNumber } from '../../domain/numbers';
import { useText } from '../../hooks/useText';
import { TextField } from '../inputs';

/** A text field that says when it is full, and reports `{ [field]: text }`. Typing in one redraws no other. */
export const LimitedField = memo(function LimitedField({ field, value, maxLength, onChange, ...props }) {
    const { t, language } = useText();
    const isFull = value?.length >= maxLength;
    return (
        <TextField
            value={value}
            maxLength={maxLength}
            hint={isFull ? t('cases.editor.limit', { limit: formatNumber(maxLength, language) }) : undefined}
            onChangeText={(text) => onChange({ [field]: text })}
            {...props}
        />
    );
});
