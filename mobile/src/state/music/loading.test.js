import { buildGame } from '../../../tests/support/builders.js';
import { dropConnection } from '../../../tests/support/fakeServer.js';
import { startMusic } from '../../../tests/support/musicApp.js';
import {
  AMBIENCE_ID,
  buildSoundtrack,
  PRO_USER,
  SOUNDTRACK_ROUTE,
} from '../../../tests/support/musicBuilders.js';
import { getAudioPath } from '../../lib/music.js';
import { MAX_CACHE_BYTE_COUNT } from './cache.js';

const startRendering = () => startMusic({ soundtrack: buildSoundtrack({ status: 'rendering' }) });

beforeEach(() => jest.useFakeTimers());

async function finishRendering(server) {
  server.routes[SOUNDTRACK_ROUTE] = buildSoundtrack();
  await jest.advanceTimersByTimeAsync(500);
}

async function replayGame(player) {
  player.stopMusic();
  player.playGame(buildGame());
  await jest.advanceTimersByTimeAsync(0);
}

test('streams the ambience until the track is rendered, then plays both files', async () => {
  const { audio, server } = await startRendering();
  expect(audio.listPlayingIds()).toEqual([expect.stringMatching(/^https:.*fireside/)]);

  await finishRendering(server);

  expect(audio.listPlayingIds()).toEqual([AMBIENCE_ID, 'original']);
});

test.each(['pauseMusic', 'stopMusic'])('does not start a track after %s', async (command) => {
  const { audio, player, server } = await startRendering();
  player[command]();

  await finishRendering(server);

  expect(audio.listPlayingIds()).toEqual([]);
});

test('times out after 45 seconds of rendering', async () => {
  const { getMusic } = await startRendering();
  await jest.advanceTimersByTimeAsync(44_000);
  expect(getMusic().error).toBeNull();

  await jest.advanceTimersByTimeAsync(1000);

  expect(getMusic().error.code).toBe('renderTimeout');
});

test('continues the ambience from its file after a timeout', async () => {
  const { audio } = await startRendering();

  await jest.advanceTimersByTimeAsync(45_000);

  expect(audio.listPlayingIds()).toEqual([AMBIENCE_ID]);
});

test('requests the soundtrack again after a refused track download', async () => {
  const { audio, server, services } = await startRendering();
  services.files.downloadFile.mockRejectedValueOnce(new Error('Status 403'));

  await finishRendering(server);

  expect(server.listRequests(SOUNDTRACK_ROUTE)).toHaveLength(3);
  expect(audio.listPlayingIds()).toContain('original');
});

test('fails after a second refused track download', async () => {
  const { server, services, getMusic } = await startRendering();
  services.files.downloadFile.mockRejectedValue(new Error('Status 404'));

  await finishRendering(server);

  expect(getMusic().error.code).toBe('unreachable');
});

test('plays cached music without a server after a relaunch', async () => {
  const { services } = await startMusic();

  const { audio, getMusic } = await startMusic({
    soundtrack: dropConnection,
    services: { files: services.files, openSqlite: services.openSqlite },
  });

  expect(audio.listPlayingIds()).toEqual([AMBIENCE_ID, 'original']);
  expect(getMusic().error).toBeNull();
});

test('downloads a track again after the system has evicted it', async () => {
  const { player, services } = await startMusic();
  const trackPath = getAudioPath({ id: 'original' });
  await services.files.deleteFile(trackPath);

  await replayGame(player);

  expect(services.files.hasFile(trackPath)).toBe(true);
});

test('replaces a cached track with a newer composition at the following play', async () => {
  const { audio, player, server } = await startMusic();
  server.routes[SOUNDTRACK_ROUTE] = buildSoundtrack({ id: 'newer' });
  await replayGame(player);
  expect(audio.listPlayingIds()).toContain('original');

  await replayGame(player);

  expect(audio.listPlayingIds()).toContain('newer');
});

test('deletes the least recently used track beyond the size limit', async () => {
  const { player, services } = await startMusic({ user: PRO_USER });
  const { files } = services;
  const largeContent = { length: MAX_CACHE_BYTE_COUNT * 0.4 };
  files.downloadFile.mockImplementation((_url, path) => files.writeFile(path, largeContent));

  for (const mood of ['calm', 'tense', 'calm', 'epic']) {
    player.playMood(mood);
    await jest.advanceTimersByTimeAsync(0);
  }

  const storedIds = ['calm', 'tense', 'epic'].filter((id) => files.hasFile(getAudioPath({ id })));
  expect(storedIds).toEqual(['calm', 'epic']);
});
