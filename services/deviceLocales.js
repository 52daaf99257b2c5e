/** The device's languages in order of preference, as a hook. */
export { useLocales as useDeviceLocales } from 'expo-localization';
