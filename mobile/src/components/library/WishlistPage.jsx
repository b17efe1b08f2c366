import { useTranslation } from 'react-i18next';
import { usePlayCounts } from '../../state/library/usePlayCounts.js';
import { useWishlist } from '../../state/library/wishlist.js';
import { QueryView } from '../ui/QueryView.jsx';
import { Screen } from '../ui/Screen.jsx';
import { ScreenHeader } from '../ui/ScreenHeader.jsx';
import { useSheet } from '../ui/useSheet.js';
import { AddToWishlistSheet } from './AddToWishlistSheet.jsx';
import { WishlistList } from './WishlistList.jsx';

export function WishlistPage() {
  const { t } = useTranslation();
  const itemQuery = useWishlist();
  const playCountQuery = usePlayCounts();
  const addSheet = useSheet();
  return (
    <Screen>
      <ScreenHeader title={t('collection.wishlist.title')} />
      <QueryView query={itemQuery}>
        {(items) => (
          <QueryView query={playCountQuery}>
            {(playCounts) => (
              <WishlistList items={items} playCounts={playCounts} onAdd={addSheet.open} />
            )}
          </QueryView>
        )}
      </QueryView>
      <AddToWishlistSheet {...addSheet.props} />
    </Screen>
  );
}
