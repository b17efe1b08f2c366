import { render } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { keepAwake } from '../../src/services/keepAwake.js';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

test('holds a wake lock whose release cannot reject', () => {
  render(<keepAwake.WakeLock />);

  expect(useKeepAwake).toHaveBeenCalledWith(undefined, { suppressDeactivateWarnings: true });
});
