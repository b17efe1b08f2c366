import { useTranslation } from 'react-i18next';
import { AddToWishlistSheet } from '../src/components/library/AddToWishlistSheet.jsx';
import { WishlistList } from '../src/components/library/WishlistList.jsx';
import { QueryView } from '../src/components/ui/QueryView.jsx';
import { Screen } from '../src/components/ui/Screen.jsx';
import { ScreenHeader } from '../src/components/ui/ScreenHeader.jsx';
import { useSheet } from '../src/components/ui/useSheet.js';
import { useWishlist } from '../src/state/library/wishlist.js';

export default function WishlistScreen() {
  const { t } = useTranslation();
  const query = useWishlist();
  const addSheet = useSheet();
  return (
    <Screen>
      <ScreenHeader title={t('collection.wishlist.title')} />
      <QueryView query={query}>
        {(items) => <WishlistList items={items} onAdd={addSheet.open} />}
      </QueryView>
      <AddToWishlistSheet {...addSheet.props} />
    </Screen>
  );
}
