import { useLocalSearchParams } from 'expo-router';
import { GamePage } from '../../src/components/gamePage/GamePage.jsx';
import { useMoveToDetailPane } from '../../src/components/panes/detailNavigation.js';

export default function GameScreen() {
  const { id } = useLocalSearchParams();
  useMoveToDetailPane('game', id);
  return <GamePage key={id} gameId={id} />;
}
