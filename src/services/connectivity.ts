import NetInfo from '@react-native-community/netinfo';

import { getAppServices } from './app-services';

/** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
export function subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void {
  // NetInfo's default probe goes to a third party. A sync already shows whether our server is reachable.
  NetInfo.configure({ reachabilityUrl: `${getAppServices().serverUrl}/health`, reachabilityShouldRun: () => false });
  return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
}
