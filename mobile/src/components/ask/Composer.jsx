import { useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { MAX_QUESTION_LENGTH } from '../../lib/questions.js';
import { useDraft } from '../../state/ask/conversation.js';
import { useVoice, useVoiceMode } from '../../state/voice/voiceMode.js';
import { createThemedStyles, sizes, spacing } from '../../theme/index.js';
import { IconButton } from '../ui/IconButton.jsx';
import { TextInput } from '../ui/TextInput.jsx';
import { useAskByVoice } from '../voice/useAskByVoice.js';
import { VoiceNotice } from '../voice/VoiceNotice.jsx';
import { VoicePanel } from '../voice/VoicePanel.jsx';
import { useAskActions } from './useAskActions.js';

function QuestionField({ gameId, onFocus, onAskByVoice }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [draft, setDraft] = useDraft();
  const { askQuestion } = useAskActions();
  const hasText = draft.trim() !== '';

  function submitDraft() {
    Keyboard.dismiss();
    if (hasText) askQuestion({ gameId, text: draft });
  }

  return (
    <View style={styles.composer}>
      <View style={styles.field}>
        <TextInput
          aria-label={t('ask.placeholder')}
          placeholder={t('ask.placeholder')}
          value={draft}
          onChangeText={setDraft}
          onFocus={onFocus}
          onSubmitEditing={submitDraft}
          maxLength={MAX_QUESTION_LENGTH}
          multiline
          blurOnSubmit
          returnKeyType="send"
          style={styles.input}
        />
        <IconButton
          icon="mic-outline"
          variant="plain"
          label={t('voice.ask')}
          onPress={onAskByVoice}
          style={styles.microphone}
        />
      </View>
      <IconButton
        icon="arrow-up"
        variant="primary"
        size={sizes.button}
        label={t('ask.send')}
        disabled={!hasText}
        onPress={submitDraft}
      />
    </View>
  );
}

/** Takes a typed or a spoken question. */
export function Composer({ gameId }) {
  const askByVoice = useAskByVoice(gameId);
  const { cancelExchange } = useVoiceMode();
  // The Ask tab stays mounted beneath a pushed conversation.
  const isFocused = useIsFocused();
  const phase = useVoice((voice) => (isFocused ? voice.phase : 'idle'));
  const problem = useVoice((voice) => (isFocused ? voice.problem : null));

  if (phase !== 'idle') return <VoicePanel phase={phase} onAskAgain={askByVoice} />;
  return (
    <>
      {problem && <VoiceNotice problem={problem} onRetry={askByVoice} />}
      <QuestionField gameId={gameId} onFocus={cancelExchange} onAskByVoice={askByVoice} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  composer: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.button,
    borderRadius: sizes.button / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceInset,
  },
  input: { flex: 1, maxHeight: 132, paddingLeft: spacing.lg, paddingVertical: spacing.lg },
  microphone: { alignSelf: 'flex-end', margin: 2 },
}));
