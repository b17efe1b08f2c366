import * as AppleAuthentication from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

const { AppleAuthenticationButton, AppleAuthenticationButtonStyle, AppleAuthenticationButtonType } =
  AppleAuthentication;

export const appleSignIn = {
  /** Resolves to false on Android. */
  isAvailable: () => AppleAuthentication.isAvailableAsync(),

  /** @returns {Promise<{ identityToken: string, nonce: string } | null>} Null when cancelled. */
  async requestCredential() {
    const nonce = randomUUID();
    try {
      const { identityToken } = await AppleAuthentication.signInAsync({
        requestedScopes: [AppleAuthentication.AppleAuthenticationScope.EMAIL],
        nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
      });
      return { identityToken, nonce };
    } catch (error) {
      if (error.code === 'ERR_REQUEST_CANCELED') return null;
      throw error;
    }
  },

  /** The system's button, which Apple's guidelines ask for. It words and labels itself. */
  Button: ({ isDark, height, onPress }) => (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={AppleAuthenticationButtonStyle[isDark ? 'WHITE' : 'BLACK']}
      cornerRadius={height / 2}
      onPress={onPress}
      style={{ height }}
    />
  ),
};
