import NetInfo, { NetInfoStateType, type NetInfoState } from '@react-native-community/netinfo';
import type { ConnectivityAdapter } from './types';

/** An undetermined state counts as online, so that calls are not refused while the first probe runs. */
function isOnline({ type, isConnected, isInternetReachable }: NetInfoState): boolean {
  return type === NetInfoStateType.unknown || (isConnected === true && isInternetReachable !== false);
}

export function createPhoneConnectivity(apiBaseUrl: string): ConnectivityAdapter {
  // The default probe goes to a Google host. Any HTTP response from our API proves the connection.
  NetInfo.configure({
    reachabilityUrl: `${apiBaseUrl}/health`,
    reachabilityTest: async () => true,
    useNativeReachability: false,
  });

  return { subscribe: (listener) => NetInfo.addEventListener((state) => listener(isOnline(state))) };
}
