import { usePublishDisplayedId } from '../../state/detailPane.js';
import { FirstPlayerPage } from '../firstPlayer/FirstPlayerPage.jsx';

export function FirstPlayerPane() {
  usePublishDisplayedId('picker');
  return <FirstPlayerPage />;
}
