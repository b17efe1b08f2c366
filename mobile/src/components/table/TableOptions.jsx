import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStoredGame } from '../../state/games.js';
import { useSetupField } from '../../state/table/setup.js';
import { spacing } from '../../theme/index.js';
import { GameCover } from '../games/GameCover.jsx';
import { GamePickerSheet } from '../games/GamePickerSheet.jsx';
import { RecentGameChips } from '../games/RecentGameChips.jsx';
import { IconButton } from '../ui/IconButton.jsx';
import { ListRow } from '../ui/ListRow.jsx';
import { RowCard } from '../ui/RowCard.jsx';
import { useSheet } from '../ui/useSheet.js';
import { UprightSwitch } from './UprightSwitch.jsx';

/** The table's optional game, and the orientation of its numerals. */
export function TableOptions() {
  const { t } = useTranslation();
  const [gameId, setGameId] = useSetupField('gameId');
  const { data: game } = useStoredGame(gameId);
  const picker = useSheet();
  const selectGame = ({ id }) => setGameId(id);

  return (
    <View style={styles.options}>
      <RowCard>
        {game ? (
          <View style={styles.gameRow}>
            <View style={styles.game}>
              <ListRow
                leading={<GameCover game={game} size={40} />}
                title={game.name}
                subtitle={t('table.setup.changeGame')}
                trailing={null}
                onPress={picker.open}
              />
            </View>
            <IconButton
              icon="close"
              variant="plain"
              label={t('table.setup.clearGame')}
              onPress={() => setGameId(null)}
            />
          </View>
        ) : (
          <ListRow
            icon="dice-outline"
            title={t('games.picker.title')}
            subtitle={t('table.setup.gameHint')}
            onPress={picker.open}
          />
        )}
      </RowCard>
      {!gameId && <RecentGameChips onSelect={selectGame} />}
      <RowCard>
        <UprightSwitch />
      </RowCard>
      <GamePickerSheet onSelect={selectGame} {...picker.props} />
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
  gameRow: { flexDirection: 'row', alignItems: 'center' },
  game: { flex: 1 },
});
