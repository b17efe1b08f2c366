import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { FirstPlayerPane } from './FirstPlayerPane.jsx';
import { GamePane } from './GamePane.jsx';
import { LibraryPane } from './LibraryPane.jsx';
import { Pane } from './Pane.jsx';
import { IsInDetailPaneContext, useHinge } from './paneContexts.js';
import { PlayPane } from './PlayPane.jsx';
import { SourcePane } from './SourcePane.jsx';

const COMPONENTS_BY_TYPE = {
  source: SourcePane,
  firstPlayer: FirstPlayerPane,
  play: PlayPane,
  game: GamePane,
  library: LibraryPane,
};

/** The second pane. A null `type` hides it, and its last content keeps its state and its sheets. */
export function DetailPane({ type }) {
  const isBelowHinge = useHinge()?.orientation === 'horizontal';
  const [hasFocus, setHasFocus] = useState(false);
  // The keyboard fills the lower half, so the pane takes the upper half while it is typed in.
  const isRaised = useKeyboardState((keyboard) => keyboard.isVisible) && hasFocus && isBelowHinge;
  const [mountedType, setMountedType] = useState(type);
  if (type !== null && type !== mountedType) setMountedType(type);
  if (mountedType === null) return null;

  const Content = COMPONENTS_BY_TYPE[mountedType];
  return (
    <Pane
      testID="detail-pane"
      name={isRaised ? 'first' : 'second'}
      onFocus={() => setHasFocus(true)}
      onBlur={() => setHasFocus(false)}
      style={type === null && styles.hidden}
    >
      <IsInDetailPaneContext value>
        <Content />
      </IsInDetailPaneContext>
    </Pane>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
});
