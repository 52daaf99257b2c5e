import { FlatList, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePane } from '../../contexts/PaneContext';
import { useKeyboardCrowding } from '../../hooks/useKeyboardCrowding';
import { useListPlace } from '../../hooks/useListPlace';
import { useWideLayout } from '../../hooks/useWideLayout';
import { colors, sizes, space } from '../../utils/tokens';
import { RowGap } from './Layout';
import { PageHeader } from './PageHeader';

/** The tab bar clears the home bar on a phone's tabs; everywhere else the page must. */
function useBottomInset() {
    const { bottom } = useSafeAreaInsets();
    const isWide = useWideLayout();
    return usePane() === 'tab' && !isWide ? 0 : bottom;
}

function useScrollProps() {
    const paddingBottom = space.xxxl + useBottomInset();
    return {
        contentContainerStyle: [styles.bounded, styles.content, { paddingBottom }],
        keyboardShouldPersistTaps: 'handled',
        // A page of plain text must still scroll from a keyboard.
        tabIndex: 0,
    };
}

/**
 * A screen: gradient header, a body of reading width, and an optional pinned footer.
 * The title and footer give way to a keyboard that crowds the screen, unless the `footerHoldsField`.
 */
export const Page = ({ headerContent, footer, footerHoldsField, scroll = true, scrollRef, children, ...header }) => {
    const scrollProps = useScrollProps();
    const bottom = useBottomInset();
    const isCrowded = useKeyboardCrowding();

    return (
        <KeyboardAvoidingView behavior="padding" style={styles.page}>
            <PageHeader {...header} hidesTitle={isCrowded}>
                {headerContent}
            </PageHeader>
            {scroll ? (
                <ScrollView ref={scrollRef} {...scrollProps}>
                    {children}
                </ScrollView>
            ) : (
                <View style={styles.body}>{children}</View>
            )}
            {footer && (footerHoldsField || !isCrowded) ? (
                <View style={[styles.footer, { paddingBottom: bottom + space.md }]}>
                    <View style={[styles.bounded, styles.footerContent]}>{footer}</View>
                </View>
            ) : null}
        </KeyboardAvoidingView>
    );
};

/** The virtualised body of a `Page` with `scroll={false}`. `name` and `showing` are those of `useListPlace`. */
export const PageList = ({ name, showing, ...props }) => {
    const place = useListPlace({ name, showing, data: props.data });
    const { contentContainerStyle, ...scrollProps } = useScrollProps();
    return (
        <FlatList
            {...scrollProps}
            {...place}
            contentContainerStyle={[contentContainerStyle, styles.list]}
            ListHeaderComponentStyle={styles.listHeader}
            ListFooterComponentStyle={styles.listFooter}
            ItemSeparatorComponent={RowGap}
            {...props}
        />
    );
};

const styles = StyleSheet.create({
    page: { flex: 1, backgroundColor: colors.page },
    body: { flex: 1 },
    bounded: { width: '100%', maxWidth: sizes.readingWidth, alignSelf: 'center', paddingHorizontal: space.lg },
    content: { paddingTop: space.lg, gap: space.lg },
    list: { gap: 0 },
    listHeader: { marginBottom: space.md },
    listFooter: { marginTop: space.md },
    footer: {
        paddingTop: space.md,
        backgroundColor: colors.surface,
        borderTopWidth: 1,
        borderTopColor: colors.hairline,
    },
    footerContent: { gap: space.sm },
});
