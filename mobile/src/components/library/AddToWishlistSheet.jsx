import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GamePickerSheet } from '../games/GamePickerSheet.jsx';
import { WishlistSheet } from './WishlistSheet.jsx';

/** Chooses a game, then asks for its wishlist level and note. */
export function AddToWishlistSheet(sheetProps) {
  const { t } = useTranslation();
  const [game, setGame] = useState(null);
  return (
    <>
      <GamePickerSheet {...sheetProps} title={t('collection.wishlist.add')} onSelect={setGame} />
      {game && <WishlistSheet game={game} onClose={() => setGame(null)} />}
    </>
  );
}
