import NetInfo from '@react-native-community/netinfo';

// NetInfo's reachability check would contact a third-party host.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls `setOnline` now and on every change. Returns an unsubscriber. */
export function subscribeToConnectivity(setOnline) {
  return NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false));
}
