export const MONTH_COUNTS = { monthly: 1, yearly: 12 };

export const computeMonthlyPrice = (plan) => plan.price / MONTH_COUNTS[plan.id];

/** Returns the whole percentage that `plan` saves against the highest monthly price of `plans`. */
export function computeSavingPercent(plan, plans) {
  const highestPrice = Math.max(...plans.map(computeMonthlyPrice));
  return Math.round(100 * (1 - computeMonthlyPrice(plan) / highestPrice));
}
