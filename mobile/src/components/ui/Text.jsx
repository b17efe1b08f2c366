import { Text as NativeText } from 'react-native';
import { MAX_FONT_SCALE, typography, useTheme } from '../../theme/index.js';

// Body text doubles, and headings grow less, as they do in the systems' own text styles.
const MAX_SCALED_SIZE = 32;

/**
 * @param {object} props
 * @param {keyof typeof typography} [props.variant]
 * @param {string} [props.color] The name of a theme colour, or a literal colour.
 */
export function Text({ variant = 'body', color = 'textPrimary', align, style, ...textProps }) {
  const { colors } = useTheme();
  return (
    <NativeText
      // React Native translates `aria-live` for View but not for Text.
      accessibilityLiveRegion={textProps['aria-live']}
      maxFontSizeMultiplier={Math.min(
        MAX_FONT_SCALE,
        MAX_SCALED_SIZE / typography[variant].fontSize,
      )}
      style={[typography[variant], { color: colors[color] ?? color, textAlign: align }, style]}
      {...textProps}
    />
  );
}
