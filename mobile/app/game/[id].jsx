import { useLocalSearchParams } from 'expo-router';
import { GamePage } from '../../src/components/gamePage/GamePage.jsx';

export default function GameScreen() {
  const { id } = useLocalSearchParams();
  return <GamePage key={id} gameId={id} />;
}
