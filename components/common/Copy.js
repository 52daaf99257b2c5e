import { Text } from 'react-native';
import { colors, typeScale } from '../../utils/tokens';
import { stylesFrom } from './stylesFrom';

/** All text in the app. `variant` is a key of `typeScale`, `color` one of `colors`. */
export const Copy = ({ variant = 'body', color = 'text', style, ...props }) => (
    <Text style={[variants[variant], inks[color], style]} {...props} />
);

const variants = stylesFrom(typeScale, (type) => ({ ...type, flexShrink: 1 }));
const inks = stylesFrom(colors, (color) => ({ color }));
