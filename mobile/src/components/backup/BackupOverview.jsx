import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../i18n/describeError.js';
import { useIsSyncing, useSyncError, useSyncNow } from '../../state/sync/status.js';
import { Button } from '../ui/Button.jsx';
import { EmptyState } from '../ui/EmptyState.jsx';
import { Notice } from '../ui/Notice.jsx';
import { ScrollBody } from '../ui/ScrollBody.jsx';
import { Text } from '../ui/Text.jsx';
import { ConflictCard } from './ConflictCard.jsx';
import { PendingRecords } from './PendingRecords.jsx';
import { useBackupStatus } from './useBackupStatus.js';

/** The backup's state, then the conflicts to settle and the records that are still to be sent. */
export function BackupOverview({ summary, conflicts, pendingRecords }) {
  const { t } = useTranslation();
  const { state, icon, tone, title, details } = useBackupStatus(summary);
  const error = useSyncError();
  const isSyncing = useIsSyncing();
  const syncNow = useSyncNow();

  const message = t(`sync.advice.${state}`, {
    reason: error && describeError(t, error),
  });
  const action =
    state === 'signedOut'
      ? { label: t('sync.signIn'), onPress: () => router.navigate('/sign-in') }
      : { label: t('sync.backUpNow'), isLoading: isSyncing, onPress: () => syncNow.mutate() };

  if (state === 'synced') {
    return (
      <EmptyState icon="cloud-done" title={title} message={message} action={action}>
        <Text variant="caption" color="textSecondary" align="center">
          {details}
        </Text>
      </EmptyState>
    );
  }
  return (
    <ScrollBody
      footer={<Button variant={state === 'conflict' ? 'outline' : 'primary'} {...action} />}
    >
      <Notice icon={icon} tone={tone} title={title} message={message}>
        <Text variant="caption" color="textSecondary">
          {details}
        </Text>
      </Notice>
      {conflicts.map((conflict) => (
        <ConflictCard key={`${conflict.version} ${conflict.source}`} conflict={conflict} />
      ))}
      {pendingRecords.length > 0 && (
        <PendingRecords
          records={pendingRecords}
          totalCount={summary.unsentCount - summary.conflictCount}
        />
      )}
    </ScrollBody>
  );
}
