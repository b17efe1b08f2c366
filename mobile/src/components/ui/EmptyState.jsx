import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme/index.js';
import { useIsPaneWide } from '../panes/paneContexts.js';
import { Button } from './Button.jsx';
import { Illustration } from './Illustration.jsx';
import { Text } from './Text.jsx';

/**
 * Fills the space of missing content and names the next step.
 * @param {{ action?: object }} props `action` holds the props of its Button.
 */
export function EmptyState({ icon, title, message, action, children }) {
  // A short pane has room for the illustration or the action, not for both.
  const hasIllustration = !useIsPaneWide() || !action;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {hasIllustration && <Illustration icon={icon} />}
      <Text role="heading" variant="sectionTitle" align="center" style={styles.spaced}>
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
      {action && <Button style={styles.spaced} {...action} />}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.screen,
  },
  spaced: { maxWidth: '100%', marginTop: spacing.md },
  message: { width: '100%', maxWidth: 320 },
});
