import { useTranslation } from 'react-i18next';
import { describeError } from '../../i18n/describeError.js';
import { getRecordState } from '../../lib/sync/backupState.js';
import { useRecordStatus, useSyncBlocker } from '../../state/sync/status.js';
import { STATE_APPEARANCE } from './stateAppearance.js';

/** Words a record's `status` as the `label` of a SyncLabel. Returns null without a status. */
export function useSyncLabel(status) {
  const { t } = useTranslation();
  const blocker = useSyncBlocker();
  if (!status) return null;
  const state = getRecordState(status, blocker);
  const reason = status.errorCode && describeError(t, { code: status.errorCode });
  return { ...STATE_APPEARANCE[state], text: t(`sync.record.${state}`, { reason }) };
}

export const isUnsynced = ({ syncState }) => syncState !== 'local' && syncState !== 'synced';

/** Returns the label of a record in a list, where only an unsynced one has a label. */
export function useRowSyncLabel(type, id) {
  const status = useRecordStatus(type, id);
  return useSyncLabel(status && isUnsynced(status) ? status : null);
}
