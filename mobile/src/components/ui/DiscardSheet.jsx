import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet.jsx';

/** Asks before a form's unsaved edits are lost. */
export function DiscardSheet(sheetProps) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      isDestructive
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      {...sheetProps}
    />
  );
}
