import { View } from 'react-native';
import { createThemedStyles, radii, sizes, spacing } from '../../theme/index.js';
import { Icon } from '../ui/Icon.jsx';
import { Text } from '../ui/Text.jsx';
import { PlayerSurface } from './PlayerSurface.jsx';

/** @param {{ options: { value: string, label: string, preview: object }[] }} props */
export function StylePicker({ label, options, value, onChange }) {
  const styles = useStyles();
  return (
    <View style={styles.picker}>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {options.map((option) => (
          <PlayerSurface
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={option.value === value}
            player={option.preview}
            patternOpacity={0.24}
            onPress={() => onChange(option.value)}
            style={styles.option}
          >
            {option.value === value && (
              <View style={styles.check}>
                <Icon name="checkmark" size={18} />
              </View>
            )}
          </PlayerSurface>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  picker: { gap: 6 },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexGrow: 1,
    flexBasis: '21%',
    alignItems: 'center',
    justifyContent: 'center',
    height: sizes.touchTarget,
    borderRadius: radii.input,
  },
  check: { padding: spacing.xs, borderRadius: radii.pill, backgroundColor: colors.surface },
}));
