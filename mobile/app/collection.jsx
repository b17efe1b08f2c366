import { useTranslation } from 'react-i18next';
import { AddToCollectionSheet } from '../src/components/library/AddToCollectionSheet.jsx';
import { CollectionList } from '../src/components/library/CollectionList.jsx';
import { QueryView } from '../src/components/ui/QueryView.jsx';
import { Screen } from '../src/components/ui/Screen.jsx';
import { ScreenHeader } from '../src/components/ui/ScreenHeader.jsx';
import { useSheet } from '../src/components/ui/useSheet.js';
import { useCollection } from '../src/state/library/collection.js';

export default function CollectionScreen() {
  const { t } = useTranslation();
  const query = useCollection();
  const addSheet = useSheet();
  return (
    <Screen>
      <ScreenHeader title={t('collection.title')} />
      <QueryView query={query}>
        {(items) => <CollectionList items={items} onAdd={addSheet.open} />}
      </QueryView>
      <AddToCollectionSheet {...addSheet.props} />
    </Screen>
  );
}
