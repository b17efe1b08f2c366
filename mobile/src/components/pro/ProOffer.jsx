import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters.js';
import { countRemainingQuestions, getQuotaResetTime } from '../../lib/entitlement.js';
import { useProOffer } from '../../state/pro/offer.js';
import { useServices } from '../../state/runtime.js';
import { useUser } from '../../state/session.js';
import { Button } from '../ui/Button.jsx';
import { ScrollBody } from '../ui/ScrollBody.jsx';
import { useIsNarrow } from '../ui/useIsNarrow.js';
import { BenefitGrid } from './BenefitGrid.jsx';
import { BENEFIT_ICONS, BENEFITS } from './benefits.js';
import { CheckoutStatus } from './CheckoutStatus.jsx';
import { PlanPicker } from './PlanPicker.jsx';
import { ProHero } from './ProHero.jsx';

/** Describes `benefit`, or tells a user who came for questions and has none left when they return. */
function useLeadMessage(benefit) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { clock } = useServices();
  const user = useUser();

  if (benefit === 'questions' && user && countRemainingQuestions(user, clock.now()) === 0) {
    return t('pro.outOfQuestions', { time: formatDate(getQuotaResetTime(user), 'weekdayTime') });
  }
  return t(`pro.benefits.${benefit}.description`);
}

/** The Paywall of a free user. */
export function ProOffer({ leadBenefit, checkout }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const leadMessage = useLeadMessage(leadBenefit);
  const offerQuery = useProOffer();
  const [planId, setPlanId] = useState('yearly');
  const plan = offerQuery.data?.plans.find(({ id }) => id === planId);
  const isAwaitingPayment = checkout.outcome === 'paid';

  // Where the benefits fill the screen they follow the plans, so that both prices stay in view.
  const isNarrow = useIsNarrow();
  const benefitGrid = (
    <BenefitGrid benefits={BENEFITS.filter((benefit) => benefit !== leadBenefit)} />
  );

  const footer = (
    <>
      <CheckoutStatus checkout={checkout} />
      {isAwaitingPayment && <Button variant="outline" label={t('pro.confirming')} isLoading />}
      {plan && !isAwaitingPayment && (
        <Button
          label={t(`pro.plans.${plan.id}.action`, {
            price: formatPrice(plan.price, plan.currency),
          })}
          isLoading={checkout.isPurchasing}
          onPress={() => checkout.startPurchase(plan.id)}
        />
      )}
    </>
  );

  return (
    <ScrollBody footer={footer}>
      <ProHero
        icon={BENEFIT_ICONS[leadBenefit]}
        title={t(`pro.benefits.${leadBenefit}.headline`)}
        message={leadMessage}
      />
      {!isNarrow && benefitGrid}
      <PlanPicker offerQuery={offerQuery} planId={planId} onChange={setPlanId} />
      {isNarrow && benefitGrid}
    </ScrollBody>
  );
}
