import { AnimationResolver } from '@gluestack-style/animation-resolver';
import { MotionAnimationDriver } from '@gluestack-style/legend-motion-animation-driver';
import { createConfig, StyledProvider } from '@gluestack-style/react';
import { AlertDialog } from '@gluestack-ui/config/build/theme/AlertDialog';
import { AlertDialogBackdrop } from '@gluestack-ui/config/build/theme/AlertDialogBackdrop';
import { AlertDialogContent } from '@gluestack-ui/config/build/theme/AlertDialogContent';
import { Progress } from '@gluestack-ui/config/build/theme/Progress';
import { ProgressFilledTrack } from '@gluestack-ui/config/build/theme/ProgressFilledTrack';
import { colors, radii, space } from '../../utils/tokens';

// Only the themes in use, and the tokens that they name: the stock config loads over 150 themes.
const look = {
    ...createConfig({
        aliases: { bg: 'backgroundColor', h: 'height', w: 'width', rounded: 'borderRadius' },
        tokens: {
            colors: {
                primary500: colors.primary,
                backgroundLight50: colors.surface,
                backgroundLight300: colors.border,
                backgroundLight950: colors.backdrop,
            },
            space: { 2: space.sm, 3: space.md, full: '100%' },
            radii: { lg: radii.sheet, full: radii.pill },
        },
        plugins: [new AnimationResolver(MotionAnimationDriver)],
    }),
    components: {
        AlertDialog,
        AlertDialogBackdrop,
        AlertDialogContent,
        Progress,
        ProgressFilledTrack,
    },
};

/** Sets a themed gluestack component to the app's look. At the root it would load the style engine and SVG at start. */
export const LookProvider = ({ children }) => <StyledProvider config={look}>{children}</StyledProvider>;
