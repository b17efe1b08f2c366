import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { LONG_PRESS_STEP } from '../../lib/table/lifeSession.js';
import { createThemedStyles } from '../../theme/index.js';
import { Icon } from '../ui/Icon.jsx';

const LONG_PRESS_DELAY_MS = 450;
const REPEAT_INTERVAL_MS = 450;
const MAX_FINGER_TRAVEL = 60;

/**
 * Half of a life panel. Unlike pressables, gestures work on several panels at once.
 * @param {{ sign: 1 | -1, onStep: (delta: number) => void }} props `onStep` must be stable.
 */
export function StepZone({ sign, iconSize, testID, style, onStep }) {
  const styles = useStyles();
  const [isPressed, setIsPressed] = useState(false);
  const [isHeld, setIsHeld] = useState(false);

  const gesture = useMemo(() => {
    const tap = Gesture.Tap()
      .withTestId(`${testID}-tap`)
      .runOnJS(true)
      .onBegin(() => setIsPressed(true))
      .onStart(() => onStep(sign))
      .onFinalize(() => setIsPressed(false));
    const longPress = Gesture.LongPress()
      .withTestId(`${testID}-hold`)
      .runOnJS(true)
      .minDuration(LONG_PRESS_DELAY_MS)
      .maxDistance(MAX_FINGER_TRAVEL)
      .onStart(() => {
        onStep(sign * LONG_PRESS_STEP);
        setIsHeld(true);
      })
      .onFinalize(() => setIsHeld(false));
    return Gesture.Race(longPress, tap);
  }, [sign, testID, onStep]);

  useEffect(() => {
    if (!isHeld) return undefined;
    const timer = setInterval(() => onStep(sign * LONG_PRESS_STEP), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isHeld, sign, onStep]);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} testID={testID} style={[styles.zone, style]}>
        {(isPressed || isHeld) && <View style={[StyleSheet.absoluteFill, styles.highlight]} />}
        <Icon name={sign > 0 ? 'add' : 'remove'} size={iconSize} color="textOnPlayer" />
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  zone: { flex: 1, alignItems: 'center' },
  highlight: { backgroundColor: colors.textOnPlayer, opacity: 0.1, pointerEvents: 'none' },
}));
