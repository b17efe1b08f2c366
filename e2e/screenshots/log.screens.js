import { getButton, getText } from '../support/app.js';
import { test } from '../support/screenshots.js';

const scrollToTop = (locator) => locator.evaluate((element) => element.scrollIntoView());

test('an empty log', async ({ page, captureScreen }) => {
  await page.goto('/log');
  await getText(page, 'No plays yet').waitFor();
  await captureScreen('log-empty');
  await getButton(page, 'Log play').click();
  await getButton(page, 'Save play').click();
  await getText(page, 'Add at least one player.').waitFor();
  await captureScreen('play-form-errors');
  await getButton(page, '45 min').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').hover();
  await captureScreen('play-form-discard');
  await getButton(page, 'Discard').click();

  await getButton(page, 'Stats').click();
  await getText(page, 'Your charts start with your first play.').waitFor();
  await captureScreen('stats-empty');
});

for (const [name, url, text] of [
  ['players-empty', '/players', 'No players yet'],
  ['play-missing', '/play/unknown', 'This play isn’t in your log'],
  ['unknown-link', '/unknown', 'This link leads nowhere'],
]) {
  test(`nothing to show at ${url}`, async ({ page, captureScreen }) => {
    await page.goto(url);
    await getText(page, text).waitFor();
    await captureScreen(name);
  });
}

test('the log and a play', async ({ page, captureScreen }) => {
  await page.goto('/log?demo');
  await getText(page, 'Today').waitFor();
  await captureScreen('log');
  await getButton(page, 'Game').click();
  await page.getByRole('radio', { name: /Hearts/ }).waitFor();
  await captureScreen('log-filter-game');
  await page.getByRole('radio', { name: /Hearts/ }).click();
  await getButton(page, 'Duration').click();
  await getButton(page, 'Show plays').click({ trial: true });
  await captureScreen('log-filter-duration');
  await page.getByRole('radio', { name: '2 h or more' }).click();
  await getButton(page, 'Clear filters').click({ trial: true });
  await captureScreen('log-no-matches');
  await getButton(page, 'Clear filters').click();

  await getButton(page, /3 photos/).click();
  await getButton(page, 'Edit').waitFor();
  await captureScreen('play');
  await getButton(page, 'Edit').click();
  await getButton(page, 'Save play').waitFor();
  await captureScreen('play-form');
  await getButton(page, /^More options/).click();
  await page.getByRole('radio', { name: 'Teams' }).click();
  await scrollToTop(page.getByRole('heading', { name: 'Players' }));
  await captureScreen('play-form-options');
  await scrollToTop(page.getByRole('heading', { name: 'Date' }));
  await captureScreen('play-form-photos');
});

test('a new play', async ({ page, captureScreen }) => {
  await page.goto('/play/new?demo');
  await getButton(page, 'Last group').waitFor();
  await captureScreen('play-form-new');
  await getButton(page, 'Add player').click();
  await page.getByRole('searchbox', { name: 'Name' }).fill('El');
  await captureScreen('play-form-add-player');
});

test('stats and players', async ({ page, captureScreen }) => {
  await page.goto('/stats?demo');
  await getText(page, 'Plays over time').waitFor();
  await captureScreen('stats');
  await scrollToTop(getButton(page, 'Show more').first());
  await captureScreen('stats-wins');
  await scrollToTop(getText(page, 'Other games'));
  await captureScreen('stats-scores');
  await page.getByRole('radio', { name: 'Month' }).click();
  await getButton(page, 'Earlier').click();
  await getText(page, 'At the table').scrollIntoViewIfNeeded();
  await captureScreen('stats-month');
  await getButton(page, 'Players').click();
  await getText(page, 'Ada (you)').waitFor();
  await captureScreen('players');
  await getButton(page, /^Cleo/).click();
  await getButton(page, 'Rename').click({ trial: true });
  await captureScreen('players-actions');
  await getButton(page, 'Merge with another player').click();
  await getButton(page.getByRole('dialog'), /^Ben/).click();
  await getButton(page, 'Merge').hover();
  await captureScreen('players-merge');
});
