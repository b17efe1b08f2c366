import { useEffect, useRef } from 'react';
import { useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { listPreferredRulebooks } from '../../lib/rulebooks.js';
import { useConversation } from '../../state/ask/conversation.js';
import { useRulebookStatus } from '../../state/rulebooks/rulebookList.js';
import { radii, spacing } from '../../theme/index.js';
import { RulebookActivity } from '../rulebooks/RulebookActivity.jsx';
import { QueryNotice } from '../ui/QueryNotice.jsx';
import { Skeleton } from '../ui/Skeleton.jsx';
import { AvailabilityNotice } from './AvailabilityNotice.jsx';
import { Composer } from './Composer.jsx';
import { Exchange } from './Exchange.jsx';
import { GameBar } from './GameBar.jsx';
import { LanguageNotice } from './LanguageNotice.jsx';
import { SuggestedQuestions } from './SuggestedQuestions.jsx';
import { useAskActions } from './useAskActions.js';

/** Sends the questions that were waiting for a rulebook as soon as one is ready. */
function useWaitingQuestions(questions, isRulebookReady) {
  const { retryQuestion } = useAskActions();
  const canSend = useIsFocused() && isRulebookReady;
  const waitingQuestion = questions.find(({ status }) => status === 'waiting');
  useEffect(() => {
    if (canSend && waitingQuestion) retryQuestion(waitingQuestion);
  }, [canSend, waitingQuestion, retryQuestion]);
}

/** The questions and answers about one game, above the composer. */
export function Conversation({ game, onChangeGame }) {
  const { t, i18n } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef(null);
  const questions = useConversation(game.id);
  const { query, rulebooks, activeRulebooks, availability } = useRulebookStatus(game.id);
  useWaitingQuestions(questions, availability === 'ready');

  // Follows a growing answer only until its question reaches the top: the ruling comes first.
  function scrollToExchange({ nativeEvent }) {
    scrollRef.current?.scrollTo({ y: nativeEvent.layout.y, animated: !isMotionReduced });
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.conversation}>
      <GameBar
        game={game}
        rulebookCount={listPreferredRulebooks(activeRulebooks, i18n.language).length}
        onChangeGame={onChangeGame}
      />
      <ScrollView
        ref={scrollRef}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <LanguageNotice rulebooks={activeRulebooks} />
        {query.isLoading && <Skeleton height={220} radius={radii.card} />}
        {availability === 'ready' && questions.length === 0 && (
          <SuggestedQuestions gameId={game.id} topics={query.data.suggestedQuestions} />
        )}
        {questions.map((question) => (
          <Exchange
            key={question.id}
            question={question}
            game={game}
            onLayout={question === questions.at(-1) ? scrollToExchange : undefined}
          />
        ))}
        <RulebookActivity gameId={game.id} rulebooks={rulebooks} />
        <AvailabilityNotice game={game} availability={availability} />
      </ScrollView>
      <QueryNotice query={query} offlineMessage={t('ask.offline')} isDocked />
      <Composer gameId={game.id} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  conversation: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
});
