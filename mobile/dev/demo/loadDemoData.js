import { saveCollectionItems } from '../../src/db/collection.js';
import { saveRecentGame } from '../../src/db/games.js';
import { setOwnPlayer } from '../../src/db/plays/players.js';
import { savePlays } from '../../src/db/plays/records.js';
import { saveWishlistItems } from '../../src/db/wishlist.js';
import { getPhotoPath } from '../../src/lib/plays/playRecord.js';
import { buildDemoId, buildDemoPlays, DEMO_GAMES, DEMO_PLAYERS } from './demoPlays.js';

const OWNED_GAME_NAMES = ['backgammon', 'hearts', 'chess', 'dominoes', 'cribbage', 'checkers'];
const WISHES = [
  { gameId: DEMO_GAMES.go.id, level: 1, note: 'A full-size board this time' },
  { gameId: DEMO_GAMES.mancala.id, level: 4, note: 'Try it at the café first' },
];
const PHOTO_IDS = [100, 101, 102].map(buildDemoId);

/**
 * Stores sample plays, a collection and a wishlist over the dev server's starter games. Box art
 * stands in for the photos of the latest play. Loading again replaces the same records.
 */
export async function loadDemoData({ api, database, services }) {
  const now = services.clock.now();
  const timestamp = now.toISOString();
  const games = await Promise.all(
    Object.values(DEMO_GAMES).map(({ id }) => api.getGame({ path: { gameId: id } })),
  );
  for (const [index, photoId] of PHOTO_IDS.entries()) {
    await services.files.downloadFile(api.resolveUrl(games[index].imageUrl), getPhotoPath(photoId));
  }
  const [latestPlay, ...earlierPlays] = buildDemoPlays(now);

  await database.write(async (connection) => {
    for (const [index, game] of games.entries()) {
      await saveRecentGame(connection, game, new Date(now.getTime() - index));
    }
    await savePlays(connection, [{ ...latestPlay, photoIds: PHOTO_IDS }, ...earlierPlays]);
    await setOwnPlayer(connection, DEMO_PLAYERS[0].id, now);
    await saveCollectionItems(
      connection,
      OWNED_GAME_NAMES.map((name) => ({ gameId: DEMO_GAMES[name].id, addedAt: timestamp })),
    );
    await saveWishlistItems(
      connection,
      WISHES.map((wish) => ({ ...wish, updatedAt: timestamp })),
    );
  });
}
