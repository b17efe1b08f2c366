import { useEffect } from 'react';
import { useServices } from '../../state/runtime.js';

/** Has the screen reader speak each new non-empty `text`. iOS has no live regions. */
export function useAnnouncement(text) {
  const { accessibility } = useServices();
  useEffect(() => {
    if (text) accessibility.announceText(text);
  }, [accessibility, text]);
}
