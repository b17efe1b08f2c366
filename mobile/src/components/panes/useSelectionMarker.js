import { useIsDisplayedId } from '../../state/detailPane.js';
import { createThemedStyles, radii } from '../../theme/index.js';
import { useHasAdjacentDetail } from './paneContexts.js';

/** Returns the `style` and `accessibilityState` of a row, set while the adjacent pane shows `id`. */
export function useSelectionMarker(type, id) {
  const styles = useStyles();
  const isDisplayed = useIsDisplayedId(id);
  const isSelected = useHasAdjacentDetail(type) && isDisplayed;
  // ARIA has no selected state for a button, while VoiceOver and TalkBack do.
  return isSelected ? { style: styles.selected, accessibilityState: { selected: true } } : {};
}

const useStyles = createThemedStyles((colors) => ({
  selected: {
    borderRadius: radii.card,
    outlineColor: colors.primary,
    outlineOffset: -2,
    outlineStyle: 'solid',
    outlineWidth: 2,
  },
}));
