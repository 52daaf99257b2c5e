import { Text } from 'react-native';
import { colors, typeScale } from '../../utils/tokens';

/** All text in the app. `variant` is a key of `typeScale`, `color` one of `colors`. */
export const Copy = ({ variant = 'body', color = 'text', style, ...props }) => (
    <Text style={[typeScale[variant], { color: colors[color], flexShrink: 1 }, style]} {...props} />
);
