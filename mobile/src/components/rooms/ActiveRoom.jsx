import { useTranslation } from 'react-i18next';
import { isRoomHost, listEditableSeats } from '../../lib/table/room.js';
import { endRoom, leaveRoom, restartRoom, useRoomAction } from '../../state/rooms/roomActions.js';
import { useRoomCounter } from '../../state/rooms/roomCounter.js';
import { useIsRoomOffline, useRoomState } from '../../state/rooms/roomStore.js';
import { useIsGameLogged } from '../../state/table/counter.js';
import { CounterBoard } from '../counter/CounterBoard.jsx';
import { CounterFrame } from '../counter/CounterFrame.jsx';
import { CounterMenu } from '../counter/CounterMenu.jsx';
import { ConfirmSheet } from '../ui/ConfirmSheet.jsx';
import { useSheet } from '../ui/useSheet.js';
import { logRoomPlay } from './logRoomPlay.js';
import { RoomBar } from './RoomBar.jsx';

/** The host ends the game for everyone and goes on to Log Play. A guest only leaves. */
function useRoomExit(counter, { isHost, isLogged }) {
  const { t } = useTranslation();
  const end = useRoomAction(endRoom, {
    onSuccess() {
      if (!isLogged) logRoomPlay(counter);
    },
  });
  const leave = useRoomAction(leaveRoom);
  if (isHost) {
    const button = { label: t('table.menu.endGame'), icon: 'flag' };
    return { mutation: end, button, title: t('rooms.end.title'), message: t('rooms.end.message') };
  }
  const button = { label: t('rooms.leave.action'), icon: 'exit-outline', variant: 'danger' };
  return {
    mutation: leave,
    button,
    title: t('rooms.leave.title'),
    message: t('rooms.leave.message'),
  };
}

export function ActiveRoom({ showsInvitation }) {
  const { t } = useTranslation();
  const counter = useRoomCounter();
  const isHost = useRoomState(isRoomHost);
  const editableSeats = useRoomState(listEditableSeats);
  const restart = useRoomAction(restartRoom);
  const isLogged = useIsGameLogged(counter);
  const canLogOffline = useIsRoomOffline() && isLogged === false;
  const exit = useRoomExit(counter, { isHost, isLogged });
  const menu = useSheet();
  const exitSheet = useSheet();

  function confirmExit() {
    menu.close();
    exitSheet.open();
  }

  // Ending or leaving needs the server, but logging the play does not.
  const logAction = { icon: 'add', label: t('plays.logPlay'), onPress: () => logRoomPlay(counter) };

  return (
    <CounterFrame>
      <RoomBar isInitiallyOpen={showsInvitation} />
      <CounterBoard counter={counter} editableSeats={editableSeats} onOpenMenu={menu.open} />
      <CounterMenu
        counter={counter}
        editableSeats={editableSeats}
        onRestart={isHost ? restart.mutate : undefined}
        extraActions={canLogOffline ? [logAction] : []}
        exitAction={{ ...exit.button, onPress: confirmExit }}
        {...menu.props}
      />
      <ConfirmSheet
        title={exit.title}
        message={exit.message}
        confirmLabel={exit.button.label}
        isDestructive={!isHost}
        isLoading={exit.mutation.isPending}
        onConfirm={exit.mutation.mutate}
        {...exitSheet.props}
      />
    </CounterFrame>
  );
}
