import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '../../theme/index.js';

/** A decorative Ionicons glyph. `color` is the name of a theme colour, or a literal colour. */
export function Icon({ name, size = 20, color = 'textPrimary', style }) {
  const { colors } = useTheme();
  return (
    <Ionicons aria-hidden name={name} size={size} color={colors[color] ?? color} style={style} />
  );
}
