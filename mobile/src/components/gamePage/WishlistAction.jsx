import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWishlistItem } from '../../state/library/wishlist.js';
import { WishlistSheet } from '../library/WishlistSheet.jsx';
import { GameAction } from './GameAction.jsx';

export function WishlistAction({ game }) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const isWished = Boolean(useWishlistItem(game.id).data);
  return (
    <>
      <GameAction
        icon={isWished ? 'bookmark' : 'bookmark-outline'}
        label={isWished ? t('games.page.wished') : t('games.page.wishlist')}
        isActive={isWished}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <WishlistSheet game={game} onClose={() => setIsEditing(false)} />}
    </>
  );
}
