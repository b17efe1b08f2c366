import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/index.js';
import { Button } from './Button.jsx';
import { Sheet } from './Sheet.jsx';
import { Text } from './Text.jsx';

/** Asks before an action. `onConfirm` closes the sheet itself, so a failure can keep it open. */
export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  onConfirm,
  onClose,
  children,
  ...sheetProps
}) {
  const { t } = useTranslation();
  return (
    <Sheet onClose={onClose} {...sheetProps}>
      <Text color="textSecondary">{message}</Text>
      {children}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isLoading}
        onPress={() => onConfirm()}
        style={styles.confirm}
      />
      <Button label={cancelLabel ?? t('common.cancel')} variant="plain" onPress={() => onClose()} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  confirm: { marginTop: spacing.sm, marginBottom: -spacing.xs },
});
