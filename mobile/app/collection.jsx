import { useTranslation } from 'react-i18next';
import { AddToCollectionSheet } from '../src/components/library/AddToCollectionSheet.jsx';
import { CollectionList } from '../src/components/library/CollectionList.jsx';
import { QueryView } from '../src/components/ui/QueryView.jsx';
import { Screen } from '../src/components/ui/Screen.jsx';
import { ScreenHeader } from '../src/components/ui/ScreenHeader.jsx';
import { useSheet } from '../src/components/ui/useSheet.js';
import { useCollection } from '../src/state/library/collection.js';
import { usePlayCounts } from '../src/state/library/usePlayCounts.js';

export default function CollectionScreen() {
  const { t } = useTranslation();
  const itemQuery = useCollection();
  const playCountQuery = usePlayCounts();
  const addSheet = useSheet();
  return (
    <Screen>
      <ScreenHeader title={t('collection.title')} />
      <QueryView query={itemQuery}>
        {(items) => (
          <QueryView query={playCountQuery}>
            {(playCounts) => (
              <CollectionList items={items} playCounts={playCounts} onAdd={addSheet.open} />
            )}
          </QueryView>
        )}
      </QueryView>
      <AddToCollectionSheet {...addSheet.props} />
    </Screen>
  );
}
