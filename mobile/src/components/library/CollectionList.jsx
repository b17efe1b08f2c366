import { useTranslation } from 'react-i18next';
import { useRemoveFromCollection } from '../../state/library/collection.js';
import { useLibraryView } from '../../state/library/useLibraryView.js';
import { LibraryList } from './LibraryList.jsx';
import { LibraryRow } from './LibraryRow.jsx';

export function CollectionList({ items, playCounts, onAdd }) {
  const { t } = useTranslation();
  const view = useLibraryView('collection', items, playCounts);
  const removeFromCollection = useRemoveFromCollection();

  function renderItem({ item: { game } }) {
    const count = playCounts.get(game.id);
    return (
      <LibraryRow
        recordType="collectionItem"
        game={game}
        status={count === undefined ? t('collection.unplayed') : t('plays.playCount', { count })}
        onRemove={() => removeFromCollection.mutate(game.id)}
      />
    );
  }

  return (
    <LibraryList
      view={view}
      data={view.items}
      renderItem={renderItem}
      keyExtractor={(item) => item.gameId}
      searchLabel={t('collection.search')}
      emptyState={{
        icon: 'library-outline',
        title: t('collection.empty.title'),
        message: t('collection.empty.message'),
      }}
      onAdd={onAdd}
    />
  );
}
