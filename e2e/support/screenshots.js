import { test as deviceTest } from './fixtures.js';

const PHONE_INSETS = { top: 47, bottom: 22 };

/** Returns true once every image has loaded. A lazy image on a hidden screen never would. */
function loadAllImages() {
  for (const image of document.images) image.loading = 'eager';
  return [...document.images].every((image) => image.complete);
}

/** Adds `captureScreen(name, page?)`, which saves screenshots/THEME/NAME.png. */
export const test = deviceTest.extend({
  async page({ page }, provide) {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: PHONE_INSETS });
    await provide(page);
  },

  async captureScreen({ page: defaultPage }, provide, testInfo) {
    await provide(async (name, page = defaultPage) => {
      await page.waitForFunction(loadAllImages);
      await page.screenshot({
        path: `screenshots/${testInfo.project.name}/${name}.png`,
        animations: 'disabled',
      });
    });
  },
});
