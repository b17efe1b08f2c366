import '@expo/metro-runtime';
import Constants from 'expo-constants';
import { registerDevMenuItems } from 'expo-dev-client';
import { Platform } from 'react-native';
import { registerApp } from '../src/registerApp.jsx';
import { createDeviceServices } from '../src/services/createDeviceServices.js';
import { createRuntime } from '../src/state/createRuntime.js';
import { createBrowserServices } from './browser/createBrowserServices.js';
import { loadDemoData } from './demo/loadDemoData.js';

const isBrowser = Platform.OS === 'web';

/** The dev server runs on the machine that serves the bundle. Playwright sets its own address. */
function getApiUrl() {
  const hostname = isBrowser ? location.hostname : Constants.expoConfig.hostUri.split(':')[0];
  const port = process.env.EXPO_PUBLIC_API_PORT ?? 8080;
  return globalThis.quibbleApiUrl ?? `http://${hostname}:${port}`;
}

const createDevServices = async () => ({
  ...createDeviceServices({ apiUrl: getApiUrl() }),
  ...(isBrowser && (await createBrowserServices())),
});

/** Demo data loads on request only: `?demo` in the browser, or the dev menu on a phone. */
async function createDevRuntime(services) {
  const runtime = await createRuntime(services);
  const loadDemo = () => loadDemoData(runtime).catch(runtime.showError);
  if (!isBrowser) {
    await registerDevMenuItems([
      { name: 'Load demo data', callback: loadDemo, shouldCollapse: true },
    ]);
  } else if (new URLSearchParams(location.search).has('demo')) {
    await loadDemoData(runtime);
  }
  return runtime;
}

registerApp(createDevServices, createDevRuntime);
