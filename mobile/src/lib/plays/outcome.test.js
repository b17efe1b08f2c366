import { buildPlayPlayer } from '../../../tests/support/playBuilders.js';
import { getOutcome, rankPlayers } from './outcome.js';

const buildWinner = (team) => buildPlayPlayer('Winner', { isWinner: true, team });
const loser = buildPlayPlayer('Loser');

test.each([
  ['competitive', 'won', [buildWinner(null), loser]],
  ['competitive', 'tied', [buildWinner(null), buildWinner(null)]],
  ['competitive', 'noWinner', [loser]],
  ['teams', 'won', [buildWinner(1), buildWinner(1), loser]],
  ['teams', 'tied', [buildWinner(1), buildWinner(2)]],
  ['cooperative', 'groupWon', [buildWinner(null), buildWinner(null)]],
  ['cooperative', 'groupLost', [loser]],
])('classifies a %s play as %s', (mode, expectedKind, players) => {
  expect(getOutcome({ mode, players }).kind).toBe(expectedKind);
});

test.each([
  [false, ['10', '9', 'resigned']],
  [true, ['9', '10', 'resigned']],
])('ranks scores by value when isLowestScoreBest is %s', (isLowestScoreBest, expectedScores) => {
  const players = ['resigned', '9', '10'].map((score) => buildPlayPlayer(score, { score }));

  const rankedPlayers = rankPlayers({ players, isLowestScoreBest });

  expect(rankedPlayers.map((player) => player.score)).toEqual(expectedScores);
});
