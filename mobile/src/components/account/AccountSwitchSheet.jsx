import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../ui/ConfirmSheet.jsx';

/** Asks before a sign-in discards changes that the phone's previous account has not backed up. */
export function AccountSwitchSheet({ pendingSwitch, ...sheetProps }) {
  const { t } = useTranslation();
  if (!pendingSwitch) return null;

  const { owner, unsentCount } = pendingSwitch;
  return (
    <ConfirmSheet
      isOpen
      isDestructive
      title={t('account.switch.title')}
      subtitle={owner.email ?? t('account.appleAccount')}
      message={t('account.switch.message', { count: unsentCount })}
      confirmLabel={t('account.switch.confirm')}
      {...sheetProps}
    />
  );
}
