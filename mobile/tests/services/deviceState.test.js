import { getLocales } from 'expo-localization';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState, BackHandler } from 'react-native';
import { appState } from '../../src/services/appState.js';
import { backButton } from '../../src/services/backButton.js';
import { localization } from '../../src/services/localization.js';
import { network } from '../../src/services/network.js';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

/** Implements the mock `addListener`. The returned `emit(event)` lists the listeners' results. */
function mockNativeEvent(addListener) {
  const listeners = new Set();
  addListener.mockImplementation((...parameters) => {
    const listener = parameters.at(-1);
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (event) => [...listeners].map((listener) => listener(event));
}

let emitAppState;
let listener;

beforeEach(() => {
  emitAppState = mockNativeEvent(jest.spyOn(AppState, 'addEventListener'));
  listener = jest.fn();
});

test('appState ignores the inactive state', () => {
  appState.subscribe(listener);

  ['inactive', 'background', 'inactive', 'active'].forEach(emitAppState);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('localization lists the language tags in order of preference', () => {
  getLocales.mockReturnValue([{ languageTag: 'de-CH' }, { languageTag: 'fr-FR' }]);

  expect(localization.getLanguageTags()).toEqual(['de-CH', 'fr-FR']);
});

describe('backButton', () => {
  const mockBackPress = () => mockNativeEvent(jest.spyOn(BackHandler, 'addEventListener'));

  test('keeps an intercepted press from the navigator', () => {
    const emitBackPress = mockBackPress();
    backButton.intercept(listener);

    expect(emitBackPress()).toEqual([true]);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('releases the button', () => {
    const emitBackPress = mockBackPress();
    const stopIntercepting = backButton.intercept(listener);

    stopIntercepting();

    expect(emitBackPress()).toEqual([]);
  });
});

describe('network', () => {
  let emitNetworkState;

  const waitForStateRead = () => getNetworkStateAsync.mock.results.at(-1).value;

  beforeEach(() => {
    emitNetworkState = mockNativeEvent(addNetworkStateListener);
    getNetworkStateAsync.mockResolvedValue({ isConnected: true, isInternetReachable: false });
  });

  test('is online on a network without internet access', async () => {
    network.subscribe(listener);
    await waitForStateRead();

    expect(listener.mock.calls).toEqual([[true]]);
  });

  test('reads the state again on returning to the foreground', async () => {
    network.subscribe(listener);
    await waitForStateRead();
    emitNetworkState({ isConnected: false });

    emitAppState('active');
    await waitForStateRead();

    expect(listener.mock.calls).toEqual([[true], [false], [true]]);
  });

  test('removes both of its listeners', () => {
    const unsubscribe = network.subscribe(listener);

    unsubscribe();

    expect([...emitAppState('active'), ...emitNetworkState({ isConnected: false })]).toEqual([]);
  });
});
