import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/index.js';
import { FieldError } from '../ui/FieldError.jsx';
import { Text } from '../ui/Text.jsx';

/** The controls of one field, with its label above and its error beneath. */
export function FieldGroup({ label, detail, error, children }) {
  return (
    <View style={styles.group}>
      {Boolean(label) && (
        <View style={styles.header}>
          <Text role="heading" variant="label" color="textSecondary">
            {label}
          </Text>
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        </View>
      )}
      {children}
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
