import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/index.js';
import { Card } from './Card.jsx';
import { Text } from './Text.jsx';

/** A card of ListRow children, under an optional `title`. */
export function RowCard({ title, children }) {
  return (
    <View style={styles.section}>
      {Boolean(title) && (
        <Text role="heading" variant="label" color="textSecondary" style={styles.title}>
          {title}
        </Text>
      )}
      <Card style={styles.card}>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  title: { marginTop: spacing.xs },
  card: { paddingVertical: spacing.xs },
});
