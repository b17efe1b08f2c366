import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { deleteQuestion, findQuestion, listQuestions, saveQuestions } from '../../db/questions.js';
import { useLocalMutation, useLocalPagedQuery, useLocalQuery } from '../queries.js';
import { useRuntime } from '../runtime.js';
import { useStoreState } from '../stores.js';
import { getConversationStore, removeConversationQuestion } from './conversation.js';

export function useQuestionHistory(query) {
  return useLocalPagedQuery(
    ['questions', query],
    (connection, cursor) => listQuestions(connection, { query, cursor }),
    { placeholderData: keepPreviousData },
  );
}

export const useStoredQuestion = (questionId) =>
  useLocalQuery(['question', questionId], (connection) => findQuestion(connection, questionId));

/** Returns the conversation's version of `question`, which is newer while a retry streams. */
export function useLiveQuestion(question) {
  const findLiveQuestion = ({ questions }) => questions.find(({ id }) => id === question.id);
  return useStoreState(getConversationStore, findLiveQuestion) ?? question;
}

export function useAlternativePassages(questionId, options) {
  const { api } = useRuntime();
  return useQuery({
    queryKey: ['alternativePassages', questionId],
    queryFn: () => api.listAlternativePassages({ path: { questionId } }),
    ...options,
  });
}

/** Returns a mutation that deletes a question and offers to undo that. */
export function useDeleteQuestion() {
  const runtime = useRuntime();
  const { t } = runtime.i18n;
  const restoration = useLocalMutation((connection, question) =>
    saveQuestions(connection, [question]),
  );
  return useLocalMutation((connection, question) => deleteQuestion(connection, question.id), {
    onSuccess(_result, question) {
      removeConversationQuestion(runtime, question.id);
      runtime.services.toast.show({
        message: t('ask.history.deleted'),
        action: { label: t('common.undo'), onPress: () => restoration.mutate(question) },
      });
    },
  });
}
