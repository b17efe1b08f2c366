import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../ui/ConfirmSheet.jsx';

/** Asks before any navigation closes a screen that has unsaved edits. */
export function DiscardGuard({ hasUnsavedEdits }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(hasUnsavedEdits, ({ data }) => setBlockedAction(data.action));

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      isDestructive
      title={t('plays.discard.title')}
      message={t('plays.discard.message')}
      confirmLabel={t('plays.discard.confirm')}
      cancelLabel={t('plays.discard.cancel')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
