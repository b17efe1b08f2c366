import { useTranslation } from 'react-i18next';
import { useDetailSelection, usePublishDisplayedId } from '../../state/detailPane.js';
import { usePlay, usePlayFilters, usePlayList } from '../../state/plays/plays.js';
import { PlayPage } from '../plays/PlayPage.jsx';
import { EmptyState } from '../ui/EmptyState.jsx';
import { QueryView } from '../ui/QueryView.jsx';
import { Screen } from '../ui/Screen.jsx';

/** The selected play while it exists, or else the first one in the Log. */
export function PlayPane() {
  const { t } = useTranslation();
  const [filters] = usePlayFilters();
  const listQuery = usePlayList(filters);
  const selectedId = useDetailSelection('play');
  const isDeleted = usePlay(selectedId, { enabled: Boolean(selectedId) }).data === null;
  const playId = selectedId && !isDeleted ? selectedId : listQuery.data?.[0]?.id;
  usePublishDisplayedId(playId);

  if (playId) return <PlayPage key={playId} playId={playId} />;
  return (
    <Screen>
      <QueryView query={listQuery} skeleton={null}>
        {() => (
          <EmptyState
            icon="podium"
            title={t('panes.play.title')}
            message={t('panes.play.message')}
          />
        )}
      </QueryView>
    </Screen>
  );
}
