import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { backgroundTask, defineBackgroundTask } from '../../src/services/backgroundTask.js';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

function defineTestTask(runTask) {
  defineBackgroundTask(runTask);
  const [name, execute] = defineTask.mock.lastCall;
  return { name, execute };
}

test.each([
  ['Success', () => Promise.resolve()],
  ['Failed', () => Promise.reject(new Error('Network request failed'))],
])('reports %s to the system', async (resultName, runTask) => {
  expect(await defineTestTask(runTask).execute()).toBe(BackgroundTaskResult[resultName]);
});

test('registers the defined task when enabled', async () => {
  const { name } = defineTestTask(async () => {});

  await backgroundTask.setEnabled(true);

  expect(registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 15 });
});

test('unregisters the defined task when disabled', async () => {
  const { name } = defineTestTask(async () => {});

  await backgroundTask.setEnabled(false);

  expect(unregisterTaskAsync).toHaveBeenCalledWith(name);
});
