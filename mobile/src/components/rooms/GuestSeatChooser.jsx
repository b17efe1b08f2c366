import { useTranslation } from 'react-i18next';
import { isTransientError } from '../../api/ApiError.js';
import { describeError } from '../../i18n/describeError.js';
import { joinRoom, useRoomAction, useRoomSeats } from '../../state/rooms/roomActions.js';
import { EmptyState } from '../ui/EmptyState.jsx';
import { QueryView } from '../ui/QueryView.jsx';
import { SeatChooser } from './SeatChooser.jsx';

export function GuestSeatChooser({ roomCode, onJoined, onChangeCode }) {
  const { t } = useTranslation();
  const seatQuery = useRoomSeats(roomCode);
  const join = useRoomAction(joinRoom, { onError: () => seatQuery.refetch() });

  if (seatQuery.isError && !isTransientError(seatQuery.error)) {
    return (
      <EmptyState
        icon="lock-closed-outline"
        title={t('rooms.join.failed', { code: roomCode })}
        message={describeError(t, seatQuery.error)}
        action={{ label: t('rooms.join.changeCode'), onPress: onChangeCode }}
      />
    );
  }

  function describeSeats(seats) {
    const ownSeat = seats.find((seat) => seat.isOwn);
    return ownSeat
      ? t('rooms.join.rejoinHint', { name: ownSeat.name })
      : t('rooms.join.seatHint', { code: roomCode });
  }

  return (
    <QueryView query={seatQuery}>
      {(seats) => (
        <SeatChooser
          players={seats}
          roomCode={roomCode}
          message={describeSeats(seats)}
          isPending={join.isPending}
          onSelect={({ seat }) => join.mutate({ roomCode, seat }, { onSuccess: onJoined })}
        />
      )}
    </QueryView>
  );
}
