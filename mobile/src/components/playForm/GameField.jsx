import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/index.js';
import { GamePickerSheet } from '../games/GamePickerSheet.jsx';
import { GameRow } from '../games/GameRow.jsx';
import { RecentGameChips } from '../games/RecentGameChips.jsx';
import { Card } from '../ui/Card.jsx';
import { ListRow } from '../ui/ListRow.jsx';
import { useSheet } from '../ui/useSheet.js';
import { FieldGroup } from './FieldGroup.jsx';

export function GameField({ control, onSelect }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'game' });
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
      {!game && <RecentGameChips onSelect={selectGame} />}
      <GamePickerSheet {...picker.props} onSelect={selectGame} />
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs, paddingHorizontal: spacing.md },
});
