import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, shadows, spacing, useTheme } from '../../theme/index.js';
import { GameCover } from '../games/GameCover.jsx';
import { RatingLine } from '../games/RatingLine.jsx';
import { useGameFacts } from '../games/useGameFacts.js';
import { useSelectionMarker } from '../panes/useSelectionMarker.js';
import { PressableScale } from '../ui/PressableScale.jsx';
import { Text } from '../ui/Text.jsx';
import { useIsNarrow } from '../ui/useIsNarrow.js';
import { RankMovement } from './RankMovement.jsx';

const MAX_LARGE_NAME_LENGTH = 9;

/** The first entry of the ranking. It needs a GameTheme above it. */
export function TopGameCard({ entry: { rank, movement, game }, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const coverSize = useIsNarrow() ? 88 : 116;
  const facts = useGameFacts(game);
  const marker = useSelectionMarker('game', game.id);
  return (
    <PressableScale
      accessibilityState={marker.accessibilityState}
      onPress={onPress}
      style={[marker.style, styles.button]}
    >
      <LinearGradient
        colors={[colors.tint, colors.primarySubtle]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.card}
      >
        <GameCover game={game} size={coverSize} style={styles.cover} />
        <View style={styles.details}>
          <View style={styles.rank}>
            <Text variant="caption" color="primary">
              {t('discover.rank', { rank })}
            </Text>
            <RankMovement movement={movement} color="primary" />
          </View>
          <Text
            variant={game.name.length > MAX_LARGE_NAME_LENGTH ? 'sectionTitle' : 'screenTitle'}
            maxFontSizeMultiplier={1.3}
            numberOfLines={3}
          >
            {game.name}
          </Text>
          <RatingLine rating={facts.rating} details={[facts.playerCount]} color="primary" />
        </View>
      </LinearGradient>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  // The gradient would cover an inset selection outline.
  button: { marginBottom: spacing.sm, outlineOffset: 0 },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.card,
  },
  cover: { boxShadow: shadows.floating },
  details: { flex: 1, gap: 2 },
  rank: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
