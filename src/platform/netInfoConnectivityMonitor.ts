import NetInfo from "@react-native-community/netinfo";

import type { ConnectivityMonitor } from "@/shared/services/AppServices";

export function createNetInfoConnectivityMonitor(): ConnectivityMonitor {
  // The default reachability check polls a Google server. Request timeouts cover a dead link.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while the state is unknown, which must not block requests.
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
