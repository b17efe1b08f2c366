import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

export const SHEET_TRANSITION_MS = 240;

const DISMISS_DISTANCE = 100;
const DISMISS_VELOCITY = 900;

/** Slides a sheet in and out, and calls `onClose` when it is dragged down. */
export function useSheetMotion({ isOpen, onClose }) {
  const { height: windowHeight } = useWindowDimensions();
  const progress = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  useEffect(() => {
    const easing = isOpen ? Easing.out(Easing.cubic) : Easing.linear;
    progress.set(withTiming(isOpen ? 1 : 0, { duration: SHEET_TRANSITION_MS, easing }));
  }, [isOpen, progress]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) scheduleOnRN(onClose);
      dragOffset.set(withTiming(0));
    });

  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * windowHeight + dragOffset.get() }],
  }));

  return { dragGesture, scrimStyle, panelStyle };
}
