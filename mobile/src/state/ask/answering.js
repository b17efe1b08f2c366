import { streamAnswer } from '../../api/answerStream.js';
import { saveQuestions } from '../../db/questions.js';
import { applyAnswerEvent, getAnswerText, resetAnswer } from '../../lib/questions.js';
import { throwIfOffline } from '../queries.js';
import { getRulebookPreferencesStore } from '../rulebooks/preferences.js';
import { refreshRulebooks } from '../rulebooks/rulebookList.js';
import { prefetchPage } from '../rulebooks/pages.js';
import { updateSessionUser } from '../session.js';
import {
  getConversationStore,
  hasConversationQuestion,
  putConversationQuestion,
  removeConversationQuestion,
} from './conversation.js';

const isRefusal = (error) => error.status >= 400 && error.status < 500;

function buildAskRequest(runtime, { id, gameId, text, previousText, viaVoice }) {
  return {
    id,
    gameId,
    text,
    viaVoice,
    previousText: previousText ?? undefined,
    language: runtime.i18n.language,
    excludedRulebookIds: getRulebookPreferencesStore(runtime).getState().excludedIdsByGame[gameId],
  };
}

function announceOutcome({ i18n, services }, question) {
  const caveat =
    question.status === 'answered' ? '' : `${i18n.t(`ask.status.${question.status}`)}. `;
  services.accessibility.announceText(caveat + getAnswerText(question));
}

function storeQuestion({ database, showError }, question) {
  return database.write((connection) => saveQuestions(connection, [question])).catch(showError);
}

/**
 * Streams the answer into the conversation, stores it in the history and returns the question.
 * A stream that drops ends as `failed` with its text kept. Throws when the server refuses it.
 */
async function requestAnswer(runtime, askedQuestion, { isSpoken = false } = {}) {
  let question = resetAnswer(askedQuestion);
  putConversationQuestion(runtime, question);

  // The user may delete the question, or sign out, while its answer streams.
  const isDiscarded = () => !hasConversationQuestion(runtime, question.id);

  function handleEvent(name, data) {
    const isFirstToken = name === 'token' && question.answerSegments.length === 0;
    question = applyAnswerEvent(question, name, data);
    if (data.user) updateSessionUser(runtime, data.user).catch(runtime.showError);
    if (isDiscarded()) return;
    putConversationQuestion(runtime, question);
    // The question is charged from here on, so it must be retryable if the app is killed.
    if (isFirstToken) storeQuestion(runtime, { ...question, status: 'failed' });
    if (name === 'sources') data.items.forEach((source) => prefetchPage(runtime, source));
  }

  try {
    await streamAnswer(runtime.api, buildAskRequest(runtime, question), handleEvent);
  } catch (error) {
    if (isRefusal(error)) throw error;
  }
  if (question.status === 'streaming') {
    // A retry that fails before its first token keeps the text of the previous attempt.
    const { answerSegments } = question.answerSegments.length > 0 ? question : askedQuestion;
    question = { ...question, answerSegments };
    handleEvent('done', { status: 'failed' });
  }
  if (isDiscarded()) return question;
  // A screen reader would talk over voice mode.
  if (!isSpoken) announceOutcome(runtime, question);
  await storeQuestion(runtime, question);
  return question;
}

/**
 * Asks a new question and returns it once it is finished, or `waiting` for a rulebook.
 * When it is refused, nothing is stored, `text` returns to the draft and the ApiError is thrown.
 */
export async function askQuestion(runtime, { gameId, text, viaVoice }) {
  throwIfOffline();

  const { clock, createUuid } = runtime.services;
  const store = getConversationStore(runtime);
  const question = resetAnswer({
    id: createUuid(),
    gameId,
    text: text.trim(),
    previousText: store.getState().questions.findLast((asked) => asked.gameId === gameId)?.text,
    viaVoice,
    createdAt: clock.now().toISOString(),
  });
  store.setState({ draft: '' });

  try {
    return await requestAnswer(runtime, question, { isSpoken: viaVoice });
  } catch (error) {
    if (error.code === 'noRulebook') {
      const waitingQuestion = { ...question, status: 'waiting' };
      await refreshRulebooks(runtime, gameId);
      putConversationQuestion(runtime, waitingQuestion);
      return waitingQuestion;
    }
    removeConversationQuestion(runtime, question.id);
    store.setState(({ draft }) => ({ draft: draft || text }));
    throw error;
  }
}

/** Asks a failed or waiting question again under the same id, which the server charges once. */
export async function retryQuestion(runtime, question) {
  const failedQuestion = { ...question, status: 'failed' };
  try {
    throwIfOffline();
    return await requestAnswer(runtime, question);
  } catch (error) {
    putConversationQuestion(runtime, failedQuestion);
    throw error;
  }
}
