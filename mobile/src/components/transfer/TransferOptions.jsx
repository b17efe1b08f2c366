import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { exportBackup, exportPlaysCsv } from '../../state/transfer/exportFiles.js';
import { useExport } from '../../state/transfer/transferMutations.js';
import { spacing } from '../../theme/index.js';
import { Button } from '../ui/Button.jsx';
import { Icon } from '../ui/Icon.jsx';
import { ListRow } from '../ui/ListRow.jsx';
import { RowCard } from '../ui/RowCard.jsx';
import { ScrollBody } from '../ui/ScrollBody.jsx';
import { ImportErrorNotice } from './ImportErrorNotice.jsx';
import { TransferProgress } from './TransferProgress.jsx';

/** @param {{ importPreview: object }} props The mutation of useImportPreview. */
export function TransferOptions({ importPreview }) {
  const { t } = useTranslation();
  const exportMutation = useExport();
  const isBusy = importPreview.isPending || exportMutation.isPending;
  const shareIcon = <Icon name="share-outline" color="textSecondary" />;

  return (
    <ScrollBody>
      <ImportErrorNotice error={importPreview.error} />
      <RowCard title={t('transfer.import.title')}>
        <ListRow
          icon="stats-chart-outline"
          title={t('transfer.source.bgStats')}
          subtitle={t('transfer.import.bgStatsHint')}
        />
        <ListRow
          icon="archive-outline"
          title={t('transfer.source.backup')}
          subtitle={t('transfer.import.backupHint')}
        />
        {importPreview.isPending ? (
          <TransferProgress
            label={t('transfer.import.reading')}
            progress={importPreview.progress}
          />
        ) : (
          <Button
            icon="folder-open-outline"
            label={t('transfer.import.chooseFile')}
            disabled={isBusy}
            onPress={() => importPreview.mutate()}
            style={styles.chooseFile}
          />
        )}
      </RowCard>

      <RowCard title={t('transfer.export.title')}>
        <ListRow
          icon="archive-outline"
          title={t('transfer.export.backup')}
          subtitle={t('transfer.export.backupHint')}
          trailing={shareIcon}
          disabled={isBusy}
          onPress={() => exportMutation.mutate(exportBackup)}
        />
        <ListRow
          icon="grid-outline"
          title={t('transfer.export.csv')}
          subtitle={t('transfer.export.csvHint')}
          trailing={shareIcon}
          disabled={isBusy}
          onPress={() => exportMutation.mutate(exportPlaysCsv)}
        />
        {exportMutation.isPending && (
          <TransferProgress
            label={t('transfer.export.writing')}
            progress={exportMutation.progress}
          />
        )}
      </RowCard>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  chooseFile: { marginTop: spacing.sm, marginBottom: spacing.md },
});
