import { AnimationResolver } from '@gluestack-style/animation-resolver';
import { MotionAnimationDriver } from '@gluestack-style/legend-motion-animation-driver';
import { createConfig } from '@gluestack-style/react';
import { Actionsheet } from '@gluestack-ui/config/build/theme/Actionsheet';
import { ActionsheetBackdrop } from '@gluestack-ui/config/build/theme/ActionsheetBackdrop';
import { ActionsheetContent } from '@gluestack-ui/config/build/theme/ActionsheetContent';
import { AlertDialog } from '@gluestack-ui/config/build/theme/AlertDialog';
import { AlertDialogBackdrop } from '@gluestack-ui/config/build/theme/AlertDialogBackdrop';
import { AlertDialogContent } from '@gluestack-ui/config/build/theme/AlertDialogContent';
import { Progress } from '@gluestack-ui/config/build/theme/Progress';
import { ProgressFilledTrack } from '@gluestack-ui/config/build/theme/ProgressFilledTrack';
import { colors, radii, space } from '../../utils/tokens';
import { GluestackUIProvider } from '../gluestack';

const SHADOW = {
    shadowColor: '#262626',
    shadowOffset: { width: 0, height: 3 },
    shadowRadius: 8,
    shadowOpacity: 0.2,
    elevation: 10,
};

// Only the themes in use, and the tokens that they name: the stock config loads over 150 themes at every start.
const look = {
    ...createConfig({
        aliases: { bg: 'backgroundColor', h: 'height', w: 'width', p: 'padding', rounded: 'borderRadius' },
        tokens: {
            colors: {
                primary500: colors.primary,
                backgroundLight0: colors.surface,
                backgroundLight50: colors.surface,
                backgroundLight300: colors.border,
                backgroundLight950: '#171717',
            },
            space: { 2: space.sm, 3: space.md, full: '100%' },
            radii: { lg: radii.sheet, '3xl': radii.sheet, full: radii.pill },
        },
        globalStyle: { variants: { hardShadow: { 5: SHADOW }, softShadow: { 3: SHADOW } } },
        plugins: [new AnimationResolver(MotionAnimationDriver)],
    }),
    components: {
        Actionsheet,
        ActionsheetBackdrop,
        ActionsheetContent,
        AlertDialog,
        AlertDialogBackdrop,
        AlertDialogContent,
        Progress,
        ProgressFilledTrack,
    },
};

/** Gluestack set to the app's look. Sheets and dialogs render here, so they see only the contexts above it. */
export const LookProvider = ({ children }) => <GluestackUIProvider config={look}>{children}</GluestackUIProvider>;
