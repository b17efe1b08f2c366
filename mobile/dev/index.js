import '@expo/metro-runtime';
import Constants from 'expo-constants';
import { registerDevMenuItems } from 'expo-dev-client';
import { Platform } from 'react-native';
import { registerApp } from '../src/registerApp.jsx';
import { createDeviceServices } from '../src/services/createDeviceServices.js';
import { createRuntime } from '../src/state/createRuntime.js';
import { getBilling } from '../src/state/pro/entitlement.js';
import { refreshUser } from '../src/state/session.js';
import { createBrowserServices } from './browser/createBrowserServices.js';
import { exposeSystemSettings } from './browser/exposeSystemSettings.js';
import { loadDemoData } from './demo/loadDemoData.js';
import { createFakeBilling } from './fakeBilling.js';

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
  createBilling: createFakeBilling,
});

/** A phone's dev menu loads demo data and switches Pro. The browser has `?demo` and `?pro=on|off`. */
async function createDevRuntime(services) {
  const runtime = await createRuntime(services);
  const loadDemo = () => loadDemoData(runtime).catch(runtime.showError);
  const setPro = (isPro) =>
    getBilling(runtime)
      .setPro(isPro)
      .then(() => refreshUser(runtime), runtime.showError);

  if (!isBrowser) {
    await registerDevMenuItems([
      { name: 'Load demo data', callback: loadDemo, shouldCollapse: true },
      { name: 'Switch Pro on', callback: () => setPro(true), shouldCollapse: true },
      { name: 'Switch Pro off', callback: () => setPro(false), shouldCollapse: true },
    ]);
  } else {
    exposeSystemSettings(runtime);
    const parameters = new URLSearchParams(location.search);
    if (parameters.has('demo')) await loadDemoData(runtime);
    if (parameters.has('pro')) await setPro(parameters.get('pro') !== 'off');
  }
  return runtime;
}

registerApp(createDevServices, createDevRuntime);
