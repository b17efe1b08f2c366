import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { WISHLIST_LEVELS, wishlistFormSchema } from '../../lib/wishlist.js';
import {
  useOpenedWishlistItem,
  useRemoveFromWishlist,
  useSaveWishlistItem,
} from '../../state/library/wishlist.js';
import { Button } from '../ui/Button.jsx';
import { DiscardSheet } from '../ui/DiscardSheet.jsx';
import { Sheet } from '../ui/Sheet.jsx';
import { useSheet } from '../ui/useSheet.js';
import { WishlistFields } from './WishlistFields.jsx';

/** Adds `game` to the wishlist, or edits or removes its item. It is open while it is mounted. */
export function WishlistSheet({ game, onClose }) {
  const { t } = useTranslation();
  const { data: item, isPending } = useOpenedWishlistItem(game.id);
  const saveItem = useSaveWishlistItem(item);
  const removeItem = useRemoveFromWishlist();
  const discardSheet = useSheet();
  const storedValues = { level: item?.level ?? WISHLIST_LEVELS.likeToHave, note: item?.note ?? '' };
  const { control, getValues, handleSubmit } = useForm({
    resolver: zodResolver(wishlistFormSchema),
    mode: 'onChange',
    values: storedValues,
  });

  const submitForm = handleSubmit((values) =>
    saveItem.mutate({ game, ...values }, { onSuccess: onClose }),
  );

  function requestClose() {
    if (getValues('note').trim() === storedValues.note.trim()) onClose();
    else discardSheet.open();
  }

  return (
    <>
      <Sheet
        isOpen={!isPending}
        onClose={requestClose}
        title={item ? t('collection.wishlist.editTitle') : t('collection.wishlist.add')}
        subtitle={game.name}
        footer={
          <Button label={t('common.save')} isLoading={saveItem.isPending} onPress={submitForm} />
        }
      >
        <WishlistFields control={control} />
        {item && (
          <Button
            variant="danger"
            isCompact
            label={t('collection.wishlist.remove')}
            onPress={() => removeItem.mutate(game.id, { onSuccess: onClose })}
          />
        )}
      </Sheet>
      <DiscardSheet {...discardSheet.props} onConfirm={onClose} />
    </>
  );
}
