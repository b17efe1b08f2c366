import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { deleteCollectionItem, listCollectionItems } from '../../src/db/collection.js';
import { findGame, saveGameDetails } from '../../src/db/games.js';
import { getRankingStore } from '../../src/state/discover.js';
import { buildRulebook, buildRulebookList, RULEBOOK_ID } from '../support/askBuilders.js';
import { buildGame } from '../support/builders.js';
import { dropConnection } from '../support/fakeServer.js';
import { CUSTOM_GAME, storeOwnedGames } from '../support/libraryBuilders.js';
import { CHESS } from '../support/playBuilders.js';
import { pullToRefresh } from '../support/pullToRefresh.js';
import { enterText, pressButton, pressControl, renderApp } from '../support/renderApp.jsx';

const SUMMARY = buildGame({ rating: 6.6, complexity: 2, themeColor: '#72281E' });
const DETAILS = { ...SUMMARY, description: 'Race fifteen checkers home.', descriptionLang: 'en' };
const RANKING = {
  date: '2027-01-09',
  source: 'boardGameGeek',
  items: [
    { rank: 1, movement: 2, game: CHESS },
    { rank: 2, movement: -1, game: SUMMARY },
  ],
};
const PHOTOS = ['Opening move', 'Bearing off'].map((caption, index) => ({
  id: String(index),
  caption,
  imageUrl: `/photos/${index}`,
  thumbnailUrl: `/thumbnails/${index}`,
  pageUrl: '',
}));
const ROUTES = {
  'GET /ranking': RANKING,
  'GET /games': ({ query }) => ({ items: /^(back|tavla)/i.test(query.q) ? [SUMMARY] : [] }),
  'GET /games/2397': DETAILS,
  'GET /games/2397/photos': { items: PHOTOS },
  'GET /games/2397/rulebooks': buildRulebookList([]),
  'POST /games/2397/rulebook-search': buildRulebookList([]),
  [`GET /games/${CUSTOM_GAME.id}/rulebooks`]: buildRulebookList([]),
};

const renderAt = (url, { routes, prepare } = {}) =>
  renderApp({ url, prepare, routes: { ...ROUTES, ...routes } });

const renderCustomGame = () =>
  renderAt(`/game/${CUSTOM_GAME.id}`, {
    prepare: ({ database }) =>
      database.write((connection) => storeOwnedGames(connection, [CUSTOM_GAME])),
  });

describe('Discover', () => {
  test("shows each ranked game's movement", async () => {
    await renderAt('/discover');

    const row = await screen.findByRole('button', { name: /Backgammon/ });
    expect(row).toContainElement(screen.getByLabelText('Down 1'));
  });

  test('shows the stored ranking with its date while offline', async () => {
    await renderAt('/discover', {
      prepare({ runtime, services }) {
        getRankingStore(runtime).setState({ ranking: { ...RANKING, date: '2027-01-07' } });
        services.network.emit(false);
      },
    });

    expect(await screen.findByText('This is the ranking from 7 January.')).toBeOnTheScreen();
    expect(screen.getByText('Chess')).toBeOnTheScreen();
  });

  test('loads the ranking on Retry after a failure', async () => {
    const { server } = await renderAt('/discover', { routes: { 'GET /ranking': dropConnection } });
    await screen.findByText(/can’t reach its server/);
    server.routes['GET /ranking'] = RANKING;

    await pressButton('Retry');

    expect(await screen.findByText('Popular today')).toBeOnTheScreen();
  });

  test('loads a newer ranking on pull to refresh', async () => {
    const { server } = await renderAt('/discover');
    await screen.findByText('9 January');
    server.routes['GET /ranking'] = { ...RANKING, date: '2027-01-10' };

    await pullToRefresh();

    expect(await screen.findByText('10 January')).toBeOnTheScreen();
  });

  test("opens a search result's page", async () => {
    await renderAt('/discover');

    await enterText('Search games', 'backg');
    await pressButton(/Backgammon/);

    expect(await screen.findByText(DETAILS.description)).toBeOnTheScreen();
  });

  test('repeats a recent search', async () => {
    await renderAt('/discover');
    await enterText('Search games', 'backg');
    await fireEventAsync(screen.getByLabelText('Search games'), 'submitEditing');
    await pressButton('Clear search');

    await pressButton('backg');

    expect(await screen.findByDisplayValue('backg')).toBeOnTheScreen();
  });

  test('adds a game by name while offline', async () => {
    await renderAt('/discover', { prepare: ({ services }) => services.network.emit(false) });

    await enterText('Search games', 'Kitchen Rally');
    await pressButton('Add “Kitchen Rally”');

    expect(await screen.findByRole('heading', { name: 'Kitchen Rally' })).toBeOnTheScreen();
  });
});

describe('Game Page', () => {
  test('shows a stored game while offline', async () => {
    await renderAt('/game/2397', {
      async prepare({ database, services }) {
        await database.write((connection) => saveGameDetails(connection, DETAILS));
        services.network.emit(false);
      },
    });

    expect(await screen.findByText(DETAILS.description)).toBeOnTheScreen();
  });

  test('says when the catalogue lacks the game', async () => {
    await renderAt('/game/999');

    expect(await screen.findByText('This game isn’t here')).toBeOnTheScreen();
  });

  test('adds the game to the collection', async () => {
    await renderAt('/game/2397');

    await pressControl('checkbox', 'Collection');

    expect(await screen.findByRole('checkbox', { name: 'Owned' })).toBeChecked();
  });

  test('starts the rulebook search when the game joins the collection', async () => {
    const { server } = await renderAt('/game/2397');

    await pressControl('checkbox', 'Collection');

    await waitFor(() =>
      expect(server.listRequests('POST /games/2397/rulebook-search')).toHaveLength(1),
    );
  });

  test('steps through the photos in the viewer', async () => {
    await renderAt('/game/2397');

    await pressButton('Photo 1 of 2');
    await pressButton('Next photo');

    expect(await screen.findByText('Bearing off')).toBeOnTheScreen();
  });

  test('closes the photo viewer on the back button', async () => {
    const { services } = await renderAt('/game/2397');
    await pressButton('Photo 1 of 2');
    await screen.findByText('Opening move');

    await act(async () => services.backButton.emit());

    expect(screen.queryByText('Opening move')).not.toBeOnTheScreen();
  });

  test('renames a game that was added by name', async () => {
    await renderCustomGame();

    await pressButton('Rename');
    await enterText('Name of the game', 'Tavli');
    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Tavli' })).toBeOnTheScreen();
  });

  test('deletes an unused game that was added by name, with its rulebook', async () => {
    const deleteRoute = `DELETE /rulebooks/${RULEBOOK_ID}`;
    const rulebook = buildRulebook({ gameId: CUSTOM_GAME.id, origin: 'player' });
    const { database, getPathname, server } = await renderAt(`/game/${CUSTOM_GAME.id}`, {
      routes: {
        [`GET /games/${CUSTOM_GAME.id}/rulebooks`]: buildRulebookList([rulebook]),
        [deleteRoute]: undefined,
      },
      prepare: (app) =>
        app.database.write((connection) => saveGameDetails(connection, CUSTOM_GAME)),
    });

    await pressButton('Delete game');
    await pressButton('Delete');

    await waitFor(() => expect(getPathname()).toBe('/'));
    expect(server.listRequests(deleteRoute)).toHaveLength(1);
    expect(await database.read((connection) => findGame(connection, CUSTOM_GAME.id))).toBeNull();
  });

  test('offers deletion only once the game has left the collection', async () => {
    const { database } = await renderCustomGame();
    await screen.findByRole('button', { name: 'Rename' });
    await act(() => jest.advanceTimersByTimeAsync(100));
    expect(screen.queryByRole('button', { name: 'Delete game' })).toBeNull();

    await act(() =>
      database.write((connection) => deleteCollectionItem(connection, CUSTOM_GAME.id)),
    );

    expect(await screen.findByRole('button', { name: 'Delete game' })).toBeOnTheScreen();
  });

  test.each([
    ['credits BoardGameGeek for its rating', 6.6, 1],
    ["does not credit BoardGameGeek for the server's own game", undefined, 0],
  ])('%s', async (_title, rating, expectedCount) => {
    await renderAt('/game/2397', { routes: { 'GET /games/2397': { ...DETAILS, rating } } });

    await screen.findByText(DETAILS.description);

    expect(screen.queryAllByText('Powered by BoardGameGeek')).toHaveLength(expectedCount);
  });

  test('matches a game that was added by name to a catalogue game', async () => {
    const { database } = await renderCustomGame();

    await pressButton('Find in the catalogue');
    await pressButton(/Backgammon/);
    await pressButton('Yes, match them');

    expect(await screen.findByText(DETAILS.description)).toBeOnTheScreen();
    expect(await database.read(listCollectionItems)).toMatchObject([{ gameId: '2397' }]);
  });
});
