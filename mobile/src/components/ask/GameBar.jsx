import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, radii, sizes, spacing } from '../../theme/index.js';
import { GameCover } from '../games/GameCover.jsx';
import { GameRulebooks } from '../rulebooks/GameRulebooks.jsx';
import { Icon } from '../ui/Icon.jsx';
import { IconButton } from '../ui/IconButton.jsx';
import { PressableScale } from '../ui/PressableScale.jsx';
import { Sheet } from '../ui/Sheet.jsx';
import { Text } from '../ui/Text.jsx';
import { useIsLargeText } from '../ui/useIsLargeText.js';
import { useSheet } from '../ui/useSheet.js';

/** The chosen game, and the way to its rulebooks. */
export function GameBar({ game, rulebookCount, onChangeGame }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const rulebookSheet = useSheet();
  const isLargeText = useIsLargeText();
  const rulebookLabel =
    rulebookCount > 0 ? t('rulebooks.count', { count: rulebookCount }) : t('rulebooks.title');
  return (
    <View style={styles.bar}>
      <PressableScale
        aria-label={t('ask.changeGame', { name: game.name })}
        onPress={onChangeGame}
        style={styles.gameChip}
      >
        <GameCover game={game} size={36} radius={18} />
        <Text variant="label" numberOfLines={1} style={styles.gameName}>
          {game.name}
        </Text>
        <Icon name="chevron-down" size={16} />
      </PressableScale>
      {isLargeText ? (
        <IconButton icon="book-outline" label={rulebookLabel} onPress={rulebookSheet.open} />
      ) : (
        <PressableScale onPress={rulebookSheet.open} style={styles.rulebooks}>
          <Icon name="book-outline" size={15} color="textSecondary" />
          <Text variant="caption" color="textSecondary">
            {rulebookLabel}
          </Text>
        </PressableScale>
      )}
      <Sheet {...rulebookSheet.props} title={t('rulebooks.title')} subtitle={game.name}>
        <GameRulebooks gameId={game.id} />
      </Sheet>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.sm,
  },
  gameChip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingLeft: 5,
    paddingRight: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  gameName: { flexShrink: 1 },
  rulebooks: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
