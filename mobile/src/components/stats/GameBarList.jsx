import { router } from 'expo-router';
import { GameCover } from '../games/GameCover.jsx';
import { BarList } from './BarList.jsx';

/** A BarList of games. Each row opens the stats of its game. */
export function GameBarList({ games, getRowProps }) {
  return (
    <BarList
      items={games}
      getRowProps={(game) => ({
        leading: <GameCover game={game} size={40} />,
        onPress: () => router.push({ pathname: '/stats', params: { gameId: game.id } }),
        ...getRowProps(game),
      })}
    />
  );
}
