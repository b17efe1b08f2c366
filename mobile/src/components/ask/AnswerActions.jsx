import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getAnswerText } from '../../lib/questions.js';
import { useRuntime } from '../../state/runtime.js';
import { sizes, spacing } from '../../theme/index.js';
import { IconButton } from '../ui/IconButton.jsx';
import { PressableScale } from '../ui/PressableScale.jsx';
import { Text } from '../ui/Text.jsx';
import { useSheet } from '../ui/useSheet.js';
import { AlternativesSheet } from './AlternativesSheet.jsx';
import { formatCitation } from './formatCitation.js';

export function AnswerActions({ question, game }) {
  const { t } = useTranslation();
  const { services, showError } = useRuntime();
  const alternativesSheet = useSheet();

  function shareAnswer() {
    const paragraphs = [
      `${game.name}: ${question.text}`,
      question.status !== 'answered' && t(`ask.status.${question.status}`),
      getAnswerText(question).trim(),
      question.sources.map((source) => formatCitation(t, source)).join('\n'),
    ];
    services.sharing.shareText(paragraphs.filter(Boolean).join('\n\n')).catch(showError);
  }

  return (
    <View style={styles.actions}>
      <PressableScale onPress={alternativesSheet.open} style={styles.alternatives}>
        <Text variant="label" color="textSecondary">
          {t('ask.alternatives.action')}
        </Text>
      </PressableScale>
      <IconButton
        icon="share-outline"
        variant="plain"
        label={t('common.share')}
        onPress={shareAnswer}
      />
      <AlternativesSheet {...alternativesSheet.props} questionId={question.id} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -spacing.xs,
    marginRight: -spacing.md,
    marginBottom: -spacing.md,
  },
  alternatives: { flexShrink: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
});
