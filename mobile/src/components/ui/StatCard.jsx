import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/index.js';
import { Card } from './Card.jsx';
import { Text } from './Text.jsx';
import { useIsLargeText } from './useIsLargeText.js';

const COLUMN_COUNT = 3;

/** @param {{ stats: { value: string, label: string }[] }} props */
export function StatCard({ stats, ...cardProps }) {
  const isLargeText = useIsLargeText();
  const hasSeveralLines = isLargeText || stats.length > COLUMN_COUNT;
  return (
    <Card style={[styles.card, hasSeveralLines && styles.wrapping]} {...cardProps}>
      {stats.map(({ value, label }) => (
        <View key={label} accessible style={isLargeText ? styles.row : styles.column}>
          <Text variant="numeral" align="center">
            {value}
          </Text>
          <Text
            variant="caption"
            color="textSecondary"
            style={isLargeText ? styles.rowLabel : styles.columnLabel}
          >
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.sm },
  wrapping: { flexWrap: 'wrap' },
  column: { flexGrow: 1, flexShrink: 1, minWidth: '28%' },
  columnLabel: { textAlign: 'center' },
  row: {
    flexDirection: 'row-reverse',
    alignItems: 'center',
    gap: spacing.sm,
    width: '100%',
    paddingHorizontal: spacing.sm,
  },
  rowLabel: { flex: 1 },
});
