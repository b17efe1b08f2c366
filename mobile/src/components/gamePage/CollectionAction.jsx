import { useTranslation } from 'react-i18next';
import {
  useAddToCollection,
  useCollectionItem,
  useRemoveFromCollection,
} from '../../state/library/collection.js';
import { usePlayHaptic } from '../../state/settings.js';
import { GameAction } from './GameAction.jsx';

export function CollectionAction({ game }) {
  const { t } = useTranslation();
  const playHaptic = usePlayHaptic();
  const isOwned = Boolean(useCollectionItem(game.id).data);
  const addToCollection = useAddToCollection();
  const removeFromCollection = useRemoveFromCollection();

  function toggleOwnership() {
    playHaptic('impact');
    if (isOwned) removeFromCollection.mutate(game.id);
    else addToCollection.mutate(game);
  }

  return (
    <GameAction
      role="checkbox"
      aria-checked={isOwned}
      icon={isOwned ? 'checkmark' : 'add'}
      label={isOwned ? t('games.page.owned') : t('collection.title')}
      isActive={isOwned}
      onPress={toggleOwnership}
    />
  );
}
