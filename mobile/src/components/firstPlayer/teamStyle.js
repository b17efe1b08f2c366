import { PLAYER_COLORS, PLAYER_PATTERNS } from '../../lib/playerStyles.js';

export const getTeamStyle = (teamIndex) => ({
  color: PLAYER_COLORS[teamIndex],
  pattern: PLAYER_PATTERNS[teamIndex],
});
