const path = require('node:path');
const baseConfig = require('../../playwright.config.js');

const [, appServer] = baseConfig.webServer;

// These tests start and kill the API server themselves, one at a time.
module.exports = {
  ...baseConfig,
  workers: 1,
  timeout: 5 * 60_000,
  projects: [{ name: 'faults', testDir: '.' }],
  webServer: { ...appServer, cwd: path.join(__dirname, '../..') },
};
