import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

export const network = {
  /**
   * Calls `listener(isOnline)` with the current state and on each change, and returns the
   * unsubscribe function. Internet reachability is ignored: the server may be on the local network.
   */
  subscribe(listener) {
    const reportState = ({ isConnected }) => listener(isConnected !== false);
    getNetworkStateAsync().then(reportState);
    const subscription = addNetworkStateListener(reportState);
    return () => subscription.remove();
  },
};
