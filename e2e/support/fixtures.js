import { test as baseTest, expect } from '@playwright/test';
import { API_URL } from './environment.js';

/** Points a browser context at the test server, and collects its uncaught errors. */
async function prepareDevice(context, uncaughtErrors) {
  context.on('weberror', (webError) => uncaughtErrors.push(webError.error().stack));
  await context.addInitScript((apiUrl) => {
    globalThis.quibbleApiUrl = apiUrl;
  }, API_URL);
}

/** Each browser context is one freshly installed phone. An uncaught error fails the test. */
export const test = baseTest.extend({
  async context({ context }, provide) {
    const uncaughtErrors = [];
    await prepareDevice(context, uncaughtErrors);
    await provide(context);
    expect(uncaughtErrors).toEqual([]);
  },

  /** The page of a second phone. */
  async secondPage({ browser }, provide) {
    const uncaughtErrors = [];
    const context = await browser.newContext();
    await prepareDevice(context, uncaughtErrors);
    await provide(await context.newPage());
    await context.close();
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
