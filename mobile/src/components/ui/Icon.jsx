import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '../../theme/index.js';

// A small icon stands beside text, so it grows with the text size.
const MAX_INLINE_SIZE = 22;
const MAX_INLINE_SCALE = 1.35;

/** A decorative Ionicons glyph. `color` is the name of a theme colour, or a literal colour. */
export function Icon({ name, size = 20, color = 'textPrimary', ...textProps }) {
  const { colors } = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color] ?? color}
      allowFontScaling
      maxFontSizeMultiplier={size > MAX_INLINE_SIZE ? 1 : MAX_INLINE_SCALE}
      {...textProps}
    />
  );
}
