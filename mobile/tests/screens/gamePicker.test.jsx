import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { listRecentGames, saveRecentGame } from '../../src/db/games.js';
import { buildGame, TEST_TIME } from '../support/builders.js';
import { dropConnection } from '../support/fakeServer.js';
import { enterText, pressButton, renderApp } from '../support/renderApp.jsx';

const backgammon = buildGame();
const chess = buildGame({ id: '171', name: 'Chess' });

async function openPicker(options) {
  const app = await renderApp({
    routes: { 'GET /games': { items: [backgammon, chess] } },
    prepare: ({ database }) =>
      database.write((connection) => saveRecentGame(connection, chess, TEST_TIME)),
    ...options,
  });
  await pressButton(/Choose a game|change game/);
  return app;
}

test('lists a recent game once, before the catalogue', async () => {
  await openPicker();

  await screen.findByRole('button', { name: /Backgammon/ });

  const names = screen.getAllByText(/^(Backgammon|Chess)$/).map((text) => text.props.children);
  expect(names).toEqual(['Chess', 'Backgammon']);
});

test('adds a game by name while offline', async () => {
  const { database } = await openPicker({
    prepare: ({ services }) => services.network.emit(false),
  });

  await enterText('Search games', 'Kitchen Table Rally');
  await pressButton(/Add “Kitchen Table Rally”/);

  const [game] = await database.read((connection) => listRecentGames(connection, 1));
  expect(game).toMatchObject({
    id: expect.stringMatching(/^custom-/),
    name: 'Kitchen Table Rally',
  });
});

test('adds one game for a double tap while the database is busy', async () => {
  const { database } = await openPicker();
  await enterText('Search games', 'Tavla');
  const addButton = await screen.findByRole('button', { name: /Add “Tavla”/ });
  database.read(() => new Promise((resolve) => setTimeout(resolve, 500)));

  await fireEventAsync.press(addButton);
  await act(() => jest.advanceTimersByTimeAsync(100));
  await fireEventAsync.press(addButton);
  await act(() => jest.advanceTimersByTimeAsync(400));

  const games = await database.read((connection) => listRecentGames(connection, 5));
  expect(games.filter(({ name }) => name === 'Tavla')).toHaveLength(1);
});

test('says why the catalogue search failed', async () => {
  await openPicker({ routes: { 'GET /games': dropConnection } });

  expect(await screen.findByText(/can’t reach its server/)).toBeOnTheScreen();
});

test('closes on the back button', async () => {
  const { services } = await openPicker();

  await act(async () => services.backButton.emit());

  expect(screen.queryByLabelText('Search games')).not.toBeOnTheScreen();
});
