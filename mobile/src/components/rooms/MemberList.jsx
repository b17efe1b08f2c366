import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isRoomHost } from '../../lib/table/room.js';
import { releaseSeat, useRoomAction } from '../../state/rooms/roomActions.js';
import { useRoomState } from '../../state/rooms/roomStore.js';
import { PlayerSwatch } from '../table/PlayerSwatch.jsx';
import { IconButton } from '../ui/IconButton.jsx';
import { ListRow } from '../ui/ListRow.jsx';

function getSeatHolder({ room, userId }, { deviceUserId }) {
  if (!deviceUserId) return 'free';
  if (deviceUserId === userId) return 'you';
  return deviceUserId === room.hostUserId ? 'host' : 'guest';
}

/** Says who holds each seat. The host can free a guest's. */
export function MemberList() {
  const { t } = useTranslation();
  const state = useRoomState(({ room, userId }) => ({ room, userId }));
  const release = useRoomAction(releaseSeat);
  return (
    <View>
      {state?.room.players.map((player) => {
        const holder = getSeatHolder(state, player);
        const canRelease = holder === 'guest' && isRoomHost(state);
        return (
          <ListRow
            key={player.id}
            leading={<PlayerSwatch player={player} />}
            title={player.name}
            subtitle={t(`rooms.holder.${holder}`)}
            trailing={
              canRelease && (
                <IconButton
                  icon="person-remove-outline"
                  label={t('rooms.releaseSeat', { name: player.name })}
                  disabled={release.isPending}
                  onPress={() => release.mutate(player)}
                />
              )
            }
          />
        );
      })}
    </View>
  );
}
