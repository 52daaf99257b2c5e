import { Chip } from '../buttons/Chip';
import { Row } from '../common/Layout';
import { FieldFrame } from './FieldFrame';

/**
 * Chips for `options` (`{ value, label, icon? }`). With `multiple`, `value` is a list in the options' order.
 * With `clearable`, a second tap sets the value to null.
 */
export const ChoiceField = ({ options, value, onChange, multiple, clearable, ...frame }) => {
    const isChosen = (option) => (multiple ? value.includes(option.value) : option.value === value);

    const toggle = (tapped) => {
        if (!multiple) return onChange(clearable && isChosen(tapped) ? null : tapped.value);
        const chosen = options.filter((option) => isChosen(option) !== (option === tapped));
        return onChange(chosen.map((option) => option.value));
    };

    return (
        <FieldFrame {...frame}>
            <Row wrap role={multiple ? 'group' : 'radiogroup'} aria-label={frame.label}>
                {options.map((option) => (
                    <Chip
                        key={option.value}
                        label={option.label}
                        icon={option.icon}
                        role={multiple ? 'checkbox' : 'radio'}
                        selected={isChosen(option)}
                        onPress={() => toggle(option)}
                    />
                ))}
            </Row>
        </FieldFrame>
    );
};
