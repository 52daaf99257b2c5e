import { OverlayProvider } from '@gluestack-ui/overlay';
import { ScrollView, StyleSheet } from 'react-native';
import { useShownFeedback } from '../../contexts/FeedbackContext';
import { useText } from '../../hooks/useText';
import { colors, radii, shadows, space, tones } from '../../utils/tokens';
import { ActionButton } from '../buttons/ActionButton';
import { isSecondTap } from '../buttons/doubleTap';
import { Headline } from '../common/EmptyState';
import { LookProvider } from '../common/LookProvider';
import { ProgressBar } from '../common/Waiting';
import { AlertDialog, AlertDialogBackdrop, AlertDialogContent } from '../gluestack';

const QuestionDialog = ({ title, message, confirmLabel, cancelLabel, destructive, isFault, isNotice, answer }) => {
    const { t } = useText();
    const tone = tones[destructive || isFault ? 'danger' : 'info'];
    return (
        <AlertDialog isOpen onClose={() => answer(false)}>
            <AlertDialogBackdrop onPress={(event) => isSecondTap(event) || answer(false)} />
            <AlertDialogContent aria-label={title} style={styles.dialog}>
                <ScrollView>
                    <Headline icon={tone.icon} color={tone.ink} title={title} message={message} />
                </ScrollView>
                <ActionButton
                    label={confirmLabel}
                    variant={destructive ? 'danger' : 'primary'}
                    onPress={() => answer(true)}
                />
                {!isNotice && (
                    <ActionButton
                        variant="plain"
                        label={cancelLabel ?? t('common.cancel')}
                        onPress={() => answer(false)}
                    />
                )}
            </AlertDialogContent>
        </AlertDialog>
    );
};

/** Covers the app, so that nothing changes under a long job. Only its button stops the job. */
const ProgressDialog = ({ title, share, cancel }) => {
    const { t } = useText();
    return (
        <AlertDialog isOpen onClose={() => undefined}>
            <AlertDialogBackdrop />
            <AlertDialogContent aria-label={title} style={styles.dialog}>
                <Headline
                    icon="hourglass-outline"
                    color={tones.info.ink}
                    title={title}
                    message={t('common.keepOpen')}
                />
                <ProgressBar share={share} label={title} />
                <ActionButton variant="plain" label={t('common.cancel')} disabled={!cancel} onPress={cancel} />
            </AlertDialogContent>
        </AlertDialog>
    );
};

/** The dialogs that `useFeedback` asks for, one at a time. It comes after `SheetHost`, so that it covers the sheets. */
export const Dialogs = () => {
    const { dialog, progress } = useShownFeedback();
    if (!dialog && !progress) return null;
    return (
        <LookProvider>
            <OverlayProvider>
                {dialog ? <QuestionDialog {...dialog} /> : <ProgressDialog {...progress} />}
            </OverlayProvider>
        </LookProvider>
    );
};

const styles = StyleSheet.create({
    dialog: {
        width: '88%',
        maxWidth: 420,
        maxHeight: '90%',
        gap: space.md,
        padding: space.xl,
        borderRadius: radii.sheet,
        backgroundColor: colors.surface,
        ...shadows.overlay,
    },
});
