import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { radii, spacing } from '../../theme/index.js';
import { Icon } from '../ui/Icon.jsx';
import { Text } from '../ui/Text.jsx';
import { PlayerSurface } from './PlayerSurface.jsx';

const MAX_TWO_COLUMN_FONT_SCALE = 1.4;

/** A grid with a button for each player. `onSelect` and `getLabel` receive the player and index. */
export function PlayerTiles({ players, icon, getLabel, disabled, onSelect }) {
  const { fontScale } = useWindowDimensions();
  const flexBasis = fontScale > MAX_TWO_COLUMN_FONT_SCALE ? '100%' : '40%';
  return (
    <View style={styles.grid}>
      {players.map((player, index) => (
        <PlayerSurface
          key={index}
          player={player}
          aria-label={getLabel(player, index)}
          disabled={disabled}
          onPress={() => onSelect(player, index)}
          style={[styles.tile, { flexBasis }]}
        >
          <Text variant="button" color="textOnPlayer" numberOfLines={2} style={styles.name}>
            {player.name}
          </Text>
          <Icon name={icon} size={18} color="textOnPlayer" />
        </PlayerSurface>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 60,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  name: { flex: 1 },
});
