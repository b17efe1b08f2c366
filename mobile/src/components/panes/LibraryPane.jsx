import { useDetailSelection, usePublishDisplayedId } from '../../state/detailPane.js';
import { CollectionPage } from '../library/CollectionPage.jsx';
import { WishlistPage } from '../library/WishlistPage.jsx';

/** The list that was chosen on Profile, at first the collection. */
export function LibraryPane() {
  const listName = useDetailSelection('library') ?? 'collection';
  usePublishDisplayedId(listName);
  return listName === 'collection' ? <CollectionPage /> : <WishlistPage />;
}
