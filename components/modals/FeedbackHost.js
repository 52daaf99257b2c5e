import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useShownFeedback } from '../../contexts/FeedbackContext';
import { useText } from '../../hooks/useText';
import { colors, radii, sizes, space, tones } from '../../utils/tokens';
import { ActionButton } from '../buttons/ActionButton';
import { isSecondTap } from '../buttons/doubleTap';
import { Touchable } from '../buttons/Touchable';
import { Copy } from '../common/Copy';
import { Headline } from '../common/EmptyState';
import { ProgressBar } from '../common/Waiting';
import { AlertDialog, AlertDialogBackdrop, AlertDialogContent } from '../gluestack';

const ABOVE_FOOTERS = 96;
const MAX_TOASTS = 3;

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

const Toast = ({ message, undo }) => {
    const { t } = useText();
    return (
        <View role="status" style={[styles.toast, !undo && styles.passive]}>
            <Copy variant="strong" color="onPrimary" style={styles.message}>
                {message}
            </Copy>
            {undo && (
                <Touchable aria-label={t('common.undo')} onPress={undo} style={styles.undo}>
                    <Copy variant="strong" color="tint" style={styles.undoLabel}>
                        {t('common.undo')}
                    </Copy>
                </Touchable>
            )}
        </View>
    );
};

/** Shows what `useFeedback` asks for: one dialog at a time, and the latest toasts. */
export const FeedbackHost = () => {
    const { dialog, progress, toasts } = useShownFeedback();
    const { bottom } = useSafeAreaInsets();
    return (
        <>
            {dialog && <QuestionDialog {...dialog} />}
            {progress && !dialog && <ProgressDialog {...progress} />}
            <View style={[styles.toasts, { bottom: bottom + ABOVE_FOOTERS }]}>
                {toasts.slice(-MAX_TOASTS).map((toast) => (
                    <Toast key={toast.id} {...toast} />
                ))}
            </View>
        </>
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
    },
    toasts: { position: 'absolute', left: 0, right: 0, alignItems: 'center', gap: space.xs, pointerEvents: 'box-none' },
    toast: {
        flexDirection: 'row',
        alignItems: 'center',
        maxWidth: '90%',
        borderRadius: radii.md,
        backgroundColor: colors.text,
    },
    passive: { pointerEvents: 'none' },
    message: { paddingHorizontal: space.lg, paddingVertical: space.md },
    undo: { minHeight: sizes.touch, justifyContent: 'center', paddingHorizontal: space.lg },
    undoLabel: { flexShrink: 0, textDecorationLine: 'underline' },
});
