import { render } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { getDocumentAsync } from 'expo-document-picker';
import { useKeepAwake } from 'expo-keep-awake';
import { shareAsync } from 'expo-sharing';
import { openAuthSessionAsync } from 'expo-web-browser';
import { AccessibilityInfo, Appearance, Share } from 'react-native';
import Toast from 'react-native-toast-message';
import { accessibility } from '../../src/services/accessibility.js';
import { appearance } from '../../src/services/appearance.js';
import { createBilling } from '../../src/services/billing.js';
import { camera } from '../../src/services/camera.js';
import { documentPicker } from '../../src/services/documentPicker.js';
import { haptics } from '../../src/services/haptics.js';
import { keepAwake } from '../../src/services/keepAwake.js';
import { links } from '../../src/services/links.js';
import { sharing } from '../../src/services/sharing.js';
import { toast } from '../../src/services/toast.js';

jest.mock('expo-camera', () => ({ Camera: { getCameraPermissionsAsync: jest.fn() } }));
jest.mock('expo-document-picker');
jest.mock('expo-haptics');
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('react-native-toast-message', () => ({ show: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

describe('accessibility', () => {
  test('focuses a mounted view', () => {
    const view = { isConnected: true };

    accessibility.focusView(view);

    expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(view, 'focus');
  });

  test.each([null, { isConnected: false }])('does not focus the view %j', (view) => {
    accessibility.focusView(view);

    expect(AccessibilityInfo.sendAccessibilityEvent).not.toHaveBeenCalled();
  });
});

test.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
])('appearance applies the theme %s as the scheme %s', (theme, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  appearance.setTheme(theme);

  expect(setColorScheme).toHaveBeenCalledWith(expected);
});

test.each([
  [{ type: 'success', url: 'quibble://paywall?checkout=paid' }, 'paid'],
  [{ type: 'success', url: 'quibble://paywall' }, 'cancelled'],
  [{ type: 'cancel' }, 'cancelled'],
  [{ type: 'dismiss' }, 'cancelled'],
])('billing reports the web session result %j as %s', async (result, expected) => {
  openAuthSessionAsync.mockResolvedValue(result);
  const api = { createCheckout: async () => ({ url: 'https://shop.example' }) };

  expect(await createBilling({ api, links }).purchase('yearly')).toBe(expected);
});

test.each([
  [{ status: 'undetermined', canAskAgain: true }, false],
  [{ status: 'denied', canAskAgain: true }, false],
  [{ status: 'denied', canAskAgain: false }, true],
])('camera reports the permission %j as isDenied %s', async (permission, expected) => {
  Camera.getCameraPermissionsAsync.mockResolvedValue(permission);

  expect(await camera.isDenied()).toBe(expected);
});

test.each([
  [{ canceled: false, assets: [{ name: 'rules.pdf' }] }, { name: 'rules.pdf' }],
  [{ canceled: true, assets: null }, null],
])('documentPicker reports the result %j as %j', async (result, expected) => {
  getDocumentAsync.mockResolvedValue(result);

  expect(await documentPicker.pickDocument(['application/pdf'])).toEqual(expected);
});

test.each([
  ['selection', 'selectionAsync', []],
  ['impact', 'impactAsync', ['light']],
  ['success', 'notificationAsync', ['success']],
  ['warning', 'notificationAsync', ['warning']],
])('haptics plays the %s effect through %s', (effect, functionName, expectedArguments) => {
  haptics.playEffect(effect);

  expect(jest.requireMock('expo-haptics')[functionName].mock.calls).toEqual([expectedArguments]);
});

test('keepAwake holds a wake lock whose release cannot reject', () => {
  render(<keepAwake.WakeLock />);

  expect(useKeepAwake).toHaveBeenCalledWith(undefined, { suppressDeactivateWarnings: true });
});

describe('sharing', () => {
  test('shares text as the message, which both platforms accept', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({});

    await sharing.shareText('Chess');

    expect(share).toHaveBeenCalledWith({ message: 'Chess' });
  });

  test('shares a file with its type', async () => {
    await sharing.shareFile('file:///a.csv', { fileName: 'a.csv', mimeType: 'text/csv' });

    const expectedOptions = { dialogTitle: 'a.csv', mimeType: 'text/csv' };
    expect(shareAsync).toHaveBeenCalledWith('file:///a.csv', expectedOptions);
  });
});

test('an announcement follows what the screen reader is saying', () => {
  accessibility.announceText('Saved');

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Saved', {
    queue: true,
  });
});

describe('toast', () => {
  test('stays longer when it has an action', () => {
    toast.show({ message: 'Saved' });
    toast.show({ message: 'Deleted', action: { label: 'Undo' } });

    const [[plainToast], [actionToast]] = Toast.show.mock.calls;
    expect(actionToast.visibilityTime).toBeGreaterThan(plainToast.visibilityTime);
  });
});
