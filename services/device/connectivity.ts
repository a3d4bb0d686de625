import {
  addEventListener,
  configure,
  refresh,
  type NetInfoState,
} from '@react-native-community/netinfo';
import type { Connectivity } from '../dependencies';

/** An undetermined state counts as online, so that launch waits for no probe. */
function isOnline({ isConnected, isInternetReachable }: NetInfoState): boolean {
  return isConnected !== false && isInternetReachable !== false;
}

export function createConnectivity(apiUrl: string): Connectivity {
  // The default probe goes to a Google address.
  configure({ reachabilityUrl: `${apiUrl}/health`, useNativeReachability: false });
  return {
    checkIsOnline: async () => isOnline(await refresh()),
    subscribe: (listener) => addEventListener((state) => listener(isOnline(state))),
  };
}
