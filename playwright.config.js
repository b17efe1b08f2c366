const { defineConfig } = require('@playwright/test');
const {
  API_PORT,
  API_URL,
  APP_PORT,
  DATABASE_URL,
  findChromium,
} = require('./e2e/support/environment.js');

// A first run compiles the server and the bundle.
const STARTUP_TIMEOUT_MS = 15 * 60_000;

module.exports = defineConfig({
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: `http://localhost:${APP_PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    // Emulating a GPU takes more CPU time than drawing without one.
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.screens.js',
      // One test captures up to a dozen states in five variants.
      timeout: 10 * 60_000,
      use: {
        colorScheme: 'dark',
        deviceScaleFactor: 2,
        contextOptions: { reducedMotion: 'reduce' },
      },
    },
  ],
  webServer: [
    {
      command: 'go -C backend run ./dev -reset',
      url: `${API_URL}/healthz`,
      env: { PORT: String(API_PORT), DATABASE_URL },
      timeout: STARTUP_TIMEOUT_MS,
    },
    {
      command: `npm run export:web -w quibble-dev && sirv mobile/dev/dist/web --single --quiet --port ${APP_PORT}`,
      port: APP_PORT,
      env: { EXPO_OFFLINE: '1' },
      timeout: STARTUP_TIMEOUT_MS,
    },
  ],
});
