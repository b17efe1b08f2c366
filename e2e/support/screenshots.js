import { test as deviceTest, expect } from './fixtures.js';
import { listAxeViolations } from './screenshots/axe.js';
import { listTextDefects } from './screenshots/textDefects.js';
import { applyVariant, BASE_VARIANT, listVariants } from './screenshots/variants.js';

const PHONE_INSETS = { top: 47, bottom: 22 };

/** Runs in the page. A lazy image on a hidden screen would never load, so each becomes eager. */
function isContentLoaded() {
  for (const image of document.images) image.loading = 'eager';
  const skeletons = document.querySelectorAll('[data-testid="skeleton"]');
  return (
    [...document.images].every((image) => image.complete) &&
    ![...skeletons].some((skeleton) => skeleton.checkVisibility())
  );
}

async function provideWithInsets(page, provide) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: PHONE_INSETS });
  await provide(page);
}

/** An ellipsis is often intended, as in a long name, so it is an annotation and not a finding. */
async function listFindings(page, variant, path, testInfo) {
  const findings = variant.hasAxePass ? await listAxeViolations(page) : [];
  for (const { kind, text } of await page.evaluate(listTextDefects)) {
    if (kind === 'ellipsis')
      testInfo.annotations.push({ type: kind, description: `${path}: ${text}` });
    else findings.push(`${kind}: ${text}`);
  }
  return findings;
}

/**
 * Adds `captureScreen(name, { page, isLoading })`, which saves and checks
 * screenshots/VARIANT/NAME.png for each variant. `isLoading` marks a state that shows a skeleton.
 */
export const test = deviceTest.extend({
  page: ({ page }, provide) => provideWithInsets(page, provide),
  secondPage: ({ secondPage }, provide) => provideWithInsets(secondPage, provide),

  async captureScreen({ page: defaultPage }, provide, testInfo) {
    await provide(async (name, { page = defaultPage, isLoading = false } = {}) => {
      const viewport = page.viewportSize();
      for (const variant of listVariants(viewport)) {
        const path = `screenshots/${variant.name}/${name}.png`;
        await applyVariant(page, variant);
        if (!isLoading) await page.waitForFunction(isContentLoaded);
        await page.screenshot({ path, animations: 'disabled' });
        expect.soft(await listFindings(page, variant, path, testInfo), path).toEqual([]);
      }
      await applyVariant(page, { ...BASE_VARIANT, viewport });
    });
  },
});
