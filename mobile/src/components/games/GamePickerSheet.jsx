import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { describeError } from '../../i18n/describeError.js';
import { buildCustomGame } from '../../lib/games.js';
import { useGameChoices, useSaveRecentGame } from '../../state/games.js';
import { useServices } from '../../state/runtime.js';
import { spacing } from '../../theme/index.js';
import { ListRow } from '../ui/ListRow.jsx';
import { ListSkeleton } from '../ui/ListSkeleton.jsx';
import { Notice } from '../ui/Notice.jsx';
import { SearchField } from '../ui/SearchField.jsx';
import { Sheet } from '../ui/Sheet.jsx';
import { Text } from '../ui/Text.jsx';
import { GameRow } from './GameRow.jsx';

function GameGroup({ title, games, onSelect }) {
  if (games.length === 0) return null;
  return (
    <>
      <Text role="heading" variant="label" color="textSecondary" style={styles.spaced}>
        {title}
      </Text>
      {games.map((game) => (
        <GameRow key={game.id} game={game} trailing={null} onPress={() => onSelect(game)} />
      ))}
    </>
  );
}

function CatalogNotice({ query }) {
  const { t } = useTranslation();
  if (query.isPaused) {
    return (
      <Notice
        icon="cloud-offline-outline"
        title={t('common.offline.title')}
        message={t('games.picker.offline')}
        style={styles.spaced}
      />
    );
  }
  if (!query.isError) return null;
  return (
    <Notice
      icon="alert-circle-outline"
      tone="danger"
      title={t('games.picker.searchFailed')}
      message={describeError(t, query.error)}
      action={{ label: t('common.retry'), onPress: () => query.refetch() }}
      style={styles.spaced}
    />
  );
}

function GamePicker({ onSelect }) {
  const { t } = useTranslation();
  const { createUuid } = useServices();
  const [text, setText] = useState('');
  const name = text.trim();
  const { recentGames, otherGames, catalogQuery, isSearching, canAddByName } = useGameChoices(name);

  return (
    <>
      <SearchField
        label={t('games.search')}
        value={text}
        onChangeText={setText}
        style={styles.search}
      />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.results}>
        <CatalogNotice query={catalogQuery} />
        <GameGroup title={t('games.picker.recent')} games={recentGames} onSelect={onSelect} />
        <GameGroup
          title={name ? t('games.picker.results') : t('games.picker.suggested')}
          games={otherGames}
          onSelect={onSelect}
        />
        {isSearching && otherGames.length === 0 && (
          <ListSkeleton rowCount={2} style={styles.skeleton} />
        )}
        {canAddByName && (
          <ListRow
            icon="add-circle-outline"
            title={t('games.picker.addByName', { name })}
            subtitle={t('games.picker.addByNameHint')}
            trailing={null}
            onPress={() => onSelect(buildCustomGame({ uuid: createUuid(), name }))}
          />
        )}
      </ScrollView>
    </>
  );
}

/** Chooses a recent, catalogue or new game. The game is stored before `onSelect(game)` runs. */
export function GamePickerSheet({ title, isOpen, onClose, onSelect }) {
  const { t } = useTranslation();
  const saveRecentGame = useSaveRecentGame();

  function selectGame(game) {
    saveRecentGame.mutate(game, {
      onSuccess() {
        onClose();
        onSelect(game);
      },
    });
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title ?? t('games.picker.title')} isFullHeight>
      <GamePicker onSelect={selectGame} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.screen },
  results: { paddingHorizontal: spacing.screen, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  spaced: { marginTop: spacing.md, marginBottom: spacing.xs },
  skeleton: { paddingHorizontal: 0 },
});
