import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { returnToTable } from '../../src/components/counter/ReturnToTable.jsx';
import { RoomGate } from '../../src/components/rooms/RoomGate.jsx';
import { SeatChooser } from '../../src/components/rooms/SeatChooser.jsx';
import { EmptyState } from '../../src/components/ui/EmptyState.jsx';
import { openRoom, useRoomAction } from '../../src/state/rooms/roomActions.js';
import { useLifeSession, useLocalCounter } from '../../src/state/table/counter.js';
import { useNamedSetup } from '../../src/state/table/setup.js';

/** Opens a room for the remembered table or, with `from=counter`, moves the running game into one. */
export default function OpenRoomScreen() {
  const { t } = useTranslation();
  const { from } = useLocalSearchParams();
  const setup = useNamedSetup();
  const counter = useLocalCounter();
  const session = useLifeSession(counter);
  const opening = useRoomAction(openRoom);
  const isMidGame = from === 'counter' && Boolean(session);
  const table = isMidGame ? session : setup;

  function showRoom() {
    router.dismissTo('/room?invite=true');
    if (isMidGame) counter.discardGame();
  }

  return (
    <RoomGate
      title={t('rooms.open.title')}
      resumePath={isMidGame ? '/room/new?from=counter' : '/room/new'}
    >
      {table.players.length > 1 ? (
        <SeatChooser
          players={table.players}
          message={t('rooms.open.hint')}
          isPending={opening.isPending || opening.isSuccess}
          onSelect={(_player, hostSeat) =>
            opening.mutate({ table, hostSeat }, { onSuccess: showRoom })
          }
        />
      ) : (
        <EmptyState
          icon="people-outline"
          title={t('rooms.open.tooFewTitle')}
          message={t('rooms.open.tooFewMessage')}
          action={{ label: t('rooms.open.editTable'), onPress: returnToTable }}
        />
      )}
    </RoomGate>
  );
}
