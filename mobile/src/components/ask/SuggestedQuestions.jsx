import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/index.js';
import { Card } from '../ui/Card.jsx';
import { ListRow } from '../ui/ListRow.jsx';
import { Text } from '../ui/Text.jsx';
import { useAskActions } from './useAskActions.js';

const TOPIC_ICONS = {
  setup: 'grid-outline',
  firstPlayer: 'flag-outline',
  turn: 'dice-outline',
  scoring: 'calculator-outline',
  gameEnd: 'trophy-outline',
  ties: 'people-outline',
};

/** Opens an empty conversation with the common questions that the game's rulebooks answer. */
export function SuggestedQuestions({ gameId, topics }) {
  const { t } = useTranslation();
  const { askQuestion } = useAskActions();
  return (
    <View style={styles.suggestions}>
      <Text role="heading" variant="sectionTitle">
        {t('ask.intro.title')}
      </Text>
      <Text color="textSecondary">{t('ask.intro.message')}</Text>
      {topics.length > 0 && (
        <Card style={styles.topics}>
          {topics.map((topic) => {
            const text = t(`ask.topics.${topic}`);
            return (
              <ListRow
                key={topic}
                icon={TOPIC_ICONS[topic]}
                title={text}
                onPress={() => askQuestion({ gameId, text })}
              />
            );
          })}
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  suggestions: { gap: spacing.xs, paddingTop: spacing.sm },
  topics: { marginTop: spacing.md, paddingVertical: spacing.sm },
});
