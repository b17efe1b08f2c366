import { fireEventAsync, screen } from '@testing-library/react-native';
import { getLocalCounter } from '../../src/state/table/counter.js';
import { buildUser } from '../support/builders.js';
import {
  advanceTime,
  chooseMenuAction,
  getPanel,
  holdZone,
  layOutBoard,
  tapZone,
} from '../support/counter.js';
import { enterText, pressButton, pressControl, renderApp } from '../support/renderApp.jsx';
import { buildTable } from '../support/tableBuilders.js';

// Records the renders of the real panel.
jest.mock('../../src/components/counter/LifePanel.jsx', () => ({
  LifePanel: jest.fn(jest.requireActual('../../src/components/counter/LifePanel.jsx').LifePanel),
}));

async function openCounter(table) {
  const app = await renderApp({
    url: '/counter',
    prepare: ({ runtime }) => getLocalCounter(runtime).startGame(buildTable(table)),
  });
  await layOutBoard();
  return app;
}

async function relaunchApp({ database, services, unmount }) {
  await database.read(() => {});
  unmount();
  return renderApp({ url: '/table', services });
}

describe('setup', () => {
  test('starts a game at the table that it remembers from the last launch', async () => {
    const app = await renderApp({ url: '/table' });
    await pressButton('Add a player');
    await pressButton('Edit Player 3');
    await enterText('Name', 'Cleo');
    await pressButton('Done');
    await pressControl('radio', '40');

    await relaunchApp(app);
    await pressButton('Start game');
    await layOutBoard();

    expect(getPanel('Cleo')).toHaveAccessibilityValue({ now: 40 });
  });

  test('refuses a starting life above 999', async () => {
    await renderApp({ url: '/table' });

    await pressControl('radio', 'Other');
    await enterText('Life, from 1 to 999', '1000');
    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(/from 1 to 999/);
  });

  test('asks before replacing a game that was not logged', async () => {
    await openCounter();
    await tapZone('minus-0');
    await chooseMenuAction('Minimise');

    await pressButton('Start game');

    expect(screen.getByText('Start a new game?')).toBeOnTheScreen();
  });
});

describe('counter', () => {
  test('renders only the tapped panel again', async () => {
    await openCounter();
    await advanceTime(1000);
    const { LifePanel } = jest.requireMock('../../src/components/counter/LifePanel.jsx');
    LifePanel.mockClear();

    await tapZone('minus-1');

    expect(LifePanel.mock.calls.map(([props]) => props.seat)).toEqual([1]);
  });

  test('shows the running change for two seconds', async () => {
    await openCounter();

    await tapZone('minus-0');
    await tapZone('minus-0');
    expect(screen.getByText('−2')).toBeOnTheScreen();

    await advanceTime(2000);
    expect(screen.queryByText('−2')).not.toBeOnTheScreen();
  });

  test('repeats steps of five until a long press ends', async () => {
    await openCounter();

    await holdZone('plus-0', 1000);
    await advanceTime(1000);

    expect(getPanel('Ada')).toHaveAccessibilityValue({ now: 35 });
  });

  test('announces the value that a screen reader sets', async () => {
    const { services } = await openCounter({ startingLife: 1 });

    await fireEventAsync(getPanel('Ben'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });

    expect(services.accessibility.announceText).toHaveBeenCalledWith('0 life, out');
  });

  test('undoes only the latest change', async () => {
    await openCounter();
    await tapZone('minus-0');
    await tapZone('plus-1');

    await chooseMenuAction(/Undo/);
    await pressButton('Close');

    expect(getPanel('Ada')).toHaveAccessibilityValue({ now: 19 });
    expect(getPanel('Ben')).toHaveAccessibilityValue({ now: 20 });
  });

  test('lists a change in the life history', async () => {
    await openCounter();
    await tapZone('minus-0');

    await chooseMenuAction('Life history');

    expect(await screen.findByText(/^20 to 19/)).toBeOnTheScreen();
  });

  test('restarts after a confirmation', async () => {
    await openCounter();
    await tapZone('minus-0');

    await chooseMenuAction('Restart');
    await pressButton('Restart game');

    expect(getPanel('Ada')).toHaveAccessibilityValue({ now: 20 });
  });

  test('resumes the game after the app is killed', async () => {
    const app = await openCounter();
    await tapZone('minus-2');

    await relaunchApp(app);
    await pressButton(/Resume/);
    await layOutBoard();

    expect(getPanel('Cleo')).toHaveAccessibilityValue({ now: 19 });
  });

  test('keeps the game when Log Play is discarded', async () => {
    await openCounter();
    await tapZone('minus-2');
    await chooseMenuAction('End game');
    await screen.findByLabelText('Score for Cleo');

    await pressButton('Back');
    await pressButton(/Discard/);

    expect(getPanel('Cleo')).toHaveAccessibilityValue({ now: 19 });
  });

  test('keeps the screen awake only while it is in front', async () => {
    const { services } = await openCounter();
    expect(screen.UNSAFE_queryByType(services.keepAwake.WakeLock)).not.toBeNull();

    await chooseMenuAction('Ask a rule');

    expect(screen.UNSAFE_queryByType(services.keepAwake.WakeLock)).toBeNull();
  });
});

describe('first player', () => {
  function sendTouches(eventName, identifiers) {
    const changedTouches = identifiers.map((identifier) => ({ identifier, pageX: 9, pageY: 9 }));
    return fireEventAsync(screen.getByTestId('touch-area'), eventName, {
      nativeEvent: { changedTouches },
    });
  }

  async function holdFingers(identifiers) {
    await renderApp({ url: '/first-player' });
    await sendTouches('touchStart', identifiers);
  }

  test('shows a hint for a single touch', async () => {
    await holdFingers([0]);

    await advanceTime(5000);

    expect(screen.getByText('Waiting for one more finger')).toBeOnTheScreen();
  });

  test('restarts the two seconds when a finger lifts', async () => {
    await holdFingers([0, 1, 2]);
    await advanceTime(1900);

    await sendTouches('touchEnd', [2]);
    await advanceTime(1900);
    expect(screen.queryByTestId('chosen-touch')).not.toBeOnTheScreen();

    await advanceTime(100);
    expect(screen.getByTestId('chosen-touch')).toBeOnTheScreen();
  });

  test('offers a draw by names when the phone cancels five touches', async () => {
    await holdFingers([0, 1, 2, 3, 4]);

    await sendTouches('touchCancel', [0, 1, 2, 3, 4]);
    await pressButton('Draw by names');
    await pressButton('Draw');

    expect(screen.getByText('Player 2 goes first')).toBeOnTheScreen();
  });

  test('hides teams from a free user', async () => {
    await holdFingers([]);

    expect(screen.queryByRole('radio', { name: '2 teams' })).not.toBeOnTheScreen();
  });

  test('splits the touches into teams for a Pro user', async () => {
    await renderApp({ url: '/first-player', user: buildUser({ isPro: true }) });
    await pressControl('radio', '2 teams');

    await sendTouches('touchStart', [0, 1, 2, 3]);
    await advanceTime(1000);
    await advanceTime(1000);

    expect(screen.getAllByText('Team 1')).toHaveLength(2);
    expect(screen.getAllByText('Team 2')).toHaveLength(2);
  });
});
