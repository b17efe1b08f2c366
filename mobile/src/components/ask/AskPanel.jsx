import { useTranslation } from 'react-i18next';
import { useSelectedGame, useSelectGame } from '../../state/ask/selectedGame.js';
import { GamePickerSheet } from '../games/GamePickerSheet.jsx';
import { EmptyState } from '../ui/EmptyState.jsx';
import { QueryView } from '../ui/QueryView.jsx';
import { useSheet } from '../ui/useSheet.js';
import { Conversation } from './Conversation.jsx';
import { StarterGames } from './StarterGames.jsx';

/** The conversation about the selected game, or the invitation to choose the first one. */
export function AskPanel() {
  const { t } = useTranslation();
  const gameQuery = useSelectedGame();
  const selectGame = useSelectGame();
  const gamePicker = useSheet();

  return (
    <>
      <QueryView query={gameQuery} skeleton={null}>
        {(game) =>
          game ? (
            <Conversation key={game.id} game={game} onChangeGame={gamePicker.open} />
          ) : (
            <EmptyState
              icon="chatbubble-ellipses"
              title={t('ask.welcome.title')}
              message={t('ask.welcome.message')}
              action={{ label: t('games.picker.title'), icon: 'search', onPress: gamePicker.open }}
            >
              <StarterGames onSelect={selectGame} />
            </EmptyState>
          )
        }
      </QueryView>
      <GamePickerSheet {...gamePicker.props} onSelect={selectGame} />
    </>
  );
}
