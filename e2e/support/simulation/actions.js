import { readFileSync } from 'node:fs';
import {
  deleteCollectionItem,
  findCollectionItem,
  saveCollectionItems,
} from '../../../mobile/src/db/collection.js';
import { saveGameSummaries } from '../../../mobile/src/db/games.js';
import { mergePlayers, savePlayers } from '../../../mobile/src/db/plays/players.js';
import { deletePlays, savePlays } from '../../../mobile/src/db/plays/records.js';
import { deleteQuestion, saveQuestions } from '../../../mobile/src/db/questions.js';
import { replaceGame } from '../../../mobile/src/db/replaceGame.js';
import { listConflicts } from '../../../mobile/src/db/sync/status.js';
import {
  deleteWishlistItem,
  findWishlistItem,
  saveWishlistItems,
} from '../../../mobile/src/db/wishlist.js';
import { buildCustomGame } from '../../../mobile/src/lib/games.js';
import { getPhotoPath } from '../../../mobile/src/lib/plays/playRecord.js';
import { resetAnswer } from '../../../mobile/src/lib/questions.js';
import { resolveConflict } from '../../../mobile/src/sync/conflicts.js';
import {
  BACKGAMMON,
  buildPlay,
  buildPlayPlayer,
  CHESS,
  ECARTE,
} from '../../../mobile/tests/support/playBuilders.js';
import { listStoredRecords } from './device.js';
import { listTokens } from './expectations.js';

const CATALOG_GAMES = [BACKGAMMON, CHESS, ECARTE];
const PLAYER_NAMES = ['Ada', 'Ben', 'Cleo', 'Dev'];
const JPEG = readFileSync(require.resolve('./photo.jpg'));

/** Decoders ignore bytes after the end of a JPEG, so the id makes each file distinct. */
export const buildPhotoContent = (photoId) => Buffer.concat([JPEG, Buffer.from(photoId)]);

/** Creates what a user can do on `device`, in the transaction of `connection`. */
async function createActions(connection, device, { random, expectations }) {
  const now = device.services.clock.now();
  const updatedAt = now.toISOString();
  const records = await listStoredRecords(connection);

  const listRecords = (type) => records.filter((record) => record.type === type);
  const appendWord = (text = '') =>
    `${text} ${expectations.requireToken(random.drawUuid().slice(0, 8))}`.trim();

  /** Returns an action on a random record of `type`, which does nothing if there is none. */
  const bindRecord = (type, act) => () => {
    const record = random.drawItem(listRecords(type));
    return record && act(record);
  };

  async function chooseGameId() {
    const game = random.drawBoolean(0.1)
      ? buildCustomGame({ uuid: random.drawUuid(), name: 'Prototype' })
      : random.drawItem([
          ...CATALOG_GAMES,
          ...listRecords('game').map(({ localData }) => localData),
        ]);
    await saveGameSummaries(connection, [game]);
    return game.id;
  }

  function choosePlayer() {
    const name = random.drawItem(PLAYER_NAMES);
    const storedPlayer = listRecords('player').find(({ localData }) => localData.name === name);
    return buildPlayPlayer(name, { playerId: storedPlayer?.id ?? random.drawUuid() });
  }

  function takePhoto() {
    const photoId = expectations.requireToken(random.drawUuid());
    device.contentsByPath.set(getPhotoPath(photoId), buildPhotoContent(photoId));
    return photoId;
  }

  return {
    async logPlay() {
      const play = buildPlay(0, {
        id: random.drawUuid(),
        gameId: await chooseGameId(),
        note: appendWord(),
        players: [choosePlayer()],
        photoIds: random.drawBoolean(0.3) ? [takePhoto(), takePhoto()] : [],
        updatedAt,
      });
      await savePlays(connection, [play]);
    },
    editPlay: bindRecord('play', ({ localData: play }) =>
      savePlays(connection, [{ ...play, note: appendWord(play.note), updatedAt }]),
    ),
    replacePhoto: bindRecord('play', ({ localData: play }) => {
      expectations.discardTokens(play.photoIds.slice(0, 1));
      const photoIds = [...play.photoIds.slice(1), takePhoto()];
      return savePlays(connection, [{ ...play, photoIds, updatedAt }]);
    }),
    deletePlay: bindRecord('play', (record) => {
      expectations.recordDeletion(record);
      return deletePlays(connection, [record.id]);
    }),
    renamePlayer: bindRecord('player', ({ localData: player }) =>
      savePlayers(connection, [{ ...player, name: random.drawUuid(), updatedAt }]),
    ),
    mergePlayers: bindRecord('player', ({ id: sourceId }) => {
      const target = random.drawItem(listRecords('player').filter(({ id }) => id !== sourceId));
      return target && mergePlayers(connection, { sourceId, targetId: target.id }, now);
    }),
    matchGame: bindRecord('game', ({ id: sourceId }) =>
      replaceGame(connection, { sourceId, targetGame: random.drawItem(CATALOG_GAMES), now }),
    ),
    async toggleCollectionItem() {
      const gameId = await chooseGameId();
      return (await findCollectionItem(connection, gameId))
        ? deleteCollectionItem(connection, gameId)
        : saveCollectionItems(connection, [{ gameId, addedAt: updatedAt }]);
    },
    async saveWishlistItem() {
      const gameId = await chooseGameId();
      const note = appendWord((await findWishlistItem(connection, gameId))?.note);
      await saveWishlistItems(connection, [{ gameId, level: 2, note, updatedAt }]);
    },
    deleteWishlistItem: bindRecord('wishlistItem', ({ id, localData }) => {
      expectations.discardTokens(listTokens(localData));
      return deleteWishlistItem(connection, id);
    }),
    async askQuestion() {
      const fields = { id: random.drawUuid(), gameId: await chooseGameId(), text: appendWord() };
      const question = resetAnswer({ ...fields, createdAt: updatedAt });
      await saveQuestions(connection, [{ ...question, status: 'notFound' }]);
    },
    deleteQuestion: bindRecord('question', (record) => {
      expectations.recordDeletion(record);
      return deleteQuestion(connection, record.id);
    }),
  };
}

/** Performs one random action. Logging and editing plays are the most frequent. */
export function editRecords(device, simulation) {
  return device.database.write(async (connection) => {
    const actions = await createActions(connection, device, simulation);
    const { logPlay, editPlay } = actions;
    await simulation.random.drawItem([...Object.values(actions), logPlay, editPlay, editPlay])();
  });
}

/** Settles each conflict of `device` with a random choice, and returns their number. */
export function resolveConflicts(device, { random, expectations }) {
  return device.database.write(async (connection) => {
    const conflicts = await listConflicts(connection, -1);
    for (const conflict of conflicts) {
      const choice = random.drawItem(['local', 'other']);
      const versions = [conflict.localData, conflict.otherData];
      expectations.recordChoice(conflict, ...(choice === 'local' ? versions : versions.reverse()));
      await resolveConflict(connection, conflict, choice);
    }
    return conflicts.length;
  });
}
