import { buildUuid } from '../../../tests/support/builders.js';
import { buildPlayPlayer, CHESS, ECARTE, storePlays } from '../../../tests/support/playBuilders.js';
import { openMigratedConnection } from '../../../tests/support/testDatabase.js';
import { playSchema } from '../../lib/plays/playRecord.js';
import { deletePlays, listReferencedPhotoIds, readPlays, savePlays } from './records.js';

let connection;
beforeEach(async () => {
  connection = await openMigratedConnection();
});

test.each([
  ['no date, duration or players', { playedAt: null, durationMin: null, players: [] }],
  ['quantity 0 and a remote id', { quantity: 0, remoteId: '8812', isIgnoredInStats: true }],
  ['text that looks like JSON', { place: '[1]', note: '{"a": "\\"}\n🎲' }],
  ['ordered children', { expansionIds: [ECARTE.id, CHESS.id], photoIds: [9, 8].map(buildUuid) }],
  [
    'text and decimal scores',
    { players: ['007', '7.50', 'second'].map((score) => buildPlayPlayer(score, { score })) },
  ],
  ['one player in two seats', { players: [buildPlayPlayer('Guest'), buildPlayPlayer('Guest')] }],
])('reads back a play with %s unchanged', async (_, overrides) => {
  const [play] = await storePlays(connection, [overrides]);

  expect(await readPlays(connection, [play.id])).toEqual([playSchema.parse(play)]);
});

test('replaces the children of a saved play', async () => {
  const [play] = await storePlays(connection, [
    { expansionIds: [CHESS.id], photoIds: [7, 8].map(buildUuid) },
  ]);
  const editedPlay = {
    ...play,
    players: [buildPlayPlayer('Cleo')],
    expansionIds: [],
    photoIds: [8, 9].map(buildUuid),
  };

  await savePlays(connection, [editedPlay]);

  expect(await readPlays(connection, [play.id])).toEqual([editedPlay]);
});

test('keeps the stored name of a known player', async () => {
  const [play] = await storePlays(connection, [{}]);

  await savePlays(connection, [{ ...play, players: [{ ...play.players[0], name: 'Outdated' }] }]);

  const [{ players }] = await readPlays(connection, [play.id]);
  expect(players[0].name).toBe('Ada');
});

test('reads plays in the requested order and omits unknown ids', async () => {
  const [first, second] = await storePlays(connection, [{}, {}]);

  const plays = await readPlays(connection, [second.id, buildUuid(99), first.id]);

  expect(plays).toEqual([second, first]);
});

test('releases the photos of a deleted play', async () => {
  const [play] = await storePlays(connection, [
    { photoIds: [buildUuid(7)] },
    { photoIds: [buildUuid(8)] },
  ]);

  await deletePlays(connection, [play.id]);

  expect(await listReferencedPhotoIds(connection)).toEqual([buildUuid(8)]);
});
