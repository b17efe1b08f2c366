import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';

const MAX_INPUT_VOLUME = 10;
const LEVEL_INTERVAL_MS = 100;
const SILENCE_ERRORS = ['no-speech', 'speech-timeout'];

function createListeners({ onTranscript, onLevel, resolve, reject }) {
  let hasStarted = false;
  let transcript = '';
  return {
    start() {
      hasStarted = true;
    },
    // iOS 18 ends with a result that has no alternatives.
    result({ results }) {
      transcript = results[0]?.transcript.trim() || transcript;
      onTranscript(transcript);
    },
    volumechange: ({ value }) => onLevel(Math.min(1, Math.max(0, value / MAX_INPUT_VOLUME))),
    // `aborted`, and an `end` before `start`, belong to the previous recognition.
    error({ error, message }) {
      if (SILENCE_ERRORS.includes(error)) resolve(transcript);
      else if (error === 'interrupted') resolve('');
      else if (error !== 'aborted') reject(new Error(`Recognition error ${error}: ${message}`));
    },
    end: () => hasStarted && resolve(transcript),
  };
}

export const speechRecognition = {
  isAvailable: () => recognizer.isRecognitionAvailable(),

  /** Resolves to whether recognition is allowed. On Android, any request backgrounds the app. */
  requestPermission: async () =>
    (await recognizer.getPermissionsAsync()).granted ||
    (await recognizer.requestPermissionsAsync()).granted,

  /**
   * Listens until the speaker pauses, and resolves to the transcript, which is empty after silence.
   * Leaves the iOS audio session in its recording category.
   * @param {object} options
   * @param {string} options.languageTag A tag with a region that the recogniser supports.
   * @param {(transcript: string) => void} options.onTranscript
   * @param {(level: number) => void} options.onLevel The input volume, from 0 to 1.
   * @param {AbortSignal} options.signal
   */
  async recognizeSpeech({ languageTag, onTranscript, onLevel, signal }) {
    const subscriptions = [];
    try {
      return await new Promise((resolve, reject) => {
        function abortRecognition() {
          recognizer.abort();
          resolve('');
        }
        signal.addEventListener('abort', abortRecognition);
        const listeners = createListeners({ onTranscript, onLevel, resolve, reject });
        subscriptions.push(
          { remove: () => signal.removeEventListener('abort', abortRecognition) },
          ...Object.keys(listeners).map((name) => recognizer.addListener(name, listeners[name])),
        );
        recognizer.start({
          lang: languageTag,
          interimResults: true,
          addsPunctuation: true,
          maxAlternatives: 1,
          volumeChangeEventOptions: { enabled: true, intervalMillis: LEVEL_INTERVAL_MS },
        });
      });
    } finally {
      subscriptions.forEach((subscription) => subscription.remove());
    }
  },

  /** Ends the current recognition with what has been said so far. */
  finishRecognition: () => recognizer.stop(),
};
