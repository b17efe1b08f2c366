import { test as deviceTest } from './fixtures.js';

const PHONE_INSETS = { top: 47, bottom: 22 };

/** Adds `captureScreen(name, page?)`, which saves screenshots/THEME/NAME.png. */
export const test = deviceTest.extend({
  async page({ page }, provide) {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: PHONE_INSETS });
    await provide(page);
  },

  async captureScreen({ page: defaultPage }, provide, testInfo) {
    await provide(async (name, page = defaultPage) => {
      // A lazy image outside the viewport would never complete.
      await page.waitForFunction(() =>
        [...document.images].every((image) => Object.assign(image, { loading: 'eager' }).complete),
      );
      await page.screenshot({
        path: `screenshots/${testInfo.project.name}/${name}.png`,
        animations: 'disabled',
      });
    });
  },
});
