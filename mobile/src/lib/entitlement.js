const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

/** Reports whether `user` is Pro at `now`. A cached entitlement ends at its expiry, offline too. */
export function hasActivePro(user, now) {
  return Boolean(user?.isPro) && (!user.proExpiresAt || new Date(user.proExpiresAt) > now);
}

/** Returns the Monday 00:00 UTC at which the user's question count resets. */
export function getQuotaResetTime(user) {
  return new Date(Date.parse(user.weekStart) + WEEK_MS);
}

/** Returns the number of questions that `user` has used in the week of `now`. */
export function countUsedQuestions(user, now) {
  return now < getQuotaResetTime(user) ? user.questionsUsedThisWeek : 0;
}

/** Returns the number of questions that a free user has left at `now`. */
export function countRemainingQuestions(user, now) {
  return Math.max(0, user.weeklyQuota - countUsedQuestions(user, now));
}
