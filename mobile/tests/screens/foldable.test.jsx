import { act, fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { saveGameDetails } from '../../src/db/games.js';
import { buildRulebookList } from '../support/askBuilders.js';
import { buildGame } from '../support/builders.js';
import { CUSTOM_GAME } from '../support/libraryBuilders.js';
import { CHESS, storePlays } from '../support/playBuilders.js';
import { enterText, pressButton, pressControl, renderApp } from '../support/renderApp.jsx';
import { renderAsk, submitQuestion } from '../support/renderAsk.js';

// Jest's window is 750 by 1334.
const HINGE = {
  x: 365,
  y: 0,
  width: 20,
  height: 1334,
  orientation: 'vertical',
  isSeparating: true,
};
const HORIZONTAL_HINGE = {
  ...HINGE,
  x: 0,
  y: 657,
  width: 750,
  height: 20,
  orientation: 'horizontal',
};

const unfoldDevice = ({ services }) => act(async () => services.fold.emit(HINGE));
const foldDevice = ({ services }) => act(async () => services.fold.emit(null));
const getDetailPane = () => within(screen.getByTestId('detail-pane'));
const findDetailHeading = (name) => getDetailPane().findByRole('heading', { name });

describe('Ask', () => {
  test('has no second pane while folded', async () => {
    await renderAsk();
    await screen.findByLabelText('Ask about a rule');

    expect(screen.queryByTestId('detail-pane', { includeHiddenElements: true })).toBeNull();
  });

  test('shows the rulebook before the first question', async () => {
    await unfoldDevice(await renderAsk());

    expect(await findDetailHeading('Backgammon rules')).toBeOnTheScreen();
  });

  test('shows the source of the latest answer', async () => {
    await unfoldDevice(await renderAsk());

    await submitQuestion();

    expect(await getDetailPane().findByText(/^Any number of checkers/)).toBeOnTheScreen();
  });
});

test('Table shows the first-player picker, without a back button', async () => {
  await unfoldDevice(await renderApp({ url: '/table' }));

  expect(await getDetailPane().findByTestId('touch-area')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
});

describe('Log', () => {
  const PLAYS = [{ place: 'Home' }, { gameId: CHESS.id, playedAt: '2026-12-24', place: 'Club' }];

  const renderLog = () =>
    renderApp({
      url: '/log',
      prepare: ({ database }) => database.write((connection) => storePlays(connection, PLAYS)),
    });

  test('opens a play beside the list and marks its row', async () => {
    await unfoldDevice(await renderLog());

    await pressButton(/^Chess.*Club/);

    expect(await getDetailPane().findByText('Chess')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Chess ·.*Club/ })).toBeSelected();
  });

  test('moves an open play beside the list on unfolding', async () => {
    const app = await renderLog();
    await pressButton(/^Chess.*Club/);

    await unfoldDevice(app);

    expect(await getDetailPane().findByText('Chess')).toBeOnTheScreen();
    await waitFor(() => expect(app.getPathname()).toBe('/log'));
  });

  test('returns to the latest play when the selected one is deleted', async () => {
    await unfoldDevice(await renderLog());
    await pressButton(/^Chess.*Club/);
    await getDetailPane().findByText('Chess');

    await pressButton('Delete play');
    await pressButton('Delete');

    await waitFor(() => expect(getDetailPane().getByText('Backgammon')).toBeOnTheScreen());
  });

  test('returns to the list when an edit is saved', async () => {
    const app = await renderLog();
    await unfoldDevice(app);
    await pressButton('Edit');

    await pressButton('Save play');

    await waitFor(() => expect(app.getPathname()).toBe('/log'));
  });
});

test('Discover replaces the top game with the pressed one', async () => {
  const games = [CHESS, buildGame()];
  const items = games.map((game, index) => ({ rank: index + 1, movement: 0, game }));
  const gameRoutes = games.flatMap((game) => [
    [`GET /games/${game.id}`, { ...game, description: '', descriptionLang: 'en' }],
    [`GET /games/${game.id}/photos`, { items: [] }],
    [`GET /games/${game.id}/rulebooks`, buildRulebookList([])],
    [`POST /games/${game.id}/rulebook-search`, buildRulebookList([])],
  ]);
  const routes = {
    'GET /ranking': { date: '2027-01-09', source: 'boardGameGeek', items },
    ...Object.fromEntries(gameRoutes),
  };
  await unfoldDevice(await renderApp({ url: '/discover', routes }));
  await findDetailHeading('Chess');

  await pressButton(/Backgammon/);

  expect(await findDetailHeading('Backgammon')).toBeOnTheScreen();
});

test('Discover stays open when the game beside it is deleted', async () => {
  const app = await renderApp({
    url: '/discover',
    routes: { [`GET /games/${CUSTOM_GAME.id}/rulebooks`]: buildRulebookList([]) },
    prepare: ({ database }) =>
      database.write((connection) => saveGameDetails(connection, CUSTOM_GAME)),
  });
  await unfoldDevice(app);
  await enterText('Search games', 'Tavla');
  await pressButton(/^Tavla/);

  await pressButton('Delete game');
  await pressButton('Delete');

  await waitFor(() =>
    expect(
      screen.queryByRole('heading', { name: 'Tavla', includeHiddenElements: true }),
    ).toBeNull(),
  );
  expect(app.getPathname()).toBe('/discover');
});

describe('Profile', () => {
  test('shows the chosen list, also after a visit to another tab', async () => {
    await unfoldDevice(await renderApp({ url: '/profile' }));
    await findDetailHeading('Collection');

    await pressButton('Wishlist');
    await pressControl('tab', 'Log');
    await pressControl('tab', 'Profile');

    expect(await findDetailHeading('Wishlist')).toBeOnTheScreen();
  });

  test('moves the lower pane above the keyboard while it is typed in', async () => {
    const { services } = await renderApp({ url: '/profile' });
    await act(async () => services.fold.emit(HORIZONTAL_HINGE));
    await findDetailHeading('Collection');
    expect(screen.getByTestId('detail-pane')).toHaveStyle({ top: 677 });

    await useKeyboardState.withImplementation(
      (selector) => selector({ isVisible: true }),
      () => fireEventAsync(screen.getByTestId('detail-pane'), 'focus'),
    );

    expect(screen.getByTestId('detail-pane')).toHaveStyle({ top: 0 });
  });

  test("keeps the text in the second pane's sheet on folding", async () => {
    const app = await renderApp({ url: '/profile', routes: { 'GET /games': { items: [] } } });
    await unfoldDevice(app);
    await fireEventAsync.press(await getDetailPane().findByRole('button', { name: /^Add/ }));
    await enterText('Search games', 'Tavla');

    await foldDevice(app);

    expect(await screen.findByDisplayValue('Tavla')).toBeOnTheScreen();
  });
});
