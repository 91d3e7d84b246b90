import { addEventListener, configure } from '@react-native-community/netinfo';

import type { Connectivity } from './deviceServices';

/** Call before anything else subscribes to NetInfo: `configure` drops the existing listeners. */
export function createConnectivity(): Connectivity {
  // The default reachability check polls a Google host on iOS.
  configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is null while the state is unknown, and a request may still succeed then.
    subscribe: (listener) => addEventListener((state) => listener(state.isConnected !== false)),
  };
}
