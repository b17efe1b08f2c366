import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme/index.js';

/**
 * A row that scrolls sideways from edge to edge of the screen.
 * @param {{ isInsideMargin?: boolean }} props True when the parent already has the screen margin.
 */
export function ChipRow({ isInsideMargin = false, children }) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.row, isInsideMargin && styles.fullBleed]}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  fullBleed: { marginHorizontal: -spacing.screen },
  content: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingVertical: spacing.xs },
});
