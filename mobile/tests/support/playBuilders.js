import { saveGameSummaries } from '../../src/db/games.js';
import { savePlays } from '../../src/db/plays/records.js';
import { PLAY_DEFAULTS, PLAY_PLAYER_DEFAULTS } from '../../src/lib/plays/playRecord.js';
import { hashText } from '../../src/lib/text.js';
import { buildGame, buildUuid, TEST_TIME } from './builders.js';

export const BACKGAMMON = buildGame();
export const CHESS = buildGame({ id: '171', name: 'Chess' });
export const ECARTE = buildGame({ id: '900', name: 'Écarté' });

export const getPlayerId = (name) => buildUuid(hashText(name));

export function buildPlayPlayer(name, overrides) {
  return { ...PLAY_PLAYER_DEFAULTS, playerId: getPlayerId(name), name, ...overrides };
}

/** Builds a play of Backgammon whose id is `buildUuid(index)`. A higher index is created later. */
export function buildPlay(index, overrides) {
  const createdAt = new Date(TEST_TIME.getTime() - 3_600_000 + index).toISOString();
  return {
    ...PLAY_DEFAULTS,
    id: buildUuid(index),
    gameId: BACKGAMMON.id,
    playedAt: '2027-01-09',
    durationMin: 30,
    createdAt,
    updatedAt: createdAt,
    players: [buildPlayPlayer('Ada', { isWinner: true }), buildPlayPlayer('Ben')],
    ...overrides,
  };
}

/** Stores the test games and one play for each of `overridesList`, with indexes from 0. */
export async function storePlays(connection, overridesList) {
  const plays = overridesList.map((overrides, index) => buildPlay(index, overrides));
  await saveGameSummaries(connection, [BACKGAMMON, CHESS, ECARTE]);
  await savePlays(connection, plays);
  return plays;
}
