import { EMPTY_GAME_FILTERS, filterGameItems, sortGameItems } from './gameFilters.js';

const buildItem = (id, searchName, addedAt, facts) => ({
  addedAt,
  game: { id, searchName, ...facts },
});

const ITEMS = [
  buildItem('party', 'tall tales club', '2027-01-02', {
    minPlayers: 4,
    maxPlayers: 8,
    playingTimeMin: 60,
    complexity: 1.2,
    rating: 6,
  }),
  buildItem('duel', 'cafe mosaique', '2027-01-01', {
    minPlayers: 2,
    maxPlayers: null,
    playingTimeMin: 20,
    complexity: 2,
    rating: 7,
  }),
  buildItem('epic', 'orbital drift', '2027-01-04', {
    minPlayers: 1,
    maxPlayers: 5,
    playingTimeMin: 180,
    complexity: 3,
    rating: 8,
  }),
  buildItem('unknown', 'attic find', '2027-01-03', {
    minPlayers: null,
    maxPlayers: null,
    playingTimeMin: null,
    complexity: null,
    rating: null,
  }),
];
const PLAY_COUNTS = new Map([
  ['duel', 2],
  ['party', 5],
]);

const listIds = (items) => items.map(({ game }) => game.id);

test.each([
  [{}, ['party', 'duel', 'epic', 'unknown']],
  [{ playerCount: 5 }, ['party', 'epic']],
  [{ playerCount: 2 }, ['duel', 'epic']],
  [{ maxDurationMin: 60 }, ['party', 'duel']],
  [{ playerCount: 5, maxDurationMin: 60 }, ['party']],
  [{ complexityBand: 'light' }, ['party']],
  [{ complexityBand: 'medium' }, ['duel']],
  [{ complexityBand: 'heavy' }, ['epic']],
  [{ isUnplayed: true }, ['epic', 'unknown']],
  [{ text: ' Mosaï  CAFÉ' }, ['duel']],
])('the filters %j keep %j', (filters, expectedIds) => {
  const items = filterGameItems(ITEMS, { ...EMPTY_GAME_FILTERS, ...filters }, PLAY_COUNTS);

  expect(listIds(items)).toEqual(expectedIds);
});

test.each([
  ['name', ['unknown', 'duel', 'epic', 'party']],
  ['newest', ['epic', 'unknown', 'party', 'duel']],
  ['rating', ['epic', 'duel', 'party', 'unknown']],
  ['playCount', ['party', 'duel', 'unknown', 'epic']],
  ['duration', ['duel', 'party', 'epic', 'unknown']],
  ['complexity', ['party', 'duel', 'epic', 'unknown']],
])('sorting by %s gives %j', (sortName, expectedIds) => {
  expect(listIds(sortGameItems(ITEMS, sortName, PLAY_COUNTS))).toEqual(expectedIds);
});
