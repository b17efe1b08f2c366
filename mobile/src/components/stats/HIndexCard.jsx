import { useTranslation } from 'react-i18next';
import { computeHIndex } from '../../lib/plays/stats.js';
import { ChartCard } from './ChartCard.jsx';
import { ColumnChart } from './ColumnChart.jsx';

const RUNNER_UP_COUNT = 4;

/** @param {{ games: object[] }} props Most played first. */
export function HIndexCard({ games }) {
  const { t } = useTranslation();
  const { hIndex, missingPlayCount } = computeHIndex(games.map((game) => game.playCount));
  const summary = [
    t('stats.hIndex.summary', { count: hIndex }),
    t('stats.hIndex.next', { count: missingPlayCount, nextIndex: hIndex + 1 }),
  ].join(' ');
  return (
    <ChartCard title={t('stats.hIndex.title', { hIndex })} summary={summary}>
      <ColumnChart
        threshold={hIndex}
        columns={games.slice(0, hIndex + RUNNER_UP_COUNT).map((game, index) => ({
          value: game.playCount,
          label: String(index + 1),
          isMuted: index >= hIndex,
        }))}
      />
    </ChartCard>
  );
}
