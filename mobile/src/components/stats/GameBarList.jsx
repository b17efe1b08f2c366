import { GameCover } from '../games/GameCover.jsx';
import { usePushRoute } from '../ui/usePushRoute.js';
import { BarList } from './BarList.jsx';

/** A BarList of games. Each row opens the stats of its game. */
export function GameBarList({ games, getRowProps }) {
  const pushRoute = usePushRoute();
  return (
    <BarList
      items={games}
      getRowProps={(game) => ({
        leading: <GameCover game={game} size={40} />,
        onPress: () => pushRoute({ pathname: '/stats', params: { gameId: game.id } }),
        ...getRowProps(game),
      })}
    />
  );
}
