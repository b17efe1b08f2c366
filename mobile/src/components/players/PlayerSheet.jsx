import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createPlayerNameSchema, PLAY_LIMITS } from '../../lib/plays/playRecord.js';
import { useDeletePlayer, useRenamePlayer, useSetOwnPlayer } from '../../state/plays/players.js';
import { useOpenLog } from '../plays/useOpenLog.js';
import { ListRow } from '../ui/ListRow.jsx';
import { Sheet } from '../ui/Sheet.jsx';
import { SingleFieldForm } from '../ui/SingleFieldForm.jsx';
import { SwitchRow } from '../ui/SwitchRow.jsx';
import { useSheet } from '../ui/useSheet.js';
import { MergePlayerSheet } from './MergePlayerSheet.jsx';

/** The actions for one player. It is open while mounted. */
export function PlayerSheet({ player, otherPlayers, onClose }) {
  const { t } = useTranslation();
  const renamePlayer = useRenamePlayer(player);
  const setOwnPlayer = useSetOwnPlayer();
  const deletePlayer = useDeletePlayer();
  const openLog = useOpenLog();
  const renameSheet = useSheet();
  const mergeSheet = useSheet();
  const { id: playerId, name, isMe, playCount } = player;

  return (
    <>
      <Sheet
        isOpen={!renameSheet.props.isOpen && !mergeSheet.props.isOpen}
        onClose={onClose}
        title={name}
        subtitle={t('plays.playCount', { count: playCount })}
      >
        <View>
          <SwitchRow
            icon="person-outline"
            title={t('plays.players.isMe')}
            subtitle={t('plays.players.isMeHint')}
            value={isMe}
            onValueChange={(value) => setOwnPlayer.mutate(value ? playerId : null)}
          />
          {playCount > 0 && (
            <ListRow
              icon="journal-outline"
              title={t('plays.showPlays')}
              onPress={() => openLog({ playerId })}
            />
          )}
          <ListRow
            icon="create-outline"
            title={t('plays.players.rename')}
            onPress={renameSheet.open}
          />
          {otherPlayers.length > 0 && (
            <ListRow
              icon="git-merge-outline"
              title={t('plays.merge.action')}
              onPress={mergeSheet.open}
            />
          )}
          {playCount === 0 && (
            <ListRow
              isDestructive
              icon="trash-outline"
              title={t('common.delete')}
              trailing={null}
              onPress={() => deletePlayer.mutate(playerId)}
            />
          )}
        </View>
      </Sheet>
      <Sheet {...renameSheet.props} title={t('plays.players.rename')}>
        <SingleFieldForm
          schema={createPlayerNameSchema(otherPlayers)}
          defaultValue={name}
          label={t('plays.players.name')}
          hint={t('plays.players.renameHint', { count: playCount })}
          maxLength={PLAY_LIMITS.nameLength}
          autoCapitalize="words"
          autoFocus
          button={{ label: t('common.save') }}
          onSubmit={(newName) => renamePlayer.mutateAsync(newName).then(onClose)}
        />
      </Sheet>
      <MergePlayerSheet {...mergeSheet.props} source={player} targets={otherPlayers} />
    </>
  );
}
