import { useTranslation } from 'react-i18next';
import { ImportSummary } from '../src/components/transfer/ImportSummary.jsx';
import { TransferOptions } from '../src/components/transfer/TransferOptions.jsx';
import { Screen } from '../src/components/ui/Screen.jsx';
import { ScreenHeader } from '../src/components/ui/ScreenHeader.jsx';
import { useImportPreview } from '../src/state/transfer/transferMutations.js';

export default function ImportExportScreen() {
  const { t } = useTranslation();
  const importPreview = useImportPreview();
  return (
    <Screen>
      <ScreenHeader title={t('transfer.title')} />
      {importPreview.data ? (
        <ImportSummary preview={importPreview.data} onClose={importPreview.reset} />
      ) : (
        <TransferOptions importPreview={importPreview} />
      )}
    </Screen>
  );
}
