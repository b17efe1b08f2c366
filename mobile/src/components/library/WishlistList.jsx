import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { groupWishlistItems } from '../../lib/wishlist.js';
import { useLibraryView } from '../../state/library/useLibraryView.js';
import { useRemoveFromWishlist } from '../../state/library/wishlist.js';
import { spacing } from '../../theme/index.js';
import { IconButton } from '../ui/IconButton.jsx';
import { SectionHeader } from '../ui/SectionHeader.jsx';
import { LibraryList } from './LibraryList.jsx';
import { LibraryRow } from './LibraryRow.jsx';
import { WishlistSheet } from './WishlistSheet.jsx';

/** The wishlist's `items` under the heading of each level. */
export function WishlistList({ items, playCounts, onAdd }) {
  const { t } = useTranslation();
  const view = useLibraryView('wishlist', items, playCounts);
  const removeFromWishlist = useRemoveFromWishlist();
  const [editedGame, setEditedGame] = useState(null);
  const rows = groupWishlistItems(view.items).flatMap((group) => [group, ...group.items]);

  function renderRow({ item: row, index }) {
    if (row.levelName) {
      return (
        <SectionHeader
          title={t(`collection.wishlist.levels.${row.levelName}`)}
          detail={t('collection.gameCount', { count: row.items.length })}
          style={[styles.heading, index > 0 && styles.laterHeading]}
        />
      );
    }
    return (
      <LibraryRow
        recordType="wishlistItem"
        game={row.game}
        note={row.note}
        onRemove={() => removeFromWishlist.mutate(row.gameId)}
        trailing={
          <IconButton
            icon="create-outline"
            variant="plain"
            label={t('collection.wishlist.editGame', { name: row.game.name })}
            onPress={() => setEditedGame(row.game)}
          />
        }
      />
    );
  }

  return (
    <>
      <LibraryList
        view={view}
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.levelName ?? row.gameId}
        getItemType={(row) => (row.levelName ? 'heading' : 'game')}
        searchLabel={t('collection.wishlist.search')}
        emptyState={{
          icon: 'bookmark-outline',
          title: t('collection.wishlist.empty.title'),
          message: t('collection.wishlist.empty.message'),
        }}
        onAdd={onAdd}
      />
      {editedGame && <WishlistSheet game={editedGame} onClose={() => setEditedGame(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: spacing.sm },
  laterHeading: { paddingTop: spacing.sm },
});
