import { joinDetails } from '../../lib/text.js';
import { ListRow } from '../ui/ListRow.jsx';
import { GameCover } from './GameCover.jsx';
import { useGameFacts } from './useGameFacts.js';

export function GameRow({ game, ...rowProps }) {
  const facts = useGameFacts(game);
  return (
    <ListRow
      leading={<GameCover game={game} />}
      title={game.name}
      subtitle={joinDetails([facts.kind, facts.year, facts.playerCount, facts.playingTime])}
      {...rowProps}
    />
  );
}
