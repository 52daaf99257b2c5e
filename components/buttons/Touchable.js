import { Pressable } from 'react-native';
import { pressedStyle } from '../../utils/tokens';

/** A button that shows when it is pressed or disabled. */
export const Touchable = ({ style, disabled, ...props }) => (
    <Pressable
        role="button"
        disabled={disabled}
        style={({ pressed }) => [style, (pressed || disabled) && pressedStyle]}
        {...props}
    />
);
