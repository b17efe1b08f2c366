import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { PLAYER_COLORS } from '../../lib/playerStyles.js';
import { darkColors, useTheme } from '../../theme/index.js';
import { Icon } from '../ui/Icon.jsx';

const WIDTH = 280;
const HEIGHT = 142;
const [CORAL, BLUE, GREEN, GOLD, VIOLET] = PLAYER_COLORS;
const CARD = { x: 99, y: 8, width: 82, height: 112, rx: 13 };
const CARD_INLAY = { x: 106, y: 15, width: 68, height: 98, rx: 8 };
/** In drawing order. */
const CARDS = [
  { angle: -26, color: CORAL },
  { angle: 26, color: BLUE },
  { angle: -13, color: VIOLET },
  { angle: 13, color: GREEN },
  { angle: 0, color: GOLD },
];
const SPARKLE_PATH = 'M0-10Q1.5-1.5 10 0Q1.5 1.5 0 10Q-1.5 1.5-10 0Q-1.5-1.5 0-10Z';
const SPARKLES = [
  { x: 30, y: 22, scale: 1.1 },
  { x: 12, y: 52, scale: 0.5 },
  { x: 36, y: 108, scale: 0.7 },
  { x: 240, y: 14, scale: 0.6 },
  { x: 264, y: 44, scale: 0.9 },
  { x: 248, y: 104, scale: 0.5 },
];

/** A fan of cards among sparkles. The gold card on top shows `icon`. */
export function ProArt({ icon }) {
  const { colors } = useTheme();
  const outline = { stroke: colors.textOnPlayer, strokeOpacity: 0.22, strokeWidth: 1.5 };

  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={WIDTH} height={HEIGHT} style={StyleSheet.absoluteFill}>
        {CARDS.map(({ angle, color }) => (
          <G key={angle} transform={`rotate(${angle} 140 170)`} {...outline}>
            <Rect {...CARD} fill={color} />
            <Rect {...CARD_INLAY} fill="none" />
          </G>
        ))}
        {SPARKLES.map(({ x, y, scale }) => (
          <Path
            key={x}
            d={SPARKLE_PATH}
            fill={darkColors.highlight}
            transform={`translate(${x} ${y}) scale(${scale})`}
          />
        ))}
      </Svg>
      <Icon name={icon} size={44} color="textOnPlayer" />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    alignSelf: 'center',
    width: WIDTH,
    height: HEIGHT,
    paddingTop: 41,
  },
});
