import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { groupWishlistItems } from '../../lib/wishlist.js';
import { useWishlist } from '../../state/library/wishlist.js';
import { spacing } from '../../theme/index.js';
import { GameCover } from '../games/GameCover.jsx';
import { navigateToGame } from '../games/useOpenGame.js';
import { AddToWishlistSheet } from '../library/AddToWishlistSheet.jsx';
import { PressableScale } from '../ui/PressableScale.jsx';
import { Text } from '../ui/Text.jsx';
import { useSheet } from '../ui/useSheet.js';
import { LibraryCard } from './LibraryCard.jsx';

const MAX_ITEMS_PER_LEVEL = 2;

function LevelPreview({ levelName, items }) {
  const { t } = useTranslation();
  const title = t(`collection.wishlist.levels.${levelName}`);
  return (
    <View role="group" aria-label={title}>
      <Text role="heading" variant="caption" color="primary">
        {title}
      </Text>
      {items.slice(0, MAX_ITEMS_PER_LEVEL).map(({ game, note }) => (
        <PressableScale key={game.id} onPress={() => navigateToGame(game.id)} style={styles.item}>
          <GameCover game={game} size={44} />
          <View style={styles.details}>
            <Text variant="bodyStrong">{game.name}</Text>
            {note !== '' && (
              <Text variant="caption" color="textSecondary" numberOfLines={2}>
                {note}
              </Text>
            )}
          </View>
        </PressableScale>
      ))}
    </View>
  );
}

/** The most recently changed games of each wishlist level, with their notes. */
export function WishlistCard() {
  const { t } = useTranslation();
  const { data: items, error } = useWishlist();
  const addSheet = useSheet();
  return (
    <>
      <LibraryCard
        listName="wishlist"
        title={t('collection.wishlist.title')}
        itemCount={items?.length}
        error={error}
        emptyState={{
          message: t('collection.wishlist.empty.message'),
          action: { label: t('collection.wishlist.add'), onPress: addSheet.open },
        }}
      >
        <View style={styles.levels}>
          {groupWishlistItems(items ?? []).map((group) => (
            <LevelPreview key={group.levelName} {...group} />
          ))}
        </View>
      </LibraryCard>
      <AddToWishlistSheet {...addSheet.props} />
    </>
  );
}

const styles = StyleSheet.create({
  levels: { gap: spacing.sm, marginBottom: -spacing.xs },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  details: { flex: 1 },
});
