import { createDeviceServices } from '../../src/services/createDeviceServices.js';
import { createFakeServer } from '../support/fakeServer.js';
import { createTestServices } from '../support/testServices.js';

// These packages throw on import without their native modules.
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-alternate-app-icons', () => ({}));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-speech-recognition', () => ({}));
jest.mock('expo-sqlite', () => ({}));

test('refuses a build without the server’s address', () => {
  expect(() => createDeviceServices({})).toThrow('EXPO_PUBLIC_API_URL');
});

test('drops a trailing slash from the server’s address', () => {
  expect(createDeviceServices({ apiUrl: 'https://a.example/' }).apiUrl).toBe('https://a.example');
});

test('has every service that the screen tests simulate', () => {
  const deviceNames = Object.keys(createDeviceServices({ apiUrl: 'https://a.example' }));
  const testNames = Object.keys(createTestServices(createFakeServer({})));

  expect(deviceNames.sort()).toEqual(testNames.sort());
});
