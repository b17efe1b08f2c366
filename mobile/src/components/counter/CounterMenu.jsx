import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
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
import { Button } from '../ui/Button.jsx';
import { ButtonRow } from '../ui/ButtonRow.jsx';
import { ConfirmSheet } from '../ui/ConfirmSheet.jsx';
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

function UndoButton({ counter, editableSeats }) {
  const { t } = useTranslation();
  const session = useLifeSession(counter);
  const change = session?.changes.findLast(({ seat }) => editableSeats?.includes(seat) ?? true);
  if (!change) return null;

  const { name } = session.players[change.seat];
  return (
    <Button
      variant="secondary"
      icon="arrow-undo"
      label={joinDetails([t('common.undo'), `${name} ${formatLifeDelta(change.delta)}`])}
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
 * @param {object} props.exitAction The props of the Button that ends or leaves the game.
 */
export function CounterMenu({
  counter,
  editableSeats,
  extraActions = [],
  onRestart,
  exitAction,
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
        footer={
          <ButtonRow>
            <Button
              variant="outline"
              label={t('table.menu.hide')}
              onPress={() => runAction({ onPress: returnToTable })}
            />
            <Button {...exitAction} />
          </ButtonRow>
        }
        {...sheetProps}
      >
        <UndoButton counter={counter} editableSeats={editableSeats} />
        <ActionTiles>
          {actions.map((action) => (
            <ActionTile
              key={action.label}
              isInset
              style={actions.length === 4 && styles.halfTile}
              {...action}
              onPress={() => runAction(action)}
            />
          ))}
        </ActionTiles>
        {(editableSeats?.length ?? summary.playerCount) > 1 && <UprightSwitch />}
      </Sheet>
      <LifeHistory counter={counter} {...historySheet.props} />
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

const styles = StyleSheet.create({
  halfTile: { minWidth: '45%' },
});
