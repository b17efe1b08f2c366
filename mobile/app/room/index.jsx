import { Stack, useLocalSearchParams } from 'expo-router';
import { ReturnToTable } from '../../src/components/counter/ReturnToTable.jsx';
import { ActiveRoom } from '../../src/components/rooms/ActiveRoom.jsx';
import { ClosedRoom } from '../../src/components/rooms/ClosedRoom.jsx';
import { isRoomOpen } from '../../src/lib/table/room.js';
import { useRoomState } from '../../src/state/rooms/roomStore.js';

export default function RoomScreen() {
  const { invite } = useLocalSearchParams();
  const hasRoom = useRoomState(Boolean);
  const isOpen = useRoomState(isRoomOpen);
  if (!hasRoom) return <ReturnToTable />;
  return (
    <>
      {/* A tap near the edge must not start iOS's back swipe. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      {isOpen ? <ActiveRoom showsInvitation={Boolean(invite)} /> : <ClosedRoom />}
    </>
  );
}
