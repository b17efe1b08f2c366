import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { countMainSegments, getAnswerText } from '../../lib/questions.js';
import { joinDetails } from '../../lib/text.js';
import { createThemedStyles, spacing } from '../../theme/index.js';
import { Card } from '../ui/Card.jsx';
import { Icon } from '../ui/Icon.jsx';
import { Skeleton } from '../ui/Skeleton.jsx';
import { Text } from '../ui/Text.jsx';
import { AnswerActions } from './AnswerActions.jsx';
import { AnswerText } from './AnswerText.jsx';
import { SourceChip } from './SourceChip.jsx';

function Provenance({ icon, color, text }) {
  const styles = useStyles();
  return (
    <View style={styles.provenance}>
      <Icon name={icon} size={15} color={color} />
      <Text variant="caption" color={color} style={styles.provenanceText}>
        {text}
      </Text>
    </View>
  );
}

/** Sets each ruling beside its own source. */
function ConflictingRulings({ question: { answerSegments, sources } }) {
  const styles = useStyles();
  return sources.map((source, index) => (
    <View key={source.id} style={styles.conflictingRuling}>
      <AnswerText segments={answerSegments.filter(({ sourceIndex }) => sourceIndex === index)} />
      <SourceChip source={source} />
    </View>
  ));
}

/** The text of an answer so far. Sources and actions follow once it `isComplete`. */
export function AnswerCard({ question, game, visibleSegments, isComplete }) {
  const { t } = useTranslation();
  const styles = useStyles();

  if (visibleSegments.length === 0) {
    return (
      <Card style={styles.card}>
        <Provenance icon="search" color="textSecondary" text={t('ask.searching')} />
        <Skeleton width="92%" />
        <Skeleton width="64%" />
      </Card>
    );
  }

  const isConflicting = isComplete && question.status === 'conflicting';
  const mainCount = countMainSegments(question.answerSegments);
  const section = !isConflicting && question.sources[0]?.section;
  return (
    <Card style={styles.card}>
      <Provenance
        icon={question.status === 'answered' ? 'checkmark-circle' : 'book-outline'}
        color={question.status === 'answered' ? 'success' : 'textSecondary'}
        text={joinDetails([t('ask.fromRulebook'), section])}
      />
      {isConflicting ? (
        <ConflictingRulings question={question} />
      ) : (
        <AnswerText segments={visibleSegments.slice(0, mainCount)} />
      )}
      {!isConflicting && visibleSegments.length > mainCount && (
        <View style={styles.related}>
          <Text variant="caption" color="textSecondary">
            {t('ask.related')}
          </Text>
          <Text variant="detail" color="textSecondary" selectable>
            {getAnswerText({ answerSegments: visibleSegments.slice(mainCount) }).trim()}
          </Text>
        </View>
      )}
      {isComplete && !isConflicting && (
        <View style={styles.sources}>
          {question.sources.map((source) => (
            <SourceChip key={source.id} source={source} />
          ))}
        </View>
      )}
      {isComplete && <AnswerActions question={question} game={game} />}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.sm },
  provenance: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  provenanceText: { flex: 1 },
  sources: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
  related: {
    gap: spacing.xs,
    marginTop: spacing.xs,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  conflictingRuling: {
    gap: spacing.sm,
    marginVertical: spacing.xs,
    paddingLeft: spacing.md,
    borderLeftWidth: 3,
    borderLeftColor: colors.warning,
  },
}));
