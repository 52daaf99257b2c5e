import { createStackNavigator } from '@react-navigation/stack';
import { Easing } from 'react-native';
import { useWideLayout } from '../hooks/useWideLayout';
import { BottomTabs } from './BottomTabs';
import { Frame } from './Frame';
import { DETAIL_NAMES, ROUTES, TABS_ROUTE } from './routes';
import { RouteScreen } from './RouteScreen';

const Stack = createStackNavigator();
const NO_PARAMS = {};

// The default spring goes on settling for half a second.
const SLIDE = { animation: 'timing', config: { duration: 220, easing: Easing.out(Easing.cubic) } };
const SLIDING = {
    animation: 'slide_from_right',
    transitionSpec: { open: SLIDE, close: SLIDE },
    cardOverlayEnabled: false,
};
const STILL = { animation: 'none' };

const DetailContent = ({ route, navigation }) => (
    <RouteScreen name={route.name} pane="detail" route={route} navigation={navigation} />
);

export const RootStack = () => {
    const isWide = useWideLayout();
    return (
        <Stack.Navigator
            layout={(props) => <Frame {...props} />}
            screenOptions={({ route }) => ({
                headerShown: false,
                ...(isWide ? STILL : SLIDING),
                // A stroke that starts at the edge of the signature pad is not a swipe back.
                ...(ROUTES[route.name]?.fullScreen && { gestureEnabled: false }),
                // On the web the card would otherwise grow with its content and scroll the header away.
                cardStyle: { flex: 1 },
            })}
        >
            <Stack.Screen name={TABS_ROUTE} component={BottomTabs} options={STILL} />
            {DETAIL_NAMES.map((name) => (
                <Stack.Screen key={name} name={name} component={DetailContent} initialParams={NO_PARAMS} />
            ))}
        </Stack.Navigator>
    );
};
