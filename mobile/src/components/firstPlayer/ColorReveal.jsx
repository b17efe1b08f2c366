import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const REVEAL_DURATION_MS = 650;

/** A disc of `color` that grows from `x`, `y` to `radius`. With reduced motion, it just appears. */
export function ColorReveal({ x, y, radius, color }) {
  const scale = useSharedValue(0.05);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withTiming(1, { duration: REVEAL_DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [scale]);

  const frame = { left: x - radius, top: y - radius, width: 2 * radius, height: 2 * radius };
  return (
    <Animated.View
      style={[styles.disc, frame, { borderRadius: radius, backgroundColor: color }, scaleStyle]}
    />
  );
}

const styles = StyleSheet.create({
  disc: { position: 'absolute' },
});
