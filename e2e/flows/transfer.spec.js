import { getButton, getText } from '../support/app.js';
import { expect, test } from '../support/fixtures.js';
import { pickFiles } from '../support/plays.js';

test('a backup brings plays and photos to a second phone', async ({ page, secondPage }) => {
  await page.goto('/import-export?demo');
  const download = page.waitForEvent('download');
  await getButton(page, /^Export everything/).click();
  const backupPath = await (await download).path();

  await secondPage.goto('/log');
  await getButton(secondPage, 'Import from BG Stats').click();
  await pickFiles(secondPage, 'Choose a file', backupPath);
  await expect(getText(secondPage, /^150$/)).toBeVisible();
  await getButton(secondPage, 'Import').click();
  await getButton(secondPage, 'Open your log').click();
  await getButton(secondPage, /3 photos/).click();

  const restoredImage = getButton(secondPage, 'Photo 3 of 3').locator('img');
  await expect.poll(() => restoredImage.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
});
