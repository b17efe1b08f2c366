import { buildCustomGame, buildMinimalGame } from '../games.js';
import { playerSchema, playSchema, resolvePlayerColor } from '../plays/playRecord.js';
import { joinDetails } from '../text.js';
import { WISHLIST_LEVELS } from '../wishlist.js';
import { gameRecordSchema, SkippedRecordError, wishlistRecordSchema } from './records.js';

const DO_NOT_BUY_LEVEL = 5;
const UNNAMED_PLAYER_NAME = '?';

/** Converts a record of bgStatsGameSchema. A game without a catalogue id becomes a custom game. */
export function convertGame(game) {
  const { bggId, name } = game;
  return gameRecordSchema.parse({
    ...(bggId ? buildMinimalGame({ id: String(bggId), name }) : buildCustomGame(game)),
    year: game.bggYear,
    minPlayers: game.minPlayerCount,
    maxPlayers: game.maxPlayerCount,
    playingTimeMin: game.maxPlayTime,
    isExpansion: game.isExpansion,
  });
}

/** Converts a record of bgStatsPlayerSchema. */
export function convertPlayer({ id, uuid, name }, { meRefId, importedAt }) {
  return playerSchema.parse({
    id: uuid,
    name: name || UNNAMED_PLAYER_NAME,
    color: resolvePlayerColor({ playerId: uuid }),
    isMe: id === meRefId,
    updatedAt: importedAt,
  });
}

export const isOwned = (game) => game.copies.some((copy) => copy.statusOwned);

export const findWishedCopy = (game) => game.copies.find((copy) => copy.statusWishlist);

/** Converts a game that has a wished copy to a wishlist item. */
export function convertWish(game, importedAt) {
  const { wishlistStatus, metaData } = findWishedCopy(game);
  if (wishlistStatus === DO_NOT_BUY_LEVEL) throw new SkippedRecordError('doNotBuy');
  return wishlistRecordSchema.parse({
    gameId: convertGame(game).id,
    level: wishlistStatus ?? WISHLIST_LEVELS.likeToHave,
    note: JSON.parse(metaData || '{}')?.WishlistComment ?? '',
    updatedAt: importedAt,
  });
}

function resolveReference(recordsByRefId, refId, reason) {
  if (!recordsByRefId.has(refId)) throw new SkippedRecordError(reason);
  return recordsByRefId.get(refId);
}

function convertScores({ playerScores, usesTeams }, playersByRefId) {
  const teamNames = [...new Set(playerScores.map(({ team }) => team))].filter(Boolean).sort();
  return [...playerScores]
    .sort((first, second) => first.seatOrder - second.seatOrder)
    .map(({ playerRefId, score, winner, startPlayer, role, teamRole, team }) => {
      const { id, name } = resolveReference(playersByRefId, playerRefId, 'unknownPlayer').player;
      return {
        playerId: id,
        name,
        score: score || null,
        isWinner: winner,
        color: '',
        team: usesTeams && team ? teamNames.indexOf(team) + 1 : null,
        role: joinDetails([teamRole, role]),
        isStartPlayer: startPlayer,
      };
    });
}

/** A co-operative game with a traitor has winners and losers, which the co-operative mode lacks. */
function getMode(play, game) {
  const hasSharedResult = new Set(play.playerScores.map(({ winner }) => winner)).size <= 1;
  if (game.cooperative && hasSharedResult) return 'cooperative';
  return play.usesTeams ? 'teams' : 'competitive';
}

/** The time has no zone. Read as UTC, it serves only to order the plays of one day. */
function convertPlayDate(playDate, importedAt) {
  const [date, time = '00:00:00'] = playDate.split(/[ T]/);
  if (date === '' || date === '0000-00-00') return { playedAt: null, createdAt: importedAt };
  return { playedAt: date, createdAt: `${date}T${time.slice(0, 8)}.000Z` };
}

/**
 * Converts a record of bgStatsPlaySchema.
 * @param {object} context `games`, `players` and `locations` map a BG Stats id to its record. A
 *   game or player record holds its converted form as `game` or `player`.
 */
export function convertPlay(play, { games, players, locations, importedAt }) {
  const resolveGame = ({ gameRefId }) => resolveReference(games, gameRefId, 'unknownGame');
  const sourceGame = resolveGame(play);
  const mode = getMode(play, sourceGame);
  const { playedAt, createdAt } = convertPlayDate(play.playDate, importedAt);
  return playSchema.parse({
    id: play.uuid,
    gameId: sourceGame.game.id,
    playedAt,
    durationMin: play.durationMin,
    place: locations.get(play.locationRefId)?.name ?? '',
    note: [play.board, play.comments].filter(Boolean).join('\n'),
    mode,
    isLowestScoreBest: !sourceGame.highestWins && !sourceGame.noPoints && mode !== 'cooperative',
    quantity: 1,
    isIgnoredInStats: play.ignored,
    remoteId: play.bggId && String(play.bggId),
    createdAt,
    updatedAt: importedAt,
    players: convertScores(play, players),
    expansionIds: play.expansionPlays.map((expansion) => resolveGame(expansion).game.id),
    photoIds: [],
  });
}
