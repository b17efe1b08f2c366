import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { appState } from './appState.js';

export const network = {
  /**
   * Calls `listener(isOnline)` with the current state and on each change, and returns the
   * unsubscribe function. Internet reachability is ignored: the server may be on the local network.
   */
  subscribe(listener) {
    const reportState = ({ isConnected }) => listener(isConnected !== false);
    const refreshState = () => getNetworkStateAsync().then(reportState);
    const subscription = addNetworkStateListener(reportState);
    // Android reports no network while it blocks a background app's data, and no event afterwards.
    const unsubscribeAppState = appState.subscribe((isForeground) => {
      if (isForeground) refreshState();
    });
    refreshState();

    return () => {
      subscription.remove();
      unsubscribeAppState();
    };
  },
};
