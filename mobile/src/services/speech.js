import * as Speech from 'expo-speech';

export const speech = {
  /**
   * Speaks `text`, and resolves when it has finished or `signal` has stopped it.
   * @param {string} text At most 4,000 characters, which is Android's limit.
   * @param {object} options
   * @param {string} options.language A code without a region, which Android would not parse.
   * @param {(spokenLength: number) => void} options.onProgress Called as each word begins.
   * @param {AbortSignal} options.signal
   */
  async speakText(text, { language, onProgress, signal }) {
    const stopSpeech = () => Speech.stop();
    signal.addEventListener('abort', stopSpeech);
    try {
      await new Promise((resolve, reject) => {
        Speech.speak(text, {
          language,
          // Android's stop() misses an utterance that is waiting for the engine to initialise.
          onStart: () => signal.aborted && stopSpeech(),
          onBoundary: ({ charIndex, charLength }) => onProgress(charIndex + charLength),
          onDone: resolve,
          onStopped: resolve,
          onError: reject,
        });
      });
    } finally {
      signal.removeEventListener('abort', stopSpeech);
    }
  },
};
