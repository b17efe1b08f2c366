import { Text as NativeText } from 'react-native';
import { MAX_FONT_SCALE, typography, useTheme } from '../../theme/index.js';

/**
 * @param {object} props
 * @param {keyof typeof typography} [props.variant]
 * @param {string} [props.color] The name of a theme colour, or a literal colour.
 */
export function Text({ variant = 'body', color = 'textPrimary', align, style, ...textProps }) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color] ?? color, textAlign: align }, style]}
      {...textProps}
    />
  );
}
