import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useFormatters } from '../../i18n/useFormatters.js';
import { formatLifeDelta, getElapsedMin } from '../../lib/table/lifeSession.js';
import { joinDetails } from '../../lib/text.js';
import { useStoredGame } from '../../state/games.js';
import { useServices } from '../../state/runtime.js';
import { useLifeSession } from '../../state/table/counter.js';
import { useOpenAsk } from '../ask/useOpenAsk.js';
import { useOpenFirstPlayer } from '../firstPlayer/useOpenFirstPlayer.js';
import { MusicSheet } from '../music/MusicSheet.jsx';
import { useMusicSheet } from '../music/useMusicSheet.js';
import { ActionTile, ActionTiles } from '../table/ActionTiles.jsx';
import { UprightSwitch } from '../table/UprightSwitch.jsx';
import { ConfirmSheet } from '../ui/ConfirmSheet.jsx';
import { ListRow } from '../ui/ListRow.jsx';
import { Sheet } from '../ui/Sheet.jsx';
import { useSheet } from '../ui/useSheet.js';
import { LifeHistory } from './LifeHistory.jsx';
import { returnToTable } from './ReturnToTable.jsx';

/** Leaves out the totals, so that a tap on a panel does not render the closed menu. */
const selectSummary = ({ gameId, startedAt, startingLife, players }) => ({
  gameId,
  startedAt,
  startingLife,
  playerCount: players.length,
});

function UndoRow({ counter, editableSeats }) {
  const { t } = useTranslation();
  const session = useLifeSession(counter);
  const change = session?.changes.findLast(({ seat }) => editableSeats?.includes(seat) ?? true);
  return (
    <ListRow
      icon="arrow-undo-outline"
      title={t('common.undo')}
      value={change && `${session.players[change.seat].name} ${formatLifeDelta(change.delta)}`}
      trailing={null}
      disabled={!change}
      onPress={() => counter.undoChange(change)}
    />
  );
}

/**
 * The sheet behind the centre button.
 * @param {object} props
 * @param {number[]} [props.editableSeats] As in CounterBoard. Undo applies to these seats.
 * @param {{ icon: string, label: string, onPress: () => void }[]} [props.extraActions]
 * @param {() => void} [props.onRestart] Absent for a player who may not restart the game.
 * @param {React.ReactNode} props.footer The button that ends or leaves the game.
 */
export function CounterMenu({
  counter,
  editableSeats,
  extraActions = [],
  onRestart,
  ...sheetProps
}) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { clock } = useServices();
  const summary = useLifeSession(counter, useShallow(selectSummary));
  const { data: game } = useStoredGame(summary.gameId);
  const openAsk = useOpenAsk();
  const openFirstPlayer = useOpenFirstPlayer();
  const historySheet = useSheet();
  const musicSheet = useMusicSheet();
  const restartSheet = useSheet();

  const actions = [
    { icon: 'time-outline', label: t('table.history.title'), onPress: historySheet.open },
    {
      icon: 'finger-print',
      label: t('table.firstPlayer.title'),
      onPress: () => openFirstPlayer(counter.store.getState().session.players),
    },
    {
      icon: 'chatbubble-ellipses-outline',
      label: t('table.menu.ask'),
      onPress: () => openAsk(game),
    },
    {
      icon: 'musical-notes-outline',
      label: t('music.title'),
      onPress: () => musicSheet.open(game),
    },
    ...extraActions,
    onRestart && { icon: 'refresh', label: t('table.restart.action'), onPress: restartSheet.open },
    { icon: 'contract-outline', label: t('table.menu.hide'), onPress: returnToTable },
  ].filter(Boolean);

  function runAction(action) {
    sheetProps.onClose();
    action.onPress();
  }

  function restartGame() {
    restartSheet.close();
    onRestart();
  }

  return (
    <>
      <Sheet
        title={game?.name ?? t('table.menu.title')}
        subtitle={joinDetails([
          t('common.playerCount', { count: summary.playerCount }),
          formatDuration(getElapsedMin(summary, clock.now().getTime())),
        ])}
        {...sheetProps}
      >
        <ActionTiles>
          {actions.map((action) => (
            <ActionTile key={action.label} isInset {...action} onPress={() => runAction(action)} />
          ))}
        </ActionTiles>
        <View>
          <UndoRow counter={counter} editableSeats={editableSeats} />
          {(editableSeats?.length ?? summary.playerCount) > 1 && <UprightSwitch />}
        </View>
      </Sheet>
      <Sheet title={t('table.history.title')} isFullHeight {...historySheet.props}>
        <LifeHistory counter={counter} onClose={historySheet.close} />
      </Sheet>
      <MusicSheet {...musicSheet.props} />
      <ConfirmSheet
        title={t('table.restart.title')}
        message={t('table.restart.message', { life: summary.startingLife })}
        confirmLabel={t('table.restart.confirm')}
        isDestructive
        onConfirm={restartGame}
        {...restartSheet.props}
      />
    </>
  );
}
