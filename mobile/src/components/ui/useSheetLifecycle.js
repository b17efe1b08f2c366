import { useEffect, useEffectEvent, useRef } from 'react';
import { useServices } from '../../state/runtime.js';
import { SHEET_TRANSITION_MS } from './useSheetMotion.js';

/**
 * Closes a frame in SheetHost on the back button, and removes it after its closing transition.
 * Returns the ref for its title, which has the screen reader's focus until `openerView` regains it.
 */
export function useSheetLifecycle({ sheetKey, isOpen, isTop, openerView, onClose, onHidden }) {
  const { accessibility, backButton } = useServices();
  const titleRef = useRef(null);

  const handleBackPress = useEffectEvent(() => onClose());
  useEffect(() => {
    return isTop ? backButton.intercept(() => handleBackPress()) : undefined;
  }, [isTop, backButton]);

  const finishTransition = useEffectEvent(() => {
    accessibility.focusView(isOpen ? titleRef.current : openerView);
    if (!isOpen) onHidden(sheetKey);
  });
  useEffect(() => {
    const timer = setTimeout(() => finishTransition(), SHEET_TRANSITION_MS);
    return () => clearTimeout(timer);
  }, [isOpen]);

  return titleRef;
}
