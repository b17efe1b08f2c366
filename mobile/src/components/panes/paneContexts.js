import { createContext, useContext } from 'react';

export const PaneLayoutContext = createContext(null);
export const PaneNameContext = createContext('full');
export const AdjacentDetailTypeContext = createContext(null);
export const IsInDetailPaneContext = createContext(false);

/** Returns the Hinge at which the window is divided, or null. */
export const useHinge = () => useContext(PaneLayoutContext).hinge;

/** @returns {import('../../lib/paneLayout.js').Pane} The pane that contains the caller. */
export const usePane = () => useContext(PaneLayoutContext).panes[useContext(PaneNameContext)];

/** Returns whether the caller's pane is wide and short. It is false outside the provider. */
export function useIsPaneWide() {
  const paneName = useContext(PaneNameContext);
  return useContext(PaneLayoutContext)?.panes[paneName].isWide ?? false;
}

/** Returns whether the pane beside the caller shows details of `type`. It never does in a sheet. */
export const useHasAdjacentDetail = (type) => useContext(AdjacentDetailTypeContext) === type;

export const useIsInDetailPane = () => useContext(IsInDetailPaneContext);
