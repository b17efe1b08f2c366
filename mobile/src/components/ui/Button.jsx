import { ActivityIndicator } from 'react-native';
import { createThemedStyles, sizes, spacing, useTheme } from '../../theme/index.js';
import { Icon } from './Icon.jsx';
import { PressableScale } from './PressableScale.jsx';
import { Text } from './Text.jsx';
import { useIsNarrow } from './useIsNarrow.js';

const CONTENT_COLORS = {
  primary: 'textOnPrimary',
  secondary: 'primary',
  outline: 'textPrimary',
  plain: 'primary',
  danger: 'danger',
};

/**
 * @param {object} props
 * @param {keyof typeof CONTENT_COLORS} [props.variant] A screen has one `primary` button.
 */
export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  disabled = false,
  style,
  ...pressableProps
}) {
  const styles = useStyles();
  // The label takes precedence over the icon for the width of a line.
  const isNarrow = useIsNarrow();
  const hasIcon = Boolean(icon) && !isLoading && (isCompact || !isNarrow);
  const contentColor = useTheme().colors[CONTENT_COLORS[variant]];
  return (
    <PressableScale
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, styles[variant], isCompact && styles.compact, style]}
      {...pressableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={contentColor} />}
      {hasIcon && <Icon name={icon} size={isCompact ? 18 : 20} color={contentColor} />}
      <Text variant={isCompact ? 'label' : 'button'} color={contentColor} style={styles.label}>
        {label}
      </Text>
    </PressableScale>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    maxWidth: '100%',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: sizes.button / 2,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  label: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.primarySubtle },
  outline: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  danger: { borderWidth: 1, borderColor: colors.danger },
}));
