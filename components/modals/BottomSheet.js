import { memo } from 'react';
import { FlatList, KeyboardAvoidingView, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHasDialog } from '../../contexts/FeedbackContext';
import { useCountedOverlay } from '../../contexts/OverlaysContext';
import { useKeyboardCrowding } from '../../hooks/useKeyboardCrowding';
import { useListPlace } from '../../hooks/useListPlace';
import { useText } from '../../hooks/useText';
import { colors, radii, shadows, sizes, space } from '../../utils/tokens';
import { isSecondTap } from '../buttons/doubleTap';
import { IconAction } from '../buttons/IconAction';
import { Copy } from '../common/Copy';
import { Row, RowGap } from '../common/Layout';
import { Actionsheet } from './Actionsheet';
import { BehindOverlays } from './BehindOverlays';

const OpenSheet = ({ title, onClose, scroll = true, footer, children }) => {
    const { t } = useText();
    const insets = useSafeAreaInsets();
    const { height } = useWindowDimensions();
    const isCrowded = useKeyboardCrowding();
    // Back and Escape belong to a dialog over the sheet. In a browser, gluestack gives Escape to every open overlay.
    const hasDialog = useHasDialog();
    useCountedOverlay(true);

    return (
        <Actionsheet isOpen onClose={hasDialog ? undefined : onClose} isKeyboardDismissable={!hasDialog}>
            <Actionsheet.Backdrop onPress={(event) => isSecondTap(event) || onClose()} />
            <BehindOverlays isSheet>
                <KeyboardAvoidingView
                    behavior="padding"
                    style={[styles.dock, { paddingTop: insets.top + (isCrowded ? 0 : space.xxxl) }]}
                >
                    <Actionsheet.Content
                        aria-label={title}
                        onAccessibilityEscape={onClose}
                        style={[styles.sheet, { paddingBottom: isCrowded ? 0 : insets.bottom + space.lg }]}
                    >
                        <Row style={isCrowded ? styles.hidden : styles.titleRow}>
                            <Copy variant="heading" role="heading" aria-level={2} style={styles.title}>
                                {title}
                            </Copy>
                            <IconAction icon="close" color="muted" label={t('common.close')} onPress={onClose} />
                        </Row>
                        {scroll ? (
                            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                                {children}
                            </ScrollView>
                        ) : (
                            <View style={[styles.content, styles.shrink, { height }]}>{children}</View>
                        )}
                        {footer && !isCrowded ? <View style={styles.content}>{footer}</View> : null}
                    </Actionsheet.Content>
                </KeyboardAvoidingView>
            </BehindOverlays>
        </Actionsheet>
    );
};

/**
 * Its children scroll. With `scroll={false}` it is tall instead, for a search field over a `SheetList`.
 * It goes at once when closed: gluestack's closing animation would swallow taps for half a second.
 */
export const BottomSheet = ({ visible, ...sheet }) => (visible ? <OpenSheet {...sheet} /> : null);

/** It returns to the top when `showing`, the search, changes. */
export const SheetList = memo(function SheetList({ showing, ...props }) {
    const place = useListPlace({ showing, data: props.data });
    return (
        <FlatList
            keyboardShouldPersistTaps="handled"
            ItemSeparatorComponent={RowGap}
            contentContainerStyle={styles.list}
            ListHeaderComponentStyle={styles.listHeader}
            {...place}
            {...props}
        />
    );
});

const styles = StyleSheet.create({
    dock: {
        flex: 1,
        width: '100%',
        maxWidth: sizes.readingWidth,
        alignSelf: 'center',
        pointerEvents: 'box-none',
    },
    sheet: {
        maxHeight: '100%',
        paddingTop: space.sm,
        backgroundColor: colors.page,
        borderTopLeftRadius: radii.sheet,
        borderTopRightRadius: radii.sheet,
        ...shadows.overlay,
    },
    titleRow: { paddingLeft: space.lg, paddingRight: space.sm },
    hidden: { display: 'none' },
    title: { flex: 1 },
    content: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.sm },
    shrink: { flexShrink: 1 },
    listHeader: { marginBottom: space.sm },
    list: { paddingBottom: space.lg },
});
