import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useEarlyAccessFeatures } from '../../state/pro/offer.js';
import { useIsPro } from '../../state/session.js';
import { ListRow } from '../ui/ListRow.jsx';
import { RowCard } from '../ui/RowCard.jsx';

const FEATURE_LINKS = { teamSplit: { icon: 'people-outline', path: '/first-player' } };

/** Lists the features in early access. Each opens itself or, for a free user, the Paywall. */
export function EarlyAccessCard() {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const features = useEarlyAccessFeatures();
  const openFeature = (feature) =>
    router.navigate(isPro ? FEATURE_LINKS[feature].path : '/paywall?benefit=earlyAccess');

  return (
    <RowCard title={t('pro.benefits.earlyAccess.name')}>
      {features.map((feature) => (
        <ListRow
          key={feature}
          icon={FEATURE_LINKS[feature].icon}
          title={t(`pro.features.${feature}.name`)}
          subtitle={t(`pro.features.${feature}.description`)}
          value={isPro ? undefined : t('pro.withPro')}
          onPress={() => openFeature(feature)}
        />
      ))}
      {features.length === 0 && <ListRow icon="flask-outline" title={t('pro.noEarlyAccess')} />}
    </RowCard>
  );
}
