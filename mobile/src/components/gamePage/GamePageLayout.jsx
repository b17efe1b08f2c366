import { View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, spacing } from '../../theme/index.js';
import { GameHero } from './GameHero.jsx';
import { GameTopBar } from './GameTopBar.jsx';

const OVERSCROLL_HEIGHT = 1000;

/** Scrolls the hero and `children` under the status bar and the top bar. */
export function GamePageLayout({ game, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));

  return (
    <View style={[styles.page, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      <GameTopBar game={game} scrollOffset={scrollOffset} />
      <Animated.ScrollView
        onScroll={handleScroll}
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
      >
        <View style={styles.overscroll} />
        <GameHero game={game} />
        <View style={styles.sections}>{children}</View>
      </Animated.ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.background },
  // Continues the tint above the content while iOS bounces.
  overscroll: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    width: '100%',
    height: OVERSCROLL_HEIGHT,
    backgroundColor: colors.tint,
  },
  sections: { gap: spacing.lg, paddingHorizontal: spacing.screen },
}));
