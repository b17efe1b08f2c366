import { useTranslation } from 'react-i18next';
import { isRoomOpen } from '../../lib/table/room.js';
import { useRoomState } from '../../state/rooms/roomStore.js';
import { PlayerTiles } from '../table/PlayerTiles.jsx';
import { Intro } from '../ui/Intro.jsx';
import { Notice } from '../ui/Notice.jsx';
import { ScrollBody } from '../ui/ScrollBody.jsx';

/** Asks which of `players` the user is. `roomCode` is absent for a room that is not open yet. */
export function SeatChooser({ players, roomCode, message, isPending, onSelect }) {
  const { t } = useTranslation();
  const currentCode = useRoomState((state) => isRoomOpen(state) && state.room.roomCode);
  return (
    <ScrollBody>
      <Intro icon="people-outline" title={t('rooms.chooseSeat')} message={message} />
      {currentCode && currentCode !== roomCode && !isPending && (
        <Notice
          icon="swap-horizontal"
          tone="warning"
          title={t('rooms.switch.title', { code: currentCode })}
          message={t('rooms.switch.message')}
        />
      )}
      <PlayerTiles
        players={players}
        icon="arrow-forward"
        getLabel={({ name }) => t('rooms.playAs', { name })}
        disabled={isPending}
        onSelect={onSelect}
      />
    </ScrollBody>
  );
}
