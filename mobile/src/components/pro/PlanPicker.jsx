import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { computeSavingPercent } from '../../lib/plans.js';
import { radii, spacing } from '../../theme/index.js';
import { Notice } from '../ui/Notice.jsx';
import { QueryNotice } from '../ui/QueryNotice.jsx';
import { Skeleton } from '../ui/Skeleton.jsx';
import { PlanCard } from './PlanCard.jsx';

/** The plans of `offerQuery`, or the reason why there are none. */
export function PlanPicker({ offerQuery, planId, onChange }) {
  const { t } = useTranslation();
  const plans = offerQuery.data?.plans;

  if (offerQuery.isLoading) {
    return (
      <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.plans}>
        <Skeleton width="47%" height={98} radius={radii.card} style={styles.skeleton} />
        <Skeleton width="47%" height={98} radius={radii.card} style={styles.skeleton} />
      </View>
    );
  }
  if (!plans) return <QueryNotice query={offerQuery} offlineMessage={t('pro.offline')} />;
  if (plans.length === 0) {
    return (
      <Notice
        icon="storefront-outline"
        title={t('pro.errors.notOnSale')}
        message={t('pro.notOnSaleHint')}
      />
    );
  }
  return (
    <View role="radiogroup" aria-label={t('pro.plan')} style={styles.plans}>
      {plans.map((plan) => (
        <PlanCard
          key={plan.id}
          plan={plan}
          savingPercent={computeSavingPercent(plan, plans)}
          isSelected={plan.id === planId}
          onPress={() => onChange(plan.id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  plans: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, marginTop: spacing.md },
  skeleton: { flexGrow: 1 },
});
