import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useShownFeedback } from '../../contexts/FeedbackContext';
import { useText } from '../../hooks/useText';
import { colors, radii, space, tones } from '../../utils/tokens';
import { ActionButton } from '../buttons/ActionButton';
import { Copy } from '../common/Copy';
import { Headline } from '../common/EmptyState';
import { AlertDialog, AlertDialogBackdrop, AlertDialogContent } from '../gluestack';

const ABOVE_FOOTERS = 96;

const QuestionDialog = ({ title, message, confirmLabel, destructive, isFault, answer }) => {
    const { t } = useText();
    const tone = tones[destructive || isFault ? 'danger' : 'info'];
    return (
        <AlertDialog isOpen onClose={() => answer(false)}>
            <AlertDialogBackdrop />
            <AlertDialogContent aria-label={title} style={styles.dialog}>
                <Headline icon={tone.icon} color={tone.ink} title={title} message={message} />
                <ActionButton
                    label={confirmLabel}
                    variant={destructive ? 'danger' : 'primary'}
                    onPress={() => answer(true)}
                />
                {!isFault && <ActionButton variant="plain" label={t('common.cancel')} onPress={() => answer(false)} />}
            </AlertDialogContent>
        </AlertDialog>
    );
};

/** Shows what `useFeedback` asks for: one dialog at a time, and a toast. */
export const FeedbackHost = () => {
    const { dialog, toast } = useShownFeedback();
    const { bottom } = useSafeAreaInsets();
    return (
        <>
            {dialog && <QuestionDialog {...dialog} />}
            {toast && (
                <View role="status" style={[styles.toast, { bottom: bottom + ABOVE_FOOTERS }]}>
                    <Copy variant="strong" color="onPrimary">
                        {toast.message}
                    </Copy>
                </View>
            )}
        </>
    );
};

const styles = StyleSheet.create({
    dialog: {
        width: '88%',
        maxWidth: 420,
        gap: space.md,
        padding: space.xl,
        borderRadius: radii.sheet,
        backgroundColor: colors.surface,
    },
    toast: {
        position: 'absolute',
        alignSelf: 'center',
        maxWidth: '90%',
        paddingHorizontal: space.lg,
        paddingVertical: space.md,
        borderRadius: radii.md,
        backgroundColor: colors.text,
        pointerEvents: 'none',
    },
});
