import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FaultBoundary, SingleWindow } from './components/common';
import { BehindOverlays, Dialogs, SheetHost, Toasts } from './components/modals';
import { AppProviders } from './contexts/AppProviders';
import { i18n } from './locales';
import { linking } from './navigation/linking';
import { RootStack } from './navigation/RootStack';
import { colors } from './utils/tokens';

const FONT_FILES = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...Ionicons.font };
const navigationLook = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };
const documentTitle = { formatter: () => i18n.t('common.appName') };

export default function App({ navigationRef }) {
    const [fontsLoaded, fontFault] = useFonts(FONT_FILES);

    return (
        <GestureHandlerRootView>
            <SafeAreaProvider>
                <FaultBoundary>
                    <AppProviders>
                        <NavigationContainer
                            ref={navigationRef}
                            theme={navigationLook}
                            linking={linking}
                            documentTitle={documentTitle}
                        >
                            <SheetHost>
                                <StatusBar style="light" />
                                <BehindOverlays>
                                    <SingleWindow>{(fontsLoaded || fontFault) && <RootStack />}</SingleWindow>
                                </BehindOverlays>
                                <Toasts />
                            </SheetHost>
                            <Dialogs />
                        </NavigationContainer>
                    </AppProviders>
                </FaultBoundary>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
