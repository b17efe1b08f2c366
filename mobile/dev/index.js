import '@expo/metro-runtime';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { registerApp } from '../src/registerApp.jsx';
import { createDeviceServices } from '../src/services/createDeviceServices.js';
import { createBrowserServices } from './browser/createBrowserServices.js';

const isBrowser = Platform.OS === 'web';

/** The dev server runs on the machine that serves the bundle. Playwright sets its own address. */
function getApiUrl() {
  const hostname = isBrowser ? location.hostname : Constants.expoConfig.hostUri.split(':')[0];
  const port = process.env.EXPO_PUBLIC_API_PORT ?? 8080;
  return globalThis.quibbleApiUrl ?? `http://${hostname}:${port}`;
}

registerApp(async () => ({
  ...createDeviceServices({ apiUrl: getApiUrl() }),
  ...(isBrowser && (await createBrowserServices())),
}));
