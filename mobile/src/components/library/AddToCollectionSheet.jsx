import { useTranslation } from 'react-i18next';
import { useAddToCollection } from '../../state/library/collection.js';
import { useServices } from '../../state/runtime.js';
import { GamePickerSheet } from '../games/GamePickerSheet.jsx';

/** Chooses a game and adds it to the collection. */
export function AddToCollectionSheet(sheetProps) {
  const { t } = useTranslation();
  const { toast } = useServices();
  const addToCollection = useAddToCollection();

  function announceResult(isAdded, { name }) {
    toast.show({
      message: isAdded ? t('collection.added', { name }) : t('collection.alreadyOwned', { name }),
    });
  }

  return (
    <GamePickerSheet
      {...sheetProps}
      title={t('collection.add')}
      onSelect={(game) => addToCollection.mutate(game, { onSuccess: announceResult })}
    />
  );
}
