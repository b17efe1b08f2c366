import { useShallow } from 'zustand/react/shallow';
import { defineStore, useStoreField, useStoreState } from '../stores.js';

/** The text being typed, and the questions asked since launch in the order of asking. */
export const getConversationStore = defineStore({ draft: '', questions: [] });

export const hasConversationQuestion = (runtime, questionId) =>
  getConversationStore(runtime)
    .getState()
    .questions.some(({ id }) => id === questionId);

/** Replaces the question with the same id, or appends it. */
export function putConversationQuestion(runtime, question) {
  getConversationStore(runtime).setState(({ questions }) => ({
    questions: questions.some(({ id }) => id === question.id)
      ? questions.map((current) => (current.id === question.id ? question : current))
      : [...questions, question],
  }));
}

export function removeConversationQuestion(runtime, questionId) {
  getConversationStore(runtime).setState(({ questions }) => ({
    questions: questions.filter(({ id }) => id !== questionId),
  }));
}

export function useConversation(gameId) {
  return useStoreState(
    getConversationStore,
    useShallow(({ questions }) => questions.filter((question) => question.gameId === gameId)),
  );
}

/** Returns `[draft, setDraft]`. */
export const useDraft = () => useStoreField(getConversationStore, 'draft');
