import { AccessibilityInfo } from 'react-native';

export const accessibility = {
  /** Queued, so that it does not cut off what VoiceOver is saying. */
  announceText: (text) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),

  /** Moves the screen reader's focus to a host component, unless it is null or has unmounted. */
  focusView(view) {
    if (view?.isConnected) AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
  },
};
