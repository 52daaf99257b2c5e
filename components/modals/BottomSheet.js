import { FlatList, KeyboardAvoidingView, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCountedOverlay } from '../../contexts/OverlaysContext';
import { useKeyboardCrowding } from '../../hooks/useKeyboardCrowding';
import { useListPlace } from '../../hooks/useListPlace';
import { useText } from '../../hooks/useText';
import { colors, radii, sizes, space } from '../../utils/tokens';
import { isSecondTap } from '../buttons/doubleTap';
import { IconAction } from '../buttons/IconAction';
import { Copy } from '../common/Copy';
import { Row, RowGap } from '../common/Layout';
import { Actionsheet, ActionsheetBackdrop, ActionsheetContent } from '../gluestack';
import { BehindOverlays } from './BehindOverlays';

// As long as the sheet's own slide. Left to itself, the backdrop goes on fading after the sheet has arrived.
const FADE = { type: 'timing', duration: 200 };

const OpenSheet = ({ title, onClose, scroll = true, footer, children }) => {
    const { t } = useText();
    const insets = useSafeAreaInsets();
    const { height } = useWindowDimensions();
    const isCrowded = useKeyboardCrowding();
    useCountedOverlay(true);

    return (
        <Actionsheet isOpen onClose={onClose}>
            <ActionsheetBackdrop transition={FADE} onPress={(event) => isSecondTap(event) || onClose()} />
            <BehindOverlays isSheet>
                <KeyboardAvoidingView
                    behavior="padding"
                    style={[styles.dock, { paddingTop: insets.top + (isCrowded ? 0 : space.xxxl) }]}
                >
                    <ActionsheetContent
                        aria-label={title}
                        onAccessibilityEscape={onClose}
                        h="auto"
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
                    </ActionsheetContent>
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
export const SheetList = ({ showing, ...props }) => {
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
};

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
        alignItems: 'stretch',
        paddingHorizontal: 0,
        paddingTop: space.sm,
        backgroundColor: colors.page,
        borderTopLeftRadius: radii.sheet,
        borderTopRightRadius: radii.sheet,
    },
    titleRow: { paddingLeft: space.lg, paddingRight: space.sm },
    hidden: { display: 'none' },
    title: { flex: 1 },
    content: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.sm },
    shrink: { flexShrink: 1 },
    listHeader: { marginBottom: space.sm },
    list: { paddingBottom: space.lg },
});
