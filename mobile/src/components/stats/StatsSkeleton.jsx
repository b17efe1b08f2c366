import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme/index.js';
import { Skeleton } from '../ui/Skeleton.jsx';

const CARD_HEIGHTS = [80, 240, 340];

export function StatsSkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.cards}>
      {CARD_HEIGHTS.map((height) => (
        <Skeleton key={height} width="100%" height={height} radius={radii.card} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.screen, overflow: 'hidden' },
});
