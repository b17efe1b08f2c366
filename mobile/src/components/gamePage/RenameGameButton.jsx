import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { MAX_GAME_NAME_LENGTH } from '../../lib/games.js';
import { useSaveGameSummary } from '../../state/games.js';
import { IconButton } from '../ui/IconButton.jsx';
import { Sheet } from '../ui/Sheet.jsx';
import { SingleFieldForm } from '../ui/SingleFieldForm.jsx';
import { useSheet } from '../ui/useSheet.js';

const nameSchema = z.string().trim().min(1, 'games.rename.required');

/** Corrects the name of a game that was added by name. */
export function RenameGameButton({ game }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const saveGame = useSaveGameSummary();
  return (
    <>
      <IconButton icon="create-outline" label={t('games.rename.action')} onPress={sheet.open} />
      <Sheet {...sheet.props} title={t('games.rename.action')}>
        <SingleFieldForm
          label={t('games.rename.label')}
          defaultValue={game.name}
          maxLength={MAX_GAME_NAME_LENGTH}
          autoFocus
          schema={nameSchema}
          onSubmit={(name) => saveGame.mutateAsync({ ...game, name }).then(sheet.close)}
          button={{ label: t('common.save') }}
        />
      </Sheet>
    </>
  );
}
