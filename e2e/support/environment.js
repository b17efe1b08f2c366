const { existsSync } = require('node:fs');
const path = require('node:path');

const API_PORT = Number(process.env.E2E_PORT ?? 8090);
const APP_PORT = API_PORT + 1;
const API_URL = `http://127.0.0.1:${API_PORT}`;
const DATABASE_URL = process.env.E2E_DATABASE_URL ?? `postgres:///quibble_e2e_${API_PORT}`;

// The headless shell comes first: a whole browser builds a window for each test.
const BROWSER_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

/** Returns CHROMIUM_PATH or a browser on PATH. Undefined selects Playwright's own download. */
function findChromium() {
  const directories = process.env.PATH.split(path.delimiter);
  const candidates = BROWSER_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  return process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
}

module.exports = { API_PORT, API_URL, APP_PORT, DATABASE_URL, findChromium };
