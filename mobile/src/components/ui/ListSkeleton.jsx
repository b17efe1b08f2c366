import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme/index.js';
import { Skeleton } from './Skeleton.jsx';

/** Stands for rows that have a thumbnail and two lines of text. */
export function ListSkeleton({ rowCount = 6, style }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.list, style]}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={52} height={52} radius={radii.thumbnail} />
          <View style={styles.lines}>
            <Skeleton width={index % 2 === 0 ? '62%' : '48%'} />
            <Skeleton width="34%" height={10} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    flexGrow: 1,
    flexShrink: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
    overflow: 'hidden',
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
