import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

const TILE_SIZE = 24;

const TILES = {
  dots: { d: 'M6 6h.01M18 18h.01', strokeWidth: 6, strokeLinecap: 'round' },
  stripes: { d: 'M-6 6L6 -6M-6 30L30 -6M18 30L30 18', strokeWidth: 6 },
  grid: { d: 'M12 0V24M0 12H24', strokeWidth: 2 },
  rings: { d: 'M5 12a7 7 0 1 0 14 0a7 7 0 1 0 -14 0', strokeWidth: 3 },
  waves: { d: 'M-12 12q6 10 12 0t12 0t12 0t12 0', strokeWidth: 3 },
  chevrons: { d: 'M-12 6L0 18L12 6L24 18L36 6', strokeWidth: 4 },
  triangles: { d: 'M12 9L16 16H8Z', strokeWidth: 5 },
  crosses: { d: 'M7 7L17 17M17 7L7 17', strokeWidth: 3, strokeLinecap: 'round' },
};

/** Covers its parent with one of PLAYER_PATTERNS. */
export function PatternFill({ pattern, color, opacity = 0.09 }) {
  const patternId = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.fill, { opacity }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id={patternId}
            width={TILE_SIZE}
            height={TILE_SIZE}
            patternUnits="userSpaceOnUse"
          >
            <Path fill="none" stroke={color} {...TILES[pattern]} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { pointerEvents: 'none' },
});
