import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters.js';

const ONE_DECIMAL = { minimumFractionDigits: 1, maximumFractionDigits: 1 };

/** Returns a game's facts as text. A fact that the catalogue lacks is null. */
export function useGameFacts(game) {
  const { minPlayers, maxPlayers, playingTimeMin, minAge, year, rating, complexity } = game;
  const { t } = useTranslation();
  const { formatDuration, formatNumber } = useFormatters();
  const playerCount =
    maxPlayers > minPlayers
      ? t('games.playerRange', { min: minPlayers, max: maxPlayers })
      : t('common.playerCount', { count: minPlayers });
  return {
    playerCount: minPlayers ? playerCount : null,
    playingTime: playingTimeMin ? formatDuration(playingTimeMin) : null,
    minAge: minAge ? t('games.minAge', { age: minAge }) : null,
    year: year > 0 ? String(year) : null,
    kind: game.isExpansion ? t('games.expansion') : null,
    rating: rating ? formatNumber(rating, ONE_DECIMAL) : null,
    complexity: complexity ? formatNumber(complexity, ONE_DECIMAL) : null,
  };
}
