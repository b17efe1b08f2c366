import { useTranslation } from 'react-i18next';
import { sortDescending } from '../../lib/plays/stats.js';
import { PlayerAvatar } from '../players/PlayerAvatar.jsx';
import { useOpenLog } from '../plays/useOpenLog.js';
import { BarList } from './BarList.jsx';
import { ChartCard } from './ChartCard.jsx';
import { useStatFormatters } from './useStatFormatters.js';

/** Lists the regulars first, so that a guest's single win does not top the chart. */
export function WinRateCard({ players, gameId = null }) {
  const { t } = useTranslation();
  const { formatPercent } = useStatFormatters();
  const openLog = useOpenLog();
  if (players.length === 0) return null;

  const [leader] = sortDescending(players, 'winCount');
  const summary =
    leader.winCount > 0
      ? t('stats.winRate.summary', { name: leader.name, count: leader.winCount })
      : t('stats.winRate.noWins');
  return (
    <ChartCard title={t('stats.winRate.title')} summary={summary}>
      <BarList
        items={players}
        getRowProps={(player) => {
          const { id: playerId, color, winCount, playCount } = player;
          return {
            leading: <PlayerAvatar player={player} size={40} />,
            detail: t('stats.winRate.detail', { winCount, playCount }),
            value: formatPercent(winCount / playCount),
            ratio: winCount / playCount,
            color,
            onPress: () => openLog({ playerId, gameId }),
          };
        }}
      />
    </ChartCard>
  );
}
