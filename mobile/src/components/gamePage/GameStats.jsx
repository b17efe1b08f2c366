import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters.js';
import { usePlayCounts } from '../../state/library/usePlayCounts.js';
import { useGameFacts } from '../games/useGameFacts.js';
import { StatCard } from '../ui/StatCard.jsx';

const UNKNOWN_VALUE = '–';

export function GameStats({ game }) {
  const { t } = useTranslation();
  const { rating, complexity } = useGameFacts(game);
  const { formatNumber } = useFormatters();
  const { data: playCounts } = usePlayCounts();
  const playCount = playCounts && formatNumber(playCounts.get(game.id) ?? 0);
  return (
    <StatCard
      stats={[
        { value: rating ?? UNKNOWN_VALUE, label: t('games.page.rating') },
        { value: complexity ?? UNKNOWN_VALUE, label: t('games.page.complexity') },
        { value: playCount ?? UNKNOWN_VALUE, label: t('games.page.playCount') },
      ]}
    />
  );
}
