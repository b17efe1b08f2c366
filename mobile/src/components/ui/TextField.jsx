import { useState } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, sizes, spacing } from '../../theme/index.js';
import { FieldError } from './FieldError.jsx';
import { Text } from './Text.jsx';
import { TextInput } from './TextInput.jsx';

/** A labelled input with its `hint` or `error` beneath it. */
export function TextField({ label, hint, error, style, inputStyle, ...inputProps }) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.field, style]}>
      <Text aria-hidden variant="label" color="textSecondary">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          inputStyle,
        ]}
        {...inputProps}
      />
      <FieldError message={error} />
      {Boolean(hint) && !error && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  input: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceInset,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
}));
