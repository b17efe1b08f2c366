import { addMonths } from 'date-fns/addMonths';
import { createResponseError, throwNetworkError } from '../src/api/ApiError.js';
import { MONTH_COUNTS } from '../src/lib/plans.js';
import { createBilling } from '../src/services/billing.js';

/**
 * Creates a Billing that takes no payment and needs no sign-in: it switches Pro on the dev server.
 * Its additional `setPro(isPro)` also switches Pro off.
 */
export function createFakeBilling({ api, links }) {
  async function setPro(isPro, expiresAt) {
    const response = await fetch(api.resolveUrl('/dev/pro'), {
      method: 'PUT',
      headers: { ...(await api.getAuthHeaders()), 'Content-Type': 'application/json' },
      body: JSON.stringify({ isPro, expiresAt }),
    }).catch(throwNetworkError);
    if (!response.ok) throw createResponseError(response.status, await response.json());
  }

  async function purchase(plan) {
    await setPro(true, addMonths(new Date(), MONTH_COUNTS[plan]));
    return 'paid';
  }

  return { ...createBilling({ api, links }), purchase, setPro };
}
