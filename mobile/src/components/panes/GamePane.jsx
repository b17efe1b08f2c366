import { useTranslation } from 'react-i18next';
import { useDetailSelection, usePublishDisplayedId } from '../../state/detailPane.js';
import { useRanking } from '../../state/discover.js';
import { GamePage } from '../gamePage/GamePage.jsx';
import { GamePageSkeleton } from '../gamePage/GamePageSkeleton.jsx';
import { EmptyState } from '../ui/EmptyState.jsx';
import { Screen } from '../ui/Screen.jsx';

/** The selected game, or else the first one in the ranking. */
export function GamePane() {
  const { t } = useTranslation();
  const { query } = useRanking();
  const gameId = useDetailSelection('game') ?? query.data?.items[0]?.game.id;
  usePublishDisplayedId(gameId);

  if (gameId) return <GamePage key={gameId} gameId={gameId} />;
  return (
    <Screen>
      {query.isLoading ? (
        <GamePageSkeleton />
      ) : (
        <EmptyState icon="dice" title={t('panes.game.title')} message={t('panes.game.message')} />
      )}
    </Screen>
  );
}
