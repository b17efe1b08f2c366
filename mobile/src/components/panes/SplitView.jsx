import { usePathname } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { useIsFullWindowRequested } from '../../state/detailPane.js';
import { createThemedStyles } from '../../theme/index.js';
import { DetailPane } from './DetailPane.jsx';
import { Pane } from './Pane.jsx';
import { AdjacentDetailTypeContext, useHinge } from './paneContexts.js';

/** Any other route keeps the detail of the route before it. */
const DETAIL_TYPES_BY_PATH = {
  '/': 'source',
  '/ask': 'source',
  '/first-player': 'source',
  '/table': 'firstPlayer',
  '/log': 'play',
  '/discover': 'game',
  '/collection': 'game',
  '/wishlist': 'game',
  '/profile': 'library',
};

function useRouteDetailType() {
  const [lastType, setLastType] = useState(DETAIL_TYPES_BY_PATH['/']);
  const type = DETAIL_TYPES_BY_PATH[usePathname()] ?? lastType;
  if (type !== lastType) setLastType(type);
  return type;
}

/** A flexible display reports a hinge without thickness, which is drawn as a line. */
function Divider({ hinge: { x, y, width, height } }) {
  const styles = useStyles();
  const bounds = { left: x, top: y, width: Math.max(width, 1), height: Math.max(height, 1) };
  return <View style={[styles.divider, bounds]} />;
}

/**
 * Puts `children`, the navigation stack, on one side of a hinge and the route's detail on the
 * other. Folding changes only styles, so no screen is remounted.
 */
export function SplitView({ children }) {
  const hinge = useHinge();
  const routeDetailType = useRouteDetailType();
  const isSplit = !useIsFullWindowRequested() && hinge !== null;
  const detailType = isSplit ? routeDetailType : null;
  return (
    <>
      <Pane name={isSplit ? 'first' : 'full'}>
        <AdjacentDetailTypeContext value={detailType}>{children}</AdjacentDetailTypeContext>
      </Pane>
      <DetailPane type={detailType} />
      {isSplit && <Divider hinge={hinge} />}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  divider: { position: 'absolute', backgroundColor: colors.surfaceInset },
}));
