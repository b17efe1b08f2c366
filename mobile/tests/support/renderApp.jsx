import path from 'node:path';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { toast } from '../../src/services/toast.js';
import { RuntimeContext } from '../../src/state/runtime.js';
import { createTestRuntime } from './testRuntime.js';

const APP_DIRECTORY = path.join(__dirname, '../../app');

/**
 * Renders the whole app at `url`, on fake timers. Takes the options of createTestRuntime.
 * @param {{ url?: string, prepare?: (app: object) => Promise<unknown> }} [options]
 *   `prepare` runs before the first render, to store data.
 */
export async function renderApp({ url = '/', prepare, services, ...options } = {}) {
  const app = await createTestRuntime({ ...options, services: { toast, ...services } });
  await prepare?.(app);
  const { getPathname, unmount } = renderRouter(APP_DIRECTORY, {
    initialUrl: url,
    wrapper: ({ children }) => <RuntimeContext value={app.runtime}>{children}</RuntimeContext>,
  });
  return { ...app, getPathname, unmount };
}

/** Waits for the control with `role` and the accessible `name`, and presses it. */
export async function pressControl(role, name) {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

export const pressButton = (name) => pressControl('button', name);

/** Waits for the input with the accessible `label`, and replaces its text. */
export async function enterText(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
