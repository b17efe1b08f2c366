import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { useRecordStatus } from '../../state/sync/status.js';
import { Icon } from '../ui/Icon.jsx';
import { ListRow } from '../ui/ListRow.jsx';
import { RowCard } from '../ui/RowCard.jsx';
import { SyncLabel } from './SyncLabel.jsx';
import { isUnsynced, useSyncLabel } from './useSyncLabel.js';

/** A play's backup state on its page. An unsynced one leads to the Backup screen. */
export function PlaySyncStatus({ playId }) {
  const status = useRecordStatus('play', playId);
  const label = useSyncLabel(status);
  if (!status || !isUnsynced(status)) return <SyncLabel label={label} style={styles.centered} />;
  return (
    <RowCard>
      <ListRow
        leading={<Icon name={label.icon} size={22} color={label.tone} />}
        title={label.text}
        onPress={() => router.navigate('/backup')}
      />
    </RowCard>
  );
}

const styles = StyleSheet.create({
  centered: { justifyContent: 'center' },
});
