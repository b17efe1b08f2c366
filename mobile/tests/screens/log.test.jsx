import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { getPhotoPath } from '../../src/lib/plays/playRecord.js';
import { getPlayFilterStore } from '../../src/state/plays/plays.js';
import { buildUuid } from '../support/builders.js';
import { buildPlayPlayer, CHESS, getPlayerId, storePlays } from '../support/playBuilders.js';
import { enterText, pressButton, pressControl, renderApp } from '../support/renderApp.jsx';

const PHOTO_PATH = getPhotoPath(buildUuid(50));
const PLAYS = [
  {
    durationMin: 55,
    place: 'Home',
    photoIds: [buildUuid(50)],
    players: [
      buildPlayPlayer('Ada', { score: '3' }),
      buildPlayPlayer('Benny', { score: '7', isWinner: true }),
    ],
  },
  { durationMin: 25 },
  { gameId: CHESS.id, playedAt: '2026-12-24', durationMin: 90 },
];

const openScreen = (url) =>
  renderApp({
    url,
    async prepare({ database, services }) {
      await database.write((connection) => storePlays(connection, PLAYS));
      await services.files.writeFile(PHOTO_PATH, 'JPEG');
    },
  });

test('groups plays by day, with the totals of each day', async () => {
  await openScreen('/log');

  expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  expect(screen.getByText('2 plays · 1 h 20 min')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: '24 Dec 2026' })).toBeOnTheScreen();
});

test('offers to clear a search that matches nothing', async () => {
  await openScreen('/log');

  await enterText('Game, player or place', 'xylophone');
  await pressButton('Clear filters');

  expect(await screen.findByText('Chess')).toBeOnTheScreen();
});

test('filters by a typed duration range', async () => {
  await openScreen('/log');
  await screen.findByText('Chess');

  await pressButton('Duration');
  await enterText('From (minutes)', '60');
  await pressButton('Show plays');

  await waitFor(() => expect(screen.queryAllByText('Backgammon')).toHaveLength(0));
  expect(screen.getByText('Chess')).toBeOnTheScreen();
});

test('shares a play as text, with the winner first', async () => {
  const { services } = await openScreen(`/play/${buildUuid(0)}`);

  await pressButton('Share');

  expect(services.sharing.shareText).toHaveBeenCalledWith(
    'Backgammon · Benny won\n9 Jan 2027 · 55\u00a0min · Home\n🏆 Benny · 7\nAda · 3',
  );
});

test('deletes a play and its photo file after confirmation', async () => {
  const { services } = await openScreen('/log');
  await pressButton(/Benny won/);

  await pressButton('Delete play');
  await pressButton('Delete');

  expect(await screen.findByText('1 play · 25 min')).toBeOnTheScreen();
  expect(services.files.hasFile(PHOTO_PATH)).toBe(false);
});

test.each([
  ['Log play', '/log'],
  ['Play again', `/play/${buildUuid(0)}`],
])('opens one form for a double tap on "%s"', async (name, url) => {
  const { getPathname } = await openScreen(url);
  const button = await screen.findByRole('button', { name });
  await fireEventAsync.press(button);
  await fireEventAsync.press(button);

  await pressButton('Back');

  await waitFor(() => expect(getPathname()).toBe(url));
});

test('says so when a play does not exist', async () => {
  await openScreen('/play/unknown');

  expect(await screen.findByText('This play isn’t in your log')).toBeOnTheScreen();
});

test('summarizes the charts of the chosen period in words', async () => {
  await openScreen('/stats');
  await screen.findByText('Backgammon leads with 2 plays.');

  await pressControl('radio', 'Month');
  await pressButton('Earlier');

  expect(await screen.findByText('Chess leads with 1 play.')).toBeOnTheScreen();
  expect(screen.getByText('Busiest: 24 December, with 1 play.')).toBeOnTheScreen();
});

test('merges two players after saying how many plays change', async () => {
  await openScreen('/players');

  await pressButton(/^Benny/);
  await pressButton('Merge with another player');
  await pressButton(/^Ben/);
  await screen.findByText(/Ben replaces Benny in 1 play/);
  await pressButton('Merge');

  await waitFor(() => expect(screen.getAllByText(/^3 plays/)).toHaveLength(2));
});

test("moves the Log's player filter with a merge", async () => {
  const filterStore = getPlayFilterStore((await openScreen('/players')).runtime);
  filterStore.setState({ playerId: getPlayerId('Benny') });

  await pressButton(/^Benny/);
  await pressButton('Merge with another player');
  await pressButton(/^Ben/);
  await pressButton('Merge');

  await waitFor(() => expect(filterStore.getState().playerId).toBe(getPlayerId('Ben')));
});

test('renames a player', async () => {
  await openScreen('/players');

  await pressButton(/^Benny/);
  await pressButton('Rename');
  await enterText('Name', 'Benedict');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /^Benedict/ })).toBeOnTheScreen();
});

test('marks a player as "me"', async () => {
  await openScreen('/players');

  await pressButton(/^Ada/);
  await fireEventAsync(await screen.findByLabelText('This is me'), 'valueChange', true);
  await pressButton('Close');

  expect(await screen.findByText('Ada (you)')).toBeOnTheScreen();
});
