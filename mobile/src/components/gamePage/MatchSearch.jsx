import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useCatalogSearch } from '../../state/games.js';
import { spacing } from '../../theme/index.js';
import { GameRow } from '../games/GameRow.jsx';
import { ListSkeleton } from '../ui/ListSkeleton.jsx';
import { Notice } from '../ui/Notice.jsx';
import { QueryNotice } from '../ui/QueryNotice.jsx';
import { SearchField } from '../ui/SearchField.jsx';

/** Searches the catalogue alone, starting from `initialText`. */
export function MatchSearch({ initialText, onSelect }) {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const { query, games, isSearching } = useCatalogSearch(text);
  const isEmpty = games.length === 0;
  return (
    <>
      <SearchField
        label={t('games.search')}
        value={text}
        onChangeText={setText}
        style={styles.search}
      />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.results}>
        <QueryNotice query={query} offlineMessage={t('games.match.offline')} />
        {games.map((game) => (
          <GameRow key={game.id} game={game} onPress={() => onSelect(game)} />
        ))}
        {isEmpty && isSearching && <ListSkeleton rowCount={3} style={styles.skeleton} />}
        {isEmpty && !isSearching && query.isSuccess && !query.isPaused && (
          <Notice icon="search" title={t('games.noMatches')} message={t('games.match.noMatches')} />
        )}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.screen },
  results: { paddingHorizontal: spacing.screen, paddingVertical: spacing.md },
  skeleton: { paddingHorizontal: 0 },
});
