import NetInfo from '@react-native-community/netinfo';

import type { Network } from '../types';
import { openWebSocket } from '../webSocket';

export function createNetwork(apiUrl: string): Network {
  // On iOS, NetInfo would otherwise poll a Google server. It expects 204 in response to HEAD.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health` });

  return {
    fetch: (request) => fetch(request),
    openSocket: openWebSocket,

    subscribe(listener) {
      let previousIsConnected: boolean | undefined;

      return NetInfo.addEventListener((state) => {
        // `isInternetReachable` is unused: it lags, and one slow probe in poor coverage would
        // disable requests that could succeed. An unknown state (null) counts as connected.
        const isConnected = state.isConnected !== false;

        if (isConnected !== previousIsConnected) {
          previousIsConnected = isConnected;
          listener(isConnected);
        }
      });
    },
  };
}
