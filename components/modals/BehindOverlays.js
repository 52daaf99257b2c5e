import { StyleSheet, View } from 'react-native';
import { useHasDialog } from '../../contexts/FeedbackContext';
import { InSheetContext, useHasOpenOverlay } from '../../contexts/OverlaysContext';

/**
 * Hides the screens, or a sheet, from VoiceOver and TalkBack while something covers them.
 * gluestack keeps the focus inside an overlay only on the web.
 */
export const BehindOverlays = ({ isSheet, children }) => {
    const hasDialog = useHasDialog();
    const hasOpenOverlay = useHasOpenOverlay();
    const isCovered = hasDialog || (hasOpenOverlay && !isSheet);
    return (
        <View
            collapsable={false}
            accessibilityElementsHidden={isCovered}
            importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
            style={styles.layer}
        >
            <InSheetContext value={Boolean(isSheet)}>{children}</InSheetContext>
        </View>
    );
};

const styles = StyleSheet.create({
    layer: { flex: 1, pointerEvents: 'box-none' },
});
