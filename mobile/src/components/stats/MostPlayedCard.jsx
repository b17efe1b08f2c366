import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters.js';
import { ChartCard } from './ChartCard.jsx';
import { GameBarList } from './GameBarList.jsx';

/** @param {{ games: object[] }} props Most played first. */
export function MostPlayedCard({ games }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const [topGame] = games;
  return (
    <ChartCard
      title={t('stats.mostPlayed.title')}
      summary={t('stats.mostPlayed.summary', { name: topGame.name, count: topGame.playCount })}
    >
      <GameBarList
        games={games}
        getRowProps={({ playCount }) => ({
          value: formatNumber(playCount),
          ratio: playCount / topGame.playCount,
        })}
      />
    </ChartCard>
  );
}
