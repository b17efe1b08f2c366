import { useTranslation } from 'react-i18next';
import { useOpenLog } from '../plays/useOpenLog.js';
import { ChartCard } from './ChartCard.jsx';
import { GameBarList } from './GameBarList.jsx';
import { useStatFormatters } from './useStatFormatters.js';

/** Returns how near the average is to the best score, from 0 to 1, whichever direction wins. */
function getScoreProximity({ averageScore, bestScore }) {
  const scale = Math.max(Math.abs(averageScore), Math.abs(bestScore));
  return scale === 0 ? 1 : Math.max(0, 1 - Math.abs(bestScore - averageScore) / scale);
}

export function ScoresCard({ games }) {
  const { t } = useTranslation();
  const { formatScore } = useStatFormatters();
  const openLog = useOpenLog();
  const scoredGames = games.filter((game) => game.bestScore !== null);
  if (scoredGames.length === 0) return null;

  return (
    <ChartCard title={t('stats.scores.title')} summary={t('stats.scores.summary')}>
      <GameBarList
        games={scoredGames}
        getRowProps={(game) => ({
          detail: t('stats.scores.average', { score: formatScore(game.averageScore) }),
          value: t('stats.scores.best', { score: formatScore(game.bestScore) }),
          ratio: getScoreProximity(game),
          onPress: () => openLog({ gameId: game.id }),
        })}
      />
    </ChartCard>
  );
}
