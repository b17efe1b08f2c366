import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme/index.js';
import { Chip } from '../ui/Chip.jsx';
import { Text } from '../ui/Text.jsx';

/**
 * Chooses at most one of `options`. Pressing the selected chip sets the value to null.
 * @param {{ options: { value: unknown, label: string, accessibleLabel: string }[] }} props
 */
export function FilterChipGroup({ label, options, value, onChange }) {
  return (
    <View role="group" aria-label={label} style={styles.group}>
      <Text aria-hidden variant="caption" color="textSecondary" style={styles.label}>
        {label}
      </Text>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="checkbox"
          label={option.label}
          aria-label={option.accessibleLabel}
          isSelected={option.value === value}
          onPress={() => onChange(option.value === value ? null : option.value)}
          style={styles.chip}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  // With its hit slop, a round chip is a full touch target. Five of them fit on a 320 pt screen.
  chip: { minWidth: sizes.touchTarget - spacing.sm, paddingHorizontal: spacing.md },
  label: { minWidth: spacing.xxxl },
});
