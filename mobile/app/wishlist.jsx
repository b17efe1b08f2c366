import { useTranslation } from 'react-i18next';
import { AddToWishlistSheet } from '../src/components/library/AddToWishlistSheet.jsx';
import { WishlistList } from '../src/components/library/WishlistList.jsx';
import { QueryView } from '../src/components/ui/QueryView.jsx';
import { Screen } from '../src/components/ui/Screen.jsx';
import { ScreenHeader } from '../src/components/ui/ScreenHeader.jsx';
import { useSheet } from '../src/components/ui/useSheet.js';
import { usePlayCounts } from '../src/state/library/usePlayCounts.js';
import { useWishlist } from '../src/state/library/wishlist.js';

export default function WishlistScreen() {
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
