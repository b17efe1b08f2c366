import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../ui/Icon.jsx';
import { Text } from '../ui/Text.jsx';

const ICONS = { up: 'caret-up', down: 'caret-down', unchanged: 'remove' };

function getDirection(movement) {
  if (movement === 0) return 'unchanged';
  return movement > 0 ? 'up' : 'down';
}

/** @param {{ movement?: number }} props Ranks gained. Undefined for a new entry. */
export function RankMovement({ movement, color = 'textSecondary' }) {
  const { t } = useTranslation();
  if (movement === undefined) {
    return (
      <Text variant="caption" color="primary">
        {t('discover.movement.new')}
      </Text>
    );
  }
  const direction = getDirection(movement);
  const distance = Math.abs(movement);
  return (
    <View
      role="img"
      aria-label={t(`discover.movement.${direction}`, { distance })}
      style={styles.movement}
    >
      <Icon name={ICONS[direction]} size={12} color={color} />
      {distance > 0 && (
        <Text variant="caption" color={color}>
          {distance}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  movement: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
