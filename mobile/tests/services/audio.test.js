import { requireOptionalNativeModule } from 'expo';
import { createAudioPlayer } from 'expo-audio';
import { audio } from '../../src/services/audio.js';

jest.mock('expo', () => {
  const headphones = { addListener: jest.fn() };
  return { requireOptionalNativeModule: () => headphones };
});
jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn() }));

function createPlayer(nativeState) {
  const nativePlayer = {
    isLoaded: true,
    isBuffering: false,
    addListener: jest.fn(),
    pause: jest.fn(),
    setActiveForLockScreen: jest.fn(),
    updateLockScreenMetadata: jest.fn(),
    ...nativeState,
  };
  createAudioPlayer.mockReturnValue(nativePlayer);
  const listeners = { onStatus: jest.fn(), onError: jest.fn() };
  const player = audio.createLoopPlayer(listeners);
  const [, emitStatus] = nativePlayer.addListener.mock.lastCall;
  return { ...listeners, player, nativePlayer, emitStatus };
}

test('reports the player’s state instead of an outdated event’s', () => {
  const { emitStatus, onStatus } = createPlayer({ paused: true });

  emitStatus({ playing: true, error: null });

  expect(onStatus).toHaveBeenCalledWith(false);
});

test('does not report buffering as a pause', () => {
  const { emitStatus, onStatus } = createPlayer({ paused: true, isBuffering: true });

  emitStatus({ playing: false, error: null });

  expect(onStatus).not.toHaveBeenCalled();
});

test('reports a playback error', () => {
  const { emitStatus, onError } = createPlayer();

  emitStatus({ error: 'Source error' });

  expect(onError).toHaveBeenCalledWith(new Error('Source error'));
});

test('pauses when headphones disconnect', () => {
  const { nativePlayer } = createPlayer();
  const [, emitDisconnect] = requireOptionalNativeModule('Headphones').addListener.mock.lastCall;

  emitDisconnect();

  expect(nativePlayer.pause).toHaveBeenCalledTimes(1);
});

test('activates the lock screen once and then updates its metadata', () => {
  const { player, nativePlayer } = createPlayer();

  player.setLockScreenMetadata({ title: 'First' });
  player.setLockScreenMetadata({ title: 'Second' });

  expect(nativePlayer.setActiveForLockScreen).toHaveBeenCalledTimes(1);
  expect(nativePlayer.updateLockScreenMetadata).toHaveBeenCalledWith({ title: 'Second' });
});
