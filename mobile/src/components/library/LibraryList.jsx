import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRefreshLibrary } from '../../state/library/useRefreshLibrary.js';
import { spacing } from '../../theme/index.js';
import { CatalogCredit } from '../games/CatalogCredit.jsx';
import { EmptyState } from '../ui/EmptyState.jsx';
import { FloatingButton } from '../ui/FloatingButton.jsx';
import { List } from '../ui/List.jsx';
import { SearchField } from '../ui/SearchField.jsx';
import { LibraryFilters } from './LibraryFilters.jsx';
import { LibrarySummary } from './LibrarySummary.jsx';

/**
 * The body of Collection and of Wishlist: search, filters, sort, rows and the add action.
 * @param {object} props
 * @param {object} props.view From useLibraryView.
 * @param {object} props.emptyState The props of the EmptyState for a list without games.
 */
export function LibraryList({ view, searchLabel, emptyState, onAdd, ...listProps }) {
  const { t } = useTranslation();
  const refreshLibrary = useRefreshLibrary();
  const addAction = { label: t('collection.addGame'), icon: 'add', onPress: onAdd };

  if (view.totalCount === 0) return <EmptyState {...emptyState} action={addAction} />;
  return (
    <>
      <SearchField
        label={searchLabel}
        value={view.filters.text}
        onChangeText={(text) => view.updateFilters({ text })}
        style={styles.search}
      />
      <List
        hasFloatingButton
        onRefresh={refreshLibrary}
        ListHeaderComponent={
          <>
            <LibraryFilters filters={view.filters} onChange={view.updateFilters} />
            {view.items.length > 0 && <LibrarySummary view={view} />}
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon="funnel-outline"
            title={t('games.noMatches')}
            message={t('collection.noMatchesMessage')}
            action={{
              label: t('common.clearFilters'),

              onPress: view.clearFilters,
            }}
          />
        }
        ListFooterComponent={
          view.items.length > 0 ? (
            <CatalogCredit games={view.items.map(({ game }) => game)} />
          ) : null
        }
        {...listProps}
      />
      {view.items.length > 0 && <FloatingButton {...addAction} />}
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.screen, marginBottom: spacing.sm },
});
