import { useContext, useRef } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { ControlPressContext } from './ControlPressContext.js';

/** The base of every tappable control. It shrinks and dims while pressed. */
export function PressableScale({ style, disabled, onPress, ...pressableProps }) {
  const isMotionReduced = useReducedMotion();
  const recordPress = useContext(ControlPressContext);
  const viewRef = useRef(null);

  function handlePress(event) {
    recordPress(viewRef.current);
    onPress?.(event);
  }

  return (
    <Pressable
      ref={viewRef}
      role="button"
      disabled={disabled}
      onPress={handlePress}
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
