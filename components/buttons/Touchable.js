import { Pressable } from 'react-native';
import { pressedStyle } from '../../utils/tokens';
import { isSecondTap, noteAction } from './doubleTap';

// Ticking and choosing show their effect in place, so they may be repeated at any speed.
const TOGGLES = ['checkbox', 'radio', 'switch', 'tab'];

/** A button that shows when it is pressed or disabled, and acts once on a double tap. */
export const Touchable = ({ style, disabled, role = 'button', onPress, ...props }) => (
    <Pressable
        role={role}
        disabled={disabled}
        style={({ pressed }) => [style, (pressed || disabled) && pressedStyle]}
        onPress={(event) => {
            if (isSecondTap(event)) return;
            if (!TOGGLES.includes(role)) noteAction(event);
            onPress(event);
        }}
        {...props}
    />
);
