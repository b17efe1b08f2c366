import { TextInput as NativeTextInput } from 'react-native';
import { createThemedStyles, fonts, MAX_FONT_SCALE, useTheme } from '../../theme/index.js';

/** A themed input without a frame. */
export function TextInput({ style, ...inputProps }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <NativeTextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    minWidth: 0,
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: 15,
    color: colors.textPrimary,
  },
}));
