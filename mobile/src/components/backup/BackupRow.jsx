import { router } from 'expo-router';
import { useBackupSummary } from '../../state/sync/status.js';
import { Icon } from '../ui/Icon.jsx';
import { ListRow } from '../ui/ListRow.jsx';
import { useBackupStatus } from './useBackupStatus.js';

function StatusRow({ summary }) {
  const { icon, tone, title, details } = useBackupStatus(summary);
  return (
    <ListRow
      leading={<Icon name={icon} size={22} color={tone} />}
      title={title}
      subtitle={details}
      onPress={() => router.navigate('/backup')}
    />
  );
}

/** The backup's state on Profile. It is absent until an account owns this phone's records. */
export function BackupRow() {
  const { data: summary } = useBackupSummary();
  return summary?.ownerId ? <StatusRow summary={summary} /> : null;
}
