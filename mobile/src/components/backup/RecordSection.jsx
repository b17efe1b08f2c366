import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/index.js';
import { SectionHeader } from '../ui/SectionHeader.jsx';
import { Text } from '../ui/Text.jsx';

/** Lists the first `records` of `totalCount` under `title`, and counts the others. */
export function RecordSection({ title, records, totalCount, renderRecord, gap = spacing.md }) {
  const { t } = useTranslation();
  const unlistedCount = totalCount - records.length;
  return (
    <View style={[styles.section, { gap }]}>
      <SectionHeader title={title} />
      {records.map((record) => (
        <Fragment key={`${record.type} ${record.id}`}>{renderRecord(record)}</Fragment>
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
  section: { marginTop: spacing.sm },
});
