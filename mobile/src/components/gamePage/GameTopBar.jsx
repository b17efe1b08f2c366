import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getGameWebUrl, isCustomGameId } from '../../lib/games.js';
import { useRuntime } from '../../state/runtime.js';
import { createThemedStyles, spacing } from '../../theme/index.js';
import { BackButton } from '../ui/BackButton.jsx';
import { IconButton } from '../ui/IconButton.jsx';
import { Text } from '../ui/Text.jsx';
import { HERO_COVER_SIZE } from './GameHero.jsx';
import { RenameGameButton } from './RenameGameButton.jsx';

const FADE_DISTANCE = 32;

function useFadeInStyle(scrollOffset, startOffset) {
  return useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get() - startOffset, [0, FADE_DISTANCE], [0, 1], 'clamp'),
  }));
}

/** Back, and Share or Rename. Its background and the game's name fade in as the page scrolls. */
export function GameTopBar({ game, scrollOffset }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { services, showError } = useRuntime();
  const backgroundStyle = useFadeInStyle(scrollOffset, 0);
  const titleStyle = useFadeInStyle(scrollOffset, HERO_COVER_SIZE);

  const shareGame = () =>
    services.sharing.shareText(`${game.name}\n${getGameWebUrl(game.id)}`).catch(showError);

  return (
    <View
      style={[
        styles.bar,
        { left: insets.left, right: insets.right, paddingTop: insets.top + spacing.md },
      ]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.background, backgroundStyle]} />
      <BackButton />
      <Animated.View aria-hidden style={[styles.title, titleStyle]}>
        <Text variant="sectionTitle" maxFontSizeMultiplier={1.3} numberOfLines={1}>
          {game.name}
        </Text>
      </Animated.View>
      {isCustomGameId(game.id) ? (
        <RenameGameButton game={game} />
      ) : (
        <IconButton icon="share-outline" label={t('common.share')} onPress={shareGame} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    position: 'absolute',
    top: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  background: { backgroundColor: colors.tint },
  title: { flex: 1 },
}));
