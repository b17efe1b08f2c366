import { findGame } from '../../db/games.js';
import { findPlay, listLatestPlays } from '../../db/plays/list.js';
import { listPlayers } from '../../db/plays/players.js';
import { formatCalendarDate } from '../../lib/calendarDate.js';
import { addPlayer } from '../../lib/plays/lineup.js';
import {
  getGameDefaults,
  getRematchFields,
  parsePlayDraft,
  resolveDraftPlayers,
} from '../../lib/plays/newPlay.js';
import { buildFormValues } from '../../lib/plays/playForm.js';
import { PLAY_DEFAULTS, playSchema } from '../../lib/plays/playRecord.js';
import { useSnapshotQuery } from '../queries.js';
import { useRuntime, useServices } from '../runtime.js';

async function readGameDefaults(connection, game) {
  const [previousPlay] = game ? await listLatestPlays(connection, { gameId: game.id }, 1) : [];
  return getGameDefaults(game, previousPlay);
}

/** Returns an async function that gives the rules and the duration to suggest for a game. */
export function useReadGameDefaults() {
  const { database } = useRuntime();
  return (game) => database.read((connection) => readGameDefaults(connection, game));
}

/**
 * Reads the initial values of a new play.
 * @param {{ gameId?: string, draft?: string, rematchId?: string }} parameters Of the route.
 */
export async function readNewPlayValues(connection, parameters, { clock, createUuid }) {
  const today = formatCalendarDate(clock.now());
  const [latestPlay] = await listLatestPlays(connection, {}, 1);
  const play = {
    ...PLAY_DEFAULTS,
    game: await findGame(connection, parameters.gameId ?? null),
    expansions: [],
    playedAt: today,
    place: latestPlay?.playedAt === today ? latestPlay.place : '',
  };

  const repeatedPlay = parameters.rematchId && (await findPlay(connection, parameters.rematchId));
  if (repeatedPlay) return buildFormValues({ ...play, ...getRematchFields(repeatedPlay) });

  const knownPlayers = await listPlayers(connection);
  const draft = parsePlayDraft(parameters.draft);
  if (draft) {
    const players = resolveDraftPlayers(draft, knownPlayers, createUuid);
    return buildFormValues({ ...play, ...draft, players });
  }

  const values = buildFormValues({ ...play, ...(await readGameDefaults(connection, play.game)) });
  const ownPlayer = knownPlayers.find((player) => player.isMe);
  return ownPlayer ? { ...values, lineup: addPlayer(values.lineup, ownPlayer) } : values;
}

/** The life counter names the id, to learn when its game is saved. A link must not replace a play. */
export async function chooseNewPlayId(connection, requestedId, { createUuid }) {
  const isValid = playSchema.shape.id.safeParse(requestedId).success;
  return isValid && !(await findPlay(connection, requestedId)) ? requestedId : createUuid();
}

/** Queries `{ playId, values }` for a new play. */
export function useNewPlayValues(parameters) {
  const services = useServices();
  return useSnapshotQuery(async (connection) => ({
    playId: await chooseNewPlayId(connection, parameters.playId, services),
    values: await readNewPlayValues(connection, parameters, services),
  }));
}

/** Queries the form's values for a stored play, or null when it does not exist. */
export const useStoredPlayValues = (playId) =>
  useSnapshotQuery(async (connection) => {
    const play = await findPlay(connection, playId);
    return play && buildFormValues(play);
  });
