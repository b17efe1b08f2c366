import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { appendPlayer, MAX_PLAYER_COUNT } from '../../lib/table/tableSetup.js';
import { useServices } from '../../state/runtime.js';
import { usePlayHaptic } from '../../state/settings.js';
import { useNamedSetup, useSetupField } from '../../state/table/setup.js';
import { spacing } from '../../theme/index.js';
import { Button } from '../ui/Button.jsx';
import { IconButton } from '../ui/IconButton.jsx';
import { Sheet } from '../ui/Sheet.jsx';
import { Text } from '../ui/Text.jsx';
import { PlayerEditor } from './PlayerEditor.jsx';
import { PlayerTiles } from './PlayerTiles.jsx';

export function PlayersSection() {
  const { t } = useTranslation();
  const { accessibility } = useServices();
  const playHaptic = usePlayHaptic();
  const [players, setPlayers] = useSetupField('players');
  const namedPlayers = useNamedSetup().players;
  const [editedSeat, setEditedSeat] = useState(null);
  const closeEditor = () => setEditedSeat(null);

  function resizeTable(nextPlayers) {
    closeEditor();
    setPlayers(nextPlayers);
    playHaptic('selection');
    accessibility.announceText(t('common.playerCount', { count: nextPlayers.length }));
  }

  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text role="heading" variant="sectionTitle" style={styles.title}>
          {t('common.playerCount', { count: players.length })}
        </Text>
        <IconButton
          icon="remove"
          label={t('table.setup.removeLastPlayer')}
          disabled={players.length === 1}
          onPress={() => resizeTable(players.slice(0, -1))}
        />
        <IconButton
          icon="add"
          label={t('table.setup.addPlayer')}
          disabled={players.length === MAX_PLAYER_COUNT}
          onPress={() => resizeTable(appendPlayer(players))}
        />
      </View>
      <PlayerTiles
        players={namedPlayers}
        icon="create-outline"
        getLabel={({ name }) => t('table.player.edit', { name })}
        onSelect={(_player, seat) => setEditedSeat(seat)}
      />
      <Sheet
        isOpen={editedSeat !== null}
        onClose={closeEditor}
        title={t('table.defaultName', { number: editedSeat + 1 })}
      >
        <PlayerEditor seat={editedSeat} onSubmit={closeEditor} />
        <Button label={t('common.done')} onPress={closeEditor} style={styles.done} />
        {players.length > 1 && (
          <Button
            label={t('table.player.remove')}
            variant="plain"
            isCompact
            onPress={() => resizeTable(players.filter((_player, seat) => seat !== editedSeat))}
          />
        )}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  done: { marginTop: spacing.sm },
});
