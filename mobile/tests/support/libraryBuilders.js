import { saveCollectionItems } from '../../src/db/collection.js';
import { saveGameSummaries } from '../../src/db/games.js';
import { saveWishlistItems } from '../../src/db/wishlist.js';
import { buildCustomGame } from '../../src/lib/games.js';
import { buildUuid, TEST_TIME } from './builders.js';

export const CUSTOM_GAME = buildCustomGame({ uuid: buildUuid(7), name: 'Tavla' });

export async function storeOwnedGames(connection, games) {
  const addedAt = TEST_TIME.toISOString();
  await saveGameSummaries(connection, games);
  await saveCollectionItems(
    connection,
    games.map((game) => ({ gameId: game.id, addedAt })),
  );
}

export async function storeWishedGame(connection, game, { level = 3, note = '' } = {}) {
  const updatedAt = TEST_TIME.toISOString();
  await saveGameSummaries(connection, [game]);
  await saveWishlistItems(connection, [{ gameId: game.id, level, note, updatedAt }]);
}
