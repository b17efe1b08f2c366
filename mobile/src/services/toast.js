import Toast from 'react-native-toast-message';

const DURATION_MS = 4000;
const ACTION_DURATION_MS = 7000;

export const toast = {
  /**
   * @param {object} options
   * @param {string} options.message
   * @param {'success' | 'danger'} [options.tone]
   * @param {{ label: string, onPress: () => void }} [options.action]
   */
  show({ message, tone = 'success', action }) {
    Toast.show({
      type: 'message',
      props: { message, tone, action },
      visibilityTime: action ? ACTION_DURATION_MS : DURATION_MS,
    });
  },
};
