import { useHasBoardGameGeekData } from '../../state/discover.js';
import { BoardGameGeekCredit } from './BoardGameGeekCredit.jsx';

/** Credits BoardGameGeek for `games`, unless their data is the server's own. */
export function CatalogCredit({ games, url }) {
  return useHasBoardGameGeekData(games) ? <BoardGameGeekCredit url={url} /> : null;
}
