import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/index.js';
import { Icon } from '../ui/Icon.jsx';
import { Text } from '../ui/Text.jsx';
import { usePlayText } from './usePlayText.js';

/** One line that says who won. */
export function PlayOutcome({ play, numberOfLines }) {
  const outcome = usePlayText().describeOutcome(play);
  if (!outcome) return null;
  const hasWinner = play.players.some((player) => player.isWinner);
  const color = hasWinner ? 'highlight' : 'textSecondary';
  return (
    <View style={styles.outcome}>
      <Icon name={hasWinner ? 'trophy' : 'flag-outline'} size={14} color={color} />
      <Text variant="label" color={color} numberOfLines={numberOfLines} style={styles.text}>
        {outcome}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  outcome: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
});
