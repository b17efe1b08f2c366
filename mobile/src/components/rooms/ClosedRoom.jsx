import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useRoomCounter } from '../../state/rooms/roomCounter.js';
import { forgetRoom, useRoomState } from '../../state/rooms/roomStore.js';
import { useRuntime } from '../../state/runtime.js';
import { useIsGameLogged } from '../../state/table/counter.js';
import { FinalTotals } from '../counter/FinalTotals.jsx';
import { Button } from '../ui/Button.jsx';
import { logRoomPlay } from './logRoomPlay.js';

const ICONS_BY_REASON = {
  ended: 'flag',
  roomExpired: 'hourglass-outline',
  roomNotFound: 'close-circle-outline',
  notRoomMember: 'person-remove-outline',
};

/** The last totals of a room that has ended, expired, or no longer has a seat for the user. */
export function ClosedRoom() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const counter = useRoomCounter();
  const reason = useRoomState((state) => state.closingCode ?? 'ended');
  const code = useRoomState((state) => state.room.roomCode);
  const isLogged = useIsGameLogged(counter);

  return (
    <FinalTotals
      counter={counter}
      notice={{
        icon: ICONS_BY_REASON[reason],
        title: t(`rooms.closed.${reason}`),
        message: t(isLogged ? 'table.result.logged' : 'rooms.logHint'),
        action: reason === 'notRoomMember' && {
          label: t('rooms.join.again'),
          onPress: () => router.navigate({ pathname: '/room/join', params: { code } }),
        },
      }}
      footer={
        <>
          {!isLogged && (
            <Button label={t('plays.logPlay')} icon="add" onPress={() => logRoomPlay(counter)} />
          )}
          <Button
            label={t('common.done')}
            variant={isLogged ? 'primary' : 'plain'}
            onPress={() => forgetRoom(runtime)}
          />
        </>
      }
    />
  );
}
