export { getInitialURL as launchLink, openSettings as openAppSettings } from 'expo-linking';
