import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../i18n/describeError.js';
import { useSelectDetail } from '../../state/detailPane.js';
import { useMatchGame } from '../../state/matchGame.js';
import { useServices } from '../../state/runtime.js';
import { GameRow } from '../games/GameRow.jsx';
import { useIsInDetailPane } from '../panes/paneContexts.js';
import { ConfirmSheet } from '../ui/ConfirmSheet.jsx';
import { FieldError } from '../ui/FieldError.jsx';
import { Notice } from '../ui/Notice.jsx';
import { Sheet } from '../ui/Sheet.jsx';
import { useSheet } from '../ui/useSheet.js';
import { MatchSearch } from './MatchSearch.jsx';

/** Offers to match a game that was added by name to a catalogue game. */
export function CustomGameNotice({ game }) {
  const { t } = useTranslation();
  const { toast } = useServices();
  const searchSheet = useSheet();
  const [targetGame, setTargetGame] = useState(null);
  const isInDetailPane = useIsInDetailPane();
  const selectGame = useSelectDetail('game');
  const match = useMatchGame(game.id, ({ id, name }) => {
    if (isInDetailPane) selectGame(id);
    else router.setParams({ id });
    toast.show({ message: t('games.match.done', { name }) });
  });

  function cancelMatch() {
    setTargetGame(null);
    match.reset();
  }

  return (
    <>
      <Notice
        icon="pricetag-outline"
        tone="primary"
        title={t('games.match.noticeTitle')}
        message={t('games.match.noticeMessage')}
        action={{ label: t('games.match.find'), icon: 'search', onPress: searchSheet.open }}
      />
      <Sheet {...searchSheet.props} title={t('games.match.find')} isFullHeight>
        <MatchSearch initialText={game.name} onSelect={setTargetGame} />
      </Sheet>
      {targetGame && (
        <ConfirmSheet
          isOpen
          title={t('games.match.confirmTitle')}
          message={t('games.match.confirmMessage', { name: game.name })}
          confirmLabel={t('games.match.confirm')}
          isLoading={match.isPending}
          onConfirm={() => match.mutate(targetGame)}
          onClose={cancelMatch}
        >
          <GameRow game={targetGame} />
          <FieldError message={match.error && describeError(t, match.error)} />
        </ConfirmSheet>
      )}
    </>
  );
}
