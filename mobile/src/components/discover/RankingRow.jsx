import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/index.js';
import { GameCover } from '../games/GameCover.jsx';
import { RatingLine } from '../games/RatingLine.jsx';
import { useGameFacts } from '../games/useGameFacts.js';
import { useSelectionMarker } from '../panes/useSelectionMarker.js';
import { PressableScale } from '../ui/PressableScale.jsx';
import { Text } from '../ui/Text.jsx';
import { useIsLargeText } from '../ui/useIsLargeText.js';
import { RankMovement } from './RankMovement.jsx';

export function RankingRow({ entry: { rank, movement, game }, onPress }) {
  const isLargeText = useIsLargeText();
  const facts = useGameFacts(game);
  const marker = useSelectionMarker('game', game.id);
  return (
    <PressableScale
      accessibilityState={marker.accessibilityState}
      onPress={onPress}
      style={[styles.row, marker.style]}
    >
      <Text variant="numeral" color="textSecondary" maxFontSizeMultiplier={1.3} style={styles.rank}>
        {rank}
      </Text>
      <GameCover game={game} size={60} />
      <View style={styles.details}>
        <Text variant="bodyStrong">{game.name}</Text>
        <RatingLine rating={facts.rating} details={[facts.playerCount ?? facts.year]} />
        {isLargeText && <RankMovement movement={movement} />}
      </View>
      {!isLargeText && <RankMovement movement={movement} />}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
  },
  rank: { minWidth: 24, fontSize: 18, textAlign: 'center' },
  details: { flex: 1, paddingLeft: 6 },
});
