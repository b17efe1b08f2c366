import { useTranslation } from 'react-i18next';
import { sumField } from '../../lib/plays/stats.js';
import { ScrollBody } from '../ui/ScrollBody.jsx';
import { StatCard } from '../ui/StatCard.jsx';
import { HIndexCard } from './HIndexCard.jsx';
import { MostPlayedCard } from './MostPlayedCard.jsx';
import { ScoresCard } from './ScoresCard.jsx';
import { TimelineCard } from './TimelineCard.jsx';
import { TimePlayedCard } from './TimePlayedCard.jsx';
import { useStatFormatters } from './useStatFormatters.js';
import { WinRateCard } from './WinRateCard.jsx';

/** The charts of a period that has plays. With `gameId`, those that compare games are left out. */
export function StatsReport({ stats: { games, players, timeline }, gameId }) {
  const { t } = useTranslation();
  const { formatNumber, formatTotalTime } = useStatFormatters();
  const playCount = sumField(games, 'playCount');
  const totals = [
    { label: t('stats.total.plays', { count: playCount }), value: formatNumber(playCount) },
    { label: t('stats.total.time'), value: formatTotalTime(sumField(games, 'durationMin')) },
    gameId
      ? {
          label: t('stats.total.players', { count: players.length }),
          value: formatNumber(players.length),
        }
      : {
          label: t('stats.total.games', { count: games.length }),
          value: formatNumber(games.length),
        },
  ];
  return (
    <ScrollBody>
      <StatCard stats={totals} />
      <TimelineCard timeline={timeline} />
      {!gameId && <MostPlayedCard games={games} />}
      <WinRateCard players={players} gameId={gameId} />
      {!gameId && <TimePlayedCard games={games} />}
      {!gameId && <HIndexCard games={games} />}
      <ScoresCard games={games} />
    </ScrollBody>
  );
}
