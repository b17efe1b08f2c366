import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/index.js';
import { Card } from '../ui/Card.jsx';
import { Text } from '../ui/Text.jsx';

/** @param {{ summary: string }} props Says in words what the chart shows. */
export function ChartCard({ title, summary, children }) {
  return (
    <Card style={styles.card}>
      <View>
        <Text role="heading" variant="sectionTitle">
          {title}
        </Text>
        <Text variant="detail" color="textSecondary">
          {summary}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
