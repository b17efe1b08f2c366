import { BackHandler } from 'react-native';

export const backButton = {
  /** Sends Android's back action to `listener` alone, until the returned function is called. */
  intercept(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
};
