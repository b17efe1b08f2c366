import { CodedError } from '../../lib/CodedError.js';
import {
  convertGame,
  convertPlay,
  convertPlayer,
  convertWish,
  findWishedCopy,
  isOwned,
} from '../../lib/transfer/bgStats.js';
import {
  bgStatsExportSchema,
  bgStatsGameSchema,
  bgStatsLocationSchema,
  bgStatsPlayerSchema,
  bgStatsPlaySchema,
} from '../../lib/transfer/bgStatsSchema.js';
import { createListConverter } from './batches.js';

/** Converts a parsed BG Stats export to `{ dataset, skipped }`. */
export async function readBgStats(json, { importedAt, onProgress }) {
  const { data: lists, error } = bgStatsExportSchema.safeParse(json);
  if (error) throw new CodedError('unrecognizedFile', error.message);
  const { skipped, convertList } = createListConverter();

  async function indexList(listName, schema, getConvertedFields) {
    function convertRecord(value) {
      const record = schema.parse(value);
      return [record.id, { ...record, ...getConvertedFields?.(record) }];
    }
    return new Map(await convertList(listName, lists[listName], { convertRecord }));
  }

  const locations = await indexList('locations', bgStatsLocationSchema);
  const games = await indexList('games', bgStatsGameSchema, (game) => ({
    game: convertGame(game),
  }));
  const players = await indexList('players', bgStatsPlayerSchema, (player) => ({
    player: convertPlayer(player, { ...lists.userInfo, importedAt }),
  }));
  const gameRecords = [...games.values()];

  const dataset = {
    games: gameRecords.map(({ game }) => game),
    players: [...players.values()].map(({ player }) => player),
    plays: await convertList('plays', lists.plays, {
      convertRecord: (play) =>
        convertPlay(bgStatsPlaySchema.parse(play), { games, players, locations, importedAt }),
      listLabelParts: (play) => [games.get(play.gameRefId)?.name, play.playDate],
      onProgress,
    }),
    collection: gameRecords
      .filter(isOwned)
      .map(({ game }) => ({ gameId: game.id, addedAt: importedAt })),
    wishlist: await convertList('wishlist', gameRecords.filter(findWishedCopy), {
      convertRecord: (game) => convertWish(game, importedAt),
    }),
    questions: [],
  };
  return { dataset, skipped };
}
