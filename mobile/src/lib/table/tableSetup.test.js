import { buildTable } from '../../../tests/support/tableBuilders.js';
import {
  appendPlayer,
  assignPlayerStyle,
  startingLifeSchema,
  suggestPlayers,
} from './tableSetup.js';

const [ada, ben, cleo] = buildTable().players;

test('gives a new player the first unused colour and pattern', () => {
  expect(appendPlayer([ada, cleo]).at(-1)).toEqual({ ...ben, name: '' });
});

test('swaps a colour that another player has', () => {
  const players = assignPlayerStyle([ada, ben], { seat: 0, field: 'color', value: ben.color });

  expect(players.map((player) => player.color)).toEqual([ben.color, ada.color]);
});

test('suggests only players who have no seat', () => {
  expect(suggestPlayers([{ name: 'ADA' }, { name: 'Dev' }], [ada])).toEqual([{ name: 'Dev' }]);
});

test.each([
  ['1', 1],
  [' 040 ', 40],
  ['999', 999],
])('parses the starting life %p', (text, expected) => {
  expect(startingLifeSchema.parse(text)).toBe(expected);
});

test.each(['', '0', '-5', '1000', '2.5', 'ten'])('refuses the starting life %p', (text) => {
  expect(startingLifeSchema.safeParse(text).success).toBe(false);
});
