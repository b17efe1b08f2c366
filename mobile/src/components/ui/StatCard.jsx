import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/index.js';
import { Card } from './Card.jsx';
import { Text } from './Text.jsx';

/** @param {{ stats: { value: string, label: string }[] }} props */
export function StatCard({ stats, ...cardProps }) {
  return (
    <Card style={styles.card} {...cardProps}>
      {stats.map(({ value, label }) => (
        <View key={label} accessible style={styles.stat}>
          <Text variant="numeral">{value}</Text>
          <Text variant="caption" color="textSecondary" align="center">
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingHorizontal: spacing.sm },
  stat: { flexGrow: 1, alignItems: 'center', minWidth: '28%', maxWidth: '100%' },
});
