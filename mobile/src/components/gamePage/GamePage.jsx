import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useGameDetails } from '../../state/gameDetails.js';
import { GameTheme } from '../games/GameTheme.jsx';
import { EmptyState } from '../ui/EmptyState.jsx';
import { QueryView } from '../ui/QueryView.jsx';
import { Screen } from '../ui/Screen.jsx';
import { ScreenHeader } from '../ui/ScreenHeader.jsx';
import { GamePageLayout } from './GamePageLayout.jsx';
import { GamePageSkeleton } from './GamePageSkeleton.jsx';
import { GameSections } from './GameSections.jsx';

/** A game's page in its own colours, or the reason why the game cannot be shown. */
export function GamePage({ gameId }) {
  const { t } = useTranslation();
  const { query, catalogQuery, isUnknown } = useGameDetails(gameId);
  const game = query.data;

  if (game) {
    return (
      <GameTheme game={game}>
        <GamePageLayout game={game}>
          <GameSections game={game} catalogQuery={catalogQuery} />
        </GamePageLayout>
      </GameTheme>
    );
  }
  return (
    <Screen>
      <ScreenHeader title={t('games.page.title')} />
      {isUnknown ? (
        <EmptyState
          icon="help"
          title={t('games.page.unknown.title')}
          message={t('games.page.unknown.message')}
          action={{
            label: t('games.search'),
            icon: 'search',
            onPress: () => router.dismissTo('/discover'),
          }}
        />
      ) : (
        <QueryView query={query} skeleton={<GamePageSkeleton />} />
      )}
    </Screen>
  );
}
