import { StyleSheet, View } from 'react-native';
import { shadows, sizes, spacing } from '../../theme/index.js';
import { Button } from './Button.jsx';

/** The primary action of a list screen. It overlaps the bottom of the list that precedes it. */
export function FloatingButton(buttonProps) {
  return (
    <View style={styles.anchor}>
      <Button style={styles.button} {...buttonProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    alignItems: 'flex-end',
    marginTop: -(sizes.button + spacing.md),
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.md,
    pointerEvents: 'box-none',
  },
  button: { boxShadow: shadows.floating },
});
