import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { COUNTDOWN_SECONDS } from '../../lib/table/touchRound.js';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** A ring that closes during the countdown. With reduced motion, it is closed at once. */
export function CountdownRing({ size, strokeWidth, color }) {
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const progress = useSharedValue(0);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - progress.get()),
  }));

  useEffect(() => {
    progress.set(withTiming(1, { duration: COUNTDOWN_SECONDS * 1000, easing: Easing.linear }));
  }, [progress]);

  return (
    <Svg width={size} height={size} style={styles.ring}>
      <AnimatedCircle
        cx={size / 2}
        cy={size / 2}
        r={radius}
        fill="none"
        stroke={color}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeDasharray={[circumference, circumference]}
        animatedProps={animatedProps}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
