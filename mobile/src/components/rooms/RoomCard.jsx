import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { isRoomOpen } from '../../lib/table/room.js';
import { useRoomCounter } from '../../state/rooms/roomCounter.js';
import { useRoomState } from '../../state/rooms/roomStore.js';
import { useIsGameLogged } from '../../state/table/counter.js';
import { ResumeCard } from '../table/ResumeCard.jsx';

/** The user's room on the Table tab, until it has closed and its play is logged. */
export function RoomCard() {
  const { t } = useTranslation();
  const counter = useRoomCounter();
  const code = useRoomState((state) => state.room.roomCode);
  const isOpen = useRoomState(isRoomOpen);
  const isLogged = useIsGameLogged(counter);
  if (!code || (!isOpen && isLogged !== false)) return null;
  return (
    <ResumeCard
      counter={counter}
      title={t('rooms.title', { code })}
      actionLabel={t(isOpen ? 'table.resume' : 'table.result.title')}
      onPress={() => router.navigate('/room')}
    />
  );
}
