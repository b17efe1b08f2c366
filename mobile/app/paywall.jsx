import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { resolveBenefit } from '../src/components/pro/benefits.js';
import { PaywallFrame } from '../src/components/pro/PaywallFrame.jsx';
import { ProOffer } from '../src/components/pro/ProOffer.jsx';
import { ProSummary } from '../src/components/pro/ProSummary.jsx';
import { useCheckout } from '../src/state/pro/entitlement.js';
import { useIsPro } from '../src/state/session.js';

export default function PaywallScreen() {
  // On Android, the link back from the checkout page replaces the route's parameters.
  const [leadBenefit] = useState(resolveBenefit(useLocalSearchParams().benefit));
  const isPro = useIsPro();
  const checkout = useCheckout({ onSignInRequired: () => router.navigate('/sign-in?reason=pro') });

  return (
    <PaywallFrame checkout={isPro ? null : checkout}>
      {isPro ? (
        <ProSummary isNew={checkout.isPurchasing || Boolean(checkout.outcome)} />
      ) : (
        <ProOffer leadBenefit={leadBenefit} checkout={checkout} />
      )}
    </PaywallFrame>
  );
}
