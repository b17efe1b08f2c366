import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme/index.js';
import { useIsPaneWide } from '../panes/paneContexts.js';
import { Button } from './Button.jsx';
import { Intro } from './Intro.jsx';

/**
 * Fills the space of missing content and names the next step.
 * @param {{ action?: object }} props `action` holds the props of its Button.
 */
export function EmptyState({ icon, title, message, action, children }) {
  // A short pane has room for the illustration or the action, not for both.
  const hasIllustration = !useIsPaneWide() || !action;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <Intro icon={hasIllustration && icon} title={title} message={message} />
      {action && <Button style={styles.action} {...action} />}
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
  action: { minWidth: 168 },
});
