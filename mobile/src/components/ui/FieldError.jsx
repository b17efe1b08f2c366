import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/index.js';
import { Icon } from './Icon.jsx';
import { Text } from './Text.jsx';
import { useAnnouncement } from './useAnnouncement.js';

/** Shows and announces `message` under a field, or nothing when it is empty. */
export function FieldError({ message }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View accessible role="alert" style={styles.error}>
      <Icon name="alert-circle" size={16} color="danger" />
      <Text variant="caption" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: spacing.xs },
  message: { flex: 1 },
});
