import { useState } from 'react';
import { View } from 'react-native';
import { getAnswerText, isAnswered, sliceSegments } from '../../lib/questions.js';
import { createThemedStyles, radii, spacing } from '../../theme/index.js';
import { Text } from '../ui/Text.jsx';
import { AnswerCard } from './AnswerCard.jsx';
import { StatusNotice } from './StatusNotice.jsx';
import { useRevealedLength } from './useRevealedLength.js';

/** A question with its answer. An answer that arrives while this is mounted appears gradually. */
export function Exchange({ question, game, onLayout }) {
  const styles = useStyles();
  const [isAnimated] = useState(['streaming', 'waiting'].includes(question.status));
  const answerText = getAnswerText(question);
  const revealedLength = useRevealedLength(answerText, isAnimated);
  const isRevealed = revealedLength === answerText.length;

  return (
    <View style={styles.exchange} onLayout={onLayout}>
      <View style={styles.bubble}>
        <Text selectable>{question.text}</Text>
      </View>
      {isAnswered(question) && <StatusNotice question={question} />}
      {(answerText !== '' || question.status === 'streaming') && (
        <AnswerCard
          question={question}
          game={game}
          visibleSegments={sliceSegments(question.answerSegments, revealedLength)}
          isComplete={isRevealed && isAnswered(question)}
        />
      )}
      {!isAnswered(question) && isRevealed && <StatusNotice question={question} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  exchange: { gap: spacing.md, paddingTop: spacing.sm },
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '88%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.card,
    borderBottomRightRadius: 6,
    backgroundColor: colors.primarySubtle,
  },
}));
