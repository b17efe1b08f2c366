import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { GuestSeatChooser } from '../../src/components/rooms/GuestSeatChooser.jsx';
import { RoomCodeForm } from '../../src/components/rooms/RoomCodeForm.jsx';
import { RoomGate } from '../../src/components/rooms/RoomGate.jsx';
import { roomCodeSchema } from '../../src/lib/table/room.js';

/** Takes a code, unless an invitation link has passed `code`, and then a seat. */
export default function JoinRoomScreen() {
  const { t } = useTranslation();
  const { data: roomCode } = roomCodeSchema.safeParse(useLocalSearchParams().code);
  return (
    <RoomGate
      title={t('rooms.join.title')}
      resumePath={roomCode ? `/room/join?code=${roomCode}` : '/room/join'}
    >
      {roomCode ? (
        <GuestSeatChooser
          roomCode={roomCode}
          onJoined={() => router.dismissTo('/room')}
          onChangeCode={() => router.setParams({ code: '' })}
        />
      ) : (
        <RoomCodeForm onFound={(code) => router.setParams({ code })} />
      )}
    </RoomGate>
  );
}
