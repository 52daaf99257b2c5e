import { config } from '@gluestack-ui/config';
import { colors, fonts } from '../../utils/tokens';
import { GluestackUIProvider } from '../gluestack';

const look = {
    ...config,
    tokens: {
        ...config.tokens,
        colors: {
            ...config.tokens.colors,
            primary500: colors.primary,
            primary600: colors.primary,
            primary700: colors.primary,
            error700: colors.danger,
            text900: colors.text,
            text500: colors.muted,
            background300: colors.border,
            backgroundLight300: colors.border,
            borderLight300: colors.border,
            borderLight400: colors.primary,
            textLight900: colors.text,
            textLight500: colors.muted,
        },
        fonts: { ...config.tokens.fonts, heading: fonts.bold, body: fonts.regular },
    },
};

/** Gluestack set to the app's look. Sheets and dialogs render here, so they see only the contexts above it. */
export const LookProvider = ({ children }) => <GluestackUIProvider config={look}>{children}</GluestackUIProvider>;
