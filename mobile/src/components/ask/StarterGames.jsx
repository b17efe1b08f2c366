import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCatalogSearch, useSaveRecentGame } from '../../state/games.js';
import { radii, spacing } from '../../theme/index.js';
import { GameCover } from '../games/GameCover.jsx';
import { PressableScale } from '../ui/PressableScale.jsx';
import { Text } from '../ui/Text.jsx';
import { useIsLargeText } from '../ui/useIsLargeText.js';

const GAME_COUNT = 4;

/** A few games that already have a rulebook, for a first question in one tap. */
export function StarterGames({ onSelect }) {
  const { t } = useTranslation();
  const games = useCatalogSearch('').games.slice(0, GAME_COUNT);
  const minWidth = useIsLargeText() ? '50%' : '23%';
  const saveRecentGame = useSaveRecentGame();
  const selectGame = (game) => saveRecentGame.mutate(game, { onSuccess: () => onSelect(game) });

  return (
    <View style={styles.section}>
      {games.length > 0 && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('ask.welcome.starters')}
        </Text>
      )}
      <View style={styles.games}>
        {games.map((game) => (
          <PressableScale
            key={game.id}
            onPress={() => selectGame(game)}
            style={[styles.game, { minWidth }]}
          >
            <GameCover game={game} size={60} radius={radii.input} />
            <Text variant="caption" numberOfLines={1}>
              {game.name}
            </Text>
          </PressableScale>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The height is reserved so that the screen does not jump when the games arrive.
  section: { alignSelf: 'stretch', gap: spacing.md, minHeight: 112, marginTop: spacing.xl },
  games: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', rowGap: spacing.md },
  game: { flexGrow: 1, maxWidth: '100%', alignItems: 'center', gap: 6 },
});
