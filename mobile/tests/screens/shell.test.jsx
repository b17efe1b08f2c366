import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Toast from 'react-native-toast-message';
import { create } from 'zustand';
import { getMusicPlayer } from '../../src/state/music/player.js';
import { getLocalCounter } from '../../src/state/table/counter.js';
import { spacing } from '../../src/theme/index.js';
import { buildGame } from '../support/builders.js';
import { advanceTime, chooseMenuAction, layOutBoard } from '../support/counter.js';
import { handleSoundtrackRequest, SOUNDTRACK_ROUTE } from '../support/musicBuilders.js';
import { enterText, pressButton, pressControl, renderApp } from '../support/renderApp.jsx';
import { buildTable } from '../support/tableBuilders.js';

describe('with the keyboard open', () => {
  const KEYBOARD_HEIGHT = 336;
  let keyboardStore;

  beforeEach(() => {
    keyboardStore = create(() => ({ isVisible: false, height: 0 }));
    useKeyboardState.mockImplementation(keyboardStore);
  });

  const openKeyboard = () =>
    act(async () => {
      keyboardStore.setState({ isVisible: true, height: KEYBOARD_HEIGHT });
      DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: KEYBOARD_HEIGHT } });
    });

  test('the tab bar is hidden', async () => {
    await renderApp();
    await screen.findByRole('tab', { name: 'Log' });

    await openKeyboard();

    expect(screen.queryByRole('tab', { name: 'Log' })).not.toBeOnTheScreen();
  });

  test('the mini player’s game picker stays open', async () => {
    const { runtime } = await renderApp({
      routes: { [SOUNDTRACK_ROUTE]: handleSoundtrackRequest },
    });
    await act(async () => getMusicPlayer(runtime).playGame(buildGame()));
    await pressButton(/^Music player/);
    await pressButton('Play another game’s music');

    await openKeyboard();

    expect(screen.getByLabelText('Search games')).toBeOnTheScreen();
  });

  test('toasts are placed above it', async () => {
    await renderApp();
    await screen.findByRole('tab', { name: 'Log' });

    await openKeyboard();

    expect(screen.UNSAFE_getByType(Toast).props.bottomOffset).toBeGreaterThan(KEYBOARD_HEIGHT);
  });

  test('a sheet scrolls to its focused field', async () => {
    const fieldY = 200;
    jest
      .spyOn(TextInput.State, 'currentlyFocusedInput')
      .mockReturnValueOnce({ measureLayout: (_content, onMeasured) => onMeasured(0, fieldY) });
    await renderApp({ url: '/table' });
    await pressControl('radio', 'Other');

    await openKeyboard();

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({
      y: fieldY - spacing.xxxl,
      animated: true,
    });
  });
});

describe('the screen reader', () => {
  /** Lets a sheet finish opening or closing, and returns the props of the last focused view. */
  async function waitForFocus({ accessibility }) {
    await advanceTime(1000);
    return accessibility.focusView.mock.calls.flat().findLast(Boolean).props;
  }

  test('moves to the title of a sheet that opens', async () => {
    const { services } = await renderApp();

    await pressButton('Choose a game');

    expect(await waitForFocus(services)).toMatchObject({ role: 'heading' });
  });

  test('returns to the control that opened a sheet', async () => {
    const { services } = await renderApp();
    await pressButton('Choose a game');

    await pressButton('Close');

    expect(await waitForFocus(services)).toMatchObject({ accessibilityLabel: 'Choose a game' });
  });

  test('returns to the first control after one sheet has replaced another', async () => {
    const { services } = await renderApp({
      url: '/counter',
      prepare: ({ runtime }) => getLocalCounter(runtime).startGame(buildTable()),
    });
    await layOutBoard();
    await chooseMenuAction('Restart');

    await pressButton('Cancel');

    expect(await waitForFocus(services)).toMatchObject({ accessibilityLabel: 'Game menu' });
  });

  test('is told a field’s error', async () => {
    const { services } = await renderApp({ url: '/table' });
    await pressControl('radio', 'Other');
    await enterText('Life, from 1 to 999', '0');

    await pressButton('Save');

    expect(services.accessibility.announceText.mock.calls).toEqual([
      ['Enter a whole number from 1 to 999.'],
    ]);
  });

  test('gets a switch’s name through the prop that the native view reads', async () => {
    await renderApp({ url: '/settings' });

    expect(await screen.findByLabelText('Haptics')).toHaveProp('accessibilityLabel', 'Haptics');
  });
});
