import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/index.js';
import { Text } from './Text.jsx';

export function SectionHeader({ title, detail, style }) {
  return (
    <View style={[styles.header, style]}>
      <Text role="heading" variant="sectionTitle" style={styles.title}>
        {title}
      </Text>
      {Boolean(detail) && (
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  title: { flexShrink: 1 },
});
