import { View } from 'react-native';
import tinycolor from 'tinycolor2';
import { createThemedStyles, radii, spacing } from '../../theme/index.js';
import { Icon } from '../ui/Icon.jsx';
import { PressableScale } from '../ui/PressableScale.jsx';
import { Text } from '../ui/Text.jsx';
import { useIsLargeText } from '../ui/useIsLargeText.js';

const DISC_SIZE = 52;

/** One round action under the game's name. An active one also needs its own icon or label. */
export function GameAction({ icon, label, isActive = false, style, ...pressableProps }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <PressableScale
      aria-label={label}
      style={[styles.action, style, isLargeText && styles.wideAction]}
      {...pressableProps}
    >
      <View style={[styles.disc, isActive && styles.activeDisc]}>
        <Icon name={icon} size={22} color={isActive ? 'textOnPrimary' : 'textPrimary'} />
      </View>
      <Text variant="caption" align="center">
        {label}
      </Text>
    </PressableScale>
  );
}

const useStyles = createThemedStyles((colors) => ({
  action: { flexGrow: 1, alignItems: 'center', gap: spacing.xs, minWidth: '23%', maxWidth: '100%' },
  wideAction: { minWidth: '40%' },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: tinycolor(colors.primary).setAlpha(0.15).toRgbString(),
  },
  activeDisc: { backgroundColor: colors.primary },
}));
