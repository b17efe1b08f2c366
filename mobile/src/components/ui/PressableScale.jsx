import { Pressable, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** The base of every tappable control. It shrinks and dims while pressed. */
export function PressableScale({ style, disabled, ...pressableProps }) {
  const isMotionReduced = useReducedMotion();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        style,
        disabled && !pressableProps['aria-busy'] && styles.disabled,
        pressed && styles.dimmed,
        pressed && !isMotionReduced && styles.scaled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.45 },
  dimmed: { opacity: 0.8 },
  scaled: { transform: [{ scale: 0.97 }] },
});
