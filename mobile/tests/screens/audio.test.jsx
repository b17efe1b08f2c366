import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { getMusicPlayer } from '../../src/state/music/player.js';
import { getLocalCounter } from '../../src/state/table/counter.js';
import { buildGame } from '../support/builders.js';
import { chooseMenuAction, layOutBoard } from '../support/counter.js';
import { buildErrorReply } from '../support/fakeServer.js';
import {
  AMBIENCE_ID,
  handleSoundtrackRequest,
  PRO_USER,
  SOUNDTRACK_ROUTE,
} from '../support/musicBuilders.js';
import { pressButton, pressControl } from '../support/renderApp.jsx';
import { renderAsk } from '../support/renderAsk.js';
import { buildTable } from '../support/tableBuilders.js';

const MINI_PLAYER = /^Music player: Backgammon/;

describe('music', () => {
  const renderMusicApp = ({ soundtrack = handleSoundtrackRequest, ...options } = {}) =>
    renderAsk({ routes: { [SOUNDTRACK_ROUTE]: soundtrack }, ...options });

  async function openPlayer(options) {
    const app = await renderMusicApp(options);
    await screen.findByLabelText('Ask about a rule');
    await act(async () => getMusicPlayer(app.runtime).playGame(buildGame()));
    await pressButton(MINI_PLAYER);
    return app;
  }

  async function chooseCounterMusic({ gameId }) {
    const { runtime } = await renderMusicApp();
    await screen.findByLabelText('Ask about a rule');
    await act(async () => {
      getLocalCounter(runtime).startGame({ ...buildTable(), gameId });
      router.push('/counter');
    });
    await layOutBoard();
    await chooseMenuAction('Music');
  }

  test('plays the counter’s game from its menu', async () => {
    await chooseCounterMusic({ gameId: '2397' });

    expect(await screen.findByText('Original · Fireside')).toBeOnTheScreen();
  });

  test('asks for a game when the counter has none', async () => {
    await chooseCounterMusic({ gameId: null });

    await pressButton(/Backgammon/);

    expect(await screen.findByText('Original · Fireside')).toBeOnTheScreen();
  });

  test('plays a game’s soundtrack from its page', async () => {
    const { services } = await renderMusicApp({ url: '/game/2397' });

    await pressButton('Music');

    expect(await screen.findByText('Original · Fireside')).toBeOnTheScreen();
    expect(services.audio.listPlayingIds()).toEqual([AMBIENCE_ID, 'original']);
  });

  test('sets the volume of the ambience alone with the slider', async () => {
    const { services } = await openPlayer();

    await fireEventAsync(screen.getByLabelText('Ambience'), 'valueChange', 25);
    await act(() => jest.advanceTimersByTimeAsync(2000));

    expect(services.audio.getPlayer(AMBIENCE_ID).volume).toBe(0.25);
    expect(services.audio.getPlayer('original').volume).toBe(1);
  });

  test('removes the mini bar when the music is stopped', async () => {
    await openPlayer();

    await pressButton('Stop music');

    expect(screen.getByRole('tab', { name: 'Ask' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: MINI_PLAYER })).toBeNull();
  });

  test('retries a soundtrack that failed to load', async () => {
    const { server } = await openPlayer({ soundtrack: buildErrorReply(429, 'rateLimited') });
    await screen.findByText(/too many tries/);
    server.routes[SOUNDTRACK_ROUTE] = handleSoundtrackRequest;

    await pressButton('Retry');

    expect(await screen.findByText('Amber Company')).toBeOnTheScreen();
  });

  test('plays the mood that a Pro user chooses', async () => {
    const { services } = await openPlayer({ user: PRO_USER });

    await pressControl('radio', 'Calm');

    expect(await screen.findByText('Calm · Fireside')).toBeOnTheScreen();
    expect(services.audio.listPlayingIds()).toEqual([AMBIENCE_ID, 'calm']);
  });

  test.each([
    ['radio', 'Calm, with Pro'],
    ['button', /^Play with the screen locked/],
  ])('opens the Paywall when a free user presses the %s "%s"', async (role, name) => {
    const { getPathname } = await openPlayer();

    await pressControl(role, name);

    expect(getPathname()).toBe('/paywall');
  });
});

describe('voice mode', () => {
  const getCaption = () => screen.getByTestId('caption');

  async function pressMicrophone(prepareRecognition) {
    const app = await renderAsk({ user: PRO_USER });
    prepareRecognition?.(app.services.speechRecognition);
    await pressButton('Ask by voice');
    return app.services;
  }

  async function speakQuestion() {
    const app = await pressMicrophone();
    await act(async () => app.speechRecognition.pendingCall.resolve('Can I stack six?'));
    await screen.findByText('Reading aloud');
    return app;
  }

  test('opens the Paywall for a free user without asking for the microphone', async () => {
    const { getPathname, services } = await renderAsk();

    await pressButton('Ask by voice');

    expect(getPathname()).toBe('/paywall');
    expect(services.speechRecognition.requestPermission).not.toHaveBeenCalled();
  });

  test('shows the transcript while listening', async () => {
    const { speechRecognition } = await pressMicrophone();

    await act(async () => speechRecognition.pendingCall.onTranscript('Can I stack'));

    expect(getCaption()).toHaveTextContent('Can I stack');
  });

  test('captions the answer word by word, and then its page', async () => {
    const { speech } = await speakQuestion();

    await act(async () => speech.pendingCall.onProgress(8));
    expect(screen.getByTestId('spokenText')).toHaveTextContent('There is');

    await act(async () => speech.pendingCall.resolve());
    expect(getCaption()).toHaveTextContent('That’s on page 2 of Backgammon rules.');
  });

  test('does not announce a spoken answer to the screen reader', async () => {
    const { accessibility } = await speakQuestion();

    expect(accessibility.announceText).not.toHaveBeenCalled();
  });

  test('stops the speech and returns to the composer', async () => {
    const { speech } = await speakQuestion();

    await pressButton('Stop');

    expect(speech.pendingCall.signal.aborted).toBe(true);
    expect(screen.getByLabelText('Ask about a rule')).toBeOnTheScreen();
  });

  test('stops the speech when another screen opens', async () => {
    const { speech } = await speakQuestion();

    await pressControl('tab', 'Table');

    expect(speech.pendingCall.signal.aborted).toBe(true);
  });

  test('marks the question as spoken in History', async () => {
    await speakQuestion();

    await pressButton('History');

    expect(await screen.findByText(/Spoken/)).toBeOnTheScreen();
  });

  test('listens again after nothing was heard', async () => {
    const { speechRecognition } = await pressMicrophone();
    await act(async () => speechRecognition.pendingCall.resolve(''));
    await screen.findByText('We didn’t catch that');

    await pressButton('Try again');

    expect(await screen.findByText('Listening')).toBeOnTheScreen();
  });

  test('explains that recognition is unavailable', async () => {
    await pressMicrophone(({ isAvailable }) => isAvailable.mockReturnValue(false));

    expect(await screen.findByText('Speech recognition isn’t available')).toBeOnTheScreen();
  });

  test('links to Settings when the microphone is denied', async () => {
    const { links } = await pressMicrophone(({ requestPermission }) =>
      requestPermission.mockResolvedValue(false),
    );

    await pressButton('Open Settings');

    expect(links.openSystemSettings).toHaveBeenCalledTimes(1);
  });
});
