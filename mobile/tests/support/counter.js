import 'react-native-gesture-handler/jestSetup';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { pressButton } from './renderApp.jsx';

/** Gives the counter the size of a phone. Jest has no layout engine. */
export async function layOutBoard() {
  const layout = { x: 0, y: 0, width: 378, height: 763 };
  await fireEventAsync(await screen.findByTestId('counter-board'), 'layout', {
    nativeEvent: { layout },
  });
}

export const getPanel = (name) => screen.getByRole('adjustable', { name });

/** @param {string} zone `plus-SEAT` or `minus-SEAT`. */
export const tapZone = (zone) =>
  act(async () => fireGestureHandler(getByGestureTestId(`${zone}-tap`)));

export const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

export async function chooseMenuAction(name) {
  await pressButton('Game menu');
  await pressButton(name);
}

/** fireGestureHandler always completes a gesture, so a hold calls the gesture's callbacks itself. */
export async function holdZone(zone, durationMs) {
  const { handlers } = getByGestureTestId(`${zone}-hold`);
  await act(async () => handlers.onStart());
  await advanceTime(durationMs);
  await act(async () => handlers.onFinalize());
}
