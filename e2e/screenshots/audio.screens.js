import { getButton, getText, openTab, pickGame } from '../support/app.js';
import { openAskForGame } from '../support/ask.js';
import { askByVoice, launchWithAudio, setScreenLocked, startGameMusic } from '../support/audio.js';
import { test } from '../support/screenshots.js';

const RENDER_TIMEOUT = { timeout: 60_000 };
const LONG_SILENCE_MS = 60_000;

/** Delays the requests that match `pattern` until the returned function is called. */
async function holdRequests(page, pattern) {
  let releaseRequests;
  const release = new Promise((resolve) => {
    releaseRequests = resolve;
  });
  await page.route(pattern, (route) => release.then(() => route.continue()));
  return releaseRequests;
}

const waitForStatus = (page, status) =>
  getText(page.getByRole('dialog'), status).waitFor(RENDER_TIMEOUT);

test('free music', async ({ page, captureScreen }) => {
  await launchWithAudio(page, { isPro: false });
  const releaseSoundtrack = await holdRequests(page, '**/soundtrack');
  const releaseTrack = await holdRequests(page, '**/music/tracks/**');
  await startGameMusic(page, 'Backgammon');
  await getButton(page, 'Pause music').click({ trial: true });
  await captureScreen('music-loading', { isLoading: true });
  releaseSoundtrack();
  await waitForStatus(page, 'Composing ·');
  await captureScreen('music-composing');
  releaseTrack();
  await waitForStatus(page, 'Original ·');
  await captureScreen('music-free');

  await getButton(page, 'Close').click();
  await getButton(page, 'Playing').click({ trial: true });
  await captureScreen('music-game-page');
  await getButton(page, 'Back').click();
  await getButton(page, 'Clear search').click();
  await getText(page, 'Popular today').waitFor();
  await captureScreen('music-mini-bar');
  await setScreenLocked(page, true);
  await setScreenLocked(page, false);
  await openTab(page, 'Table');
  await captureScreen('music-mini-bar-paused');
  await getButton(page, 'Start game').click();
  await getButton(page, 'Game menu').click();
  await getButton(page, 'Music').click({ trial: true });
  await captureScreen('music-counter-menu');
});

test('Pro music', async ({ page, context, captureScreen }) => {
  await launchWithAudio(page, { isPro: true });
  await startGameMusic(page, 'Hearts');
  await page.getByRole('radio', { name: 'Calm' }).click();
  await waitForStatus(page, 'Calm ·');
  await captureScreen('music-pro');

  await page.route('**/soundtrack', (route) => route.abort());
  await page.getByRole('radio', { name: 'Epic' }).click();
  await getButton(page, 'Retry').waitFor();
  await captureScreen('music-failed');
  await getButton(page, 'Play another game’s music').click();
  await pickGame(page, 'Mancala');
  await page.getByRole('dialog', { name: 'Mancala' }).waitFor();
  await context.setOffline(true);
  await getButton(page, 'Retry').click();
  await waitForStatus(page, 'You’re offline');
  await captureScreen('music-offline');
});

test('voice mode', async ({ page, captureScreen }) => {
  await launchWithAudio(page, { isPro: true });
  await openAskForGame(page, 'Backgammon');
  await askByVoice(page, { text: '', silenceMs: LONG_SILENCE_MS });
  await getText(page, 'Listening').waitFor();
  await captureScreen('voice-listening');
  await getButton(page, 'Cancel').click();

  const text = 'Can I stack more than five on a point?';
  const releaseAnswer = await holdRequests(page, '**/ask');
  await askByVoice(page, { text, silenceMs: LONG_SILENCE_MS });
  await getText(page, text).waitFor();
  await captureScreen('voice-transcript');
  await getButton(page, 'Send').click();
  await getText(page, 'Finding the rule').waitFor();
  await captureScreen('voice-answering', { isLoading: true });
  releaseAnswer();
  await getText(page, 'Reading aloud').waitFor();
  await page
    .getByTestId('spokenText')
    .filter({ hasText: /(\S+ ){4}/ })
    .waitFor();
  await captureScreen('voice-speaking');
  await getButton(page, 'Stop').click();

  for (const [name, dictation, title] of [
    ['nothing-heard', { text: '' }, 'We didn’t catch that'],
    ['unavailable', { isAvailable: false }, 'Speech recognition isn’t available'],
    ['denied', { isGranted: false }, 'Quibble can’t use the microphone'],
  ]) {
    await askByVoice(page, dictation);
    await getText(page, title).waitFor();
    await captureScreen(`voice-${name}`);
  }
});
