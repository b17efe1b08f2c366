import {
  buildBgStatsExport,
  buildBgStatsGame,
  buildBgStatsPlay,
} from '../../../tests/support/bgStatsBuilders.js';
import { getPlayerId, storePlays } from '../../../tests/support/playBuilders.js';
import { createTestRuntime } from '../../../tests/support/testRuntime.js';
import { importContent, listStoredPlays } from '../../../tests/support/transfer.js';
import { readProfileLists } from '../../db/transfer.js';

let app;
beforeEach(async () => {
  app = await createTestRuntime();
});

const importExport = (lists) => importContent(app, JSON.stringify(buildBgStatsExport(lists)));

test('stores a play as it came', async () => {
  const overrides = { bggId: 8812, ignored: true, board: 'Level 2', comments: 'Close' };

  await importExport({ plays: [buildBgStatsPlay(0, overrides)] });

  expect(await listStoredPlays(app)).toMatchObject([
    {
      game: { id: '171', name: 'Chess' },
      playedAt: '2026-03-14',
      durationMin: null,
      place: 'Corner café',
      note: 'Level 2\nClose',
      remoteId: '8812',
      isIgnoredInStats: true,
      isLowestScoreBest: false,
      players: [
        { name: 'Ada', score: '31+3', isWinner: true, isStartPlayer: true },
        { name: 'Zoë', score: null, isWinner: false },
      ],
    },
  ]);
});

test.each([
  [{ highestWins: false }, {}, { isLowestScoreBest: true }],
  [{ bggId: 0 }, {}, { gameId: expect.stringMatching(/^custom-a/) }],
  [{ cooperative: true }, {}, { mode: 'competitive' }],
  [{ cooperative: 1 }, { playerScores: [{ playerRefId: 1 }] }, { mode: 'cooperative' }],
  [{}, { playDate: '0000-00-00 00:00:00', playerScores: null }, { playedAt: null, players: [] }],
  [
    {},
    { usesTeams: true, playerScores: [{ playerRefId: 1, team: '0' }] },
    { mode: 'teams', players: [{ team: 1 }] },
  ],
])('converts a game with %j and a play with %j', async (game, play, expected) => {
  await importExport({ games: [buildBgStatsGame(1, game)], plays: [buildBgStatsPlay(0, play)] });

  expect(await listStoredPlays(app)).toMatchObject([expected]);
});

test('adds nothing on a second import, whatever the letter case of the UUIDs', async () => {
  const play = buildBgStatsPlay(0);
  await importExport({ plays: [play] });

  await importExport({ plays: [{ ...play, uuid: play.uuid.toLowerCase(), durationMin: 99 }] });

  expect(await listStoredPlays(app)).toMatchObject([{ durationMin: null }]);
});

test('recognizes a play that came from BoardGameGeek by its remote id', async () => {
  await app.database.write((connection) => storePlays(connection, [{ remoteId: '8812' }]));

  await importExport({ plays: [buildBgStatsPlay(0, { bggId: 8812 })] });

  expect(await listStoredPlays(app)).toHaveLength(1);
});

test('reuses a stored player of the same name, and marks them as "me"', async () => {
  await app.database.write((connection) => storePlays(connection, [{}]));

  await importExport();

  expect((await app.database.read(readProfileLists)).players).toMatchObject([
    { id: getPlayerId('Ada'), isMe: true },
    { name: 'Ben' },
    { name: 'Zoë' },
  ]);
});

test('takes the collection and the wishlist from the copies of games', async () => {
  const wish = { statusWishlist: true, wishlistStatus: 2, metaData: '{"WishlistComment":"Wood"}' };
  const games = [
    buildBgStatsGame(1, { copies: [{ statusOwned: true, wishlistStatus: 3 }] }),
    buildBgStatsGame(2, { copies: [{ statusOwned: true }] }),
    buildBgStatsGame(3, { bggId: 188, copies: [wish] }),
    buildBgStatsGame(4, { bggId: 2083, copies: [{ ...wish, wishlistStatus: 5 }] }),
  ];

  await importExport({ games });

  expect(await app.database.read(readProfileLists)).toMatchObject({
    collection: [{ gameId: '171' }],
    wishlist: [{ gameId: '188', level: 2, note: 'Wood' }],
  });
});

test.each([
  ['unknownGame', buildBgStatsPlay(1, { gameRefId: 9 })],
  ['unknownPlayer', buildBgStatsPlay(1, { playerScores: [{ playerRefId: 9 }] })],
  ['invalidDate', buildBgStatsPlay(1, { playDate: '2026-02-30 10:00:00' })],
  ['overLimit', buildBgStatsPlay(1, { comments: 'x'.repeat(20_001) })],
  ['invalid', null],
])('skips one play with the reason %s and imports the other', async (reason, badPlay) => {
  const { skipped } = await importExport({ plays: [badPlay, buildBgStatsPlay(0)] });

  expect(skipped).toMatchObject([{ listName: 'plays', reason }]);
  expect(await listStoredPlays(app)).toHaveLength(1);
});

test.each([
  ['an empty file', 'unrecognizedFile', ''],
  ['a CSV file', 'unrecognizedFile', 'Date,Game\n'],
  ['other JSON', 'unrecognizedFile', '{"plays": 3}'],
  ['a JPEG', 'unrecognizedFile', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0)],
  ['a truncated export', 'damagedFile', JSON.stringify(buildBgStatsExport()).slice(0, -40)],
])('refuses %s with the code %s', async (_, code, content) => {
  await expect(importContent(app, content)).rejects.toMatchObject({ code });
});

test('refuses JSON over the size limit before reading it', async () => {
  app.services.files.getSize = async () => 100_000_001;

  await expect(importExport()).rejects.toMatchObject({ code: 'importTooLarge' });
});
