import { createThemedStyles, radii, sizes } from '../../theme/index.js';
import { Icon } from './Icon.jsx';
import { PressableScale } from './PressableScale.jsx';

const ICON_COLORS = { outline: 'textPrimary', primary: 'textOnPrimary', plain: 'textSecondary' };

/**
 * @param {object} props
 * @param {string} props.label The accessible name.
 * @param {keyof typeof ICON_COLORS} [props.variant]
 */
export function IconButton({
  icon,
  label,
  variant = 'outline',
  size = sizes.touchTarget,
  style,
  ...pressableProps
}) {
  const styles = useStyles();
  return (
    <PressableScale
      aria-label={label}
      style={[styles.button, styles[variant], { width: size, height: size }, style]}
      {...pressableProps}
    >
      <Icon name={icon} size={22} color={ICON_COLORS[variant]} />
    </PressableScale>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  outline: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  primary: { backgroundColor: colors.primary },
}));
