import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme/index.js';
import { ListSkeleton } from '../ui/ListSkeleton.jsx';
import { Skeleton } from '../ui/Skeleton.jsx';

export function RankingSkeleton() {
  return (
    <>
      <View style={styles.header}>
        <Skeleton width="42%" height={22} />
        <Skeleton height={148} radius={radii.card} />
      </View>
      <ListSkeleton />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
});
