import { Image } from 'expo-image';
import { View } from 'react-native';
import { createThemedStyles, radii, sizes, spacing } from '../../theme/index.js';
import { Icon } from '../ui/Icon.jsx';
import { PressableScale } from '../ui/PressableScale.jsx';
import { Text } from '../ui/Text.jsx';

export function AppIconOption({ name, image, isSelected, isLocked, ...pressableProps }) {
  const styles = useStyles();
  return (
    <PressableScale
      role="radio"
      aria-checked={isSelected}
      style={styles.option}
      {...pressableProps}
    >
      <View aria-hidden style={[styles.ring, isSelected && styles.selectedRing]}>
        <Image source={image} style={styles.image} />
        {(isSelected || isLocked) && (
          <View style={[styles.badge, isSelected && styles.selectedBadge]}>
            <Icon
              name={isSelected ? 'checkmark' : 'lock-closed'}
              size={11}
              color={isSelected ? 'textOnPrimary' : 'textPrimary'}
            />
          </View>
        )}
      </View>
      <Text variant="caption" color={isSelected ? 'textPrimary' : 'textSecondary'}>
        {name}
      </Text>
    </PressableScale>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: { alignItems: 'center', gap: spacing.xs },
  ring: {
    padding: 2,
    borderRadius: radii.thumbnail + 4,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  selectedRing: { borderColor: colors.primary },
  image: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.thumbnail },
  badge: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    width: 22,
    height: 22,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.border,
  },
  selectedBadge: { backgroundColor: colors.primary },
}));
