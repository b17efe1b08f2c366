import { buildPlay, buildPlayPlayer } from '../../../tests/support/playBuilders.js';
import {
  addPlayer,
  createLineup,
  cycleTeam,
  removePlayer,
  setCooperativeOutcome,
  setLowestScoreBest,
  setMode,
  setScore,
  toggleWinner,
} from './lineup.js';

function buildLineup(scores) {
  const players = scores.map((_, seat) => buildPlayPlayer(`Player ${seat}`));
  const lineup = createLineup(buildPlay(0, { players }));
  return scores.reduce((scored, score, seat) => setScore(scored, seat, score), lineup);
}

const listWinningSeats = ({ players }) =>
  players.flatMap((player, seat) => (player.isWinner ? [seat] : []));

test('marks everyone with the highest score as a winner', () => {
  expect(listWinningSeats(buildLineup(['20', '12', '20']))).toEqual([0, 2]);
});

test('lets the lowest score win, but not a missing one', () => {
  expect(listWinningSeats(setLowestScoreBest(buildLineup(['20', '12', '']), true))).toEqual([1]);
});

test('passes the win on when the leader is removed', () => {
  expect(listWinningSeats(removePlayer(buildLineup(['20', '5', '12']), 0))).toEqual([1]);
});

test('stops following the scores once a winner is set by hand', () => {
  const lineup = toggleWinner(buildLineup(['20', '12']), 0);

  expect(listWinningSeats(setScore(lineup, 1, '99'))).toEqual([]);
});

test('gives the win to the team with the best sum', () => {
  expect(listWinningSeats(setMode(buildLineup(['9', '6', '1', '6']), 'teams'))).toEqual([1, 3]);
});

test('toggles the winner mark of a whole team', () => {
  const lineup = setMode(buildLineup(['', '', '', '']), 'teams');

  expect(listWinningSeats(toggleWinner(lineup, 2))).toEqual([0, 2]);
});

test('cycles a player through the teams and one new team', () => {
  let lineup = setMode(buildLineup(['', '', '']), 'teams');

  const teams = [1, 2, 3].map(() => {
    lineup = cycleTeam(lineup, 2);
    return lineup.players[2].team;
  });

  expect(teams).toEqual([2, 3, 1]);
});

test.each([
  [true, [0, 1]],
  [false, []],
])('gives a late player the co-operative outcome isWinner %s', (isWinner, expectedSeats) => {
  const lineup = setCooperativeOutcome(setMode(buildLineup(['4']), 'cooperative'), isWinner);

  expect(listWinningSeats(addPlayer(lineup, { id: 'new', name: 'Zoë' }))).toEqual(expectedSeats);
});
