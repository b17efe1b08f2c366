import { router } from 'expo-router';
import { useMemo } from 'react';
import { askQuestion, retryQuestion } from '../../state/ask/answering.js';
import { useRuntime } from '../../state/runtime.js';
import { refreshUser } from '../../state/session.js';

/** Returns the asking actions. An exhausted quota opens the Paywall; other refusals are toasts. */
export function useAskActions() {
  const runtime = useRuntime();
  return useMemo(() => {
    function handleRefusal(error) {
      if (error.code === 'quotaExhausted') {
        refreshUser(runtime);
        router.navigate('/paywall?benefit=questions');
      } else {
        runtime.showError(error);
      }
    }
    return {
      askQuestion: (request) => askQuestion(runtime, request).catch(handleRefusal),
      retryQuestion: (question) => retryQuestion(runtime, question).catch(handleRefusal),
    };
  }, [runtime]);
}
