import { PLAYER_COLORS } from '../playerStyles.js';
import { PLAY_LIMITS, PLAY_PLAYER_DEFAULTS } from './playRecord.js';
import { findBestScore, listScoreValues } from './score.js';

/**
 * The players of a play in the form, with the rules that decide who wins.
 * @typedef {object} Lineup
 * @property {string} mode One of PLAY_MODES.
 * @property {boolean} isLowestScoreBest
 * @property {boolean} hasManualWinners While false, the winners follow the scores.
 * @property {import('./playRecord.js').Play['players']} players
 */

const INITIAL_TEAM_COUNT = 2;

const isSameSide = ({ mode }, first, second) =>
  first === second || (mode === 'teams' && first.team !== null && first.team === second.team);

const mapPlayers = (lineup, getChanges) => ({
  ...lineup,
  players: lineup.players.map((player, seat) => ({ ...player, ...getChanges(player, seat) })),
});

/** Returns, for each seat, whether it has the best score. A team scores the sum of its members. */
function listLeaderFlags(lineup) {
  const sideScores = lineup.players.map((player) => {
    const scores = listScoreValues(
      lineup.players.filter((other) => isSameSide(lineup, player, other)),
    );
    return scores.length > 0 ? scores.reduce((sum, score) => sum + score) : null;
  });
  const bestScore = findBestScore(
    sideScores.filter((score) => score !== null),
    lineup.isLowestScoreBest,
  );
  return sideScores.map((score) => score !== null && score === bestScore);
}

function updateWinners(lineup) {
  if (lineup.hasManualWinners || lineup.mode === 'cooperative') return lineup;
  const leaderFlags = listLeaderFlags(lineup);
  return mapPlayers(lineup, (_, seat) => ({ isWinner: leaderFlags[seat] }));
}

/** Winners that the scores do not explain count as chosen by hand, so an edit keeps them. */
export function createLineup({ mode, isLowestScoreBest, players }) {
  const lineup = { mode, isLowestScoreBest, players };
  const leaderFlags = listLeaderFlags(lineup);
  const hasManualWinners = players.some((player, seat) => player.isWinner !== leaderFlags[seat]);
  return { ...lineup, hasManualWinners };
}

const getInitialTeam = (mode, seat) => (mode === 'teams' ? (seat % INITIAL_TEAM_COUNT) + 1 : null);

export const isSeated = (lineup, playerId) =>
  lineup.players.some((player) => player.playerId === playerId);

/** Seats `player`. One without a colour gets a colour that is free at this table. */
export function addPlayer(lineup, { id, name, color }) {
  const { mode, players } = lineup;
  if (isSeated(lineup, id) || players.length >= PLAY_LIMITS.playerCount) return lineup;
  const freeColor = PLAYER_COLORS.find((candidate) =>
    players.every((player) => player.color !== candidate),
  );
  const newPlayer = {
    ...PLAY_PLAYER_DEFAULTS,
    playerId: id,
    name,
    color: color ?? freeColor ?? '',
    team: getInitialTeam(mode, players.length),
  };
  const isWinner =
    mode === 'cooperative'
      ? players.every((player) => player.isWinner)
      : players.some((player) => player.isWinner && isSameSide(lineup, player, newPlayer));
  return updateWinners({ ...lineup, players: [...players, { ...newPlayer, isWinner }] });
}

export const removePlayer = (lineup, seat) =>
  updateWinners({ ...lineup, players: lineup.players.filter((_, index) => index !== seat) });

export const setScore = (lineup, seat, score) =>
  updateWinners(mapPlayers(lineup, (_, index) => index === seat && { score: score || null }));

/** Toggles the winner mark of a seat and of its teammates. */
export function toggleWinner(lineup, seat) {
  const toggledPlayer = lineup.players[seat];
  return mapPlayers(
    { ...lineup, hasManualWinners: true },
    (player) => isSameSide(lineup, player, toggledPlayer) && { isWinner: !toggledPlayer.isWinner },
  );
}

/** Moves a seat to the next team, then to a team of its own, then back to the first. */
export function cycleTeam(lineup, seat) {
  const others = lineup.players.filter((_, index) => index !== seat);
  const teamCount = Math.max(1, ...others.map((player) => player.team ?? 0)) + 1;
  const team = ((lineup.players[seat].team ?? 0) % Math.min(teamCount, lineup.players.length)) + 1;
  const isWinner = others.some((player) => player.team === team && player.isWinner);
  return updateWinners(mapPlayers(lineup, (_, index) => index === seat && { team, isWinner }));
}

export const setCooperativeOutcome = (lineup, isWinner) => mapPlayers(lineup, () => ({ isWinner }));

export const setLowestScoreBest = (lineup, isLowestScoreBest) =>
  updateWinners({ ...lineup, isLowestScoreBest });

export function setMode(lineup, mode) {
  if (mode === lineup.mode) return lineup;
  return updateWinners(
    mapPlayers({ ...lineup, mode, hasManualWinners: false }, (_, seat) => ({
      team: getInitialTeam(mode, seat),
      isWinner: mode === 'cooperative',
    })),
  );
}
