import { createThemedStyles, sizes, spacing } from '../../theme/index.js';
import { Icon } from './Icon.jsx';
import { PressableScale } from './PressableScale.jsx';
import { Text } from './Text.jsx';

const CHIP_HEIGHT = 40;

/**
 * @param {object} props
 * @param {'button' | 'radio' | 'checkbox'} [props.role] A radio or checkbox reports `isSelected`.
 * @param {React.ReactNode} [props.leading] Shown before the label, such as a cover.
 */
export function Chip({
  label,
  icon,
  leading,
  trailingIcon,
  isSelected = false,
  role = 'button',
  style,
  ...pressableProps
}) {
  const styles = useStyles();
  const contentColor = isSelected ? 'primary' : 'textPrimary';
  const isChecked = role === 'button' ? undefined : isSelected;
  const leadingIcon = isChecked ? 'checkmark' : icon;
  return (
    <PressableScale
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      hitSlop={(sizes.touchTarget - CHIP_HEIGHT) / 2}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...pressableProps}
    >
      {leading}
      {leadingIcon && <Icon name={leadingIcon} size={16} color={contentColor} />}
      <Text variant="label" color={contentColor} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={14} color={contentColor} />}
    </PressableScale>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: CHIP_HEIGHT,
    minWidth: sizes.touchTarget,
    maxWidth: 280,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: CHIP_HEIGHT,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primarySubtle },
  label: { flexShrink: 1 },
}));
