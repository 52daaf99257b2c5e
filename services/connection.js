import NetInfo from '@react-native-community/netinfo';

// By default netinfo probes a Google address. With the probe off, only `isConnected` means anything.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** An unknown state counts as online: the browser then reports any failure itself. */
export const isOffline = async () => (await NetInfo.fetch()).isConnected === false;
