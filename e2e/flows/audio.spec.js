import { getButton, getText } from '../support/app.js';
import {
  askByVoice,
  launchWithAudio,
  listPlayingLayers,
  setScreenLocked,
  startGameMusic,
} from '../support/audio.js';
import { expect, test } from '../support/fixtures.js';

const RENDER_TIMEOUT = { timeout: 60_000 };
const FULL_VOLUMES = [0.6, 1];

async function expectVolumes(page, expectedVolumes) {
  const listVolumes = async () => (await listPlayingLayers(page)).map(({ volume }) => volume);
  await expect.poll(listVolumes, RENDER_TIMEOUT).toEqual(expectedVolumes);
}

const getTrack = async (page) => (await listPlayingLayers(page))[1];

async function playBackgammon(page, { isPro }) {
  await launchWithAudio(page, { isPro });
  await startGameMusic(page, 'Backgammon');
  await expectVolumes(page, FULL_VOLUMES);
}

test('acceptance 11: a free user’s music stops when the phone is locked', async ({ page }) => {
  await playBackgammon(page, { isPro: false });

  await setScreenLocked(page, true);

  expect(await listPlayingLayers(page)).toEqual([]);
  await setScreenLocked(page, false);
  await expect(getText(page, 'Paused when you left Quibble')).toBeVisible();
  expect(await listPlayingLayers(page)).toEqual([]);
});

test('acceptance 11: a Pro user’s music continues when the phone is locked', async ({ page }) => {
  await playBackgammon(page, { isPro: true });

  await setScreenLocked(page, true);

  const { currentTime: lockTime } = await getTrack(page);
  await expect.poll(async () => (await getTrack(page)).currentTime).toBeGreaterThan(lockTime + 2);
  expect(await page.evaluate(() => navigator.mediaSession.metadata.artist)).toBe('Backgammon');
});

test('a system pause of one layer pauses the other', async ({ page }) => {
  await playBackgammon(page, { isPro: false });

  await page.evaluate(() => [...globalThis.audioElements].find(({ paused }) => !paused).pause());

  await expect(getButton(page, 'Play music')).toBeVisible();
  expect(await listPlayingLayers(page)).toEqual([]);
});

test('played music loops offline after a relaunch', async ({ page, context }) => {
  await playBackgammon(page, { isPro: false });
  await page.reload();
  await getButton(page, 'Music').waitFor();
  await context.setOffline(true);

  await getButton(page, 'Music').click();

  await expectVolumes(page, FULL_VOLUMES);
  const track = await getTrack(page);
  expect(track.loop).toBe(true);
  expect(track.duration).toBeGreaterThan(180);
});

test('a spoken question is answered with captions over ducked music', async ({ page }) => {
  const text = 'Can I stack more than five on a point?';
  await playBackgammon(page, { isPro: true });
  await getButton(page, 'Close').click();
  await getButton(page, 'Ask about the rules').click();

  await askByVoice(page, { text });

  await expect(getText(page, 'Reading aloud')).toBeVisible();
  await expectVolumes(page, [0.12, 0.2]);
  await page
    .getByTestId('caption')
    .filter({ hasText: /on page \d/ })
    .waitFor(RENDER_TIMEOUT);
  await getButton(page, 'Stop').click();
  await expectVolumes(page, FULL_VOLUMES);
});
