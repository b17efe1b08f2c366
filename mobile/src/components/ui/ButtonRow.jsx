import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/index.js';

/** Buttons that share one line, and take a line each when their labels do not fit. */
export function ButtonRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
