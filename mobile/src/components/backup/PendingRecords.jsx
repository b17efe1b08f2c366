import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/index.js';
import { Card } from '../ui/Card.jsx';
import { SectionHeader } from '../ui/SectionHeader.jsx';
import { Text } from '../ui/Text.jsx';
import { RecordHeading } from './RecordHeading.jsx';
import { SyncLabel } from './SyncLabel.jsx';
import { useSyncLabel } from './useSyncLabel.js';

function PendingRow({ record }) {
  const label = useSyncLabel(record);
  const isStoredPlay = record.type === 'play' && record.localData !== null;
  return (
    <Card
      onPress={isStoredPlay ? () => router.push(`/play/${record.id}`) : undefined}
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
  const unlistedCount = totalCount - records.length;
  return (
    <View style={styles.section}>
      <SectionHeader title={t('sync.pendingTitle')} />
      {records.map((record) => (
        <PendingRow key={`${record.type} ${record.id}`} record={record} />
      ))}
      {unlistedCount > 0 && (
        <Text variant="detail" color="textSecondary" align="center">
          {t('sync.unlistedCount', { count: unlistedCount })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginTop: spacing.sm },
  row: { padding: spacing.md },
});
