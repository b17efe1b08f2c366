import { useTranslation } from 'react-i18next';
import { useDeleteAccount } from '../../state/account/signOut.js';
import { useIsPro } from '../../state/session.js';
import { ConfirmSheet } from '../ui/ConfirmSheet.jsx';
import { ListRow } from '../ui/ListRow.jsx';
import { Notice } from '../ui/Notice.jsx';
import { useSheet } from '../ui/useSheet.js';

export function DeleteAccountRow() {
  const { t } = useTranslation();
  const sheet = useSheet();
  const isPro = useIsPro();
  const deleteAccount = useDeleteAccount();

  return (
    <>
      <ListRow
        isDestructive
        icon="trash-outline"
        title={t('account.deletion.action')}
        onPress={sheet.open}
      />
      <ConfirmSheet
        isDestructive
        title={t('account.deletion.title')}
        message={t('account.deletion.message')}
        confirmLabel={t('account.deletion.confirm')}
        isLoading={deleteAccount.isPending}
        onConfirm={deleteAccount.mutate}
        {...sheet.props}
      >
        {isPro && (
          <Notice
            icon="warning-outline"
            tone="warning"
            title={t('account.deletion.proTitle')}
            message={t('account.deletion.proMessage')}
          />
        )}
      </ConfirmSheet>
    </>
  );
}
