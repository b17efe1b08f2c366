import { useEffect, useRef } from 'react';
import { Keyboard, ScrollView, TextInput } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { spacing } from '../../theme/index.js';

const LABEL_CLEARANCE = spacing.xxxl;

/** A sheet's content. It scrolls to the focused field once the keyboard has shortened the sheet. */
export function SheetScrollView(scrollProps) {
  const scrollRef = useRef(null);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    function revealFocusedField() {
      const scrollToField = (_x, y) =>
        scrollRef.current?.scrollTo({ y: y - LABEL_CLEARANCE, animated: !isMotionReduced });
      // A field of another sheet cannot be measured against this content, and nothing scrolls.
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        scrollRef.current.getInnerViewRef(),
        scrollToField,
      );
    }
    const subscription = Keyboard.addListener('keyboardDidShow', revealFocusedField);
    return () => subscription.remove();
  }, [isMotionReduced]);

  return <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" {...scrollProps} />;
}
