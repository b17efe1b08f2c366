export { WishlistPage as default } from '../src/components/library/WishlistPage.jsx';
