import { useEffect, useEffectEvent, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

const STEP_INTERVAL_MS = 30;
const MIN_STEP_LENGTH = 5;
const MAX_STEP_COUNT = 45;

/** Returns how many characters of a growing `text` to show, advancing by whole words. */
export function useRevealedLength(text, isAnimated) {
  const isMotionReduced = useReducedMotion();
  const [revealedLength, setRevealedLength] = useState(0);
  const isRevealing = isAnimated && !isMotionReduced && revealedLength < text.length;

  const revealNextWords = useEffectEvent(() => {
    const stepLength = Math.max(MIN_STEP_LENGTH, Math.ceil(text.length / MAX_STEP_COUNT));
    const wordEndIndex = text.indexOf(' ', revealedLength + stepLength);
    setRevealedLength(wordEndIndex === -1 ? text.length : wordEndIndex);
  });

  useEffect(() => {
    if (!isRevealing) return undefined;
    const timer = setInterval(() => revealNextWords(), STEP_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRevealing]);

  return isRevealing ? revealedLength : text.length;
}
