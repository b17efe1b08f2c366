import { View } from 'react-native';
import { usePlayHaptic } from '../../state/settings.js';
import { createThemedStyles, radii, sizes, spacing } from '../../theme/index.js';
import { PressableScale } from './PressableScale.jsx';
import { Text } from './Text.jsx';

/** @param {{ label: string, options: { value: unknown, label: string }[] }} props */
export function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles();
  const playHaptic = usePlayHaptic();

  function selectOption(option) {
    playHaptic('selection');
    onChange(option.value);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            hitSlop={spacing.xs}
            onPress={() => selectOption(option)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text variant="label" color={isSelected ? 'primary' : 'textSecondary'} align="center">
              {option.label}
            </Text>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xs,
    borderRadius: radii.sheet,
    backgroundColor: colors.surfaceInset,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: sizes.touchTarget - 2 * spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.surface },
}));
