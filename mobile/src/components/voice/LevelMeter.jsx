import { View } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion, withTiming } from 'react-native-reanimated';
import { useVoice } from '../../state/voice/voiceMode.js';
import { createThemedStyles, radii } from '../../theme/index.js';

const BAR_WEIGHTS = [0.35, 0.75, 1, 0.6, 0.3];
const BAR_WIDTH = 3;
const METER_HEIGHT = 20;
const TRANSITION_MS = 100;

function LevelBar({ level }) {
  const styles = useStyles();
  const height = BAR_WIDTH + level * (METER_HEIGHT - BAR_WIDTH);
  const heightStyle = useAnimatedStyle(() => ({
    height: withTiming(height, { duration: TRANSITION_MS }),
  }));
  return <Animated.View style={[styles.bar, heightStyle]} />;
}

/** Bars that follow the microphone's volume. With reduced motion they stand still. */
export function LevelMeter() {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const level = useVoice(({ inputLevel }) => (isMotionReduced ? 1 : inputLevel));
  return (
    <View aria-hidden style={styles.meter}>
      {BAR_WEIGHTS.map((weight) => (
        <LevelBar key={weight} level={level * weight} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  meter: { flexDirection: 'row', alignItems: 'center', gap: 2, height: METER_HEIGHT },
  bar: { width: BAR_WIDTH, borderRadius: radii.pill, backgroundColor: colors.primary },
}));
