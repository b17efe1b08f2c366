/**
 * @typedef {{ userId: string, isPro: boolean, proExpiresAt?: string }} Entitlement
 *
 * @typedef {object} Billing
 * @property {() => Promise<Entitlement>} getEntitlement
 * @property {(plan: 'monthly' | 'yearly') => Promise<'paid' | 'cancelled'>} purchase
 *   Grants nothing itself: the entitlement follows once the server learns of the payment.
 * @property {() => Promise<Entitlement>} restore
 */

const RETURN_URL = 'quibble://paywall';

/**
 * Creates the Billing that sells Pro on the operator's checkout page.
 * `purchase` rejects with the code `signInRequired` for an anonymous user.
 * @returns {Billing}
 */
export function createBilling({ api, links }) {
  async function getEntitlement() {
    const { id, isPro, proExpiresAt } = await api.getCurrentUser();
    return { userId: id, isPro, proExpiresAt };
  }

  async function purchase(plan) {
    const { url } = await api.createCheckout({ body: { plan } });
    const returnedUrl = await links.openWebSession(url, RETURN_URL);
    const isPaid = returnedUrl && new URL(returnedUrl).searchParams.get('checkout') === 'paid';
    return isPaid ? 'paid' : 'cancelled';
  }

  // A purchase belongs to the account, so the server already has all there is to restore.
  return { getEntitlement, purchase, restore: getEntitlement };
}
