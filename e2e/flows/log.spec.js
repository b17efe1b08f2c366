import Jimp from 'jimp-compact';
import { getButton, getText } from '../support/app.js';
import { expect, test } from '../support/fixtures.js';
import { addNewPlayers, enterDuration, pickFiles, startPlay } from '../support/plays.js';

async function createPhoto(width, height) {
  const buffer = await new Jimp(width, height, 0x45aeb5ff).getBufferAsync('image/png');
  return { name: 'photo.png', mimeType: 'image/png', buffer };
}

test('acceptance 7: a play takes four photos, each of at most 2048 px', async ({ page }) => {
  await page.goto('/log');
  await startPlay(page, 'Chess');
  await addNewPlayers(page, ['Ada']);

  await pickFiles(page, 'Add photos', Array(4).fill(await createPhoto(2560, 160)));

  await expect(getText(page, '4 of 4')).toBeVisible();
  await expect(getButton(page, 'Save play')).toBeEnabled();
  await expect(getButton(page, 'Add photos')).toBeDisabled();

  await getButton(page, 'Save play').click();
  await expect(getButton(page, 'Play again')).toBeVisible();
  await page.reload();
  const storedImage = getButton(page, 'Photo 4 of 4').locator('img');
  await expect(storedImage).toHaveJSProperty('naturalWidth', 2048);
});

test('acceptance 8: plays filter by place and sort by duration', async ({ page }) => {
  async function savePlay(place, minutes) {
    await enterDuration(page, minutes);
    await page.getByRole('textbox', { name: 'Place' }).fill(place);
    await getButton(page, 'Save play').click();
    await expect(getButton(page, 'Play again')).toBeVisible();
    await getButton(page, 'Back').click();
  }
  await page.goto('/log');
  await startPlay(page, 'Chess');
  await addNewPlayers(page, ['Ada', 'Ben']);
  await savePlay('Home', '20');
  for (const [place, minutes] of [
    ['Café', '50'],
    ['Home', '45'],
    ['Café', '10'],
    ['Home', '5'],
  ]) {
    await getButton(page, 'Log play').click();
    await getButton(page, 'Chess').click();
    await getButton(page, 'Last group').click();
    await savePlay(place, minutes);
  }
  const rows = getButton(page, /^Chess · /);
  await expect(rows).toHaveCount(5);

  await getButton(page, 'Place').click();
  await page.getByRole('radio', { name: /Home/ }).click();
  await expect(rows).toHaveText([/Home/, /Home/, /Home/]);
  await getButton(page, 'Sort by: Newest').click();
  await page.getByRole('radio', { name: 'Longest' }).click();

  // The list recycles its rows, so their order on screen is not their order in the document.
  const listDurations = () =>
    rows.evaluateAll((elements) =>
      elements
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map((element) => Number(element.ariaLabel.match(/(\d+)\smin/)[1])),
    );
  await expect.poll(listDurations).toEqual([45, 20, 5]);
});

test('a player’s row in the stats opens their plays in the Log tab', async ({ page }) => {
  await page.goto('/stats?demo');

  await getButton(page, /^Cleo/).click();

  await expect(getButton(page, 'Player: Cleo')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Log', selected: true })).toBeVisible();
});

test('a play logged at 23:30 keeps its date in another time zone', async ({ page }) => {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setTimezoneOverride', { timezoneId: 'America/Los_Angeles' });
  await page.clock.install({ time: '2026-11-14T23:30:00-08:00' });
  await page.goto('/log');
  await startPlay(page, 'Chess');
  await addNewPlayers(page, ['Ada']);
  await getButton(page, 'Save play').click();
  await expect(getText(page, /14 November 2026/)).toBeVisible();

  await session.send('Emulation.setTimezoneOverride', { timezoneId: 'Pacific/Auckland' });
  await page.reload();

  await expect(getText(page, /14 November 2026/)).toBeVisible();
});
