import { useLocalSearchParams } from 'expo-router';
import { useMoveToDetailPane } from '../../../src/components/panes/detailNavigation.js';
import { PlayPage } from '../../../src/components/plays/PlayPage.jsx';
import { navigateBack } from '../../../src/components/ui/navigateBack.js';

export default function PlayScreen() {
  const { id } = useLocalSearchParams();
  useMoveToDetailPane('play', id);
  return <PlayPage playId={id} onDeleted={navigateBack} />;
}
