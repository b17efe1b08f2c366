import { useTranslation } from 'react-i18next';
import { useCollection } from '../../state/library/collection.js';
import { usePlayCounts } from '../../state/library/usePlayCounts.js';
import { QueryView } from '../ui/QueryView.jsx';
import { Screen } from '../ui/Screen.jsx';
import { ScreenHeader } from '../ui/ScreenHeader.jsx';
import { useSheet } from '../ui/useSheet.js';
import { AddToCollectionSheet } from './AddToCollectionSheet.jsx';
import { CollectionList } from './CollectionList.jsx';

export function CollectionPage() {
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
