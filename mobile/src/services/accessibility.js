import { AccessibilityInfo } from 'react-native';

export const accessibility = {
  announceText: (text) => AccessibilityInfo.announceForAccessibility(text),

  /** Moves the screen reader's focus to a mounted host component. */
  focusView: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
};
