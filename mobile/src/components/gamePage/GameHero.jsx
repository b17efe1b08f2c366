import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { joinDetails } from '../../lib/text.js';
import { radii, shadows, spacing, useTheme } from '../../theme/index.js';
import { GameCover } from '../games/GameCover.jsx';
import { useGameFacts } from '../games/useGameFacts.js';
import { Text } from '../ui/Text.jsx';
import { GameActions } from './GameActions.jsx';

export const HERO_COVER_SIZE = 176;

const MAX_LARGE_NAME_LENGTH = 36;

/** The box art, name and actions, on the game's tint. */
export function GameHero({ game }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const coverSize = Math.min(HERO_COVER_SIZE, useWindowDimensions().width / 2);
  const { kind, year, playerCount, playingTime, minAge } = useGameFacts(game);
  const details = joinDetails([kind, year, playerCount, playingTime, minAge]);
  return (
    <LinearGradient
      colors={[colors.tint, colors.background]}
      style={[styles.hero, { paddingTop: insets.top + spacing.xxl }]}
    >
      <GameCover game={game} size={coverSize} radius={radii.card} style={styles.cover} />
      <View>
        <Text
          role="heading"
          variant={game.name.length > MAX_LARGE_NAME_LENGTH ? 'sectionTitle' : 'screenTitle'}
          align="center"
          maxFontSizeMultiplier={1.5}
        >
          {game.name}
        </Text>
        {details !== '' && (
          <Text variant="caption" color="primary" align="center">
            {details}
          </Text>
        )}
      </View>
      <GameActions game={game} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
  cover: { alignSelf: 'center', boxShadow: shadows.floating },
});
