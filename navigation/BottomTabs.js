import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../components/common';
import { useText } from '../hooks/useText';
import { useWideLayout } from '../hooks/useWideLayout';
import { colors, space } from '../utils/tokens';
import { ROUTES, TAB_NAMES } from './routes';
import { RouteScreen } from './RouteScreen';
import { TabButton } from './TabButton';
import { useHasListPane } from './useHasListPane';

const Tabs = createBottomTabNavigator();

const TabBar = ({ state, navigation, insets }) => (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, space.sm) }]}>
        {state.routes.map(({ name }, index) => (
            <TabButton
                key={name}
                name={name}
                selected={index === state.index}
                raised={ROUTES[name].raised}
                style={styles.tab}
                onPress={navigation.navigate}
            />
        ))}
    </View>
);

/** A browser keeps the other tabs in the page, where the keyboard could otherwise reach them. */
const Scene = ({ children }) => (
    <View inert={!useIsFocused()} style={styles.scene}>
        {children}
    </View>
);

/** On a tablet the frame shows a split tab's list, and this place waits for a detail. */
const TabContent = ({ route }) => {
    const { t } = useText();
    const { name } = route;
    const hasListPane = useHasListPane(name);
    return (
        <Scene>
            {hasListPane ? (
                <EmptyState icon={`${ROUTES[name].icon}-outline`} title={t(`common.pickFromList.${name}`)} />
            ) : (
                <RouteScreen name={name} pane="tab" />
            )}
        </Scene>
    );
};

export const BottomTabs = () => {
    const isWide = useWideLayout();
    return (
        <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => !isWide && <TabBar {...props} />}>
            {TAB_NAMES.map((name) => (
                <Tabs.Screen key={name} name={name} component={TabContent} />
            ))}
        </Tabs.Navigator>
    );
};

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.hairline },
    tab: { flexGrow: 1, minWidth: 56, minHeight: 54, alignItems: 'center', justifyContent: 'flex-end', gap: 3 },
    scene: { flex: 1, justifyContent: 'center' },
});
