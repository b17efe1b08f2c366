import * as Speech from 'expo-speech';
import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import { speech } from '../../src/services/speech.js';
import { speechRecognition } from '../../src/services/speechRecognition.js';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));
jest.mock('expo-speech-recognition', () => {
  const listeners = new Map();
  return {
    ExpoSpeechRecognitionModule: {
      start: jest.fn(),
      abort: jest.fn(),
      getPermissionsAsync: jest.fn(),
      requestPermissionsAsync: jest.fn(),
      emit: (name, event) => listeners.get(name)?.(event),
      addListener(name, listener) {
        listeners.set(name, listener);
        return { remove: () => listeners.delete(name) };
      },
    },
  };
});

beforeEach(() => jest.clearAllMocks());

describe('speech', () => {
  function startSpeech() {
    const controller = new AbortController();
    const onProgress = jest.fn();
    speech.speakText('Roll again.', { language: 'en', onProgress, signal: controller.signal });
    return { controller, onProgress, callbacks: Speech.speak.mock.lastCall[1] };
  }

  test('reports the end of the word being spoken', () => {
    const { callbacks, onProgress } = startSpeech();

    callbacks.onBoundary({ charIndex: 5, charLength: 5 });

    expect(onProgress).toHaveBeenCalledWith(10);
  });

  test('stops when its signal aborts', () => {
    startSpeech().controller.abort();

    expect(Speech.stop).toHaveBeenCalledTimes(1);
  });
});

describe('speechRecognition', () => {
  const START = ['start'];
  const RESULT = ['result', { results: [{ transcript: 'Who starts' }] }];
  const END = ['end'];
  const buildError = (error) => ['error', { error, message: error }];

  function recognizeEvents(events, signal = new AbortController().signal) {
    const options = { languageTag: 'en-GB', onTranscript: jest.fn(), onLevel: jest.fn(), signal };
    const recognition = speechRecognition.recognizeSpeech(options);
    events.forEach((event) => recognizer.emit(...event));
    return recognition;
  }

  test('keeps the transcript after a result without alternatives', async () => {
    const events = [START, RESULT, ['result', { results: [] }], END];

    expect(await recognizeEvents(events)).toBe('Who starts');
  });

  test('ignores the last events of an aborted recognition', async () => {
    const events = [buildError('aborted'), END, START, RESULT, END];

    expect(await recognizeEvents(events)).toBe('Who starts');
  });

  test('resolves to an empty transcript after silence', async () => {
    expect(await recognizeEvents([START, buildError('no-speech'), END])).toBe('');
  });

  test('discards a transcript that a call interrupts', async () => {
    expect(await recognizeEvents([START, RESULT, buildError('interrupted'), END])).toBe('');
  });

  test('rejects after an error that no end event follows', async () => {
    await expect(recognizeEvents([buildError('not-allowed')])).rejects.toThrow('not-allowed');
  });

  test('aborts the recogniser when its signal aborts', async () => {
    const controller = new AbortController();
    const recognition = recognizeEvents([START], controller.signal);

    controller.abort();
    await recognition;

    expect(recognizer.abort).toHaveBeenCalledTimes(1);
  });

  test('does not request a permission that is granted', async () => {
    recognizer.getPermissionsAsync.mockResolvedValue({ granted: true });

    expect(await speechRecognition.requestPermission()).toBe(true);
    expect(recognizer.requestPermissionsAsync).not.toHaveBeenCalled();
  });
});
