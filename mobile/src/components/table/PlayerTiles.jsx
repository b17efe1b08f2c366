import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme/index.js';
import { Icon } from '../ui/Icon.jsx';
import { Text } from '../ui/Text.jsx';
import { useIsLargeText } from '../ui/useIsLargeText.js';
import { PlayerSurface } from './PlayerSurface.jsx';

/** A grid with a button for each player. `onSelect` and `getLabel` receive the player and index. */
export function PlayerTiles({ players, icon, getLabel, disabled, onSelect }) {
  const flexBasis = useIsLargeText() ? '100%' : '40%';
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
