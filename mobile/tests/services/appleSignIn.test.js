import { signInAsync } from 'expo-apple-authentication';
import { appleSignIn } from '../../src/services/appleSignIn.jsx';

jest.mock('expo-apple-authentication', () => ({
  signInAsync: jest.fn(),
  AppleAuthenticationScope: { EMAIL: 1 },
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digestStringAsync: async (algorithm, text) => `${algorithm} of ${text}`,
  randomUUID: () => 'nonce',
}));

test('gives Apple the hash of the nonce, and the server the nonce itself', async () => {
  signInAsync.mockResolvedValue({ identityToken: 'token' });

  expect(await appleSignIn.requestCredential()).toEqual({ identityToken: 'token', nonce: 'nonce' });
  expect(signInAsync).toHaveBeenCalledWith({ requestedScopes: [1], nonce: 'SHA-256 of nonce' });
});

test('returns null when the user cancels', async () => {
  signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });

  expect(await appleSignIn.requestCredential()).toBeNull();
});
