import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters.js';
import { getAnswerText } from '../../lib/questions.js';
import { joinDetails } from '../../lib/text.js';
import { spacing } from '../../theme/index.js';
import { GameCover } from '../games/GameCover.jsx';
import { Card } from '../ui/Card.jsx';
import { SwipeToDelete } from '../ui/SwipeToDelete.jsx';
import { Text } from '../ui/Text.jsx';
import { useIsLargeText } from '../ui/useIsLargeText.js';

export function HistoryRow({ question, onDelete }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { id, game, text, status, viaVoice, createdAt } = question;
  const lineCount = useIsLargeText() ? 2 : 1;
  const isPlainAnswer = status === 'answered';

  return (
    <View style={styles.item}>
      <SwipeToDelete key={id} onDelete={() => onDelete(question)}>
        {(rowProps) => (
          <Card onPress={() => router.navigate(`/question/${id}`)} style={styles.row} {...rowProps}>
            <GameCover game={game} />
            <View style={styles.content}>
              <Text variant="bodyStrong" numberOfLines={2 * lineCount}>
                {text}
              </Text>
              <Text
                variant="detail"
                color={isPlainAnswer ? 'textSecondary' : 'warning'}
                numberOfLines={isPlainAnswer ? lineCount : undefined}
              >
                {isPlainAnswer ? getAnswerText(question) : t(`ask.status.${status}`)}
              </Text>
              <Text variant="caption" color="textSecondary">
                {joinDetails([
                  game.name,
                  formatDate(createdAt),
                  viaVoice && t('ask.history.spoken'),
                ])}
              </Text>
            </View>
          </Card>
        )}
      </SwipeToDelete>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  content: { flex: 1, gap: 2 },
});
