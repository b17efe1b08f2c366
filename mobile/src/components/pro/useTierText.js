import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters.js';
import { useIsPro, useUser } from '../../state/session.js';

/** Words the user's subscription status. */
export function useTierText() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const expiresAt = useUser()?.proExpiresAt;

  if (!useIsPro()) return t('pro.tier.free');
  return expiresAt ? t('pro.tier.until', { date: formatDate(expiresAt) }) : t('pro.tier.active');
}
