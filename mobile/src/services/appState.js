import { AppState } from 'react-native';

export const appState = {
  /**
   * Calls `listener(isForeground)` on each change and returns the unsubscribe function.
   * iOS's `inactive` state (Control Center, a permission prompt) is not a change.
   */
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') listener(state === 'active');
    });
    return () => subscription.remove();
  },
};
