import { parseScore } from './score.js';

/** Returns how a play ended, or null when it has no players. */
export function getOutcome({ mode, players }) {
  if (players.length === 0) return null;
  const winners = players.filter((player) => player.isWinner);
  const buildOutcome = (kind) => ({ kind, winners });
  if (mode === 'cooperative') return buildOutcome(winners.length > 0 ? 'groupWon' : 'groupLost');
  if (winners.length === 0) return buildOutcome('noWinner');
  const winningSides = new Set(winners.map((winner) => (mode === 'teams' ? winner.team : winner)));
  return buildOutcome(winningSides.size > 1 ? 'tied' : 'won');
}

/** Orders the players for the scoreboard: winners first, teams together, then by score. */
export function rankPlayers({ players, isLowestScoreBest }) {
  const getSortScore = ({ score }) => {
    const value = parseScore(score);
    if (value === null) return Number.MAX_SAFE_INTEGER;
    return isLowestScoreBest ? value : -value;
  };
  return [...players].sort(
    (first, second) =>
      second.isWinner - first.isWinner ||
      first.team - second.team ||
      getSortScore(first) - getSortScore(second),
  );
}
