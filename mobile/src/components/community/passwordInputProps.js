import { MAX_PASSWORD_LENGTH } from '../../lib/community.js';

export const PASSWORD_INPUT_PROPS = {
  secureTextEntry: true,
  autoCapitalize: 'none',
  autoComplete: 'current-password',
  autoCorrect: false,
  maxLength: MAX_PASSWORD_LENGTH,
  returnKeyType: 'go',
};
