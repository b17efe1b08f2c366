import { useTranslation } from 'react-i18next';
import { useDeleteCustomGame, useIsGameUnused } from '../../state/deleteGame.js';
import { useSelectDetail } from '../../state/detailPane.js';
import { useIsInDetailPane } from '../panes/paneContexts.js';
import { Button } from '../ui/Button.jsx';
import { ConfirmSheet } from '../ui/ConfirmSheet.jsx';
import { navigateBack } from '../ui/navigateBack.js';
import { useSheet } from '../ui/useSheet.js';

/** Deletes a game that was added by name. It shows only while nothing refers to the game. */
export function DeleteGameButton({ game }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const isUnused = useIsGameUnused(game.id);
  const selectGame = useSelectDetail('game');
  const closePage = useIsInDetailPane() ? () => selectGame(null) : navigateBack;
  const deletion = useDeleteCustomGame(game.id, closePage);
  if (!isUnused) return null;
  return (
    <>
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('games.delete.action')}
        onPress={sheet.open}
      />
      <ConfirmSheet
        {...sheet.props}
        isDestructive
        title={t('games.delete.title')}
        message={t('games.delete.message')}
        confirmLabel={t('common.delete')}
        isLoading={deletion.isPending}
        onConfirm={deletion.mutate}
      />
    </>
  );
}
