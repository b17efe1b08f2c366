import { buildUuid, TEST_TIME } from '../../tests/support/builders.js';
import { buildErrorReply, dropConnection } from '../../tests/support/fakeServer.js';
import { buildPlayPlayer, CHESS, getPlayerId } from '../../tests/support/playBuilders.js';
import {
  buildPlayRecord,
  createAppWithSyncedPlay,
  createSyncApp,
  getBackedUpPlay,
  PLAY_ID,
} from '../../tests/support/syncBuilders.js';
import { saveCollectionItems } from '../db/collection.js';
import { findGame, saveGameSummaries } from '../db/games.js';
import { listPlayers } from '../db/plays/players.js';
import { deletePlays } from '../db/plays/records.js';
import { replaceGame } from '../db/replaceGame.js';
import { listPendingRecords, readBackupSummary } from '../db/sync/status.js';
import { buildCustomGame } from '../lib/games.js';

const deletePlay = (app) => app.database.write((connection) => deletePlays(connection, [PLAY_ID]));

/** Runs `onApplied` once, after the server has applied a request with changes and before its reply. */
function interceptPush({ server, backup }, onApplied) {
  server.routes['POST /sync'] = async (request) => {
    const reply = backup.handleRequest(request);
    if (request.body.changes.length > 0) {
      server.routes['POST /sync'] = backup.handleRequest;
      await onApplied();
    }
    return reply;
  };
}

function expireCursor({ server, backup }) {
  server.routes['POST /sync'] = () => {
    server.routes['POST /sync'] = backup.handleRequest;
    return buildErrorReply(409, 'cursorExpired');
  };
}

describe('sending', () => {
  test('sends an edit that was made during a push', async () => {
    const app = await createSyncApp();
    await app.logPlay();
    interceptPush(app, () => app.editPlay({ note: 'Later' }));

    await app.runSync();

    expect(getBackedUpPlay(app).note).toBe('Later');
  });

  test('sees no conflict in an edit that follows a lost reply', async () => {
    const app = await createSyncApp();
    await app.logPlay();
    interceptPush(app, dropConnection);
    await expect(app.runSync()).rejects.toMatchObject({ code: 'unreachable' });

    await app.editPlay({ note: 'Later' });
    await app.runSync();

    expect(getBackedUpPlay(app).note).toBe('Later');
  });

  test('marks a deleted play as pendingDelete', async () => {
    const app = await createAppWithSyncedPlay();

    await deletePlay(app);

    const records = await app.database.read((connection) => listPendingRecords(connection, 1));
    expect(records).toMatchObject([{ id: PLAY_ID, syncState: 'pendingDelete' }]);
  });

  test('keeps a refused play pending with its reason, and sends the rest', async () => {
    const app = await createSyncApp();
    app.backup.errorCodesById[PLAY_ID] = 'backupFull';
    await app.logPlay();

    await app.runSync();

    expect(await app.readPlayStatus()).toEqual({
      syncState: 'pendingUpload',
      errorCode: 'backupFull',
    });
    expect(await app.database.read(readBackupSummary)).toMatchObject({ unsentCount: 1 });
  });

  test('removes U+0000 from the text that it sends', async () => {
    const app = await createSyncApp();
    await app.logPlay({ players: [buildPlayPlayer('Ada', { role: 'Sp\0y' })] });

    await app.runSync();

    expect(getBackedUpPlay(app).players[0].role).toBe('Spy');
  });

  test('sends a play whose custom expansion was matched to the catalogue', async () => {
    const app = await createSyncApp();
    const game = buildCustomGame({ uuid: buildUuid(5), name: 'Prototype' });
    await app.database.write((connection) => saveGameSummaries(connection, [game]));
    await app.logPlay({ expansionIds: [game.id] });
    await app.runSync();

    const match = { sourceId: game.id, targetGame: CHESS, now: TEST_TIME };
    await app.database.write((connection) => replaceGame(connection, match));
    await app.runSync();

    expect(getBackedUpPlay(app).expansionIds).toEqual([CHESS.id]);
    expect(app.backup.getRecord('game', game.id).data).toBeUndefined();
  });
});

describe('receiving', () => {
  test('stores the game of a play that this device has never seen', async () => {
    const app = await createSyncApp();
    app.backup.putRecord(buildPlayRecord({ gameId: '13', gameNames: { 13: 'Catan' } }));

    await app.runSync();

    const game = await app.database.read((connection) => findGame(connection, '13'));
    expect(game.name).toBe('Catan');
  });

  test('merges a local player into the account’s player of the same name', async () => {
    const app = await createSyncApp();
    const id = buildUuid(9);
    const data = { id, name: 'ADA', color: '', isMe: false, updatedAt: TEST_TIME.toISOString() };
    app.backup.putRecord({ type: 'player', id, data });
    await app.logPlay();

    await app.runSync();

    expect(await app.database.read(listPlayers)).toHaveLength(2);
    expect(getBackedUpPlay(app).players[0].playerId).toBe(id);
  });

  test('restores a deleted player who still has a play here', async () => {
    const app = await createAppWithSyncedPlay();
    app.backup.putRecord({ type: 'player', id: getPlayerId('Ada') });

    await app.runSync();

    expect(app.backup.getRecord('player', getPlayerId('Ada')).data.name).toBe('Ada');
  });

  test('sees no conflict when two devices add one game to the collection', async () => {
    const app = await createAppWithSyncedPlay();
    const item = { gameId: CHESS.id, addedAt: TEST_TIME.toISOString() };
    const data = { ...item, addedAt: '2020-01-01T00:00:00Z', gameNames: { [CHESS.id]: 'Chess' } };
    app.backup.putRecord({ type: 'collectionItem', id: CHESS.id, data });
    await app.database.write((connection) => saveCollectionItems(connection, [item]));

    await app.runSync();

    expect(await app.database.read(readBackupSummary)).toMatchObject({ unsentCount: 0 });
  });

  test('combines a local edit with a remoteId that the server has set', async () => {
    const app = await createAppWithSyncedPlay();
    const { editVersion } = app.backup.getRecord('play', PLAY_ID);
    app.backup.putRecord({ ...buildPlayRecord({ remoteId: '9001' }), editVersion });
    await app.editPlay({ note: 'Here' });

    await app.runSync();

    expect(getBackedUpPlay(app)).toMatchObject({ note: 'Here', remoteId: '9001' });
  });
});

describe('after the server’s database is restored', () => {
  test('sends a play that the server has lost', async () => {
    const app = await createAppWithSyncedPlay();
    app.backup.clearRecords();
    expireCursor(app);

    await app.runSync();

    expect(getBackedUpPlay(app).id).toBe(PLAY_ID);
  });

  test.each([
    ['edit', (app) => app.editPlay({ note: 'After the backup' })],
    ['deletion', deletePlay],
  ])('offers a lost %s as a conflict', async (_name, changePlay) => {
    const app = await createAppWithSyncedPlay();
    const restoredRecord = app.backup.getRecord('play', PLAY_ID);
    await changePlay(app);
    await app.runSync();
    app.backup.putRecord(restoredRecord);
    expireCursor(app);

    await app.runSync();

    expect(await app.readPlayStatus()).toMatchObject({ syncState: 'conflict' });
  });
});
