import { useLayoutEffect, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { computePaneLayout } from '../../lib/paneLayout.js';
import { useServices } from '../../state/runtime.js';
import { PaneLayoutContext } from './paneContexts.js';

/** Provides the geometry of the panes, which follows the window and the hinge. */
export function PaneLayoutProvider({ children }) {
  const { fold } = useServices();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [hinge, setHinge] = useState(null);

  useLayoutEffect(() => fold.subscribe(setHinge), [fold]);

  const layout = useMemo(
    () => computePaneLayout({ width, height, insets, hinge }),
    [width, height, insets, hinge],
  );
  return <PaneLayoutContext value={layout}>{children}</PaneLayoutContext>;
}
