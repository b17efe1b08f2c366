import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters.js';
import { joinDetails } from '../../lib/text.js';
import { countRecords } from '../../lib/transfer/importPlan.js';
import { useCommitImport } from '../../state/transfer/transferMutations.js';
import { useOpenLog } from '../plays/useOpenLog.js';
import { Button } from '../ui/Button.jsx';
import { Intro } from '../ui/Intro.jsx';
import { Notice } from '../ui/Notice.jsx';
import { ScrollBody } from '../ui/ScrollBody.jsx';
import { StatCard } from '../ui/StatCard.jsx';
import { useAnnouncement } from '../ui/useAnnouncement.js';
import { ImportErrorNotice } from './ImportErrorNotice.jsx';
import { SkippedRecords } from './SkippedRecords.jsx';
import { TransferProgress } from './TransferProgress.jsx';

function PlanCounts({ plan }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { plays, players, collection, wishlist, questions } = plan;
  const photos = useMemo(() => plays.flatMap((play) => play.photoIds), [plays]);
  const stats = Object.entries({ plays, players, photos, collection, wishlist, questions })
    .filter(([, records]) => records.length > 0)
    .map(([listName, { length: count }]) => ({
      value: formatNumber(count),
      label: t(`transfer.countLabel.${listName}`, { count }),
    }));
  return stats.length > 0 && <StatCard stats={stats} />;
}

/** Shows what a picked file would add, imports it on request, and then shows what it added. */
export function ImportSummary({ preview, onClose }) {
  const { t } = useTranslation();
  const openLog = useOpenLog();
  const commitImport = useCommitImport();
  const { fileName, isBackup, dataset, plan, skipped } = preview;
  const newCount = countRecords(plan);
  const duplicateCount = countRecords(dataset) - newCount;
  const previewTitle = newCount > 0 ? t('transfer.import.ready') : t('transfer.import.nothingNew');
  const title = commitImport.isSuccess ? t('transfer.import.finished') : previewTitle;
  useAnnouncement(title);

  function renderActions() {
    if (commitImport.isPending) {
      const { progress } = commitImport;
      return <TransferProgress label={t('transfer.import.saving')} progress={progress} />;
    }
    if (commitImport.isSuccess) {
      return <Button label={t('plays.openLog')} onPress={() => openLog()} />;
    }
    if (newCount === 0) return <Button label={t('common.done')} onPress={onClose} />;
    return (
      <>
        <Button label={t('transfer.import.confirm')} onPress={() => commitImport.mutate(preview)} />
        <Button variant="plain" label={t('common.cancel')} onPress={onClose} />
      </>
    );
  }

  return (
    <ScrollBody footer={renderActions()}>
      <ImportErrorNotice error={commitImport.error} />
      <Intro
        icon={commitImport.isSuccess ? 'checkmark-circle' : 'document-text'}
        title={title}
        message={joinDetails([
          isBackup ? t('transfer.source.backup') : t('transfer.source.bgStats'),
          fileName,
        ])}
      />
      <PlanCounts plan={plan} />
      {duplicateCount > 0 && (
        <Notice
          icon="checkmark-done"
          tone="success"
          title={t('transfer.duplicates.title', { count: duplicateCount })}
          message={t('transfer.duplicates.message')}
        />
      )}
      <SkippedRecords records={skipped} />
    </ScrollBody>
  );
}
