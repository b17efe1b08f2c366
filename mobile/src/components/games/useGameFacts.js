import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters.js';

/** Returns a game's facts as text. A fact that the catalogue lacks is null. */
export function useGameFacts({ minPlayers, maxPlayers, playingTimeMin, year, isExpansion }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const playerCount =
    maxPlayers > minPlayers
      ? t('games.playerRange', { min: minPlayers, max: maxPlayers })
      : t('common.playerCount', { count: minPlayers });
  return {
    playerCount: minPlayers ? playerCount : null,
    playingTime: playingTimeMin ? formatDuration(playingTimeMin) : null,
    year: year > 0 ? String(year) : null,
    kind: isExpansion ? t('games.expansion') : null,
  };
}
