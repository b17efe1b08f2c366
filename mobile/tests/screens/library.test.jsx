import { act, fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';
import { listWishlistItems } from '../../src/db/wishlist.js';
import { buildMinimalGame } from '../../src/lib/games.js';
import { buildGame } from '../support/builders.js';
import { storeOwnedGames, storeWishedGame } from '../support/libraryBuilders.js';
import { BACKGAMMON, storePlays } from '../support/playBuilders.js';
import { pullToRefresh } from '../support/pullToRefresh.js';
import { enterText, pressButton, pressControl, renderApp } from '../support/renderApp.jsx';

const HEARTS = buildGame({ id: '6887', name: 'Hearts', minPlayers: 3, maxPlayers: 6, rating: 6 });
const DIPLOMACY = buildGame({
  id: '483',
  name: 'Diplomacy',
  maxPlayers: 7,
  playingTimeMin: 360,
  rating: 7,
});

const listTexts = (pattern) => screen.queryAllByText(pattern).map((text) => text.props.children);
const listGameNames = () => listTexts(/^(Backgammon|Hearts|Diplomacy)$/);

async function renderCollection() {
  const app = await renderApp({
    url: '/collection',
    prepare: ({ database }) =>
      database.write(async (connection) => {
        await storeOwnedGames(connection, [HEARTS, BACKGAMMON, DIPLOMACY]);
        await storePlays(connection, [{ gameId: BACKGAMMON.id }]);
      }),
  });
  await screen.findByText('1 play');
  return app;
}

const renderWishlist = (url = '/wishlist') =>
  renderApp({
    url,
    prepare: ({ database }) =>
      database.write(async (connection) => {
        await storeWishedGame(connection, BACKGAMMON, { level: 4, note: 'Full size' });
        await storeWishedGame(connection, HEARTS, { level: 1 });
      }),
  });

async function removeRow(name) {
  const event = { nativeEvent: { actionName: 'delete' } };
  await fireEventAsync(await screen.findByRole('button', { name }), 'accessibilityAction', event);
}

describe('Collection', () => {
  test('adds a first game from its empty state', async () => {
    await renderApp({ url: '/collection', routes: { 'GET /games': { items: [HEARTS] } } });
    await screen.findByText('Your shelf is empty');

    await pressButton('Add a game');
    await pressButton(/Hearts/);

    expect(await screen.findByText('1 game')).toBeOnTheScreen();
  });

  test('finds a game for five players and one hour in two taps', async () => {
    await renderCollection();

    await pressControl('checkbox', '5 players');
    await pressControl('checkbox', 'Up to 1 h');

    expect(listGameNames()).toEqual(['Hearts']);
  });

  test('filters out played games', async () => {
    await renderCollection();

    await pressControl('checkbox', 'Unplayed');

    expect(listGameNames().sort()).toEqual(['Diplomacy', 'Hearts']);
  });

  test('offers to clear a search without matches', async () => {
    await renderCollection();
    await enterText('Search your collection', 'chess');
    await screen.findByText('No games match');

    await pressButton('Clear filters');

    expect(await screen.findByText('3 games')).toBeOnTheScreen();
  });

  test('says on pull to refresh that the device is offline', async () => {
    const { services } = await renderCollection();
    await act(async () => services.network.emit(false));

    await pullToRefresh();

    expect(await screen.findByText(/You’re offline/)).toBeOnTheScreen();
  });

  test('announces the toast of a removal', async () => {
    const { services } = await renderCollection();

    await removeRow(/Hearts/);

    await screen.findByRole('button', { name: 'Undo' });
    expect(services.accessibility.announceText.mock.calls).toEqual([
      ['Removed from your collection'],
    ]);
  });

  test('restores a removed game on Undo', async () => {
    await renderCollection();
    await removeRow(/Hearts/);
    await screen.findByText('2 games');

    await pressButton('Undo');

    expect(await screen.findByText('Hearts')).toBeOnTheScreen();
  });

  test('fetches the details of a game that was added offline after reconnecting', async () => {
    const { services } = await renderApp({
      url: '/collection',
      routes: { 'GET /games/6887': HEARTS },
      async prepare(app) {
        app.services.network.emit(false);
        await app.database.write((connection) =>
          storeOwnedGames(connection, [buildMinimalGame(HEARTS)]),
        );
      },
    });
    await screen.findByText('Hearts');

    await act(async () => services.network.emit(true));

    expect(await screen.findByText('3–6 players · 30 min')).toBeOnTheScreen();
  });
});

describe('Wishlist', () => {
  test('adds a first game, with a level and a note, from its empty state', async () => {
    const routes = { 'GET /games': { items: [HEARTS] } };
    const { database } = await renderApp({ url: '/wishlist', routes });
    await screen.findByText('No wishes yet');

    await pressButton('Add a game');
    await pressButton(/Hearts/);
    await pressControl('radio', 'Must have');
    await enterText('Note (optional)', 'Linen finish');
    await pressButton('Save');

    await screen.findByRole('button', { name: 'Edit Hearts' });
    expect(await database.read(listWishlistItems)).toMatchObject([
      { gameId: HEARTS.id, level: 1, note: 'Linen finish' },
    ]);
  });

  test('groups games by level', async () => {
    await renderWishlist();
    await screen.findByText('Hearts');

    const texts = listTexts(/^(Must have|Thinking about it|Hearts|Backgammon)$/);

    expect(texts).toEqual(['Must have', 'Hearts', 'Thinking about it', 'Backgammon']);
  });

  test('refuses a note of more than 500 characters', async () => {
    await renderWishlist();
    await pressButton('Edit Backgammon');

    await enterText('Note (optional)', 'x'.repeat(501));
    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Shorten it to 500/);
  });

  test('asks before discarding a typed note', async () => {
    await renderWishlist();
    await pressButton('Edit Backgammon');
    await enterText('Note (optional)', 'Travel size');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(await screen.findByDisplayValue('Travel size')).toBeOnTheScreen();
  });

  test('restores a removed game with its note on Undo', async () => {
    await renderWishlist();
    await pressButton('Edit Backgammon');
    await pressButton('Remove from wishlist');
    await waitFor(() => expect(listGameNames()).toEqual(['Hearts']));

    await pressButton('Undo');

    expect(await screen.findByText('Full size')).toBeOnTheScreen();
  });

  test("appears on Profile with each note in its level's group", async () => {
    await renderWishlist('/profile');

    const group = await screen.findByLabelText('Thinking about it');

    expect(within(group).getByText('Full size')).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  test('switches the language', async () => {
    await renderApp({ url: '/settings' });

    await pressButton(/Language/);
    await pressControl('radio', 'Deutsch');

    expect(await screen.findByText('Einstellungen')).toBeOnTheScreen();
  });

  test('applies the chosen theme to native controls', async () => {
    const { services } = await renderApp({ url: '/settings' });

    await pressControl('radio', 'Dark');

    expect(services.appearance.setTheme).toHaveBeenLastCalledWith('dark');
  });

  test('plays no haptic effect once haptics are off', async () => {
    const { services } = await renderApp({ url: '/settings' });

    await fireEventAsync(await screen.findByLabelText('Haptics'), 'valueChange', false);
    await pressControl('radio', 'Dark');

    expect(services.haptics.playEffect).not.toHaveBeenCalled();
  });
});
