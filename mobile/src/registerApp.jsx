import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { RuntimeLoader } from './components/shell/RuntimeLoader.jsx';
import { defineBackgroundTask } from './services/backgroundTask.js';
import { createRuntime } from './state/createRuntime.js';
import { createRuntimeLoader } from './state/runtimeLoader.js';
import { runFullSync } from './state/sync/runs.js';

const routeContext = require.context('../app', true, /\.jsx$/);

/**
 * Registers the root component and the background task.
 * @param {() => object | Promise<object>} createServices Returns the device services.
 * @param {typeof createRuntime} [buildRuntime] Builds the runtime from those services.
 */
export function registerApp(createServices, buildRuntime = createRuntime) {
  const loadRuntime = createRuntimeLoader(async () => buildRuntime(await createServices()));

  defineBackgroundTask(() => loadRuntime().then(runFullSync));
  SplashScreen.preventAutoHideAsync();
  registerRootComponent(() => (
    <RuntimeLoader loadRuntime={loadRuntime}>
      <ExpoRoot context={routeContext} />
    </RuntimeLoader>
  ));
}
