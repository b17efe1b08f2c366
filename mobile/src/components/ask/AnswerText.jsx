import { StyleSheet } from 'react-native';
import { fonts } from '../../theme/index.js';
import { Text } from '../ui/Text.jsx';

/** Answer text with the ruling emphasised and its context set back. */
export function AnswerText({ segments }) {
  const contextColor = segments.some(({ isRuling }) => isRuling) ? 'textSecondary' : 'textPrimary';

  function trimEdges(text, index) {
    const trimmedText = index === 0 ? text.trimStart() : text;
    return index === segments.length - 1 ? trimmedText.trimEnd() : trimmedText;
  }

  return (
    <Text variant="answer" selectable testID="answerText">
      {segments.map(({ text, isRuling }, index) => (
        <Text
          key={index}
          variant="answer"
          color={isRuling ? 'textPrimary' : contextColor}
          style={isRuling && styles.ruling}
        >
          {trimEdges(text, index)}
        </Text>
      ))}
    </Text>
  );
}

const styles = StyleSheet.create({
  ruling: { fontFamily: fonts.semibold },
});
