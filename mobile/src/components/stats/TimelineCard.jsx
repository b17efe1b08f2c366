import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters.js';
import { sortDescending } from '../../lib/plays/stats.js';
import { ChartCard } from './ChartCard.jsx';
import { ColumnChart } from './ColumnChart.jsx';

const getYear = (date) => date.slice(0, 4);
const getDayOfMonth = (date) => String(Number(date.slice(-2)));

export function TimelineCard({ timeline: { unit, bars } }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [busiestBar] = sortDescending(bars, 'playCount');
  if (busiestBar.playCount === 0) return null;

  const { formatLabel, formatName } = {
    day: { formatLabel: getDayOfMonth, formatName: (date) => formatDate(date, 'dayMonth') },
    month: {
      formatLabel: (date) => formatDate(date, 'month'),
      formatName: (date) => formatDate(date, 'monthYear'),
    },
    year: { formatLabel: getYear, formatName: getYear },
  }[unit];

  return (
    <ChartCard
      title={t('stats.timeline.title')}
      summary={t('stats.timeline.summary', {
        period: formatName(busiestBar.date),
        count: busiestBar.playCount,
      })}
    >
      <ColumnChart
        columns={bars.map((bar) => ({ value: bar.playCount, label: formatLabel(bar.date) }))}
      />
    </ChartCard>
  );
}
