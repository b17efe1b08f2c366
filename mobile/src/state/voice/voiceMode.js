import { createOfflineError } from '../../api/ApiError.js';
import { MAX_QUESTION_LENGTH } from '../../lib/questions.js';
import { getRecognitionTag, listUtterances } from '../../lib/voice.js';
import { getMusicStore } from '../music/stores.js';
import { isDeviceOnline } from '../queries.js';
import { memoizePerRuntime, useRuntime } from '../runtime.js';
import { defineStore, useStoreState } from '../stores.js';

/** The gain of the music in each phase. The microphone would pick up anything louder. */
const MUSIC_GAINS = { idle: 1, listening: 0.05, answering: 0.2, speaking: 0.2 };

/**
 * `text` is the transcript, and then the sentence being spoken. `problem` says why the last
 * exchange ended early: `nothingHeard`, `unavailable`, `denied` or `speechFailed`.
 */
const IDLE_STATE = { phase: 'idle', text: '', spokenLength: 0, inputLevel: 0, problem: null };

export const getVoiceStore = defineStore(IDLE_STATE);

async function recognizeQuestion({ i18n, services, showError }, { signal, updateState }) {
  updateState({ ...IDLE_STATE, phase: 'listening' });
  try {
    return await services.speechRecognition.recognizeSpeech({
      languageTag: getRecognitionTag(i18n.language),
      onTranscript: (text) => updateState({ text, spokenLength: text.length }),
      onLevel: (inputLevel) => updateState({ inputLevel }),
      signal,
    });
  } finally {
    await services.audio.applyPlaybackMode().catch(showError);
  }
}

async function speakAnswer({ i18n, services }, question, { signal, updateState }) {
  for (const { text, language } of listUtterances(i18n, question)) {
    if (signal.aborted) return;
    updateState({ phase: 'speaking', text, spokenLength: 0 });
    const onProgress = (spokenLength) => updateState({ spokenLength });
    await services.speech.speakText(text, { language, onProgress, signal });
  }
}

/** Listens, asks and speaks. Resolves to the `problem` that ended the exchange, or null. */
async function runExchange(runtime, submitQuestion, exchange) {
  const { speechRecognition } = runtime.services;
  let transcript;
  try {
    if (!speechRecognition.isAvailable()) return 'unavailable';
    if (!(await speechRecognition.requestPermission())) return 'denied';
    if (!exchange.signal.aborted) transcript = await recognizeQuestion(runtime, exchange);
  } catch {
    return 'unavailable';
  }
  if (exchange.signal.aborted) return null;
  if (transcript === '') return 'nothingHeard';

  exchange.updateState({ phase: 'answering' });
  const question = await submitQuestion(transcript.slice(0, MAX_QUESTION_LENGTH));
  try {
    if (question) await speakAnswer(runtime, question, exchange);
    return null;
  } catch {
    return 'speechFailed';
  }
}

function createVoiceMode(runtime) {
  const store = getVoiceStore(runtime);
  let controller;

  /**
   * Interrupts the current exchange and starts another.
   * @param {(text: string) => Promise<object | undefined>} submitQuestion Resolves to the finished
   *   question, or to nothing when it was refused.
   */
  async function startExchange(submitQuestion) {
    if (!isDeviceOnline()) {
      runtime.showError(createOfflineError());
      return;
    }
    controller?.abort();
    controller = new AbortController();
    const { signal } = controller;
    function updateState(changes) {
      if (!signal.aborted) store.setState(changes);
    }
    const problem = await runExchange(runtime, submitQuestion, { signal, updateState });
    updateState({ ...IDLE_STATE, problem });
  }

  /** Stops listening or speaking, and clears `problem`. A sent question is still answered in text. */
  function cancelExchange() {
    controller?.abort();
    store.setState(IDLE_STATE);
  }

  store.subscribe(({ phase }, previous) => {
    if (phase !== previous.phase) getMusicStore(runtime).setState({ gain: MUSIC_GAINS[phase] });
  });
  // The phase is still idle while Android's permission dialog has the app in the background.
  runtime.services.appState.subscribe((isForeground) => {
    if (!isForeground && store.getState().phase !== 'idle') cancelExchange();
  });

  return { startExchange, cancelExchange };
}

export const getVoiceMode = memoizePerRuntime(createVoiceMode);

export const useVoiceMode = () => getVoiceMode(useRuntime());

export const useVoice = (selector) => useStoreState(getVoiceStore, selector);
