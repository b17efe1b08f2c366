import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme/index.js';
import { ProgressBar } from '../ui/ProgressBar.jsx';
import { Text } from '../ui/Text.jsx';

/** Takes the place of a button while its task runs. */
export function TransferProgress({ label, progress }) {
  return (
    <View style={styles.progress}>
      <Text aria-live="polite" variant="label" color="textSecondary">
        {label}
      </Text>
      <ProgressBar label={label} progress={progress} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { justifyContent: 'center', gap: spacing.sm, minHeight: sizes.button },
});
