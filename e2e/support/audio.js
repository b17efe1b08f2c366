import { getButton, sendApiRequest } from './app.js';
import { openGamePage } from './library.js';

/** Launches the app as a free or a Pro user, and records the audio elements that it plays. */
export async function launchWithAudio(page, { isPro }) {
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    globalThis.audioElements = new Set();
    HTMLMediaElement.prototype.play = function recordAndPlay() {
      globalThis.audioElements.add(this);
      return play.call(this);
    };
  });
  await page.goto('/');
  if (!isPro) return;
  await sendApiRequest(page, 'PUT', '/dev/pro', { isPro });
  await page.reload();
  await page.waitForFunction(() => JSON.parse(localStorage.getItem('session')).user.isPro);
}

/** Lists the audio elements that are decoding and playing: the ambience, then the track. */
export const listPlayingLayers = (page) =>
  page.evaluate(() =>
    [...globalThis.audioElements]
      .filter(({ paused, currentTime }) => !paused && currentTime > 0)
      .map(({ currentTime, duration, loop, volume }) => ({ currentTime, duration, loop, volume }))
      .sort((first, second) => first.duration - second.duration),
  );

export async function startGameMusic(page, gameName) {
  await openGamePage(page, gameName);
  await getButton(page, 'Music').click();
}

/** React Native's AppState follows the document's visibility in a browser. */
export const setScreenLocked = (page, isLocked) =>
  page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    isLocked ? 'hidden' : 'visible',
  );

/** Taps the microphone. See mobile/dev/browser/scriptedVoice.js for `dictation`. */
export async function askByVoice(page, dictation) {
  await page.evaluate((value) => {
    globalThis.quibbleDictation = value;
  }, dictation);
  await getButton(page, 'Ask by voice').click();
}
