import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { PLAYER_COLORS } from '../../lib/playerStyles.js';
import { useTheme } from '../../theme/index.js';
import { Icon } from './Icon.jsx';

const WIDTH = 176;
const HEIGHT = 140;
const [MEEPLE_COLOR, , , DIE_COLOR, CARD_BACK_COLOR] = PLAYER_COLORS;
const MEEPLE_PATH =
  'M20 0c5 0 8 4 7 10 6 2 13 5 13 9 0 3-5 4-9 3 3 6 7 11 7 15 0 3-8 3-12 2l-6-9-6 9c-4 1-12 1-12-2 0-4 4-9 7-15-4 1-9 0-9-3 0-4 7-7 13-9-1-6 2-10 7-10z';

/** A hand of cards between a meeple and a die. The top card shows `icon`. */
export function Illustration({ icon, style }) {
  const { colors } = useTheme();
  const card = { x: 54, y: 22, width: 68, height: 92, rx: 12 };
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Svg width={WIDTH} height={HEIGHT} style={StyleSheet.absoluteFill}>
        <Circle cx={88} cy={70} r={68} fill={colors.primarySubtle} />
        <Rect {...card} fill={CARD_BACK_COLOR} transform="rotate(-15 88 124)" />
        <Rect {...card} fill={colors.primary} transform="rotate(14 88 124)" />
        <Rect {...card} fill={colors.surface} stroke={colors.border} strokeWidth={1.5} />
        <Path d={MEEPLE_PATH} fill={MEEPLE_COLOR} transform="translate(16 92) rotate(-8)" />
        <G transform="translate(128 90) rotate(16)" fill={colors.textOnPlayer}>
          <Rect width={34} height={34} rx={9} fill={DIE_COLOR} />
          {[9, 17, 25].map((offset) => (
            <Circle key={offset} cx={offset} cy={offset} r={3} />
          ))}
        </G>
      </Svg>
      <Icon name={icon} size={36} color="primary" />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: WIDTH, height: HEIGHT, alignItems: 'center', justifyContent: 'center' },
});
