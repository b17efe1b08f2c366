import { buildUser, buildUuid, TEST_TIME } from '../../../tests/support/builders.js';
import { dropConnection } from '../../../tests/support/fakeServer.js';
import { CHESS } from '../../../tests/support/playBuilders.js';
import { createSyncApp, PLAY_ID } from '../../../tests/support/syncBuilders.js';
import { saveGameSummaries } from '../../db/games.js';
import { deleteQuestion, saveQuestions } from '../../db/questions.js';
import { resetAnswer } from '../../lib/questions.js';
import { startSyncScheduler } from './scheduler.js';

let stopScheduler;

beforeEach(() => jest.useFakeTimers());
afterEach(() => stopScheduler());

async function launchApp(options) {
  const app = await createSyncApp(options);
  stopScheduler = startSyncScheduler(app.runtime);
  await jest.advanceTimersByTimeAsync(0);
  return {
    ...app,
    countRequests: () => app.server.listRequests('POST /sync').length,
    isPlayBackedUp: () => Boolean(app.backup.getRecord('play', PLAY_ID)),
  };
}

test('syncs once at launch and does not poll', async () => {
  const app = await launchApp();

  await jest.advanceTimersByTimeAsync(3_600_000);

  expect(app.countRequests()).toBe(1);
});

test('syncs 30 seconds after the last edit', async () => {
  const app = await launchApp();
  await app.logPlay();
  await jest.advanceTimersByTimeAsync(20_000);
  await app.editPlay({ note: 'Close game' });

  await jest.advanceTimersByTimeAsync(29_999);
  expect(app.isPlayBackedUp()).toBe(false);

  await jest.advanceTimersByTimeAsync(1);
  expect(app.isPlayBackedUp()).toBe(true);
});

test('syncs within two minutes while the edits continue', async () => {
  const app = await launchApp();
  await jest.advanceTimersByTimeAsync(30_000);

  for (let editIndex = 0; editIndex < 6; editIndex += 1) {
    await app.logPlay({ note: `Edit ${editIndex}` });
    await jest.advanceTimersByTimeAsync(20_000);
  }

  expect(app.isPlayBackedUp()).toBe(true);
});

test('syncs on returning to the foreground', async () => {
  const app = await launchApp();

  app.services.appState.emit(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(app.countRequests()).toBe(2);
});

test('syncs on reconnecting', async () => {
  const app = await launchApp();
  app.services.network.emit(false);
  await app.logPlay();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(app.isPlayBackedUp()).toBe(false);

  app.services.network.emit(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(app.isPlayBackedUp()).toBe(true);
});

test('sends a waiting edit when the app goes to the background', async () => {
  const app = await launchApp();
  await app.logPlay();

  app.services.appState.emit(false);
  await jest.advanceTimersByTimeAsync(0);

  expect(app.isPlayBackedUp()).toBe(true);
});

test('retries a failed sync with growing delays', async () => {
  const app = await launchApp({ routes: { 'POST /sync': dropConnection } });

  await jest.advanceTimersByTimeAsync(3000 + 6000 + 12_000);

  expect(app.countRequests()).toBe(4);
});

test('has the server erase, once, a question that an anonymous user deleted', async () => {
  const id = buildUuid(3);
  const route = `DELETE /questions/${id}`;
  const app = await launchApp({ user: buildUser(), routes: { [route]: undefined } });
  const createdAt = TEST_TIME.toISOString();
  await app.database.write(async (connection) => {
    await saveGameSummaries(connection, [CHESS]);
    await saveQuestions(connection, [
      resetAnswer({ id, gameId: CHESS.id, text: 'Why?', createdAt }),
    ]);
    await deleteQuestion(connection, id);
  });

  await jest.advanceTimersByTimeAsync(30_000);
  await app.runSync();

  expect(app.server.listRequests(route)).toHaveLength(1);
});
