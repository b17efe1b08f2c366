import { useEffect, useEffectEvent, useRef } from 'react';
import { useServices } from '../../state/runtime.js';
import { SHEET_TRANSITION_MS } from './useSheetMotion.js';

/**
 * Closes a frame in SheetHost on the back button, and removes it after its closing transition.
 * Returns the ref for its title, which receives the screen reader's focus.
 */
export function useSheetLifecycle({ sheetKey, isOpen, isTop, onClose, onHidden }) {
  const { accessibility, backButton } = useServices();
  const titleRef = useRef(null);

  const handleBackPress = useEffectEvent(() => onClose());
  useEffect(() => {
    return isTop ? backButton.intercept(() => handleBackPress()) : undefined;
  }, [isTop, backButton]);

  useEffect(() => {
    const finishTransition = () =>
      isOpen ? accessibility.focusView(titleRef.current) : onHidden(sheetKey);
    const timer = setTimeout(finishTransition, SHEET_TRANSITION_MS);
    return () => clearTimeout(timer);
  }, [isOpen, sheetKey, onHidden, accessibility]);

  return titleRef;
}
