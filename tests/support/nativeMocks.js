import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: require('react-native').View,
    DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('react-native/Libraries/Settings/Settings', () => ({ default: { set: jest.fn() } }));

// The stack navigator and gluestack touch these on import; nothing in this project can mend that.
const LIBRARY_DEPRECATIONS = /^(InteractionManager|SafeAreaView) has been deprecated/;
const warn = console.warn;
console.warn = (message, ...rest) => LIBRARY_DEPRECATIONS.test(message) || warn(message, ...rest);

// The library takes a global Buffer for a sign of Node, and a phone has none.
jest.mock('@exodus/bytes/encoding-lite.js', () => {
    const { Buffer } = globalThis;
    globalThis.Buffer = undefined;
    const library = jest.requireActual('@exodus/bytes/encoding-lite.js');
    globalThis.Buffer = Buffer;
    return library;
});
