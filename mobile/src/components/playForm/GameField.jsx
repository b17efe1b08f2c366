import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRecentGames } from '../../state/games.js';
import { radii, spacing } from '../../theme/index.js';
import { GameCover } from '../games/GameCover.jsx';
import { GamePickerSheet } from '../games/GamePickerSheet.jsx';
import { GameRow } from '../games/GameRow.jsx';
import { Card } from '../ui/Card.jsx';
import { Chip } from '../ui/Chip.jsx';
import { ChipRow } from '../ui/ChipRow.jsx';
import { ListRow } from '../ui/ListRow.jsx';
import { useSheet } from '../ui/useSheet.js';
import { FieldGroup } from './FieldGroup.jsx';

export function GameField({ control, onSelect }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'game' });
  const { data: recentGames = [] } = useRecentGames();
  const picker = useSheet();
  const game = field.value;

  function selectGame(selectedGame) {
    field.onChange(selectedGame);
    onSelect(selectedGame);
  }

  return (
    <FieldGroup error={t(fieldState.error?.message)}>
      <Card style={styles.card}>
        {game ? (
          <GameRow
            game={game}
            accessibilityHint={t('table.setup.changeGame')}
            onPress={picker.open}
          />
        ) : (
          <ListRow icon="dice-outline" title={t('games.picker.title')} onPress={picker.open} />
        )}
      </Card>
      {!game && recentGames.length > 0 && (
        <ChipRow isInsideMargin>
          {recentGames.map((recentGame) => (
            <Chip
              key={recentGame.id}
              label={recentGame.name}
              leading={<GameCover game={recentGame} size={28} radius={radii.pill} />}
              onPress={() => selectGame(recentGame)}
              style={styles.chip}
            />
          ))}
        </ChipRow>
      )}
      <GamePickerSheet {...picker.props} onSelect={selectGame} />
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs, paddingHorizontal: spacing.md },
  chip: { paddingLeft: 5 },
});
