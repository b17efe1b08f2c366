import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from '../../theme/index.js';

const PULSE_DURATION_MS = 800;

/** A pulsing block in the shape of content that is loading. */
export function Skeleton({ width = '100%', height = 14, radius = 7, style }) {
  const { colors } = useTheme();
  const opacity = useSharedValue(0.8);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.4, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  const shape = { width, height, borderRadius: radius, backgroundColor: colors.border };
  return <Animated.View testID="skeleton" style={[shape, pulseStyle, style]} />;
}
