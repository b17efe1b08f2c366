import { buildUser } from '../../../tests/support/builders.js';
import { buildErrorReply } from '../../../tests/support/fakeServer.js';
import { startMusic } from '../../../tests/support/musicApp.js';
import { AMBIENCE_ID, PRO_USER, SOUNDTRACK_ROUTE } from '../../../tests/support/musicBuilders.js';
import { updateSessionUser } from '../session.js';

const BOTH_LAYERS = [AMBIENCE_ID, 'original'];

beforeEach(() => jest.useFakeTimers());

function expireSubscription({ clock }) {
  clock.now = () => new Date(PRO_USER.proExpiresAt);
}

test('fades a track in', async () => {
  const { audio } = await startMusic();
  expect(audio.getPlayer('original').volume).toBeLessThan(0.05);

  await jest.advanceTimersByTimeAsync(1200);

  expect(audio.getPlayer('original').volume).toBe(1);
});

test('completes a fade at once in the background', async () => {
  const { audio, services } = await startMusic({ user: PRO_USER });

  services.appState.emit(false);

  expect(audio.getPlayer('original').volume).toBe(1);
});

test('downloads a file again after it failed to play', async () => {
  const { audio, player, services } = await startMusic();
  audio.getPlayer('original').emitError(new Error('Source error'));
  services.files.downloadFile.mockClear();

  player.resumeMusic();
  await jest.advanceTimersByTimeAsync(0);

  expect(services.files.downloadFile).toHaveBeenCalledTimes(2);
  expect(audio.listPlayingIds()).toEqual(BOTH_LAYERS);
});

test('stays paused when the system refuses to play', async () => {
  const { audio, player, getMusic } = await startMusic();
  player.pauseMusic();
  audio.getPlayer(AMBIENCE_ID).play = () => Promise.reject(new Error('Session activation failed'));

  player.resumeMusic();
  await jest.advanceTimersByTimeAsync(0);

  expect(getMusic().isPlaying).toBe(false);
});

test('keeps stopped music silent when the system resumes it', async () => {
  const { audio, player } = await startMusic();
  player.stopMusic();

  audio.getPlayer('original').emitSystemChange(true);

  expect(audio.listPlayingIds()).toEqual([]);
});

describe('for a free user', () => {
  test('pauses in the background and does not resume in the foreground', async () => {
    const { audio, services } = await startMusic();

    services.appState.emit(false);
    services.appState.emit(true);

    expect(audio.listPlayingIds()).toEqual([]);
  });

  test('stays paused when a call ends in the background', async () => {
    const { audio, services } = await startMusic();
    audio.getPlayer('original').emitSystemChange(false);
    services.appState.emit(false);

    audio.getPlayer('original').emitSystemChange(true);

    expect(audio.listPlayingIds()).toEqual([]);
  });

  test('shows no lock-screen controls', async () => {
    const { audio } = await startMusic();

    expect(audio.getPlayer(AMBIENCE_ID).lockScreenMetadata).toBeNull();
  });
});

describe('for a Pro user', () => {
  const startProMusic = () => startMusic({ user: PRO_USER });

  test('continues in the background with lock-screen controls', async () => {
    const { audio, services } = await startProMusic();

    services.appState.emit(false);

    expect(audio.listPlayingIds()).toEqual(BOTH_LAYERS);
    expect(audio.getPlayer(AMBIENCE_ID).lockScreenMetadata).toEqual({
      title: 'Amber Company',
      artist: 'Backgammon',
    });
  });

  test('pauses and resumes both layers from the lock screen', async () => {
    const { audio, services } = await startProMusic();
    services.appState.emit(false);

    audio.getPlayer(AMBIENCE_ID).emitSystemChange(false);
    expect(audio.listPlayingIds()).toEqual([]);

    audio.getPlayer(AMBIENCE_ID).emitSystemChange(true);
    expect(audio.listPlayingIds()).toEqual(BOTH_LAYERS);
  });

  test('removes the lock-screen controls when stopped', async () => {
    const { audio, player } = await startProMusic();

    player.stopMusic();

    expect(audio.getPlayer(AMBIENCE_ID).lockScreenMetadata).toBeNull();
  });

  test('pauses at the first backgrounding after the subscription expires', async () => {
    const { audio, services } = await startProMusic();
    expireSubscription(services);

    services.appState.emit(false);

    expect(audio.listPlayingIds()).toEqual([]);
  });

  test('continues when the subscription ends in the background', async () => {
    const { audio, runtime, services } = await startProMusic();
    services.appState.emit(false);

    await updateSessionUser(runtime, buildUser());

    expect(audio.listPlayingIds()).toEqual(BOTH_LAYERS);
  });

  test('returns to the original mood when the subscription ends', async () => {
    const { audio, player, runtime } = await startProMusic();
    player.playMood('epic');
    await jest.advanceTimersByTimeAsync(0);

    await updateSessionUser(runtime, buildUser());
    await jest.advanceTimersByTimeAsync(0);

    expect(audio.listPlayingIds()).toEqual(BOTH_LAYERS);
  });

  test('returns to the original mood when the server refuses another', async () => {
    const { player, server, getMusic } = await startProMusic();
    server.routes[SOUNDTRACK_ROUTE] = buildErrorReply(403, 'proRequired');

    player.playMood('epic');
    await jest.advanceTimersByTimeAsync(0);

    expect(getMusic()).toMatchObject({ mood: 'original', isPlaying: true, error: null });
  });
});
