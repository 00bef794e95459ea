import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { ConnectivityService } from '../deviceServices';

export function createConnectivityService(): ConnectivityService {
  // On iOS, NetInfo otherwise polls a Google URL for `isInternetReachable`, which is not read here.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      let wasConnected: boolean | null = null;
      const unsubscribeFromNetInfo = NetInfo.addEventListener(({ isConnected }) => {
        if (isConnected !== null && isConnected !== wasConnected) {
          wasConnected = isConnected;
          listener(isConnected);
        }
      });
      // iOS reports no network change to an app in the background.
      const appStateSubscription = AppState.addEventListener('change', appState => {
        if (appState === 'active') {
          void NetInfo.refresh();
        }
      });

      return () => {
        unsubscribeFromNetInfo();
        appStateSubscription.remove();
      };
    },
  };
}
