import { useTranslation } from 'react-i18next';
import { useFinalBackup, useSignOut } from '../../state/account/signOut.js';
import { ConfirmSheet } from '../ui/ConfirmSheet.jsx';
import { ListRow } from '../ui/ListRow.jsx';
import { Notice } from '../ui/Notice.jsx';
import { useSheet } from '../ui/useSheet.js';

/** Backs up first, and says how many changes a sign-out would still discard. */
export function SignOutRow() {
  const { t } = useTranslation();
  const sheet = useSheet();
  const backup = useFinalBackup();
  const signOut = useSignOut();
  const hasUnsentChanges = backup.data > 0;
  const confirmKey = hasUnsentChanges ? 'account.signOut.discard' : 'account.signOut.action';

  function openSheet() {
    backup.mutate(undefined, { onError: sheet.close });
    sheet.open();
  }

  return (
    <>
      <ListRow icon="log-out-outline" title={t('account.signOut.action')} onPress={openSheet} />
      <ConfirmSheet
        title={t('account.signOut.title')}
        message={t('account.signOut.message')}
        confirmLabel={t(backup.isSuccess ? confirmKey : 'account.signOut.backingUp')}
        isDestructive={hasUnsentChanges}
        isLoading={!backup.isSuccess || signOut.isPending}
        onConfirm={signOut.mutate}
        {...sheet.props}
      >
        {hasUnsentChanges && (
          <Notice
            icon="warning-outline"
            tone="warning"
            title={t('account.signOut.unsent', { count: backup.data })}
            message={t('account.signOut.unsentHint')}
          />
        )}
        {backup.data === 0 && (
          <Notice icon="cloud-done-outline" tone="success" title={t('account.signOut.backedUp')} />
        )}
      </ConfirmSheet>
    </>
  );
}
