import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters.js';
import { getLinkState } from '../../lib/community.js';
import { useServices } from '../../state/runtime.js';

const CLOCK_INTERVAL_MS = 30_000;

const STATE_APPEARANCE = {
  synced: { icon: 'checkmark-circle', tone: 'success' },
  syncing: { icon: 'sync', tone: 'primary' },
  review: { icon: 'help-circle', tone: 'warning' },
  rejected: { icon: 'alert-circle', tone: 'warning' },
  unreachable: { icon: 'cloud-offline', tone: 'warning' },
  authFailed: { icon: 'key', tone: 'danger' },
};

function useCurrentTime() {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock]);
  return now;
}

/** Words the state of a linked `account`: its `state`, `icon`, `tone` and `label`. */
export function useLinkStatus(account) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const now = useCurrentTime();
  const state = getLinkState(account);

  function describeLastSync() {
    if (!account.lastSyncAt) return t('community.noSync');
    const minutes = differenceInMinutes(now, account.lastSyncAt);
    const hours = Math.floor(minutes / 60);
    if (minutes < 1) return t('community.synced.now');
    if (hours < 1) return t('community.synced.minutes', { minutes });
    if (hours < 24) return t('community.synced.hours', { hours });
    return t('community.synced.date', { date: formatDate(account.lastSyncAt) });
  }

  const label = state === 'synced' ? describeLastSync() : t(`community.state.${state}`);
  return { ...STATE_APPEARANCE[state], state, label };
}
