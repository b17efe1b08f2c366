import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../../theme/index.js';
import { Skeleton } from '../ui/Skeleton.jsx';
import { HERO_COVER_SIZE } from './GameHero.jsx';

export function GamePageSkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.page}>
      <Skeleton width={HERO_COVER_SIZE} height={HERO_COVER_SIZE} radius={radii.card} />
      <Skeleton width="56%" height={26} />
      <Skeleton width="44%" height={12} />
      <Skeleton height={sizes.button} radius={radii.pill} />
      <Skeleton height={80} radius={radii.card} />
      <Skeleton />
      <Skeleton />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { alignItems: 'center', gap: spacing.lg, paddingHorizontal: spacing.screen },
});
