import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { PaneLayoutContext, PaneNameContext, useHinge, usePane } from './paneContexts.js';

/**
 * Gives `children` the geometry and the safe-area insets of a pane, without positioning them.
 * @param {{ name: 'full' | 'first' | 'second' }} props
 */
export function PaneScope({ name, children }) {
  const { insets } = useContext(PaneLayoutContext).panes[name];
  return (
    <PaneNameContext value={name}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    </PaneNameContext>
  );
}

/** Returns the style that places a child of a window-sized view on the caller's pane. */
export function usePaneStyle() {
  const { x, y, width, height } = usePane();
  const hinge = useHinge();
  return hinge ? { position: 'absolute', left: x, top: y, width, height } : StyleSheet.absoluteFill;
}

/**
 * Covers the caller's pane and clips its children to it. Its parent must fill the window.
 * @param {{ isOverlay?: boolean }} props Lets a touch that misses the children pass through.
 */
export function PaneView({ isOverlay = false, style, ...viewProps }) {
  return (
    <View
      collapsable={false}
      style={[usePaneStyle(), styles.pane, isOverlay && styles.overlay, style]}
      {...viewProps}
    />
  );
}

/** A PaneView in its own PaneScope. */
export function Pane({ name, ...viewProps }) {
  return (
    <PaneScope name={name}>
      <PaneView {...viewProps} />
    </PaneScope>
  );
}

const styles = StyleSheet.create({
  pane: { overflow: 'hidden' },
  overlay: { pointerEvents: 'box-none' },
});
