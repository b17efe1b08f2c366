import path from 'node:path';
import { screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { RuntimeLoader } from '../../src/components/shell/RuntimeLoader.jsx';
import { createRuntimeLoader } from '../../src/state/runtimeLoader.js';
import { pressButton } from '../support/renderApp.jsx';
import { openTestConnection } from '../support/testDatabase.js';
import { createTestRuntime } from '../support/testRuntime.js';

jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
}));

const FIRST_SCREEN = ['heading', { name: 'Ask' }];
const FAILURE_SCREEN = ['heading', { name: 'Quibble hit a problem' }];

/** Starts a new installation as registerApp does. Takes the options of createTestRuntime. */
function launchApp({ url, ...options }) {
  const loadRuntime = createRuntimeLoader(
    async () => (await createTestRuntime({ user: null, ...options })).runtime,
  );
  renderRouter(path.join(__dirname, '../../app'), {
    initialUrl: url,
    wrapper: ({ children }) => <RuntimeLoader loadRuntime={loadRuntime}>{children}</RuntimeLoader>,
  });
}

async function launchWithDatabase(setupSql) {
  const connection = openTestConnection();
  await connection.execAsync(setupSql);
  launchApp({ services: { openSqlite: async () => connection } });
  return connection;
}

test('sends no request before the first screen has rendered', async () => {
  const firstScreensAtRequest = [];
  function sendRequest() {
    firstScreensAtRequest.push(screen.queryByRole(...FIRST_SCREEN));
    return new Promise(() => {});
  }

  launchApp({ services: { http: { axiosAdapter: sendRequest, fetch: sendRequest } } });

  await waitFor(() => expect(firstScreensAtRequest.length).toBeGreaterThan(0));
  expect(firstScreensAtRequest.every(Boolean)).toBe(true);
});

describe('a full disk', () => {
  const FULL_DISK_SQL = 'PRAGMA max_page_count = 2';

  test('is named on the failure screen', async () => {
    await launchWithDatabase(FULL_DISK_SQL);

    expect(await screen.findByText(/Your phone is out of space/)).toBeOnTheScreen();
  });

  test('no longer stops Retry once there is space', async () => {
    const connection = await launchWithDatabase(FULL_DISK_SQL);
    await screen.findByRole(...FAILURE_SCREEN);
    await connection.execAsync('PRAGMA max_page_count = 10000');

    await pressButton('Retry');

    expect(await screen.findByRole(...FIRST_SCREEN)).toBeOnTheScreen();
  });
});

test('resumes on Retry at the migration that failed', async () => {
  const connection = await launchWithDatabase('CREATE TABLE playPhotos (id)');
  await screen.findByRole(...FAILURE_SCREEN);
  await connection.execAsync('DROP TABLE playPhotos');

  await pressButton('Retry');

  expect(await screen.findByRole(...FIRST_SCREEN)).toBeOnTheScreen();
});

describe('a render error', () => {
  /** Discover's ad banner calls `random` while it renders. */
  function launchFailingScreen() {
    const random = jest.fn(() => {
      throw new Error('The random source failed');
    });
    launchApp({ url: '/discover', services: { random } });
    return random;
  }

  // React logs each error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
  afterEach(() => console.error.mockRestore());

  test('reaches the failure screen', async () => {
    launchFailingScreen();

    expect(await screen.findByRole(...FAILURE_SCREEN)).toBeOnTheScreen();
    expect(screen.getByText('The random source failed')).toBeOnTheScreen();
  });

  test('is cleared by Retry', async () => {
    const random = launchFailingScreen();
    await screen.findByRole(...FAILURE_SCREEN);
    random.mockImplementation(() => 0.5);

    await pressButton('Retry');

    expect(await screen.findByRole('tab', { name: 'Discover' })).toBeOnTheScreen();
  });
});
