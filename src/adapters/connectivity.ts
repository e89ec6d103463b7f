import NetInfo from '@react-native-community/netinfo';

import type {Connectivity} from '@/services/device';

/** Call once: NetInfo.configure removes every existing listener. */
export function createConnectivity(): Connectivity {
  // By default iOS polls a Google URL to compute isInternetReachable.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    subscribe(listener) {
      let lastReportedValue: boolean | null = null;
      return NetInfo.addEventListener(state => {
        // NetInfo reports null while the state is unknown.
        const isConnected = state.isConnected ?? true;
        if (isConnected !== lastReportedValue) {
          lastReportedValue = isConnected;
          listener(isConnected);
        }
      });
    },
  };
}
