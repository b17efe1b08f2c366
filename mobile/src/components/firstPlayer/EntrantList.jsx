import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { MAX_DRAW_NAME_COUNT } from '../../lib/table/draw.js';
import { appendPlayer, MAX_PLAYER_NAME_LENGTH } from '../../lib/table/tableSetup.js';
import { useDrawEntrants, useSetDrawEntrants } from '../../state/table/drawEntrants.js';
import { PlayerTiles } from '../table/PlayerTiles.jsx';
import { Button } from '../ui/Button.jsx';
import { SectionHeader } from '../ui/SectionHeader.jsx';
import { Sheet } from '../ui/Sheet.jsx';
import { SingleFieldForm } from '../ui/SingleFieldForm.jsx';
import { useSheet } from '../ui/useSheet.js';

const nameSchema = z.string().trim().min(1, 'table.firstPlayer.missingName');

/** Adds and removes the names of a draw. The table's own players do not change. */
export function EntrantList({ minimumCount }) {
  const { t } = useTranslation();
  const entrants = useDrawEntrants();
  const setEntrants = useSetDrawEntrants();
  const nameSheet = useSheet();
  const missingCount = minimumCount - entrants.length;

  async function addEntrant(name) {
    setEntrants(appendPlayer(entrants, name));
    nameSheet.close();
  }

  return (
    <>
      <SectionHeader
        title={t('table.firstPlayer.entrants')}
        detail={
          missingCount > 0
            ? t('table.firstPlayer.moreNames', { count: missingCount })
            : t('common.playerCount', { count: entrants.length })
        }
      />
      <PlayerTiles
        players={entrants}
        icon="close"
        getLabel={({ name }) => t('table.firstPlayer.removeName', { name })}
        onSelect={(entrant) => setEntrants(entrants.filter((other) => other !== entrant))}
      />
      <Button
        label={t('table.firstPlayer.addName')}
        icon="add"
        variant="outline"
        disabled={entrants.length >= MAX_DRAW_NAME_COUNT}
        onPress={nameSheet.open}
      />
      <Sheet title={t('table.firstPlayer.addName')} {...nameSheet.props}>
        <SingleFieldForm
          label={t('table.player.name')}
          schema={nameSchema}
          maxLength={MAX_PLAYER_NAME_LENGTH}
          autoCapitalize="words"
          autoCorrect={false}
          autoFocus
          button={{ label: t('table.firstPlayer.add') }}
          onSubmit={addEntrant}
        />
      </Sheet>
    </>
  );
}
