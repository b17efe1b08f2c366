import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { buildCustomGame } from '../../lib/games.js';
import { useGameChoices } from '../../state/games.js';
import { useServices } from '../../state/runtime.js';
import { spacing } from '../../theme/index.js';
import { AddByNameRow } from '../games/AddByNameRow.jsx';
import { CatalogCredit } from '../games/CatalogCredit.jsx';
import { GameRow } from '../games/GameRow.jsx';
import { useSelectionMarker } from '../panes/useSelectionMarker.js';
import { EmptyState } from '../ui/EmptyState.jsx';
import { List } from '../ui/List.jsx';
import { ListSkeleton } from '../ui/ListSkeleton.jsx';
import { QueryNotice } from '../ui/QueryNotice.jsx';

function ResultRow({ game, onPress }) {
  const marker = useSelectionMarker('game', game.id);
  return (
    <View style={[styles.row, marker.style]}>
      <GameRow game={game} accessibilityState={marker.accessibilityState} onPress={onPress} />
    </View>
  );
}

/** The catalogue's and the device's games that match `name`, and the offer to add it. */
export function SearchResults({ name, onSelect }) {
  const { t } = useTranslation();
  const { createUuid } = useServices();
  const { recentGames, otherGames, catalogQuery, isSearching, canAddByName } = useGameChoices(name);
  const games = [...recentGames, ...otherGames];

  const noMatches = (
    <EmptyState
      icon="search"
      title={t('games.noMatches')}
      message={t('discover.noMatchesMessage')}
      action={{
        label: t('games.picker.addByName', { name }),
        icon: 'add',
        onPress: () => onSelect(buildCustomGame({ uuid: createUuid(), name })),
      }}
    />
  );
  const footer = (
    <>
      {canAddByName && <AddByNameRow name={name} onAdd={onSelect} />}
      <CatalogCredit games={games} />
    </>
  );

  return (
    <List
      data={games}
      renderItem={({ item: game }) => <ResultRow game={game} onPress={() => onSelect(game)} />}
      ListHeaderComponent={
        <QueryNotice
          query={catalogQuery}
          offlineMessage={t('games.picker.offline')}
          style={styles.notice}
        />
      }
      ListEmptyComponent={isSearching ? <ListSkeleton style={styles.skeleton} /> : noMatches}
      ListFooterComponent={games.length > 0 ? footer : null}
    />
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.sm, paddingHorizontal: spacing.sm },
  notice: { marginVertical: spacing.xs },
  skeleton: { paddingHorizontal: 0 },
});
