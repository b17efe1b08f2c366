import { useIsFocused } from 'expo-router';
import { useContext, useEffect } from 'react';
import { useSelectDetail } from '../../state/detailPane.js';
import { navigateBack } from '../ui/navigateBack.js';
import { HasOpenSheetContext } from '../ui/SheetHost.jsx';
import { useHasAdjacentDetail } from './paneContexts.js';

/**
 * Returns `openDetail(selection)`, which shows `selection` in the adjacent pane when that pane
 * holds details of `type`, and otherwise calls `openFallback(selection)`.
 */
export function useOpenDetail(type, openFallback) {
  const selectDetail = useSelectDetail(type);
  return useHasAdjacentDetail(type) ? selectDetail : openFallback;
}

/**
 * Moves a detail's route to the adjacent pane, after unfolding or saving, so that its list shows
 * again. It waits for an open sheet, which would close with the route.
 */
export function useMoveToDetailPane(type, selection) {
  const selectDetail = useSelectDetail(type);
  const isFocused = useIsFocused();
  const hasOpenSheet = useContext(HasOpenSheetContext);
  const shouldMove = useHasAdjacentDetail(type) && isFocused && !hasOpenSheet;

  useEffect(() => {
    if (!shouldMove) return;
    selectDetail(selection);
    navigateBack();
  }, [shouldMove, selectDetail, selection]);
}
