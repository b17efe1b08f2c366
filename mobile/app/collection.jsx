export { CollectionPage as default } from '../src/components/library/CollectionPage.jsx';
