import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/index.js';
import { Card } from '../ui/Card.jsx';
import { RecordHeading } from './RecordHeading.jsx';
import { RecordSection } from './RecordSection.jsx';
import { SyncLabel } from './SyncLabel.jsx';
import { useSyncLabel } from './useSyncLabel.js';

function PendingRow({ record }) {
  const label = useSyncLabel(record);
  const isStoredPlay = record.type === 'play' && record.localData !== null;
  return (
    <Card
      onPress={isStoredPlay ? () => router.navigate(`/play/${record.id}`) : undefined}
      style={styles.row}
    >
      <RecordHeading record={record}>
        <SyncLabel label={label} />
      </RecordHeading>
    </Card>
  );
}

/** The first `records` of the `totalCount` that are not backed up yet, each with its reason. */
export function PendingRecords({ records, totalCount }) {
  const { t } = useTranslation();
  return (
    <RecordSection
      title={t('sync.pendingTitle')}
      records={records}
      totalCount={totalCount}
      renderRecord={(record) => <PendingRow record={record} />}
    />
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.md },
});
