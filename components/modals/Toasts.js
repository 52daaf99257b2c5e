import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useShownFeedback } from '../../contexts/FeedbackContext';
import { useText } from '../../hooks/useText';
import { colors, radii, sizes, space } from '../../utils/tokens';
import { Touchable } from '../buttons/Touchable';
import { Copy } from '../common/Copy';

const ABOVE_FOOTERS = 96;
const MAX_TOASTS = 3;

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

/** The latest toasts that `useFeedback` asks for. */
export const Toasts = () => {
    const { toasts } = useShownFeedback();
    const { bottom } = useSafeAreaInsets();
    return (
        <View style={[styles.toasts, { bottom: bottom + ABOVE_FOOTERS }]}>
            {toasts.slice(-MAX_TOASTS).map((toast) => (
                <Toast key={toast.id} {...toast} />
            ))}
        </View>
    );
};

const styles = StyleSheet.create({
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
