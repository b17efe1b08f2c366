import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../lib/text.js';
import { usePlayTotals } from '../../state/plays/stats.js';
import { useStatFormatters } from '../stats/useStatFormatters.js';
import { StatCard } from '../ui/StatCard.jsx';

const NO_VALUE = '–';

/** The all-time totals, for Profile. It opens the stats. The win rate is that of "me". */
export function PlayTotalsCard() {
  const { t } = useTranslation();
  const { formatNumber, formatPercent, formatTotalTime } = useStatFormatters();
  const { data: totals } = usePlayTotals();
  const stats = [
    {
      label: t('stats.total.plays', { count: totals?.playCount ?? 0 }),
      value: totals && formatNumber(totals.playCount),
    },
    { label: t('stats.total.time'), value: totals && formatTotalTime(totals.durationMin) },
    {
      label: t('stats.total.won'),
      value: totals?.ownPlayCount && formatPercent(totals.ownWinCount / totals.ownPlayCount),
    },
  ].map(({ label, value }) => ({ label, value: value || NO_VALUE }));
  const summary = stats.map(({ value, label }) => `${value} ${label}`);

  return (
    <StatCard
      stats={stats}
      aria-label={joinDetails([...summary, t('stats.title')])}
      onPress={() => router.navigate('/stats')}
    />
  );
}
