const WORD_DURATION_MS = 250;

/** A test overrides these fields with `globalThis.quibbleDictation`. */
const DEFAULT_DICTATION = {
  text: 'Who goes first?',
  silenceMs: 1000,
  isAvailable: true,
  isGranted: true,
};

const getDictation = () => ({ ...DEFAULT_DICTATION, ...globalThis.quibbleDictation });

function waitForTimeout(durationMs, signal) {
  return new Promise((resolve) => {
    setTimeout(resolve, signal.aborted ? 0 : durationMs);
    signal.addEventListener('abort', resolve);
  });
}

/** Calls `onWord(endIndex)` for each word of `text`, at the rate of speech. */
async function emitWords(text, signal, onWord) {
  for (const match of text.matchAll(/\S+/g)) {
    if (signal.aborted) return;
    onWord(match.index + match[0].length);
    await waitForTimeout(WORD_DURATION_MS, signal);
  }
}

/** Creates the voice services of an automated browser, which has no microphone and no voices. */
export function createScriptedVoice() {
  let finishController;
  return {
    speech: { speakText: (text, { onProgress, signal }) => emitWords(text, signal, onProgress) },
    speechRecognition: {
      isAvailable: () => getDictation().isAvailable,
      requestPermission: async () => getDictation().isGranted,
      finishRecognition: () => finishController.abort(),

      async recognizeSpeech({ onTranscript, onLevel, signal }) {
        finishController = new AbortController();
        const endSignal = AbortSignal.any([signal, finishController.signal]);
        const { text, silenceMs } = getDictation();
        let transcript = '';
        await emitWords(text, endSignal, (endIndex) => {
          transcript = text.slice(0, endIndex);
          onTranscript(transcript);
          onLevel(Math.random());
        });
        await waitForTimeout(silenceMs, endSignal);
        return transcript;
      },
    },
  };
}
