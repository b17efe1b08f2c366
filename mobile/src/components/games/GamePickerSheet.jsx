import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useGameChoices, useSaveRecentGame } from '../../state/games.js';
import { spacing } from '../../theme/index.js';
import { ListSkeleton } from '../ui/ListSkeleton.jsx';
import { QueryNotice } from '../ui/QueryNotice.jsx';
import { SearchField } from '../ui/SearchField.jsx';
import { Sheet } from '../ui/Sheet.jsx';
import { Text } from '../ui/Text.jsx';
import { AddByNameRow } from './AddByNameRow.jsx';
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

function GamePicker({ onSelect }) {
  const { t } = useTranslation();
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
        <QueryNotice
          query={catalogQuery}
          offlineMessage={t('games.picker.offline')}
          style={styles.spaced}
        />
        <GameGroup title={t('games.picker.recent')} games={recentGames} onSelect={onSelect} />
        <GameGroup
          title={name ? t('games.picker.results') : t('games.picker.suggested')}
          games={otherGames}
          onSelect={onSelect}
        />
        {isSearching && otherGames.length === 0 && (
          <ListSkeleton rowCount={2} style={styles.skeleton} />
        )}
        {canAddByName && <AddByNameRow name={name} onAdd={onSelect} />}
      </ScrollView>
    </>
  );
}

/** Chooses a recent, catalogue or new game. The game is stored before `onSelect(game)` runs. */
export function GamePickerSheet({ title, isOpen, onClose, onSelect }) {
  const { t } = useTranslation();
  const saveRecentGame = useSaveRecentGame();

  function selectGame(game) {
    if (saveRecentGame.isPending) return;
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
