import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { MAX_QUESTION_LENGTH } from '../../lib/questions.js';
import { useDraft } from '../../state/ask/conversation.js';
import { createThemedStyles, sizes, spacing } from '../../theme/index.js';
import { IconButton } from '../ui/IconButton.jsx';
import { TextInput } from '../ui/TextInput.jsx';
import { useAskActions } from './useAskActions.js';

export function Composer({ gameId }) {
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
          onSubmitEditing={submitDraft}
          maxLength={MAX_QUESTION_LENGTH}
          multiline
          blurOnSubmit
          returnKeyType="send"
          style={styles.input}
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
  input: { flex: 1, maxHeight: 132, paddingHorizontal: spacing.lg, paddingVertical: spacing.lg },
}));
