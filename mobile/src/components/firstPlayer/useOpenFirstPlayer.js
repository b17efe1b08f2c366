import { router } from 'expo-router';
import { useSetDrawEntrants } from '../../state/table/drawEntrants.js';

/** Returns `openFirstPlayer(players)`. The players fill the picker's draw by names. */
export function useOpenFirstPlayer() {
  const setEntrants = useSetDrawEntrants();
  return (players) => {
    setEntrants(players);
    router.navigate('/first-player');
  };
}
