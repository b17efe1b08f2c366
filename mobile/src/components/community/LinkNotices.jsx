import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useBackupSummary } from '../../state/sync/status.js';
import { Notice } from '../ui/Notice.jsx';

/** Explains whatever keeps the two sides of a linked `account` apart, and what to do about it. */
export function LinkNotices({ account, onEnterPassword }) {
  const { t } = useTranslation();
  const conflictCount = useBackupSummary().data?.conflictCount;
  const { status, canUpload, missingCount, progress, lastSyncAt } = account;
  const passwordAction = { label: t('community.password.action'), onPress: onEnterPassword };
  return (
    <>
      {progress && !lastSyncAt && (
        <Notice
          icon="hourglass-outline"
          title={t('community.firstImport.title')}
          message={t('community.firstImport.message')}
        />
      )}
      {status === 'authFailed' && (
        <Notice
          icon="lock-closed-outline"
          tone="danger"
          title={t('community.authFailed.title')}
          message={t('community.authFailed.message')}
          action={passwordAction}
        />
      )}
      {status === 'unreachable' && (
        <Notice
          icon="time-outline"
          title={t('community.unreachable.title')}
          message={t('community.unreachable.message')}
        />
      )}
      {conflictCount > 0 && (
        <Notice
          icon="git-compare-outline"
          tone="warning"
          title={t('community.conflicts.title', { count: conflictCount })}
          message={t('community.conflicts.message')}
          action={{
            label: t('community.conflicts.action'),
            onPress: () => router.navigate('/backup'),
          }}
        />
      )}
      {missingCount > 0 && !account.reviews.some((review) => review.kind === 'removal') && (
        <Notice
          icon="search-outline"
          title={t('community.missing.title', { count: missingCount })}
          message={t('community.missing.message')}
        />
      )}
      {!canUpload && (
        <Notice
          icon="download-outline"
          tone="primary"
          title={t('community.importOnlyTitle')}
          message={t('community.modeMessage.importOnly')}
          action={passwordAction}
        />
      )}
    </>
  );
}
