import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/index.js';
import { Icon } from '../ui/Icon.jsx';
import { Text } from '../ui/Text.jsx';

/** One line with a record's backup state. `label` comes from useSyncLabel, and may be null. */
export function SyncLabel({ label, style }) {
  if (!label) return null;
  return (
    <View style={[styles.line, style]}>
      <Icon name={label.icon} size={15} color={label.tone} />
      <Text variant="caption" color={label.tone} style={styles.text}>
        {label.text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.xs, marginTop: 2 },
  text: { flexShrink: 1 },
});
