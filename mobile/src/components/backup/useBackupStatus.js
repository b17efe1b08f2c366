import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters.js';
import { getBackupState } from '../../lib/sync/backupState.js';
import { joinDetails } from '../../lib/text.js';
import { useIsSyncing, useSyncBlocker } from '../../state/sync/status.js';
import { STATE_APPEARANCE } from './stateAppearance.js';

/** Words the backup's `summary`: its `state`, `icon`, `tone`, `title` and `details`. */
export function useBackupStatus(summary) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isSyncing = useIsSyncing();
  const state = getBackupState(summary, useSyncBlocker());
  const { unsentCount, downloadCount, lastSyncAt } = summary;
  const isInProgress = isSyncing && (state === 'pendingUpload' || !lastSyncAt);
  return {
    ...STATE_APPEARANCE[isInProgress ? 'pendingUpload' : state],
    state,
    title: isInProgress ? t('sync.inProgress') : t(`sync.state.${state}`),
    details: joinDetails([
      unsentCount > 0 && t('sync.unsentCount', { count: unsentCount }),
      downloadCount > 0 && t('sync.downloadCount', { count: downloadCount }),
      lastSyncAt
        ? t('sync.lastBackup', { time: formatDate(lastSyncAt, 'dateTime') })
        : t('sync.noBackup'),
    ]),
  };
}
