import { buildQuestion } from '../../../tests/support/askBuilders.js';
import { startMusic } from '../../../tests/support/musicApp.js';
import { PRO_USER } from '../../../tests/support/musicBuilders.js';
import { MAX_QUESTION_LENGTH } from '../../lib/questions.js';
import { getVoiceMode, getVoiceStore } from './voiceMode.js';

beforeEach(() => jest.useFakeTimers());

const finishFades = () => jest.advanceTimersByTimeAsync(2000);

async function startListening(submitQuestion = jest.fn(async () => buildQuestion())) {
  const app = await startMusic({ user: PRO_USER });
  const voiceMode = getVoiceMode(app.runtime);
  voiceMode.startExchange(submitQuestion);
  await finishFades();
  return {
    ...app.services,
    voiceMode,
    submitQuestion,
    getVoice: getVoiceStore(app.runtime).getState,
    getTrackVolume: () => app.audio.getPlayer('original').volume,
  };
}

async function resolveCall(service, result) {
  service.pendingCall.resolve(result);
  await finishFades();
}

async function startSpeaking() {
  const app = await startListening();
  await resolveCall(app.speechRecognition, 'Can I stack six?');
  return app;
}

test('ducks the music while speaking and restores it after the page', async () => {
  const { speech, getTrackVolume } = await startSpeaking();
  await resolveCall(speech);
  expect(getTrackVolume()).toBe(0.2);

  await resolveCall(speech);

  expect(getTrackVolume()).toBe(1);
});

test('returns the audio session to playback after listening', async () => {
  const { audio, speechRecognition } = await startListening();
  audio.applyPlaybackMode.mockClear();

  await resolveCall(speechRecognition, '');

  expect(audio.applyPlaybackMode).toHaveBeenCalledTimes(1);
});

test('restores the music when speech fails', async () => {
  const { speech, getVoice, getTrackVolume } = await startSpeaking();

  speech.pendingCall.reject(new Error('No speech engine'));
  await finishFades();

  expect(getVoice().problem).toBe('speechFailed');
  expect(getTrackVolume()).toBe(1);
});

test('reports a recognition error as unavailable', async () => {
  const { speechRecognition, getVoice } = await startListening();

  speechRecognition.pendingCall.reject(new Error('Recognition error network'));
  await finishFades();

  expect(getVoice()).toMatchObject({ phase: 'idle', problem: 'unavailable' });
});

test('sends no question after listening is cancelled', async () => {
  const { speechRecognition, submitQuestion, voiceMode } = await startListening();
  speechRecognition.pendingCall.resolve('Can I');

  voiceMode.cancelExchange();
  await finishFades();

  expect(submitQuestion).not.toHaveBeenCalled();
});

test('does not speak an answer that arrives after a cancellation', async () => {
  const app = await startListening(async () => {
    app.voiceMode.cancelExchange();
    return buildQuestion();
  });

  await resolveCall(app.speechRecognition, 'Can I stack six?');

  expect(app.speech.speakText).not.toHaveBeenCalled();
});

test('ends without a problem when the question is refused', async () => {
  const { speechRecognition, getVoice } = await startListening(async () => undefined);

  await resolveCall(speechRecognition, 'Can I stack six?');

  expect(getVoice()).toMatchObject({ phase: 'idle', problem: null });
});

test('interrupts the answer to listen to another question', async () => {
  const { speech, submitQuestion, voiceMode, getVoice } = await startSpeaking();

  voiceMode.startExchange(submitQuestion);
  await finishFades();

  expect(speech.speakText).toHaveBeenCalledTimes(1);
  expect(getVoice().phase).toBe('listening');
});

test('stops listening in the background', async () => {
  const { appState, speechRecognition } = await startListening();

  appState.emit(false);

  expect(speechRecognition.pendingCall.signal.aborted).toBe(true);
});

test('listens after a permission dialog has backgrounded the app', async () => {
  const app = await startListening();
  app.voiceMode.cancelExchange();
  app.speechRecognition.requestPermission.mockImplementation(async () => {
    app.appState.emit(false);
    app.appState.emit(true);
    return true;
  });

  app.voiceMode.startExchange(app.submitQuestion);
  await finishFades();

  expect(app.getVoice().phase).toBe('listening');
});

test('does not listen offline', async () => {
  const { network, submitQuestion, toast, voiceMode } = await startListening();
  voiceMode.cancelExchange();
  network.emit(false);

  await voiceMode.startExchange(submitQuestion);

  expect(toast.show.mock.lastCall[0].message).toMatch(/offline/);
});

test('truncates a transcript to the maximum question length', async () => {
  const { speechRecognition, submitQuestion } = await startListening();

  await resolveCall(speechRecognition, 'dice '.repeat(200));

  expect(submitQuestion.mock.lastCall[0]).toHaveLength(MAX_QUESTION_LENGTH);
});
