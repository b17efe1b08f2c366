import { router } from 'expo-router';
import { useSetDrawEntrants } from '../../state/table/drawEntrants.js';
import { useOpenDetail } from '../panes/detailNavigation.js';

/** Returns `openFirstPlayer(players)`. The players fill the picker's draw by names. */
export function useOpenFirstPlayer() {
  const setEntrants = useSetDrawEntrants();
  const openPicker = useOpenDetail('firstPlayer', () => router.navigate('/first-player'));
  return (players) => {
    setEntrants(players);
    openPicker();
  };
}
