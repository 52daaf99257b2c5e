import { NavigationContext, StackActions } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OpenDetailContext } from '../contexts/PaneContext';
import { useWideLayout } from '../hooks/useWideLayout';
import { colors, radii, space } from '../utils/tokens';
import { ROUTES, TAB_NAMES, TABS_ROUTE } from './routes';
import { RouteScreen } from './RouteScreen';
import { TabButton } from './TabButton';
import { useHasListPane } from './useHasListPane';
import { useSystemSearch } from './useSystemSearch';

const ROOMY_WIDTH = 1100;

const Sidebar = ({ activeTab, isRoomy, onSelect }) => {
    const { top } = useSafeAreaInsets();
    return (
        <View role="tablist" aria-orientation="vertical" style={[styles.sidebar, { paddingTop: top + space.lg }]}>
            {TAB_NAMES.map((name) => (
                <TabButton
                    key={name}
                    name={name}
                    selected={name === activeTab}
                    labelVariant={isRoomy ? 'strong' : 'micro'}
                    style={[isRoomy ? styles.entry : styles.railEntry, name === activeTab && styles.activeEntry]}
                    onPress={onSelect}
                />
            ))}
        </View>
    );
};

/** The list pane is no route. It gets the stack's actions and, being always in view, events that never fire. */
const ListPane = ({ name, navigation, detail }) => {
    const ownNavigation = useMemo(() => ({ ...navigation, addListener: () => () => undefined }), [navigation]);
    return (
        <NavigationContext value={ownNavigation}>
            <OpenDetailContext value={detail}>
                <RouteScreen name={name} pane="list" />
            </OpenDetailContext>
        </NavigationContext>
    );
};

/**
 * What surrounds the stack: on a tablet, the sidebar and the list pane.
 * The stack keeps its place in the tree at every size, so resizing loses no screen's state.
 */
export const Frame = ({ state, navigation, children }) => {
    useSystemSearch(navigation);
    const isWide = useWideLayout();
    const isRoomy = useWindowDimensions().width >= ROOMY_WIDTH;
    const { top, left, right } = useSafeAreaInsets();

    const [tabs, firstDetail] = state.routes;
    const activeTab = tabs.state?.routes[tabs.state.index ?? 0].name ?? TAB_NAMES[0];
    const topRoute = ROUTES[state.routes[state.index].name];
    const showsList = useHasListPane(activeTab) && (!topRoute || topRoute.beside === activeTab);
    const showTab = (screen) => navigation.dispatch(StackActions.popTo(TABS_ROUTE, { screen }));

    return (
        <View style={[styles.frame, { paddingLeft: left, paddingRight: right }]}>
            {isWide && !topRoute?.fullScreen && <Sidebar activeTab={activeTab} isRoomy={isRoomy} onSelect={showTab} />}
            {showsList && (
                <View style={[styles.list, { width: isRoomy ? 400 : 330 }]}>
                    <ListPane key={activeTab} name={activeTab} navigation={navigation} detail={firstDetail} />
                </View>
            )}
            <View style={styles.stack}>{children}</View>
            {isWide && <View style={[styles.statusBar, { height: top }]} />}
        </View>
    );
};

const styles = StyleSheet.create({
    frame: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
    sidebar: { gap: space.xs, paddingHorizontal: space.xs, backgroundColor: colors.surface },
    railEntry: { minWidth: 76, alignItems: 'center', gap: space.xs, paddingVertical: space.md, borderRadius: radii.md },
    entry: {
        width: 184,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        marginHorizontal: space.xs,
        padding: space.md,
        borderRadius: radii.md,
    },
    activeEntry: { backgroundColor: colors.tint },
    list: { borderLeftWidth: 1, borderRightWidth: 1, borderColor: colors.hairline },
    // The status bar's white text would vanish over the sidebar.
    statusBar: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: colors.primary },
    stack: { flex: 1, overflow: 'hidden' },
});
